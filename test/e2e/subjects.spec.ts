import { expect } from '@playwright/test';

import { annulQuestion, importSubject } from './support/contentSteps';
import { test } from './support/fixtures';
import { answerCorrectly, openNextQuestion } from './support/playerSteps';
import {
  downloadSubject,
  findSubjectCard,
  openSubject,
  startPractice,
  syncNow,
} from './support/subjectSteps';

test('sends three answers given after an offline restart to a second device', async ({
  device,
  openDevice,
  backend,
}) => {
  await importSubject(backend, { Protocolo: 3 });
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
  await importSubject(backend, { Protocolo: 1 });
  await device.signIn(await backend.createAccount());
  await downloadSubject(device, 'Arquivologia');

  await annulQuestion(backend, 'Item 1.');
  await syncNow(device);

  await device.setAirplaneMode(true);
  await startPractice(device, 'Arquivologia');
  await expect(device.getText('Anulada')).toBeVisible();
});

test('lists a newly imported subject without an app update', async ({ device, backend }) => {
  await device.signIn(await backend.createAccount());

  await importSubject(backend, { Protocolo: 1 });
  await syncNow(device);

  await expect(await findSubjectCard(device, 'Arquivologia')).toContainText(
    '1 questão · 1 assunto',
  );
});
