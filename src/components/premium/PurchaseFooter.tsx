import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { PurchaseForm } from '../../hooks/premium/usePurchaseForm';
import { GAP } from '../../theme/tokens';
import { LegalLinks } from '../legal/LegalLinks';
import { Button } from '../ui/Button';
import { Column } from '../ui/Flex';
import { Typography } from '../ui/Typography';
import { formatPlanPrice } from './formatPlanPrice';

export function PurchaseFooter({ form }: { form: PurchaseForm }) {
  const { t } = useTranslation();
  const { selectedPlan, isPaid, runningRequestType } = form;
  return (
    <Column style={styles.footer}>
      {isPaid && (
        <Button
          label={t('premium.confirmPurchase')}
          isLoading={runningRequestType !== null}
          onPress={form.restorePurchases}
        />
      )}
      {!isPaid && selectedPlan && (
        <Column gap="sm">
          <Button
            label={t('premium.subscribe')}
            isLoading={runningRequestType === 'purchase'}
            isDisabled={runningRequestType === 'restore'}
            onPress={() => form.purchasePlan(selectedPlan.id)}
          />
          <Typography variant="caption" tone="neutral" align="center" isCompact>
            {t('premium.plans.renewal', { price: formatPlanPrice(t, selectedPlan) })}
          </Typography>
        </Column>
      )}
      <LegalLinks />
    </Column>
  );
}

const styles = StyleSheet.create({
  // The links' touch targets already provide the space below them.
  footer: { marginBottom: -GAP.md },
});
