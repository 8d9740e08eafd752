import type { BillingService } from '../services/billingService';

/** For a build without a store adapter: the paywall says that subscriptions are unavailable. */
export const unavailableBillingService: BillingService = {
  getPlans: () => Promise.resolve([]),
  purchase: () => Promise.resolve({ outcome: 'failed' }),
  restore: () => Promise.resolve([]),
  getStatus: () => Promise.resolve('unknown'),
};
