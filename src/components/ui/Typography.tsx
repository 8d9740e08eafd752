import { Text, type TextProps } from 'react-native';

import type { Tone } from '../../theme/palettes';
import {
  COMPACT_MAX_FONT_SCALE,
  FONT_FAMILY,
  TEXT_STYLES,
  type TextVariant,
} from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

export type TypographyProps = TextProps & {
  variant?: TextVariant;
  /** `neutral` is muted text. */
  tone?: Tone;
  weight?: keyof typeof FONT_FAMILY;
  align?: 'center' | 'right';
  /** Limits font scaling, for text in a bar or tile that cannot grow freely. */
  isCompact?: boolean;
};

export function Typography({
  variant = 'body',
  tone,
  weight,
  align,
  isCompact,
  style,
  ...textProps
}: TypographyProps) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? COMPACT_MAX_FONT_SCALE : undefined}
      style={[
        TEXT_STYLES[variant],
        { color: tone ? palette[tone].text : palette.text, textAlign: align, flexShrink: 1 },
        weight && { fontFamily: FONT_FAMILY[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
