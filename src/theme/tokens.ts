import type { TextStyle } from 'react-native';

export const GAP = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const CORNER = { tile: 10, card: 14, dialog: 20, round: 999 } as const;

export const CONTROL_HEIGHT = 52;
export const TOUCH_TARGET_SIZE = 48;
export const ENTRY_ANIMATION_MS = 240;

/** Caps the system font scale in fixed bars, so that they leave room for the content. */
export const COMPACT_MAX_FONT_SCALE = 1.3;

export const FONT_FAMILY = {
  regular: 'Inter_400Regular',
  italic: 'Inter_400Regular_Italic',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const TEXT_STYLES = {
  headline: { fontFamily: FONT_FAMILY.bold, fontSize: 28, lineHeight: 36, letterSpacing: -0.3 },
  pageTitle: { fontFamily: FONT_FAMILY.bold, fontSize: 22, lineHeight: 28 },
  metric: { fontFamily: FONT_FAMILY.bold, fontSize: 20, lineHeight: 26 },
  cardTitle: { fontFamily: FONT_FAMILY.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 16, lineHeight: 24 },
  excerpt: { fontFamily: FONT_FAMILY.medium, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILY.semibold, fontSize: 14, lineHeight: 20 },
  supporting: { fontFamily: FONT_FAMILY.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 12, lineHeight: 17 },
  overline: {
    fontFamily: FONT_FAMILY.semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

/** Question and guide text, by the text size setting. */
export const READING_TEXT_STYLES = {
  small: { ...TEXT_STYLES.body, fontSize: 14, lineHeight: 21 },
  medium: TEXT_STYLES.body,
  large: { ...TEXT_STYLES.body, fontSize: 18, lineHeight: 27 },
  extraLarge: { ...TEXT_STYLES.body, fontSize: 22, lineHeight: 32 },
} as const;

export type GapName = keyof typeof GAP;
export type TextVariant = keyof typeof TEXT_STYLES;
