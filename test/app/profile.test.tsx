import { screen, waitFor } from '@testing-library/react-native';

import type { Profile } from '@certame/contract';

import { pressAccountRow, signIn } from './support/accountSteps';
import { startApp } from './support/appFixture';
import { fillInput, pressButton, pressControl, pressRadio } from './support/interactions';
import { pressHardwareBack } from './support/platformEvents';

const GOAL_INPUT_LABEL = 'Meta diária, questões por dia';

async function selectExamDate(date: string): Promise<void> {
  await pressButton(/^Data da prova:/);
  await fillInput('date picker', `${date}T23:30`);
}

describe('onboarding', () => {
  function startOnboarding() {
    return startApp({ profile: { level: null, displayName: '' } });
  }

  async function submitWithLevel(): Promise<void> {
    await pressRadio('Superior');
    await pressButton('Começar');
  }

  it('follows the first sign-in and leads to Home with 0 of the goal', async () => {
    await signIn(await startApp({ isSignedIn: false }), 'bia@example.com');

    await submitWithLevel();

    expect(await screen.findByText('0/30')).toBeOnTheScreen();
  });

  it('uploads every field', async () => {
    const { server, userId } = await startOnboarding();
    await selectExamDate('2027-03-07');
    await pressRadio('100');
    await fillInput('Seu nome', ' Bia ');

    await submitWithLevel();

    await waitFor(() =>
      expect(server.accounts.getProfile(userId)).toMatchObject({
        level: 'higher',
        examDate: '2027-03-07',
        dailyGoal: 100,
        displayName: 'Bia',
      }),
    );
  });

  it('requires a level', async () => {
    await startOnboarding();

    await pressButton('Começar');

    expect(await screen.findByText('Escolha o nível do seu concurso.')).toBeOnTheScreen();
  });

  it.each(['', '4', '201'])('refuses the daily goal "%s"', async (goalText) => {
    await startOnboarding();
    await fillInput(GOAL_INPUT_LABEL, goalText);

    await submitWithLevel();

    expect(await screen.findByText('Escolha de 5 a 200 questões por dia.')).toBeOnTheScreen();
  });

  it.each([
    ['5', '0/5'],
    ['200', '0/200'],
  ])('accepts the daily goal %s', async (goalText, expectedCount) => {
    await startOnboarding();
    await fillInput(GOAL_INPUT_LABEL, goalText);

    await submitWithLevel();

    expect(await screen.findByText(expectedCount)).toBeOnTheScreen();
  });

  it('refuses yesterday as the exam date', async () => {
    await startOnboarding();
    await selectExamDate('2027-01-10');

    await submitWithLevel();

    expect(await screen.findByText('Escolha uma data a partir de hoje.')).toBeOnTheScreen();
  });

  it('accepts today as the exam date', async () => {
    await startOnboarding();
    await selectExamDate('2027-01-11');

    await submitWithLevel();

    expect(await screen.findByText('É hoje. Boa prova!')).toBeOnTheScreen();
  });

  it('refuses a name of 61 characters', async () => {
    await startOnboarding();
    await fillInput('Seu nome', 'a'.repeat(61));

    await submitWithLevel();

    expect(await screen.findByText('Use até 60 caracteres.')).toBeOnTheScreen();
  });

  it('shows the cause of a failed save', async () => {
    const { device } = await startOnboarding();
    device.failWrites(/profile/);

    await submitWithLevel();

    expect(await screen.findByText(/O aparelho está sem espaço/)).toBeOnTheScreen();
  });

  it('signs out to change the address', async () => {
    await startOnboarding();

    await pressControl('link', 'Trocar e-mail');

    expect(await screen.findByText('Entrar com e-mail')).toBeOnTheScreen();
  });
});

describe('the profile editor', () => {
  async function startProfileEditor(profile?: Partial<Profile>) {
    const app = await startApp({ profile });
    await pressAccountRow('Ana');
    return app;
  }

  it('shows the address of the account', async () => {
    await startProfileEditor();

    expect(await screen.findByText('ana@example.com')).toBeOnTheScreen();
  });

  it('saves offline and returns to the updated profile card', async () => {
    const app = await startProfileEditor();
    app.setAirplaneMode(true);
    await pressRadio('50');

    await pressButton('Salvar');

    expect(await screen.findByText('Nível médio · 50 questões por dia')).toBeOnTheScreen();
  });

  it('clears the exam date', async () => {
    const { server, userId } = await startProfileEditor({ examDate: '2027-03-07' });
    await pressButton('Remover data da prova');

    await pressButton('Salvar');

    await waitFor(() => expect(server.accounts.getProfile(userId).examDate).toBeNull());
  });

  it('accepts an unchanged exam date that has passed', async () => {
    await startProfileEditor({ examDate: '2026-12-20' });
    await pressRadio('50');

    await pressButton('Salvar');

    expect(await screen.findByText('Nível médio · 50 questões por dia')).toBeOnTheScreen();
  });

  it('keeps the typed name when leaving is cancelled', async () => {
    await startProfileEditor();
    await fillInput('Seu nome', 'Aninha');

    pressHardwareBack();
    await pressButton('Continuar editando');

    expect(screen.getByLabelText('Seu nome')).toHaveDisplayValue('Aninha');
  });

  it('discards changes after confirmation', async () => {
    await startProfileEditor();
    await pressRadio('50');

    await pressButton('Voltar');
    await pressButton('Descartar');

    expect(await screen.findByText('Nível médio · 30 questões por dia')).toBeOnTheScreen();
  });
});
