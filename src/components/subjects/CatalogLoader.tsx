import { useTranslation } from 'react-i18next';

import { useCatalogRefresh } from '../../hooks/content/useCatalogRefresh';
import { ErrorState } from '../ui/ErrorState';
import { LoadingState } from '../ui/LoadingState';

/** Fills the page until this device has a catalog. */
export function CatalogLoader() {
  const { t } = useTranslation();
  const { error, refetch } = useCatalogRefresh();
  if (!error) return <LoadingState message={t('subjects.loading')} />;
  return <ErrorState error={error} onRetry={refetch} offlineMessage={t('subjects.offline')} />;
}
