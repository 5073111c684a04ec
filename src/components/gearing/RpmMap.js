import { listRpmSegments } from '@outlap/domain/gearing';
import { formatInteger } from '@outlap/domain/units';
import { useCallback, useMemo } from 'react';
import { View } from 'react-native';
import { createUseStyles, RADII, useTheme } from '../../theme';
import { RPM_COLORS, UPSHIFT_COLORS } from '../../theme/setupColors';
import { formatCount } from '../../utils/format';
import { TrackMap } from '../charts/TrackMap';
import { Card, Icon, Row, Text } from '../common';

const MIN_RPM_FRACTION = 0.6;
const SCALE_STYLE = { gap: 0, borderRadius: RADII.pill, overflow: 'hidden' };
const MARKER_SIZE = 14;

/** With a `point`, it is centered on that position of the map. */
function UpshiftMarker({ point }) {
  const styles = useStyles();
  const position = point && {
    position: 'absolute',
    left: point.x - MARKER_SIZE / 2,
    top: point.y - MARKER_SIZE / 2,
  };
  return (
    <View testID={point && 'upshift-marker'} style={[styles.marker, position]}>
      <Icon name="caret-up" size={9} style={{ color: UPSHIFT_COLORS.icon }} />
    </View>
  );
}

/** The lap's line, colored by rpm up to the rev limit and red above it, with mistimed upshifts. */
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
  const upshiftIndexes = result.mistimedUpshiftIndexes;
  const upshiftText = formatCount(upshiftIndexes.length, 'awkward upshift');
  const renderUpshifts = useCallback(
    (getScreenPoint) =>
      upshiftIndexes.map((sampleIndex, index) => (
        <UpshiftMarker key={index} point={getScreenPoint(drivenLap.points[sampleIndex])} />
      )),
    [upshiftIndexes, drivenLap],
  );

  return (
    <Card>
      <TrackMap
        layout={layout}
        paths={paths}
        renderOverlay={renderUpshifts}
        accessibilityLabel={`RPM map with ${zoneText}`}
      />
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
          {formatInteger(revLimit)} rpm
        </Text>
        <Text variant="secondaryStrong" color="danger">
          Over-rev
        </Text>
      </Row>
      {upshiftIndexes.length > 0 && (
        <Row style={{ marginTop: -4 }}>
          <UpshiftMarker />
          <Text variant="secondary" color="textMuted" style={{ flex: 1 }}>
            {upshiftText}
          </Text>
        </Row>
      )}
    </Card>
  );
}

const useStyles = createUseStyles(() => ({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: UPSHIFT_COLORS.icon,
    backgroundColor: UPSHIFT_COLORS.background,
  },
}));
