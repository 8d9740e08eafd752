import type { StoreName } from '@certame/contract';

import type { Database } from '../database/createDatabase';
import type { VerifiedPurchase } from './receiptVerifier';

/** Resolves to false, and changes nothing, when the purchase belongs to another user. */
export async function saveSubscription(
  database: Database,
  userId: string,
  store: StoreName,
  purchase: VerifiedPurchase,
): Promise<boolean> {
  const state = {
    is_active: purchase.status === 'active',
    expires_at: purchase.status === 'active' ? purchase.expiresAt : null,
    replaced_purchase_id: purchase.replacedPurchaseId,
    verified_at: new Date(),
    checked_at: new Date(),
  };
  const savedRow = await database
    .insertInto('subscriptions')
    .values({ store, purchase_id: purchase.purchaseId, user_id: userId, ...state })
    .onConflict((conflict) =>
      conflict
        .columns(['store', 'purchase_id'])
        .doUpdateSet(state)
        .where('subscriptions.user_id', '=', userId),
    )
    .returning('purchase_id')
    .executeTakeFirst();
  return savedRow !== undefined;
}
