import type { ScopedStorage } from './scopedStorage';

/** Bounds the size of one native response, and the time that parsing it blocks the UI. */
const READ_BATCH_SIZE = 200;

/** One storage key per record, read on first use and then cached. Callers serialize their calls. */
type RecordTable<Value> = {
  readRecord: (id: string) => Promise<Value | null>;
  readAllRecords: () => Promise<Value[]>;
  writeRecord: (id: string, record: Value) => Promise<void>;
};

export function createRecordTable<Value>(storage: ScopedStorage): RecordTable<Value> {
  const cache = new Map<string, Value | null>();
  let isCacheComplete = false;

  async function loadRecords(ids: string[]): Promise<void> {
    const missingIds = ids.filter((id) => !cache.has(id));
    for (let offset = 0; offset < missingIds.length; offset += READ_BATCH_SIZE) {
      const batchIds = missingIds.slice(offset, offset + READ_BATCH_SIZE);
      const records = await storage.readJsonBatch<Value>(batchIds);
      batchIds.forEach((id, index) => cache.set(id, records[index] ?? null));
    }
  }

  return {
    async readRecord(id) {
      await loadRecords([id]);
      return cache.get(id) ?? null;
    },
    async readAllRecords() {
      if (!isCacheComplete) await loadRecords(await storage.listKeys());
      isCacheComplete = true;
      return [...cache.values()].filter((record) => record !== null);
    },
    async writeRecord(id, record) {
      await storage.writeJson(id, record);
      cache.set(id, record);
    },
  };
}
