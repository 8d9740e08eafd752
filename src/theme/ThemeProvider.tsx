import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { PaperProvider, useTheme } from 'react-native-paper';

import type { ThemePreference } from '../data/settings/settingsRepository';
import { buildPaperTheme } from './libraryThemes';
import { DARK_PALETTE, LIGHT_PALETTE } from './palettes';
import { PaletteContext } from './usePalette';

type Props = PropsWithChildren<{ preference: ThemePreference }>;

export function ThemeProvider({ preference, children }: Props) {
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  const palette = scheme === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  // Importing `MD3LightTheme` instead would put every Paper component in the release bundle.
  const defaultTheme = useTheme();
  const paperTheme = useMemo(() => buildPaperTheme(defaultTheme, palette), [defaultTheme, palette]);

  // The root view shows behind the keyboard and during screen transitions.
  useEffect(() => {
    void setBackgroundColorAsync(palette.page);
  }, [palette]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.isDark ? 'light' : 'dark'} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </PaletteContext>
  );
}
