import { useEffect } from 'react';
import { useNavigation } from '@react-navigation/native';

import { useServices, useUserData } from '../../store/appContext';

/** Opens the user's review screen when the reminder is tapped. Call it from a root stack screen. */
export function useReminderNavigation(): void {
  const navigation = useNavigation();
  const { reminders } = useServices();
  const { entitlement } = useUserData();

  useEffect(
    () =>
      reminders.addTapListener(() => {
        const isExamOpen = navigation.getState()?.routes.some(({ name }) => name === 'MockRunner');
        if (isExamOpen) return;
        const isFreeUser = entitlement.state.getState().access === 'free';
        navigation.navigate(isFreeUser ? 'ErrorNotebook' : 'ReviewQueue', undefined, { pop: true });
      }),
    [entitlement, navigation, reminders],
  );
}
