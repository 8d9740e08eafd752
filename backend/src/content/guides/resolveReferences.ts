import { sql } from 'kysely';

import type { Database } from '../../database/createDatabase';
import { InvalidValueError } from '../contentErrors';

/** Maps each `question_id` or operator's `id` to the one question of the subject that has it. */
export async function resolveReferences(
  database: Database,
  subjectId: string,
  references: string[],
): Promise<string[]> {
  const questions = await database
    .selectFrom('questions')
    .select(['id', 'operator_id', 'status'])
    .where('subject_id', '=', subjectId)
    .where(sql<boolean>`(id = any(${references}) or operator_id = any(${references}))`)
    .orderBy('number')
    .execute();

  const questionIds: string[] = [];
  const problems: string[] = [];
  for (const reference of references) {
    const matches = questions.filter((question) =>
      [question.id, question.operator_id].includes(reference),
    );
    const ids = matches.filter((match) => match.status !== 'removed').map((match) => match.id);
    const [id] = ids;
    if (matches.length === 0) problems.push(`the subject has no question "${reference}"`);
    else if (id === undefined) problems.push(`question "${reference}" was removed`);
    else if (ids.length > 1)
      problems.push(`"${reference}" is ambiguous, so use one of ${ids.join(', ')}`);
    else if (questionIds.includes(id)) problems.push(`question "${reference}" is listed twice`);
    else questionIds.push(id);
  }
  if (problems.length > 0) throw new InvalidValueError(problems.join('; '));
  return questionIds;
}
