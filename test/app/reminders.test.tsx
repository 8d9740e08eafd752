import { Linking } from 'react-native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { startRunner } from './mockExams/examSteps';
import { pressAccountRow, requestAccountDeletion, signIn, signOut } from './support/accountSteps';
import { createAppFixture, startApp, type AppFixture } from './support/appFixture';
import { fillInput, openTab, pressButton, pressRadio } from './support/interactions';
import { setAppState } from './support/platformEvents';
import { startPlayer } from './support/playerFixture';

async function setReminderSwitch(isOn: boolean): Promise<void> {
  await openTab('Conta');
  fireEvent(await screen.findByLabelText('Lembrete de revisão'), 'valueChange', isOn);
}

describe('the reminder schedule', () => {
  async function startWithReminder(): Promise<AppFixture> {
    const app = await startApp();
    await setReminderSwitch(true);
    await waitFor(() => expect(app.reminders.schedule).not.toBeNull());
    return app;
  }

  it('defaults to 19:00', async () => {
    const { reminders } = await startWithReminder();

    expect(reminders.schedule?.time).toEqual({ hour: 19, minute: 0 });
  });

  it('follows a change of time', async () => {
    const { reminders } = await startWithReminder();

    await pressButton('Lembrete às 19:00');
    await fillInput('time picker', '2027-01-11T06:45');

    await waitFor(() => expect(reminders.schedule?.time).toEqual({ hour: 6, minute: 45 }));
  });

  it('follows a change of language', async () => {
    const { reminders } = await startWithReminder();

    await pressButton('Aparência e idioma');
    await pressRadio('English');

    await waitFor(() => expect(reminders.schedule?.title).toBe('Time to review'));
  });

  it('is restored at launch after the system has removed it', async () => {
    const { reminders, launchApp } = await startWithReminder();
    await reminders.cancelReminder();

    await launchApp();

    await waitFor(() => expect(reminders.schedule?.time).toEqual({ hour: 19, minute: 0 }));
  });

  it.each([
    ['turning the switch off', () => setReminderSwitch(false)],
    ['sign-out', signOut],
    ['account deletion', requestAccountDeletion],
  ])('is cancelled by %s', async (_description, runAction) => {
    const { reminders } = await startWithReminder();

    await runAction();

    await waitFor(() => expect(reminders.schedule).toBeNull());
  });

  it('is cancelled when the server revokes the session', async () => {
    const { reminders, server, userId } = await startWithReminder();
    server.accounts.revokeTokens(userId);

    setAppState('active');

    await waitFor(() => expect(reminders.schedule).toBeNull());
  });

  it('is cancelled after the permission is revoked in the system settings', async () => {
    const { reminders } = await startWithReminder();

    setAppState('background');
    reminders.isPermissionGranted = false;
    setAppState('active');

    await waitFor(() => expect(reminders.schedule).toBeNull());
  });

  it('is off for the next user of the device', async () => {
    const app = await startWithReminder();
    app.server.accounts.createAccount({ email: 'bia@example.com' });
    await signOut();

    await signIn(app, 'bia@example.com');
    await openTab('Conta');

    expect(app.reminders.schedule).toBeNull();
  });

  it('reports a failure to schedule', async () => {
    const { reminders } = await startApp();
    jest.spyOn(reminders, 'scheduleReminder').mockRejectedValue(new Error('Alarm limit reached'));

    await setReminderSwitch(true);

    expect(await screen.findByText(/^Não foi possível atualizar o lembrete/)).toBeOnTheScreen();
  });
});

describe('a refused notification permission', () => {
  async function refusePermission(): Promise<AppFixture> {
    const app = await startApp();
    app.reminders.isPermissionGranted = false;
    await setReminderSwitch(true);
    await screen.findByText('Notificações bloqueadas');
    return app;
  }

  it('leaves the reminder off', async () => {
    const { reminders } = await refusePermission();

    await pressButton('Agora não');

    expect(reminders.schedule).toBeNull();
  });

  it('offers the system settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await refusePermission();

    await pressButton('Abrir configurações');

    await waitFor(() => expect(openSettings).toHaveBeenCalledTimes(1));
  });
});

describe('a tap on the reminder', () => {
  it.each([
    { isPremium: true, expectedTitle: 'Revisão espaçada' },
    { isPremium: false, expectedTitle: 'Caderno de erros' },
  ])('opens $expectedTitle when isPremium is $isPremium', async ({ isPremium, expectedTitle }) => {
    const { reminders } = await startApp({ isPremium });

    act(reminders.simulateTap);

    expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('opens the review queue when it launches the app', async () => {
    const { reminders, launchApp } = await createAppFixture({ isPremium: true });
    jest.spyOn(reminders, 'addTapListener').mockImplementationOnce((listener) => {
      listener();
      return () => {};
    });

    await launchApp();

    expect(await screen.findByRole('heading', { name: 'Revisão espaçada' })).toBeOnTheScreen();
  });

  it('leaves a mock exam on screen', async () => {
    const { reminders } = await startRunner();

    act(reminders.simulateTap);

    expect(screen.getByTestId('stem-crase-1')).toBeOnTheScreen();
  });

  it('closes an open player, whose session can be continued from Home', async () => {
    const { reminders } = await startPlayer();

    act(reminders.simulateTap);
    await pressButton('Voltar');

    expect(await screen.findByRole('button', { name: /^Continuar/ })).toBeOnTheScreen();
  });

  it('asks before it discards unsaved input', async () => {
    const { reminders } = await startApp();
    await pressAccountRow('Ana');
    await fillInput('Seu nome', 'Aninha');

    act(reminders.simulateTap);
    await pressButton('Descartar');

    expect(await screen.findByRole('heading', { name: 'Caderno de erros' })).toBeOnTheScreen();
  });
});
