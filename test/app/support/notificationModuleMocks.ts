import { EventEmitter } from 'node:events';

const TAP_EVENT_NAME = 'onDidReceiveNotificationResponse';
const TAP_RESPONSE = { notification: { request: { identifier: 'review-reminder', content: {} } } };

const events = new EventEmitter();
let lastResponse: typeof TAP_RESPONSE | null = null;

/** The native side of expo-notifications. Import this file before the library. */
export const notificationModules = {
  NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: { setNotificationChannelAsync: jest.fn() },
  ExpoNotificationPermissionsModule: { requestPermissionsAsync: jest.fn() },
  ExpoNotificationPresenter: { dismissAllNotificationsAsync: jest.fn() },
  ExpoNotificationScheduler: {
    scheduleNotificationAsync: jest.fn(),
    cancelScheduledNotificationAsync: jest.fn(),
  },
  ExpoNotificationsEmitter: {
    // Marks a module that is its own event emitter.
    __expo_module_name__: 'ExpoNotificationsEmitter',
    emit: (eventName: string) => events.emit(eventName),
    addListener: (eventName: string, listener: () => void) => {
      events.on(eventName, listener);
      return { remove: () => events.off(eventName, listener) };
    },
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse: () => {
      lastResponse = null;
    },
  },
};

Object.assign(globalThis.expo.modules, notificationModules);
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

export function emitNotificationTap(): void {
  lastResponse = TAP_RESPONSE;
  events.emit(TAP_EVENT_NAME, TAP_RESPONSE);
}

afterEach(() => {
  lastResponse = null;
  events.removeAllListeners();
});
