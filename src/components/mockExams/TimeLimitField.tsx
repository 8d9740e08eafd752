import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  DEFAULT_TIME_LIMIT_MINUTES,
  TIME_LIMIT_RANGE,
  type ExamFormValues,
} from '../../hooks/mockExams/useExamForm';
import { formatDuration } from '../../i18n/formatDuration';
import { Column } from '../ui/Flex';
import { NumberStepper } from '../ui/NumberStepper';
import { ToggleRow } from '../ui/ToggleRow';

const TIME_LIMIT_PRESETS = [30, 60, 120, 240];

export function TimeLimitField({ control }: { control: Control<ExamFormValues> }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'timeLimitMin' });
  const questionCount = useWatch({ control, name: 'questionCount' });
  const errorMessage = t('mockExams.builder.timeLimitInvalid', TIME_LIMIT_RANGE);

  function describeTimePerQuestion(timeLimitMinutes: number): string {
    const duration = formatDuration((timeLimitMinutes * 60) / questionCount);
    return t('mockExams.builder.timePerQuestion', { duration });
  }

  return (
    <Column>
      <ToggleRow
        label={t('mockExams.builder.hasTimeLimit')}
        isOn={field.value !== null}
        onChange={(isOn) => field.onChange(isOn ? DEFAULT_TIME_LIMIT_MINUTES : null)}
      />
      {field.value !== null && (
        <NumberStepper
          label={t('mockExams.builder.timeLimit')}
          isLabelHidden
          unit={t('mockExams.builder.timeLimitUnit')}
          {...TIME_LIMIT_RANGE}
          presets={TIME_LIMIT_PRESETS}
          value={field.value}
          hint={questionCount > 0 ? describeTimePerQuestion(field.value) : undefined}
          errorMessage={fieldState.invalid ? errorMessage : undefined}
          onChange={field.onChange}
        />
      )}
    </Column>
  );
}
