import { View } from 'react-native';

import type { Tone } from '../../theme/palettes';
import { CORNER } from '../../theme/tokens';
import { createThemedStyles, usePalette } from '../../theme/usePalette';

type Props = { fraction: number; tone?: Tone; height?: number };

/** Decorative: the text beside it states the value. `fraction` is from 0 to 1. */
export function LinearProgress({ fraction, tone = 'action', height = 6 }: Props) {
  const styles = useStyles();
  const backgroundColor = usePalette()[tone].fill;
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${fraction * 100}%`, height, backgroundColor }]} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: { overflow: 'hidden', borderRadius: CORNER.round, backgroundColor: palette.outline },
  fill: { borderRadius: CORNER.round },
}));
