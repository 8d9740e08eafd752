import type { IconName } from '../../theme/icons';
import type { Tone } from '../../theme/palettes';
import { CONTROL_HEIGHT, CORNER, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { createThemedStyles, usePalette } from '../../theme/usePalette';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'outlined';
  /** Also tints the background of an outlined button, to show an active state. */
  tone?: Tone;
  iconSize?: number;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone,
  iconSize = 22,
  isDisabled,
}: Props) {
  const palette = usePalette();
  const styles = useStyles();
  const isOutlined = variant === 'outlined';
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        isOutlined && styles.outlined,
        isOutlined && tone && { backgroundColor: palette[tone].tint },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={iconSize} color={tone ? palette[tone].text : palette.text} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    borderWidth: 1.5,
    borderColor: palette.outline,
    borderRadius: CORNER.card,
    backgroundColor: palette.page,
  },
  disabled: { opacity: 0.35 },
}));
