import { AppError } from '../../lib/appError';
import type { KeyValueStorage } from '../../lib/services/dataServices';

type ClosableStorage = KeyValueStorage & {
  /** Refuses every later write, and resolves when the writes in progress have ended. */
  closeStorage: () => Promise<void>;
};

export function createClosableStorage(storage: KeyValueStorage): ClosableStorage {
  const pendingWrites = new Set<Promise<void>>();
  let isClosed = false;

  async function runWrite(startWrite: () => Promise<void>): Promise<void> {
    if (isClosed) throw new AppError('storage_failed', 'Write attempted after closeStorage()');
    const pendingWrite = startWrite();
    pendingWrites.add(pendingWrite);
    try {
      await pendingWrite;
    } finally {
      pendingWrites.delete(pendingWrite);
    }
  }

  return {
    getItem: (key) => storage.getItem(key),
    multiGet: (keys) => storage.multiGet(keys),
    getAllKeys: () => storage.getAllKeys(),
    setItem: (key, value) => runWrite(() => storage.setItem(key, value)),
    multiSet: (entries) => runWrite(() => storage.multiSet(entries)),
    multiRemove: (keys) => runWrite(() => storage.multiRemove(keys)),
    async closeStorage() {
      isClosed = true;
      await Promise.allSettled([...pendingWrites]);
    },
  };
}
