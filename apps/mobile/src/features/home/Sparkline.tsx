import { useId, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Polygon, Polyline, Stop } from 'react-native-svg';
import { useColors } from '../../ui';

const HEIGHT = 80;
const MARKER_RADIUS = 5;
// More than the radius, because a fractional layout width is rounded.
const PADDING = MARKER_RADIUS + 2;
const MIN_WIDTH = 48;
// Keeps a single rating change from spanning the full height.
const MIN_VALUE_RANGE = 40;

/** The course of the latest ratings, in the width that is left beside the rating. */
export function Sparkline({ values }: { values: number[] }): ReactNode {
  const colors = useColors();
  const gradientId = useId();
  const [width, setWidth] = useState(0);

  const minValue = Math.min(...values);
  const maxValue = Math.max(...values);
  const centerValue = (minValue + maxValue) / 2;
  const valueRange = Math.max(maxValue - minValue, MIN_VALUE_RANGE);
  const points = values.map((value, index) => ({
    x: PADDING + (index / (values.length - 1)) * (width - 2 * PADDING),
    y: PADDING + (0.5 - (value - centerValue) / valueRange) * (HEIGHT - 3 * PADDING),
  }));
  const lastPoint = points.at(-1);
  const line = points.map(({ x, y }) => `${x},${y}`).join(' ');

  return (
    <View
      aria-hidden
      style={{ flex: 1, height: HEIGHT, overflow: 'hidden' }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width >= MIN_WIDTH && values.length > 1 && lastPoint !== undefined && (
        <Svg width={width} height={HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.primary} stopOpacity={0.35} />
              <Stop offset="1" stopColor={colors.primary} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Polygon points={`${PADDING},${HEIGHT} ${line} ${lastPoint.x},${HEIGHT}`} fill={`url(#${gradientId})`} />
          <Polyline
            points={line}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2.5}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
          <Circle cx={lastPoint.x} cy={lastPoint.y} r={MARKER_RADIUS} fill={colors.accent} />
        </Svg>
      )}
    </View>
  );
}
