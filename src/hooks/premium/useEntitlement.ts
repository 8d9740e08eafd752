import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { EntitlementState } from '../../data/entitlement/entitlementCache';
import type { AccessLevel, CachedEntitlement } from '../../domain/entitlement';
import { useUserData } from '../../store/appContext';
import { showToast } from '../../store/toastStore';
import { useAction } from '../useAction';

function selectVerifiedAccessLevel({ access, entitlement }: EntitlementState): AccessLevel {
  return entitlement === null ? 'unverified' : access;
}

/** Null until the first successful check on this device. */
export function useEntitlement(): CachedEntitlement | null {
  return useStore(useUserData().entitlement.state, (state) => state.entitlement);
}

/**
 * Unlike `useAccessLevel`, returns `unverified` until the first successful check on this device,
 * so that a subscriber who has just signed in sees no ad and no paywall.
 */
export function useVerifiedAccessLevel(): AccessLevel {
  return useStore(useUserData().entitlement.state, selectVerifiedAccessLevel);
}

/** Checks the entitlement with the server, and shows a toast if it remains unverified. */
export function useVerifyEntitlement() {
  const { t } = useTranslation();
  const { entitlement, sync } = useUserData();
  return useAction(async () => {
    await sync.syncNow();
    const accessLevel = selectVerifiedAccessLevel(entitlement.state.getState());
    if (accessLevel === 'unverified') showToast(t('premium.verification.failed'));
  });
}
