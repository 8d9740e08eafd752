import type { ViewProps } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { Question } from '@certame/contract';

import { Card } from '../ui/Card';
import { FadeInView } from '../ui/FadeInView';
import { Row } from '../ui/Flex';
import { Heading } from '../ui/Heading';
import { Icon } from '../ui/Icon';
import { Typography } from '../ui/Typography';
import { QuestionText } from './QuestionText';

type Props = { question: Question; onLayout: ViewProps['onLayout'] };

export function CommentaryCard({ question, onLayout }: Props) {
  const { t } = useTranslation();
  const { commentary, legalRef } = question;
  if (commentary === null && legalRef === null) return null;
  return (
    <FadeInView onLayout={onLayout}>
      <Card tone="action" gap="sm">
        <Heading>
          {t(commentary === null ? 'question.legalReference' : 'question.commentary')}
        </Heading>
        {commentary !== null && <QuestionText text={commentary} format={question.textFormat} />}
        {legalRef !== null && (
          <Row>
            <Icon name="law" tone="action" size={16} />
            <Typography variant="supporting" weight="semibold" tone="action">
              {legalRef}
            </Typography>
          </Row>
        )}
      </Card>
    </FadeInView>
  );
}
