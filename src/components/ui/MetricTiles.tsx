import type { Tone } from '../../theme/palettes';
import { CORNER, GAP } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/usePalette';
import { Column, Row } from './Flex';
import { Typography } from './Typography';

type Metric = { label: string; value: string; tone?: Tone };

/** A row of figures that wraps when the text no longer fits. */
export function MetricTiles({ metrics }: { metrics: Metric[] }) {
  const styles = useStyles();
  // Slightly under an equal share, which leaves room for the gaps.
  const minWidth = `${90 / metrics.length}%` as const;
  return (
    <Row isWrapping align="stretch">
      {metrics.map(({ label, value, tone }) => (
        <Column
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          align="center"
          style={[styles.tile, { minWidth }]}
        >
          <Typography variant="metric" tone={tone} isCompact>
            {value}
          </Typography>
          <Typography variant="caption" tone="neutral" isCompact>
            {label}
          </Typography>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((palette) => ({
  tile: {
    flexGrow: 1,
    paddingHorizontal: 2,
    paddingVertical: GAP.md,
    borderRadius: CORNER.card,
    backgroundColor: palette.panel,
  },
}));
