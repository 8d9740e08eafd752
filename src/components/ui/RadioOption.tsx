import { CONTROL_HEIGHT, CORNER, GAP } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/usePalette';
import { Touchable, type TouchableProps } from './Touchable';

type Props = TouchableProps & { isSelected: boolean };

/** The outlined frame of one choice in a radio group. */
export function RadioOption({ isSelected, style, ...touchableProps }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.option, isSelected && styles.selected, style]}
      {...touchableProps}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  option: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: GAP.lg,
    borderWidth: 1.5,
    borderColor: palette.outline,
    borderRadius: CORNER.card,
  },
  selected: { borderColor: palette.action.text, backgroundColor: palette.action.tint },
}));
