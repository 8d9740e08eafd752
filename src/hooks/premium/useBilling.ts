import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices, useUserData } from '../../store/appContext';
import { showToast } from '../../store/toastStore';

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
  const { t } = useTranslation();
  const { entitlement } = useUserData();
  const hasUnsentReceipt = useStore(entitlement.state, (state) => state.hasUnsentReceipt);
  const mutation = useMutation({
    mutationFn: (request: BillingRequest) =>
      request.type === 'purchase'
        ? entitlement.purchasePlan(request.planId)
        : entitlement.restorePurchases(),
    // Success is a toast because it closes the paywall. Every other outcome is an inline notice.
    onSuccess(outcome) {
      if (outcome === 'active') showToast(t('premium.unlocked'));
    },
  });

  /** The `pending` notice follows the upload queue, which outlives the mutation. */
  function getNoticeName() {
    if (mutation.isPending) return undefined;
    if (hasUnsentReceipt) return 'pending' as const;
    return mutation.data === 'active' || mutation.data === 'pending' ? undefined : mutation.data;
  }

  return { ...mutation, hasUnsentReceipt, noticeName: getNoticeName() };
}
