import { screen } from '@testing-library/react-native';

import { createAppFixture, startApp } from './support/appFixture';
import { fillInput, pressButton } from './support/interactions';
import { pressHardwareBack, setAppState } from './support/platformEvents';

async function submitEmail(email = 'ana@example.com') {
  await pressButton('Entrar com e-mail');
  await fillInput('E-mail', email);
  await pressButton('Enviar código');
}

async function openCodeScreen() {
  const app = await startApp({ isSignedIn: false });
  await submitEmail();
  await screen.findByText('Confira o seu e-mail');
  return { ...app, code: app.server.accounts.getLastCode('ana@example.com') };
}

it('shows the independence disclaimer to a new install', async () => {
  await startApp({ isSignedIn: false });

  expect(screen.getByText(/não representa órgão público nem banca/)).toBeOnTheScreen();
});

it('refuses an address without a complete domain', async () => {
  await startApp({ isSignedIn: false });

  await submitEmail('ana@gmail');

  expect(await screen.findByText(/Digite um e-mail válido/)).toBeOnTheScreen();
});

it('shows a retry message when the code is requested offline', async () => {
  const app = await startApp({ isSignedIn: false });
  app.setAirplaneMode(true);

  await submitEmail();

  expect(await screen.findByText(/Confira a internet e tente de novo/)).toBeOnTheScreen();
});

it('accepts a pasted code with a space after a restart', async () => {
  const { code, launchApp } = await openCodeScreen();
  await launchApp();

  await fillInput('Código de acesso', `${code.slice(0, 3)} ${code.slice(3)}`);

  expect(await screen.findByRole('tab', { name: 'Início' })).toBeSelected();
});

it('sends no second e-mail when the code screen is restored', async () => {
  const { server, launchApp } = await openCodeScreen();

  await launchApp();

  expect(screen.getByText('Confira o seu e-mail')).toBeOnTheScreen();
  expect(server.listRequests('POST /auth/request-code')).toHaveLength(1);
});

it('shows a retry message for a wrong code', async () => {
  const { code } = await openCodeScreen();

  await fillInput('Código de acesso', code === '000000' ? '111111' : '000000');

  expect(await screen.findByText(/Código incorreto/)).toBeOnTheScreen();
});

it('disables the resend button during the cooldown', async () => {
  const { clock } = await openCodeScreen();

  clock.advanceTime({ seconds: 18 });

  expect(await screen.findByRole('button', { name: 'Reenviar código em 0:42' })).toBeDisabled();
});

it('resends the code after the cooldown', async () => {
  const { clock } = await openCodeScreen();
  clock.advanceTime({ seconds: 60 });

  await pressButton('Reenviar código');

  expect(await screen.findByText('Enviamos um novo código.')).toBeOnTheScreen();
});

it('keeps the address when going back from a restored code screen', async () => {
  const { launchApp } = await openCodeScreen();
  await launchApp();

  pressHardwareBack();

  expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue('ana@example.com');
});

it('opens offline for a signed-in user', async () => {
  const app = await createAppFixture();
  app.setAirplaneMode(true);

  await app.launchApp();

  expect(screen.getByRole('tab', { name: 'Início' })).toBeSelected();
});

it('returns to the first screen with a retry message after a 401', async () => {
  const { server, userId } = await startApp();
  server.accounts.revokeTokens(userId);

  setAppState('active');

  expect(await screen.findByText(/Sua sessão expirou/)).toBeOnTheScreen();
});
