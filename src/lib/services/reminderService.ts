export type TimeOfDay = { hour: number; minute: number };

export type ReminderSchedule = { time: TimeOfDay; title: string; body: string };

/** The daily review reminder, as a local notification. */
export type ReminderService = {
  /** Prompts when the system allows it. `channelName` is shown in Android's settings. */
  requestPermission: (channelName: string) => Promise<boolean>;
  /** Never prompts. */
  hasPermission: () => Promise<boolean>;
  /** Replaces the scheduled reminder, if any. */
  scheduleReminder: (schedule: ReminderSchedule) => Promise<void>;
  cancelReminder: () => Promise<void>;
  /** Also reports the tap that launched the app. Returns an unsubscribe function. */
  addTapListener: (listener: () => void) => () => void;
};
