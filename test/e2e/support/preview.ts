import { execFileSync } from 'node:child_process';
import path from 'node:path';

import type { BrowserContext } from '@playwright/test';

const DEV_DIRECTORY = path.join(__dirname, '../../../dev');
const PREVIEW_PATH_PATTERN = /^\/($|_expo\/|assets\/)|\.bundle$/;
/** The address of a running `npm run dev`, whose bundle is used instead of a new export. */
const METRO_URL = process.env.METRO_URL;

export function exportPreview(): void {
  if (METRO_URL) return;
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', '--platform', 'web'], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
}

/** Serves the app's own files outside the browser's network, so that it also starts offline. */
export async function servePreview(context: BrowserContext): Promise<void> {
  // Keeps Metro's Fast Refresh from reloading the page during a test.
  await context.routeWebSocket(/./, () => {});
  await context.route(
    (url) => PREVIEW_PATH_PATTERN.test(url.pathname),
    async (route) => {
      const { pathname, search } = new URL(route.request().url());
      if (METRO_URL) {
        const response = await route.fetch({ url: METRO_URL + pathname + search, timeout: 0 });
        return route.fulfill({ response });
      }
      const filePath = pathname === '/' ? 'index.html' : decodeURIComponent(pathname);
      return route.fulfill({ path: path.join(DEV_DIRECTORY, 'dist', filePath) });
    },
  );
}
