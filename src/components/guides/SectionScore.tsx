import { useTranslation } from 'react-i18next';

import type { SectionQuestions } from '../../hooks/guides/useSectionQuestions';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

export function SectionScore({ questions }: { questions: SectionQuestions }) {
  const { t } = useTranslation();
  const { references, answers, selectIndex } = questions;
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
      <Button
        label={t('guides.reviewQuestions')}
        variant="outlined"
        onPress={() => selectIndex(0)}
      />
    </>
  );
}
