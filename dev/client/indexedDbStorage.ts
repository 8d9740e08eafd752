import { delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

import type { KeyValueStorage } from '../../src/lib/services/dataServices';

/** In a browser AsyncStorage holds only 5 MB, less than one large subject. */
export const indexedDbStorage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  async multiGet(requestedKeys) {
    const values = await getMany<string>(requestedKeys);
    return requestedKeys.map((key, index) => [key, values[index] ?? null]);
  },
  multiSet: (entries) => setMany(entries),
  multiRemove: (removedKeys) => delMany(removedKeys),
  getAllKeys: () => keys<string>(),
};
