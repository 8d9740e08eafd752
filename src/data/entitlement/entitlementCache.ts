import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Entitlement } from '@certame/contract';

import { getAccessLevel, type AccessLevel, type CachedEntitlement } from '../../domain/entitlement';
import { ignoreError } from '../../lib/appError';
import type { RepositoryDependencies } from '../repositoryDependencies';
import { openStoredValue } from '../storage/storedValue';

/** `entitlement` is null until the first successful check on this device. */
export type EntitlementCacheState = { access: AccessLevel; entitlement: CachedEntitlement | null };

type EntitlementCache = {
  state: StoreApi<EntitlementCacheState>;
  /** Requests run one at a time, so an older response never replaces a newer one. */
  updateFromServer: (requestEntitlement: () => Promise<Entitlement>) => Promise<void>;
};

export async function openEntitlementCache(
  { storage, clock }: RepositoryDependencies,
  setPremiumAccess: (isPremium: boolean) => Promise<void>,
): Promise<EntitlementCache> {
  const stored = await openStoredValue<CachedEntitlement | null>(storage, 'entitlement', null);

  function buildState(): EntitlementCacheState {
    const entitlement = stored.state.getState();
    return { access: getAccessLevel(entitlement, clock.getNow()), entitlement };
  }

  const applyToContent = (entitlement: CachedEntitlement | null) =>
    setPremiumAccess(entitlement?.premium ?? false);
  // This also deletes the premium chunks of a previous user whose sign-out was interrupted. After
  // a storage failure they stay locked, and the next check repeats the deletion.
  await applyToContent(stored.state.getState()).catch(ignoreError);
  const state = createStore(buildState);

  return {
    state,
    async updateFromServer(requestEntitlement) {
      // The cache can expire while the app is running, and the request can fail.
      state.setState(buildState());
      await stored.updateValue(
        async () => ({
          ...(await requestEntitlement()),
          lastVerifiedAt: clock.getNow().toISOString(),
        }),
        applyToContent,
      );
      state.setState(buildState());
    },
  };
}
