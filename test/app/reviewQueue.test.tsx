import { screen } from '@testing-library/react-native';

import { buildQuestions } from '../builders/contentBuilders';
import { createAppFixture, type AppFixture } from './support/appFixture';
import { pressButton } from './support/interactions';
import { answerCorrectly, answerWrongly, finishSession } from './support/playerSteps';
import { recordAnswers, refreshScreen } from './support/studySteps';

/** The user is premium with a daily goal of 5, and the answers are dated 11 January. */
async function createFixtureWithWrongAnswers(answerCount: number): Promise<AppFixture> {
  const questions = buildQuestions(answerCount);
  const app = await createAppFixture({ questions, isPremium: true, profile: { dailyGoal: 5 } });
  await recordAnswers(app.device, questions, 'B');
  return app;
}

async function openQueueOnDate(app: AppFixture, date: string): Promise<void> {
  app.clock.setTime(`${date}T18:00:00-03:00`);
  await app.launchApp();
  await pressButton(/para hoje|Revisões em dia/);
  await screen.findByText('Próximos 7 dias');
}

it('has nothing due on the day of a wrong answer', async () => {
  const app = await createFixtureWithWrongAnswers(1);

  await openQueueOnDate(app, '2027-01-11');

  expect(screen.getByRole('heading', { name: 'Revisões em dia' })).toBeOnTheScreen();
});

it('leads to the subjects when nothing is due', async () => {
  await openQueueOnDate(await createFixtureWithWrongAnswers(1), '2027-01-11');

  await pressButton('Resolver questões novas');

  expect(await screen.findByRole('heading', { name: 'Matérias' })).toBeOnTheScreen();
});

it('includes a question on the day after a wrong answer', async () => {
  const app = await createFixtureWithWrongAnswers(1);

  await openQueueOnDate(app, '2027-01-12');

  expect(screen.getByText('1 questão para hoje')).toBeOnTheScreen();
});

it('schedules a question 3 days after its first correct review', async () => {
  await openQueueOnDate(await createFixtureWithWrongAnswers(1), '2027-01-12');

  await pressButton('Revisar 1 questão');
  await answerCorrectly();
  await finishSession();

  expect(await screen.findByLabelText('15 de jan.: 1 questão')).toBeOnTheScreen();
  expect(await screen.findByRole('heading', { name: 'Revisões em dia' })).toBeOnTheScreen();
});

it('schedules a question for the day after a wrong review', async () => {
  await openQueueOnDate(await createFixtureWithWrongAnswers(1), '2027-01-12');

  await pressButton('Revisar 1 questão');
  await answerWrongly();
  await finishSession();

  expect(await screen.findByLabelText('13 de jan.: 1 questão')).toBeOnTheScreen();
});

it('limits a session to the daily goal', async () => {
  await openQueueOnDate(await createFixtureWithWrongAnswers(7), '2027-01-12');

  await pressButton('Revisar 5 questões');

  expect(await screen.findByText('Questão 1 de 5')).toBeOnTheScreen();
});

it('puts a wrong answer before a correct one that is more overdue', async () => {
  const app = await createAppFixture({ isPremium: true });
  await recordAnswers(app.device, buildQuestions(1), 'A');
  app.clock.advanceTime({ days: 4 });
  await recordAnswers(app.device, buildQuestions(1, { firstNumber: 2 }), 'B');
  await openQueueOnDate(app, '2027-01-16');

  await pressButton('Revisar 2 questões');

  expect(await screen.findByText('Enunciado 2 de crase.')).toBeOnTheScreen();
});

it('shows the counts of the next 7 days', async () => {
  const app = await createAppFixture({ isPremium: true });
  await recordAnswers(app.device, buildQuestions(2), 'B');
  await recordAnswers(app.device, buildQuestions(1, { firstNumber: 3 }), 'A');

  await openQueueOnDate(app, '2027-01-11');

  expect(screen.getAllByRole('img').map((bar) => bar.props['aria-label'])).toEqual([
    '12 de jan.: 2 questões',
    '13 de jan.: Nenhuma questão',
    '14 de jan.: 1 questão',
    '15 de jan.: Nenhuma questão',
    '16 de jan.: Nenhuma questão',
    '17 de jan.: Nenhuma questão',
    '18 de jan.: Nenhuma questão',
  ]);
});

it('includes the wrong answers that a user gave before upgrading', async () => {
  const app = await createAppFixture({ isPremium: false });
  await recordAnswers(app.device, buildQuestions(2), 'B');
  app.server.entitlements.grantPremium(app.userId);

  await openQueueOnDate(app, '2027-01-12');

  expect(screen.getByText('2 questões para hoje')).toBeOnTheScreen();
});

it('removes an annulled question after a sync', async () => {
  const app = await createFixtureWithWrongAnswers(2);
  await openQueueOnDate(app, '2027-01-12');

  app.server.content.annulQuestion('crase-1');
  refreshScreen();

  expect(await screen.findByText('1 questão para hoje')).toBeOnTheScreen();
});

it('reviews a downloaded subject offline', async () => {
  const app = await createFixtureWithWrongAnswers(1);
  await app.device.getUserData().content.startDownload('portugues');
  app.setAirplaneMode(true);
  await openQueueOnDate(app, '2027-01-12');

  await pressButton('Revisar 1 questão');

  expect(await screen.findByText('Enunciado 1 de crase.')).toBeOnTheScreen();
});
