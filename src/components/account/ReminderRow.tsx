import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReminderSettings } from '../../hooks/account/useReminderSettings';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../store/appContext';
import { ConfirmationDialog } from '../ui/ConfirmationDialog';
import { Column, Row } from '../ui/Flex';
import { Toggle } from '../ui/Toggle';
import { MenuRow } from './MenuRow';

export function ReminderRow() {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { DateTimePicker } = useServices();
  const reminder = useReminderSettings();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function confirmTime(instant: Date): void {
    setIsPickerOpen(false);
    reminder.setTime(instant);
  }

  return (
    <Row>
      <Column isExpanded>
        <MenuRow
          icon="reminder"
          title={t('account.reminder.title', { time: formatTime(reminder.timeToday) })}
          subtitle={t('account.reminder.changeTime')}
          hasChevron={false}
          onPress={() => setIsPickerOpen(true)}
        />
      </Column>
      <Toggle
        label={t('account.reminder.label')}
        isOn={reminder.isEnabled}
        onChange={reminder.setEnabled}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title={t('account.reminder.pickerTitle')}
          initialValue={reminder.timeToday}
          onConfirm={confirmTime}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
      {reminder.isPermissionRefused && (
        <ConfirmationDialog
          title={t('account.reminder.refusal.title')}
          message={t('account.reminder.refusal.message')}
          confirmLabel={t('account.reminder.refusal.confirm')}
          cancelLabel={t('account.reminder.refusal.cancel')}
          onConfirm={reminder.openSystemSettings}
          onCancel={reminder.dismissRefusal}
        />
      )}
    </Row>
  );
}
