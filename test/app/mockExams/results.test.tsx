import { screen } from '@testing-library/react-native';

import { startApp } from '../support/appFixture';
import { openTab, pressButton } from '../support/interactions';
import { setAppState } from '../support/platformEvents';
import { createExamFixture, startRunner, submitExam } from './examSteps';

describe('the exam list', () => {
  it('introduces mock exams before the first one', async () => {
    await startApp();

    await openTab('Simulados');

    expect(await screen.findByText('Treine como no dia da prova')).toBeOnTheScreen();
  });

  it('reopens the results of a past exam after premium ends', async () => {
    const fixture = await createExamFixture({ optionKeys: 'AAB' });
    const { mockExams, sync } = fixture.device.getUserData();
    await mockExams.submitExam(fixture.examId);
    fixture.server.entitlements.revokePremium(fixture.userId);
    await sync.syncNow();
    await fixture.launchApp();

    await openTab('Simulados');
    await pressButton(/2 de 10 certas/);

    expect(await screen.findByText('2/10')).toBeOnTheScreen();
  });
});

describe('the results', () => {
  it('show the correct, wrong and blank counts and the net score', async () => {
    await startRunner({ optionKeys: 'AAAAABB' });

    await submitExam();

    expect(screen.getByLabelText('Certas: 5')).toBeOnTheScreen();
    expect(screen.getByLabelText('Erradas: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Em branco: 3')).toBeOnTheScreen();
    expect(screen.getByText('Nota líquida (certas − erradas): 3')).toBeOnTheScreen();
  });

  it('show the accuracy per subject', async () => {
    await startRunner({ optionKeys: 'AAAAABB' });

    await submitExam();

    expect(screen.getByLabelText('Língua Portuguesa: 50% de acertos')).toBeOnTheScreen();
  });

  it('add up the seconds of two visits to a question', async () => {
    const { clock } = await startRunner({ optionKeys: 'A' });
    clock.advanceTime({ seconds: 20 });
    await pressButton('Próxima');
    await screen.findByText('Enunciado 2 de crase.');
    await pressButton('Questão anterior');
    await screen.findByText('Enunciado 1 de crase.');
    clock.advanceTime({ seconds: 10 });

    await submitExam();

    expect(screen.getByLabelText('Média: 0:30')).toBeOnTheScreen();
  });

  it.each([
    [15, 'Você está no ritmo'],
    [12, '3 min além do limite'],
    [null, 'Cerca de 15 min de prova'],
  ])('project 10 questions of 90 s with timeLimitMin %s', async (timeLimitMin, expectedTitle) => {
    const { clock } = await startRunner({ timeLimitMin, optionKeys: 'A' });
    clock.advanceTime({ seconds: 90 });

    await submitExam();

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('exclude a question from the score once it is annulled', async () => {
    const { server } = await startRunner({ optionKeys: 'AAB' });
    await submitExam();

    server.content.annulQuestion('crase-3');
    setAppState('active');

    expect(await screen.findByText('2/9')).toBeOnTheScreen();
  });
});

describe('the review', () => {
  it('shows the chosen answer, the key and the commentary of an item', async () => {
    await startRunner({ optionKeys: 'AB' });
    await submitExam();

    await pressButton(/^Questão 2 ·/);

    expect(await screen.findByLabelText(/^Alternativa B.*sua resposta/)).toBeOnTheScreen();
    expect(screen.getByText('Você errou. Gabarito: A')).toBeOnTheScreen();
    expect(screen.getByText('Comentário do gabarito.')).toBeOnTheScreen();
  });

  it('works offline after the submission, without a download', async () => {
    const fixture = await startRunner({ optionKeys: 'B' });
    fixture.setAirplaneMode(true);
    await submitExam();
    await fixture.launchApp();
    await openTab('Simulados');
    await pressButton(/0 de 10 certas/);

    await pressButton('Revisar 10 questões');

    expect(await screen.findByText('Comentário do gabarito.')).toBeOnTheScreen();
  });

  it('skips correct answers on the way to the next item', async () => {
    await startRunner({ questionCount: 5, optionKeys: 'BAAA' });
    await submitExam();
    await pressButton('Revisar 2 questões');

    await pressButton('Próxima');

    expect(await screen.findByText('Em branco. Gabarito: A')).toBeOnTheScreen();
    expect(screen.getByText('Questão 5 de 5')).toBeOnTheScreen();
  });

  it('returns to the previous item', async () => {
    await startRunner({ questionCount: 5, optionKeys: 'BAAA' });
    await submitExam();
    await pressButton(/^Questão 5 ·/);

    await pressButton('Questão anterior');

    expect(await screen.findByText('Questão 1 de 5')).toBeOnTheScreen();
  });

  it('opens the correct answers after a perfect score', async () => {
    await startRunner({ questionCount: 5, optionKeys: 'AAAAA' });
    await submitExam();

    await pressButton('Ver gabarito comentado');

    expect(await screen.findByText('Você acertou!')).toBeOnTheScreen();
  });
});
