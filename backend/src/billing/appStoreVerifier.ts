import type { KeyObject } from 'node:crypto';

import { SignJWT, decodeJwt } from 'jose';
import { Type, type Static } from 'typebox';

import type { ReceiptVerification, ReceiptVerifier, VerifiedPurchase } from './receiptVerifier';
import {
  createStoreVerifier,
  parseStoreResponse,
  sendStoreRequest,
  validateStoreData,
  type StoreResponse,
} from './storeRequest';

const SUBSCRIPTION_STATUS = { active: 1, expired: 2, billingRetry: 3, gracePeriod: 4, revoked: 5 };
const INVALID_TRANSACTION_ID_ERROR = 4000006;
const TRANSACTION_NOT_FOUND_ERROR = 4040010;

const SubscriptionSchema = Type.Object({
  status: Type.Number(),
  originalTransactionId: Type.String(),
  signedTransactionInfo: Type.String(),
  signedRenewalInfo: Type.Optional(Type.String()),
});
const StatusResponseSchema = Type.Object({
  data: Type.Array(Type.Object({ lastTransactions: Type.Array(SubscriptionSchema) })),
});
const TransactionSchema = Type.Object({ productId: Type.String(), expiresDate: Type.Number() });
const RenewalSchema = Type.Object({ gracePeriodExpiresDate: Type.Number() });
const ErrorSchema = Type.Object({ errorCode: Type.Number() });

type Subscription = Static<typeof SubscriptionSchema>;

type AppStoreOptions = {
  productionUrl: string;
  sandboxUrl: string;
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
  bundleId: string;
  productIds: string[];
  timeoutMs: number;
};

function signBearerToken(options: AppStoreOptions): Promise<string> {
  return new SignJWT({ bid: options.bundleId })
    .setProtectedHeader({ alg: 'ES256', kid: options.keyId, typ: 'JWT' })
    .setIssuer(options.issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5 minutes')
    .sign(options.privateKey);
}

function readErrorCode({ status, bodyText }: StoreResponse): number | null {
  if (status !== 400 && status !== 404) return null;
  return validateStoreData(ErrorSchema, JSON.parse(bodyText)).errorCode;
}

// The JWS comes from Apple over TLS, never from the client, so its signature is not checked.
function decodeTransaction(subscription: Subscription) {
  return validateStoreData(TransactionSchema, decodeJwt(subscription.signedTransactionInfo));
}

function readGracePeriodEnd({ signedRenewalInfo = '' }: Subscription): Date {
  const renewal = validateStoreData(RenewalSchema, decodeJwt(signedRenewalInfo));
  return new Date(renewal.gracePeriodExpiresDate);
}

function interpretSubscription(subscription: Subscription): VerifiedPurchase {
  const purchaseId = subscription.originalTransactionId;
  const { expiresDate } = decodeTransaction(subscription);
  switch (subscription.status) {
    case SUBSCRIPTION_STATUS.active:
      return { status: 'active', purchaseId, expiresAt: new Date(expiresDate) };
    case SUBSCRIPTION_STATUS.gracePeriod: {
      const expiresAt = readGracePeriodEnd(subscription);
      if (expiresAt <= new Date()) return { status: 'notActive', purchaseId };
      return { status: 'active', purchaseId, expiresAt };
    }
    case SUBSCRIPTION_STATUS.expired:
    case SUBSCRIPTION_STATUS.billingRetry:
    case SUBSCRIPTION_STATUS.revoked:
      return { status: 'notActive', purchaseId };
    default:
      throw new Error(`Unknown App Store subscription status ${subscription.status}`);
  }
}

function interpretResponse(response: StoreResponse, productIds: string[]): ReceiptVerification {
  const errorCode = readErrorCode(response);
  if (errorCode === INVALID_TRANSACTION_ID_ERROR || errorCode === TRANSACTION_NOT_FOUND_ERROR) {
    return { status: 'invalid', reason: `The App Store responded with errorCode ${errorCode}` };
  }
  const purchases = parseStoreResponse(StatusResponseSchema, response)
    .data.flatMap((group) => group.lastTransactions)
    .filter((subscription) => productIds.includes(decodeTransaction(subscription).productId))
    .map(interpretSubscription);
  const purchase = purchases.find(({ status }) => status === 'active') ?? purchases[0];
  return purchase ?? { status: 'invalid', reason: `productId is not in ${productIds.join(',')}` };
}

export function createAppStoreVerifier(options: AppStoreOptions): ReceiptVerifier {
  return createStoreVerifier(options.timeoutMs, async (transactionId, signal) => {
    const path = `/inApps/v1/subscriptions/${encodeURIComponent(transactionId)}`;
    const init = { signal, headers: { Authorization: `Bearer ${await signBearerToken(options)}` } };

    const productionResponse = await sendStoreRequest(options.productionUrl + path, init);
    // Production responds 401 until the app's first release, when only sandbox purchases exist.
    const isUnauthorized = productionResponse.status === 401;
    if (!isUnauthorized && readErrorCode(productionResponse) !== TRANSACTION_NOT_FOUND_ERROR) {
      return interpretResponse(productionResponse, options.productIds);
    }

    const sandboxResponse = await sendStoreRequest(options.sandboxUrl + path, init);
    if (isUnauthorized && readErrorCode(sandboxResponse) === TRANSACTION_NOT_FOUND_ERROR) {
      throw new Error('Production responded with status 401, and the sandbox has no transaction');
    }
    return interpretResponse(sandboxResponse, options.productIds);
  });
}
