import type { KeyValueStorage } from '../../src/lib/services/dataServices';

/** Android cannot read a row larger than its 2 MB cursor window. */
const MAX_READABLE_VALUE_BYTES = 2_000_000;

export type MemoryStorage = KeyValueStorage & {
  values: Map<string, string>;
  capacityBytes: number;
  /** Runs before each key is written or removed. Throw to fail the write; wait to delay it. */
  onWrite: (key: string) => void | Promise<void>;
  /** Runs before each key is read. Throw to fail the read. */
  onRead: (key: string) => void;
  getUsedBytes: () => number;
};

/** An AsyncStorage fake with Android's size limits and the non-atomic `multiSet` of iOS. */
export function createMemoryStorage(capacityBytes = 500_000_000): MemoryStorage {
  const values = new Map<string, string>();
  let usedBytes = 0;

  function getValueBytes(key: string): number {
    return Buffer.byteLength(values.get(key) ?? '');
  }

  function readValue(key: string): string | null {
    storage.onRead(key);
    if (getValueBytes(key) > MAX_READABLE_VALUE_BYTES) {
      throw new Error(`Row too big to fit into CursorWindow: ${key}`);
    }
    return values.get(key) ?? null;
  }

  async function writeValue(key: string, value: string): Promise<void> {
    await storage.onWrite(key);
    const nextUsedBytes = usedBytes - getValueBytes(key) + Buffer.byteLength(value);
    if (nextUsedBytes > storage.capacityBytes) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    usedBytes = nextUsedBytes;
    values.set(key, value);
  }

  const storage: MemoryStorage = {
    values,
    capacityBytes,
    onWrite: () => {},
    onRead: () => {},
    getUsedBytes: () => usedBytes,
    getItem: async (key) => readValue(key),
    setItem: writeValue,
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    async multiSet(entries) {
      for (const [key, value] of entries) await writeValue(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) {
        await storage.onWrite(key);
        usedBytes -= getValueBytes(key);
        values.delete(key);
      }
    },
    getAllKeys: async () => [...values.keys()],
  };
  return storage;
}
