import { expect } from '@playwright/test';

import type { BrowserDevice } from './support/browserDevice';
import { test } from './support/fixtures';
import {
  answerCorrectly,
  answerWrongly,
  getCurrentQuestionId,
  openNextQuestion,
} from './support/playerSteps';
import { startPractice, syncNow } from './support/subjectSteps';

/** Goes from the player that `startPractice` opened to Home. */
async function returnHome(device: BrowserDevice): Promise<void> {
  await device.pressButton('Fechar');
  await device.pressButton('Voltar');
  await device.openTab('Início');
}

test('keeps a wrongly answered question in the error notebook until it is answered correctly', async ({
  device,
  backend,
}) => {
  await device.signIn(await backend.createAccount());
  await startPractice(device, 'Língua Portuguesa', 'Crase');
  const questionId = await answerWrongly(device, backend);
  await returnHome(device);

  await device.pressButton('Caderno de erros');
  await expect(device.getButton(/^Língua Portuguesa · Crase 1 erro/)).toBeVisible();
  await device.pressButton('Revisar 1 questão');
  expect(await getCurrentQuestionId(device)).toBe(questionId);
  await answerCorrectly(device, backend);
  await device.pressButton('Fechar');

  await expect(device.getText('Parabéns, caderno limpo!')).toBeVisible();
});

test('schedules a wrong answer for the next day, and its correct review 3 days later', async ({
  device,
  backend,
}) => {
  await device.page.clock.setSystemTime('2026-03-10T12:00:00-03:00');
  await device.signIn(await backend.createAccount({ isPremium: true }));
  await startPractice(device, 'Língua Portuguesa', 'Crase');
  const questionId = await answerWrongly(device, backend);
  await returnHome(device);
  await expect(device.getText('Revisões em dia')).toBeVisible();

  await device.page.clock.setSystemTime('2026-03-11T12:00:00-03:00');
  await device.pressButton(/^1 revisão para hoje/);
  await device.pressButton('Revisar 1 questão');
  expect(await getCurrentQuestionId(device)).toBe(questionId);
  await answerCorrectly(device, backend);
  await device.pressButton('Fechar');

  await expect(device.page.getByRole('img', { name: '14 de mar.: 1 questão' })).toBeVisible();
});

test('shows the same figures on a second device with no download', async ({
  device,
  openDevice,
  backend,
}) => {
  const email = await backend.createAccount();
  await device.signIn(email);
  await startPractice(device, 'Língua Portuguesa', 'Crase');
  for (const answerQuestion of [
    answerCorrectly,
    answerCorrectly,
    answerCorrectly,
    answerWrongly,
    answerWrongly,
  ]) {
    await answerQuestion(device, backend);
    await openNextQuestion(device);
  }
  await returnHome(device);
  await syncNow(device);

  const secondDevice = await openDevice();
  await secondDevice.signIn(email);

  for (const { page, getButton, getText, openTab, pressButton } of [device, secondDevice]) {
    await openTab('Desempenho');
    await expect(page.getByLabel('Língua Portuguesa: 60% de acertos')).toBeVisible();
    await openTab('Início');
    await expect(getText('5/30')).toBeVisible();
    await pressButton('Caderno de erros');
    await expect(getButton('Revisar 2 questões')).toBeVisible();
  }
});
