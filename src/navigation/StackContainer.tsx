import { useMemo, type PropsWithChildren } from 'react';
import { NavigationContainer, type InitialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Portal } from 'react-native-paper';

import { buildNavigationTheme } from '../theme/libraryThemes';
import { usePalette } from '../theme/usePalette';
import type { StackRoutes } from './routes';

export const Stack = createNativeStackNavigator<StackRoutes>();

type Props = PropsWithChildren<{ initialState?: InitialState }>;

/** A themed root stack. Its children are `Stack.Screen` elements. */
export function StackContainer({ initialState, children }: Props) {
  const palette = usePalette();
  const theme = useMemo(() => buildNavigationTheme(palette), [palette]);
  return (
    <NavigationContainer theme={theme} initialState={initialState}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        // A host per screen gives its dialogs the screen's contexts, and covers them along with it.
        screenLayout={(layout) => <Portal.Host>{layout.children}</Portal.Host>}
      >
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
