import { expect } from '@playwright/test';

import { PREMIUM_LOGIN } from '../../dev/server/testLogins';
import type { BrowserDevice } from './support/browserDevice';
import { test } from './support/fixtures';

async function completeOnboarding(device: BrowserDevice): Promise<void> {
  await expect(device.getText('Vamos montar o seu plano')).toBeVisible();
  await device.pressRadio('Médio');
  await device.pressButton('Começar');
}

async function deleteAccount(device: BrowserDevice): Promise<void> {
  await device.openTab('Conta');
  await device.pressButton('Excluir conta');
  await device.pressButton('Excluir minha conta');
  await device.pressButton('Excluir definitivamente');
  await expect(device.getText('Sua conta e seus dados foram excluídos.')).toBeVisible();
}

test('leads a new install through onboarding to Home with 0 of the goal', async ({ device }) => {
  await device.signIn('bia@example.com');

  await completeOnboarding(device);

  await expect(device.getText('0/30')).toBeVisible();
});

test('starts at onboarding with no prior data after the account is deleted', async ({ device }) => {
  await device.signIn(PREMIUM_LOGIN);
  await expect(device.getText('Onde focar')).toBeVisible();
  await deleteAccount(device);

  await device.signIn(PREMIUM_LOGIN);
  await completeOnboarding(device);

  await expect(device.getText('0/30')).toBeVisible();
  await expect(device.getText('Responda a primeira questão')).toBeVisible();
  await device.openTab('Conta');
  await device.pressButton('Minhas anotações');
  await expect(device.getText('Nenhuma anotação ainda')).toBeVisible();
});

test('signs other devices out after the account is deleted', async ({
  device,
  openDevice,
  backend,
}) => {
  const email = await backend.createAccount();
  const otherDevice = await openDevice();
  await otherDevice.signIn(email);
  await device.signIn(email);

  await deleteAccount(device);
  await otherDevice.relaunchApp();

  await expect(otherDevice.getText('Sua conta e seus dados foram excluídos.')).toBeVisible();
});
