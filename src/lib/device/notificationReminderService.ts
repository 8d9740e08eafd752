import * as Notifications from 'expo-notifications';

import type { ReminderService } from '../services/reminderService';

const REMINDER_ID = 'review-reminder';
const CHANNEL_ID = 'reminders';

// From Android 13, only `status` also checks that the app's notifications are enabled.
function isGranted({ status }: Notifications.NotificationPermissionsStatus): boolean {
  return status === Notifications.PermissionStatus.GRANTED;
}

/** Sets no notification handler, so the reminder is not shown while the app is in the foreground. */
export const notificationReminderService: ReminderService = {
  async requestPermission(channelName) {
    // Android 13 shows the permission prompt only after a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    return isGranted(await Notifications.requestPermissionsAsync());
  },

  hasPermission: async () => isGranted(await Notifications.getPermissionsAsync()),

  async scheduleReminder({ time, title, body }) {
    await Notifications.scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: { title, body },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        channelId: CHANNEL_ID,
        ...time,
      },
    });
  },

  async cancelReminder() {
    await Notifications.cancelScheduledNotificationAsync(REMINDER_ID);
    await Notifications.dismissAllNotificationsAsync();
  },

  addTapListener(listener) {
    function reportTap(): void {
      Notifications.clearLastNotificationResponse();
      listener();
    }
    if (Notifications.getLastNotificationResponse()) reportTap();
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },
};
