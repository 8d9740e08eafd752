import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { usePalette } from '../../theme/usePalette';
import { Column } from './Flex';

type Props = PropsWithChildren<{
  /** From 0 to 1. */
  fraction: number;
  size: number;
  strokeWidth: number;
  color: string;
  trackColor?: string;
}>;

/** A ring around its children, which state the value as text. */
export function CircularProgress({
  fraction,
  size,
  strokeWidth,
  color,
  trackColor,
  children,
}: Props) {
  const palette = usePalette();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  return (
    <Column align="center" justify="center" style={{ width: size, height: size }}>
      <Svg aria-hidden width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circleProps} stroke={trackColor ?? palette.outline} />
        {fraction > 0 && (
          <Circle
            {...circleProps}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={[circumference * fraction, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      {children}
    </Column>
  );
}
