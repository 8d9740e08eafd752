import { describe, expect, it } from 'vitest';

import { buildQuestion } from '../../../test/builders/contentBuilders';
import {
  SUBJECT_SOURCE,
  getSyncState,
  startDataFixture,
  syncDevices,
  waitUntil,
} from '../../../test/support/dataFixture';
import type { TestDevice } from '../../../test/support/testDevice';

const QUESTION = buildQuestion({ id: 'crase-1' });

function hasPins(device: TestDevice): boolean {
  return [...device.services.storage.values.values()].some((value) => value.includes('_practice'));
}

async function startPinFixture() {
  const { server, launchDevice, disconnectDevice } = await startDataFixture();
  const device = await launchDevice();
  return {
    server,
    device,
    startSession: () =>
      device.getUserData().practiceSessions.startSession(SUBJECT_SOURCE, [QUESTION]),
    loadStemOffline: async () => {
      disconnectDevice(device);
      await device.launchApp();
      return (await device.getUserData().content.loadQuestion(QUESTION))?.stem;
    },
  };
}

describe('the pins of a practice session', () => {
  it('do not delay its start while their request hangs', async () => {
    const { server, device, startSession } = await startPinFixture();
    server.injectFault({ type: 'hang' });

    await startSession();

    expect(device.getUserData().practiceSessions.state.getState().sessions).toHaveLength(1);
  });

  it('make its questions available offline', async () => {
    const { device, startSession, loadStemOffline } = await startPinFixture();

    await startSession();
    await waitUntil(() => hasPins(device));

    expect(await loadStemOffline()).toBe('Enunciado 1 de crase.');
  });

  it('are retried after a failure and a restart', async () => {
    const { server, device, startSession, loadStemOffline } = await startPinFixture();
    const fault = server.injectFault({ type: 'unreachable' });
    await startSession();
    await syncDevices(device);
    fault.removeFault();

    await device.launchApp();
    await waitUntil(() => getSyncState(device).status === 'idle');

    expect(hasPins(device)).toBe(true);
    expect(await loadStemOffline()).toBe('Enunciado 1 de crase.');
  });

  it('are released when it is deleted', async () => {
    const { device, startSession } = await startPinFixture();
    const sessionId = await startSession();
    await waitUntil(() => hasPins(device));

    await device.getUserData().practiceSessions.deleteSession(sessionId);

    await expect.poll(() => hasPins(device)).toBe(false);
  });
});
