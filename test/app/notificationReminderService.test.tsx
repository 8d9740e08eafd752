import { emitNotificationTap, notificationModules } from './support/notificationModuleMocks';

import { Platform } from 'react-native';

import { notificationReminderService as reminders } from '../../src/lib/device/notificationReminderService';

const { setNotificationChannelAsync } = notificationModules.ExpoNotificationChannelManager;
const { requestPermissionsAsync } = notificationModules.ExpoNotificationPermissionsModule;
const { dismissAllNotificationsAsync } = notificationModules.ExpoNotificationPresenter;
const { scheduleNotificationAsync, cancelScheduledNotificationAsync } =
  notificationModules.ExpoNotificationScheduler;

const SCHEDULE = { time: { hour: 6, minute: 45 }, title: 'Hora de revisar', body: 'Vamos lá' };

// On iOS, the library logs that it has no notification channels.
jest.spyOn(console, 'debug').mockImplementation(() => {});

it.each([
  { status: 'granted', granted: true, expected: true },
  { status: 'denied', granted: false, expected: false },
  { status: 'denied', granted: true, expected: false },
])(
  'resolves to $expected for status $status with granted $granted',
  async ({ expected, ...permission }) => {
    requestPermissionsAsync.mockResolvedValue(permission);

    expect(await reminders.requestPermission('Lembrete')).toBe(expected);
  },
);

it('schedules a daily notification under a fixed identifier', async () => {
  await reminders.scheduleReminder(SCHEDULE);

  expect(scheduleNotificationAsync).toHaveBeenCalledWith(
    'review-reminder',
    { title: 'Hora de revisar', body: 'Vamos lá' },
    expect.objectContaining({ type: 'daily', hour: 6, minute: 45 }),
  );
});

it('cancels the notification with that identifier', async () => {
  await reminders.cancelReminder();

  expect(cancelScheduledNotificationAsync).toHaveBeenCalledWith('review-reminder');
});

it('dismisses a delivered reminder on cancellation', async () => {
  await reminders.cancelReminder();

  expect(dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

it('reports taps until the listener is removed', () => {
  const listener = jest.fn();
  const removeListener = reminders.addTapListener(listener);

  emitNotificationTap();
  removeListener();
  emitNotificationTap();

  expect(listener).toHaveBeenCalledTimes(1);
});

it('reports the tap that launched the app exactly once', () => {
  const listener = jest.fn();
  emitNotificationTap();

  reminders.addTapListener(listener);
  reminders.addTapListener(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  it('creates the channel before it prompts for permission', async () => {
    requestPermissionsAsync.mockImplementation(async () => ({
      status: setNotificationChannelAsync.mock.calls.length > 0 ? 'granted' : 'denied',
    }));

    expect(await reminders.requestPermission('Lembrete')).toBe(true);
  });

  it('schedules on the channel that it created', async () => {
    requestPermissionsAsync.mockResolvedValue({ status: 'granted' });

    await reminders.requestPermission('Lembrete');
    await reminders.scheduleReminder(SCHEDULE);

    expect(setNotificationChannelAsync).toHaveBeenCalledWith(
      'reminders',
      expect.objectContaining({ name: 'Lembrete' }),
    );
    expect(scheduleNotificationAsync.mock.lastCall).toContainEqual(
      expect.objectContaining({ channelId: 'reminders' }),
    );
  });
}
