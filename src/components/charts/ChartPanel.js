import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { createUseStyles, useTheme } from '../../theme';
import { Row, Text } from '../common';
import { ChartGrid } from './ChartGrid';
import { AXIS_WIDTH, createValueScale, getRangeDistanceM, getRangeRatio } from './chartScales';
import { useCursorDistanceM } from './cursor';
import { formatPathData } from './mapGeometry';

const MAX_READOUT_COUNT = 3;
const MIN_TALL_HEIGHT = 80;

function Plot({ panel, range, corners, width }) {
  const { colors } = useTheme();
  const { height, series, minSpan, formatTick, fixedValues = [] } = panel;
  const plotWidth = width - AXIS_WIDTH;
  const stepCount = Math.ceil(plotWidth);
  const valuesBySeries = series.map(({ getValue }) =>
    Array.from({ length: stepCount + 1 }, (_, index) =>
      getValue(getRangeDistanceM(range, index / stepCount)),
    ),
  );
  const scale = createValueScale(fixedValues.concat(...valuesBySeries), {
    height,
    minSpan,
    tickCount: height >= MIN_TALL_HEIGHT ? 5 : 2.5,
  });
  const toX = (distanceM) => AXIS_WIDTH + Math.max(0, getRangeRatio(range, distanceM)) * plotWidth;
  const toPoint = (value, index) => ({
    x: AXIS_WIDTH + (index / stepCount) * plotWidth,
    y: scale.toY(value),
  });

  return (
    <Svg testID={`chart-${panel.key}`} width={width} height={height}>
      {corners.map(({ id, startM, endM }) => (
        <Rect
          key={id}
          x={toX(startM)}
          width={toX(endM) - toX(startM)}
          height={height}
          fill={colors.fill}
        />
      ))}
      <ChartGrid scale={scale} width={width} formatTick={formatTick} />
      {series.map(({ key, color, strokeColor = color, isReference }, index) => (
        <Path
          key={key}
          d={formatPathData(valuesBySeries[index].map(toPoint))}
          fill="none"
          stroke={strokeColor}
          strokeWidth={isReference ? 2.8 : 1.4}
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}

function Readouts({ panel, cursor }) {
  const distanceM = useCursorDistanceM(cursor);
  return panel.series.slice(-MAX_READOUT_COUNT).map(({ key, label, color, getValue }) => {
    const text = panel.formatValue(getValue(distanceM));
    return (
      <Text
        key={key}
        aria-label={`${panel.label}, ${label}: ${text}`}
        variant="secondaryStrong"
        style={{ color }}
      >
        {text}
      </Text>
    );
  });
}

function CursorLine({ cursor, range, width }) {
  const styles = useStyles();
  const ratio = getRangeRatio(range, useCursorDistanceM(cursor));
  const transform = [{ translateX: AXIS_WIDTH + ratio * (width - AXIS_WIDTH - 1) }];
  return ratio >= 0 && ratio <= 1 && <View style={[styles.cursorLine, { transform }]} />;
}

/**
 * One channel over distance. A `panel` is `{ key, label, height, minSpan, fixedValues?, formatTick,
 * formatValue, series }`, and each series is `{ key, label, color, strokeColor?, isReference?,
 * getValue(distanceM) }`. The reference is drawn wider, so that it shows where another series covers it.
 */
export const ChartPanel = memo(function ChartPanel({ panel, cursor, range, corners, width }) {
  const styles = useStyles();
  const visibleCorners = corners.filter(
    ({ startM, endM }) => endM > range.startM && startM < range.endM,
  );
  return (
    <View>
      <Row gap="md" style={styles.header}>
        <Text variant="label" color="textMuted" numberOfLines={1} style={styles.label}>
          {panel.label}
        </Text>
        <Readouts panel={panel} cursor={cursor} />
      </Row>
      <View>
        <Plot panel={panel} range={range} corners={visibleCorners} width={width} />
        <CursorLine cursor={cursor} range={range} width={width} />
      </View>
    </View>
  );
});

const useStyles = createUseStyles((colors) => ({
  header: { marginBottom: 2 },
  label: { flex: 1 },
  cursorLine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 1,
    pointerEvents: 'none',
    backgroundColor: colors.text,
  },
}));
