import type { Clock } from '../../src/lib/services/dataServices';

/** Replaces a missing or future `timestamp` with the current time. */
export function clampTimestamp(timestamp: string | undefined, clock: Clock): string {
  const time = timestamp === undefined ? Infinity : Date.parse(timestamp);
  return new Date(Math.min(time, clock.getNow().getTime())).toISOString();
}
