import { describe, expect, it } from 'vitest';

import { buildQuestion, buildQuestions } from '../../../test/builders/contentBuilders';
import {
  answerQuestions,
  getStatistics,
  startDataFixture,
  syncDevices,
} from '../../../test/support/dataFixture';
import type { TestDevice } from '../../../test/support/testDevice';

function hasPremiumSection(device: TestDevice): boolean {
  return [...device.services.storage.values.values()].some((value) =>
    value.includes('Texto da regra 4.'),
  );
}

async function startWithPremiumDownload() {
  const fixture = await startDataFixture();
  fixture.server.entitlements.grantPremium(fixture.userId);
  const device = await fixture.launchDevice();
  await device.getUserData().content.startDownload('portugues');
  expect(hasPremiumSection(device)).toBe(true);
  return { ...fixture, device };
}

/** Premium user Ana signs out during a sync; her responses are sent after Bia has signed in. */
async function switchAccountDuringSync() {
  const fixture = await startWithPremiumDownload();
  const { server, device, signInWithCode } = fixture;
  const previousUserData = device.getUserData();
  await answerQuestions(device, buildQuestions(5));
  await previousUserData.notes.saveNote(buildQuestion(), 'Nota da Ana');
  const routes = ['POST /attempts/batch', 'PUT /notes/:id', 'GET /entitlement'] as const;
  const faults = routes.map((route) =>
    server.injectFault({ type: 'holdResponse', route, requestCount: 1 }),
  );
  const previousSync = previousUserData.sync.syncNow();
  await Promise.all(faults.map((fault) => fault.waitForRequest()));

  await device.getAppData().signOut();
  await signInWithCode(device, 'bia@example.com');
  server.removeAllFaults();
  await previousSync;
  await syncDevices(device);
  return { ...fixture, previousUserData };
}

describe('an account switch during a sync', () => {
  it("gives the next user none of the previous user's records", async () => {
    const { device } = await switchAccountDuringSync();

    expect(getStatistics(device).attemptCount).toBe(0);
    expect(await device.getUserData().notes.listNotes()).toEqual([]);
  });

  it('gives the next user no premium access or guide section', async () => {
    const { device } = await switchAccountDuringSync();

    expect(device.getUserData().entitlement.state.getState().access).toBe('free');
    expect(hasPremiumSection(device)).toBe(false);
  });

  it("uploads nothing with the next user's token", async () => {
    const { server, device } = await switchAccountDuringSync();

    const uploads = server.requestLog.filter(
      ({ token, route }) =>
        token === device.services.tokenStorage.token && !route.startsWith('GET'),
    );
    expect(uploads).toEqual([]);
  });

  it("leaves the previous user's state as it was at sign-out", async () => {
    const { previousUserData } = await switchAccountDuringSync();

    expect(previousUserData.progress.state.getState().unsentAttemptCount).toBe(5);
  });

  it('gives the previous user exactly 5 attempts on return', async () => {
    const { server, userId, device, signInWithCode } = await switchAccountDuringSync();

    await device.getAppData().signOut();
    await signInWithCode(device, 'ana@example.com');
    await syncDevices(device);

    expect(getStatistics(device).attemptCount).toBe(5);
    expect(server.progress.listAttempts(userId)).toHaveLength(5);
  });
});

describe('premium guide sections', () => {
  it('are deleted at sign-out', async () => {
    const { device } = await startWithPremiumDownload();

    await device.getAppData().signOut();

    expect(hasPremiumSection(device)).toBe(false);
  });

  it('are deleted at the next sign-in after a crash during sign-out', async () => {
    const { device, signInWithCode } = await startWithPremiumDownload();
    const restoreWrites = device.failWrites(/^content\//);
    await device.getAppData().signOut();
    await device.launchApp();
    restoreWrites();
    device.services.network.setConnected(false);

    await signInWithCode(device, 'bia@example.com');

    expect(hasPremiumSection(device)).toBe(false);
  });

  it('are deleted when premium is revoked', async () => {
    const { server, userId, device } = await startWithPremiumDownload();
    server.entitlements.revokePremium(userId);

    await syncDevices(device);

    expect(hasPremiumSection(device)).toBe(false);
  });
});
