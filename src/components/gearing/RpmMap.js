import { listRpmSegments } from '@outlap/domain/gearing';
import { formatInteger } from '@outlap/domain/units';
import { useMemo } from 'react';
import { View } from 'react-native';
import { RADII, useTheme } from '../../theme';
import { RPM_COLORS } from '../../theme/setupColors';
import { formatCount } from '../../utils/format';
import { TrackMap } from '../charts/TrackMap';
import { Card, Row, Text } from '../common';

const MIN_RPM_FRACTION = 0.6;
const SCALE_STYLE = { gap: 0, borderRadius: RADII.pill, overflow: 'hidden' };

/** The lap's line, colored by rpm up to the rev limit, and red above it. */
export function RpmMap({ layout, drivenLap, result, revLimit }) {
  const { colors } = useTheme();
  const minRpm = Math.floor((revLimit * MIN_RPM_FRACTION) / 500) * 500;
  const paths = useMemo(() => {
    const scale = { minRpm, revLimit, levelCount: RPM_COLORS.length };
    // Red is drawn last, so that no other color covers it.
    return listRpmSegments(drivenLap, result.rpms, scale)
      .sort((a, b) => a.level - b.level)
      .map(({ level, points }) => ({ points, color: RPM_COLORS[level] ?? colors.danger }));
  }, [drivenLap, result, minRpm, revLimit, colors]);
  const zoneText = formatCount(result.overRevRanges.length, 'over-rev zone');

  return (
    <Card>
      <TrackMap layout={layout} paths={paths} accessibilityLabel={`RPM map with ${zoneText}`} />
      <Row style={SCALE_STYLE}>
        {RPM_COLORS.map((color) => (
          <View key={color} style={{ flex: 1, height: 8, backgroundColor: color }} />
        ))}
        <View style={{ flex: 2, height: 8, backgroundColor: colors.danger }} />
      </Row>
      <Row style={{ marginTop: -4 }}>
        <Text variant="secondary" color="textMuted" style={{ flex: 1 }}>
          {formatInteger(minRpm)}
        </Text>
        <Text variant="secondary" color="textMuted">
          {formatInteger(revLimit)}
        </Text>
        <Text variant="secondaryStrong" color="danger">
          Over-rev
        </Text>
      </Row>
    </Card>
  );
}
