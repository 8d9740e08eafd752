import { screen } from '@testing-library/react-native';

import { buildQuestions } from '../builders/contentBuilders';
import { pressAccountRow, signIn } from './support/accountSteps';
import { createAppFixture } from './support/appFixture';
import { pressButton, waitForTextRemoval } from './support/interactions';
import { recordAnswers } from './support/studySteps';

const NOTICE_TITLE = 'Buscando o seu histórico';

/** The account has 3 wrong answers, which the new device receives after `removeFault`. */
async function signInOnNewDevice() {
  const app = await createAppFixture({ isSignedIn: false, isPremium: true });
  const otherDevice = await app.launchHeadlessDevice();
  await recordAnswers(otherDevice, buildQuestions(3), 'B');
  await otherDevice.getUserData().sync.syncNow();
  const fault = app.server.injectFault({ type: 'holdResponse', route: 'GET /sync' });
  await app.launchApp();
  await signIn(app);
  await screen.findByText('Olá, Ana');
  return fault;
}

it('shows a notice on Home until the first sync ends', async () => {
  const { removeFault } = await signInOnNewDevice();
  expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();

  removeFault();

  await waitForTextRemoval(NOTICE_TITLE);
});

it('does not prompt for a first question on Home during the first sync', async () => {
  await signInOnNewDevice();

  expect(screen.queryByText('Responda a primeira questão')).toBeNull();
});

it.each(['Desempenho', 'Caderno de erros'])(
  'replaces the empty state of %s during the first sync',
  async (shortcut) => {
    await signInOnNewDevice();

    await pressButton(shortcut);

    expect(await screen.findByRole('heading', { name: NOTICE_TITLE })).toBeOnTheScreen();
  },
);

it('replaces the empty state of the notes during the first sync', async () => {
  await signInOnNewDevice();

  await pressAccountRow(/^Minhas anotações/);

  expect(await screen.findByRole('heading', { name: NOTICE_TITLE })).toBeOnTheScreen();
});
