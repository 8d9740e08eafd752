import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MIN_MOCK_QUESTION_COUNT } from '@certame/contract';

import type { ExamBuilderState } from '../../hooks/mockExams/useExamBuilder';
import { MatchCountSummary } from '../practice/MatchCountSummary';
import { Button } from '../ui/Button';
import { Typography } from '../ui/Typography';

export function BuilderFooter({ builder }: { builder: ExamBuilderState }) {
  const { t } = useTranslation();
  const { control, matchCount, canStart } = builder;
  const requestedCount = useWatch({ control, name: 'questionCount' });
  const hasSubjects = builder.subjectIds.length > 0;
  const hasTooFewMatches = canStart && matchCount !== undefined && matchCount < requestedCount;

  function getValidationMessage(): string | null {
    if (!hasSubjects) return t('mockExams.builder.subjectsRequired');
    if (hasTooFewMatches) return t('mockExams.builder.shortage', { requestedCount, matchCount });
    if (matchCount === undefined || matchCount >= MIN_MOCK_QUESTION_COUNT) return null;
    return t('mockExams.builder.belowMinimum', {
      matches: t('common.questionCount', { count: matchCount }),
      minimum: MIN_MOCK_QUESTION_COUNT,
    });
  }

  const validationMessage = getValidationMessage();
  return (
    <>
      {validationMessage === null ? (
        <MatchCountSummary matchCount={matchCount} />
      ) : (
        <Typography
          aria-live="polite"
          variant="supporting"
          tone={hasSubjects ? 'warning' : 'neutral'}
          align="center"
          isCompact
        >
          {validationMessage}
        </Typography>
      )}
      <Button
        label={
          hasTooFewMatches
            ? t('mockExams.builder.startWithAvailable', { matchCount })
            : t('mockExams.builder.start')
        }
        isDisabled={!canStart}
        onPress={builder.startExam}
      />
    </>
  );
}
