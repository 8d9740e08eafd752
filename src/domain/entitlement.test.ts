import { describe, expect, it } from 'vitest';

import { getAccessLevel, type CachedEntitlement } from './entitlement';

const PREMIUM: CachedEntitlement = {
  premium: true,
  source: 'googlePlay',
  expiresAt: '2027-01-12T15:00:00.000Z',
  lastVerifiedAt: '2027-01-11T15:00:00.000Z',
};

describe('getAccessLevel', () => {
  it('is unverified before the first check', () => {
    expect(getAccessLevel(null, new Date('2027-01-11T15:00:00.000Z'))).toBe('unverified');
  });

  it('is free for an old check that found no premium', () => {
    expect(getAccessLevel({ ...PREMIUM, premium: false }, new Date('2028-01-01'))).toBe('free');
  });

  it('is premium exactly 7 days after the check, even past expiresAt', () => {
    expect(getAccessLevel(PREMIUM, new Date('2027-01-18T15:00:00.000Z'))).toBe('premium');
  });

  it('is unverified more than 7 days after the check', () => {
    expect(getAccessLevel(PREMIUM, new Date('2027-01-18T15:00:00.001Z'))).toBe('unverified');
  });

  it('is unverified when the clock is set back by a year', () => {
    expect(getAccessLevel(PREMIUM, new Date('2026-01-11T15:00:00.000Z'))).toBe('unverified');
  });
});
