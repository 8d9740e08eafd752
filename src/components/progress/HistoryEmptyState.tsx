import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasCompleteHistory } from '../../hooks/progress/useHasCompleteHistory';
import { EmptyState } from '../ui/EmptyState';

/** The empty state of synced records. Until the first sync ends, it says that they are loading. */
export function HistoryEmptyState(props: ComponentProps<typeof EmptyState>) {
  const { t } = useTranslation();
  const hasCompleteHistory = useHasCompleteHistory();
  if (hasCompleteHistory) return <EmptyState {...props} />;
  return (
    <EmptyState
      icon="sync"
      title={t('statistics.partialHistory.title')}
      message={t('statistics.partialHistory.message')}
      action={props.action}
    />
  );
}
