import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../theme';
import { formatLapTime } from '../../utils/format';
import { ChartGrid, ChartLabel } from './ChartGrid';
import { createValueScale } from './chartScales';
import { formatPathData } from './mapGeometry';
import { useMeasuredWidth } from './useMeasuredWidth';

const HEIGHT = 96;
const LABEL_HEIGHT = 18;
const AXIS_WIDTH = 42;
const MIN_SPAN_MS = 600;
const CHARACTER_WIDTH = 6.5;

const formatTick = (timeMs) => formatLapTime(timeMs).slice(0, -2);

/** Joins lap times in order. `points` are `{ key, label, timeMs, color }`. */
export function LapTimeChart({ points, accessibilityLabel }) {
  const { colors } = useTheme();
  const [width, handleLayout] = useMeasuredWidth();
  const timesMs = points.map((point) => point.timeMs);
  const scale = createValueScale(timesMs, { height: HEIGHT, minSpan: MIN_SPAN_MS, tickCount: 4 });
  const slotWidth = (width - AXIS_WIDTH) / points.length;
  const labelWidth = CHARACTER_WIDTH * (1 + Math.max(...points.map(({ label }) => label.length)));
  const labelStride = Math.ceil(labelWidth / slotWidth);
  const dots = points.map((point, index) => ({
    ...point,
    x: AXIS_WIDTH + slotWidth * (index + 0.5),
    y: scale.toY(point.timeMs),
  }));

  return (
    <View accessible role="img" aria-label={accessibilityLabel} onLayout={handleLayout}>
      <Svg width={width} height={HEIGHT + LABEL_HEIGHT}>
        <ChartGrid scale={scale} width={width} axisWidth={AXIS_WIDTH} formatTick={formatTick} />
        <Path d={formatPathData(dots)} fill="none" stroke={colors.borderStrong} strokeWidth={2} />
        {dots.map(({ key, label, color, x, y }, index) => (
          <G key={key}>
            <Circle cx={x} cy={y} r={Math.min(5, 2 + slotWidth / 6)} fill={color} />
            {index % labelStride === 0 && (
              <ChartLabel x={x} y={HEIGHT + LABEL_HEIGHT - 4} textAnchor="middle">
                {label}
              </ChartLabel>
            )}
          </G>
        ))}
      </Svg>
    </View>
  );
}
