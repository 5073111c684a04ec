import { getExtent, getSpeedKph, listCornerZones } from '@outlap/domain/analysis';
import { formatQuantity } from '@outlap/domain/units';
import { useMemo } from 'react';
import { useUnits } from '../../hooks/useUnits';
import { useTheme } from '../../theme';
import { SPEED_RAMPS } from '../../theme/chartColors';
import { getDeltaTone } from '../../utils/analysisFormat';
import { MapLegend } from '../charts/MapLegend';
import { TrackMap } from '../charts/TrackMap';
import { Column } from '../common';

const SPEED_SEGMENT_COUNT = 240;

export function SpeedMap({ layout, lap, ...mapProps }) {
  const units = useUnits();
  const ramp = SPEED_RAMPS[useTheme().scheme];
  const { min, max } = useMemo(() => getExtent(lap.profile.speedsKph), [lap]);
  const segments = useMemo(() => {
    const stepM = layout.lengthM / SPEED_SEGMENT_COUNT;
    return Array.from({ length: SPEED_SEGMENT_COUNT }, (_, index) => {
      const ratio = (getSpeedKph(layout, lap, (index + 0.5) * stepM) - min) / (max - min + 0.1);
      const color = ramp[Math.max(0, Math.floor(ratio * ramp.length))];
      return { startM: index * stepM, endM: (index + 1) * stepM, color };
    });
  }, [layout, lap, min, max, ramp]);

  return (
    <Column>
      <TrackMap
        layout={layout}
        segments={segments}
        accessibilityLabel="Track map colored by speed"
        {...mapProps}
      />
      <MapLegend
        colors={ramp}
        startLabel={formatQuantity(min, 'speed', units)}
        endLabel={formatQuantity(max, 'speed', units)}
      />
    </Column>
  );
}

/** `deltasMs` hold the time lost in each corner, in driving order. */
export function TimeLostMap({ layout, deltasMs, ...mapProps }) {
  const { colors } = useTheme();
  const segments = useMemo(
    () =>
      listCornerZones(layout)
        .map((zone, index) => ({ ...zone, tone: getDeltaTone(deltasMs[index] ?? 0) }))
        .filter(({ tone }) => tone !== 'neutral')
        .map(({ tone, ...zone }) => ({ ...zone, color: colors[tone] })),
    [layout, deltasMs, colors],
  );
  const hasGain = segments.some((segment) => segment.color === colors.success);
  const legendColors = [colors.success, colors.borderStrong, colors.warning, colors.danger];

  return (
    <Column>
      <TrackMap
        layout={layout}
        segments={segments}
        accessibilityLabel="Track map colored by time lost"
        {...mapProps}
      />
      <MapLegend
        colors={hasGain ? legendColors : legendColors.slice(1)}
        startLabel={hasGain ? 'Time gained' : 'Even'}
        endLabel="Time lost"
      />
    </Column>
  );
}
