import type { Receipt } from '@certame/contract';

export type SubscriptionPlan = {
  id: string;
  period: 'month' | 'year';
  /** The billed price as the store formats it, such as `R$ 19,90`. */
  formattedPrice: string;
  /** The billed price in the currency's minor unit, for comparing plans. */
  priceCents: number;
};

export type PurchaseResult =
  { outcome: 'purchased'; receipt: Receipt } | { outcome: 'cancelled' } | { outcome: 'failed' };

export type SubscriptionStatus = 'active' | 'notActive' | 'unknown';

/** The store's own billing. It reports purchases; the backend decides the entitlement. */
export type BillingService = {
  getPlans: () => Promise<SubscriptionPlan[]>;
  purchase: (planId: string) => Promise<PurchaseResult>;
  /** Resolves to the receipts of the store account's subscriptions. */
  restore: () => Promise<Receipt[]>;
  getStatus: () => Promise<SubscriptionStatus>;
};
