import type { SearchPage, SearchQuery, SearchResult } from '@certame/contract';
import { sql } from 'kysely';

import type { Database } from '../../database/createDatabase';
import type { QuestionRecord } from '../../database/tables/contentTables';
import { HttpError } from '../../http/httpError';
import { buildExcerpt } from './buildExcerpt';
import { QUESTIONS_PER_SEGMENT } from './searchIndex';
import { getStemText, normalizeSearchText, restoreQueryAccent } from './searchText';

const PAGE_SIZE = 20;

type MatchRow = Omit<SearchResult, 'excerpt'> & Pick<QuestionRecord, 'stem' | 'text_format'>;

/** `cursor` is the id of the last question of the previous page. */
async function readMaxQuestionNumber(database: Database, cursor?: string): Promise<number> {
  if (cursor === undefined) {
    const state = await database.selectFrom('content_state').selectAll().executeTakeFirstOrThrow();
    return state.last_question_number;
  }
  const question = await database
    .selectFrom('questions')
    .select('number')
    .where('id', '=', cursor)
    .executeTakeFirst();
  if (!question) throw new HttpError('invalid_request', `Unknown cursor "${cursor}"`);
  return question.number - 1;
}

/** Finds the questions whose stem has every word of the query, newest first. */
export async function searchQuestions(
  database: Database,
  { q: rawQuery, cursor }: SearchQuery,
): Promise<SearchPage> {
  const query = restoreQueryAccent(rawQuery);
  const maxNumber = await readMaxQuestionNumber(database, cursor);
  const lastSegment = Math.floor(maxNumber / QUESTIONS_PER_SEGMENT);
  // Ordering by `position` lets PostgreSQL stop at the segment that completes the page.
  const { rows } = await sql<MatchRow>`
    select id, subject_id as "subjectId", topic_id as "topicId", board_id as "boardId", year,
      stem, text_format
    from questions
    where id = any(array(
      select entry.question_id
      from generate_series(${lastSegment}::integer, 0, -1) with ordinality as segments (number, position)
      cross join lateral (
        select question_id, question_number from search_entries
        where lexemes @@ plainto_tsquery('portuguese', ${normalizeSearchText(query)})
          and array[segment] @> array[segments.number]
          and question_number <= ${maxNumber}
        order by question_number desc
        limit ${PAGE_SIZE + 1}
      ) as entry
      order by segments.position, entry.question_number desc
      limit ${PAGE_SIZE + 1}
    ))
    order by number desc`.execute(database);

  const questions = rows.slice(0, PAGE_SIZE).map(({ stem, text_format, ...result }) => ({
    ...result,
    excerpt: buildExcerpt(getStemText({ stem, text_format }), query),
  }));
  const hasNextPage = rows.length > PAGE_SIZE;
  return { questions, nextCursor: hasNextPage ? (questions.at(-1)?.id ?? null) : null };
}
