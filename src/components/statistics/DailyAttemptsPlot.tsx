import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline, Text } from 'react-native-svg';

import { GAP, TEXT_STYLES } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

const PLOT_LEFT = 30;
const PLOT_TOP = 8;
const PLOT_BOTTOM = 96;
const DATE_LABEL_BASELINE = 116;
const SVG_HEIGHT = 120;
const MARKER_RADIUS = 4;
/** The distance from the middle of a label's digits to their baseline. */
const LABEL_BASELINE_OFFSET = 4;

type Props = { counts: number[]; dailyGoal: number; startLabel: string; endLabel: string };

/** A line through `counts`, with a dashed line at `dailyGoal` and a marker on the last day. */
export function DailyAttemptsPlot({ counts, dailyGoal, startLabel, endLabel }: Props) {
  const palette = usePalette();
  const [width, setWidth] = useState(0);

  const plotRight = width - MARKER_RADIUS;
  const maxCount = Math.max(dailyGoal, ...counts);
  const getX = (index: number) =>
    PLOT_LEFT + ((plotRight - PLOT_LEFT) * index) / (counts.length - 1);
  const getY = (count: number) => PLOT_BOTTOM - ((PLOT_BOTTOM - PLOT_TOP) * count) / maxCount;
  const points = counts.map((count, index) => `${getX(index)},${getY(count)}`).join(' ');
  const goalY = getY(dailyGoal);
  const { fontFamily, fontSize } = TEXT_STYLES.caption;
  const labelProps = { fontFamily, fontSize, fill: palette.mutedText };
  const areLabelsOverlapping = PLOT_BOTTOM - goalY < fontSize;
  const axisValues = areLabelsOverlapping ? [dailyGoal] : [0, dailyGoal];

  return (
    <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Svg aria-hidden width={width} height={SVG_HEIGHT}>
        <Polygon
          points={`${PLOT_LEFT},${PLOT_BOTTOM} ${points} ${plotRight},${PLOT_BOTTOM}`}
          fill={palette.action.tint}
        />
        <Line
          x1={PLOT_LEFT}
          x2={plotRight}
          y1={PLOT_BOTTOM}
          y2={PLOT_BOTTOM}
          stroke={palette.outline}
        />
        <Line
          x1={PLOT_LEFT}
          x2={plotRight}
          y1={goalY}
          y2={goalY}
          stroke={palette.controlOutline}
          strokeDasharray={[4, 4]}
        />
        <Polyline
          points={points}
          fill="none"
          stroke={palette.action.fill}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle
          cx={plotRight}
          cy={getY(counts.at(-1) ?? 0)}
          r={MARKER_RADIUS}
          fill={palette.action.fill}
        />
        {axisValues.map((value) => (
          <Text
            key={value}
            {...labelProps}
            x={PLOT_LEFT - GAP.xs}
            y={getY(value) + LABEL_BASELINE_OFFSET}
            textAnchor="end"
          >
            {String(value)}
          </Text>
        ))}
        <Text {...labelProps} x={PLOT_LEFT} y={DATE_LABEL_BASELINE}>
          {startLabel}
        </Text>
        <Text {...labelProps} x={width} y={DATE_LABEL_BASELINE} textAnchor="end">
          {endLabel}
        </Text>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: SVG_HEIGHT },
});
