import { AppError } from '../../lib/appError';
import type { ScopedStorage } from './scopedStorage';

const STORAGE_FORMAT_VERSION = 1;
const VERSION_KEY = 'formatVersion';

/** Records the format version on a new install, and refuses data written by a newer release. */
export async function checkStorageFormat(storage: ScopedStorage): Promise<void> {
  const storedVersion = await storage.readJson<number>(VERSION_KEY);
  if (storedVersion === null) {
    await storage.writeJson(VERSION_KEY, STORAGE_FORMAT_VERSION);
  } else if (storedVersion > STORAGE_FORMAT_VERSION) {
    throw new AppError(
      'storage_format_unsupported',
      `Storage format version is ${storedVersion}, expected at most ${STORAGE_FORMAT_VERSION}`,
    );
  }
}
