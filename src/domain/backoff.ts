const INITIAL_DELAY_MS = 5_000;
const MAX_DELAY_MS = 600_000;

/**
 * Returns the delay before the retry that follows `failureCount` consecutive failures. `jitter`,
 * from 0 to 1, adds up to half of the delay, so that devices do not all retry together.
 */
export function getBackoffDelayMs(failureCount: number, jitter: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delayMs * (1 + jitter / 2);
}
