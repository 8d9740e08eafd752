import { useState } from 'react';
import { Linking } from 'react-native';
import { set as setDateParts } from 'date-fns/set';
import { useTranslation } from 'react-i18next';

import type { TimeOfDay } from '../../lib/services/reminderService';
import { useAppContext } from '../../store/appContext';
import { useAction } from '../useAction';
import { useSetting, useUpdateSettings } from '../useSettings';

/** Edits the stored settings only. `useReminderSchedule` applies them to the notification. */
export function useReminderSettings() {
  const { t } = useTranslation();
  const { services, settings } = useAppContext();
  const isEnabled = useSetting('isReminderEnabled');
  const time = useSetting('reminderTime');
  const [isPermissionRefused, setIsPermissionRefused] = useState(false);
  const { mutate: updateSettings } = useUpdateSettings();

  const { mutate: enableReminder } = useAction(async (reminderTime: TimeOfDay) => {
    const isGranted = await services.reminders.requestPermission(t('account.reminder.label'));
    setIsPermissionRefused(!isGranted);
    await settings.updateSettings({ isReminderEnabled: isGranted, reminderTime });
  });

  const { mutate: openSystemSettings } = useAction(async () => {
    setIsPermissionRefused(false);
    await Linking.openSettings();
  });

  return {
    isEnabled,
    timeToday: setDateParts(services.clock.getNow(), { hours: time.hour, minutes: time.minute }),
    isPermissionRefused,
    setEnabled: (isOn: boolean) =>
      isOn ? enableReminder(time) : updateSettings({ isReminderEnabled: false }),
    /** Also turns the reminder on, as setting an alarm does. */
    setTime: (instant: Date) =>
      enableReminder({ hour: instant.getHours(), minute: instant.getMinutes() }),
    dismissRefusal: () => setIsPermissionRefused(false),
    openSystemSettings,
  };
}
