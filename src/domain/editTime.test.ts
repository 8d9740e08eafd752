import { describe, expect, it } from 'vitest';

import { getEditTimestamp } from './editTime';

const NOW = new Date('2027-01-11T15:00:00.000Z');

describe('getEditTimestamp', () => {
  it('is the current time when the previous copy is older', () => {
    expect(getEditTimestamp(NOW, '2027-01-10T15:00:00.000Z')).toBe('2027-01-11T15:00:00.000Z');
  });

  it('is 1 ms after a previous copy dated in the future', () => {
    expect(getEditTimestamp(NOW, '2027-01-12T15:00:00.000Z')).toBe('2027-01-12T15:00:00.001Z');
  });
});
