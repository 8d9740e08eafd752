import type { MixedStyleRecord } from '@native-html/render';

import type { Palette } from '../../theme/palettes';
import { CORNER, FONT_FAMILY, GAP } from '../../theme/tokens';

export const BLOCK_MARGIN = 6;

const BLOCK = { marginTop: BLOCK_MARGIN, marginBottom: BLOCK_MARGIN } as const;
// Each weight of Inter is a font family of its own. `fontWeight` would select a system font.
const STRONG = { fontFamily: FONT_FAMILY.bold, fontWeight: 'normal' } as const;
const HEADING_SCALE = 1.125;

export function buildTagStyles(palette: Palette, bodyFontSize: number): MixedStyleRecord {
  const heading = {
    ...STRONG,
    fontSize: bodyFontSize * HEADING_SCALE,
    marginTop: GAP.md,
    marginBottom: 0,
  };
  return {
    p: BLOCK,
    ul: BLOCK,
    ol: BLOCK,
    pre: { ...BLOCK, padding: GAP.sm, borderRadius: CORNER.tile, backgroundColor: palette.outline },
    li: { marginBottom: GAP.xs, paddingLeft: GAP.xs },
    h1: heading,
    h2: heading,
    h3: heading,
    h4: heading,
    h5: heading,
    h6: heading,
    strong: STRONG,
    th: STRONG,
    em: { fontFamily: FONT_FAMILY.italic, fontStyle: 'normal' },
    ins: { textDecorationLine: 'underline', textDecorationColor: palette.text },
    code: { backgroundColor: palette.outline },
    a: { color: palette.action.text, textDecorationColor: palette.action.text },
    hr: { ...BLOCK, backgroundColor: palette.outline },
    blockquote: {
      ...BLOCK,
      marginLeft: 0,
      marginRight: 0,
      paddingHorizontal: GAP.md,
      paddingVertical: BLOCK_MARGIN,
      borderRadius: CORNER.tile,
      backgroundColor: palette.warning.tint,
    },
  };
}
