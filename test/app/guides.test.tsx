import { screen, waitFor } from '@testing-library/react-native';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

import { buildGuide, buildGuideSection } from '../builders/contentBuilders';
import { createAppFixture, type AppFixture } from './support/appFixture';
import { pressButton, waitForTextRemoval } from './support/interactions';
import { setAppState } from './support/platformEvents';
import { answerCorrectly, answerWrongly, selectOption } from './support/playerSteps';
import { downloadSubject, openTopics } from './support/subjectSteps';

const GUIDE_WITH_QUESTIONS = buildGuide({
  sections: [
    buildGuideSection({ title: 'Conceito' }),
    buildGuideSection({
      kind: 'quickCheck',
      title: 'Fixação',
      questionIds: ['crase-1', 'crase-2'],
    }),
  ],
});

/** The default guide has the sections `Regra 1` to `Regra 5`. */
async function createGuideFixture({ guide = buildGuide(), isPremium = false } = {}) {
  const app = await createAppFixture({ isPremium });
  app.server.content.publishGuide(guide);
  await app.device.getUserData().sync.syncNow();
  return app;
}

async function openGuide(): Promise<void> {
  await openTopics();
  await pressButton('Guia: Crase');
}

async function startInGuide(options?: Parameters<typeof createGuideFixture>[0]) {
  const app = await createGuideFixture(options);
  await app.launchApp();
  await openGuide();
  await screen.findByRole('button', { name: 'Próxima seção' });
  return app;
}

async function startInQuickCheck() {
  const app = await startInGuide({ guide: GUIDE_WITH_QUESTIONS });
  await pressButton('Fixação');
  await screen.findByText('Enunciado 1 de crase.');
  return app;
}

async function uploadAttempts({ server, userId }: AppFixture) {
  setAppState('background');
  await waitFor(() => expect(server.progress.listAttempts(userId)).not.toEqual([]));
  return server.progress.listAttempts(userId);
}

describe('a free user', () => {
  it('reads sections 1 to 3 in order', async () => {
    await startInGuide();
    expect(screen.getByText('Texto da regra 1.')).toBeOnTheScreen();

    await pressButton('Próxima seção');
    expect(await screen.findByText('Texto da regra 2.')).toBeOnTheScreen();

    await pressButton('Próxima seção');
    expect(await screen.findByText('Texto da regra 3.')).toBeOnTheScreen();
  });

  it('gets the paywall for section 4', async () => {
    await startInGuide();

    await pressButton('Regra 4');

    expect(await screen.findByText('Estude com o Certame Premium')).toBeOnTheScreen();
  });

  it('returns to the requested section after a purchase', async () => {
    await startInGuide();
    await pressButton('Regra 4');

    await pressButton('Assinar');

    expect(await screen.findByText('Texto da regra 4.')).toBeOnTheScreen();
  });

  it('returns to a locked section after closing the paywall', async () => {
    await startInGuide();
    await pressButton('Regra 4');

    await pressButton('Fechar');

    expect(await screen.findByRole('button', { name: 'Regra 4' })).toBeCollapsed();
  });
});

describe('the reading position', () => {
  it('is restored after a restart', async () => {
    const app = await startInGuide();
    await pressButton('Regra 3');
    await screen.findByText('Texto da regra 3.');

    await app.launchApp();
    await openGuide();

    expect(await screen.findByText('Texto da regra 3.')).toBeOnTheScreen();
  });

  it('is restored at the question after the last answer', async () => {
    const app = await startInQuickCheck();
    await answerCorrectly();

    await app.launchApp();
    await openGuide();

    expect(await screen.findByText('Enunciado 2 de crase.')).toBeOnTheScreen();
  });

  it('ignores a locked section', async () => {
    const app = await startInGuide();
    await pressButton('Regra 4');
    await pressButton('Fechar');

    await app.launchApp();
    await openGuide();

    expect(await screen.findByText('Texto da regra 1.')).toBeOnTheScreen();
  });

  it('continues to practice after the last section', async () => {
    await startInGuide({ isPremium: true });
    await pressButton('Regra 5');

    await pressButton('Praticar este assunto');

    expect(await screen.findByText('Questão 1 de 3')).toBeOnTheScreen();
  });
});

describe('an inline question', () => {
  it('reveals the verdict and the commentary', async () => {
    await startInQuickCheck();

    await answerWrongly();

    expect(screen.getByText('Você errou. Gabarito: A')).toBeOnTheScreen();
    expect(screen.getByText('Comentário do gabarito.')).toBeOnTheScreen();
  });

  it('plays one haptic per answer', async () => {
    await startInQuickCheck();

    await answerCorrectly();

    await waitFor(() =>
      expect(jest.mocked(notificationAsync).mock.calls).toEqual([
        [NotificationFeedbackType.Success],
      ]),
    );
  });

  it('records an attempt with the guide context', async () => {
    const app = await startInQuickCheck();

    await answerWrongly();

    expect(await uploadAttempts(app)).toMatchObject([
      { questionId: 'crase-1', chosen: 'B', context: 'guide' },
    ]);
  });

  it('excludes the time spent in another section from its seconds', async () => {
    const app = await startInQuickCheck();
    app.clock.advanceTime({ seconds: 20 });
    await pressButton('Conceito');
    await screen.findByRole('button', { name: 'Próxima seção' });
    app.clock.advanceTime({ minutes: 5 });
    await pressButton('Fixação');
    await screen.findByText('Enunciado 1 de crase.');
    app.clock.advanceTime({ seconds: 10 });

    await answerCorrectly();

    expect(await uploadAttempts(app)).toMatchObject([{ seconds: 30 }]);
  });

  it('keeps its answer while another section is read', async () => {
    await startInQuickCheck();
    await answerCorrectly();

    await pressButton('Conceito');
    await pressButton('Fixação');

    expect(await screen.findByText('Você acertou!')).toBeOnTheScreen();
  });

  it('does not reveal the key when the answer cannot be stored', async () => {
    const { device } = await startInQuickCheck();
    device.failWrites(/progress/);

    await selectOption('A');
    await pressButton('Confirmar');

    expect(await screen.findByText(/O aparelho está sem espaço/)).toBeOnTheScreen();
    expect(screen.queryByText('Você acertou!')).toBeNull();
  });

  it('opens the report form', async () => {
    await startInQuickCheck();
    await answerWrongly();

    await pressButton('Reportar problema');

    expect(await screen.findByText('Qual é o problema desta questão?')).toBeOnTheScreen();
  });

  it('needs no answer when it is annulled', async () => {
    const app = await createGuideFixture({ guide: GUIDE_WITH_QUESTIONS });
    app.server.content.annulQuestion('crase-1');
    await app.launchApp();
    await openGuide();
    await pressButton('Fixação');

    await pressButton('Próxima');

    expect(await screen.findByText('Enunciado 2 de crase.')).toBeOnTheScreen();
  });
});

describe('the section score', () => {
  it('counts the correct answers', async () => {
    await startInQuickCheck();
    await answerCorrectly();
    await pressButton('Próxima');
    await answerWrongly();

    await pressButton('Concluir');

    expect(await screen.findByText('Você acertou 1 de 2')).toBeOnTheScreen();
  });

  it('includes an answer given before a restart', async () => {
    const app = await startInQuickCheck();
    await answerCorrectly();
    await app.launchApp();
    await openGuide();
    await answerWrongly();

    await pressButton('Concluir');

    expect(await screen.findByText('Você acertou 1 de 2')).toBeOnTheScreen();
  });

  it('counts the skipped questions', async () => {
    await startInQuickCheck();
    await pressButton('Pular');
    await answerCorrectly();

    await pressButton('Concluir');

    expect(await screen.findByText('1 questão sem resposta')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  it('explains that a guide without a download needs a connection', async () => {
    const app = await createGuideFixture();
    app.setAirplaneMode(true);
    await app.launchApp();

    await openGuide();

    expect(await screen.findByText(/Este guia não está no aparelho/)).toBeOnTheScreen();
  });

  it('loads a missing section on reconnection', async () => {
    const app = await startInGuide();
    app.setAirplaneMode(true);
    await pressButton('Regra 2');
    await screen.findByText(/Esta seção não está no aparelho/);

    app.setAirplaneMode(false);

    expect(await screen.findByText('Texto da regra 2.')).toBeOnTheScreen();
  });

  it('opens a premium section of a subject downloaded before the purchase', async () => {
    const app = await createGuideFixture();
    const { content, entitlement } = app.device.getUserData();
    await content.startDownload('portugues');
    await entitlement.purchasePlan('premium_annual');
    await waitFor(() =>
      expect(content.state.getState().downloads.portugues?.pack?.hasPremiumChunks).toBe(true),
    );
    app.setAirplaneMode(true);
    await app.launchApp();
    await openGuide();

    await pressButton('Regra 5');

    expect(await screen.findByText('Texto da regra 5.')).toBeOnTheScreen();
  });

  it('asks for a connection in a premium section after 8 days', async () => {
    const app = await createGuideFixture({ isPremium: true });
    await app.launchApp();
    await downloadSubject();
    app.setAirplaneMode(true);
    app.clock.advanceTime({ days: 8 });
    await app.launchApp();
    await openGuide();

    await pressButton('Regra 4');

    expect(await screen.findByText('Conecte-se para continuar')).toBeOnTheScreen();
  });
});

it('closes an open premium section when premium is revoked', async () => {
  const { server, userId } = await startInGuide({ isPremium: true });
  await pressButton('Regra 4');
  await screen.findByText('Texto da regra 4.');
  server.entitlements.revokePremium(userId);

  setAppState('active');

  await waitForTextRemoval('Texto da regra 4.');
});
