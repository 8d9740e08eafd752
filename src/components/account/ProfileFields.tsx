import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  EDUCATION_LEVELS,
  MAX_DAILY_GOAL,
  MAX_DISPLAY_NAME_LENGTH,
  MIN_DAILY_GOAL,
} from '@certame/contract';

import type { ProfileFormValues } from '../../hooks/account/useProfileForm';
import { Column } from '../ui/Flex';
import { FormField } from '../ui/FormField';
import { NumberStepper } from '../ui/NumberStepper';
import { RadioCards } from '../ui/RadioCards';
import { TextField } from '../ui/TextField';
import { ExamDateField } from './ExamDateField';

const GOAL_RANGE = { minimum: MIN_DAILY_GOAL, maximum: MAX_DAILY_GOAL };
const GOAL_PRESETS = [10, 20, 30, 50, 100];

export function ProfileFields({ control }: { control: Control<ProfileFormValues> }) {
  const { t } = useTranslation();
  const level = useController({ control, name: 'level' });
  const examDate = useController({ control, name: 'examDate' });
  const dailyGoal = useController({ control, name: 'dailyGoal' });
  const displayName = useController({ control, name: 'displayName' });
  return (
    <Column gap="lg">
      <FormField
        label={t('profile.level.label')}
        errorMessage={level.fieldState.error && t('profile.level.invalid')}
      >
        <RadioCards
          label={t('profile.level.label')}
          choices={EDUCATION_LEVELS.map((value) => ({ value, label: t(`common.levels.${value}`) }))}
          value={level.field.value}
          onChange={level.field.onChange}
        />
      </FormField>
      <ExamDateField
        errorMessage={examDate.fieldState.error && t('profile.examDate.invalid')}
        value={examDate.field.value}
        onChange={examDate.field.onChange}
      />
      <NumberStepper
        {...GOAL_RANGE}
        label={t('profile.dailyGoal.label')}
        unit={t('profile.dailyGoal.unit')}
        errorMessage={dailyGoal.fieldState.error && t('profile.dailyGoal.invalid', GOAL_RANGE)}
        presets={GOAL_PRESETS}
        value={dailyGoal.field.value}
        onChange={dailyGoal.field.onChange}
      />
      <TextField
        label={t('profile.displayName.label')}
        placeholder={t('profile.displayName.placeholder')}
        errorMessage={
          displayName.fieldState.error &&
          t('profile.displayName.invalid', { maximum: MAX_DISPLAY_NAME_LENGTH })
        }
        isOptional
        icon="account"
        autoComplete="given-name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        value={displayName.field.value}
        onChangeText={displayName.field.onChange}
      />
    </Column>
  );
}
