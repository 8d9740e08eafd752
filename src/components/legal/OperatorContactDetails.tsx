import { useTranslation } from 'react-i18next';

import { useOperatorContact } from '../../hooks/legal/useOperatorContact';
import { useOpenLink } from '../../hooks/useOpenLink';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { LoadingState } from '../ui/LoadingState';
import { Notice } from '../ui/Notice';

export function OperatorContactDetails() {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { contact, isRefreshing, retryRefresh } = useOperatorContact();
  if (contact) {
    return (
      <Card role="link" onPress={() => openLink(`mailto:${contact.email}`)}>
        <ListRow
          leading={<IconTile icon="email" />}
          title={contact.name}
          subtitle={contact.email}
          trailing={<Icon name="externalLink" size={18} />}
        />
      </Card>
    );
  }
  if (isRefreshing) return <LoadingState />;
  return (
    <Notice tone="warning" icon="offline" message={t('legal.contactUnavailable')}>
      <Button label={t('common.retry')} variant="outlined" size="small" onPress={retryRefresh} />
    </Notice>
  );
}
