import { useEffect } from 'react';
import { useNavigation, useRoute } from '@react-navigation/native';

import type { ScreenProps } from '../../navigation/routes';
import { useServices, useUserData } from '../../store/appContext';

/**
 * Opens the user's review screen when the reminder is tapped, unless a mock exam is on screen.
 * Call it from the `Tabs` screen.
 */
export function useReminderNavigation(): void {
  const navigation = useNavigation<ScreenProps<'Tabs'>['navigation']>();
  const tabsRouteKey = useRoute().key;
  const { reminders } = useServices();
  const { entitlement } = useUserData();

  useEffect(() => {
    function openReviewScreen(): void {
      if (navigation.getState().routes.some((route) => route.name === 'MockRunner')) return;
      const name = entitlement.state.getState().access === 'free' ? 'ErrorNotebook' : 'ReviewQueue';
      // Only the tabs stay below: starting a review replaces the session of an open player.
      navigation.reset({ routes: [{ name: 'Tabs', key: tabsRouteKey }, { name }] });
    }
    return reminders.addTapListener(openReviewScreen);
  }, [entitlement, navigation, reminders, tabsRouteKey]);
}
