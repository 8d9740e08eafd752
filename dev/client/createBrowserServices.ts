import { del, get, set } from 'idb-keyval';

import type { AppServices } from '../../src/lib/services/appServices';
import type { NetworkMonitor, TokenStorage } from '../../src/lib/services/dataServices';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createDevelopmentServices } from './createDevelopmentServices';
import type { PurchaseOutcome } from './fakeBillingService';
import { createFakeReminderService } from './fakeReminderService';
import { indexedDbStorage } from './indexedDbStorage';

const TOKEN_KEY = 'session-token';

const tokenStorage: TokenStorage = {
  readToken: async () => (await get<string>(TOKEN_KEY)) ?? null,
  writeToken: (token) => set(TOKEN_KEY, token),
  deleteToken: () => del(TOKEN_KEY),
};

const network: NetworkMonitor = {
  addListener(listener) {
    const subscription = new AbortController();
    const reportState = () => listener(navigator.onLine);
    addEventListener('online', reportState, { signal: subscription.signal });
    addEventListener('offline', reportState, { signal: subscription.signal });
    reportState();
    return () => subscription.abort();
  },
};

function getQueryParameter(name: string): string | null {
  return new URLSearchParams(location.search).get(name);
}

/** `?purchase=cancelled` and `?purchase=failed` in the page's URL switch the outcome. */
function readOutcomeFromUrl(): PurchaseOutcome {
  const outcome = getQueryParameter('purchase');
  return outcome === 'cancelled' || outcome === 'failed' ? outcome : 'purchased';
}

/** Replaces the native modules that a browser lacks. */
export function createBrowserServices(): AppServices {
  // Each end-to-end test starts its own API and passes its port.
  const apiPort = getQueryParameter('apiPort') ?? process.env.EXPO_PUBLIC_API_PORT;
  return {
    ...createDevelopmentServices(`http://${location.hostname}:${apiPort}`, readOutcomeFromUrl),
    storage: indexedDbStorage,
    tokenStorage,
    network,
    reminders: createFakeReminderService(),
    setNativeColorScheme(scheme) {
      document.documentElement.style.colorScheme = scheme === 'unspecified' ? 'light dark' : scheme;
    },
    DateTimePicker: BrowserDateTimePicker,
  };
}
