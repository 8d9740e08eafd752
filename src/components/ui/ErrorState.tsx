import { useTranslation } from 'react-i18next';

import { translateError } from '../../i18n/translateError';
import { isConnectionError } from '../../lib/appError';
import { EmptyState } from './EmptyState';

type Props = {
  error: unknown;
  onRetry: () => unknown;
  /** Replaces the default message for a connection error. */
  offlineMessage?: string;
};

/** Fills a page whose content failed to load. */
export function ErrorState({ error, onRetry, offlineMessage }: Props) {
  const { t } = useTranslation();
  const action = { label: t('common.retry'), onPress: onRetry };
  const message = translateError(t, error);
  if (isConnectionError(error)) {
    return (
      <EmptyState
        icon="offline"
        tone="warning"
        title={t('common.offlineTitle')}
        message={offlineMessage ?? message}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon="error"
      tone="danger"
      title={t('common.errorTitle')}
      message={message}
      action={action}
    />
  );
}
