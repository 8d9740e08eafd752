import type { TFunction } from 'i18next';

import type { SubscriptionPlan } from '../../lib/services/billingService';

/** The billed price with its period, such as `R$ 149,90/ano`. */
export function formatPlanPrice(t: TFunction, plan: SubscriptionPlan): string {
  return t(`premium.plans.prices.${plan.period}`, { price: plan.formattedPrice });
}
