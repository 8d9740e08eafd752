import { screen } from '@testing-library/react-native';

import * as typographyModule from '../../../src/components/ui/Typography';
import { LIGHT_PALETTE } from '../../../src/theme/palettes';
import { pressButton } from '../support/interactions';
import { pressHardwareBack, setAppState } from '../support/platformEvents';
import { selectOption } from '../support/playerSteps';
import {
  createExamFixture,
  launchRunner,
  openSubmissionDialog,
  resumeExam,
  startRunner,
} from './examSteps';

function findOption(key: string, isChecked: boolean) {
  return screen.findByRole('radio', {
    name: new RegExp(`^Alternativa ${key}:`),
    checked: isChecked,
  });
}

describe('answering', () => {
  it('reveals neither key nor commentary', async () => {
    await startRunner();

    await selectOption('B');

    await findOption('B', true);
    expect(screen.queryByLabelText(/gabarito/)).toBeNull();
    expect(screen.queryByText(/gabarito/i)).toBeNull();
  });

  it('changes an answer', async () => {
    await startRunner({ optionKeys: 'B' });

    await selectOption('C');

    expect(await findOption('C', true)).toBeOnTheScreen();
  });

  it('clears an answer', async () => {
    await startRunner({ optionKeys: 'B' });

    await pressButton('Deixar em branco');
    await pressButton('Cartão-resposta');

    expect(await screen.findByLabelText('Questão 1, em branco')).toBeOnTheScreen();
  });

  it('shows a selection before its write completes', async () => {
    const { device } = await startRunner();
    let completeWrites = () => {};
    const pendingWrite = new Promise<void>((resolve) => (completeWrites = resolve));
    device.services.storage.onWrite = () => pendingWrite;

    await selectOption('B');

    expect(await findOption('B', true)).toBeOnTheScreen();
    completeWrites();
  });

  it('restores the stored answer and names the cause when the write fails', async () => {
    const { device } = await startRunner({ optionKeys: 'B' });
    device.failWrites(/mockExams/);

    await selectOption('C');

    expect(await screen.findByText(/^O aparelho está sem espaço/)).toBeOnTheScreen();
    expect(await findOption('B', true)).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  it('returns to the previous question', async () => {
    await startRunner();
    await pressButton('Próxima');
    await screen.findByText('Enunciado 2 de crase.');

    await pressButton('Questão anterior');

    expect(await screen.findByText('Enunciado 1 de crase.')).toBeOnTheScreen();
  });

  it('shows answers and marks on the answer sheet', async () => {
    await startRunner({ optionKeys: 'AB' });

    await pressButton('Marcar para rever');
    await pressButton('Cartão-resposta');

    expect(await screen.findByText('2 respondidas · 1 marcada')).toBeOnTheScreen();
    expect(screen.getByLabelText('Questão 1, respondida, marcada para rever')).toBeOnTheScreen();
  });

  it('offers to submit on the last question', async () => {
    await startRunner();
    await pressButton('Cartão-resposta');
    await pressButton('Questão 10, em branco');

    await pressButton('Entregar');

    expect(await screen.findByText('Entregar a prova?')).toBeOnTheScreen();
  });

  it('counts blanks and marks in the submit confirmation', async () => {
    await startRunner({ optionKeys: 'ABA' });
    await pressButton('Marcar para rever');

    await openSubmissionDialog();

    expect(await screen.findByText(/7 questões em branco\. Há 1 marcada/)).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  it('says that the countdown continues', async () => {
    await startRunner();

    pressHardwareBack();

    expect(await screen.findByText('Simulado salvo. O tempo continua correndo.')).toBeOnTheScreen();
  });

  it('keeps an option selected immediately before', async () => {
    await startRunner();

    await selectOption('D');
    pressHardwareBack();
    await resumeExam();

    expect(await findOption('D', true)).toBeOnTheScreen();
  });

  it('restores the question, its answer and its mark after a restart', async () => {
    const fixture = await startRunner();
    await pressButton('Próxima');
    await screen.findByText('Enunciado 2 de crase.');
    await selectOption('C');
    await pressButton('Marcar para rever');
    await screen.findByLabelText('Tirar a marcação');

    await launchRunner(fixture);

    expect(screen.getByText('Questão 2 de 10')).toBeOnTheScreen();
    expect(await findOption('C', true)).toBeOnTheScreen();
    expect(screen.getByLabelText('Tirar a marcação')).toBeOnTheScreen();
  });

  it('shows the answer count and the remaining time on Home', async () => {
    const fixture = await createExamFixture({ timeLimitMin: 60, optionKeys: 'ABA' });
    fixture.clock.advanceTime({ minutes: 18 });

    await fixture.launchApp();

    expect(await screen.findByText('3 de 10 respondidas')).toBeOnTheScreen();
    expect(screen.getByText('Restam 42 min')).toBeOnTheScreen();
  });
});

describe('the countdown', () => {
  it('runs in the background', async () => {
    const { clock } = await startRunner({ timeLimitMin: 60 });

    setAppState('background');
    clock.advanceTime({ minutes: 10 });
    setAppState('active');

    expect(await screen.findByLabelText('Tempo restante: 50:00')).toBeOnTheScreen();
  });

  it('turns from amber to red at 5 minutes', async () => {
    const { clock } = await startRunner({ timeLimitMin: 6 });
    clock.advanceTime({ seconds: 59 });
    expect(await screen.findByText('5:01')).toHaveStyle({ color: LIGHT_PALETTE.warning.text });

    clock.advanceTime({ seconds: 1 });

    expect(await screen.findByText('5:00')).toHaveStyle({ color: LIGHT_PALETTE.danger.text });
  });

  it('renders no text but its own on a tick', async () => {
    const { clock, setAirplaneMode } = await startRunner({ timeLimitMin: 60 });
    setAirplaneMode(true);
    clock.advanceTime({ seconds: 1 });
    await screen.findByText('59:59');
    const typographySpy = jest.spyOn(typographyModule, 'Typography');

    clock.advanceTime({ seconds: 1 });
    await screen.findByText('59:58');

    const renderedTexts = typographySpy.mock.calls.map(([props]) => props.children);
    typographySpy.mockRestore();
    expect(renderedTexts).toEqual(['59:58']);
  });
});
