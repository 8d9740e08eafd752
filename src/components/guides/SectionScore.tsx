import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { QuestionReference } from '@certame/contract';

import type { GuideSession } from '../../data/practice/guideSession';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

type Props = { references: QuestionReference[]; session: GuideSession; onReview: () => void };

export function SectionScore({ references, session, onReview }: Props) {
  const { t } = useTranslation();
  const answers = useStore(session.state, (state) => state.answers);
  const answerCount = references.filter(({ id }) => answers[id]).length;
  const correctCount = references.filter(({ id }) => answers[id]?.correct).length;
  const areAllCorrect = correctCount === references.length;
  return (
    <>
      <Notice
        tone={areAllCorrect ? 'success' : 'action'}
        icon={areAllCorrect ? 'celebration' : 'goal'}
        title={
          answerCount > 0 ? t('guides.score', { correctCount, answerCount }) : t('guides.noAnswers')
        }
        message={t('guides.unansweredCount', { count: references.length - answerCount })}
      />
      <Button label={t('guides.reviewQuestions')} variant="outlined" onPress={onReview} />
    </>
  );
}
