import { useClockValue } from './useClockValue';

/** Counts down to `deadlineMs`, in epoch milliseconds, and stops at 0. */
export function useRemainingSeconds(deadlineMs: number): number {
  return useClockValue((now) => Math.max(0, Math.ceil((deadlineMs - now.getTime()) / 1000)));
}
