import { Mutex } from 'async-mutex';
import type { StoreApi } from 'zustand/vanilla';

import { isRejectionError } from '../../lib/appError';
import { createRecordTable } from '../storage/recordTable';
import type { ScopedStorage } from '../storage/scopedStorage';
import { openUploadQueue, type UploadQueueState } from './uploadQueue';

type SyncedRecordsOptions<Value> = {
  storage: ScopedStorage;
  /** Uploads the record, and resolves to the copy that the device should keep. */
  sendRecord: (record: Value) => Promise<Value>;
  /** Runs before every write, local or remote. If it throws, the record is not written. */
  onBeforeWrite?: (record: Value) => Promise<void>;
  onAfterWrite?: (record: Value) => void;
};

/** The part of a repository that the sync engine uploads from. */
export type Uploader = {
  queueState: StoreApi<UploadQueueState>;
  /** Rejects on the first failure that a retry could fix. */
  uploadRecords: () => Promise<void>;
  dismissRejections: () => Promise<void>;
};

/** Records that are stored on the device first and uploaded later. */
type SyncedRecords<Value> = {
  uploader: Uploader;
  getRecord: (id: string) => Promise<Value | null>;
  listRecords: () => Promise<Value[]>;
  /** Stores and queues a local edit. Returning the argument of `applyEdit` changes nothing. */
  editRecord: (
    id: string,
    applyEdit: (stored: Value | null) => Value | null | Promise<Value>,
  ) => Promise<void>;
  /** Stores the server's copy, unless an edit is unsent: its upload resolves that conflict. */
  mergeRecord: (
    id: string,
    incoming: Value,
    shouldReplace: (stored: Value, incoming: Value) => boolean,
  ) => Promise<void>;
};

export async function openSyncedRecords<Value>(
  options: SyncedRecordsOptions<Value>,
): Promise<SyncedRecords<Value>> {
  const queue = await openUploadQueue(options.storage);
  const table = createRecordTable<Value>(options.storage.createScope('records'));
  // Never held across a request, so an edit does not wait for the network.
  const storageMutex = new Mutex();
  // Held across one upload, so that a merge cannot skip a copy newer than that upload's response.
  const uploadMutex = new Mutex();

  const getRecord = (id: string) => storageMutex.runExclusive(() => table.readRecord(id));

  async function writeIfChanged(id: string, record: Value): Promise<void> {
    if (JSON.stringify(record) === JSON.stringify(await table.readRecord(id))) return;
    await options.onBeforeWrite?.(record);
    await table.writeRecord(id, record);
    options.onAfterWrite?.(record);
  }

  async function uploadRecord(id: string): Promise<void> {
    if (!queue.isUnsent(id)) return;
    const sentRecord = await getRecord(id);
    const runUnlessEdited = (operation: () => Promise<void>) =>
      storageMutex.runExclusive(async () => {
        if ((await table.readRecord(id)) === sentRecord) await operation();
      });

    try {
      const keptRecord = sentRecord === null ? null : await options.sendRecord(sentRecord);
      await runUnlessEdited(async () => {
        if (keptRecord !== null) await writeIfChanged(id, keptRecord);
        await queue.markSent(id);
      });
    } catch (error) {
      if (isRejectionError(error)) {
        return runUnlessEdited(() => queue.markRejected({ id, code: error.code }));
      }
      // Moved to the end, a record that fails every time does not block the others.
      await queue.markUnsent(id);
      throw error;
    }
  }

  return {
    uploader: {
      queueState: queue.state,
      dismissRejections: queue.dismissRejections,
      async uploadRecords() {
        for (const id of queue.state.getState().unsentIds) {
          await uploadMutex.runExclusive(() => uploadRecord(id));
        }
      },
    },
    getRecord,
    listRecords: () => storageMutex.runExclusive(table.readAllRecords),
    editRecord: (id, applyEdit) =>
      storageMutex.runExclusive(async () => {
        const stored = await table.readRecord(id);
        const edited = await applyEdit(stored);
        if (edited === null || edited === stored) return;
        // Queue first: a crash between the writes then repeats an upload instead of missing one.
        await queue.markUnsent(id);
        await writeIfChanged(id, edited);
      }),
    mergeRecord: (id, incoming, shouldReplace) =>
      uploadMutex.runExclusive(() =>
        storageMutex.runExclusive(async () => {
          const stored = await table.readRecord(id);
          if (stored === null || (!queue.isUnsent(id) && shouldReplace(stored, incoming))) {
            await writeIfChanged(id, incoming);
          }
        }),
      ),
  };
}
