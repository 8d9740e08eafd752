import { expect, test as baseTest, type BrowserContext } from '@playwright/test';

import { openBrowserDevice, type BrowserDevice } from './browserDevice';
import { startBackend, type Backend } from './startBackend';

type Fixtures = {
  backend: Backend;
  /** Opens the app on another device. */
  openDevice: () => Promise<BrowserDevice>;
  device: BrowserDevice;
};

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring.
  backend: async ({}, runTest) => {
    const backend = await startBackend();
    await runTest(backend);
    await backend.stopBackend();
  },

  openDevice: async ({ browser, backend }, runTest) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await runTest(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
      return openBrowserDevice(context, backend);
    });
    for (const context of contexts) {
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
    }
    expect(uncaughtErrors).toEqual([]);
  },

  device: async ({ openDevice }, runTest) => runTest(await openDevice()),
});
