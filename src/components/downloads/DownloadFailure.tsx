import { useTranslation } from 'react-i18next';

import type { DownloadControls } from '../../hooks/downloads/useSubjectDownload';
import { translateError } from '../../i18n/translateError';
import { isConnectionError } from '../../lib/appError';
import { Button } from '../ui/Button';
import { Column } from '../ui/Flex';
import { Typography } from '../ui/Typography';

/** The cause of a failed download or update, with a retry. Renders nothing without a failure. */
export function DownloadFailure({ download }: { download: DownloadControls }) {
  const { t } = useTranslation();
  if (!download.error) return null;
  const reason = translateError(t, download.error);
  return (
    <Column gap="sm">
      <Typography
        role="alert"
        aria-live="polite"
        variant="supporting"
        tone={isConnectionError(download.error) ? 'warning' : 'danger'}
      >
        {download.pack ? t('downloads.updateFailed', { reason }) : reason}
      </Typography>
      <Button
        label={t('common.retry')}
        variant="tinted"
        size="small"
        onPress={download.startDownload}
      />
    </Column>
  );
}
