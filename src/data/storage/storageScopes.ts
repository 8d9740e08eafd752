import type { KeyValueStorage } from '../../lib/services/dataServices';
import { createScopedStorage, type ScopedStorage } from './scopedStorage';

export function createDeviceScope(storage: KeyValueStorage): ScopedStorage {
  return createScopedStorage(storage, 'device');
}

export function createUserScope(storage: KeyValueStorage, userId: string): ScopedStorage {
  return createScopedStorage(storage, `users/${userId}`);
}
