import { useMutation, useQuery } from '@tanstack/react-query';

import { useServices, useUserData } from '../../store/appContext';

type BillingRequest = { type: 'purchase'; planId: string } | { type: 'restore' };

export function usePlans() {
  const { entitlement } = useUserData();
  return useQuery({ queryKey: ['subscriptionPlans'], queryFn: entitlement.listPlans });
}

/** The store account's subscription status, which the server may not have confirmed. */
export function useStoreStatus() {
  const { billing } = useServices();
  return useQuery({ queryKey: ['storeStatus'], queryFn: () => billing.getStatus() });
}

/** One mutation for purchase and restore, so that the latest outcome replaces the previous one. */
export function useBillingRequest() {
  const { entitlement } = useUserData();
  return useMutation({
    mutationFn: (request: BillingRequest) =>
      request.type === 'purchase'
        ? entitlement.purchasePlan(request.planId)
        : entitlement.restorePurchases(),
  });
}
