import { useTranslation } from 'react-i18next';

import type { Question } from '@certame/contract';

import { Row } from '../ui/Flex';
import { Tag } from '../ui/Tag';
import { Typography } from '../ui/Typography';

export function QuestionOrigin({ question }: { question: Question }) {
  const { t } = useTranslation();
  return (
    <Row justify="space-between">
      <Typography variant="supporting" tone="neutral">
        <Typography variant="supporting" tone="neutral" weight="semibold">
          {question.boardName}
        </Typography>
        {` · ${question.year} · ${question.examName}`}
      </Typography>
      {question.status === 'annulled' && (
        <Tag label={t('question.annulled')} tone="warning" icon="annulled" />
      )}
    </Row>
  );
}
