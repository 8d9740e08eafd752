import { writeFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { answerCorrectly, openNextQuestion } from './support/playerSteps';
import type { Backend } from './support/startBackend';
import {
  downloadSubject,
  findSubjectCard,
  openSubject,
  startPractice,
  syncNow,
} from './support/subjectSteps';

/** Imports the subject Arquivologia, with one Certo/Errado question per stem. */
async function importSubject(backend: Backend, stems: string[]): Promise<void> {
  const filePath = test.info().outputPath('questions.csv');
  const header = 'subject,topic,board,year,exam_name,level,stem,answer_key';
  const rows = stems.map(
    (stem) => `Arquivologia,Protocolo,Banca Sul,2025,Técnico,middle,${stem},Certo`,
  );
  await writeFile(filePath, [header, ...rows].join('\n'));
  await backend.runAdminCommand('import-questions', filePath);
}

test('sends three answers given after an offline restart to a second device', async ({
  device,
  openDevice,
  backend,
}) => {
  await importSubject(backend, ['Primeiro item.', 'Segundo item.', 'Terceiro item.']);
  const email = await backend.createAccount();
  await device.signIn(email);
  await downloadSubject(device, 'Arquivologia');
  await device.setAirplaneMode(true);
  await device.relaunchApp();
  await startPractice(device, 'Arquivologia', 'Protocolo');
  await answerCorrectly(device, backend);
  await openNextQuestion(device);
  await answerCorrectly(device, backend);
  await openNextQuestion(device);
  await answerCorrectly(device, backend);

  await device.setAirplaneMode(false);

  await expect
    .poll(() =>
      backend.database
        .selectFrom('attempts')
        .innerJoin('profiles', 'profiles.id', 'user_id')
        .select('attempts.id')
        .where('email', '=', email)
        .execute(),
    )
    .toHaveLength(3);
  const secondDevice = await openDevice();
  await secondDevice.signIn(email);
  await openSubject(secondDevice, 'Arquivologia');
  await expect(secondDevice.getText('3 de 3 respondidas')).toBeVisible();
});

test('shows the badge of a question that the operator annulled after a sync', async ({
  device,
  backend,
}) => {
  await importSubject(backend, ['Item a anular.']);
  await device.signIn(await backend.createAccount());
  await downloadSubject(device, 'Arquivologia');
  const question = await backend.database
    .selectFrom('questions')
    .select('id')
    .where('stem', '=', 'Item a anular.')
    .executeTakeFirstOrThrow();

  await backend.runAdminCommand('annul-question', question.id);
  await syncNow(device);

  await device.setAirplaneMode(true);
  await startPractice(device, 'Arquivologia');
  await expect(device.getText('Anulada')).toBeVisible();
});

test('lists a newly imported subject without an app update', async ({ device, backend }) => {
  await device.signIn(await backend.createAccount());

  await importSubject(backend, ['Primeiro item.']);
  await syncNow(device);

  await expect(await findSubjectCard(device, 'Arquivologia')).toContainText(
    '1 questão · 1 assunto',
  );
});
