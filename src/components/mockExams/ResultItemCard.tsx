import { useTranslation } from 'react-i18next';

import type { MockOutcome, MockResultItem } from '../../domain/mockExam/results';
import { useSubject } from '../../hooks/content/useCatalog';
import type { Tone } from '../../theme/palettes';
import { QuestionExcerpt } from '../question/QuestionExcerpt';
import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';
import { Tag } from '../ui/Tag';
import { Typography } from '../ui/Typography';

const TONE_BY_OUTCOME: Record<MockOutcome, Tone> = {
  correct: 'success',
  wrong: 'danger',
  blank: 'neutral',
  annulled: 'warning',
};

type Props = { item: MockResultItem; onPress: () => void };

export function ResultItemCard({ item: { question, questionIndex, outcome }, onPress }: Props) {
  const { t } = useTranslation();
  const subjectName = useSubject(question.subjectId)?.name ?? t('common.unknownSubject');
  return (
    <Card gap="sm" onPress={onPress}>
      <Row justify="space-between">
        <Typography variant="caption" tone="neutral">
          {t('mockExams.results.itemTitle', { number: questionIndex + 1, subjectName })}
        </Typography>
        <Tag label={t(`mockExams.results.outcomes.${outcome}`)} tone={TONE_BY_OUTCOME[outcome]} />
      </Row>
      <QuestionExcerpt reference={question} />
    </Card>
  );
}
