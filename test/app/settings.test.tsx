import { Linking } from 'react-native';
import { screen } from '@testing-library/react-native';

import { pressAccountRow } from './support/accountSteps';
import { createAppFixture, startApp } from './support/appFixture';
import { openTab, pressButton, pressControl, pressRadio } from './support/interactions';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

it('shows the version of the app configuration', async () => {
  await startApp();

  await openTab('Conta');

  expect(await screen.findByText('Certame · versão 1.2.3')).toBeOnTheScreen();
});

describe('appearance', () => {
  async function startOnAppearance() {
    const app = await startApp();
    await pressAccountRow('Aparência e idioma');
    return app;
  }

  /** Resolves once the setting has been stored. */
  async function selectSetting(name: string): Promise<void> {
    await pressRadio(name);
    await screen.findByRole('radio', { name, checked: true });
  }

  it('applies the text size to the preview', async () => {
    await startOnAppearance();

    await selectSetting('Muito grande');

    expect(screen.getByText(/^Este é o tamanho do texto/)).toHaveStyle({ fontSize: 22 });
  });

  it('changes the language without leaving the screen', async () => {
    await startOnAppearance();

    await selectSetting('English');

    expect(await screen.findByText('Question text size')).toBeOnTheScreen();
  });

  it('keeps the theme after a restart', async () => {
    const { launchApp } = await startOnAppearance();
    await selectSetting('Escuro');

    await launchApp();

    expect(screen.getByText('Olá, Ana')).toHaveStyle({ color: '#EDF0F5' });
  });

  it('leaves native dialogs to the system theme by default', async () => {
    const setNativeColorScheme = jest.fn();
    const { launchApp } = await createAppFixture();

    await launchApp({ setNativeColorScheme });

    expect(setNativeColorScheme).toHaveBeenLastCalledWith('unspecified');
  });

  it('applies a selected theme to native dialogs', async () => {
    const setNativeColorScheme = jest.fn();
    const { launchApp } = await createAppFixture();
    await launchApp({ setNativeColorScheme });
    await pressAccountRow('Aparência e idioma');

    await selectSetting('Escuro');

    expect(setNativeColorScheme).toHaveBeenLastCalledWith('dark');
  });

  it('keeps the language after a restart', async () => {
    const { launchApp } = await startOnAppearance();
    await selectSetting('English');

    await launchApp();

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('keeps the text size after a restart', async () => {
    const { launchApp } = await startOnAppearance();
    await selectSetting('Grande');

    await launchApp();
    await pressAccountRow('Aparência e idioma');

    expect(await screen.findByRole('radio', { name: 'Grande' })).toBeChecked();
  });

  it('keeps the previous setting when the write fails', async () => {
    const { device } = await startOnAppearance();
    device.failWrites(/settings/);

    await pressRadio('Escuro');

    await screen.findByText(/O aparelho está sem espaço/);
    expect(screen.getByRole('radio', { name: 'Escuro' })).not.toBeChecked();
  });
});

describe('sources and disclaimer', () => {
  beforeEach(async () => {
    await startApp();
    await pressAccountRow('Fontes e aviso legal');
  });

  it('states the independence from government bodies and boards', async () => {
    expect(
      await screen.findByText(/não representa nenhum órgão público nem banca/),
    ).toBeOnTheScreen();
  });

  it('links to the official text of the constitution', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);

    await pressControl('link', 'Constituição Federal');

    expect(openUrl).toHaveBeenCalledWith(
      'https://www.planalto.gov.br/ccivil_03/constituicao/constituicao.htm',
    );
  });

  it('opens the privacy policy', async () => {
    await pressButton('Privacidade');

    expect(await screen.findByText('Política de privacidade')).toBeOnTheScreen();
  });
});

describe('a legal document', () => {
  async function openPrivacyPolicyOffline() {
    const app = await startApp({ isSignedIn: false });
    app.setAirplaneMode(true);
    await pressControl('link', 'Privacidade');
    await screen.findByText(/^Não foi possível carregar o contato/);
    return app;
  }

  it('opens signed out and offline', async () => {
    await openPrivacyPolicyOffline();

    expect(screen.getByRole('heading', { name: 'O que guardamos' })).toBeOnTheScreen();
  });

  it("loads the operator's contact when the connection returns", async () => {
    const app = await openPrivacyPolicyOffline();

    app.setAirplaneMode(false);

    expect(await screen.findByText('contato@example.com')).toBeOnTheScreen();
  });

  it('shows the stored contact offline after a restart', async () => {
    const app = await startApp({ isSignedIn: false });
    await pressControl('link', 'Privacidade');
    await screen.findByText('Editora Exemplo');
    app.setAirplaneMode(true);

    await app.launchApp();
    await pressControl('link', 'Termos de uso');

    expect(await screen.findByText('Editora Exemplo')).toBeOnTheScreen();
  });
});
