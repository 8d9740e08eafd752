import { StyleSheet } from 'react-native';
import type { Subject } from '@certame/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSubjectDownload } from '../../hooks/downloads/useSubjectDownload';
import { useFormatters } from '../../hooks/useFormatters';
import { GAP } from '../../theme/tokens';
import { SubjectTile } from '../subjects/SubjectTile';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { DownloadFailure } from './DownloadFailure';
import { DownloadStatusLine } from './DownloadStatusLine';

type Props = { subject: Subject; onRemove: () => void };

export function DownloadCard({ subject, onRemove }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatBytes, formatTimestamp } = useFormatters();
  const download = useSubjectDownload(subject.id);
  const { pack, progress } = download;
  return (
    <Card>
      <Row gap="xs" style={styles.summary}>
        <Column isExpanded>
          <ListRow
            title={subject.name}
            subtitle={
              pack
                ? `${formatBytes(pack.sizeBytes)} · ${formatTimestamp(pack.syncedAt)}`
                : formatBytes(subject.sizeBytes)
            }
            leading={<SubjectTile subjectId={subject.id} />}
            hasChevron={false}
            onPress={() => navigation.navigate('Topics', { subjectId: subject.id })}
          />
        </Column>
        <IconButton
          icon={pack ? 'delete' : 'close'}
          iconSize={20}
          tone="neutral"
          label={t(pack ? 'downloads.removal.open' : 'downloads.cancel', { name: subject.name })}
          onPress={pack ? onRemove : download.cancelDownload}
        />
      </Row>
      {(!pack || progress) && (
        <DownloadStatusLine download={download} sizeBytes={subject.sizeBytes} />
      )}
      <DownloadFailure download={download} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // Aligns the icon, rather than its touch target, with the card's padding.
  summary: { marginRight: -GAP.md },
});
