import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ScopedStorage } from './scopedStorage';

/** One JSON value, held in memory. `state` changes only after the write has succeeded. */
export type StoredValue<Value> = {
  state: StoreApi<Value>;
  /**
   * Updates run one at a time. Returning the argument of `getNextValue` skips the update.
   * `onAfterWrite` runs before `state` changes; if it throws, `state` keeps the previous value.
   */
  updateValue: (
    getNextValue: (value: Value) => Value | Promise<Value>,
    onAfterWrite?: (value: Value) => Promise<void>,
  ) => Promise<void>;
};

export async function openStoredValue<Value>(
  storage: ScopedStorage,
  key: string,
  defaultValue: Value,
): Promise<StoredValue<Value>> {
  const initialValue = (await storage.readJson<Value>(key)) ?? defaultValue;
  const state = createStore<Value>(() => initialValue);
  const mutex = new Mutex();

  return {
    state,
    updateValue: (getNextValue, onAfterWrite) =>
      mutex.runExclusive(async () => {
        const nextValue = await getNextValue(state.getState());
        if (nextValue === state.getState()) return;
        await storage.writeJson(key, nextValue);
        await onAfterWrite?.(nextValue);
        state.setState(nextValue, true);
      }),
  };
}
