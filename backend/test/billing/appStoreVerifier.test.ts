import { generateKeyPairSync } from 'node:crypto';

import { UnsecuredJWT, jwtVerify } from 'jose';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { createAppStoreVerifier } from '../../src/billing/appStoreVerifier';
import { startFakeStoreServer, type FakeStoreServer } from './fakeStoreServer';

const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const NOT_FOUND_RESPONSE = { status: 404, body: { errorCode: 4040010 } };

let production: FakeStoreServer;
let sandbox: FakeStoreServer;

beforeEach(async () => {
  production = await startFakeStoreServer();
  sandbox = await startFakeStoreServer();
});

afterEach(() => Promise.all([production.stopServer(), sandbox.stopServer()]));

function verifyTransaction(timeoutMs = 30_000) {
  return createAppStoreVerifier({
    productionUrl: production.url,
    sandboxUrl: sandbox.url,
    issuerId: 'issuer-1',
    keyId: 'KEY1',
    privateKey,
    bundleId: 'com.example.certame',
    productIds: ['premium_monthly'],
    timeoutMs,
  }).verifyReceipt('2002');
}

function buildSubscription({
  status = 1,
  originalTransactionId = '2001',
  productId = 'premium_monthly',
  gracePeriodEnd = '2099-02-01',
} = {}) {
  const transaction = { productId, expiresDate: Date.parse('2099-01-01') };
  const renewal = { gracePeriodExpiresDate: Date.parse(gracePeriodEnd) };
  return {
    status,
    originalTransactionId,
    signedTransactionInfo: new UnsecuredJWT(transaction).encode(),
    signedRenewalInfo: new UnsecuredJWT(renewal).encode(),
  };
}

function buildStatusResponse(...lastTransactions: object[]) {
  return { status: 200, body: { data: [{ lastTransactions }] } };
}

describe('request', () => {
  it('requests the subscription statuses of the transaction', async () => {
    await verifyTransaction();

    expect(production.requests).toMatchObject([
      { method: 'GET', path: '/inApps/v1/subscriptions/2002' },
    ]);
  });

  it('signs the bearer token with the configured key', async () => {
    await verifyTransaction();

    const bearerToken = production.requests[0]?.bearerToken ?? '';
    expect(
      await jwtVerify(bearerToken, publicKey, { requiredClaims: ['iat', 'exp'] }),
    ).toMatchObject({
      protectedHeader: { alg: 'ES256', kid: 'KEY1', typ: 'JWT' },
      payload: { iss: 'issuer-1', aud: 'appstoreconnect-v1', bid: 'com.example.certame' },
    });
  });
});

describe('subscription status', () => {
  it('identifies an active subscription by its original transaction', async () => {
    production.responses.GET = buildStatusResponse(buildSubscription({ status: 1 }));

    expect(await verifyTransaction()).toEqual({
      status: 'active',
      purchaseId: '2001',
      expiresAt: new Date('2099-01-01'),
    });
  });

  it('is active until the end of a grace period', async () => {
    production.responses.GET = buildStatusResponse(
      buildSubscription({ status: 4, gracePeriodEnd: '2099-02-01' }),
    );

    expect(await verifyTransaction()).toMatchObject({
      status: 'active',
      expiresAt: new Date('2099-02-01'),
    });
  });

  it('is not active after the end of a grace period', async () => {
    production.responses.GET = buildStatusResponse(
      buildSubscription({ status: 4, gracePeriodEnd: '2020-01-01' }),
    );

    expect((await verifyTransaction()).status).toBe('notActive');
  });

  it.each([2, 3, 5])('is not active with status %i', async (status) => {
    production.responses.GET = buildStatusResponse(buildSubscription({ status }));

    expect(await verifyTransaction()).toEqual({ status: 'notActive', purchaseId: '2001' });
  });

  it('prefers an active subscription to an expired one', async () => {
    production.responses.GET = buildStatusResponse(
      buildSubscription({ status: 2, originalTransactionId: '1001' }),
      buildSubscription({ status: 1, originalTransactionId: '2001' }),
    );

    expect(await verifyTransaction()).toMatchObject({ status: 'active', purchaseId: '2001' });
  });

  it.each([
    ['another product', buildStatusResponse(buildSubscription({ productId: 'other' }))],
    ['a malformed transaction id', { status: 400, body: { errorCode: 4000006 } }],
  ])('is invalid for %s', async (_description, response) => {
    production.responses.GET = response;

    expect((await verifyTransaction()).status).toBe('invalid');
  });

  it.each([
    ['status 429', { status: 429 }],
    ['status 503', { status: 503 }],
    ['another errorCode', { status: 404, body: { errorCode: 4040003 } }],
    ['an HTML body', { status: 200, body: '<html></html>' }],
    ['a body without data', { status: 200, body: {} }],
    ['a subscription without transaction info', buildStatusResponse({ status: 2 })],
    ['an unlisted subscription status', buildStatusResponse(buildSubscription({ status: 6 }))],
  ])('is unknown for %s', async (_description, response) => {
    production.responses.GET = response;

    expect((await verifyTransaction()).status).toBe('unknown');
  });

  it('is unknown after the timeout', async () => {
    production.responses.GET = 'hang';

    expect(await verifyTransaction(50)).toEqual({
      status: 'unknown',
      reason: expect.stringContaining('TimeoutError'),
    });
  });
});

describe('sandbox', () => {
  it.each([NOT_FOUND_RESPONSE, { status: 401 }])(
    'is queried after status $status from production',
    async (response) => {
      production.responses.GET = response;
      sandbox.responses.GET = buildStatusResponse(buildSubscription());

      expect((await verifyTransaction()).status).toBe('active');
    },
  );

  it('is not queried after a server error in production', async () => {
    production.responses.GET = { status: 500 };

    await verifyTransaction();

    expect(sandbox.requests).toEqual([]);
  });

  it('reports a transaction missing from both hosts as invalid', async () => {
    production.responses.GET = NOT_FOUND_RESPONSE;
    sandbox.responses.GET = NOT_FOUND_RESPONSE;

    expect((await verifyTransaction()).status).toBe('invalid');
  });

  it('reports a missing transaction as unknown when production refused the key', async () => {
    production.responses.GET = { status: 401 };
    sandbox.responses.GET = NOT_FOUND_RESPONSE;

    expect((await verifyTransaction()).status).toBe('unknown');
  });
});
