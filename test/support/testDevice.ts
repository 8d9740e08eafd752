import type { SignInResponse } from '@certame/contract';

import { createFakeBillingService } from '../../dev/client/fakeBillingService';
import { createAuthStorage } from '../../src/data/account/authStorage';
import { openAppData, type AppData, type UserData } from '../../src/data/openAppData';
import { createClosableStorage } from '../../src/data/storage/closableStorage';
import { createFakeClock, type FakeClock } from '../fakes/fakeClock';
import { createFakeNetworkMonitor } from '../fakes/fakeNetworkMonitor';
import { createMemoryStorage } from '../fakes/memoryStorage';
import { createMemoryTokenStorage } from '../fakes/memoryTokenStorage';
import { nodeCrypto } from '../fakes/nodeCrypto';

type AppProcess = { appData: AppData; closeStorage: () => Promise<void> };

/**
 * A phone whose `services` keep their contents across launches. A screen test passes `services` to
 * the app; a data test calls `launchApp`.
 */
export function createTestDevice(apiUrl: string, clock: FakeClock = createFakeClock()) {
  const services = {
    apiUrl,
    clock,
    storage: createMemoryStorage(),
    tokenStorage: createMemoryTokenStorage(),
    crypto: nodeCrypto,
    network: createFakeNetworkMonitor(),
    billing: createFakeBillingService(),
  };
  let appProcess: AppProcess | null = null;

  /** Simulates process death: an operation in progress makes no further write. */
  async function killApp(): Promise<void> {
    const killedProcess = appProcess;
    appProcess = null;
    await killedProcess?.closeStorage();
    await killedProcess?.appData.closeAppData();
  }

  /** Kills the running app, if there is one, and starts it again. */
  async function launchApp(): Promise<AppData> {
    await killApp();
    const storage = createClosableStorage(services.storage);
    const appData = await openAppData({ ...services, storage });
    appProcess = { appData, closeStorage: storage.closeStorage };
    return appData;
  }

  function getAppData(): AppData {
    if (!appProcess) throw new Error('The app is not running: call launchApp() first');
    return appProcess.appData;
  }

  function getUserData(): UserData {
    const { userData } = getAppData().state.getState();
    if (!userData) throw new Error('userData is null: no user is signed in');
    return userData;
  }

  return {
    services,
    launchApp,
    killApp,
    getAppData,
    getUserData,
    /** Makes the next launch start signed in. */
    storeCredentials: (credentials: SignInResponse) =>
      createAuthStorage(services).saveCredentials(credentials),
    /** Fails each write to a key that matches `keyPattern`. Returns a function that ends this. */
    failWrites(keyPattern: RegExp): () => void {
      services.storage.onWrite = (key) => {
        if (keyPattern.test(key)) throw new Error(`database or disk is full: ${key}`);
      };
      return () => {
        services.storage.onWrite = () => {};
      };
    },
  };
}

export type TestDevice = ReturnType<typeof createTestDevice>;
