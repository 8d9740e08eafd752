import { sql } from 'kysely';

import type { StoreName } from '@certame/contract';

import type { BillingContext } from './billingContext';
import { saveSubscription } from './saveSubscription';

async function recheckSubscription(
  { database, receiptVerifiers, log }: BillingContext,
  userId: string,
  { store, purchaseId }: { store: StoreName; purchaseId: string },
): Promise<void> {
  const verifier = receiptVerifiers[store];
  if (!verifier) return;

  const verification = await verifier.verifyReceipt(purchaseId);
  // A purchase that was valid once and is now `invalid` points to a configuration error.
  if (verification.status === 'unknown' || verification.status === 'invalid') {
    log.warn({ store, reason: verification.reason }, 'Subscription recheck failed');
    return;
  }
  // The App Store can report another subscription of the same customer; the row keeps its key.
  await saveSubscription(database, userId, store, { ...verification, purchaseId });
}

/** Queries the stores for the user's subscriptions that expired or were verified a day ago. */
export async function recheckSubscriptions(context: BillingContext, userId: string): Promise<void> {
  const dueSubscriptions = await context.database
    .updateTable('subscriptions')
    .set({ checked_at: new Date() })
    .where('user_id', '=', userId)
    .where(sql<boolean>`(expires_at <= now() or verified_at <= now() - interval '1 day')`)
    .returning(['store', 'purchase_id as purchaseId'])
    .execute();
  // In parallel, so that the total time stays within one verification timeout.
  await Promise.all(
    dueSubscriptions.map((subscription) => recheckSubscription(context, userId, subscription)),
  );
}
