import type { ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, GAP, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type Props = {
  title: string;
  subtitle?: string;
  overline?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Defaults to true for a pressable row. Set it for a row inside a pressable `Card`. */
  hasChevron?: boolean;
  onPress?: () => void;
};

export function ListRow({
  title,
  subtitle,
  overline,
  leading,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
}: Props) {
  // Large text needs the row's whole width, or long words break in the middle.
  const isStacked = useWindowDimensions().fontScale > COMPACT_MAX_FONT_SCALE;
  const content = (
    <>
      {!isStacked && leading}
      <Column isExpanded>
        {isStacked && <Row>{leading}</Row>}
        {overline !== undefined && (
          <Typography variant="overline" tone="neutral">
            {overline}
          </Typography>
        )}
        <Typography variant="cardTitle">{title}</Typography>
        {subtitle !== undefined && (
          <Typography variant="supporting" tone="neutral">
            {subtitle}
          </Typography>
        )}
      </Column>
      {trailing}
      {hasChevron && <Icon name="forward" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={[styles.row, styles.pressable]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP.md },
  pressable: { minHeight: TOUCH_TARGET_SIZE },
});
