import { defineConfig } from '@playwright/test';

import { findChromium } from './test/e2e/support/findChromium';

const executablePath = findChromium();

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/globalSetup.ts',
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'readmeScreenshots.ts' },
    {
      name: 'bench',
      testDir: 'bench/screens',
      testMatch: 'main.ts',
      workers: 1,
      timeout: 600_000,
      // The app runs without the JIT, as it does under Hermes.
      use: { launchOptions: { executablePath, args: ['--js-flags=--jitless'] } },
    },
  ],
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'pt-BR',
    timezoneId: 'America/Sao_Paulo',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
