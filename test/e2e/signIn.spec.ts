import { expect } from '@playwright/test';

import { test } from './support/fixtures';

async function requestCode(device, email) {
  await device.pressButton('Entrar com e-mail');
  await device.page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await device.pressButton('Enviar código');
}

test('restores the code screen after a restart without a second e-mail', async ({
  device,
  backend,
}) => {
  await requestCode(device, 'ana@example.com');
  await expect(device.getText('Confira o seu e-mail')).toBeVisible();

  await device.relaunchApp();

  await expect(device.getText('Confira o seu e-mail')).toBeVisible();
  expect(backend.inbox.listEmails('ana@example.com')).toHaveLength(1);
});

test('sends the code on an immediate retry after an SMTP failure', async ({ device, backend }) => {
  backend.inbox.setRejecting(true);
  await requestCode(device, 'ana@example.com');
  await expect(device.getText('Não conseguimos enviar o e-mail. Tente de novo.')).toBeVisible();
  backend.inbox.setRejecting(false);

  await device.pressButton('Enviar código');

  await expect(device.getText('Confira o seu e-mail')).toBeVisible();
});
