import { Type, type Static } from 'typebox';

import { createAccessTokenCache, type ServiceAccount } from './googleAccessToken';
import type { ReceiptVerifier, VerifiedPurchase } from './receiptVerifier';
import {
  assertSuccessStatus,
  createStoreVerifier,
  parseStoreResponse,
  sendStoreRequest,
} from './storeRequest';

const LineItemSchema = Type.Object({
  productId: Type.String(),
  expiryTime: Type.Optional(Type.String({ format: 'date-time' })),
});
const SubscriptionSchema = Type.Object({
  subscriptionState: Type.String(),
  acknowledgementState: Type.Optional(Type.String()),
  linkedPurchaseToken: Type.Optional(Type.String()),
  lineItems: Type.Array(LineItemSchema),
});

type LineItem = Static<typeof LineItemSchema>;
type Subscription = Static<typeof SubscriptionSchema>;

type GooglePlayOptions = ServiceAccount & {
  apiUrl: string;
  packageName: string;
  productIds: string[];
  timeoutMs: number;
};

function readExpiryTime({ productId, expiryTime }: LineItem): Date {
  if (!expiryTime) throw new Error(`The line item of productId ${productId} has no expiryTime`);
  return new Date(expiryTime);
}

function interpretSubscription(
  purchaseId: string,
  subscription: Subscription,
  lineItem: LineItem,
): VerifiedPurchase {
  const identity = { purchaseId, replacedPurchaseId: subscription.linkedPurchaseToken };
  switch (subscription.subscriptionState) {
    case 'SUBSCRIPTION_STATE_ACTIVE':
    case 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD':
      return { ...identity, status: 'active', expiresAt: readExpiryTime(lineItem) };
    // Renewal is off, but the paid period still counts.
    case 'SUBSCRIPTION_STATE_CANCELED': {
      const expiresAt = readExpiryTime(lineItem);
      if (expiresAt <= new Date()) return { ...identity, status: 'notActive' };
      return { ...identity, status: 'active', expiresAt };
    }
    case 'SUBSCRIPTION_STATE_EXPIRED':
    case 'SUBSCRIPTION_STATE_ON_HOLD':
    case 'SUBSCRIPTION_STATE_PAUSED':
      return { ...identity, status: 'notActive' };
    // An unpaid plan change has not replaced the linked purchase yet.
    case 'SUBSCRIPTION_STATE_PENDING':
      return { purchaseId, status: 'notActive' };
    default:
      throw new Error(`Unknown Google Play subscriptionState ${subscription.subscriptionState}`);
  }
}

function createPurchasesClient(options: GooglePlayOptions) {
  const { loadAccessToken } = createAccessTokenCache(options);
  const baseUrl = `${options.apiUrl}/androidpublisher/v3/applications/${options.packageName}/purchases`;

  async function sendRequest(method: 'GET' | 'POST', path: string, signal: AbortSignal) {
    const headers = { Authorization: `Bearer ${await loadAccessToken(signal)}` };
    return sendStoreRequest(baseUrl + path, { method, headers, signal });
  }

  function fetchSubscription(token: string, signal: AbortSignal) {
    return sendRequest('GET', `/subscriptionsv2/tokens/${encodeURIComponent(token)}`, signal);
  }

  async function acknowledgePurchase(productId: string, token: string, signal: AbortSignal) {
    const path = `/subscriptions/${productId}/tokens/${encodeURIComponent(token)}:acknowledge`;
    assertSuccessStatus(await sendRequest('POST', path, signal));
  }

  return { fetchSubscription, acknowledgePurchase };
}

export function createGooglePlayVerifier(options: GooglePlayOptions): ReceiptVerifier {
  const { fetchSubscription, acknowledgePurchase } = createPurchasesClient(options);
  const { productIds } = options;

  return createStoreVerifier(options.timeoutMs, async (token, signal) => {
    const response = await fetchSubscription(token, signal);
    if (response.status === 410) return { status: 'notActive', purchaseId: token };
    if (response.status === 400 || response.status === 404) {
      return { status: 'invalid', reason: `Google Play responded with status ${response.status}` };
    }

    const subscription = parseStoreResponse(SubscriptionSchema, response);
    const lineItem = subscription.lineItems.find(({ productId }) => productIds.includes(productId));
    if (!lineItem) {
      return { status: 'invalid', reason: `productId is not in ${productIds.join(',')}` };
    }

    const purchase = interpretSubscription(token, subscription, lineItem);
    // Google Play refunds a purchase that is not acknowledged within 3 days. A failure here makes
    // the result `unknown`, so the app uploads the receipt again.
    const isUnacknowledged = subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
    if (purchase.status === 'active' && isUnacknowledged) {
      await acknowledgePurchase(lineItem.productId, token, signal);
    }
    return purchase;
  });
}
