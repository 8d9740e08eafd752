import type { Receipt } from '@certame/contract';

import type {
  BillingService,
  PurchaseResult,
  SubscriptionPlan,
  SubscriptionStatus,
} from '../../src/lib/services/billingService';

export type PurchaseOutcome = PurchaseResult['outcome'];

export type FakeBillingService = BillingService & {
  /** Called for each purchase. */
  selectOutcome: () => PurchaseOutcome | Promise<PurchaseOutcome>;
  plans: SubscriptionPlan[];
  receipts: Receipt[];
  status: SubscriptionStatus;
};

const PLANS: SubscriptionPlan[] = [
  { id: 'premium_annual', period: 'year', formattedPrice: 'R$ 149,90', priceCents: 14_990 },
  { id: 'premium_monthly', period: 'month', formattedPrice: 'R$ 19,90', priceCents: 1_990 },
];

export function createFakeBillingService(): FakeBillingService {
  const billing: FakeBillingService = {
    selectOutcome: () => 'purchased',
    plans: PLANS,
    receipts: [],
    status: 'unknown',
    getPlans: async () => billing.plans,
    async purchase(planId) {
      const outcome = await billing.selectOutcome();
      if (outcome !== 'purchased') return { outcome };
      const purchaseId = Math.random().toString(36).slice(2);
      const receipt: Receipt = { store: 'googlePlay', token: `${planId}.${purchaseId}` };
      billing.receipts = [receipt];
      billing.status = 'active';
      return { outcome, receipt };
    },
    restore: async () => billing.receipts,
    getStatus: async () => billing.status,
  };
  return billing;
}
