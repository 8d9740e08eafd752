import type { PropsWithChildren } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { Row } from './Flex';
import { Toggle, type ToggleProps } from './Toggle';
import { Typography } from './Typography';

/** A switch that also toggles when its label is pressed. Children replace the visible label. */
export function ToggleRow({ label, isOn, onChange, children }: PropsWithChildren<ToggleProps>) {
  return (
    <Row>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!isOn)}
        style={styles.label}
      >
        {children ?? <Typography variant="cardTitle">{label}</Typography>}
      </Pressable>
      <Toggle label={label} isOn={isOn} onChange={onChange} />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
