import { describe, expect, it } from 'vitest';

import { buildQuestion, buildQuestions } from '../../../test/builders/contentBuilders';
import { buildAttempts } from '../../../test/builders/progressBuilders';
import type { Fault } from '../../../test/server/faultInjector';
import {
  answerQuestions,
  getStatistics,
  getSyncState,
  startDataFixture,
  syncDevices,
  waitUntil,
} from '../../../test/support/dataFixture';
import type { TestDevice } from '../../../test/support/testDevice';

function waitForEmptyQueue(device: TestDevice): Promise<void> {
  return waitUntil(() => getSyncState(device).unsentItemCount === 0);
}

describe('automatic uploads', () => {
  it('follow a write', async () => {
    const { server, userId, launchDevice } = await startDataFixture();
    const device = await launchDevice();

    await answerQuestions(device, buildQuestions(3));
    await waitForEmptyQueue(device);

    expect(server.progress.listAttempts(userId)).toHaveLength(3);
  });

  it('follow a reconnection', async () => {
    const { server, userId, launchDevice, disconnectDevice } = await startDataFixture();
    const device = await launchDevice();
    const reconnectDevice = disconnectDevice(device);
    await answerQuestions(device, buildQuestions(3));
    await device.launchApp();

    reconnectDevice();
    await waitForEmptyQueue(device);

    expect(server.progress.listAttempts(userId)).toHaveLength(3);
  });

  it('follow a launch', async () => {
    const { server, userId, launchDevice } = await startDataFixture();
    const device = await launchDevice();
    await answerQuestions(device, buildQuestions(3));

    await device.launchApp();
    await waitForEmptyQueue(device);

    expect(server.progress.listAttempts(userId)).toHaveLength(3);
  });
});

describe('syncNow', () => {
  it('transfers more attempts than one batch holds to a second device', async () => {
    const { launchDevice } = await startDataFixture();
    const [phone, tablet] = [await launchDevice(), await launchDevice()];
    const attempts = buildQuestions(100).flatMap(({ id }) => buildAttempts(6, { questionId: id }));
    for (const attempt of attempts) await phone.getUserData().progress.recordAttempt(attempt);

    await syncDevices(phone, tablet);

    expect(getStatistics(tablet).attemptCount).toBe(600);
  });

  it('creates no duplicate when the response to a committed batch is lost', async () => {
    const { server, userId, launchDevice } = await startDataFixture();
    const device = await launchDevice();
    server.injectFault({ type: 'dropResponse', route: 'POST /attempts/batch', requestCount: 1 });
    await answerQuestions(device, buildQuestions(3));

    await syncDevices(device, device);

    expect(server.progress.listAttempts(userId)).toHaveLength(3);
    expect(getStatistics(device).attemptCount).toBe(3);
  });

  it('fetches a page again when storing it failed', async () => {
    const { launchDevice } = await startDataFixture();
    const [phone, tablet] = [await launchDevice(), await launchDevice()];
    await answerQuestions(phone, buildQuestions(3));
    const restoreWrites = tablet.failWrites(/\/progress\//);
    await syncDevices(phone, tablet);
    restoreWrites();

    await syncDevices(tablet);

    expect(getStatistics(tablet).attemptCount).toBe(3);
  });

  it.each(['GET /subjects', 'GET /sync', 'PUT /notes/:id'] as const)(
    'does not delay answers while %s hangs',
    async (route) => {
      const { server, launchDevice } = await startDataFixture();
      const device = await launchDevice();
      const fault = server.injectFault({ type: 'hang', route });
      await device.getUserData().notes.saveNote(buildQuestion(), 'Rever');
      void syncDevices(device);
      await fault.waitForRequest();

      await answerQuestions(device, buildQuestions(3));
      await waitUntil(() => getSyncState(device).unsentAnswerCount === 0);

      expect(getSyncState(device).status).toBe('syncing');
    },
  );
});

describe('the sync state', () => {
  it('is idle with the time of the sync after a success', async () => {
    const { clock, launchDevice } = await startDataFixture();
    const device = await launchDevice();
    await answerQuestions(device, buildQuestions(3));
    clock.setTime('2027-01-12T10:00:00.000Z');

    await syncDevices(device);

    expect(getSyncState(device)).toEqual({
      status: 'idle',
      errorCode: null,
      unsentAnswerCount: 0,
      unsentItemCount: 0,
      rejections: [],
      lastSyncedAt: '2027-01-12T10:00:00.000Z',
    });
  });

  it('has the unsent counts and the last sync time at an offline launch', async () => {
    const { launchDevice, disconnectDevice } = await startDataFixture();
    const device = await launchDevice();
    disconnectDevice(device);
    await answerQuestions(device, buildQuestions(3));
    await device.getUserData().notes.saveNote(buildQuestion(), 'Rever');

    await device.launchApp();

    expect(getSyncState(device)).toMatchObject({
      status: 'offline',
      unsentAnswerCount: 3,
      unsentItemCount: 4,
      lastSyncedAt: '2027-01-11T15:00:00.000Z',
    });
  });

  it.each<[Fault, string, string | null]>([
    [{ type: 'unreachable' }, 'offline', null],
    [{ type: 'captivePortal' }, 'offline', null],
    [{ type: 'proxyError', status: 400 }, 'offline', null],
    [{ type: 'apiError', code: 'rate_limited' }, 'error', 'rate_limited'],
    [{ type: 'apiError', code: 'route_not_found' }, 'error', 'route_not_found'],
    [{ type: 'apiError', code: 'internal_error' }, 'error', 'internal_error'],
  ])('keeps every item queued after the fault %j', async (fault, status, errorCode) => {
    const { server, launchDevice } = await startDataFixture();
    const device = await launchDevice();
    server.injectFault(fault);
    await answerQuestions(device, buildQuestions(3));
    await device.getUserData().notes.saveNote(buildQuestion(), 'Rever');

    await syncDevices(device);

    expect(getSyncState(device)).toMatchObject({ status, errorCode, unsentItemCount: 4 });
  });
});

describe('the status during a retry after a connection failure', () => {
  async function startAfterConnectionFailure() {
    const { server, launchDevice } = await startDataFixture();
    const device = await launchDevice();
    const fault = server.injectFault({ type: 'unreachable' });
    await syncDevices(device);
    fault.removeFault();
    return { server, device };
  }

  it('is offline while every request hangs', async () => {
    const { server, device } = await startAfterConnectionFailure();
    const fault = server.injectFault({ type: 'hang' });

    void syncDevices(device);
    await fault.waitForRequest();

    expect(getSyncState(device).status).toBe('offline');
  });

  it('is syncing once the API responds to any request', async () => {
    const { server, device } = await startAfterConnectionFailure();
    server.injectFault({ type: 'hang', route: 'GET /subjects' });

    void syncDevices(device);
    await device.getUserData().content.searchQuestions({ q: 'enunciado' });

    expect(getSyncState(device).status).toBe('syncing');
  });
});
