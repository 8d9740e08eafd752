import { screen } from '@testing-library/react-native';

import type { AnswerOption } from '@certame/contract';

import { openSettingsRepository } from '../../src/data/settings/settingsRepository';
import { buildQuestions } from '../builders/contentBuilders';
import { createAppFixture } from './support/appFixture';
import { pressButton } from './support/interactions';
import { launchPlayer, startPlayer, storeSession } from './support/playerFixture';
import { answerCorrectly } from './support/playerSteps';

function startMarkdownQuestion(stem: string) {
  return startPlayer(buildQuestions(1, { stem, textFormat: 'markdown' }));
}

it('shows Markdown syntax literally in every field of a plain question', async () => {
  const text = '# **2*3*4** <INPUT> ____ | a | ![b](c)';
  const options = [
    { key: 'A', text },
    { key: 'B', text: 'Nenhuma' },
  ] satisfies AnswerOption[];
  await startPlayer(buildQuestions(1, { passage: text, stem: text, options, commentary: text }));

  await answerCorrectly();

  expect(screen.getAllByText(text)).toHaveLength(4);
});

it.each(['plain', 'markdown'] as const)(
  'joins "R$" to its amount with a no-break space in %s text',
  async (textFormat) => {
    await startPlayer(buildQuestions(1, { stem: 'Multa de R$ 5.000', textFormat }));

    expect(
      screen.getByText('Multa de R$\u00a05.000', { normalizer: (text) => text }),
    ).toBeOnTheScreen();
  },
);

it('scales a heading with the reading text size', async () => {
  const questions = buildQuestions(1, { stem: '## Título\nTexto', textFormat: 'markdown' });
  const fixture = await createAppFixture({ questions });
  const settings = await openSettingsRepository(fixture.device.services.storage);
  await settings.updateSettings({ questionTextSize: 'extraLarge' });
  await storeSession(fixture, questions);

  await launchPlayer(fixture);

  expect(screen.getByText('Título')).toHaveStyle({ fontSize: 24.75 });
});

it('gives bold text the warning color inside a callout only', async () => {
  await startMarkdownQuestion('> **Dentro** do aviso\n\n**Fora** do aviso');

  expect(screen.getByText('Dentro')).toHaveStyle({ color: '#8A5800' });
  expect(screen.getByText('Fora')).toHaveStyle({ color: '#14181F' });
});

it.each([
  ['**termo**', { fontFamily: 'Inter_700Bold' }],
  ['*termo*', { fontFamily: 'Inter_400Regular_Italic' }],
  ['++termo++', { textDecorationLine: 'underline' }],
] as const)('formats %s', async (markdown, expectedStyle) => {
  await startMarkdownQuestion(`O ${markdown} destacado`);

  expect(screen.getByText('termo')).toHaveStyle(expectedStyle);
});

it('shows HTML in a Markdown question as text', async () => {
  await startMarkdownQuestion('A tag <b>negrito</b>');

  expect(screen.getByText('A tag <b>negrito</b>')).toBeOnTheScreen();
});

it('enlarges a downloaded figure offline', async () => {
  const fixture = await createAppFixture();
  const dataUri = 'data:image/webp;base64,AAAA';
  const hash = fixture.server.content.publishFigure({ width: 400, height: 300, dataUri });
  fixture.server.content.updateQuestion('crase-1', {
    stem: `![Planta do salão](figure:${hash})`,
    textFormat: 'markdown',
    figureHashes: [hash],
  });
  await storeSession(fixture, buildQuestions(1));
  fixture.setAirplaneMode(true);
  await launchPlayer(fixture);

  await pressButton('Ampliar figura: Planta do salão');

  expect(await screen.findByLabelText('Planta do salão')).toHaveProp('source', { uri: dataUri });
});
