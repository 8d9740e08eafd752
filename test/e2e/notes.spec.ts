import { expect } from '@playwright/test';

import type { BrowserDevice } from './support/browserDevice';
import { test } from './support/fixtures';
import { answerCorrectly } from './support/playerSteps';
import { startPractice } from './support/subjectSteps';

const KEYBOARD_HEIGHT = 290;

function getNoteInput({ page }: BrowserDevice) {
  return page.getByRole('textbox', { name: 'Sua anotação' });
}

test.beforeEach(async ({ device, backend }) => {
  await device.signIn(await backend.createAccount());
  await startPractice(device, 'Língua Portuguesa', 'Crase');
  await answerCorrectly(device, backend);
  await device.pressButton('Fazer anotação');
});

test('reflects adding, editing and deleting a note in the list', async ({ device }) => {
  await getNoteInput(device).fill('Não há crase antes de verbo.');
  await device.pressButton('Salvar');
  await device.getButton('Editar anotação').waitFor();
  await device.relaunchApp();
  await device.openTab('Conta');
  await device.pressButton(/^Minhas anotações/);
  await expect(device.getButton('Não há crase antes de verbo.')).toBeVisible();

  await device.pressButton('Editar anotação');
  await getNoteInput(device).fill('Nem antes de pronome pessoal.');
  await device.pressButton('Salvar');
  await expect(device.getButton('Nem antes de pronome pessoal.')).toBeVisible();

  await device.pressButton('Excluir anotação');
  await device.pressButton('Excluir');
  await expect(device.getText('Nenhuma anotação ainda')).toBeVisible();
});

test('keeps the cursor and the save button above the keyboard with 15 lines on 360x640', async ({
  device,
}) => {
  await device.page.setViewportSize({ width: 360, height: 640 - KEYBOARD_HEIGHT });
  const noteInput = getNoteInput(device);

  await noteInput.pressSequentially(`${'a\n'.repeat(14)}a`);

  const heightBelowViewport = await noteInput.evaluate(
    (input) => input.scrollHeight - input.scrollTop - input.clientHeight,
  );
  // Only the input's bottom padding and the last line's leading are scrolled out.
  expect(heightBelowViewport).toBeLessThan(16);
  await expect(noteInput).toBeInViewport({ ratio: 1 });
  await expect(device.getButton('Salvar')).toBeInViewport({ ratio: 1 });
});

test('saves a note of 15 lines with the keyboard open on 360x640', async ({ device }) => {
  await device.page.setViewportSize({ width: 360, height: 640 - KEYBOARD_HEIGHT });
  await getNoteInput(device).pressSequentially(`${'a\n'.repeat(14)}a`);

  await device.getButton('Salvar').tap();

  await expect(device.getText('Anotação salva.')).toBeVisible();
});
