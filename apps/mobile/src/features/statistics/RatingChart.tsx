import type { RatingHistoryEntry } from '@table-tennis/contract';
import { radii } from '@table-tennis/theme';
import { curveLinear } from 'd3-shape';
import { use, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { LineChart, LineChartDimensionsContext } from 'react-native-wagmi-charts';
import { Row, Text, useColors } from '../../ui';
import { useFormat } from '../common/useFormat';
import { calculateRatingAxis } from './ratingAxis';

const PLOT_HEIGHT = 150;
const PLOT_GUTTER = 10;
// LineChart leaves this much of its height empty, below the line.
const RESERVED_CHART_HEIGHT = 40;
const TICK_LABEL_WIDTH = 42;
const LABEL_HEIGHT = 18;
const END_DOT_SIZE = 10;
// A shorter touch scrolls the screen.
const CURSOR_HOLD_MS = 150;

type RatingChartProps = {
  entries: RatingHistoryEntry[];
  /** Receives the index of the entry under the cursor, or null. LineChart keeps the function of the first render. */
  onSelect: (index: number | null) => void;
};

/** One step per rating change, so that the matches of one evening are as easy to select as any others. */
export function RatingChart({ entries, onSelect }: RatingChartProps): ReactNode {
  const colors = useColors();
  const { formatDay } = useFormat();
  const [width, setWidth] = useState(0);
  const firstEntry = entries.at(0);
  const lastEntry = entries.at(-1);
  if (firstEntry === undefined || lastEntry === undefined) return null;

  const ratings = [firstEntry.ratingBefore, ...entries.map((entry) => entry.ratingAfter)];
  const { min, max, ticks } = calculateRatingAxis(ratings);
  const getY = (rating: number): number =>
    PLOT_GUTTER + ((max - rating) / (max - min)) * (PLOT_HEIGHT - 2 * PLOT_GUTTER);

  return (
    <View aria-hidden onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={styles.chart}>
      {ticks.map((tick) => (
        <Row key={tick} style={[styles.tick, { top: getY(tick) - LABEL_HEIGHT / 2 }]}>
          <View style={[styles.gridLine, { backgroundColor: colors.border }]} />
          <View style={styles.tickLabel}>
            <AxisLabel text={String(tick)} />
          </View>
        </Row>
      ))}
      <Row justify="space-between" style={styles.dates}>
        <AxisLabel text={formatDay(firstEntry.createdAt)} />
        <AxisLabel text={formatDay(lastEntry.createdAt)} />
      </Row>
      {width > 0 && (
        <LineChart.Provider
          data={ratings.map((value, index) => ({ timestamp: index, value }))}
          yRange={{ min, max }}
          onCurrentIndexChange={(pointIndex) => onSelect(pointIndex < 0 ? null : Math.max(pointIndex - 1, 0))}
        >
          <LineChart
            absolute
            width={width - TICK_LABEL_WIDTH}
            height={PLOT_HEIGHT + RESERVED_CHART_HEIGHT}
            yGutter={PLOT_GUTTER}
            shape={curveLinear}
          >
            <AreaFill color={colors.primary} />
            <LineChart.Path
              color={colors.primary}
              width={2.5}
              pathProps={{ isTransitionEnabled: false, strokeLinejoin: 'round' }}
            />
            <LineChart.CursorCrosshair color={colors.primary} size={12} minDurationMs={CURSOR_HOLD_MS} />
          </LineChart>
        </LineChart.Provider>
      )}
      <View
        style={[styles.endDot, { top: getY(lastEntry.ratingAfter) - END_DOT_SIZE / 2, backgroundColor: colors.accent }]}
      />
    </View>
  );
}

function AreaFill({ color }: { color: string }): ReactNode {
  const { area, width, height } = use(LineChartDimensionsContext);
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id="ratingArea" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={0.28} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={area} fill="url(#ratingArea)" />
    </Svg>
  );
}

function AxisLabel({ text }: { text: string }): ReactNode {
  return (
    <Text variant="caption" color="textMuted" allowFontScaling={false} style={styles.axisLabel}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  chart: { height: PLOT_HEIGHT + LABEL_HEIGHT, marginTop: 8 },
  tick: { position: 'absolute', left: 0, right: 0, height: LABEL_HEIGHT },
  gridLine: { flex: 1, height: 1 },
  tickLabel: { width: TICK_LABEL_WIDTH, alignItems: 'flex-end' },
  dates: { position: 'absolute', left: 0, right: TICK_LABEL_WIDTH, bottom: 0 },
  axisLabel: { fontSize: 12 },
  endDot: {
    position: 'absolute',
    right: TICK_LABEL_WIDTH - END_DOT_SIZE / 2,
    width: END_DOT_SIZE,
    height: END_DOT_SIZE,
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
});
