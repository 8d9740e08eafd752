import { AppError } from '../../lib/appError';
import type { KeyValueStorage } from '../../lib/services/dataServices';

/** SQLite on Android reports "database or disk is full"; iOS reports a lack of space. */
const STORAGE_FULL_PATTERN = /is full|SQLITE_FULL|out of space|enough space|No space left/i;

/**
 * The keys under one prefix. Every failure is an `AppError`: a failed read never looks like a
 * missing value.
 */
export type ScopedStorage = {
  readJson: <Value>(key: string) => Promise<Value | null>;
  readJsonBatch: <Value>(keys: string[]) => Promise<(Value | null)[]>;
  readTextBatch: (keys: string[]) => Promise<(string | null)[]>;
  writeJson: (key: string, value: unknown) => Promise<void>;
  /** Not atomic: after a failure, any subset of the entries may be stored. */
  writeTextBatch: (entries: [key: string, text: string][]) => Promise<void>;
  removeKeys: (keys: string[]) => Promise<void>;
  /** Scans every key on the device, chunks included: keep it off the launch path. */
  listKeys: () => Promise<string[]>;
  createScope: (name: string) => ScopedStorage;
};

async function runOperation<Result>(label: string, operation: () => Promise<Result>) {
  try {
    return await operation();
  } catch (cause) {
    const code = STORAGE_FULL_PATTERN.test(String(cause)) ? 'storage_full' : 'storage_failed';
    throw new AppError(code, `Storage operation failed: ${label}`, { cause });
  }
}

export function createScopedStorage(storage: KeyValueStorage, scope: string): ScopedStorage {
  const prefix = `${scope}/`;
  const addPrefix = (key: string) => prefix + key;

  async function getTexts(keys: string[]): Promise<(string | null)[]> {
    if (keys.length === 0) return [];
    const entries = await storage.multiGet(keys.map(addPrefix));
    return entries.map(([, text]) => text);
  }

  return {
    readJson: <Value>(key: string) =>
      runOperation(`read ${addPrefix(key)}`, async () => {
        const text = await storage.getItem(addPrefix(key));
        return text === null ? null : (JSON.parse(text) as Value);
      }),
    readJsonBatch: <Value>(keys: string[]) =>
      runOperation(`read ${keys.length} keys of ${scope}`, async () => {
        const texts = await getTexts(keys);
        return texts.map((text) => (text === null ? null : (JSON.parse(text) as Value)));
      }),
    readTextBatch: (keys) =>
      runOperation(`read ${keys.length} keys of ${scope}`, () => getTexts(keys)),
    writeJson: (key, value) =>
      runOperation(`write ${addPrefix(key)}`, () =>
        storage.setItem(addPrefix(key), JSON.stringify(value)),
      ),
    writeTextBatch: (entries) =>
      runOperation(`write ${entries.length} keys of ${scope}`, async () => {
        // AsyncStorage.multiSet throws on an empty list.
        if (entries.length === 0) return;
        await storage.multiSet(entries.map(([key, text]) => [addPrefix(key), text]));
      }),
    removeKeys: (keys) =>
      runOperation(`remove ${keys.length} keys of ${scope}`, async () => {
        if (keys.length > 0) await storage.multiRemove(keys.map(addPrefix));
      }),
    listKeys: () =>
      runOperation(`list keys of ${scope}`, async () => {
        const keys = await storage.getAllKeys();
        return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
      }),
    createScope: (name) => createScopedStorage(storage, addPrefix(name)),
  };
}
