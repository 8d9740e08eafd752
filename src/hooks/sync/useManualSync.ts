import { useTranslation } from 'react-i18next';

import { useUserData } from '../../store/appContext';
import { showToast } from '../../store/toastStore';
import { useSyncNow } from './useSync';

/** Returns the action of "sync now" and pull to refresh, which reports a failure in a toast. */
export function useManualSync(): () => Promise<void> {
  const { t } = useTranslation();
  const { sync } = useUserData();
  const syncNow = useSyncNow();
  return async () => {
    await syncNow();
    const { status, errorCode } = sync.state.getState();
    if (status === 'offline') showToast(t('errors.network_unavailable'));
    else if (errorCode) showToast(t('downloads.sync.errorTitle'));
  };
}
