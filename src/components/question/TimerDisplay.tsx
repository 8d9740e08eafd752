import { StyleSheet } from 'react-native';

import { formatDuration } from '../../i18n/formatDuration';
import type { Tone } from '../../theme/palettes';
import { CORNER, GAP } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Typography } from '../ui/Typography';

type Props = { label: string; seconds: number; tone?: Tone };

export function TimerDisplay({ label, seconds, tone = 'neutral' }: Props) {
  const backgroundColor = usePalette()[tone].tint;
  const duration = formatDuration(seconds);
  return (
    <Row
      accessible
      role="timer"
      aria-label={`${label}: ${duration}`}
      gap="xs"
      style={[styles.container, { backgroundColor }]}
    >
      <Icon name="time" tone={tone} size={15} />
      <Typography variant="label" tone={tone} isCompact style={styles.digits}>
        {duration}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: {
    marginRight: GAP.sm,
    paddingHorizontal: GAP.sm,
    paddingVertical: GAP.xs,
    borderRadius: CORNER.tile,
  },
  digits: { fontVariant: ['tabular-nums'] },
});
