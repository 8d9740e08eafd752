import { useTranslation } from 'react-i18next';

import type { CachedEntitlement } from '../../domain/entitlement';
import { getLocalDate } from '../../domain/localDate';
import { useAccessLevel } from '../../hooks/premium/useAccessLevel';
import { useEntitlement } from '../../hooks/premium/useEntitlement';
import { useFormatters } from '../../hooks/useFormatters';
import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Separator } from '../ui/Separator';
import { Typography } from '../ui/Typography';

const TILE_BY_ACCESS_LEVEL = {
  free: { icon: 'account', tone: 'action' },
  premium: { icon: 'premium', tone: 'premium' },
  unverified: { icon: 'offline', tone: 'warning' },
} as const;

function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <Row accessible isWrapping justify="space-between">
      <Typography variant="label" weight="regular" tone="neutral">
        {label}
      </Typography>
      <Typography variant="label">{value}</Typography>
    </Row>
  );
}

function EntitlementDetails({ entitlement }: { entitlement: CachedEntitlement }) {
  const { t } = useTranslation();
  const { formatDate, formatTimestamp } = useFormatters();
  const { expiresAt, source, lastVerifiedAt } = entitlement;
  return (
    <>
      <Separator />
      {expiresAt !== null && (
        <DetailRow
          label={t('premium.subscription.expiresAt')}
          value={formatDate(getLocalDate(new Date(expiresAt)))}
        />
      )}
      {source !== null && (
        <DetailRow
          label={t('premium.subscription.source')}
          value={t(`premium.subscription.sources.${source}`)}
        />
      )}
      <DetailRow
        label={t('premium.subscription.lastVerifiedAt')}
        value={formatTimestamp(lastVerifiedAt)}
      />
      <Separator />
      <Typography variant="supporting" tone="neutral">
        {source === 'operator'
          ? t('premium.subscription.operatorBilling')
          : t('premium.subscription.storeBilling')}
      </Typography>
    </>
  );
}

export function SubscriptionCard() {
  const { t } = useTranslation();
  const accessLevel = useAccessLevel();
  const entitlement = useEntitlement();
  return (
    <Card>
      <ListRow
        leading={<IconTile {...TILE_BY_ACCESS_LEVEL[accessLevel]} />}
        title={t(`premium.subscription.states.${accessLevel}.title`)}
        subtitle={t(`premium.subscription.states.${accessLevel}.subtitle`)}
      />
      {entitlement?.premium && <EntitlementDetails entitlement={entitlement} />}
    </Card>
  );
}
