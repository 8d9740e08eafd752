import { useTranslation } from 'react-i18next';

import { getAnnualSavingPercentage } from '../../domain/planSaving';
import type { PurchaseForm } from '../../hooks/premium/usePurchaseForm';
import type { SubscriptionPlan } from '../../lib/services/billingService';
import { Button } from '../ui/Button';
import { LoadingState } from '../ui/LoadingState';
import { RadioCards } from '../ui/RadioCards';
import { BillingNotice } from './BillingNotice';
import { formatPlanPrice } from './formatPlanPrice';

export function PlanPicker({ form }: { form: PurchaseForm }) {
  const { t } = useTranslation();
  const { data: plans, isError, refetch } = form.plansQuery;
  const monthlyPlan = plans?.find((plan) => plan.period === 'month');

  function formatSaving(plan: SubscriptionPlan): string | undefined {
    if (plan.period !== 'year' || !monthlyPlan) return undefined;
    const percentage = getAnnualSavingPercentage(plan.priceCents, monthlyPlan.priceCents);
    return percentage === null ? undefined : t('premium.plans.saving', { percentage });
  }

  if (isError) {
    return (
      <BillingNotice name="plansFailed">
        <Button label={t('common.retry')} size="small" onPress={() => void refetch()} />
      </BillingNotice>
    );
  }
  if (!plans) return <LoadingState message={t('premium.plans.loading')} />;
  if (plans.length === 0) return <BillingNotice name="unavailable" />;
  return (
    <RadioCards
      label={t('premium.plans.label')}
      choices={plans.map((plan) => ({
        value: plan.id,
        label: t(`premium.plans.names.${plan.period}`),
        description: formatSaving(plan),
        detail: formatPlanPrice(t, plan),
      }))}
      value={form.selectedPlan?.id}
      onChange={form.selectPlan}
    />
  );
}
