import { sql } from 'kysely';

import type { SyncPage } from '@certame/contract';

import { buildDeletedAccountError } from '../../account/profiles';
import type { Database } from '../../database/createDatabase';
import { ATTEMPT_JSON, NOTE_JSON, QUESTION_UPDATE_JSON } from './recordJson';

const MAX_RECORD_COUNT = 500;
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
  const { rows } = await sql<RecordPage>`
    with candidates as (
      select
        sync_number, kind, question_ids, record,
        sum(octet_length(record::text) + cardinality(question_ids) * ${QUESTION_UPDATE_BYTES})
          over (order by sync_number) <= ${MAX_PAGE_BYTES}
          and row_number() over (order by sync_number) <= ${MAX_RECORD_COUNT} as is_in_page
      from (
        select user_id, sync_number, 'attempt', array[question_id], ${ATTEMPT_JSON} from attempts
        union all
        select user_id, sync_number, 'note', array[question_id], ${NOTE_JSON} from notes
        union all
        select user_id, sync_number, 'mockExam', question_ids, exam from mock_exams
      ) as records (user_id, sync_number, kind, question_ids, record)
      where user_id = ${userId} and sync_number > ${afterSyncNumber}
      order by sync_number
      limit ${MAX_RECORD_COUNT + 1}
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
