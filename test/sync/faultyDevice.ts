import { addMinutes } from 'date-fns/addMinutes';

import type { Profile } from '@certame/contract';

import { createSessionToken, revokeSessionToken } from '../../backend/src/auth/sessionTokens';
import type { TestServer } from '../../backend/test/support/testServer';
import type { UserData } from '../../src/data/openAppData';
import { createTestDevice } from '../support/testDevice';
import { startFaultProxy, type RequestOutcome } from './faultProxy';

/** Each request and each storage write consumes the first entry of its list. */
type Faults = { requestOutcomes: RequestOutcome[]; writeFailures: boolean[]; skewMinutes: number };

export type FaultyDevice = Awaited<ReturnType<typeof startFaultyDevice>>;

/** Starts a signed-in device whose network, storage and clock fail as `faults` says. */
export async function startFaultyDevice(
  backend: TestServer,
  profile: Profile,
  countEvent: (eventName: string) => void,
) {
  const faults: Faults = { requestOutcomes: [], writeFailures: [], skewMinutes: 0 };
  const proxy = await startFaultProxy(backend.server, () => {
    const outcome = faults.requestOutcomes.shift() ?? 'delivered';
    countEvent(outcome);
    return outcome;
  });
  const device = createTestDevice(proxy.url);
  const { storage, tokenStorage, clock } = device.services;

  function applyWriteFault(key: string): void {
    if (!faults.writeFailures.shift()) return;
    countEvent('writeFailed');
    throw new Error(`Injected write failure: ${key}`);
  }

  /** Creates the token directly, because an address gets only 10 sign-in codes an hour. */
  async function signInAndLaunch(): Promise<void> {
    await device.killApp();
    const token = await createSessionToken(backend.database, profile.id);
    storage.onWrite = () => {};
    await device.storeCredentials({ token, profile });
    storage.onWrite = applyWriteFault;
    await device.launchApp();
  }

  await signInAndLaunch();

  return {
    faults,
    restartApp: device.launchApp,
    revokeToken: () => revokeSessionToken(backend.database, tokenStorage.token ?? ''),
    /** Advances the clock, and signs in again if a 401 ended the session. */
    async prepareUserData(): Promise<UserData> {
      clock.setTime(addMinutes(Date.now(), faults.skewMinutes).toISOString());
      if (!device.getAppData().state.getState().userData) {
        countEvent('signedOutBy401');
        await signInAndLaunch();
      }
      return device.getUserData();
    },
    async removeFaults(): Promise<void> {
      Object.assign(faults, { requestOutcomes: [], writeFailures: [], skewMinutes: 0 });
      await signInAndLaunch();
    },
    async stopDevice(): Promise<void> {
      await device.killApp();
      await proxy.stopServer();
    },
  };
}
