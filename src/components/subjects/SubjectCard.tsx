import { StyleSheet } from 'react-native';
import type { Subject } from '@certame/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getSubjectStatistics } from '../../domain/progress/accuracy';
import { useProgressSummary } from '../../hooks/progress/useProgressSummary';
import { GAP } from '../../theme/tokens';
import { AccuracyRing } from '../accuracy/AccuracyRing';
import { DownloadToggle } from '../downloads/DownloadToggle';
import { Card } from '../ui/Card';
import { Column } from '../ui/Flex';
import { ListRow } from '../ui/ListRow';
import { Separator } from '../ui/Separator';

type Props = { subject: Subject; onRemoveDownload: () => void };

export function SubjectCard({ subject, onRemoveDownload }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { accuracy } = getSubjectStatistics(useProgressSummary(), subject.id);
  const questionCountText = t('common.questionCount', { count: subject.questionCount });
  const topicCountText = t('subjects.topicCount', { count: subject.topics.length });
  return (
    <Card testID={`subject-${subject.name}`} style={styles.card}>
      <ListRow
        title={subject.name}
        subtitle={`${questionCountText} · ${topicCountText}`}
        leading={<AccuracyRing accuracy={accuracy} />}
        onPress={() => navigation.navigate('Topics', { subjectId: subject.id })}
      />
      <Column gap="xs">
        <Separator />
        <DownloadToggle subject={subject} onRemove={onRemoveDownload} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: GAP.xs },
});
