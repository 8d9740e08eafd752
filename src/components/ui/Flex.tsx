import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';

import { GAP, type GapName } from '../../theme/tokens';

type Props = ViewProps & {
  gap?: GapName;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the parent's remaining space. */
  isExpanded?: boolean;
};

export function Column({ gap, align, justify, isExpanded, style, ...viewProps }: Props) {
  return (
    <View
      style={[
        { gap: gap && GAP[gap], alignItems: align, justifyContent: justify },
        isExpanded && styles.expanded,
        style,
      ]}
      {...viewProps}
    />
  );
}

export function Row({ isWrapping, style, ...columnProps }: Props & { isWrapping?: boolean }) {
  return (
    <Column
      gap="sm"
      align="center"
      style={[styles.row, isWrapping && styles.wrapping, style]}
      {...columnProps}
    />
  );
}

const styles = StyleSheet.create({
  expanded: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
