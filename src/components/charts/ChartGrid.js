import { Platform } from 'react-native';
import { G, Line, Text as SvgText } from 'react-native-svg';
import { useTheme } from '../../theme';
import { AXIS_WIDTH } from './chartScales';

const FONT_FAMILY = Platform.select({ ios: 'System', default: 'sans-serif' });

export function ChartLabel(props) {
  const { colors } = useTheme();
  return <SvgText fontFamily={FONT_FAMILY} fontSize={10} fill={colors.textMuted} {...props} />;
}

/** Draws a labeled line at each tick of a value `scale`. */
export function ChartGrid({ scale: { ticks, toY }, width, formatTick, axisWidth = AXIS_WIDTH }) {
  const { colors } = useTheme();
  return ticks.map((tick) => (
    <G key={tick}>
      <Line
        x1={axisWidth}
        x2={width}
        y1={toY(tick)}
        y2={toY(tick)}
        stroke={tick === 0 ? colors.borderStrong : colors.border}
      />
      <ChartLabel x={axisWidth - 6} y={toY(tick) + 3.5} textAnchor="end">
        {formatTick(tick)}
      </ChartLabel>
    </G>
  ));
}
