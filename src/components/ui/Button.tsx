import { ActivityIndicator, StyleSheet } from 'react-native';

import type { IconName } from '../../theme/icons';
import type { Palette, Tone } from '../../theme/palettes';
import { CONTROL_HEIGHT, CORNER, GAP, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type ButtonVariant = 'filled' | 'tinted' | 'outlined' | 'text';

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  tone?: Tone;
  size?: 'regular' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Takes the remaining width of a `Row`. */
  isExpanded?: boolean;
  accessibilityLabel?: string;
};

function getColors(palette: Palette, variant: ButtonVariant, tone: Tone) {
  switch (variant) {
    case 'filled':
      return { content: palette.inverseText, backgroundColor: palette[tone].text };
    case 'tinted':
      return { content: palette[tone].text, backgroundColor: palette[tone].tint };
    case 'outlined':
      return { content: palette.text, borderColor: palette.outline, borderWidth: 1.5 };
    case 'text':
      return { content: palette[tone].text };
  }
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  tone = 'action',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  isExpanded,
  accessibilityLabel,
}: ButtonProps) {
  const { content, ...surface } = getColors(usePalette(), variant, tone);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        surface,
        isExpanded && styles.expanded,
        isDisabled && styles.disabled,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={content} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={content} />}
      <Typography
        variant={size === 'small' ? 'label' : 'cardTitle'}
        align="center"
        isCompact
        style={{ color: content }}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.sm,
    paddingVertical: GAP.xs,
    borderRadius: CORNER.card,
  },
  regular: { minHeight: CONTROL_HEIGHT, paddingHorizontal: GAP.lg },
  small: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: GAP.md },
  expanded: { flex: 1, paddingHorizontal: GAP.sm },
  disabled: { opacity: 0.45 },
});
