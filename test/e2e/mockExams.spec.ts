import { expect } from '@playwright/test';

import type { BrowserDevice } from './support/browserDevice';
import { annulQuestion, importSubject } from './support/contentSteps';
import { test } from './support/fixtures';
import { downloadSubject, startPractice, syncNow } from './support/subjectSteps';

/** Ends in the builder, with Arquivologia selected. */
async function openBuilder(device: BrowserDevice): Promise<void> {
  await device.openTab('Simulados');
  await device.pressButton('Novo simulado');
  await device.page.getByLabel(/^Matérias: /).click();
  await device.page.getByRole('dialog').getByLabel('Arquivologia', { exact: true }).click();
  await device.page.keyboard.press('Escape');
}

test('offers the 40 available questions when 100 are requested', async ({ device, backend }) => {
  await importSubject(backend, { Protocolo: 40 });
  await device.signIn(await backend.createAccount({ isPremium: true }));
  await openBuilder(device);

  await device.page.getByLabel('Quantidade, questões').fill('100');

  await expect(device.getText(/pediu 100 questões, mas há 40 disponíveis/)).toBeVisible();
  await device.pressButton('Começar com 40 questões');
  await expect(device.getText('Questão 1 de 40')).toBeVisible();
});

test('submits a 1-minute exam after 61 seconds and shows the score', async ({
  device,
  backend,
}) => {
  await importSubject(backend, { Protocolo: 5 });
  await device.page.clock.install();
  await device.signIn(await backend.createAccount({ isPremium: true }));
  await openBuilder(device);
  await device.page.getByLabel('Tempo de prova, minutos').fill('1');
  await device.pressButton('Começar com 5 questões');
  await device.pressRadio('Certo');

  await device.page.clock.fastForward(61_000);

  await expect(device.getText('1/5')).toBeVisible();
  await expect(device.getText(/^O tempo acabou/)).toBeVisible();
});

test('keeps an annulled question out of the pool and shows its badge', async ({
  device,
  backend,
}) => {
  await importSubject(backend, { Microfilmagem: 1, Protocolo: 20 });
  await device.signIn(await backend.createAccount({ isPremium: true }));
  await downloadSubject(device, 'Arquivologia');

  await annulQuestion(backend, 'Item 1.');
  await syncNow(device);

  await openBuilder(device);
  await expect(device.getText('20 questões com estes filtros')).toBeVisible();
  await device.pressButton('Voltar');
  await startPractice(device, 'Arquivologia', 'Microfilmagem');
  await expect(device.getText('Anulada')).toBeVisible();
});
