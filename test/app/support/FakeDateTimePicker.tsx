import { TextInput } from 'react-native';

import type { DateTimePickerProps } from '../../../src/lib/services/appServices';

/** Confirms the local time typed into it: `fillInput('date picker', '2027-03-07T12:00')`. */
export function FakeDateTimePicker({ mode, onConfirm }: DateTimePickerProps) {
  return (
    <TextInput aria-label={`${mode} picker`} onChangeText={(text) => onConfirm(new Date(text))} />
  );
}
