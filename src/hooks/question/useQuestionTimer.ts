import { useCallback, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { useIsFocused } from '@react-navigation/native';

import { clampAttemptSeconds } from '../../domain/progress/answer';
import { useServices } from '../../store/appContext';
import { useIsForeground } from '../useIsForeground';

type Options = {
  /** The stored reading to resume from. Read at mount only. */
  initialSeconds?: number;
  /** False while the question is loading, and after it is answered. */
  isEnabled: boolean;
  /** Receives the reading each time the timer stops, including at unmount. */
  onPause?: (seconds: number) => void;
};

/**
 * Measures the time spent on one question while its screen is focused and the app is in the
 * foreground. It causes no render per tick. Give the component the question's id as its key.
 */
export function useQuestionTimer({ initialSeconds = 0, isEnabled, onPause }: Options) {
  const { clock } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isRunning = isEnabled && isFocused && isForeground;
  const accumulatedMsRef = useRef(initialSeconds * 1000);
  const resumedAtMsRef = useRef<number | null>(null);

  const getElapsedMs = useCallback(() => {
    const nowMs = clock.getNow().getTime();
    return accumulatedMsRef.current + Math.max(0, nowMs - (resumedAtMsRef.current ?? nowMs));
  }, [clock]);
  const getSeconds = useCallback(() => clampAttemptSeconds(getElapsedMs() / 1000), [getElapsedMs]);
  const reportPause = useEffectEvent(() => onPause?.(getSeconds()));

  useLayoutEffect(() => {
    if (!isRunning) return;
    resumedAtMsRef.current = clock.getNow().getTime();
    return () => {
      accumulatedMsRef.current = getElapsedMs();
      resumedAtMsRef.current = null;
      reportPause();
    };
  }, [clock, getElapsedMs, isRunning]);

  return { getSeconds };
}
