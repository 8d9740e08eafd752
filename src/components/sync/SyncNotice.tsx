import { useTranslation } from 'react-i18next';

import { useSyncState } from '../../hooks/sync/useSync';
import { Notice } from '../ui/Notice';

/** Explains an offline or failed sync. Renders nothing otherwise. */
export function SyncNotice() {
  const { t } = useTranslation();
  const { status, errorCode, unsentAnswerCount } = useSyncState();

  if (status === 'offline') {
    return (
      <Notice
        tone="warning"
        icon="offline"
        title={t('downloads.sync.offlineTitle')}
        message={t('downloads.sync.offlineMessage', { count: unsentAnswerCount })}
      />
    );
  }

  if (!errorCode) return null;
  const reason = t([`errors.${errorCode}`, 'errors.unexpected_error']);
  return (
    <Notice
      tone="danger"
      icon="syncError"
      title={t('downloads.sync.errorTitle')}
      message={t('downloads.sync.errorMessage', { reason, count: unsentAnswerCount })}
    />
  );
}
