import { generateKeyPairSync } from 'node:crypto';

import { jwtVerify } from 'jose';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { createGooglePlayVerifier } from '../../src/billing/googlePlayVerifier';
import { startFakeStoreServer, type FakeStoreServer } from './fakeStoreServer';

const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
const PURCHASES_PATH = '/androidpublisher/v3/applications/com.example.certame/purchases';

let publisher: FakeStoreServer;
let oauth: FakeStoreServer;

beforeEach(async () => {
  publisher = await startFakeStoreServer();
  oauth = await startFakeStoreServer();
  publisher.responses.POST = { status: 204 };
  oauth.responses.POST = { status: 200, body: { access_token: 'access-1', expires_in: 3600 } };
});

afterEach(() => Promise.all([publisher.stopServer(), oauth.stopServer()]));

function createVerifier(timeoutMs = 30_000) {
  return createGooglePlayVerifier({
    apiUrl: publisher.url,
    tokenUrl: oauth.url,
    clientEmail: 'billing@example.com',
    privateKey,
    packageName: 'com.example.certame',
    productIds: ['premium'],
    timeoutMs,
  });
}

function verifyPurchase(timeoutMs?: number) {
  return createVerifier(timeoutMs).verifyReceipt('token-1');
}

function buildSubscriptionResponse({
  state = 'ACTIVE',
  acknowledgement = 'ACKNOWLEDGED',
  productId = 'premium',
  expiryTime = '2099-01-01T00:00:00Z',
  linkedPurchaseToken,
}: Record<string, string> = {}) {
  const body = {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${acknowledgement}`,
    lineItems: [{ productId, expiryTime }],
    linkedPurchaseToken,
  };
  return { status: 200, body };
}

describe('request', () => {
  it('exchanges a signed assertion for an access token', async () => {
    await verifyPurchase();

    const form = new URLSearchParams(oauth.requests[0]?.body);
    const { payload } = await jwtVerify(form.get('assertion') ?? '', publicKey, {
      algorithms: ['RS256'],
      requiredClaims: ['iat', 'exp'],
    });
    expect(form.get('grant_type')).toBe('urn:ietf:params:oauth:grant-type:jwt-bearer');
    expect(payload).toMatchObject({
      iss: 'billing@example.com',
      aud: oauth.url,
      scope: 'https://www.googleapis.com/auth/androidpublisher',
    });
  });

  it('requests the subscription with the access token', async () => {
    await verifyPurchase();

    expect(publisher.requests).toMatchObject([
      { path: `${PURCHASES_PATH}/subscriptionsv2/tokens/token-1`, bearerToken: 'access-1' },
    ]);
  });

  it('reuses an unexpired access token', async () => {
    const verifier = createVerifier();

    await verifier.verifyReceipt('token-1');
    await verifier.verifyReceipt('token-2');

    expect(oauth.requests).toHaveLength(1);
  });

  it('replaces an access token that is about to expire', async () => {
    oauth.responses.POST = { status: 200, body: { access_token: 'access-1', expires_in: 30 } };
    const verifier = createVerifier();

    await verifier.verifyReceipt('token-1');
    await verifier.verifyReceipt('token-2');

    expect(oauth.requests).toHaveLength(2);
  });
});

describe('subscription state', () => {
  it.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])(
    'is active until expiryTime when %s',
    async (state) => {
      publisher.responses.GET = buildSubscriptionResponse({ state });

      expect(await verifyPurchase()).toEqual({
        status: 'active',
        purchaseId: 'token-1',
        expiresAt: new Date('2099-01-01'),
      });
    },
  );

  it('is not active when CANCELED and past expiryTime', async () => {
    publisher.responses.GET = buildSubscriptionResponse({
      state: 'CANCELED',
      expiryTime: '2020-01-01T00:00:00Z',
    });

    expect((await verifyPurchase()).status).toBe('notActive');
  });

  it.each(['EXPIRED', 'ON_HOLD', 'PAUSED', 'PENDING'])('is not active when %s', async (state) => {
    publisher.responses.GET = buildSubscriptionResponse({ state });

    expect(await verifyPurchase()).toEqual({ status: 'notActive', purchaseId: 'token-1' });
  });

  it('is unknown for an unlisted state', async () => {
    publisher.responses.GET = buildSubscriptionResponse({ state: 'UNSPECIFIED' });

    expect((await verifyPurchase()).status).toBe('unknown');
  });

  it('is invalid for another product', async () => {
    publisher.responses.GET = buildSubscriptionResponse({ productId: 'other' });

    expect((await verifyPurchase()).status).toBe('invalid');
  });

  it('reports the linked purchase as replaced', async () => {
    publisher.responses.GET = buildSubscriptionResponse({ linkedPurchaseToken: 'token-0' });

    expect(await verifyPurchase()).toMatchObject({ replacedPurchaseId: 'token-0' });
  });

  it('does not replace the linked purchase while payment is pending', async () => {
    publisher.responses.GET = buildSubscriptionResponse({
      state: 'PENDING',
      linkedPurchaseToken: 'token-0',
    });

    expect(await verifyPurchase()).toEqual({ status: 'notActive', purchaseId: 'token-1' });
  });
});

describe('errors', () => {
  it.each([
    [410, 'notActive'],
    [400, 'invalid'],
    [404, 'invalid'],
    [401, 'unknown'],
    [403, 'unknown'],
    [429, 'unknown'],
    [503, 'unknown'],
  ])('maps HTTP status %i to %s', async (status, expectedStatus) => {
    publisher.responses.GET = { status };

    expect((await verifyPurchase()).status).toBe(expectedStatus);
  });

  it('is unknown when the service account is refused', async () => {
    oauth.responses.POST = { status: 400, body: { error: 'invalid_grant' } };
    publisher.responses.GET = buildSubscriptionResponse();

    expect((await verifyPurchase()).status).toBe('unknown');
  });

  it('is unknown after the timeout', async () => {
    publisher.responses.GET = 'hang';

    expect(await verifyPurchase(200)).toEqual({
      status: 'unknown',
      reason: expect.stringContaining('TimeoutError'),
    });
  });
});

describe('acknowledgement', () => {
  it('acknowledges a new active purchase', async () => {
    publisher.responses.GET = buildSubscriptionResponse({ acknowledgement: 'PENDING' });

    await verifyPurchase();

    expect(publisher.requests[1]).toMatchObject({
      method: 'POST',
      path: `${PURCHASES_PATH}/subscriptions/premium/tokens/token-1:acknowledge`,
    });
  });

  it.each([
    ['an acknowledged purchase', { state: 'ACTIVE', acknowledgement: 'ACKNOWLEDGED' }],
    ['an unpaid purchase', { state: 'PENDING', acknowledgement: 'PENDING' }],
  ])('does not acknowledge %s', async (_description, fields) => {
    publisher.responses.GET = buildSubscriptionResponse(fields);

    await verifyPurchase();

    expect(publisher.requests).toMatchObject([{ method: 'GET' }]);
  });

  it('is unknown when the acknowledgement fails', async () => {
    publisher.responses.GET = buildSubscriptionResponse({ acknowledgement: 'PENDING' });
    publisher.responses.POST = { status: 503 };

    expect((await verifyPurchase()).status).toBe('unknown');
  });
});
