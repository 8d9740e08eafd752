import { screen, waitFor } from '@testing-library/react-native';

import { buildQuestion, buildQuestions } from '../builders/contentBuilders';
import { createAppFixture } from './support/appFixture';
import { pressButton, waitForTextRemoval } from './support/interactions';
import { setAppState } from './support/platformEvents';
import { launchPlayer, startPlayer } from './support/playerFixture';
import { answerCorrectly, answerWrongly } from './support/playerSteps';

async function navigateToQuestion(buttonName: string | RegExp, questionNumber: number) {
  await pressButton(buttonName);
  await screen.findByText(new RegExp(`^Questão ${questionNumber} de`));
}

describe('navigation', () => {
  it('shows the next question without a loading state', async () => {
    const { device } = await startPlayer([
      ...buildQuestions(1),
      ...buildQuestions(1, { topicId: 'regencia' }),
    ]);
    await answerCorrectly();
    const onRead = jest.spyOn(device.services.storage, 'onRead');

    await navigateToQuestion('Próxima', 2);

    expect(screen.getByText('Enunciado 1 de regencia.')).toBeOnTheScreen();
    expect(onRead).not.toHaveBeenCalledWith(expect.stringContaining('chunks'));
  });

  it('returns from a revealed question to the previous verdict', async () => {
    await startPlayer();
    await answerWrongly();
    await navigateToQuestion('Próxima', 2);
    await answerCorrectly();

    await navigateToQuestion('Questão anterior', 1);

    expect(screen.getByText('Você errou. Gabarito: A')).toBeOnTheScreen();
  });

  it('keeps an option struck out after a skip', async () => {
    await startPlayer();
    await pressButton('Riscar alternativa D');

    await navigateToQuestion('Pular', 2);
    await navigateToQuestion('Questão anterior', 1);

    expect(screen.getByLabelText('Alternativa D: Quarta alternativa (riscada)')).toBeOnTheScreen();
  });

  it('keeps a passage expanded on the next question that shares it', async () => {
    await startPlayer(buildQuestions(2, { passage: 'Texto longo. '.repeat(100) }));
    await pressButton('Texto associado');

    await navigateToQuestion('Pular', 2);

    expect(screen.getByText(/^Texto longo/)).toBeOnTheScreen();
  });

  it('resumes at the same revealed question after process death', async () => {
    const fixture = await startPlayer();
    await navigateToQuestion('Pular', 2);
    await answerWrongly();

    await launchPlayer(fixture);

    expect(screen.getByText('Questão 2 de 3')).toBeOnTheScreen();
    expect(screen.getByText('Você errou. Gabarito: A')).toBeOnTheScreen();
  });
});

describe('content', () => {
  it('shows an annulled question with its badge and locked options', async () => {
    await startPlayer(buildQuestions(2, { status: 'annulled', answerKey: null }));

    expect(screen.getByText('Anulada')).toBeOnTheScreen();
    expect(screen.getAllByRole('radio', { disabled: true })).toHaveLength(5);
  });

  it('continues past a removed question', async () => {
    const { device, launchApp } = await createAppFixture();
    await device
      .getUserData()
      .practiceSessions.startSession({ kind: 'errorNotebook' }, [
        buildQuestion({ id: 'removed' }),
        ...buildQuestions(1),
      ]);
    await launchApp();
    await pressButton(/^Continuar/);
    await screen.findByText('Questão removida');

    await pressButton('Próxima');

    expect(await screen.findByText('Enunciado 1 de crase.')).toBeOnTheScreen();
  });

  it('skips a question that is unavailable offline', async () => {
    const { device, launchApp, setAirplaneMode } = await createAppFixture();
    setAirplaneMode(true);
    const { practiceSessions } = device.getUserData();
    await practiceSessions.startSession({ kind: 'errorNotebook' }, buildQuestions(2));
    await launchApp();
    await pressButton(/^Continuar/);
    await screen.findByText(/^Esta questão não está no aparelho/);

    await pressButton('Pular');

    expect(await screen.findByText('Questão 2 de 2')).toBeOnTheScreen();
  });

  it('applies a correction to the next question but not to the one on screen', async () => {
    const { server, device } = await startPlayer();
    server.content.updateQuestion('crase-1', { stem: 'Enunciado 1 corrigido.' });
    server.content.updateQuestion('crase-2', { stem: 'Enunciado 2 corrigido.' });
    const getInstalledPacks = () => device.services.storage.values.get('content/packs');
    const previousPacks = getInstalledPacks();

    setAppState('active');
    await waitFor(() => expect(getInstalledPacks()).not.toBe(previousPacks));
    await answerCorrectly();

    expect(screen.getByText('Enunciado 1 de crase.')).toBeOnTheScreen();
    await pressButton('Próxima');
    expect(await screen.findByText('Enunciado 2 corrigido.')).toBeOnTheScreen();
  });
});

describe('summary', () => {
  /** Skips question 1, answers 2 correctly and 3 wrongly, and skips 4. */
  async function openSummary() {
    const fixture = await startPlayer(buildQuestions(4));
    await navigateToQuestion('Pular', 2);
    await answerCorrectly();
    await navigateToQuestion('Próxima', 3);
    await answerWrongly();
    await navigateToQuestion('Próxima', 4);
    await pressButton('Pular');
    await screen.findByText('Resumo da sessão');
    return fixture;
  }

  it('scores the answered questions only', async () => {
    await openSummary();

    expect(screen.getByText('1/2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Puladas: 2')).toBeOnTheScreen();
  });

  it('grades an answer by its corrected key', async () => {
    const { server } = await openSummary();
    server.content.updateQuestion('crase-3', { answerKey: 'B' });

    setAppState('active');

    expect(await screen.findByText('2/2')).toBeOnTheScreen();
  });

  it('does not score an answer whose question was annulled', async () => {
    const { server } = await openSummary();
    server.content.annulQuestion('crase-3');

    setAppState('active');

    expect(await screen.findByText('1/1')).toBeOnTheScreen();
  });

  it("shows the progress toward today's goal", async () => {
    await openSummary();

    expect(screen.getByText('2/30')).toBeOnTheScreen();
  });

  it('revisits only the skipped questions', async () => {
    await openSummary();
    await navigateToQuestion(/^Voltar às puladas/, 1);

    await pressButton('Pular');

    expect(await screen.findByText('Questão 4 de 4')).toBeOnTheScreen();
  });

  it('starts a session of the wrongly answered questions', async () => {
    await openSummary();

    await pressButton(/^Refazer as erradas/);

    expect(await screen.findByText('Enunciado 3 de crase.')).toBeOnTheScreen();
    expect(screen.getByText('Questão 1 de 1')).toBeOnTheScreen();
  });

  it("removes the session from Home's continue card when closed", async () => {
    await openSummary();

    await pressButton('Concluir');

    await screen.findByRole('tab', { name: 'Início' });
    await waitForTextRemoval(/^Continuar/);
  });

  it('does not count an annulled question as skipped', async () => {
    await startPlayer(buildQuestions(1, { status: 'annulled' }));

    await pressButton('Finalizar');

    expect(await screen.findByLabelText('Puladas: 0')).toBeOnTheScreen();
  });
});
