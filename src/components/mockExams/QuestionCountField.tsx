import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { QUESTION_COUNT_RANGE, type ExamFormValues } from '../../hooks/mockExams/useExamForm';
import { NumberStepper } from '../ui/NumberStepper';

const QUESTION_COUNT_PRESETS = [20, 40, 60, 120];

export function QuestionCountField({ control }: { control: Control<ExamFormValues> }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'questionCount' });
  const errorMessage = t('mockExams.builder.quantityInvalid', QUESTION_COUNT_RANGE);
  return (
    <NumberStepper
      label={t('mockExams.builder.quantity')}
      unit={t('mockExams.builder.quantityUnit')}
      {...QUESTION_COUNT_RANGE}
      presets={QUESTION_COUNT_PRESETS}
      value={field.value}
      errorMessage={fieldState.invalid ? errorMessage : undefined}
      onChange={field.onChange}
    />
  );
}
