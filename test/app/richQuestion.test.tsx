import { screen } from '@testing-library/react-native';

import { buildQuestions } from '../builders/contentBuilders';
import { createAppFixture } from './support/appFixture';
import { pressButton } from './support/interactions';
import { launchPlayer, startPlayer, storeSession } from './support/playerFixture';

function startMarkdownQuestion(stem: string) {
  return startPlayer(buildQuestions(1, { stem, textFormat: 'markdown' }));
}

it('shows Markdown syntax in a plain question literally', async () => {
  await startPlayer(buildQuestions(1, { stem: '2*3*4 <INPUT> ____ R$ 5' }));

  expect(screen.getByText('2*3*4 <INPUT> ____ R$ 5')).toBeOnTheScreen();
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
