import type { StoreName } from '@certame/contract';

type SubscriptionsTable = {
  store: StoreName;
  purchase_id: string;
  user_id: string;
  is_active: boolean;
  /** Null when `is_active` is false. */
  expires_at: Date | null;
  replaced_purchase_id: string | null;
  /** When the store last reported the subscription as active or not active. */
  verified_at: Date;
  /** When the store was last queried, whatever the result. */
  checked_at: Date;
};

type PremiumGrantsTable = { user_id: string; expires_at: Date };

export type BillingTables = {
  subscriptions: SubscriptionsTable;
  premium_grants: PremiumGrantsTable;
};
