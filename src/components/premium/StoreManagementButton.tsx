import { Platform } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { StoreName } from '@certame/contract';

import { useEntitlement } from '../../hooks/premium/useEntitlement';
import { useOpenLink } from '../../hooks/useOpenLink';
import { Button } from '../ui/Button';

const MANAGEMENT_URL_BY_STORE: Record<StoreName, string> = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  googlePlay: 'https://play.google.com/store/account/subscriptions',
};
const DEVICE_STORE: StoreName = Platform.OS === 'ios' ? 'appStore' : 'googlePlay';

/** Free users need it too: a failed subscription payment is resolved in the store. */
export function StoreManagementButton() {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const source = useEntitlement()?.source ?? DEVICE_STORE;
  if (source === 'operator') return null;
  return (
    <Button
      label={t('premium.subscription.manage')}
      icon="externalLink"
      variant="outlined"
      onPress={() => openLink(MANAGEMENT_URL_BY_STORE[source])}
    />
  );
}
