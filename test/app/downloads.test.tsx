import { screen } from '@testing-library/react-native';

import { getOverallStatistics } from '../../src/domain/progress/accuracy';
import { buildQuestions } from '../builders/contentBuilders';
import { startApp } from './support/appFixture';
import { openTab, pressButton } from './support/interactions';
import { answerCorrectly, finishSession } from './support/playerSteps';
import {
  downloadSubject,
  openDownloads,
  setDownloadSwitch,
  startPractice,
} from './support/subjectSteps';

/** Starts on the tabs and ends on Home. */
async function answerOneQuestion() {
  await startPractice();
  await answerCorrectly();
  await pressButton('Fechar');
  await pressButton('Voltar');
  await openTab('Início');
}

function waitUntilSynced() {
  return screen.findByRole('button', { name: 'Sincronização: Salvo' });
}

describe('offline practice', () => {
  it('sends three answers from airplane mode to a second device after reconnecting', async () => {
    const app = await startApp();
    await downloadSubject();
    app.setAirplaneMode(true);
    await startPractice();
    await answerCorrectly();
    await pressButton('Próxima');
    await answerCorrectly();
    await pressButton('Próxima');
    await answerCorrectly();
    await finishSession();
    await pressButton('Voltar');
    await openTab('Início');

    app.setAirplaneMode(false);
    await waitUntilSynced();

    const secondDevice = await app.launchHeadlessDevice();
    const { summary } = secondDevice.getUserData().progress.state.getState();
    expect(getOverallStatistics(summary).attemptCount).toBe(3);
  });

  it('opens a downloaded subject after a restart in airplane mode', async () => {
    const app = await startApp();
    await downloadSubject();
    app.setAirplaneMode(true);

    await app.launchApp();
    await startPractice();

    expect(await screen.findByText('Enunciado 1 de crase.')).toBeOnTheScreen();
  });

  it('grades an answer in a downloaded subject while every request hangs', async () => {
    const app = await startApp();
    await downloadSubject();
    app.server.injectFault({ type: 'hang' });

    await app.launchApp();
    await startPractice();
    await answerCorrectly();

    expect(screen.getByText('Você acertou!')).toBeOnTheScreen();
  });

  it('shows the badge of a question that the operator annulled after "sync now"', async () => {
    const app = await startApp({ questions: buildQuestions(1) });
    await downloadSubject();
    app.server.content.annulQuestion('crase-1');

    await openDownloads();
    await pressButton('Sincronizar agora');
    await pressButton('Voltar');
    await openTab('Início');
    await waitUntilSynced();

    app.setAirplaneMode(true);
    await startPractice();
    expect(await screen.findByText('Anulada')).toBeOnTheScreen();
  });
});

describe('download toggle', () => {
  it('cancels a download in progress', async () => {
    const { server } = await startApp();
    server.injectFault({ type: 'hang', route: 'GET /chunks' });
    await setDownloadSwitch(true);
    await screen.findByText('0 kB de 1 kB');

    await setDownloadSwitch(false);

    expect(await screen.findByText('Baixar · 1 kB')).toBeOnTheScreen();
  });

  it('resumes a download that was requested offline after reconnecting', async () => {
    const app = await startApp();
    app.setAirplaneMode(true);
    await setDownloadSwitch(true);
    await screen.findByText('Aguardando internet');

    app.setAirplaneMode(false);

    expect(await screen.findByText('Disponível sem internet')).toBeOnTheScreen();
  });

  it('names full storage as the cause of a failed download', async () => {
    const { device } = await startApp();
    device.failWrites(/chunks/);

    await setDownloadSwitch(true);

    expect(await screen.findByText(/^O aparelho está sem espaço/)).toBeOnTheScreen();
  });

  it('keeps an unsent answer when storage fills during a download', async () => {
    const app = await startApp({ questions: buildQuestions(2_000) });
    app.server.injectFault({
      type: 'unreachable',
      route: 'POST /attempts/batch',
    });
    await answerOneQuestion();
    const { storage } = app.device.services;
    storage.capacityBytes = storage.getUsedBytes() + 20_000;

    await setDownloadSwitch(true);
    await screen.findByText('O download falhou');

    app.setAirplaneMode(true);
    await app.launchApp();
    expect(await screen.findByText('1 a enviar')).toBeOnTheScreen();
  });

  it('completes a failed download on a retry', async () => {
    const { device } = await startApp();
    const restoreWrites = device.failWrites(/chunks/);
    await setDownloadSwitch(true);
    await screen.findByText('O download falhou');
    restoreWrites();

    await pressButton('Tentar de novo');

    expect(await screen.findByText('Disponível sem internet')).toBeOnTheScreen();
  });

  it('keeps the download when its removal is not confirmed', async () => {
    await startApp();
    await downloadSubject();

    await setDownloadSwitch(false);
    await pressButton('Cancelar');

    expect(await screen.findByText('Disponível sem internet')).toBeOnTheScreen();
  });
});

describe('Downloads screen', () => {
  it('shows the totals, and the size and sync time of a subject', async () => {
    await startApp();
    await downloadSubject();

    await openDownloads();

    expect(await screen.findByText(/^1 kB · hoje, \d\d:\d\d$/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Questões: 3')).toBeOnTheScreen();
  });

  it('shows the hint after the last download is removed', async () => {
    await startApp();
    await downloadSubject();
    await openDownloads();

    await pressButton('Remover Língua Portuguesa');
    await pressButton('Remover');

    expect(await screen.findByText('Nenhuma matéria baixada')).toBeOnTheScreen();
  });

  it('opens from the sync indicator and counts the unsent answers offline', async () => {
    const app = await startApp();
    await downloadSubject();
    app.setAirplaneMode(true);
    await answerOneQuestion();

    await pressButton('Sincronização: Sem internet, 1 a enviar');

    expect(await screen.findByText(/^1 resposta guardada será enviada/)).toBeOnTheScreen();
  });

  it('shows the cause of a failed sync', async () => {
    const { server } = await startApp();
    server.injectFault({ type: 'apiError', code: 'service_unavailable', route: 'GET /sync' });
    await openDownloads();

    await pressButton('Sincronizar agora');

    expect(await screen.findByText(/^O Certame está fora do ar/)).toBeOnTheScreen();
  });

  it('says that an update failed and keeps the installed version', async () => {
    const app = await startApp();
    await downloadSubject();
    app.server.content.publishQuestions(buildQuestions(1, { firstNumber: 4 }));
    app.device.failWrites(/chunks/);
    await openDownloads();

    await pressButton('Sincronizar agora');

    expect(await screen.findByText(/^A atualização falhou/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Questões: 3')).toBeOnTheScreen();
  });
});

describe('a rejected answer', () => {
  async function openRejectionFromHome() {
    const { server } = await startApp();
    server.injectFault({
      type: 'apiError',
      code: 'question_not_found',
      route: 'POST /attempts/batch',
    });
    await answerOneQuestion();
    await pressButton('Sincronização: Envio recusado');
  }

  it('is listed with the reason', async () => {
    await openRejectionFromHome();

    expect(
      await screen.findByText('Respostas (1): Esta questão não está mais disponível.'),
    ).toBeOnTheScreen();
  });

  it('leaves the sync indicator once it is dismissed', async () => {
    await openRejectionFromHome();

    await pressButton('Entendi');
    await pressButton('Voltar');

    expect(await waitUntilSynced()).toBeOnTheScreen();
  });
});
