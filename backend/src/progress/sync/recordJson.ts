import { sql } from 'kysely';

import type { Attempt, Note, QuestionUpdate } from '@certame/contract';

// SQL expressions that convert a row to its contract type, so that one statement can return the
// records of several tables.

function formatTimestampColumn(columnName: string) {
  return sql`to_char(${sql.ref(columnName)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

const ATTEMPT_WITH_NULLS = sql`json_build_object(
  'id', id, 'questionId', question_id, 'subjectId', subject_id, 'topicId', topic_id,
  'boardId', board_id, 'chosen', chosen, 'correct', correct, 'seconds', seconds,
  'context', context, 'sessionId', session_id, 'localDate', local_date, 'isPremium', is_premium,
  'answeredAt', ${formatTimestampColumn('answered_at')}
)`;

// Stripping nulls parses the object again, and most attempts have none.
export const ATTEMPT_JSON = sql<Attempt>`case
  when session_id is null then json_strip_nulls(${ATTEMPT_WITH_NULLS})
  else ${ATTEMPT_WITH_NULLS}
end`;

export const NOTE_JSON = sql<Note>`json_build_object(
  'id', id, 'questionId', question_id, 'subjectId', subject_id, 'topicId', topic_id,
  'text', text, 'isDeleted', is_deleted, 'updatedAt', ${formatTimestampColumn('updated_at')}
)`;

export const QUESTION_UPDATE_JSON = sql<QuestionUpdate>`json_build_object(
  'id', id, 'subjectId', subject_id, 'topicId', topic_id, 'boardId', board_id,
  'status', status, 'answerKey', answer_key, 'updatedAt', ${formatTimestampColumn('updated_at')}
)`;
