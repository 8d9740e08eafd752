import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '@certame/contract';

import { getLocalDate, parseLocalDate } from '../../domain/localDate';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { useServices } from '../../store/appContext';
import { GAP } from '../../theme/tokens';
import { Row } from '../ui/Flex';
import { FormField, useFieldStyles } from '../ui/FormField';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

type Props = {
  value: LocalDate | null;
  errorMessage?: string;
  onChange: (value: LocalDate | null) => void;
};

export function ExamDateField({ value, errorMessage, onChange }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { DateTimePicker } = useServices();
  const fieldStyles = useFieldStyles();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = t('profile.examDate.label');
  const text = value ? formatDate(value) : t('profile.examDate.placeholder');

  function openPicker(): void {
    // The keyboard would cover the picker's sheet.
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function confirmDate(instant: Date): void {
    setIsPickerOpen(false);
    onChange(getLocalDate(instant));
  }

  return (
    <FormField label={label} isOptional errorMessage={errorMessage}>
      <Row style={[fieldStyles.box, errorMessage !== undefined && fieldStyles.invalid]}>
        <Touchable aria-label={`${label}: ${text}`} onPress={openPicker} style={styles.button}>
          <Icon name="calendar" />
          <Typography tone={value ? undefined : 'neutral'}>{text}</Typography>
        </Touchable>
        {value !== null && (
          <IconButton
            icon="close"
            iconSize={18}
            tone="neutral"
            label={t('profile.examDate.clear')}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={label}
          initialValue={parseLocalDate(value !== null && value > today ? value : today)}
          minimumDate={parseLocalDate(today)}
          onConfirm={confirmDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
  },
});
