import { View, type ViewProps } from 'react-native';

import type { Tone } from '../../theme/palettes';
import { CORNER, GAP, type GapName } from '../../theme/tokens';
import { createThemedStyles, usePalette } from '../../theme/usePalette';
import { Touchable } from './Touchable';

type Props = ViewProps & {
  /** Replaces the outline with the tone's tint. `neutral` is the inset panel. */
  tone?: Tone;
  gap?: GapName;
  onPress?: () => void;
};

export function Card({ tone, gap = 'md', onPress, style, ...viewProps }: Props) {
  const palette = usePalette();
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    tone ? { backgroundColor: palette[tone].tint } : styles.outlined,
    { gap: GAP[gap] },
    style,
  ];
  if (onPress) return <Touchable onPress={onPress} style={cardStyle} {...viewProps} />;
  return <View style={cardStyle} {...viewProps} />;
}

const useStyles = createThemedStyles((palette) => ({
  card: { padding: GAP.lg, borderRadius: CORNER.card },
  outlined: { borderWidth: 1, borderColor: palette.outline, backgroundColor: palette.page },
}));
