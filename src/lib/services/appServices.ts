import type { ComponentType } from 'react';

import type { DataServices } from './dataServices';
import type { ReminderService } from './reminderService';

/** A picker is open while it is mounted. */
export type DateTimePickerProps = {
  mode: 'date' | 'time';
  title: string;
  initialValue: Date;
  minimumDate?: Date;
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
};

/** Everything that an entry point passes to `App`. */
export type AppServices = DataServices & {
  reminders: ReminderService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** What `AdSlot` shows to free users. */
  AdBanner: ComponentType;
};
