import { sql } from 'kysely';

import type { Database } from '../database/createDatabase';
import { HttpError } from '../http/httpError';

export function buildUnknownQuestionError(questionId: string): HttpError {
  return new HttpError('question_not_found', `Question ${questionId} does not exist`);
}

/** Throws `question_not_found` for the first unknown id. A removed question still exists. */
export async function requireQuestions(database: Database, questionIds: string[]): Promise<void> {
  const rows = await database
    .selectFrom('questions')
    .select('id')
    .where('id', '=', sql<string>`any(${questionIds})`)
    .execute();
  const knownIds = new Set(rows.map((row) => row.id));
  const unknownId = questionIds.find((id) => !knownIds.has(id));
  if (unknownId) throw buildUnknownQuestionError(unknownId);
}
