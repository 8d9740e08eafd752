import { useTranslation } from 'react-i18next';

import { useIsDownloaded } from '../../hooks/downloads/useDownloads';
import { useIsOffline } from '../../hooks/sync/useIsOffline';
import { Notice } from '../ui/Notice';

/** Renders nothing while there is a connection or the subject is downloaded. */
export function NotDownloadedNotice({ subjectId }: { subjectId: string }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isDownloaded = useIsDownloaded(subjectId);
  if (!isOffline || isDownloaded) return null;
  return (
    <Notice
      tone="warning"
      icon="offline"
      title={t('downloads.sync.offlineTitle')}
      message={t('practice.notDownloaded')}
    />
  );
}
