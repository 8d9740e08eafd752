import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ignoreError } from '../../lib/appError';
import { useAppContext } from '../../store/appContext';
import { showToast } from '../../store/toastStore';
import { useIsForeground } from '../useIsForeground';
import { useSetting } from '../useSettings';

/**
 * Applies the reminder settings and the language to the scheduled notification, and turns the
 * reminder off when its permission is revoked or the session ends.
 */
export function useReminderSchedule(): void {
  const { t } = useTranslation();
  const { services, settings, appData } = useAppContext();
  const { reminders } = services;
  const isEnabled = useSetting('isReminderEnabled');
  const time = useSetting('reminderTime');
  const isForeground = useIsForeground();

  // Running at launch too restores the alarm that Android removes when an app is force-stopped.
  useEffect(() => {
    const title = t('account.reminder.notificationTitle');
    const body = t('account.reminder.notificationBody');
    const pendingUpdate = isEnabled
      ? reminders.scheduleReminder({ time, title, body })
      : reminders.cancelReminder();
    pendingUpdate.catch(() => showToast(t('account.reminder.failed')));
  }, [isEnabled, reminders, t, time]);

  useEffect(() => {
    async function disableReminderIfRevoked(): Promise<void> {
      if (await reminders.hasPermission()) return;
      await settings.updateSettings({ isReminderEnabled: false });
    }
    if (isEnabled && isForeground) disableReminderIfRevoked().catch(ignoreError);
  }, [isEnabled, isForeground, reminders, settings]);

  // A subscription, because the signed-in screens unmount without rendering the signed-out state.
  useEffect(() => {
    function disableReminderIfSignedOut(): void {
      if (appData.state.getState().signOutReason === null) return;
      reminders.cancelReminder().catch(ignoreError);
      settings.updateSettings({ isReminderEnabled: false }).catch(ignoreError);
    }
    disableReminderIfSignedOut();
    return appData.state.subscribe(disableReminderIfSignedOut);
  }, [appData, reminders, settings]);
}
