import { expect, type BrowserContext } from '@playwright/test';

import { servePreview } from './preview';
import type { Backend } from './startBackend';

export type BrowserDevice = Awaited<ReturnType<typeof openBrowserDevice>>;

/** Opens the app as a new install. Each browser context has its own storage, like a phone. */
export async function openBrowserDevice(context: BrowserContext, backend: Backend) {
  await servePreview(context);
  const page = await context.newPage();
  await page.goto(backend.previewUrl);

  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });

  return {
    page,
    getButton,
    /** Screens below the current one stay in the document, so only visible text counts. */
    getText: (text: string | RegExp) =>
      page.getByText(text, { exact: true }).and(page.locator(':visible:not([aria-hidden=true] *)')),
    pressButton: (name: string | RegExp) => getButton(name).click(),
    pressRadio: (name: string | RegExp) => page.getByRole('radio', { name, exact: true }).click(),
    openTab: (name: string) => page.getByRole('tab', { name }).click(),
    setAirplaneMode: (isEnabled: boolean) => context.setOffline(isEnabled),
    relaunchApp: () => page.reload(),
    async signIn(email: string): Promise<void> {
      await getButton(/Entrar com e-mail|Sign in with email/).click();
      await page.getByRole('textbox').fill(email);
      await page.keyboard.press('Enter');
      const codeInput = page.getByRole('textbox', { name: /Código de acesso|Sign-in code/ });
      await codeInput.waitFor();
      await codeInput.fill(backend.inbox.getLatestCode(email));
      await expect(codeInput).toBeHidden();
    },
  };
}
