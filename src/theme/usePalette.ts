import { createContext, use } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palettes';

export const PaletteContext = createContext(LIGHT_PALETTE);

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Builds a style sheet once per theme and returns a hook that selects the current one. */
export function createThemedStyles<
  const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (palette: Palette) => Styles): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_PALETTE));
  const darkStyles = StyleSheet.create(buildStyles(DARK_PALETTE));
  return function useStyles() {
    return usePalette().isDark ? darkStyles : lightStyles;
  };
}
