import { Appearance } from 'react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { NativeDateTimePicker } from './components/dateTime/NativeDateTimePicker';
import { PremiumBanner } from './components/premium/PremiumBanner';
import { nativeCrypto } from './lib/device/nativeCrypto';
import { createNetInfoMonitor } from './lib/device/netInfoMonitor';
import { notificationReminderService } from './lib/device/notificationReminderService';
import { secureTokenStorage } from './lib/device/secureTokenStorage';
import { unavailableBillingService } from './lib/device/unavailableBillingService';
import type { AppServices } from './lib/services/appServices';

/** The services of a release build. */
export function createDeviceServices(apiUrl: string): AppServices {
  return {
    apiUrl,
    storage: AsyncStorage,
    tokenStorage: secureTokenStorage,
    crypto: nativeCrypto,
    clock: { getNow: () => new Date() },
    network: createNetInfoMonitor(),
    billing: unavailableBillingService,
    reminders: notificationReminderService,
    setNativeColorScheme: Appearance.setColorScheme,
    DateTimePicker: NativeDateTimePicker,
    AdBanner: PremiumBanner,
  };
}
