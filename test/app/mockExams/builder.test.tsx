import { fireEvent, screen } from '@testing-library/react-native';

import type { Question } from '@certame/contract';

import { buildQuestions } from '../../builders/contentBuilders';
import { createAppFixture, startApp } from '../support/appFixture';
import { fillInput, openTab, pressButton, selectDropdownItem } from '../support/interactions';
import { setAppState } from '../support/platformEvents';
import { launchPlayer, storeSession } from '../support/playerFixture';
import { downloadSubject } from '../support/subjectSteps';
import { resumeExam, startRunner, submitExam } from './examSteps';

const MATH_QUESTIONS = buildQuestions(30, { subjectId: 'matematica', topicId: 'juros' });

async function openBuilder(): Promise<void> {
  await openTab('Simulados');
  await pressButton('Novo simulado');
}

/** Opens the builder with Língua Portuguesa selected. */
async function startBuilder(questions: Question[]) {
  const fixture = await startApp({ questions, isPremium: true });
  await openBuilder();
  await selectDropdownItem('Matérias', 'Língua Portuguesa');
  await screen.findByText(/com estes filtros/);
  return fixture;
}

function findDisabledStartButton() {
  return screen.findByRole('button', { name: 'Começar simulado', disabled: true });
}

it('shows the paywall to a free user', async () => {
  await startApp();

  await openBuilder();

  expect(await screen.findByRole('button', { name: 'Assinar' })).toBeOnTheScreen();
});

it('starts from the choices of the previous exam', async () => {
  await startRunner({ questionCount: 10, timeLimitMin: 45 });
  await submitExam();
  await pressButton('Fechar');

  await openBuilder();

  expect(await screen.findByLabelText('Matérias: Língua Portuguesa')).toBeOnTheScreen();
  expect(screen.getByLabelText('Quantidade, questões')).toHaveDisplayValue('10');
  expect(screen.getByLabelText('Tempo de prova, minutos')).toHaveDisplayValue('45');
});

describe('validation', () => {
  it('cannot start without a subject', async () => {
    await startApp({ isPremium: true });

    await openBuilder();

    expect(await findDisabledStartButton()).toBeOnTheScreen();
    expect(screen.getByText('Escolha pelo menos uma matéria.')).toBeOnTheScreen();
  });

  it.each([
    ['Quantidade, questões', '4', 'Escolha de 5 a 120 questões.'],
    ['Quantidade, questões', '121', 'Escolha de 5 a 120 questões.'],
    ['Tempo de prova, minutos', '0', 'Escolha de 1 a 600 minutos.'],
    ['Tempo de prova, minutos', '', 'Escolha de 1 a 600 minutos.'],
  ])('cannot start when "%s" is "%s"', async (label, text, expectedMessage) => {
    await startBuilder(buildQuestions(20));

    await fillInput(label, text);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(await findDisabledStartButton()).toBeOnTheScreen();
  });

  it('cannot start with 4 matches', async () => {
    await startBuilder(buildQuestions(4));

    expect(screen.getByText(/^4 questões com estes filtros, e o mínimo é 5/)).toBeOnTheScreen();
    expect(await findDisabledStartButton()).toBeOnTheScreen();
  });
});

describe('the question pool', () => {
  it('offers the 40 available questions when 100 are requested', async () => {
    await startBuilder(buildQuestions(40));

    await fillInput('Quantidade, questões', '100');

    expect(await screen.findByText(/pediu 100 questões, mas há 40 disponíveis/)).toBeOnTheScreen();
    await pressButton('Começar com 40 questões');
    expect(await screen.findByText('Questão 1 de 40')).toBeOnTheScreen();
  });

  it.each([
    ['Bancas', 'Fundação Ipê', { boardId: 'ipe', boardName: 'Fundação Ipê' }],
    ['Nível', 'Superior', { level: 'higher' }],
  ] as const)('is counted again when "%s" changes', async (fieldLabel, itemLabel, overrides) => {
    const matchingQuestions = buildQuestions(25, { firstNumber: 31, ...overrides });
    await startBuilder([...buildQuestions(30), ...matchingQuestions]);

    await selectDropdownItem(fieldLabel, itemLabel);

    expect(await screen.findByText('25 questões com estes filtros')).toBeOnTheScreen();
  });

  it('excludes a question that shows the annulled badge after a sync', async () => {
    const questions = buildQuestions(21);
    const fixture = await createAppFixture({ questions, isPremium: true });
    await storeSession(fixture, questions);

    fixture.server.content.annulQuestion('crase-1');
    await fixture.device.getUserData().sync.syncNow();

    await launchPlayer(fixture);
    expect(screen.getByText('Anulada')).toBeOnTheScreen();
    await pressButton('Fechar');
    await openBuilder();
    await selectDropdownItem('Matérias', 'Língua Portuguesa');
    expect(await screen.findByText('20 questões com estes filtros')).toBeOnTheScreen();
  });

  it('excludes a question that is removed while the builder is open', async () => {
    const { server } = await startBuilder(buildQuestions(21));

    server.content.removeQuestion('crase-1');
    setAppState('active');

    expect(await screen.findByText('20 questões com estes filtros')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  it('uses downloaded subjects only, and says so', async () => {
    const questions = [...buildQuestions(20), ...MATH_QUESTIONS];
    const { setAirplaneMode } = await startApp({ questions, isPremium: true });
    await downloadSubject();
    await openBuilder();
    await selectDropdownItem('Matérias', 'Língua Portuguesa');
    fireEvent.press(await screen.findByLabelText('matematica'));
    await screen.findByText('50 questões com estes filtros');

    setAirplaneMode(true);

    expect(await screen.findByText('20 questões com estes filtros')).toBeOnTheScreen();
    expect(screen.getByText('O simulado vai usar só as matérias baixadas.')).toBeOnTheScreen();
  });

  it('explains that no subject is downloaded', async () => {
    const { setAirplaneMode } = await startApp({ isPremium: true });
    setAirplaneMode(true);

    await openBuilder();

    expect(await screen.findByText(/você ainda não baixou nenhuma/)).toBeOnTheScreen();
  });
});

describe('starting', () => {
  it('accepts a time limit of 1 minute', async () => {
    await startBuilder(buildQuestions(20));

    await fillInput('Tempo de prova, minutos', '1');
    await pressButton('Começar simulado');

    expect(await screen.findByLabelText('Tempo restante: 1:00')).toBeOnTheScreen();
  });

  it('shows the question timer when the time limit is off', async () => {
    await startBuilder(buildQuestions(20));

    fireEvent(screen.getByLabelText('Com limite de tempo'), 'valueChange', false);
    await pressButton('Começar simulado');

    expect(await screen.findByLabelText('Tempo na questão: 0:00')).toBeOnTheScreen();
  });

  it('shows progress while the questions are fetched', async () => {
    const { server } = await startBuilder(buildQuestions(20));
    server.injectFault({ type: 'holdResponse', route: 'GET /chunks' });

    await pressButton('Começar simulado');

    expect(await screen.findByText(/^Guardando as questões no aparelho/)).toBeOnTheScreen();
  });

  it('is cancelled by going back while the questions are fetched', async () => {
    const { server } = await startBuilder(buildQuestions(20));
    const fault = server.injectFault({ type: 'holdResponse', route: 'GET /chunks' });
    await pressButton('Começar simulado');
    await screen.findByText(/^Guardando as questões no aparelho/);

    await pressButton('Voltar');
    fault.removeFault();
    // The second exam needs the same chunk, so the first start has ended when it opens.
    await openBuilder();
    await selectDropdownItem('Matérias', 'Língua Portuguesa');
    await pressButton('Começar simulado');
    await screen.findByTestId(/^stem-/);
    await pressButton('Fechar');

    expect(await screen.findAllByText('Continuar simulado')).toHaveLength(1);
  });

  it('keeps the form and shows the error when the questions cannot be fetched', async () => {
    const { server } = await startBuilder(buildQuestions(20));
    await fillInput('Quantidade, questões', '15');
    server.injectFault({ type: 'unreachable', route: 'GET /chunks' });

    await pressButton('Começar simulado');

    expect(await screen.findByText(/^Não foi possível conectar/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Quantidade, questões')).toHaveDisplayValue('15');
  });

  it('starts on a retry after a failure', async () => {
    const { device } = await startBuilder(buildQuestions(20));
    const restoreWrites = device.failWrites(/runningExamIndex/);
    await pressButton('Começar simulado');
    await screen.findByText(/^O aparelho está sem espaço/);
    restoreWrites();

    await pressButton('Começar simulado');

    expect(await screen.findByText('Questão 1 de 20')).toBeOnTheScreen();
  });

  it('creates one exam on a double tap', async () => {
    await startBuilder(buildQuestions(20));
    const button = await screen.findByRole('button', { name: 'Começar simulado', disabled: false });

    fireEvent.press(button);
    fireEvent.press(button);
    await screen.findByTestId(/^stem-/);
    await pressButton('Fechar');

    expect(await screen.findAllByText('Continuar simulado')).toHaveLength(1);
  });

  it('stores the last question for use after an offline restart', async () => {
    const fixture = await startBuilder(buildQuestions(60));
    await fillInput('Quantidade, questões', '60');
    await pressButton('Começar simulado');
    await screen.findByTestId(/^stem-/);

    fixture.setAirplaneMode(true);
    await fixture.launchApp();
    await resumeExam();
    await pressButton('Cartão-resposta');
    await pressButton('Questão 60, em branco');

    await screen.findByText('Questão 60 de 60');
    expect(await screen.findByText(/^Enunciado \d+ de crase/)).toBeOnTheScreen();
  });
});
