import { NativeModules, Platform } from 'react-native';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import type * as PickerModule from '../../src/components/dateTime/NativeDateTimePicker';
import { LanguageProvider } from '../../src/i18n/LanguageProvider';
import type { DateTimePickerProps } from '../../src/lib/services/appServices';
import { ThemeProvider } from '../../src/theme/ThemeProvider';
import { pressButton } from './support/interactions';

const INITIAL_VALUE = new Date('2027-02-01T00:00');
const MINIMUM_DATE = new Date('2027-01-11T00:00');
const SELECTED_VALUE = new Date('2027-03-07T06:45');

const onConfirm = jest.fn();
const onDismiss = jest.fn();
const dateDialog = createDialogModule();
const timeDialog = createDialogModule();

function createDialogModule() {
  return { open: jest.fn(() => new Promise(() => {})), dismiss: jest.fn(async () => true) };
}

// The library requires its Android modules while it loads.
Object.assign(NativeModules, {
  RNCDatePicker: dateDialog,
  RNCTimePicker: timeDialog,
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});
const { NativeDateTimePicker } = jest.requireActual<typeof PickerModule>(
  '../../src/components/dateTime/NativeDateTimePicker',
);

function TestPicker({ mode }: Pick<DateTimePickerProps, 'mode'>) {
  return (
    <LanguageProvider preference="pt-BR">
      <ThemeProvider preference="light">
        <NativeDateTimePicker
          mode={mode}
          title="Data da prova"
          initialValue={new Date(INITIAL_VALUE)}
          minimumDate={MINIMUM_DATE}
          onConfirm={onConfirm}
          onDismiss={onDismiss}
        />
      </ThemeProvider>
    </LanguageProvider>
  );
}

if (Platform.OS === 'android') {
  it('opens the dialog with the initial and minimum dates', () => {
    render(<TestPicker mode="date" />);

    expect(dateDialog.open).toHaveBeenCalledWith(
      expect.objectContaining({
        value: INITIAL_VALUE.getTime(),
        minimumDate: MINIMUM_DATE.getTime(),
      }),
    );
  });

  it.each([
    { mode: 'date', dialog: dateDialog, action: 'dateSetAction' },
    { mode: 'time', dialog: timeDialog, action: 'timeSetAction' },
  ] as const)('confirms the selected $mode', async ({ mode, dialog, action }) => {
    dialog.open.mockResolvedValueOnce({ action, timestamp: SELECTED_VALUE.getTime() });

    render(<TestPicker mode={mode} />);

    await waitFor(() => expect(onConfirm).toHaveBeenCalledWith(SELECTED_VALUE));
  });

  it('reports a cancelled dialog as dismissed', async () => {
    dateDialog.open.mockResolvedValueOnce({ action: 'dismissedAction' });

    render(<TestPicker mode="date" />);

    await waitFor(() => expect(onDismiss).toHaveBeenCalledTimes(1));
  });

  it('reports a dialog that fails to open as dismissed', async () => {
    dateDialog.open.mockRejectedValueOnce(new Error('E_NO_ACTIVITY'));

    render(<TestPicker mode="date" />);

    await waitFor(() => expect(onDismiss).toHaveBeenCalledTimes(1));
  });

  it('does not reopen the dialog when its parent renders', () => {
    render(<TestPicker mode="date" />);

    screen.rerender(<TestPicker mode="date" />);

    expect(dateDialog.open).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog when it unmounts', () => {
    render(<TestPicker mode="time" />);

    screen.unmount();

    expect(timeDialog.dismiss).toHaveBeenCalledTimes(1);
  });
}

if (Platform.OS === 'ios') {
  const getNativeSpinner = () => screen.UNSAFE_getByProps({ displayIOS: 'spinner' });

  it('shows a wheel with the initial and minimum dates', () => {
    render(<TestPicker mode="date" />);

    expect(getNativeSpinner().props).toMatchObject({
      date: INITIAL_VALUE.getTime(),
      minimumDate: MINIMUM_DATE.getTime(),
    });
  });

  it("confirms the wheel's value with the button only", async () => {
    render(<TestPicker mode="date" />);
    fireEvent(getNativeSpinner(), 'change', {
      nativeEvent: { timestamp: SELECTED_VALUE.getTime() },
    });

    await pressButton('Pronto');

    expect(onConfirm.mock.calls).toEqual([[SELECTED_VALUE]]);
  });
}
