import type { ComponentType } from 'react';
import type { ColorSchemeName } from 'react-native';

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
  /** Themes what the system draws, such as the date dialog and the keyboard. */
  setNativeColorScheme: (scheme: ColorSchemeName) => void;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** What `AdSlot` shows to free users. */
  AdBanner: ComponentType;
};
