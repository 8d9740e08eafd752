import { millisecondsInDay } from 'date-fns/constants';

import type { Entitlement } from '@certame/contract';

const CACHE_TTL_MS = 7 * millisecondsInDay;

export type CachedEntitlement = Entitlement & { lastVerifiedAt: string };

/**
 * `unverified`: this device has never checked the entitlement, or its cached premium has expired.
 * The user sees no ads and no paywall, but premium screens ask for a connection.
 */
export type AccessLevel = 'free' | 'premium' | 'unverified';

/** Ignores `expiresAt`: the store may have renewed the subscription while the device was offline. */
export function getAccessLevel(entitlement: CachedEntitlement | null, now: Date): AccessLevel {
  if (entitlement === null) return 'unverified';
  if (!entitlement.premium) return 'free';
  // The absolute value stops a clock set far back from extending the period.
  const cacheAgeMs = Math.abs(now.getTime() - Date.parse(entitlement.lastVerifiedAt));
  return cacheAgeMs <= CACHE_TTL_MS ? 'premium' : 'unverified';
}
