import { describe, expect, it } from 'vitest';

import { getAnnualSavingPercentage } from './planSaving';

describe('getAnnualSavingPercentage', () => {
  it('rounds a saving of 16.7% down', () => {
    expect(getAnnualSavingPercentage(10_000, 1_000)).toBe(16);
  });

  it('returns null when the annual plan costs as much as 12 months', () => {
    expect(getAnnualSavingPercentage(12_000, 1_000)).toBeNull();
  });
});
