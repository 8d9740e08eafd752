import { useCallback, useSyncExternalStore } from 'react';
import { useIsFocused } from '@react-navigation/native';
import type { StoreApi } from 'zustand';

/**
 * Subscribes to `store` only while the screen is focused. Screens stay mounted under the player,
 * and rendering them on every answer would slow it down.
 */
export function useFocusedStore<State, Value>(
  store: StoreApi<State>,
  selectValue: (state: State) => Value,
): Value {
  const isFocused = useIsFocused();
  const subscribeWhileFocused = useCallback(
    (onChange: () => void) => (isFocused ? store.subscribe(onChange) : () => {}),
    [isFocused, store],
  );
  return useSyncExternalStore(subscribeWhileFocused, () => selectValue(store.getState()));
}
