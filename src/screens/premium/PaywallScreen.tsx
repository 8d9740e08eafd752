import { useEffect } from 'react';
import { useIsFocused } from '@react-navigation/native';

import { PaywallPage } from '../../components/premium/PaywallPage';
import { useAccessLevel } from '../../hooks/premium/useAccessLevel';
import type { ScreenProps } from '../../navigation/routes';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>) {
  const isPremium = useAccessLevel() === 'premium';
  const isFocused = useIsFocused();

  // Observes the access level because a queued receipt can also be confirmed in the background.
  useEffect(() => {
    if (isPremium && isFocused) navigation.goBack();
  }, [isPremium, isFocused, navigation]);

  return <PaywallPage />;
}
