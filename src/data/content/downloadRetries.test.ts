import { expect, it, onTestFinished, vi } from 'vitest';

import { createContentFixture, getDownload } from '../../../test/support/contentFixture';
import { startDataFixture, waitUntil } from '../../../test/support/dataFixture';

const MAX_FIRST_RETRY_DELAY_MS = 7_500;

/** Starts a download whose first `failureCount` tries lose their connection, under fake timers. */
async function startFailingDownload(failureCount = 1) {
  const { server, content } = await createContentFixture();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  server.injectFault({ type: 'unreachable', route: 'GET /chunks', requestCount: failureCount });
  await content.startDownload('portugues');
  return content;
}

it('resumes a failed first download on reconnection', async () => {
  const { launchDevice, disconnectDevice } = await startDataFixture();
  const device = await launchDevice();
  const { content } = device.getUserData();
  const reconnectDevice = disconnectDevice(device);
  await content.startDownload('portugues');
  // A relaunch discards the retry timer, so only the network event can resume the download.
  await device.launchApp();

  reconnectDevice();

  const getPack = () => getDownload(device.getUserData().content)?.pack;
  await waitUntil(getPack);
  expect(getPack()).toMatchObject({ questionCount: 101 });
});

it('retries a dropped download with no network event', async () => {
  const content = await startFailingDownload();

  vi.advanceTimersByTime(MAX_FIRST_RETRY_DELAY_MS);

  await waitUntil(() => getDownload(content)?.pack);
  expect(getDownload(content)?.pack).toMatchObject({ questionCount: 60 });
});

it('schedules one retry after two failed starts', async () => {
  const content = await startFailingDownload(2);

  await content.startDownload('portugues');

  expect(vi.getTimerCount()).toBe(1);
});

it('cancels the retry with the download', async () => {
  const content = await startFailingDownload();

  await content.cancelDownload('portugues');

  expect(vi.getTimerCount()).toBe(0);
});

it('cancels the retry when the repository closes', async () => {
  const content = await startFailingDownload();

  await content.closeRepository();

  expect(vi.getTimerCount()).toBe(0);
});
