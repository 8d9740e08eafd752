import { expect, type Page } from '@playwright/test';
import axeCore from 'axe-core';

import { test } from './support/fixtures';
import { SCREEN_TOURS } from './support/screenTours';

const AXE_OPTIONS = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  // This rule is about scrolling by keyboard in a browser.
  rules: { 'scrollable-region-focusable': { enabled: false } },
};

async function listViolations(page: Page): Promise<string[]> {
  const { violations } = await page.evaluate((options) => globalThis.axe.run(options), AXE_OPTIONS);
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

// Contrast is measured on the final colors, not during an entry animation.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [tourName, runTour] of Object.entries(SCREEN_TOURS)) {
  test(`has no WCAG AA violation on the ${tourName} screens`, async ({ device, backend }) => {
    await device.page.evaluate(axeCore.source);

    await runTour(device, backend, async (screenName, expectedText) => {
      await device.getText(expectedText).first().waitFor();
      for (const colorScheme of ['dark', 'light'] as const) {
        await device.page.emulateMedia({ colorScheme });
        await expect
          .poll(() => listViolations(device.page), `${screenName}, ${colorScheme}`)
          .toEqual([]);
      }
    });
  });
}
