import { setTimeout as waitForTimeout } from 'node:timers/promises';

import { AccessibilityInfo, Linking } from 'react-native';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { buildQuestions } from '../builders/contentBuilders';
import type { AppFixture } from './support/appFixture';
import { pressButton, pressRadio } from './support/interactions';
import { setAppState } from './support/platformEvents';
import { launchPlayer, startPlayer, waitForAttempts } from './support/playerFixture';
import { answerCorrectly, answerWrongly, selectOption } from './support/playerSteps';

describe('answering', () => {
  it('disables the confirm button until an option is selected', async () => {
    await startPlayer();

    expect(screen.getByRole('button', { name: 'Confirmar' })).toBeDisabled();
  });

  it('does not reveal the commentary on selection', async () => {
    await startPlayer();

    await selectOption('B');

    expect(screen.queryByText('Comentário do gabarito.')).toBeNull();
  });

  it('reveals the key, commentary and legal reference on confirmation', async () => {
    await startPlayer(buildQuestions(1, { legalRef: 'CF/88, art. 37' }));

    await answerWrongly();

    expect(screen.getByText('Você errou. Gabarito: A')).toBeOnTheScreen();
    expect(screen.getByText('Comentário do gabarito.')).toBeOnTheScreen();
    expect(screen.getByText('CF/88, art. 37')).toBeOnTheScreen();
  });

  it('names the key of a true/false question', async () => {
    await startPlayer(buildQuestions(1, { type: 'trueFalse', answerKey: 'C' }));

    await pressRadio('Errado');
    await pressButton('Confirmar');

    expect(await screen.findByText('Você errou. Gabarito: Certo')).toBeOnTheScreen();
  });

  it('announces the verdict to screen readers', async () => {
    await startPlayer();

    await answerCorrectly();

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Você acertou!'),
    );
  });

  it("opens the board's page from an answered question", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await startPlayer(buildQuestions(1, { sourceUrl: 'https://banca.example/prova' }));
    await answerCorrectly();

    await pressButton(/site da banca/);

    expect(openUrl).toHaveBeenCalledWith('https://banca.example/prova');
  });
});

describe('a double tap on confirm while each write takes 100 ms', () => {
  async function confirmTwice({ device }: AppFixture): Promise<void> {
    device.services.storage.onWrite = () => waitForTimeout(100);
    await selectOption('A');
    const confirmButton = screen.getByRole('button', { name: 'Confirmar' });
    fireEvent.press(confirmButton);
    fireEvent.press(confirmButton);
    await screen.findByRole('button', { name: 'Próxima', disabled: false });
  }

  it('stores one attempt', async () => {
    const fixture = await startPlayer();

    await confirmTwice(fixture);

    expect(await waitForAttempts(fixture)).toHaveLength(1);
  });

  it('plays one haptic', async () => {
    await confirmTwice(await startPlayer());

    expect(jest.mocked(notificationAsync).mock.calls).toEqual([['success']]);
  });
});

describe('full storage', () => {
  async function confirmWithFullStorage({ device }: AppFixture, keyPattern: RegExp) {
    const restoreWrites = device.failWrites(keyPattern);
    await selectOption('B');
    await pressButton('Confirmar');
    await screen.findByText(/^O aparelho está sem espaço/);
    restoreWrites();
  }

  it.each([
    ['session', /\/practice$/],
    ['attempt log', /\/progress\//],
  ])('does not reveal the key when the %s cannot be written', async (_name, keyPattern) => {
    await confirmWithFullStorage(await startPlayer(), keyPattern);

    expect(screen.queryByText(/gabarito/i)).toBeNull();
    expect(notificationAsync).not.toHaveBeenCalled();
  });

  it('keeps the selection for a retry', async () => {
    const fixture = await startPlayer();
    await confirmWithFullStorage(fixture, /\/progress\//);

    await pressButton('Confirmar');

    expect(await waitForAttempts(fixture)).toMatchObject([{ chosen: 'B' }]);
  });
});

describe('timer', () => {
  it('shows and stores only the time in the foreground before confirmation', async () => {
    const fixture = await startPlayer();
    fixture.clock.advanceTime({ seconds: 20 });
    setAppState('background');
    fixture.clock.advanceTime({ minutes: 10 });
    setAppState('active');
    fixture.clock.advanceTime({ seconds: 10 });

    await answerCorrectly();

    expect(screen.getByRole('timer')).toHaveTextContent('0:30');
    expect(await waitForAttempts(fixture)).toMatchObject([{ seconds: 30 }]);
  });

  it('stays stopped when the app returns to an answered question', async () => {
    const { clock } = await startPlayer();
    clock.advanceTime({ seconds: 30 });
    await answerCorrectly();

    setAppState('background');
    setAppState('active');
    clock.advanceTime({ seconds: 15 });
    setAppState('inactive');

    expect(screen.getByRole('timer')).toHaveTextContent('0:30');
  });

  it('stores 1,800 seconds for an attempt of 45 minutes', async () => {
    const fixture = await startPlayer();
    fixture.clock.advanceTime({ minutes: 45 });

    await answerCorrectly();

    expect(await waitForAttempts(fixture)).toMatchObject([{ seconds: 1800 }]);
  });

  it('does not render the question on a tick', async () => {
    const { clock } = await startPlayer();
    const stemProps = screen.getByTestId('stem-crase-1').props;

    clock.advanceTime({ seconds: 7 });
    await screen.findByText('0:07');

    expect(screen.getByTestId('stem-crase-1').props).toBe(stemProps);
  });

  it('resumes on returning to a skipped question', async () => {
    const { clock } = await startPlayer();
    clock.advanceTime({ seconds: 12 });
    await pressButton('Pular');
    await screen.findByText('Enunciado 2 de crase.');
    clock.advanceTime({ seconds: 40 });

    await pressButton('Questão anterior');
    await screen.findByText('Enunciado 1 de crase.');

    expect(screen.getByRole('timer')).toHaveTextContent('0:12');
  });

  it('resumes after process death in the background', async () => {
    const fixture = await startPlayer();
    fixture.clock.advanceTime({ seconds: 12 });
    setAppState('background');

    await launchPlayer(fixture);

    expect(screen.getByRole('timer')).toHaveTextContent('0:12');
  });
});
