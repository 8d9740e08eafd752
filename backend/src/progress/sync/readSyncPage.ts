import type { SyncPage } from '@certame/contract';

import type { Database } from '../../database/createDatabase';
import { readCorrections } from './readCorrections';
import { readRecordPage, type RecordPage } from './readRecordPage';
import { formatSyncCursor, parseSyncCursor, type SyncCursor } from './syncCursor';

function convertRecordPage(page: RecordPage): SyncPage {
  const { lastSyncNumber, syncCounter, contentRevision, ...records } = page;
  return { ...records, cursor: formatSyncCursor({ syncNumber: lastSyncNumber, contentRevision }) };
}

async function readPageWithCorrections(
  transaction: Database,
  userId: string,
  cursor: SyncCursor,
): Promise<SyncPage> {
  const recordPage = await readRecordPage(transaction, userId, cursor.syncNumber);
  const { questionUpdates, continuation } = await readCorrections(transaction, userId, cursor);
  const updatesById = new Map(
    [...recordPage.questionUpdates, ...questionUpdates].map((update) => [update.id, update]),
  );
  const page = convertRecordPage({ ...recordPage, questionUpdates: [...updatesById.values()] });
  if (!continuation) return page;

  const nextCursor = { ...continuation, syncNumber: recordPage.lastSyncNumber };
  return { ...page, cursor: formatSyncCursor(nextCursor), hasMore: true };
}

/** Reads the changes after the cursor `since`, or from the start when it is absent. */
export async function readSyncPage(
  database: Database,
  userId: string,
  since?: string,
): Promise<SyncPage> {
  // Records carry the updates of their questions, so a first sync needs no separate corrections.
  if (since === undefined) return convertRecordPage(await readRecordPage(database, userId, 0));

  const cursor = parseSyncCursor(since);
  const page = await readRecordPage(database, userId, cursor.syncNumber);

  // After a restore from backup, a device's cursor can be ahead and would skip new changes.
  const isCursorAhead =
    cursor.syncNumber > page.syncCounter || cursor.contentRevision > page.contentRevision;
  if (isCursorAhead) return readSyncPage(database, userId);

  const isContentCurrent =
    cursor.contentRevision === page.contentRevision && !cursor.lastQuestionId;
  if (isContentCurrent) return convertRecordPage(page);

  // The records are read again, so that they share a snapshot with the corrections.
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((transaction) => readPageWithCorrections(transaction, userId, cursor));
}
