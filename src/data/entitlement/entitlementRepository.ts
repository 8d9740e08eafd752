import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Receipt } from '@certame/contract';

import { AppError } from '../../lib/appError';
import type { BillingService, SubscriptionPlan } from '../../lib/services/billingService';
import type { ContentRepository } from '../content/contentTypes';
import type { RepositoryDependencies } from '../repositoryDependencies';
import type { Uploader } from '../sync/syncedRecords';
import { openEntitlementCache, type EntitlementCacheState } from './entitlementCache';
import { openReceiptQueue } from './receiptQueue';

type EntitlementState = EntitlementCacheState & { hasUnsentReceipt: boolean };

/** `pending`: the receipt is stored, and premium starts when the server can be reached. */
type ReceiptOutcome = 'active' | 'pending' | 'notActive';

/** A purchase or restore rejects with the server's code, such as `receipt_in_use`, if refused. */
export type EntitlementRepository = {
  state: StoreApi<EntitlementState>;
  listPlans: () => Promise<SubscriptionPlan[]>;
  purchasePlan: (planId: string) => Promise<ReceiptOutcome | 'cancelled' | 'failed'>;
  restorePurchases: () => Promise<ReceiptOutcome>;
};

type EntitlementSync = { uploader: Uploader; recheckEntitlement: () => Promise<void> };

export async function openEntitlementRepository(
  dependencies: RepositoryDependencies,
  billing: BillingService,
  content: ContentRepository,
): Promise<EntitlementRepository & EntitlementSync> {
  const { api, scheduleUpload } = dependencies;
  const cache = await openEntitlementCache(dependencies, content.setPremiumAccess);
  const { uploader, addReceipt, canUploadAutomatically } = await openReceiptQueue(
    dependencies,
    (receipt) => cache.updateFromServer(() => api.account.postReceipt(receipt)),
  );

  const buildState = (): EntitlementState => ({
    ...cache.state.getState(),
    hasUnsentReceipt: uploader.queueState.getState().unsentIds.length > 0,
  });
  const state = createStore(buildState);
  const publishState = () => state.setState(buildState());
  cache.state.subscribe(publishState);
  uploader.queueState.subscribe(publishState);

  async function submitReceipts(receipts: Receipt[]): Promise<ReceiptOutcome> {
    const receiptIds = await Promise.all(receipts.map(addReceipt));
    await uploader.uploadRecords().catch(scheduleUpload);

    const { access, hasUnsentReceipt } = state.getState();
    if (access === 'premium') return 'active';
    if (hasUnsentReceipt) return 'pending';
    const { rejections } = uploader.queueState.getState();
    const rejection = rejections.find(({ id }) => receiptIds.includes(id));
    if (rejection) throw new AppError(rejection.code, `The server refused receipt ${rejection.id}`);
    return 'notActive';
  }

  return {
    state,
    listPlans: () => billing.getPlans(),
    async purchasePlan(planId) {
      const result = await billing.purchase(planId);
      return result.outcome === 'purchased' ? submitReceipts([result.receipt]) : result.outcome;
    },
    restorePurchases: async () => submitReceipts(await billing.restore()),
    uploader,
    async recheckEntitlement() {
      await cache.updateFromServer(api.account.getEntitlement);
      if (state.getState().access !== 'free' || (await billing.getStatus()) !== 'active') return;
      for (const receipt of await billing.restore()) {
        if (await canUploadAutomatically(receipt)) await addReceipt(receipt);
      }
      await uploader.uploadRecords();
    },
  };
}
