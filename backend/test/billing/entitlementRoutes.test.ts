import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';

import type { Entitlement } from '@certame/contract';

import { grantPremium } from '../../src/billing/grantPremium';
import { hasPremiumAccess } from '../../src/billing/hasPremiumAccess';
import type { ReceiptVerification, ReceiptVerifier } from '../../src/billing/receiptVerifier';
import { subtractFromNow } from '../../src/database/subtractFromNow';
import { startTestServer, type TestServer, type TestUser } from '../support/testServer';

const ACTIVE = {
  status: 'active',
  purchaseId: 'token-1',
  expiresAt: new Date('2099-01-01'),
} as const;
const ACTIVE_PAST_EXPIRY = { ...ACTIVE, expiresAt: new Date('2020-01-01') };
const NOT_ACTIVE = { status: 'notActive', purchaseId: 'token-1' } as const;
const REPLACEMENT = { ...ACTIVE, purchaseId: 'token-2', replacedPurchaseId: 'token-1' };
const INVALID = { status: 'invalid', reason: 'status 404' } as const;
const UNKNOWN = { status: 'unknown', reason: 'status 503' } as const;

const verifyReceipt = vi.fn<ReceiptVerifier['verifyReceipt']>();
let testServer: TestServer;
let user: TestUser;

beforeAll(async () => {
  testServer = await startTestServer({ receiptVerifiers: { googlePlay: { verifyReceipt } } });
});

beforeEach(async () => {
  verifyReceipt.mockReset();
  await testServer.database.deleteFrom('subscriptions').execute();
  user = await testServer.signInUser();
});

afterAll(() => testServer.stopServer());

function postReceipt(verification: ReceiptVerification, sender = user) {
  verifyReceipt.mockResolvedValue(verification);
  return sender.sendRequest('POST', '/entitlement/receipts', {
    store: 'googlePlay',
    token: 'uploaded-token',
  });
}

async function getEntitlement(): Promise<Entitlement> {
  return (await user.sendRequest('GET', '/entitlement')).json();
}

async function setVerificationAge(ageHours: number): Promise<void> {
  const time = subtractFromNow(ageHours, 'hours');
  await testServer.database
    .updateTable('subscriptions')
    .set({ verified_at: time, checked_at: time })
    .execute();
}

describe('POST /entitlement/receipts', () => {
  it('grants premium for an active subscription', async () => {
    const response = await postReceipt(ACTIVE);

    expect(response.json()).toEqual({
      premium: true,
      expiresAt: '2099-01-01T00:00:00.000Z',
      source: 'googlePlay',
    });
  });

  it('grants nothing for a subscription that is not active', async () => {
    const response = await postReceipt(NOT_ACTIVE);

    expect(response.json()).toEqual({ premium: false, expiresAt: null, source: null });
  });

  it('refuses an invalid receipt', async () => {
    expect((await postReceipt(INVALID)).json().code).toBe('invalid_receipt');
  });

  it('responds with a retryable error when the result is unknown', async () => {
    expect((await postReceipt(UNKNOWN)).json().code).toBe('store_unavailable');
  });

  it('refuses a receipt of a store that is not configured', async () => {
    const response = await user.sendRequest('POST', '/entitlement/receipts', {
      store: 'appStore',
      token: '2001',
    });

    expect(response.json().code).toBe('store_not_configured');
  });

  it('assigns a purchase to only one of two concurrent accounts', async () => {
    const otherUser = await testServer.signInUser();

    const responses = await Promise.all([postReceipt(ACTIVE), postReceipt(ACTIVE, otherUser)]);

    expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 409]);
  });

  it('stops counting a purchase that another account replaced', async () => {
    await postReceipt(ACTIVE);

    await postReceipt(REPLACEMENT, await testServer.signInUser());

    expect((await getEntitlement()).premium).toBe(false);
  });

  it('does not count a purchase uploaded after its replacement', async () => {
    await postReceipt(REPLACEMENT, await testServer.signInUser());

    expect((await postReceipt(ACTIVE)).json().premium).toBe(false);
  });
});

describe('GET /entitlement', () => {
  it('does not recheck a subscription verified 23 hours ago', async () => {
    await postReceipt(ACTIVE);
    await setVerificationAge(23);

    await getEntitlement();

    expect(verifyReceipt.mock.calls).toEqual([['uploaded-token']]);
  });

  it('rechecks a day-old subscription once, by its purchase id', async () => {
    await postReceipt(ACTIVE);
    await setVerificationAge(25);

    await getEntitlement();
    await getEntitlement();

    expect(verifyReceipt.mock.calls).toEqual([['uploaded-token'], ['token-1']]);
  });

  it('extends a subscription that renewed at its expiry', async () => {
    await postReceipt(ACTIVE_PAST_EXPIRY);
    verifyReceipt.mockResolvedValue(ACTIVE);

    expect((await getEntitlement()).expiresAt).toBe('2099-01-01T00:00:00.000Z');
  });

  it('revokes premium when the store reports it as not active', async () => {
    await postReceipt(ACTIVE);
    await setVerificationAge(25);
    verifyReceipt.mockResolvedValue(NOT_ACTIVE);

    expect((await getEntitlement()).premium).toBe(false);
  });

  it.each([UNKNOWN, INVALID])(
    'keeps premium past expiry when a recheck is $status',
    async (verification) => {
      await postReceipt(ACTIVE_PAST_EXPIRY);
      await setVerificationAge(30 * 24);
      verifyReceipt.mockResolvedValue(verification);

      expect((await getEntitlement()).premium).toBe(true);
    },
  );

  it('repeats a recheck whose result was unknown', async () => {
    await postReceipt(ACTIVE);
    await setVerificationAge(25);
    verifyReceipt.mockResolvedValueOnce(UNKNOWN).mockResolvedValueOnce(NOT_ACTIVE);
    await getEntitlement();

    expect((await getEntitlement()).premium).toBe(false);
  });

  it('restores premium when an inactive subscription recovers', async () => {
    await postReceipt(NOT_ACTIVE);
    await setVerificationAge(25);
    verifyReceipt.mockResolvedValue(ACTIVE);

    expect((await getEntitlement()).premium).toBe(true);
  });

  it('reports the source that lasts longest', async () => {
    await grantPremium(testServer.database, user.email, 30);
    await postReceipt(ACTIVE);

    expect((await getEntitlement()).source).toBe('googlePlay');
  });

  it('keeps a grant when a subscription is not active', async () => {
    await grantPremium(testServer.database, user.email, 30);
    await postReceipt(NOT_ACTIVE);

    expect(await getEntitlement()).toMatchObject({ premium: true, source: 'operator' });
  });
});

describe('hasPremiumAccess', () => {
  it.each([
    [6, true],
    [8, false],
  ])('past expiry and %i days after the last check, is %s', async (dayCount, expectedAccess) => {
    await postReceipt(ACTIVE_PAST_EXPIRY);
    await setVerificationAge(dayCount * 24);

    expect(await hasPremiumAccess(testServer.database, user.userId)).toBe(expectedAccess);
  });
});
