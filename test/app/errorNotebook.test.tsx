import { screen } from '@testing-library/react-native';

import type { OptionKey } from '@certame/contract';

import { buildQuestions } from '../builders/contentBuilders';
import { buildAttempt, buildSyncedChanges } from '../builders/progressBuilders';
import { createAppFixture, type AppFixture } from './support/appFixture';
import { pressButton, selectDropdownItem, waitForTextRemoval } from './support/interactions';
import { answerCorrectly, answerWrongly, finishSession } from './support/playerSteps';
import { recordAnswers, refreshScreen } from './support/studySteps';

const EMPTY_NOTEBOOK_TITLE = 'Parabéns, caderno limpo!';
const MATH_TOPIC = { subjectId: 'matematica', topicId: 'juros' };

async function openNotebook(app: AppFixture): Promise<void> {
  await app.launchApp();
  await pressButton('Caderno de erros');
}

/** Resolves to the stems of the mounted rows, once every one has loaded. */
async function listStems(): Promise<string[]> {
  await screen.findAllByText(/^Enunciado/);
  await waitForTextRemoval('Carregando…');
  return screen.getAllByText(/^Enunciado/).map((stem) => stem.props.children);
}

it('congratulates a user with no wrong answers', async () => {
  const app = await createAppFixture();
  await recordAnswers(app.device, buildQuestions(3), 'A');

  await openNotebook(app);

  expect(await screen.findByText(EMPTY_NOTEBOOK_TITLE)).toBeOnTheScreen();
});

it('lists a question after it is answered wrongly in the player', async () => {
  const app = await createAppFixture();
  await app.device
    .getUserData()
    .practiceSessions.startSession(
      { kind: 'subject', subjectId: 'portugues', topicIds: ['crase'] },
      buildQuestions(3),
    );
  await app.launchApp();
  await pressButton('Continuar: Crase');
  await answerWrongly();
  await pressButton('Fechar');

  await pressButton('Caderno de erros');

  expect(await listStems()).toEqual(['Enunciado 1 de crase.']);
});

describe('with one wrong answer', () => {
  beforeEach(async () => {
    const app = await createAppFixture();
    await recordAnswers(app.device, buildQuestions(1), 'B');
    await openNotebook(app);
  });

  it('removes the question after a correct answer in a review', async () => {
    await pressButton('Revisar 1 questão');
    await answerCorrectly();
    await finishSession();

    expect(await screen.findByText(EMPTY_NOTEBOOK_TITLE)).toBeOnTheScreen();
  });

  it('increments the wrong count after a wrong answer in a review', async () => {
    await pressButton('Revisar 1 questão');
    await answerWrongly();
    await finishSession();

    expect(await screen.findByText('2 erros')).toBeOnTheScreen();
  });

  it('opens the question of a pressed row', async () => {
    await pressButton('Enunciado 1 de crase.');

    expect(await screen.findByTestId('stem-crase-1')).toBeOnTheScreen();
  });
});

it('orders questions by wrong count, then by recency', async () => {
  const app = await createAppFixture();
  for (const firstNumber of [2, 2, 1, 3]) {
    await recordAnswers(app.device, buildQuestions(1, { firstNumber }), 'B');
    app.clock.advanceTime({ minutes: 1 });
  }

  await openNotebook(app);

  expect(await listStems()).toEqual([
    'Enunciado 2 de crase.',
    'Enunciado 3 de crase.',
    'Enunciado 1 de crase.',
  ]);
});

describe('filters', () => {
  beforeEach(async () => {
    const questions = [
      ...buildQuestions(1),
      ...buildQuestions(1, { ...MATH_TOPIC, boardId: 'ipe', boardName: 'Fundação Ipê' }),
    ];
    const app = await createAppFixture({ questions });
    await recordAnswers(app.device, questions, 'B');
    await openNotebook(app);
  });

  it('lists only the selected subject', async () => {
    await selectDropdownItem('Matéria', 'Língua Portuguesa');

    expect(await listStems()).toEqual(['Enunciado 1 de crase.']);
  });

  it('lists only the selected board', async () => {
    await selectDropdownItem('Banca', 'Fundação Ipê');

    expect(await listStems()).toEqual(['Enunciado 1 de juros.']);
  });

  it('lists every board again after the board is cleared', async () => {
    await selectDropdownItem('Banca', 'Fundação Ipê');

    await selectDropdownItem('Banca', 'Todas as bancas');

    expect(await listStems()).toHaveLength(2);
  });

  it('reviews only the matching questions', async () => {
    await selectDropdownItem('Banca', 'Fundação Ipê');

    await pressButton('Revisar 1 questão');

    expect(await screen.findByTestId('stem-juros-1')).toBeOnTheScreen();
    expect(screen.getByText('Questão 1 de 1')).toBeOnTheScreen();
  });

  it('offers to clear filters that match nothing', async () => {
    await selectDropdownItem('Matéria', 'Língua Portuguesa');
    await selectDropdownItem('Banca', 'Fundação Ipê');

    await pressButton('Limpar filtros');

    expect(await listStems()).toHaveLength(2);
  });
});

describe('after the operator corrects a key from B to C', () => {
  async function openNotebookWithAnswer(chosen: OptionKey): Promise<AppFixture> {
    const questions = buildQuestions(1, { answerKey: 'B' });
    const app = await createAppFixture({ questions });
    await recordAnswers(app.device, questions, chosen);
    await openNotebook(app);
    return app;
  }

  it('removes the question of a user who chose C', async () => {
    const app = await openNotebookWithAnswer('C');
    await screen.findByText('Enunciado 1 de crase.');

    app.server.content.updateQuestion('crase-1', { answerKey: 'C' });
    refreshScreen();

    expect(await screen.findByText(EMPTY_NOTEBOOK_TITLE)).toBeOnTheScreen();
  });

  it('adds the question of a user who chose B', async () => {
    const app = await openNotebookWithAnswer('B');
    await screen.findByText(EMPTY_NOTEBOOK_TITLE);

    app.server.content.updateQuestion('crase-1', { answerKey: 'C' });
    refreshScreen();

    expect(await listStems()).toEqual(['Enunciado 1 de crase.']);
  });
});

describe('offline, with 3 Portuguese and 2 math errors', () => {
  let app: AppFixture;

  beforeEach(async () => {
    const questions = [...buildQuestions(3), ...buildQuestions(2, MATH_TOPIC)];
    app = await createAppFixture({ questions });
    await recordAnswers(app.device, questions, 'B');
  });

  it('reviews only the downloaded subject', async () => {
    await app.device.getUserData().content.startDownload('matematica');
    app.setAirplaneMode(true);
    await openNotebook(app);

    await pressButton('Revisar 2 questões');

    expect(await screen.findByTestId('stem-juros-1')).toBeOnTheScreen();
    expect(screen.getByText('Questão 1 de 2')).toBeOnTheScreen();
  });

  it('counts only the downloaded subject when the device is connected but the API is unreachable', async () => {
    await app.device.getUserData().content.startDownload('matematica');
    app.server.injectFault({ type: 'unreachable' });

    await openNotebook(app);

    expect(await screen.findByText('Revisar 2 questões')).toBeOnTheScreen();
  });

  it('disables the review and asks for a connection when no subject is downloaded', async () => {
    app.setAirplaneMode(true);

    await openNotebook(app);

    expect(await screen.findByText(/Conecte-se para revisar/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Revisar' })).toBeDisabled();
  });

  it('counts every question again after reconnecting', async () => {
    app.setAirplaneMode(true);
    await openNotebook(app);
    await screen.findByText(/Conecte-se para revisar/);

    app.setAirplaneMode(false);

    expect(await screen.findByText('Revisar 5 questões')).toBeOnTheScreen();
  });
});

describe('with 5,000 errors', () => {
  let app: AppFixture;

  beforeEach(async () => {
    // Numbers of equal length sort in publication order, so the first rows share one chunk.
    const questions = buildQuestions(5_000, { firstNumber: 1_000 });
    const attempts = questions.map(({ id }) => buildAttempt({ questionId: id, correct: false }));
    app = await createAppFixture({ questions });
    await app.device.getUserData().progress.mergeSyncedChanges(buildSyncedChanges(attempts));
    await openNotebook(app);
  });

  it('mounts only the rows near the viewport', async () => {
    expect((await listStems()).length).toBeLessThan(25);
  });

  it('fetches the 10 index chunks and only 1 of the 200 question chunks', async () => {
    await listStems();

    const requests = app.server.listRequests('GET /chunks');
    expect(requests.flatMap(({ query }) => query.hashes?.split(','))).toHaveLength(11);
  });

  it('starts a session of the size that the button states', async () => {
    await pressButton('Revisar 200 questões');

    expect(await screen.findByText('Questão 1 de 200')).toBeOnTheScreen();
  });
});
