import { useTranslation } from 'react-i18next';

import { BenefitList } from '../../components/premium/BenefitList';
import { BillingNotice } from '../../components/premium/BillingNotice';
import { StoreManagementButton } from '../../components/premium/StoreManagementButton';
import { SubscriptionCard } from '../../components/premium/SubscriptionCard';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { Heading } from '../../components/ui/Heading';
import { Page } from '../../components/ui/Page';
import { TopBar } from '../../components/ui/TopBar';
import { useAccessLevel } from '../../hooks/premium/useAccessLevel';
import { useBillingRequest } from '../../hooks/premium/useBilling';
import { useVerifyEntitlement } from '../../hooks/premium/useEntitlement';
import type { ScreenProps } from '../../navigation/routes';

export function SubscriptionScreen({ navigation }: ScreenProps<'Subscription'>) {
  const { t } = useTranslation();
  const accessLevel = useAccessLevel();
  const verification = useVerifyEntitlement();
  const billingRequest = useBillingRequest();

  function openPaywall(): void {
    // A purchase would make the result of an earlier restore obsolete.
    billingRequest.reset();
    navigation.navigate('Paywall');
  }

  return (
    <Page
      header={<TopBar title={t('premium.subscription.title')} />}
      footer={
        <>
          {accessLevel === 'free' && (
            <Button label={t('premium.viewPlans')} onPress={openPaywall} />
          )}
          {accessLevel === 'unverified' && (
            <Button
              label={t('premium.verification.action')}
              isLoading={verification.isPending}
              onPress={verification.mutate}
            />
          )}
          <Button
            label={t('premium.restore')}
            variant="text"
            size="small"
            isLoading={billingRequest.isPending}
            onPress={() => billingRequest.mutate({ type: 'restore' })}
          />
        </>
      }
    >
      {accessLevel !== 'premium' && billingRequest.noticeName && (
        <BillingNotice name={billingRequest.noticeName} />
      )}
      <ErrorNotice error={billingRequest.error} />
      <SubscriptionCard />
      <Card>
        <Heading>{t('premium.subscription.benefitsTitle')}</Heading>
        <BenefitList />
      </Card>
      <StoreManagementButton />
    </Page>
  );
}
