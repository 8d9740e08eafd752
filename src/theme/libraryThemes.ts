import { DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, type MD3Theme } from 'react-native-paper';

import type { Palette } from './palettes';
import { FONT_FAMILY } from './tokens';

const PAPER_FONTS = configureFonts({
  config: { fontFamily: FONT_FAMILY.medium, letterSpacing: 0 },
});

export function buildPaperTheme(baseTheme: MD3Theme, palette: Palette): MD3Theme {
  return {
    ...baseTheme,
    dark: palette.isDark,
    fonts: PAPER_FONTS,
    colors: {
      ...baseTheme.colors,
      primary: palette.action.text,
      background: palette.page,
      surface: palette.page,
      onSurface: palette.text,
      inverseSurface: palette.text,
      inverseOnSurface: palette.page,
      outlineVariant: palette.outline,
      backdrop: palette.backdrop,
    },
  };
}

export function buildNavigationTheme(palette: Palette): Theme {
  return {
    dark: palette.isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: palette.action.text,
      background: palette.page,
      card: palette.page,
      text: palette.text,
      border: palette.outline,
      notification: palette.danger.text,
    },
  };
}
