import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';

import { FIXED_COLORS } from '../../theme/palettes';
import { GAP } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

export type ToggleProps = { label: string; isOn: boolean; onChange: (isOn: boolean) => void };

/** A switch whose `label` is for screen readers only. */
export function Toggle({ label, isOn, onChange }: ToggleProps) {
  const palette = usePalette();
  return (
    <Switch
      aria-label={label}
      value={isOn}
      onValueChange={onChange}
      color={FIXED_COLORS.white}
      thumbColor={FIXED_COLORS.white}
      trackColor={{ true: FIXED_COLORS.brand, false: palette.controlOutline }}
      ios_backgroundColor={palette.controlOutline}
      hitSlop={GAP.md}
      style={styles.toggle}
    />
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'center' },
});
