import { useTranslation } from 'react-i18next';

import { useManualSync } from '../../hooks/sync/useManualSync';
import { useSyncState } from '../../hooks/sync/useSync';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { Button } from '../ui/Button';
import { Typography } from '../ui/Typography';

export function SyncNowFooter() {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const { lastSyncedAt } = useSyncState();
  const manualSync = useAction(useManualSync());
  return (
    <>
      {lastSyncedAt !== null && (
        <Typography variant="supporting" tone="neutral" align="center" isCompact>
          {t('downloads.sync.lastSync', { time: formatTimestamp(lastSyncedAt) })}
        </Typography>
      )}
      <Button
        label={t('downloads.sync.action')}
        variant="outlined"
        icon="sync"
        isLoading={manualSync.isPending}
        onPress={manualSync.mutate}
      />
    </>
  );
}
