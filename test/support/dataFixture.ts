import { onTestFinished, vi } from 'vitest';

import type { OptionKey, Question } from '@certame/contract';

import { getOverallStatistics } from '../../src/domain/progress/accuracy';
import { buildGuide, buildQuestion, buildQuestions } from '../builders/contentBuilders';
import { createFakeClock } from '../fakes/fakeClock';
import { startMemoryServer } from '../server/startMemoryServer';
import { createTestDevice, type TestDevice } from './testDevice';

const WAIT_TIMEOUT_MS = 20_000;

export const SUBJECT_SOURCE = { kind: 'subject' as const, subjectId: 'portugues', topicIds: [] };

export async function waitUntil(condition: () => unknown): Promise<void> {
  await vi.waitUntil(condition, { timeout: WAIT_TIMEOUT_MS, interval: 5 });
}

/** Answers `questions` in a new practice session. */
export async function answerQuestions(
  device: TestDevice,
  questions: Question[],
  chosen: OptionKey = 'A',
): Promise<void> {
  const { practiceSessions } = device.getUserData();
  const sessionId = await practiceSessions.startSession(SUBJECT_SOURCE, questions);
  for (const question of questions) {
    await practiceSessions.confirmAnswer(sessionId, { question, chosen, seconds: 30 });
  }
}

/** Syncs the devices one after the other. */
export async function syncDevices(...devices: TestDevice[]): Promise<void> {
  for (const device of devices) await device.getUserData().sync.syncNow();
}

export function getSyncState(device: TestDevice) {
  return device.getUserData().sync.state.getState();
}

export function getAccess(device: TestDevice) {
  return device.getUserData().entitlement.state.getState().access;
}

export function getStatistics(device: TestDevice) {
  return getOverallStatistics(device.getUserData().progress.state.getState().summary);
}

/**
 * Starts an in-memory server for the current Vitest test. It has one account, one guide, and the
 * questions `q1` and `crase-1` to `crase-100`, whose key is A.
 */
export async function startDataFixture() {
  const clock = createFakeClock();
  const server = await startMemoryServer({ clock });
  onTestFinished(server.stopServer);
  server.content.publishQuestions([buildQuestion(), ...buildQuestions(100)]);
  server.content.publishGuide(buildGuide());
  const account = server.accounts.createAccount({ email: 'ana@example.com' });

  function createDevice(deviceClock = clock): TestDevice {
    const device = createTestDevice(server.url, deviceClock);
    onTestFinished(device.killApp);
    return device;
  }

  /** Resolves to a device that is signed in to the account and has completed a sync. */
  async function launchDevice(deviceClock = clock): Promise<TestDevice> {
    const device = createDevice(deviceClock);
    await device.storeCredentials(account);
    await device.launchApp();
    await syncDevices(device);
    return device;
  }

  return {
    server,
    clock,
    userId: account.profile.id,
    createDevice,
    launchDevice,
    signInWithCode: async (device: TestDevice, email: string) => {
      await device.getAppData().requestCode(email, 'pt-BR');
      await device.getAppData().verifyCode(server.accounts.getLastCode(email));
    },
    /** Disconnects `device` and makes the server unreachable. Returns the function that reconnects. */
    disconnectDevice: (device: TestDevice) => {
      const { removeFault } = server.injectFault({ type: 'unreachable' });
      device.services.network.setConnected(false);
      return () => {
        removeFault();
        device.services.network.setConnected(true);
      };
    },
  };
}
