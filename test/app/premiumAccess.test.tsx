import { Linking } from 'react-native';
import { screen } from '@testing-library/react-native';

import type { Entitlement } from '@certame/contract';

import { PremiumBanner } from '../../src/components/premium/PremiumBanner';
import { unavailableBillingService } from '../../src/lib/device/unavailableBillingService';
import { signIn } from './support/accountSteps';
import { createAppFixture, startApp } from './support/appFixture';
import { openTab, pressButton } from './support/interactions';
import { setAppState } from './support/platformEvents';

const AD_TEXT = 'Espaço publicitário';
const PAYWALL_TITLE = 'Estude com o Certame Premium';
const REVIEW_QUEUE_HEADING = 'Como funciona';

function openReviewQueue(): Promise<void> {
  return pressButton(/Revisão espaçada|Revisões em dia/);
}

async function startOfflineAsPremium({ elapsedDays }: { elapsedDays: number }) {
  const app = await createAppFixture({ isPremium: true });
  app.setAirplaneMode(true);
  app.clock.advanceTime({ days: elapsedDays });
  await app.launchApp();
  return app;
}

describe('a premium screen', () => {
  it('stays unlocked after a relaunch with the server unreachable', async () => {
    const app = await createAppFixture({ isPremium: true });
    const fault = app.server.injectFault({ type: 'unreachable' });
    await app.launchApp();
    await fault.waitForRequest();

    await openReviewQueue();

    expect(await screen.findByText(REVIEW_QUEUE_HEADING)).toBeOnTheScreen();
  });

  it('stays unlocked for 7 days offline', async () => {
    await startOfflineAsPremium({ elapsedDays: 7 });

    await openReviewQueue();

    expect(await screen.findByText(REVIEW_QUEUE_HEADING)).toBeOnTheScreen();
  });

  it('asks for a connection after 8 days offline', async () => {
    await startOfflineAsPremium({ elapsedDays: 8 });

    await openReviewQueue();

    expect(await screen.findByText('Conecte-se para continuar')).toBeOnTheScreen();
  });

  it('reports a failed manual check', async () => {
    await startOfflineAsPremium({ elapsedDays: 8 });
    await openReviewQueue();

    await pressButton('Conferir agora');

    expect(await screen.findByText(/Não deu para conferir o plano/)).toBeOnTheScreen();
  });

  it('unlocks after a successful manual check', async () => {
    const { server } = await startOfflineAsPremium({ elapsedDays: 8 });
    await openReviewQueue();
    server.removeAllFaults();

    await pressButton('Conferir agora');

    expect(await screen.findByText(REVIEW_QUEUE_HEADING)).toBeOnTheScreen();
  });

  it('becomes the paywall when the server revokes premium', async () => {
    const { server, userId } = await startApp({ isPremium: true });
    await openReviewQueue();
    await screen.findByText(REVIEW_QUEUE_HEADING);
    server.entitlements.revokePremium(userId);

    setAppState('active');

    expect(await screen.findByText(PAYWALL_TITLE)).toBeOnTheScreen();
  });
});

describe('the ad', () => {
  it('appears on Home for a free user', async () => {
    await startApp();

    expect(screen.getByText(AD_TEXT)).toBeOnTheScreen();
  });

  it('is on no screen after a purchase', async () => {
    await startApp();
    await openReviewQueue();

    await pressButton('Assinar');
    await screen.findByText(REVIEW_QUEUE_HEADING);

    expect(screen.queryByText(AD_TEXT, { includeHiddenElements: true })).toBeNull();
  });

  it("never renders during a premium user's launch", async () => {
    const app = await createAppFixture({ isPremium: true });
    const AdBanner = jest.fn(() => null);

    await app.launchApp({ AdBanner });

    expect(AdBanner).not.toHaveBeenCalled();
  });

  it('never renders on a new device before the entitlement arrives', async () => {
    const app = await createAppFixture({ isPremium: true, isSignedIn: false });
    const AdBanner = jest.fn(() => null);
    app.server.injectFault({ type: 'hang', route: 'GET /entitlement' });
    await app.launchApp({ AdBanner });

    await signIn(app);
    await screen.findByText('Olá, Ana');

    expect(AdBanner).not.toHaveBeenCalled();
  });

  it('stays hidden from a premium user after 8 days offline', async () => {
    await startOfflineAsPremium({ elapsedDays: 8 });

    expect(screen.queryByText(AD_TEXT)).toBeNull();
  });
});

describe('the release banner', () => {
  it('opens the paywall', async () => {
    const app = await createAppFixture();
    await app.launchApp({ AdBanner: PremiumBanner });

    await pressButton('Conheça o Premium');

    expect(await screen.findByText(PAYWALL_TITLE)).toBeOnTheScreen();
  });

  it('is absent when the store has reported no plans', async () => {
    const app = await createAppFixture();
    await app.launchApp({ AdBanner: PremiumBanner, billing: unavailableBillingService });

    await openReviewQueue();
    await screen.findByText('Assinaturas indisponíveis');

    expect(screen.queryByText('Conheça o Premium', { includeHiddenElements: true })).toBeNull();
  });
});

describe('the subscription screen', () => {
  async function openSubscription(): Promise<void> {
    await openTab('Conta');
    await pressButton('Assinatura');
  }

  async function startOnSubscription(entitlement?: Partial<Entitlement>) {
    const app = await createAppFixture();
    if (entitlement) app.server.entitlements.grantPremium(app.userId, entitlement);
    await app.device.getUserData().sync.syncNow();
    await app.launchApp();
    await openSubscription();
    return app;
  }

  it("shows the expiry date in the device's time zone", async () => {
    await startOnSubscription({ expiresAt: '2027-03-01T01:00:00.000Z' });

    expect(await screen.findByText('28/02/2027')).toBeOnTheScreen();
  });

  it('shows an operator grant without a store link', async () => {
    await startOnSubscription({ source: 'operator' });

    expect(await screen.findByText('Cortesia do Certame')).toBeOnTheScreen();
    expect(screen.queryByText('Gerenciar na loja')).toBeNull();
  });

  it.each([
    ['appStore', 'https://apps.apple.com/account/subscriptions'],
    ['googlePlay', 'https://play.google.com/store/account/subscriptions'],
  ] as const)('links to the management page of %s', async (source, expectedUrl) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    await startOnSubscription({ source });

    await pressButton('Gerenciar na loja');

    expect(openUrl).toHaveBeenCalledWith(expectedUrl);
  });

  it('shows the unverified state after 8 days offline', async () => {
    await startOfflineAsPremium({ elapsedDays: 8 });

    await openSubscription();

    expect(await screen.findByText('Plano a conferir')).toBeOnTheScreen();
  });

  it('shows the new subscription after a purchase on the paywall', async () => {
    await startOnSubscription();
    await pressButton('Conhecer o Premium');

    await pressButton('Assinar');

    expect(await screen.findByText('Ativo, com tudo liberado')).toBeOnTheScreen();
  });

  it('drops the result of an earlier restore after a purchase', async () => {
    await startOnSubscription();
    await pressButton('Restaurar compra');
    await screen.findByText('Nenhuma assinatura ativa');

    await pressButton('Conhecer o Premium');
    await pressButton('Assinar');
    await screen.findByText('Ativo, com tudo liberado');

    expect(screen.queryByText('Nenhuma assinatura ativa')).toBeNull();
  });

  it('restores a purchase', async () => {
    const { device } = await startOnSubscription();
    device.services.billing.receipts = [{ store: 'googlePlay', token: 'premium_annual.1' }];

    await pressButton('Restaurar compra');

    expect(await screen.findByText('Ativo, com tudo liberado')).toBeOnTheScreen();
  });
});
