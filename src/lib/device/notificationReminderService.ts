import * as Notifications from 'expo-notifications';

import type { ReminderService } from '../services/reminderService';

const REMINDER_ID = 'review-reminder';
const CHANNEL_ID = 'reminders';

export const notificationReminderService: ReminderService = {
  async requestPermission(channelName) {
    // Android 13 shows the permission prompt only after a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    const permission = await Notifications.requestPermissionsAsync();
    return permission.granted;
  },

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

  cancelReminder: () => Notifications.cancelScheduledNotificationAsync(REMINDER_ID),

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
