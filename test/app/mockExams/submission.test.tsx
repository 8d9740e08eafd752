import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { loadResults, selectOptions } from '../../support/mockExamActions';
import { openTab, pressButton } from '../support/interactions';
import { setAppState } from '../support/platformEvents';
import {
  createExamFixture,
  launchRunner,
  openSubmissionDialog,
  startRunner,
  submitExam,
  type ExamFixture,
} from './examSteps';

async function submitOnOtherDevice(fixture: ExamFixture, optionKeys: string): Promise<void> {
  const tablet = await fixture.launchHeadlessDevice();
  await selectOptions(tablet, fixture.examId, optionKeys);
  await tablet.getUserData().mockExams.submitExam(fixture.examId);
  await tablet.getUserData().sync.syncNow();
}

describe('at the deadline', () => {
  it('submits a 1-minute exam after 61 seconds and shows the score', async () => {
    const { clock } = await startRunner({ timeLimitMin: 1, optionKeys: 'AAB' });

    clock.advanceTime({ seconds: 61 });

    expect(await screen.findByText('2/10')).toBeOnTheScreen();
    expect(screen.getByText(/^O tempo acabou/)).toBeOnTheScreen();
  });

  it('includes the seconds of the question on screen', async () => {
    const { clock } = await startRunner({ timeLimitMin: 1, optionKeys: 'A' });

    clock.advanceTime({ seconds: 60 });

    expect(await screen.findByLabelText('Média: 1:00')).toBeOnTheScreen();
  });

  it('opens the results from the exam list', async () => {
    const { clock } = await startRunner({ timeLimitMin: 1, optionKeys: 'AAB' });
    await pressButton('Fechar');
    await screen.findByText('Resta 1 min');

    clock.advanceTime({ seconds: 61 });

    expect(await screen.findByText('2/10')).toBeOnTheScreen();
  });

  it('opens the results at the next launch when the app was closed', async () => {
    const fixture = await startRunner({ timeLimitMin: 1, optionKeys: 'AAB' });
    await screen.unmountAsync();
    fixture.clock.advanceTime({ hours: 1 });

    await fixture.launchApp();

    expect(await screen.findByText('2/10')).toBeOnTheScreen();
  });

  it('returns to Home after the results that opened at launch', async () => {
    const fixture = await startRunner({ timeLimitMin: 1, optionKeys: 'AAB' });
    await screen.unmountAsync();
    fixture.clock.advanceTime({ hours: 1 });
    await fixture.launchApp();
    await screen.findByText('2/10');

    await pressButton('Fechar');
    await openTab('Simulados');

    expect(await screen.findByText('2 de 10 certas')).toBeOnTheScreen();
  });

  it('stores one submission when the user submits too and the upload is retried', async () => {
    const fixture = await startRunner({ timeLimitMin: 1, optionKeys: 'AAAAAAABBB' });
    const { server, clock, userId } = fixture;
    const listExamStates = () => server.progress.listMockExams(userId).map(({ state }) => state);
    await openSubmissionDialog();
    const button = await screen.findByRole('button', { name: 'Entregar agora' });
    const fault = server.injectFault({ type: 'dropResponse', route: 'PUT /mock-exams/:id' });

    clock.advanceTime({ seconds: 60 });
    fireEvent.press(button);
    await screen.findByText('7/10');
    await pressButton('Fechar');
    await pressButton(/7 de 10 certas/);
    await waitFor(() => expect(listExamStates()).toEqual(['submitted']));
    fault.removeFault();
    const retry = server.injectFault({ type: 'holdResponse', route: 'PUT /mock-exams/:id' });
    setAppState('active');
    await retry.waitForRequest();

    expect(listExamStates()).toEqual(['submitted']);
    expect(server.progress.listAttempts(userId)).toHaveLength(10);
  });
});

describe('on two devices', () => {
  it('leaves the runner for the results of a submission from the other device', async () => {
    const fixture = await startRunner();
    await submitOnOtherDevice(fixture, 'AAAAAAABBB');

    setAppState('active');

    expect(await screen.findByText('7/10')).toBeOnTheScreen();
  });

  it('replaces an offline 5/10 with the 7/10 that was synced first', async () => {
    const fixture = await startRunner({ optionKeys: 'AAAAABBBBB' });
    fixture.device.services.network.setConnected(false);
    await submitExam();
    await screen.findByText('5/10');
    await submitOnOtherDevice(fixture, 'AAAAAAABBB');

    fixture.setAirplaneMode(false);

    expect(await screen.findByText('7/10')).toBeOnTheScreen();
    expect(fixture.server.progress.listAttempts(fixture.userId)).toHaveLength(10);
  });

  it('replaces an automatic submission of 3 answers with an offline one of 100', async () => {
    const fixture = await startRunner({ questionCount: 100, optionKeys: 'AAA' });
    const phone = await fixture.launchHeadlessDevice();
    phone.services.network.setConnected(false);
    await selectOptions(phone, fixture.examId, 'A'.repeat(100));
    await phone.getUserData().mockExams.submitExam(fixture.examId);
    fixture.clock.advanceTime({ hours: 2 });
    await screen.findByText('3/100');

    await phone.getUserData().sync.syncNow();
    setAppState('active');

    expect(await screen.findByText('100/100')).toBeOnTheScreen();
    expect((await loadResults(phone, fixture.examId))?.correctCount).toBe(100);
  });
});

describe('after a submission and two syncs', () => {
  async function launchAfterSubmission(optionKeys: string): Promise<void> {
    const fixture = await startRunner({ optionKeys });
    await submitExam();
    await screen.unmountAsync();
    await fixture.device.launchApp();
    await fixture.device.getUserData().sync.syncNow();
    await fixture.device.getUserData().sync.syncNow();
    await fixture.launchApp();
  }

  it('counts each answer once toward the daily goal', async () => {
    await launchAfterSubmission('AAB');

    expect(await screen.findByLabelText(/^Meta de hoje: 3 de 30 questões/)).toBeOnTheScreen();
  });

  it('lists the wrong answer once in the error notebook, and no blank', async () => {
    await launchAfterSubmission('AAB');

    await pressButton(/Caderno de erros/);

    expect(await screen.findByText('Enunciado 3 de crase.')).toBeOnTheScreen();
    expect(screen.getByText(/^\d+ erros?$/)).toHaveTextContent('1 erro');
  });
});

it('finishes a started exam after premium ends', async () => {
  const fixture = await createExamFixture({ optionKeys: 'AAB' });
  fixture.server.entitlements.revokePremium(fixture.userId);
  await fixture.device.getUserData().sync.syncNow();
  await launchRunner(fixture);

  await submitExam();

  expect(screen.getByText('2/10')).toBeOnTheScreen();
});
