import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { DownloadControls, DownloadStatus } from '../../hooks/downloads/useSubjectDownload';
import { useFormatters } from '../../hooks/useFormatters';
import type { IconName } from '../../theme/icons';
import type { Tone } from '../../theme/palettes';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { LinearProgress } from '../ui/LinearProgress';
import { Typography } from '../ui/Typography';

const APPEARANCE_BY_STATUS: Record<DownloadStatus, { icon: IconName; tone: Tone }> = {
  absent: { icon: 'download', tone: 'neutral' },
  waiting: { icon: 'offline', tone: 'warning' },
  failed: { icon: 'error', tone: 'danger' },
  installed: { icon: 'selected', tone: 'success' },
};

type Props = { download: DownloadControls; sizeBytes: number };

export function DownloadStatusLine({ download: { status, progress }, sizeBytes }: Props) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();

  if (progress) {
    const { storedBytes, totalBytes } = progress;
    return (
      <Row isWrapping>
        <Typography variant="supporting" tone="neutral">
          {t('downloads.progress', {
            storedSize: formatBytes(storedBytes),
            totalSize: formatBytes(totalBytes),
          })}
        </Typography>
        <Column style={styles.bar}>
          <LinearProgress fraction={totalBytes === 0 ? 0 : storedBytes / totalBytes} />
        </Column>
      </Row>
    );
  }

  const { icon, tone } = APPEARANCE_BY_STATUS[status];
  return (
    <Row>
      <Icon name={icon} tone={tone} size={16} />
      <Typography variant="supporting" tone="neutral">
        {t(`downloads.status.${status}`, { size: formatBytes(sizeBytes) })}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 1, minWidth: 48 },
});
