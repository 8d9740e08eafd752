import { expect } from '@playwright/test';

import type { BrowserDevice } from './support/browserDevice';
import { test } from './support/fixtures';
import { downloadSubject, openSubject, syncNow } from './support/subjectSteps';

const AD_TEXT = 'Espaço publicitário';
const PAYWALL_TITLE = 'Estude com o Certame Premium';

async function openGuide(device: BrowserDevice): Promise<void> {
  await openSubject(device, 'Matemática');
  await device.pressButton('Guia: Juros compostos');
}

async function purchaseFromHome(device: BrowserDevice): Promise<void> {
  await device.pressButton('Simulado');
  await device.pressButton('Assinar');
  await device.pressButton('Voltar');
}

test('opens three guide sections for a free user, then the paywall', async ({
  device,
  backend,
}) => {
  await device.signIn(await backend.createAccount());

  await openGuide(device);
  await expect(device.getText('A fórmula')).toBeVisible();
  await device.pressButton(/^2 · /);
  await expect(device.getText('Questão 1 de 2')).toBeVisible();
  await device.pressButton(/^3 · /);
  await expect(device.getText('Taxas equivalentes')).toBeVisible();
  await device.pressButton(/^4 · /);

  await expect(device.getText(PAYWALL_TITLE)).toBeVisible();
});

test('scrolls to the start of the next guide section', async ({ device, backend }) => {
  await device.signIn(await backend.createAccount());
  await openGuide(device);

  await device.pressButton('Próxima seção');
  await device.getText('Questão 1 de 2').waitFor();

  await expect(device.getButton(/^2 · /)).toBeInViewport({ ratio: 1 });
});

test('keeps premium unlocked after a relaunch with the server unreachable', async ({
  device,
  backend,
}) => {
  await device.signIn(await backend.createAccount({ isPremium: true }));
  await syncNow(device);
  await device.setAirplaneMode(true);

  await device.relaunchApp();
  await device.pressButton(/^Revisões em dia/);

  await expect(device.getText('Como funciona')).toBeVisible();
});

test('removes the ad from Home after a purchase', async ({ device, backend }) => {
  await device.signIn(await backend.createAccount());
  await expect(device.getText(AD_TEXT)).toBeVisible();

  await purchaseFromHome(device);

  await expect(device.page.getByText(AD_TEXT)).toHaveCount(0);
});

test('adds the premium sections to a download after a purchase', async ({ device, backend }) => {
  await device.signIn(await backend.createAccount());
  await downloadSubject(device, 'Matemática');
  await device.openTab('Início');
  await purchaseFromHome(device);
  await syncNow(device);
  await device.setAirplaneMode(true);

  await device.relaunchApp();
  await openGuide(device);
  await device.pressButton(/^5 · /);

  await expect(device.getButton(/^Ampliar figura: Linha do tempo/)).toBeVisible();
});

test('stays on the paywall after a cancelled purchase', async ({ device, backend }) => {
  await device.page.goto(`${backend.previewUrl}&purchase=cancelled`);
  await device.signIn(await backend.createAccount());
  await device.pressButton('Simulado');

  await device.pressButton('Assinar');

  await expect(device.getText('Compra cancelada')).toBeInViewport();
});
