import { EventEmitter, once } from 'node:events';
import { screen } from '@testing-library/react-native';

import { unavailableBillingService } from '../../src/lib/device/unavailableBillingService';
import { createAppFixture, startApp } from './support/appFixture';
import { pressButton, pressRadio, waitForTextRemoval } from './support/interactions';

const RECEIPT_ROUTE = 'POST /entitlement/receipts';
const REVIEW_QUEUE_HEADING = 'Como funciona';

/** The Review Queue shows the paywall to a free user. */
function openPaywall(): Promise<void> {
  return pressButton('Revisão espaçada');
}

async function startOnPaywall() {
  const app = await startApp();
  await openPaywall();
  await screen.findByRole('button', { name: 'Assinar' });
  return { ...app, billing: app.device.services.billing };
}

it('replaces the Mock Builder for a free user', async () => {
  await startApp();

  await pressButton('Simulado');

  expect(await screen.findByText('Estude com o Certame Premium')).toBeOnTheScreen();
});

it('returns to the previous screen when closed', async () => {
  await startOnPaywall();

  await pressButton('Fechar');

  expect(await screen.findByRole('tab', { name: 'Início' })).toBeSelected();
});

describe('the plans', () => {
  it('preselect the annual plan, with its saving and billed price', async () => {
    await startOnPaywall();

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(
      /Anual.*Economize 37%.*R\$ 149,90\/ano/,
    );
  });

  it('state the renewal price of the selected plan', async () => {
    await startOnPaywall();

    await pressRadio('Mensal');

    expect(screen.getByText(/^Renova automaticamente por R\$ 19,90\/mês/)).toBeOnTheScreen();
  });

  it('show a loading state until the store responds', async () => {
    const { device } = await startApp();
    device.services.billing.getPlans = () => new Promise(() => {});

    await openPaywall();

    expect(await screen.findByText('Buscando os planos na loja…')).toBeOnTheScreen();
  });

  it('load on a retry after a store error', async () => {
    const { device } = await startApp();
    jest.spyOn(device.services.billing, 'getPlans').mockRejectedValueOnce(new Error('Timeout'));
    await openPaywall();

    await pressButton('Tentar de novo');

    expect(await screen.findAllByRole('radio')).toHaveLength(2);
  });

  it('are unavailable with the release billing service', async () => {
    const app = await createAppFixture();
    await app.launchApp({ billing: unavailableBillingService });

    await openPaywall();

    expect(await screen.findByText('Assinaturas indisponíveis')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Assinar' })).toBeNull();
  });
});

describe('a purchase', () => {
  it('buys the selected plan', async () => {
    const { billing } = await startOnPaywall();
    await pressRadio('Mensal');

    await pressButton('Assinar');
    await screen.findByText(REVIEW_QUEUE_HEADING);

    expect(billing.receipts[0]?.token).toMatch(/^premium_monthly\./);
  });

  it('reveals the gated screen', async () => {
    await startOnPaywall();

    await pressButton('Assinar');

    expect(await screen.findByText(REVIEW_QUEUE_HEADING)).toBeOnTheScreen();
  });

  it('cannot start again while the store dialog is open', async () => {
    const { billing } = await startOnPaywall();
    const storeDialog = new EventEmitter();
    billing.selectOutcome = () => once(storeDialog, 'close').then(() => 'cancelled');

    await pressButton('Assinar');

    expect(await screen.findByRole('button', { name: 'Assinar', busy: true })).toBeDisabled();
    storeDialog.emit('close');
  });

  it.each([
    ['cancelled', 'Compra cancelada'],
    ['failed', 'A compra não foi concluída'],
  ] as const)('reports the outcome %s', async (outcome, expectedTitle) => {
    const { billing } = await startOnPaywall();
    billing.selectOutcome = () => outcome;

    await pressButton('Assinar');

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('reports why the server refused its receipt', async () => {
    const { server } = await startOnPaywall();
    server.injectFault({ type: 'apiError', code: 'receipt_in_use', route: RECEIPT_ROUTE });

    await pressButton('Assinar');

    expect(await screen.findByText(/já está ligada a outra conta/)).toBeOnTheScreen();
  });
});

describe('a queued receipt', () => {
  async function startWithQueuedReceipt() {
    const app = await startOnPaywall();
    app.setAirplaneMode(true);
    await pressButton('Assinar');
    await screen.findByText('Compra guardada');
    return app;
  }

  it('unlocks the screen on reconnection', async () => {
    const app = await startWithQueuedReceipt();

    app.setAirplaneMode(false);

    expect(await screen.findByText(REVIEW_QUEUE_HEADING)).toBeOnTheScreen();
  });

  it('is sent again on request', async () => {
    const { server } = await startWithQueuedReceipt();
    server.removeAllFaults();

    await pressButton('Confirmar compra');

    expect(await screen.findByText(REVIEW_QUEUE_HEADING)).toBeOnTheScreen();
  });

  it('prevents a second purchase after a restart while the store status is unknown', async () => {
    const app = await startWithQueuedReceipt();
    app.billing.status = 'unknown';
    await app.launchApp();

    await openPaywall();

    expect(await screen.findByText('Compra guardada')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Assinar' })).toBeNull();
  });

  it('is no longer reported as pending once the server refuses it', async () => {
    const app = await startWithQueuedReceipt();
    app.server.injectFault({ type: 'apiError', code: 'invalid_receipt', route: RECEIPT_ROUTE });

    app.setAirplaneMode(false);

    await waitForTextRemoval('Compra guardada');
  });
});

it('offers no purchase when the store already has an active subscription', async () => {
  const app = await createAppFixture();
  app.device.services.billing.status = 'active';
  await app.launchApp();

  await openPaywall();

  expect(await screen.findByText('A loja já tem uma assinatura sua')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Assinar' })).toBeNull();
});

describe('a restore', () => {
  it("unlocks the screen with the store account's subscription", async () => {
    const { billing } = await startOnPaywall();
    billing.receipts = [{ store: 'googlePlay', token: 'premium_annual.1' }];

    await pressButton('Restaurar compra');

    expect(await screen.findByText(REVIEW_QUEUE_HEADING)).toBeOnTheScreen();
  });

  it('reports that the store account has no subscription', async () => {
    await startOnPaywall();

    await pressButton('Restaurar compra');

    expect(await screen.findByText('Nenhuma assinatura ativa')).toBeOnTheScreen();
  });
});
