import { useRef } from 'react';
import { StyleSheet, useWindowDimensions, View, type ScrollView } from 'react-native';
import { useTranslation } from 'react-i18next';

import { usePurchaseForm } from '../../hooks/premium/usePurchaseForm';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Column } from '../ui/Flex';
import { Heading } from '../ui/Heading';
import { IconTile } from '../ui/IconTile';
import { Page } from '../ui/Page';
import { TopBar } from '../ui/TopBar';
import { Typography } from '../ui/Typography';
import { BenefitList } from './BenefitList';
import { BillingNotice } from './BillingNotice';
import { PlanPicker } from './PlanPicker';
import { PurchaseFooter } from './PurchaseFooter';

/** In a shorter window, the icon and a large headline would push the plans out of the viewport. */
const MIN_TALL_WINDOW_HEIGHT = 740;

/** Its parent replaces or closes it once the user has premium access. */
export function PaywallPage() {
  const { t } = useTranslation();
  const form = usePurchaseForm();
  const scrollRef = useRef<ScrollView>(null);
  const isTallWindow = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const headlineVariant = isTallWindow ? 'headline' : 'pageTitle';
  return (
    <Page
      gutter="xl"
      scrollRef={scrollRef}
      header={<TopBar navigationIcon="close" />}
      footer={<PurchaseFooter form={form} />}
    >
      <Column gap={isTallWindow ? 'lg' : 'md'} style={styles.presentation}>
        {isTallWindow && <IconTile icon="premium" tone="premium" size={64} />}
        <Heading variant={headlineVariant}>
          {`${t('premium.headline')} `}
          <Typography variant={headlineVariant} tone="premium" isCompact>
            {t('common.premium')}
          </Typography>
        </Heading>
        <BenefitList />
      </Column>
      {!form.isPaid && (
        <Column gap="xs">
          <PlanPicker form={form} />
          <Button
            label={t('premium.restore')}
            variant="text"
            size="small"
            isLoading={form.runningRequestType === 'restore'}
            isDisabled={form.runningRequestType === 'purchase'}
            onPress={form.restorePurchases}
          />
        </Column>
      )}
      {(form.noticeName || form.error) && (
        // On a small screen the notice would appear outside the viewport.
        <View onLayout={() => scrollRef.current?.scrollToEnd()}>
          {form.noticeName && <BillingNotice name={form.noticeName} />}
          <ErrorNotice error={form.error} />
        </View>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  presentation: { flexGrow: 1 },
});
