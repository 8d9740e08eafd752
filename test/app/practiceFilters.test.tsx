import { fireEvent, screen } from '@testing-library/react-native';

import type { PracticeFilters } from '../../src/data/preferences/preferenceRepository';
import { buildQuestion, buildQuestions } from '../builders/contentBuilders';
import { createAppFixture, startApp, type AppFixture } from './support/appFixture';
import { pressButton, pressRadio, selectDropdownItem } from './support/interactions';
import { answerCorrectly } from './support/playerSteps';
import { recordAnswers } from './support/studySteps';
import { openFilters, startPractice } from './support/subjectSteps';

const QUESTIONS = [
  buildQuestion({ id: 'q1', year: 2020 }),
  buildQuestion({ id: 'q2', year: 2022, boardId: 'ipe', boardName: 'Fundação Ipê' }),
  buildQuestion({ id: 'q3', year: 2024, topicId: 'verbos' }),
  buildQuestion({ id: 'q4', year: 2024, level: 'higher' }),
];

async function startAppWithSavedFilters(filters: Partial<PracticeFilters>) {
  const app = await createAppFixture({ questions: QUESTIONS });
  await app.device
    .getUserData()
    .preferences.savePracticeFilters('portugues', { questionCount: 20, ...filters });
  await app.launchApp();
}

async function startAndCloseSession() {
  await pressButton('Começar');
  await screen.findByText(/^Questão 1 de/);
  await pressButton('Fechar');
}

async function expectMatchCount(countText: string) {
  expect(await screen.findByText(`${countText} com estes filtros`)).toBeOnTheScreen();
}

describe('criteria', () => {
  it('preselects the profile level', async () => {
    await startApp({ questions: QUESTIONS, profile: { level: 'higher' } });

    await openFilters();

    await expectMatchCount('1 questão');
    expect(screen.getByLabelText('Nível: Superior')).toBeOnTheScreen();
  });

  it('selects all levels when the profile level has no questions', async () => {
    await startApp({ questions: QUESTIONS, profile: { level: 'elementary' } });

    await openFilters();

    await expectMatchCount('4 questões');
  });

  it.each([
    ['Assuntos', 'Crase', '2 questões'],
    ['Bancas', 'Fundação Ipê', '1 questão'],
    ['Ano inicial', 'De 2022', '2 questões'],
    ['Ano final', 'Até 2020', '1 questão'],
    ['Nível', 'Todos os níveis', '4 questões'],
  ])('updates the count when %s is set to %s', async (fieldLabel, itemLabel, expectedCount) => {
    await startApp({ questions: QUESTIONS });
    await openFilters();
    await expectMatchCount('3 questões');

    await selectDropdownItem(fieldLabel, itemLabel);

    await expectMatchCount(expectedCount);
  });

  it('excludes answered questions on request', async () => {
    await startApp();
    await startPractice();
    await answerCorrectly();
    await pressButton('Fechar');
    await pressButton('Praticar: Crase');

    fireEvent.press(await screen.findByText('Só as não respondidas'));

    await expectMatchCount('2 questões');
  });

  it('starts a session of the selected size', async () => {
    await startApp({ questions: buildQuestions(30) });
    await openFilters();

    await pressRadio('10');
    await pressButton('Começar');

    expect(await screen.findByText('Questão 1 de 10')).toBeOnTheScreen();
  });

  it('opens one session on a double tap', async () => {
    await startApp();
    await openFilters();
    const startButton = await screen.findByRole('button', { name: 'Começar', disabled: false });

    fireEvent.press(startButton);
    fireEvent.press(startButton);

    await answerCorrectly();
    await pressButton('Fechar');
    expect(await screen.findByText('1 de 3 respondidas')).toBeOnTheScreen();
  });

  it('says what to do and cannot start when nothing matches', async () => {
    await startAppWithSavedFilters({ boardIds: ['ipe'], level: 'higher' });

    await openFilters();

    expect(await screen.findByText(/Tire um filtro ou toque em Limpar/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Começar' })).toBeDisabled();
  });

  it('clears every criterion', async () => {
    await startAppWithSavedFilters({ topicIds: ['crase'], boardIds: ['ipe'], maxYear: 2022 });
    await openFilters();

    await pressButton('Limpar');

    await expectMatchCount('4 questões');
  });
});

describe('saved filters', () => {
  it('restores the last filters after a restart', async () => {
    const app = await startApp({ questions: QUESTIONS });
    await openFilters();
    await selectDropdownItem('Ano inicial', 'De 2022');
    await startAndCloseSession();

    await app.launchApp();
    await openFilters();

    expect(await screen.findByLabelText('Ano inicial: De 2022')).toBeOnTheScreen();
  });

  it('does not narrow the whole subject to the last practiced topic', async () => {
    await startApp({ questions: QUESTIONS });
    await openFilters('Crase');
    await startAndCloseSession();

    await pressButton('Praticar a matéria toda');

    expect(await screen.findByLabelText('Assuntos: Todos os assuntos')).toBeOnTheScreen();
  });

  it('ignores a saved board that no longer exists, and says so', async () => {
    await startAppWithSavedFilters({ boardIds: ['removed-board'] });

    await openFilters();

    await expectMatchCount('3 questões');
    expect(screen.getByText(/^Ignoramos a banca/)).toBeOnTheScreen();
  });

  it('ignores a saved topic that no longer exists', async () => {
    await startAppWithSavedFilters({ topicIds: ['removed-topic'] });

    await openFilters();

    await expectMatchCount('3 questões');
  });
});

describe('without a download', () => {
  const LARGE_SUBJECT_QUESTIONS = Array.from({ length: 21 }, (_, topicIndex) =>
    buildQuestions(500, { topicId: `topic${topicIndex}` }),
  ).flat();

  /** The first chunk request is for the index, which has one chunk per topic here. */
  function countFetchedIndexChunks({ server }: AppFixture) {
    return server.listRequests('GET /chunks')[0]?.query.hashes?.split(',').length ?? 0;
  }

  it('says that the subject is not on the device in airplane mode', async () => {
    const app = await startApp();
    app.setAirplaneMode(true);

    await openFilters();

    await screen.findByText('Sem conexão');
    expect(screen.getByText(/^Esta matéria não está no aparelho/)).toBeOnTheScreen();
  });

  it('stays on the filters when the connection drops before the start', async () => {
    const app = await startApp();
    await openFilters();
    await expectMatchCount('3 questões');
    app.setAirplaneMode(true);

    await pressButton('Começar');

    await screen.findByText(/^Não foi possível conectar/);
    expect(screen.getByText('Filtrar questões')).toBeOnTheScreen();
  });

  it('shows the message of a 4xx response', async () => {
    const { server } = await startApp();
    server.injectFault({
      type: 'apiError',
      code: 'subject_not_found',
      route: 'GET /subjects/:id/pack',
    });

    await openFilters();

    expect(await screen.findByText('Esta matéria não está mais disponível.')).toBeOnTheScreen();
  });

  it('fetches only the index of the selected topic', async () => {
    const app = await startApp({ questions: QUESTIONS });

    await openFilters('Crase');

    await expectMatchCount('2 questões');
    expect(countFetchedIndexChunks(app)).toBe(1);
  });

  it('starts a large subject from the index of one topic', async () => {
    const app = await startApp({ questions: LARGE_SUBJECT_QUESTIONS });

    await startPractice();

    await screen.findByText('Questão 1 de 20');
    expect(countFetchedIndexChunks(app)).toBe(1);
  });

  it('fetches the whole index of a large subject on request', async () => {
    const app = await startApp({ questions: LARGE_SUBJECT_QUESTIONS });
    await openFilters();

    await pressButton('Carregar mais filtros');

    await screen.findByLabelText('Bancas: Todas as bancas');
    expect(countFetchedIndexChunks(app)).toBe(21);
  });
});

describe('a topic started without the filters screen', () => {
  /** Five wrong answers make Crase a focus topic. The profile's level starts at `crase-6`. */
  async function startFocusTopic(levelQuestionCount: number, savedFilters: PracticeFilters) {
    const answeredQuestions = buildQuestions(5, { level: 'middle' });
    const app = await createAppFixture({
      profile: { level: 'higher' },
      questions: [
        ...answeredQuestions,
        ...buildQuestions(10, { level: 'middle', firstNumber: 101 }),
        ...buildQuestions(levelQuestionCount, { level: 'higher', firstNumber: 6 }),
      ],
    });
    await app.device.getUserData().preferences.savePracticeFilters('portugues', savedFilters);
    await recordAnswers(app.device, answeredQuestions, 'B');
    await app.launchApp();
    await pressButton('Praticar Crase');
  }

  it('takes only the session size from the saved filters', async () => {
    await startFocusTopic(10, { questionCount: 10, boardIds: ['ipe'] });

    expect(await screen.findByText('Questão 1 de 10')).toBeOnTheScreen();
  });

  it('filters by the profile level when that level fills the session', async () => {
    await startFocusTopic(10, { questionCount: 10 });

    expect(await screen.findByText('Enunciado 6 de crase.')).toBeOnTheScreen();
  });

  it('takes every level when the profile level has too few questions', async () => {
    await startFocusTopic(2, { questionCount: 10 });

    expect(await screen.findByText('Questão 1 de 10')).toBeOnTheScreen();
  });
});
