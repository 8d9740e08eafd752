import { describe, expect, it } from 'vitest';

import { buildQuestion, buildQuestions } from '../../../test/builders/contentBuilders';
import {
  answerQuestions,
  getStatistics,
  getSyncState,
  startDataFixture,
  syncDevices,
  waitUntil,
} from '../../../test/support/dataFixture';
import type { TestDevice } from '../../../test/support/testDevice';

function listUserKeys(device: TestDevice): string[] {
  return [...device.services.storage.values.keys()].filter((key) => key.startsWith('users/'));
}

async function syncUntilSignedOut(device: TestDevice): Promise<void> {
  await syncDevices(device);
  await waitUntil(() => device.getAppData().state.getState().userData === null);
}

describe('a 401 response', () => {
  it('ends the session with the reason unauthorized', async () => {
    const { server, userId, launchDevice } = await startDataFixture();
    const device = await launchDevice();
    server.accounts.revokeTokens(userId);

    await syncUntilSignedOut(device);

    expect(device.getAppData().state.getState().signOutReason).toBe('unauthorized');
    expect(device.services.tokenStorage.token).toBeNull();
  });

  it('keeps 40 offline answers, with their times, for the next sign-in', async () => {
    const { server, clock, userId, launchDevice, signInWithCode } = await startDataFixture();
    const device = await launchDevice();
    device.services.network.setConnected(false);
    await answerQuestions(device, buildQuestions(40));
    server.accounts.revokeTokens(userId);
    clock.advanceTime({ days: 2 });
    await syncUntilSignedOut(device);

    await signInWithCode(device, 'ana@example.com');
    await syncDevices(device);

    const answerTimes = server.progress.listAttempts(userId).map(({ answeredAt }) => answeredAt);
    expect(answerTimes).toEqual(Array(40).fill('2027-01-11T15:00:00.000Z'));
  });

  it("keeps the session when the response is a proxy's page", async () => {
    const { server, launchDevice } = await startDataFixture();
    const device = await launchDevice();
    server.injectFault({ type: 'proxyError', status: 401 });

    await syncDevices(device);

    expect((await device.launchApp()).state.getState().userData).not.toBeNull();
  });
});

describe('prepareSignOut', () => {
  it('uploads the unsent items', async () => {
    const { launchDevice } = await startDataFixture();
    const device = await launchDevice();
    await answerQuestions(device, buildQuestions(5));

    expect(await device.getAppData().prepareSignOut()).toBe(0);
  });

  it('resolves while the upload still hangs', async () => {
    const { server, launchDevice } = await startDataFixture();
    const device = await launchDevice();
    server.injectFault({ type: 'hang' });
    await answerQuestions(device, buildQuestions(5));

    await device.getAppData().prepareSignOut();

    expect(getSyncState(device).status).toBe('syncing');
  });

  it('counts the items that could not be uploaded', async () => {
    const { launchDevice, disconnectDevice } = await startDataFixture();
    const device = await launchDevice();
    disconnectDevice(device);
    await answerQuestions(device, buildQuestions(5));
    await device.getUserData().notes.saveNote(buildQuestion(), 'Rever');

    expect(await device.getAppData().prepareSignOut()).toBe(6);
  });
});

describe('signOut', () => {
  it('works offline', async () => {
    const { launchDevice, disconnectDevice } = await startDataFixture();
    const device = await launchDevice();
    disconnectDevice(device);

    await device.getAppData().signOut();

    expect((await device.launchApp()).state.getState().userData).toBeNull();
  });

  it('revokes the token on the server', async () => {
    const { server, launchDevice } = await startDataFixture();
    const device = await launchDevice();
    const { token } = device.services.tokenStorage;

    await device.getAppData().signOut();
    await waitUntil(() => server.listRequests('POST /auth/sign-out').length > 0);

    expect(server.listRequests('POST /auth/sign-out')).toMatchObject([{ token }]);
  });

  it("refuses later writes to the user's data", async () => {
    const { launchDevice } = await startDataFixture();
    const device = await launchDevice();
    const { notes } = device.getUserData();

    await device.getAppData().signOut();

    await expect(notes.saveNote(buildQuestion(), 'Rever')).rejects.toMatchObject({
      code: 'storage_failed',
    });
  });
});

describe('deleteAccount', () => {
  it("erases the device's copy", async () => {
    const { launchDevice } = await startDataFixture();
    const device = await launchDevice();
    await answerQuestions(device, buildQuestions(3));

    await device.getAppData().deleteAccount();

    expect(listUserKeys(device)).toEqual([]);
  });

  it('starts the next sign-in at onboarding with no data', async () => {
    const { launchDevice, signInWithCode } = await startDataFixture();
    const device = await launchDevice();
    await answerQuestions(device, buildQuestions(3));
    await syncDevices(device);

    await device.getAppData().deleteAccount();
    await signInWithCode(device, 'ana@example.com');
    await syncDevices(device);

    expect(device.getUserData().profile.state.getState().profile.level).toBeNull();
    expect(getStatistics(device).attemptCount).toBe(0);
  });

  it('rejects offline and erases nothing', async () => {
    const { launchDevice, disconnectDevice } = await startDataFixture();
    const device = await launchDevice();
    await answerQuestions(device, buildQuestions(3));
    disconnectDevice(device);

    await expect(device.getAppData().deleteAccount()).rejects.toMatchObject({
      code: 'network_unavailable',
    });

    await device.launchApp();
    expect(getStatistics(device).attemptCount).toBe(3);
  });

  it("erases the device's copy at the next sync when the response was lost", async () => {
    const { server, launchDevice } = await startDataFixture();
    const device = await launchDevice();
    server.injectFault({ type: 'dropResponse', route: 'DELETE /account' });
    await expect(device.getAppData().deleteAccount()).rejects.toThrow();

    await syncUntilSignedOut(device);

    expect(listUserKeys(device)).toEqual([]);
  });

  it("erases another device's copy at its next sync", async () => {
    const { launchDevice } = await startDataFixture();
    const phone = await launchDevice();
    const tablet = await launchDevice();
    await phone.getAppData().deleteAccount();

    await syncUntilSignedOut(tablet);

    expect(listUserKeys(tablet)).toEqual([]);
  });

  it('keeps unsent answers when a failed deletion is followed by an expired token', async () => {
    const { server, userId, launchDevice, signInWithCode } = await startDataFixture();
    const device = await launchDevice();
    device.services.network.setConnected(false);
    await answerQuestions(device, buildQuestions(3));
    server.injectFault({ type: 'unreachable', route: 'DELETE /account' });
    await expect(device.getAppData().deleteAccount()).rejects.toThrow();
    server.accounts.revokeTokens(userId);

    await syncUntilSignedOut(device);
    await signInWithCode(device, 'ana@example.com');

    expect(getStatistics(device).attemptCount).toBe(3);
  });

  it('completes an interrupted erasure at the next launch', async () => {
    const { launchDevice } = await startDataFixture();
    const device = await launchDevice();
    const restoreWrites = device.failWrites(/^users\//);
    await expect(device.getAppData().deleteAccount()).rejects.toThrow();
    restoreWrites();

    await device.launchApp();

    expect(listUserKeys(device)).toEqual([]);
  });
});
