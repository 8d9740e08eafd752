import { sql } from 'kysely';

import type { QuestionUpdate } from '@certame/contract';

import type { Database } from '../../database/createDatabase';
import { QUESTION_UPDATE_JSON } from './recordJson';
import type { SyncCursor } from './syncCursor';

const MAX_CORRECTION_COUNT = 500;

type CorrectionPage = {
  questionUpdates: QuestionUpdate[];
  /** Where the next page starts. Null when no correction remains. */
  continuation: Omit<SyncCursor, 'syncNumber'> | null;
};

/** Reads the questions of the user's records that a publication changed after `cursor`. */
export async function readCorrections(
  database: Database,
  userId: string,
  cursor: SyncCursor,
): Promise<CorrectionPage> {
  const { contentRevision, lastQuestionId } = cursor;
  // PostgreSQL does not use a partial index for the row comparison alone.
  const isAfterCursor = lastQuestionId
    ? sql`change_revision >= ${contentRevision}
        and (change_revision, id) > (${contentRevision}, ${lastQuestionId})`
    : sql`change_revision > ${contentRevision}`;
  // Not a join: with the stale statistics that follow a mass correction, PostgreSQL would compare
  // every changed question with every record of the user.
  const { rows } = await sql<{ change_revision: number; question: QuestionUpdate }>`
    select change_revision, ${QUESTION_UPDATE_JSON} as question
    from questions
    where ${isAfterCursor} and (
      exists (select from attempts where user_id = ${userId} and question_id = questions.id)
      or exists (select from notes where user_id = ${userId} and question_id = questions.id)
      or id in (select unnest(question_ids) from mock_exams where user_id = ${userId})
    )
    order by change_revision, id
    limit ${MAX_CORRECTION_COUNT}
  `.execute(database);

  const lastRowOfFullPage = rows[MAX_CORRECTION_COUNT - 1];
  return {
    questionUpdates: rows.map((row) => row.question),
    continuation: lastRowOfFullPage
      ? {
          contentRevision: lastRowOfFullPage.change_revision,
          lastQuestionId: lastRowOfFullPage.question.id,
        }
      : null,
  };
}
