import { sql } from 'kysely';

import type { SyncPage } from '@certame/contract';

import { buildDeletedAccountError } from '../../account/profiles';
import type { Database, Tables } from '../../database/createDatabase';
import { ATTEMPT_JSON, NOTE_JSON, QUESTION_UPDATE_JSON } from './recordJson';

const MAX_RECORD_COUNT = 500;
// One more than a page holds, to detect a following page.
const CANDIDATE_LIMIT = sql.lit(MAX_RECORD_COUNT + 1);
// With a full page of corrections, a response is under 550 kB: 9 s at 0.5 Mbit/s, uncompressed.
const MAX_PAGE_BYTES = 400_000;
const QUESTION_UPDATE_BYTES = 300;

export type RecordPage = Omit<SyncPage, 'cursor'> & {
  lastSyncNumber: number;
  syncCounter: number;
  contentRevision: number;
};

/**
 * Reads the records after `afterSyncNumber`, with an update for each of their questions that has
 * ever changed. It is one statement, so it costs one round trip and reads one snapshot.
 */
export async function readRecordPage(
  database: Database,
  userId: string,
  afterSyncNumber: number,
): Promise<RecordPage> {
  // The limit applies before any JSON is built. The subquery hides the cursor's value from the
  // planner, which otherwise plans each execution again and takes longer than the execution.
  const selectNextRows = (table: keyof Tables) => sql`(
    select * from ${sql.table(table)}
    where user_id = ${userId} and sync_number > (select ${afterSyncNumber}::bigint)
    order by sync_number
    limit ${CANDIDATE_LIMIT}
  ) as next_rows`;

  const { rows } = await sql<RecordPage>`
    with candidates as (
      select
        sync_number, kind, question_ids, record,
        sum(octet_length(record::text) + cardinality(question_ids) * ${QUESTION_UPDATE_BYTES})
          over running_total <= ${MAX_PAGE_BYTES}
          and row_number() over running_total <= ${MAX_RECORD_COUNT} as is_in_page
      from (
        select sync_number, 'attempt', array[question_id], ${ATTEMPT_JSON}
        from ${selectNextRows('attempts')}
        union all
        select sync_number, 'note', array[question_id], ${NOTE_JSON} from ${selectNextRows('notes')}
        union all
        select sync_number, 'mockExam', question_ids, exam from ${selectNextRows('mock_exams')}
      ) as records (sync_number, kind, question_ids, record)
      window running_total as (order by sync_number rows unbounded preceding)
      order by sync_number
      limit ${CANDIDATE_LIMIT}
    ),
    page as (select * from candidates where is_in_page)
    select
      sync_counter as "syncCounter",
      (select revision from content_state) as "contentRevision",
      (select coalesce(max(sync_number), ${afterSyncNumber}) from page) as "lastSyncNumber",
      exists (select from candidates where not is_in_page) as "hasMore",
      to_json(array(select record from page where kind = 'attempt')) as "attempts",
      to_json(array(select record from page where kind = 'note')) as "notes",
      to_json(array(select record from page where kind = 'mockExam')) as "mockExams",
      to_json(array(
        select ${QUESTION_UPDATE_JSON} from questions
        where id = any(array(select unnest(question_ids) from page)) and change_revision is not null
      )) as "questionUpdates"
    from profiles
    where id = ${userId}
  `.execute(database);
  const [page] = rows;
  if (!page) throw buildDeletedAccountError();
  return page;
}
