import { screen } from '@testing-library/react-native';

import { buildQuestion, buildQuestions } from '../builders/contentBuilders';
import { createAppFixture, type AppFixture } from './support/appFixture';
import { openTab, pressButton } from './support/interactions';
import { recordAnswers } from './support/studySteps';

const PORTUGUESE_QUESTIONS = buildQuestions(5);
const MATH_QUESTIONS = buildQuestions(5, {
  subjectId: 'matematica',
  topicId: 'juros',
  boardId: 'ipe',
  boardName: 'Fundação Ipê',
});

async function createStatisticsFixture(): Promise<AppFixture> {
  const questions = [...PORTUGUESE_QUESTIONS, ...MATH_QUESTIONS];
  const app = await createAppFixture({ questions, profile: { dailyGoal: 5 } });
  app.server.content.publishSubject({
    id: 'matematica',
    name: 'Matemática',
    topicNames: { juros: 'Juros' },
  });
  return app;
}

async function openStatistics(app: AppFixture): Promise<void> {
  await app.launchApp();
  await openTab('Desempenho');
}

it('prompts for a first question when there are no attempts', async () => {
  await openStatistics(await createStatisticsFixture());

  expect(await screen.findByText('Responda a sua primeira questão')).toBeOnTheScreen();
});

describe('with 5 correct Portuguese answers, and 2 correct and 3 wrong math answers', () => {
  beforeEach(async () => {
    const app = await createStatisticsFixture();
    await recordAnswers(app.device, PORTUGUESE_QUESTIONS, 'A', 60);
    await recordAnswers(app.device, MATH_QUESTIONS.slice(0, 2), 'A', 90);
    await recordAnswers(app.device, MATH_QUESTIONS.slice(2), 'B', 90);
    await openStatistics(app);
  });

  it('shows the totals', async () => {
    expect(await screen.findByLabelText('Respostas: 10')).toBeOnTheScreen();
    expect(screen.getByLabelText('Acertos: 70%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Por questão: 1:15')).toBeOnTheScreen();
  });

  it('shows the accuracy of each subject', async () => {
    expect(await screen.findByLabelText('Matemática: 40% de acertos')).toBeOnTheScreen();
    expect(screen.getByLabelText('Língua Portuguesa: 100% de acertos')).toBeOnTheScreen();
  });

  it('shows the attempt count and accuracy of each board', async () => {
    expect(
      await screen.findByLabelText('Fundação Ipê: 5 respostas, 40% de acertos'),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Instituto Aurora: 5 respostas, 100% de acertos'),
    ).toBeOnTheScreen();
  });

  it('starts practice on the topic with low accuracy', async () => {
    await pressButton('Praticar Juros');

    expect(await screen.findByText(/^Enunciado \d de juros/)).toBeOnTheScreen();
  });
});

describe('accuracy minimum', () => {
  it.each([
    { wrongCount: 4, expectedAccuracy: /—/ },
    { wrongCount: 5, expectedAccuracy: /0%/ },
  ])(
    'shows $expectedAccuracy after $wrongCount wrong answers',
    async ({ wrongCount, expectedAccuracy }) => {
      const app = await createStatisticsFixture();
      await recordAnswers(app.device, PORTUGUESE_QUESTIONS.slice(0, wrongCount), 'B');

      await openStatistics(app);

      expect(await screen.findByLabelText(/^Acertos: /)).toHaveTextContent(expectedAccuracy);
      expect(screen.getByLabelText(/^Língua Portuguesa: /)).toHaveTextContent(expectedAccuracy);
      expect(screen.getByLabelText(/^Instituto Aurora: /)).toHaveTextContent(expectedAccuracy);
    },
  );
});

describe('with a goal of 5, and 4 answers 30 days ago, 5 answers 29 days ago and 2 today', () => {
  beforeEach(async () => {
    const app = await createStatisticsFixture();
    await recordAnswers(app.device, PORTUGUESE_QUESTIONS.slice(0, 4), 'A');
    app.clock.advanceTime({ days: 1 });
    await recordAnswers(app.device, PORTUGUESE_QUESTIONS, 'A');
    app.clock.advanceTime({ days: 29 });
    await recordAnswers(app.device, PORTUGUESE_QUESTIONS.slice(0, 2), 'A');
    await openStatistics(app);
  });

  it('summarizes only the last 30 days', async () => {
    expect(await screen.findByText('7 respostas · meta batida em 1 dia')).toBeOnTheScreen();
  });

  it('describes the chart to screen readers', async () => {
    const name = 'Gráfico de respostas por dia. Hoje: 2. Melhor dia: 5. Meta diária: 5.';

    expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
  });
});

describe('with 12 boards', () => {
  beforeEach(async () => {
    const questions = Array.from({ length: 12 }, (_value, index) =>
      buildQuestion({ id: `q${index}`, boardId: `board${index}`, boardName: `Banca ${index}` }),
    );
    const app = await createAppFixture({ questions });
    await recordAnswers(app.device, questions, 'A');
    await openStatistics(app);
  });

  it('lists 10 at first', async () => {
    expect(await screen.findAllByText(/^Banca \d+$/)).toHaveLength(10);
  });

  it('lists all on request', async () => {
    await pressButton('Ver as 12 bancas');

    expect(screen.getAllByText(/^Banca \d+$/)).toHaveLength(12);
  });
});

it('shows the figures of another device without fetching any question', async () => {
  const app = await createStatisticsFixture();
  const otherDevice = await app.launchHeadlessDevice();
  await recordAnswers(otherDevice, MATH_QUESTIONS.slice(0, 4), 'A');
  await recordAnswers(otherDevice, MATH_QUESTIONS.slice(4), 'B');
  await otherDevice.getUserData().sync.syncNow();

  await openStatistics(app);

  expect(await screen.findByLabelText('Matemática: 80% de acertos')).toBeOnTheScreen();
  expect(screen.getByLabelText('Fundação Ipê: 5 respostas, 80% de acertos')).toBeOnTheScreen();
  expect(app.server.listRequests('GET /chunks')).toEqual([]);
});
