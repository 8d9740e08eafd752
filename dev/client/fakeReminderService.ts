import type { ReminderSchedule, ReminderService } from '../../src/lib/services/reminderService';

export type FakeReminderService = ReminderService & {
  isPermissionGranted: boolean;
  schedule: ReminderSchedule | null;
  simulateTap: () => void;
};

/** Records the schedule and shows no notification. */
export function createFakeReminderService(): FakeReminderService {
  const tapListeners = new Set<() => void>();
  const reminders: FakeReminderService = {
    isPermissionGranted: true,
    schedule: null,
    simulateTap: () => tapListeners.forEach((listener) => listener()),
    requestPermission: async () => reminders.isPermissionGranted,
    hasPermission: async () => reminders.isPermissionGranted,
    async scheduleReminder(schedule) {
      reminders.schedule = schedule;
    },
    async cancelReminder() {
      reminders.schedule = null;
    },
    addTapListener(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
  return reminders;
}
