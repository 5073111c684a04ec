import { formatQuantity } from '@outlap/domain/units';
import { View } from 'react-native';
import { useUnits } from '../../hooks/useUnits';
import { createUseStyles, useTheme } from '../../theme';
import { DELTA_COLORS } from '../../theme/chartColors';
import { formatCornerTitle, formatDeltaSec, listDeltaTones } from '../../utils/analysisFormat';
import { Column, Row, Text } from '../common';

const MIN_SCALE_MS = 100;

/** Draws the `deltaMs` of each corner as a bar from a center line: gains left, losses right. */
export function CornerDeltaBars({ corners }) {
  const styles = useStyles();
  const barColors = DELTA_COLORS[useTheme().scheme];
  const units = useUnits();
  const scaleMs = Math.max(MIN_SCALE_MS, ...corners.map(({ deltaMs }) => Math.abs(deltaMs)));

  const tones = listDeltaTones(corners.map((corner) => corner.deltaMs));

  function renderCorner(corner, index) {
    const { id, number, deltaMs, minSpeedDeltaKph } = corner;
    const tone = tones[index];
    const speed = formatQuantity(minSpeedDeltaKph, 'speed', units, 1);
    const speedDelta = minSpeedDeltaKph > 0 ? `+${speed}` : speed;
    const bar = {
      [deltaMs < 0 ? 'right' : 'left']: '50%',
      width: `${(50 * Math.abs(deltaMs)) / scaleMs}%`,
      backgroundColor: barColors[tone],
    };
    return (
      <Row
        key={id}
        accessible
        aria-label={`${formatCornerTitle(corner)}: ${formatDeltaSec(deltaMs)}, min speed ${speedDelta}`}
      >
        <Text variant="secondaryStrong" style={styles.name}>
          T{number}
        </Text>
        <View style={styles.track}>
          <View style={styles.centerLine} />
          <View style={[styles.bar, bar]} />
        </View>
        <Text variant="secondaryStrong" color={tone} align="right" style={styles.time}>
          {formatDeltaSec(deltaMs)}
        </Text>
        <Text variant="secondary" color="textMuted" align="right" style={styles.speed}>
          {speedDelta}
        </Text>
      </Row>
    );
  }

  return (
    <Column>
      <Row aria-hidden justify="flex-end">
        <Text variant="label" color="textMuted" align="right" style={styles.time}>
          Time
        </Text>
        <Text variant="label" color="textMuted" align="right" style={styles.speed}>
          Min speed
        </Text>
      </Row>
      {corners.map(renderCorner)}
    </Column>
  );
}

const useStyles = createUseStyles((colors) => ({
  name: { minWidth: 28 },
  track: { flex: 1, alignSelf: 'stretch', minHeight: 28, justifyContent: 'center' },
  centerLine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '50%',
    width: 1,
    backgroundColor: colors.border,
  },
  bar: { position: 'absolute', height: 12, borderRadius: 3 },
  time: { minWidth: 56 },
  speed: { minWidth: 78 },
}));
