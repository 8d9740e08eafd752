import { screen, waitFor } from '@testing-library/react-native';

import { buildQuestions } from '../builders/contentBuilders';
import { pressAccountRow, requestAccountDeletion, signIn, signOut } from './support/accountSteps';
import { createAppFixture, startApp, type AppFixture } from './support/appFixture';
import { pressButton, pressRadio, waitForTextRemoval } from './support/interactions';
import { setAppState } from './support/platformEvents';
import { waitForAttempts } from './support/playerFixture';

/** Resolves to a fixture in airplane mode whose device holds 3 unsent answers. */
async function createFixtureWithUnsentAnswers(): Promise<AppFixture> {
  const app = await createAppFixture();
  const questions = buildQuestions(3);
  const { practiceSessions } = app.device.getUserData();
  const sessionId = await practiceSessions.startSession(
    { kind: 'subject', subjectId: 'portugues', topicIds: [] },
    questions,
  );
  app.setAirplaneMode(true);
  for (const question of questions) {
    await practiceSessions.confirmAnswer(sessionId, { question, chosen: 'B', seconds: 30 });
  }
  return app;
}

describe('sign-out', () => {
  it('lasts across a restart', async () => {
    const { launchApp } = await startApp();
    await signOut();

    await launchApp();

    expect(screen.getByText('Entrar com e-mail')).toBeOnTheScreen();
  });

  it('can be cancelled', async () => {
    await startApp();
    await pressAccountRow('Sair');

    await pressButton('Cancelar');

    await waitForTextRemoval('Sair da conta?');
    expect(screen.getByRole('tab', { name: 'Conta' })).toBeSelected();
  });

  it('uploads unsent answers before it asks for confirmation', async () => {
    const app = await createFixtureWithUnsentAnswers();
    // A monitor that never reports a connection leaves sign-out as the only upload trigger.
    await app.launchApp({ network: { addListener: () => () => {} } });
    app.setAirplaneMode(false);

    await pressAccountRow('Sair');

    await screen.findByText(/^Seu progresso está salvo/);
    expect(app.server.progress.listAttempts(app.userId)).toHaveLength(3);
  });

  it('warns with the count of items that could not be uploaded', async () => {
    const app = await createFixtureWithUnsentAnswers();
    await app.launchApp();

    await pressAccountRow('Sair');

    expect(await screen.findByText(/^3 itens do seu estudo ainda não foram/)).toBeOnTheScreen();
  });

  it('keeps unsent answers for the next sign-in', async () => {
    const app = await createFixtureWithUnsentAnswers();
    await app.launchApp();
    await signOut();
    app.setAirplaneMode(false);

    await signIn(app);

    expect(await waitForAttempts(app)).toHaveLength(3);
  });
});

describe('a secure store that throws', () => {
  async function launchWithoutSecureStore(): Promise<AppFixture> {
    const app = await createFixtureWithUnsentAnswers();
    app.device.services.tokenStorage.isAvailable = false;
    await app.launchApp();
    return app;
  }

  it('leads to the first signed-out screen', async () => {
    await launchWithoutSecureStore();

    expect(screen.getByText('Entrar com e-mail')).toBeOnTheScreen();
  });

  it('loses no unsent answer', async () => {
    const app = await launchWithoutSecureStore();
    app.device.services.tokenStorage.isAvailable = true;
    app.setAirplaneMode(false);

    await signIn(app);

    expect(await waitForAttempts(app)).toHaveLength(3);
  });
});

describe('account deletion', () => {
  async function deleteAccountWithHistory(): Promise<AppFixture> {
    const app = await createFixtureWithUnsentAnswers();
    await app.launchApp();
    app.setAirplaneMode(false);
    await waitForAttempts(app);
    await requestAccountDeletion();
    await screen.findByText('Sua conta e seus dados foram excluídos.');
    return app;
  }

  it('makes the next sign-in start at onboarding with no prior answers', async () => {
    const app = await deleteAccountWithHistory();

    await signIn(app);
    await pressRadio('Médio');
    await pressButton('Começar');

    expect(await screen.findByText('0/30')).toBeOnTheScreen();
  });

  it("erases the user's data from the device", async () => {
    const { device, userId } = await deleteAccountWithHistory();

    const storageKeys = await device.services.storage.getAllKeys();

    expect(storageKeys.filter((key) => key.includes(userId))).toEqual([]);
  });

  it('signs this device out when it happens on another', async () => {
    const { launchHeadlessDevice } = await startApp();
    const otherDevice = await launchHeadlessDevice();
    await otherDevice.getAppData().deleteAccount();

    setAppState('active');

    expect(await screen.findByText('Entrar com e-mail')).toBeOnTheScreen();
  });

  it('warns that store billing continues', async () => {
    await startApp({ isPremium: true });

    await pressAccountRow('Excluir conta');

    expect(await screen.findByText('A cobrança da loja continua')).toBeOnTheScreen();
  });

  it('sends no request when the confirmation is cancelled', async () => {
    const { server, launchApp } = await startApp();
    await pressAccountRow('Excluir conta');
    await pressButton('Excluir minha conta');

    await pressButton('Cancelar');
    await launchApp();

    expect(server.listRequests('DELETE /account')).toEqual([]);
  });

  it('says that it needs a connection while offline', async () => {
    const app = await startApp();
    app.setAirplaneMode(true);

    await pressAccountRow('Excluir conta');

    expect(
      await screen.findByText('Conecte-se à internet para excluir a conta.'),
    ).toBeOnTheScreen();
  });

  it('shows the failure and allows a retry when the server is unavailable', async () => {
    const { server } = await startApp();
    server.injectFault({ type: 'apiError', code: 'service_unavailable', route: 'DELETE /account' });

    await requestAccountDeletion();

    await screen.findByText(/O Certame está fora do ar/);
    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Excluir minha conta' })).toBeEnabled(),
    );
  });
});
