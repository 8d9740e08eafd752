import { test } from './support/fixtures';
import { SCREEN_TOURS } from './support/screenTours';

const OUTPUT_DIRECTORY = 'docs/screenshots';
const SETTLE_DELAY_MS = 1_500;

const SCREENSHOTS = [
  { tourName: 'progress', screenName: 'home', colorScheme: 'light' },
  { tourName: 'question bank', screenName: 'subjects', colorScheme: 'light' },
  { tourName: 'player', screenName: 'answer', colorScheme: 'dark' },
  { tourName: 'progress', screenName: 'exam-results', colorScheme: 'light' },
  { tourName: 'progress', screenName: 'statistics', colorScheme: 'dark' },
] as const;

for (const { tourName, screenName, colorScheme } of SCREENSHOTS) {
  test(`captures ${screenName}.png`, async ({ device, backend }) => {
    await device.page.emulateMedia({ colorScheme });
    await SCREEN_TOURS[tourName](device, backend, async (visitedScreenName, expectedText) => {
      await device.getText(expectedText).first().waitFor();
      if (visitedScreenName !== screenName) return;
      await device.page.waitForTimeout(SETTLE_DELAY_MS);
      await device.page.screenshot({ path: `${OUTPUT_DIRECTORY}/${screenName}.png` });
    });
  });
}
