import { screen } from '@testing-library/react-native';

import type { AppFixture } from './appFixture';
import { fillInput, openTab, pressButton } from './interactions';

/** Starts on the first signed-out screen. */
export async function signIn({ server }: AppFixture, email = 'ana@example.com'): Promise<void> {
  await pressButton('Entrar com e-mail');
  await fillInput('E-mail', email);
  await pressButton('Enviar código');
  await screen.findByLabelText('Código de acesso');
  await fillInput('Código de acesso', server.accounts.getLastCode(email));
}

export async function pressAccountRow(name: string | RegExp): Promise<void> {
  await openTab('Conta');
  await pressButton(name);
}

export async function signOut(): Promise<void> {
  await pressAccountRow('Sair');
  await pressButton(/^Sair (da conta|mesmo assim)$/);
  await screen.findByText('Entrar com e-mail');
}

export async function requestAccountDeletion(): Promise<void> {
  await pressAccountRow('Excluir conta');
  await pressButton('Excluir minha conta');
  await pressButton('Excluir definitivamente');
}
