import { describe, expect, it } from 'vitest';

import { getBackoffDelayMs } from './backoff';

describe('getBackoffDelayMs', () => {
  it('doubles with each failure', () => {
    expect([1, 2, 3].map((failureCount) => getBackoffDelayMs(failureCount, 0))).toEqual([
      5_000, 10_000, 20_000,
    ]);
  });

  it('stops growing at 10 minutes', () => {
    expect(getBackoffDelayMs(2_000, 0)).toBe(600_000);
  });

  it('adds half of the delay at the maximum jitter', () => {
    expect(getBackoffDelayMs(1, 1)).toBe(7_500);
  });
});
