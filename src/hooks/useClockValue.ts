import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '../store/appContext';
import { useIsForeground } from './useIsForeground';

/**
 * Derives a value from the current time. It is checked every `intervalMs` and on returning to the
 * foreground, and the component renders only when the value changes.
 */
export function useClockValue<Value extends string | number | boolean>(
  selectValue: (now: Date) => Value,
  intervalMs = 250,
): Value {
  const { clock } = useServices();
  const isForeground = useIsForeground();
  const subscribeToClock = useCallback(
    (onTick: () => void) => {
      const intervalId = isForeground ? setInterval(onTick, intervalMs) : undefined;
      return () => clearInterval(intervalId);
    },
    [intervalMs, isForeground],
  );
  return useSyncExternalStore(subscribeToClock, () => selectValue(clock.getNow()));
}
