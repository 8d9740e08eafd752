import { StyleSheet } from 'react-native';

import type { IconName } from '../../theme/icons';
import type { Tone } from '../../theme/palettes';
import { CORNER, GAP } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Typography } from './Typography';

type Props = { label: string; tone: Tone; icon?: IconName };

export function Tag({ label, tone, icon }: Props) {
  const backgroundColor = usePalette()[tone].tint;
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor }]}>
      {icon && <Icon name={icon} tone={tone} size={13} />}
      <Typography variant="caption" weight="semibold" tone={tone} isCompact>
        {label}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: GAP.sm, paddingVertical: 2, borderRadius: CORNER.round },
});
