import type { ViewProps } from 'react-native';
import { useTranslation } from 'react-i18next';

import { useOpenLink } from '../../hooks/useOpenLink';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column } from '../ui/Flex';
import { Notice } from '../ui/Notice';
import { AnswerOptions, type AnswerOptionsProps } from './AnswerOptions';
import { CommentaryCard } from './CommentaryCard';
import { PassageCard } from './PassageCard';
import { QuestionOrigin } from './QuestionOrigin';
import { QuestionText } from './QuestionText';

type Props = AnswerOptionsProps & { onCommentaryLayout?: ViewProps['onLayout'] };

/** The one view of a question, for practice, review, guides and mock exams. */
export function QuestionView({ onCommentaryLayout, ...optionsProps }: Props) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { question, sessionId, isRevealed } = optionsProps;
  const { passage, stem, textFormat, sourceUrl } = question;
  return (
    <Column gap="sm">
      <QuestionOrigin question={question} />
      {question.status === 'annulled' && (
        <Notice tone="warning" icon="information" message={t('question.annulledNotice')} />
      )}
      {passage !== null && <PassageCard sessionId={sessionId} text={passage} format={textFormat} />}
      <Card tone="neutral" testID={`stem-${question.id}`}>
        <QuestionText text={stem} format={textFormat} weight="medium" />
      </Card>
      <AnswerOptions {...optionsProps} />
      {isRevealed && <CommentaryCard question={question} onLayout={onCommentaryLayout} />}
      {isRevealed && sourceUrl !== null && (
        <Button
          label={t('question.source')}
          icon="externalLink"
          variant="text"
          size="small"
          onPress={() => openLink(sourceUrl)}
        />
      )}
    </Column>
  );
}
