import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { CachedEntitlement } from '../../domain/entitlement';
import { useUserData } from '../../store/appContext';
import { showToast } from '../../store/toastStore';
import { useAction } from '../useAction';

/** Null until the first successful check on this device. */
export function useEntitlement(): CachedEntitlement | null {
  return useStore(useUserData().entitlement.state, (state) => state.entitlement);
}

/** Checks the entitlement with the server, and shows a toast if it remains unverified. */
export function useVerifyEntitlement() {
  const { t } = useTranslation();
  const { entitlement, sync } = useUserData();
  return useAction(async () => {
    await sync.syncNow();
    const { access } = entitlement.state.getState();
    if (access === 'unverified') showToast(t('premium.verification.failed'));
  });
}
