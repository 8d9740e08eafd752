import { useTranslation } from 'react-i18next';

import { translateError } from '../../i18n/translateError';
import { isConnectionError } from '../../lib/appError';
import { Notice } from './Notice';

/** Shows why an action failed. Renders nothing while `error` is null. */
export function ErrorNotice({ error }: { error: Error | null }) {
  const { t } = useTranslation();
  if (!error) return null;
  const icon = isConnectionError(error) ? 'offline' : 'error';
  return <Notice tone="danger" icon={icon} message={translateError(t, error)} />;
}
