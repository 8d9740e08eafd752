import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { MockResults } from '../../domain/mockExam/results';
import { useCatalogLookup } from '../../hooks/content/useCatalog';
import { useFormatters } from '../../hooks/useFormatters';
import { AccuracyRing } from '../accuracy/AccuracyRing';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function PastExamCard({ results }: { results: MockResults }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTimestamp } = useFormatters();
  const { subjectsById } = useCatalogLookup();
  const { exam, correctCount, questionCount } = results;
  const [name, ...otherNames] = results.subjects.map(
    ({ subjectId }) => subjectsById.get(subjectId)?.name ?? t('common.unknownSubject'),
  );
  return (
    <Card onPress={() => navigation.navigate('MockResults', { examId: exam.id })}>
      <ListRow
        leading={<AccuracyRing accuracy={results.accuracy} />}
        overline={formatTimestamp(exam.startedAt)}
        title={t('mockExams.list.score', { correctCount, questionCount })}
        subtitle={t('common.selectionSummary', { name, count: otherNames.length })}
        hasChevron
      />
    </Card>
  );
}
