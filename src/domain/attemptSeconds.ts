import { MAX_ATTEMPT_SECONDS } from '@certame/contract';

/** Returns a timer reading in the form that is stored: whole seconds from 0 to 1,800. */
export function clampAttemptSeconds(seconds: number): number {
  return Math.min(Math.max(Math.round(seconds), 0), MAX_ATTEMPT_SECONDS);
}
