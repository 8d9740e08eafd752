import { useState } from 'react';

import { useBillingRequest, usePlans, useStoreStatus } from './useBilling';

export type PurchaseForm = ReturnType<typeof usePurchaseForm>;

export function usePurchaseForm() {
  const plansQuery = usePlans();
  const storeStatusQuery = useStoreStatus();
  const request = useBillingRequest();
  const [selectedPlanId, selectPlan] = useState<string>();

  const plans = plansQuery.data ?? [];
  const isActiveInStore = storeStatusQuery.data === 'active';
  const initialNotice =
    isActiveInStore && request.isIdle ? ('alreadyPurchased' as const) : undefined;

  return {
    plansQuery,
    selectedPlan: plans.find((plan) => plan.id === selectedPlanId) ?? plans[0],
    selectPlan,
    /** The store has charged the user, so the form must not offer a second purchase. */
    isPaid: isActiveInStore || request.hasUnsentReceipt,
    noticeName: request.noticeName ?? initialNotice,
    error: request.error,
    runningRequestType: request.isPending ? request.variables.type : null,
    purchasePlan: (planId: string) =>
      request.mutate(
        { type: 'purchase', planId },
        // The store may have charged for a receipt that the server has not accepted.
        { onSettled: () => void storeStatusQuery.refetch() },
      ),
    restorePurchases: () => request.mutate({ type: 'restore' }),
  };
}
