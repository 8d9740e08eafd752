import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePlans } from '../../hooks/premium/useBilling';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

/** The `AdBanner` of release builds. Renders nothing unless the store has a plan to buy. */
export function PremiumBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: plans = [] } = usePlans();
  if (plans.length === 0) return null;
  return (
    <Card tone="premium" onPress={() => navigation.navigate('Paywall')}>
      <ListRow
        leading={<Icon name="premium" tone="premium" size={24} />}
        title={t('premium.banner.title')}
        subtitle={t('premium.banner.subtitle')}
        hasChevron
      />
    </Card>
  );
}
