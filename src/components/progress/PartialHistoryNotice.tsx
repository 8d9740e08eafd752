import { useTranslation } from 'react-i18next';

import { useHasCompleteHistory } from '../../hooks/progress/useHasCompleteHistory';
import { Notice } from '../ui/Notice';

/** Renders nothing once the first sync on this device has ended. */
export function PartialHistoryNotice() {
  const { t } = useTranslation();
  const hasCompleteHistory = useHasCompleteHistory();
  if (hasCompleteHistory) return null;
  return (
    <Notice
      tone="action"
      icon="sync"
      title={t('statistics.partialHistory.title')}
      message={t('statistics.partialHistory.message')}
    />
  );
}
