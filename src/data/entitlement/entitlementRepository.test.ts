import { describe, expect, it } from 'vitest';

import type { Fault } from '../../../test/server/faultInjector';
import {
  getAccess,
  getSyncState,
  startDataFixture,
  syncDevices,
  waitUntil,
} from '../../../test/support/dataFixture';

const PLAN_ID = 'premium_monthly';

async function startAsFreeUser() {
  const fixture = await startDataFixture();
  const device = await fixture.launchDevice();
  const { entitlement } = device.getUserData();
  return { ...fixture, device, entitlement, billing: device.services.billing };
}

describe('purchasePlan', () => {
  it('grants premium before it resolves', async () => {
    const { device, entitlement } = await startAsFreeUser();

    expect(await entitlement.purchasePlan(PLAN_ID)).toBe('active');
    expect(getAccess(device)).toBe('premium');
  });

  it.each(['cancelled', 'failed'] as const)('reports a %s purchase', async (outcome) => {
    const { entitlement, billing } = await startAsFreeUser();
    billing.selectOutcome = () => outcome;

    expect(await entitlement.purchasePlan(PLAN_ID)).toBe(outcome);
  });

  it('adds the premium guide sections to a downloaded subject', async () => {
    const { device, entitlement, disconnectDevice } = await startAsFreeUser();
    const { content } = device.getUserData();
    await content.startDownload('portugues');

    await entitlement.purchasePlan(PLAN_ID);
    await waitUntil(() => getSyncState(device).status === 'idle');
    disconnectDevice(device);

    expect((await content.loadGuideSection('portugues', 'crase', 4))?.body).toBe(
      'Texto da regra 4.',
    );
  });

  it.each<Fault>([
    { type: 'unreachable' },
    { type: 'apiError', code: 'store_unavailable' },
    { type: 'apiError', code: 'store_not_configured' },
  ])('keeps the receipt across a restart after the fault %j', async (fault) => {
    const { server, device, entitlement, billing } = await startAsFreeUser();
    server.injectFault(fault);
    expect(await entitlement.purchasePlan(PLAN_ID)).toBe('pending');
    await device.killApp();
    billing.status = 'unknown';
    server.removeAllFaults();

    await device.launchApp();
    await syncDevices(device);

    expect(getAccess(device)).toBe('premium');
  });
});

describe('a receipt queued before a restart, with the store offline', () => {
  async function restartWithQueuedReceipt() {
    const { device, entitlement, billing, disconnectDevice } = await startAsFreeUser();
    const reconnectDevice = disconnectDevice(device);
    await entitlement.purchasePlan(PLAN_ID);
    billing.status = 'unknown';
    billing.receipts = [];
    await device.launchApp();
    return { device, reconnectDevice, entitlement: device.getUserData().entitlement };
  }

  it('sets hasUnsentReceipt', async () => {
    const { entitlement } = await restartWithQueuedReceipt();

    expect(entitlement.state.getState().hasUnsentReceipt).toBe(true);
  });

  it('clears hasUnsentReceipt once it is uploaded', async () => {
    const { device, entitlement, reconnectDevice } = await restartWithQueuedReceipt();

    reconnectDevice();
    await syncDevices(device);

    expect(entitlement.state.getState().hasUnsentReceipt).toBe(false);
  });

  it('makes a restore report a pending purchase', async () => {
    const { entitlement } = await restartWithQueuedReceipt();

    expect(await entitlement.restorePurchases()).toBe('pending');
  });
});

describe("a subscriber's first check on a device", () => {
  it('adds the premium guide sections to a subject that a free user downloaded', async () => {
    const { server, device, signInWithCode } = await startAsFreeUser();
    await device.getUserData().content.startDownload('portugues');
    await device.getAppData().signOut();
    const { profile } = server.accounts.createAccount({ email: 'bia@example.com' });
    server.entitlements.grantPremium(profile.id);
    const heldCheck = server.injectFault({ type: 'holdResponse', route: 'GET /entitlement' });
    await signInWithCode(device, 'bia@example.com');
    const { content } = device.getUserData();
    await content.syncContent();

    heldCheck.removeFault();
    await waitUntil(() => getSyncState(device).status === 'idle');

    expect(content.state.getState().downloads.portugues?.pack?.hasPremiumChunks).toBe(true);
  });
});

describe('restorePurchases', () => {
  it("grants premium for the store account's subscription", async () => {
    const { entitlement, billing } = await startAsFreeUser();
    await billing.purchase(PLAN_ID);

    expect(await entitlement.restorePurchases()).toBe('active');
  });

  it('reports that the store account has no subscription', async () => {
    const { entitlement } = await startAsFreeUser();

    expect(await entitlement.restorePurchases()).toBe('notActive');
  });

  it("rejects with the server's reason for refusing the receipt", async () => {
    const { server, entitlement, billing } = await startAsFreeUser();
    await billing.purchase(PLAN_ID);
    server.injectFault({ type: 'apiError', code: 'receipt_in_use' });

    await expect(entitlement.restorePurchases()).rejects.toMatchObject({ code: 'receipt_in_use' });
  });
});

describe('an active store status for a free user', () => {
  it('uploads the receipt at the next sync', async () => {
    const { device, billing } = await startAsFreeUser();
    await billing.purchase(PLAN_ID);

    await syncDevices(device);

    expect(getAccess(device)).toBe('premium');
  });

  it('does not upload a refused receipt again', async () => {
    const { server, device, billing } = await startAsFreeUser();
    await billing.purchase(PLAN_ID);
    const route = 'POST /entitlement/receipts';
    server.injectFault({ type: 'apiError', code: 'invalid_receipt', route });

    await syncDevices(device, device);

    expect(server.listRequests(route)).toHaveLength(1);
  });

  it("does not give the previous user's unsent purchase to the next user", async () => {
    const { server, device, entitlement, disconnectDevice, signInWithCode } =
      await startAsFreeUser();
    disconnectDevice(device);
    await entitlement.purchasePlan(PLAN_ID);
    await device.getAppData().signOut();
    server.removeAllFaults();

    await signInWithCode(device, 'bia@example.com');
    await syncDevices(device);

    expect(getAccess(device)).toBe('free');
  });
});
