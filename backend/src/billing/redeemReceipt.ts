import type { Receipt } from '@certame/contract';

import { HttpError } from '../http/httpError';
import type { BillingContext } from './billingContext';
import { saveSubscription } from './saveSubscription';

/** Verifies `receipt` with its store and assigns the purchase to the user. */
export async function redeemReceipt(
  { database, receiptVerifiers, log }: BillingContext,
  userId: string,
  { store, token }: Receipt,
): Promise<void> {
  const verifier = receiptVerifiers[store];
  if (!verifier) throw new HttpError('store_not_configured', `store ${store} is not configured`);

  const verification = await verifier.verifyReceipt(token);
  if (verification.status === 'invalid') {
    throw new HttpError('invalid_receipt', verification.reason);
  }
  if (verification.status === 'unknown') {
    log.warn({ store, reason: verification.reason }, 'Receipt verification failed');
    throw new HttpError('store_unavailable', `store ${store} gave no usable response`);
  }

  const isOwner = await saveSubscription(database, userId, store, verification);
  if (!isOwner) {
    throw new HttpError('receipt_in_use', `The ${store} purchase belongs to another account`);
  }
}
