import { StyleSheet } from 'react-native';

import { TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type Props = { label: string; onPress: () => void };

/** A small underlined link with a full-size touch target. */
export function TextLink({ label, onPress }: Props) {
  return (
    <Touchable role="link" onPress={onPress} style={styles.link}>
      <Typography variant="caption" tone="neutral" isCompact style={styles.label}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
