import { StyleSheet } from 'react-native';

import type { OptionKey } from '@certame/contract';

import { CORNER } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Column } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Typography } from '../ui/Typography';
import { OPTION_TONES, type OptionStatus } from './optionAppearance';

type Props = { optionKey: OptionKey; status: OptionStatus };

/** The option's letter in a circle, which becomes a check or a cross once the key is revealed. */
export function OptionMarker({ optionKey, status }: Props) {
  const palette = usePalette();
  const tone = OPTION_TONES[status];
  const color = tone ? palette.inverseText : palette.text;
  const surfaceStyle = tone
    ? { backgroundColor: palette[tone].text }
    : { borderWidth: 1, borderColor: palette.controlOutline };
  return (
    <Column align="center" justify="center" style={[styles.circle, surfaceStyle]}>
      {status === 'correct' || status === 'wrong' ? (
        <Icon name={status === 'correct' ? 'check' : 'close'} size={18} color={color} />
      ) : (
        <Typography variant="supporting" weight="bold" isCompact style={{ color }}>
          {optionKey}
        </Typography>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  circle: { width: 28, height: 28, borderRadius: CORNER.round },
});
