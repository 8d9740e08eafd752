import { useTranslation } from 'react-i18next';

import { useSyncNow, useSyncState } from '../../hooks/sync/useSync';
import { useAction } from '../../hooks/useAction';
import { AppError } from '../../lib/appError';
import { ErrorState } from '../ui/ErrorState';
import { LoadingState } from '../ui/LoadingState';

/** Fills the page until a sync has fetched this device's first catalog. */
export function CatalogLoader() {
  const { t } = useTranslation();
  const { status, errorCode } = useSyncState();
  const retry = useAction(useSyncNow());
  if (status === 'idle' || status === 'syncing' || retry.isPending) {
    return <LoadingState message={t('subjects.loading')} />;
  }
  const error = new AppError(errorCode ?? 'network_unavailable', `Sync status is ${status}`);
  return <ErrorState error={error} onRetry={retry.mutate} offlineMessage={t('subjects.offline')} />;
}
