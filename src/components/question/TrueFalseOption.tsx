import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { OptionKey } from '@certame/contract';

import { GAP } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';
import { formatOptionKey } from './formatOptionKey';
import {
  OPTION_TONES,
  describeOption,
  getOptionFrameStyle,
  type OptionStatus,
} from './optionAppearance';
import { OptionMarker } from './OptionMarker';

type Props = {
  optionKey: OptionKey;
  status: OptionStatus;
  isSelected: boolean;
  isLocked: boolean;
  onSelect: () => void;
};

export function TrueFalseOption({ optionKey, status, isSelected, isLocked, onSelect }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const label = formatOptionKey(t, 'trueFalse', optionKey);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={describeOption(t, label, status)}
      disabled={isLocked}
      onPress={onSelect}
      style={[styles.option, getOptionFrameStyle(palette, status)]}
    >
      {(status === 'correct' || status === 'wrong') && (
        <OptionMarker optionKey={optionKey} status={status} />
      )}
      <Typography variant="cardTitle" tone={OPTION_TONES[status]} isCompact>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.sm,
  },
});
