import { useTranslation } from 'react-i18next';

import { useIsDownloaded } from '../../hooks/downloads/useDownloads';
import { useSyncState } from '../../hooks/sync/useSync';
import { Notice } from '../ui/Notice';

/** Renders nothing while there is a connection or the subject is downloaded. */
export function NotDownloadedNotice({ subjectId }: { subjectId: string }) {
  const { t } = useTranslation();
  const { status } = useSyncState();
  const isDownloaded = useIsDownloaded(subjectId);
  if (status !== 'offline' || isDownloaded) return null;
  return (
    <Notice
      tone="warning"
      icon="offline"
      title={t('downloads.sync.offlineTitle')}
      message={t('practice.notDownloaded')}
    />
  );
}
