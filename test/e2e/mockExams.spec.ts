import { writeFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import type { BrowserDevice } from './support/browserDevice';
import { test } from './support/fixtures';
import type { Backend } from './support/startBackend';
import { downloadSubject, startPractice, syncNow } from './support/subjectSteps';

/** Imports the subject Arquivologia, with one question per entry of `topicNames`. Every key is Certo. */
async function importQuestions(backend: Backend, topicNames: string[]): Promise<void> {
  const filePath = test.info().outputPath('questions.csv');
  const header = 'subject,topic,board,year,exam_name,level,stem,answer_key';
  const rows = topicNames.map(
    (topicName, index) =>
      `Arquivologia,${topicName},Banca Sul,2025,Técnico,middle,Item ${index + 1}.,Certo`,
  );
  await writeFile(filePath, [header, ...rows].join('\n'));
  await backend.runAdminCommand('import-questions', filePath);
}

/** Ends in the builder, with Arquivologia selected. */
async function openBuilder(device: BrowserDevice): Promise<void> {
  await device.openTab('Simulados');
  await device.pressButton('Novo simulado');
  await device.page.getByLabel(/^Matérias: /).click();
  await device.page.getByRole('dialog').getByLabel('Arquivologia', { exact: true }).click();
  await device.page.keyboard.press('Escape');
}

test('offers the 40 available questions when 100 are requested', async ({ device, backend }) => {
  await importQuestions(backend, Array(40).fill('Protocolo'));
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
  await importQuestions(backend, Array(5).fill('Protocolo'));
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
  await importQuestions(backend, ['Microfilmagem', ...Array(20).fill('Protocolo')]);
  await device.signIn(await backend.createAccount({ isPremium: true }));
  await downloadSubject(device, 'Arquivologia');
  const question = await backend.database
    .selectFrom('questions')
    .select('id')
    .where('stem', '=', 'Item 1.')
    .executeTakeFirstOrThrow();

  await backend.runAdminCommand('annul-question', question.id);
  await syncNow(device);

  await openBuilder(device);
  await expect(device.getText('20 questões com estes filtros')).toBeVisible();
  await device.pressButton('Voltar');
  await startPractice(device, 'Arquivologia', 'Microfilmagem');
  await expect(device.getText('Anulada')).toBeVisible();
});
