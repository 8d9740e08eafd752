import { useTranslation } from 'react-i18next';

import type { QuestionProgress } from '../../domain/progress/questionProgress';
import { QuestionExcerpt } from '../question/QuestionExcerpt';
import { QuestionLocation } from '../question/QuestionLocation';
import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';
import { Tag } from '../ui/Tag';

type Props = { entry: QuestionProgress; onPress: () => void };

export function NotebookEntryCard({ entry, onPress }: Props) {
  const { t } = useTranslation();
  return (
    <Card gap="sm" onPress={onPress}>
      <Row justify="space-between">
        <QuestionLocation reference={entry} />
        <Tag label={t('notebook.wrongCount', { count: entry.wrongCount })} tone="danger" />
      </Row>
      <QuestionExcerpt reference={entry} />
    </Card>
  );
}
