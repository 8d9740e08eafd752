import { sql } from 'kysely';

import type { Database } from '../../database/createDatabase';
import type { QuestionRecord } from '../../database/tables/contentTables';
import { getStemText, normalizeSearchText } from './searchText';

/**
 * A GIN index returns matches unordered, so the newest page for a common word would need all of
 * them. Entries are indexed by segment too, and a search reads only the segments that fill a page.
 */
export const QUESTIONS_PER_SEGMENT = 4_000;

export async function updateSearchIndex(
  database: Database,
  questions: QuestionRecord[],
): Promise<void> {
  const questionIds = questions.map((question) => question.id);
  const entries = questions
    .filter((question) => question.status !== 'removed')
    .map((question) => ({
      id: question.id,
      number: question.number,
      words: normalizeSearchText(getStemText(question)),
    }));
  await sql`delete from search_entries where question_id = any(${questionIds})`.execute(database);
  await sql`
    insert into search_entries (question_id, question_number, segment, lexemes)
    select id, number, number / ${QUESTIONS_PER_SEGMENT}, strip(to_tsvector('portuguese', words))
    from json_to_recordset(${JSON.stringify(entries)}) as entry (id text, number integer, words text)
  `.execute(database);
}

/**
 * Merges the GIN pending list, which a search would otherwise scan once per segment. A rolled-back
 * transaction leaves entries there too.
 */
export async function flushSearchIndex(database: Database): Promise<void> {
  await sql`select gin_clean_pending_list('search_entries_by_lexeme')`.execute(database);
}
