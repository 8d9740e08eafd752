import { useTranslation } from 'react-i18next';

import type { QuestionProgress } from '../../domain/progress/questionProgress';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Heading } from '../ui/Heading';
import { Icon } from '../ui/Icon';
import { Typography } from '../ui/Typography';

export function DueSummaryCard({ dueQuestions }: { dueQuestions: QuestionProgress[] }) {
  const { t } = useTranslation();
  const isQueueEmpty = dueQuestions.length === 0;
  const wrongCount = dueQuestions.filter(({ isLastCorrect }) => !isLastCorrect).length;
  const tone = isQueueEmpty ? 'success' : 'premium';
  return (
    <Card tone={tone}>
      <Row gap="lg">
        <Icon name={isQueueEmpty ? 'celebration' : 'review'} tone={tone} size={32} />
        <Column gap="xs" isExpanded>
          <Heading variant="pageTitle" tone={tone}>
            {t('review.due.title', { count: dueQuestions.length })}
          </Heading>
          <Typography variant="supporting" tone="neutral">
            {isQueueEmpty
              ? t('review.due.none')
              : t('review.due.wrongFirst', { count: wrongCount })}
          </Typography>
        </Column>
      </Row>
    </Card>
  );
}
