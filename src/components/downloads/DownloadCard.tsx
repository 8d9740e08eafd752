import { StyleSheet } from 'react-native';
import type { Subject } from '@certame/contract';
import { useTranslation } from 'react-i18next';

import { useSubjectDownload } from '../../hooks/downloads/useSubjectDownload';
import { useFormatters } from '../../hooks/useFormatters';
import { GAP } from '../../theme/tokens';
import { SubjectTile } from '../subjects/SubjectTile';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { Typography } from '../ui/Typography';
import { DownloadFailure } from './DownloadFailure';
import { DownloadStatusLine } from './DownloadStatusLine';

type Props = { subject: Subject; onRemove: () => void };

export function DownloadCard({ subject, onRemove }: Props) {
  const { t } = useTranslation();
  const { formatBytes, formatTimestamp } = useFormatters();
  const download = useSubjectDownload(subject.id);
  const { pack, progress } = download;
  const { name } = subject;
  return (
    <Card gap="xs" style={styles.card}>
      <Row gap="md" style={styles.summary}>
        <SubjectTile subjectId={subject.id} />
        <Column isExpanded>
          <Typography variant="cardTitle">{name}</Typography>
          {pack && !progress ? (
            <Typography variant="supporting" tone="neutral">
              {`${formatBytes(pack.sizeBytes)} · ${formatTimestamp(pack.syncedAt)}`}
            </Typography>
          ) : (
            <DownloadStatusLine download={download} sizeBytes={subject.sizeBytes} />
          )}
        </Column>
        <IconButton
          icon={pack ? 'delete' : 'close'}
          iconSize={20}
          tone="neutral"
          label={t(pack ? 'downloads.removal.open' : 'downloads.cancel', { name })}
          onPress={pack ? onRemove : download.cancelDownload}
        />
      </Row>
      <DownloadFailure download={download} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: GAP.xs },
  // The negative margin aligns the icon, rather than its touch target, with the card's padding.
  summary: { paddingVertical: GAP.md, marginRight: -GAP.md },
});
