import { useTranslation } from 'react-i18next';

import type { QuestionReference } from '@certame/contract';

import type { PracticeSource } from '../../domain/practiceSession';
import { useStartSession } from '../../hooks/practice/useStartSession';
import { useAvailableQuestions } from '../../hooks/review/useAvailableQuestions';
import { Button } from '../ui/Button';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Typography } from '../ui/Typography';

type Props = { source: PracticeSource; questions: QuestionReference[]; maxSessionSize: number };

/** Starts a session with the first `questions` that can be opened, and explains any omission. */
export function ReviewSessionFooter({ source, questions, maxSessionSize }: Props) {
  const { t } = useTranslation();
  const { mutate: startSession, isPending } = useStartSession();
  const availableQuestions = useAvailableQuestions(questions);
  const sessionQuestions = availableQuestions.slice(0, maxSessionSize);
  const isSessionEmpty = sessionQuestions.length === 0;
  const hasUnavailableQuestions = availableQuestions.length < questions.length;

  return (
    <>
      {hasUnavailableQuestions && (
        <Row justify="center">
          <Icon name="offline" tone="warning" size={16} />
          <Typography aria-live="polite" variant="supporting" tone="warning" isCompact>
            {isSessionEmpty ? t('review.session.unavailable') : t('review.session.offline')}
          </Typography>
        </Row>
      )}
      {!hasUnavailableQuestions && questions.length > maxSessionSize && (
        <Typography variant="supporting" tone="neutral" align="center" isCompact>
          {t('review.session.limited', { total: questions.length, maximum: maxSessionSize })}
        </Typography>
      )}
      <Button
        label={t('review.session.start', { count: sessionQuestions.length })}
        isLoading={isPending}
        isDisabled={isSessionEmpty}
        onPress={() => startSession({ source, questions: sessionQuestions })}
      />
    </>
  );
}
