import { screen } from '@testing-library/react-native';

import type { PracticeSource } from '../../src/domain/practiceSession';
import { buildQuestions } from '../builders/contentBuilders';
import { createAppFixture, startApp } from './support/appFixture';
import { pressButton } from './support/interactions';
import { setAppState } from './support/platformEvents';
import { answerCorrectly } from './support/playerSteps';
import { recordAnswers, refreshScreen } from './support/studySteps';

const TOPIC_SOURCE: PracticeSource = {
  kind: 'subject',
  subjectId: 'portugues',
  topicIds: ['crase'],
};

describe('header', () => {
  it.each([
    { displayName: 'Marina', expectedGreeting: 'Olá, Marina' },
    { displayName: '', expectedGreeting: 'Olá!' },
  ])('greets displayName "$displayName"', async ({ displayName, expectedGreeting }) => {
    await startApp({ profile: { displayName } });

    expect(screen.getByRole('heading', { name: expectedGreeting })).toBeOnTheScreen();
  });

  it.each([
    { examDate: '2027-03-10', expectedText: 'Faltam 58 dias para a sua prova' },
    { examDate: '2027-01-12', expectedText: 'A sua prova é amanhã' },
    { examDate: '2027-01-11', expectedText: 'É hoje. Boa prova!' },
    { examDate: '2027-01-10', expectedText: 'A prova passou. Marque a próxima em Conta.' },
    { examDate: null, expectedText: 'Bons estudos!' },
  ])('describes examDate $examDate on 2027-01-11', async ({ examDate, expectedText }) => {
    await startApp({ profile: { examDate } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('daily goal', () => {
  async function startWithAnswers({
    answerCount,
    dailyGoal,
  }: {
    answerCount: number;
    dailyGoal: number;
  }) {
    const questions = buildQuestions(answerCount);
    const app = await createAppFixture({ questions, profile: { dailyGoal } });
    await recordAnswers(app.device, questions, 'A');
    await app.launchApp();
    return app;
  }

  it('shows the count of today against the goal', async () => {
    await startWithAnswers({ answerCount: 2, dailyGoal: 30 });

    expect(screen.getByText('2/30')).toBeOnTheScreen();
    expect(screen.getByText('Faltam 28 questões')).toBeOnTheScreen();
  });

  it.each([5, 6])('reports a goal of 5 as reached after %i answers', async (answerCount) => {
    await startWithAnswers({ answerCount, dailyGoal: 5 });

    expect(screen.getByText('Meta batida. Parabéns!')).toBeOnTheScreen();
  });

  it('resets the count at midnight while Home is open', async () => {
    const app = await startWithAnswers({ answerCount: 2, dailyGoal: 30 });

    app.clock.setTime('2027-01-12T00:00:00-03:00');

    expect(await screen.findByText('0/30')).toBeOnTheScreen();
  });

  it('resets the count immediately on returning to the foreground the next day', async () => {
    const app = await startWithAnswers({ answerCount: 2, dailyGoal: 30 });
    setAppState('background');
    app.clock.advanceTime({ days: 1 });

    setAppState('active');

    expect(screen.getByText('0/30')).toBeOnTheScreen();
  });

  it('counts the answers of another device after a pull to refresh', async () => {
    const app = await startApp({ profile: { dailyGoal: 30 } });
    await screen.findByText('Salvo');
    const otherDevice = await app.launchHeadlessDevice();
    await recordAnswers(otherDevice, buildQuestions(3), 'A');
    await otherDevice.getUserData().sync.syncNow();

    refreshScreen();

    expect(await screen.findByText('3/30')).toBeOnTheScreen();
  });
});

describe('practice card', () => {
  /** The session has three questions and is on the second. */
  async function startWithSession(source: PracticeSource) {
    const app = await createAppFixture({ profile: { dailyGoal: 30 } });
    const { practiceSessions } = app.device.getUserData();
    const sessionId = await practiceSessions.startSession(source, buildQuestions(3));
    await practiceSessions.setCurrentIndex(sessionId, 1);
    await app.launchApp();
  }

  it('takes a new user to the subjects', async () => {
    await startApp();

    await pressButton('Responda a primeira questão');

    expect(await screen.findByRole('heading', { name: 'Matérias' })).toBeOnTheScreen();
  });

  it('offers more practice to a user with answers and no unfinished session', async () => {
    const app = await createAppFixture();
    await recordAnswers(app.device, buildQuestions(1), 'A');

    await app.launchApp();

    expect(screen.getByRole('button', { name: 'Resolver questões' })).toBeOnTheScreen();
  });

  it.each<[PracticeSource, string, string]>([
    [TOPIC_SOURCE, 'Continuar: Crase', 'Língua Portuguesa · 2 de 3'],
    [
      { ...TOPIC_SOURCE, topicIds: [] },
      'Continuar: Língua Portuguesa',
      'Todos os assuntos · 2 de 3',
    ],
    [
      { ...TOPIC_SOURCE, topicIds: ['crase', 'regencia'] },
      'Continuar: Língua Portuguesa',
      '2 assuntos · 2 de 3',
    ],
    [{ kind: 'errorNotebook' }, 'Continuar: Revisão', 'Questões que você errou · 2 de 3'],
    [{ kind: 'reviewQueue' }, 'Continuar: Revisão', 'Revisão espaçada · 2 de 3'],
    [{ kind: 'search', query: 'acento grave' }, 'Continuar: “acento grave”', 'Busca · 2 de 3'],
  ])('describes a session with source %j', async (source, expectedTitle, expectedSubtitle) => {
    await startWithSession(source);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByText(expectedSubtitle)).toBeOnTheScreen();
  });

  it('resumes the session at its current question', async () => {
    await startWithSession(TOPIC_SOURCE);

    await pressButton('Continuar: Crase');

    expect(await screen.findByText('Enunciado 2 de crase.')).toBeOnTheScreen();
  });

  it('counts an answer of the resumed session on returning from the player', async () => {
    await startWithSession(TOPIC_SOURCE);
    await pressButton('Continuar: Crase');
    await answerCorrectly();

    await pressButton('Fechar');

    expect(await screen.findByText('1/30')).toBeOnTheScreen();
  });
});

describe('due reviews', () => {
  async function startWithTwoDueCards({ isPremium }: { isPremium: boolean }) {
    const app = await createAppFixture({ isPremium });
    await recordAnswers(app.device, buildQuestions(2), 'B');
    app.clock.advanceTime({ days: 1 });
    await app.launchApp();
  }

  it('shows the count to a premium user', async () => {
    await startWithTwoDueCards({ isPremium: true });

    expect(screen.getByText('2 revisões para hoje')).toBeOnTheScreen();
  });

  it('shows a Premium label instead of the count to a free user', async () => {
    await startWithTwoDueCards({ isPremium: false });

    expect(screen.getByRole('button', { name: 'Revisão espaçada' })).toHaveTextContent(/Premium/);
    expect(screen.queryByText('2 revisões para hoje')).toBeNull();
  });
});

it.each([
  { shortcut: 'Matérias', expectedHeading: 'Matérias' },
  { shortcut: 'Caderno de erros', expectedHeading: 'Caderno de erros' },
  { shortcut: 'Simulado', expectedHeading: 'Novo simulado' },
  { shortcut: 'Desempenho', expectedHeading: 'Desempenho' },
])('opens the screen of the $shortcut shortcut', async ({ shortcut, expectedHeading }) => {
  await startApp({ isPremium: true });

  await pressButton(shortcut);

  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

describe('focus topics', () => {
  async function startWithWrongAnswers(answerCount: number) {
    const questions = [...buildQuestions(6), ...buildQuestions(3, { topicId: 'regencia' })];
    const app = await createAppFixture({ questions });
    await recordAnswers(app.device, buildQuestions(answerCount), 'B');
    await app.launchApp();
    return app;
  }

  it('omits a topic with fewer than 5 attempts', async () => {
    await startWithWrongAnswers(4);

    expect(screen.queryByText('Onde focar')).toBeNull();
  });

  it('starts practice on the questions of the topic in one press', async () => {
    await startWithWrongAnswers(5);

    await pressButton('Praticar Crase');

    expect(await screen.findByText('Questão 1 de 6')).toBeOnTheScreen();
  });

  it('shows a connection error offline when the topic is not stored', async () => {
    const app = await startWithWrongAnswers(5);
    app.setAirplaneMode(true);

    await pressButton('Praticar Crase');

    expect(await screen.findByText(/Confira a internet e tente de novo/)).toBeOnTheScreen();
  });
});
