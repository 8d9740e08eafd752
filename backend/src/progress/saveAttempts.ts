import { sql } from 'kysely';

import type { AttemptBatchResult, AttemptUpload } from '@certame/contract';

import type { Database } from '../database/createDatabase';
import { buildUnknownQuestionError } from './requireQuestions';
import { buildCounterIncrement } from './syncCounter';

function buildUploadRow(attempt: AttemptUpload, index: number) {
  return {
    ordinal: index + 1,
    id: attempt.id,
    question_id: attempt.questionId,
    chosen: attempt.chosen,
    correct: attempt.correct,
    seconds: attempt.seconds,
    context: attempt.context,
    session_id: attempt.sessionId,
    answered_at: attempt.answeredAt,
    local_date: attempt.localDate,
    is_premium: attempt.isPremium,
  };
}

/**
 * Appends `attempts` in one statement. An id that is already stored is left unchanged, and an
 * attempt of an unknown question is rejected without affecting the others.
 */
export async function saveAttempts(
  database: Database,
  userId: string,
  attempts: AttemptUpload[],
): Promise<AttemptBatchResult> {
  const { rows: rejectedRows } = await sql<{ id: string; question_id: string }>`
    with counter as (${buildCounterIncrement(database, userId, attempts.length)}),
    uploads as (
      select upload.*, questions.subject_id, questions.topic_id, questions.board_id
      from json_to_recordset(${JSON.stringify(attempts.map(buildUploadRow))}) as upload (
        ordinal integer, id text, question_id text, chosen text, correct boolean, seconds integer,
        context text, session_id text, answered_at timestamptz, local_date date, is_premium boolean
      )
      left join questions on questions.id = upload.question_id
    ),
    inserted as (
      insert into attempts (
        user_id, sync_number, id, question_id, subject_id, topic_id, board_id,
        chosen, correct, seconds, context, session_id, answered_at, local_date, is_premium
      )
      select
        ${userId}, sync_counter - ${attempts.length} + ordinal,
        id, question_id, subject_id, topic_id, board_id,
        chosen, correct, seconds, context, session_id, answered_at, local_date, is_premium
      from uploads cross join counter
      where subject_id is not null
      on conflict (user_id, id) do nothing
    )
    select id, question_id from uploads where subject_id is null order by ordinal
  `.execute(database);

  const rejectedAttempts = rejectedRows.map((row) => {
    const { code, message } = buildUnknownQuestionError(row.question_id);
    return { id: row.id, code, message };
  });
  return { rejectedAttempts };
}
