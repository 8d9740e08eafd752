import { sql } from 'kysely';

import type { Database } from '../../database/createDatabase';
import type { QuestionRecord } from '../../database/tables/contentTables';
import type { Publication } from '../publishing/publication';
import { getStemText } from './searchText';

/**
 * A GIN index returns matches unordered, so the newest page for a common word would need all of
 * them. Entries are indexed by segment too, and a search reads only the segments that fill a page.
 */
export const QUESTIONS_PER_SEGMENT = 4_000;

export async function updateSearchIndex(
  { database, lexemeCache }: Publication,
  questions: QuestionRecord[],
): Promise<void> {
  const questionIds = questions.map((question) => question.id);
  await sql`delete from search_entries where question_id = any(${questionIds})`.execute(database);

  const listedQuestions = questions.filter((question) => question.status !== 'removed');
  const vectors = await lexemeCache.buildSearchVectors(listedQuestions.map(getStemText));
  const entries = listedQuestions.map(({ id, number }, index) => ({
    question_id: id,
    question_number: number,
    segment: Math.floor(number / QUESTIONS_PER_SEGMENT),
    lexemes: vectors[index],
  }));
  await sql`
    insert into search_entries
    select * from json_populate_recordset(null::search_entries, ${JSON.stringify(entries)})
  `.execute(database);
}

/**
 * Merges the GIN pending list, which a search would otherwise scan once per segment. A rolled-back
 * transaction leaves entries there too.
 */
export async function flushSearchIndex(database: Database): Promise<void> {
  await sql`select gin_clean_pending_list('search_entries_by_lexeme')`.execute(database);
}
