import { sql } from 'kysely';

import type { Entitlement } from '@certame/contract';

import type { Database } from '../database/createDatabase';

type EntitlementSource = Entitlement['source'];

// Past `expires_at`, a subscription counts until the store reports it as not active. The limit on
// `checked_at` stops a client from keeping access by never triggering a recheck.
const IS_UNEXPIRED_OR_RECENTLY_CHECKED = sql<boolean>`(
  expires_at > now() or checked_at > now() - interval '7 days'
)`;

const IS_NOT_REPLACED = sql<boolean>`not exists (
  select from subscriptions as replacement
  where replacement.store = subscriptions.store
    and replacement.replaced_purchase_id = subscriptions.purchase_id
)`;

/** Returns the user's longest-lasting subscription or grant, without querying a store. */
export async function readEntitlement(database: Database, userId: string): Promise<Entitlement> {
  const grants = database
    .selectFrom('premium_grants')
    .select([sql.lit<EntitlementSource>('operator').as('source'), 'expires_at'])
    .where('user_id', '=', userId)
    .where('expires_at', '>', sql<Date>`now()`);
  const access = await database
    .selectFrom('subscriptions')
    .select([sql.ref<EntitlementSource>('store').as('source'), 'expires_at'])
    .where('user_id', '=', userId)
    .where('is_active', '=', true)
    .where(IS_UNEXPIRED_OR_RECENTLY_CHECKED)
    .where(IS_NOT_REPLACED)
    .unionAll(grants)
    .orderBy('expires_at', 'desc')
    .limit(1)
    .executeTakeFirst();
  return {
    premium: access !== undefined,
    expiresAt: access?.expires_at?.toISOString() ?? null,
    source: access?.source ?? null,
  };
}
