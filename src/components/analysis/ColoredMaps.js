import { getExtent, getSpeedKph, listCornerZones } from '@outlap/domain/analysis';
import { formatQuantity, toDisplayValue } from '@outlap/domain/units';
import { useMemo } from 'react';
import { useUnits } from '../../hooks/useUnits';
import { useTheme } from '../../theme';
import { DELTA_COLORS, SPEED_RAMPS } from '../../theme/chartColors';
import { listDeltaTones } from '../../utils/analysisFormat';
import { MapLegend } from '../charts/MapLegend';
import { TrackMap } from '../charts/TrackMap';
import { Column } from '../common';

const SPEED_SEGMENT_COUNT = 240;

export function SpeedMap({ layout, lap, accessory, ...mapProps }) {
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
        accessory={accessory}
        colors={ramp}
        startLabel={String(Math.round(toDisplayValue(min, 'speed', units)))}
        endLabel={formatQuantity(max, 'speed', units)}
      />
    </Column>
  );
}

/** `deltasMs` hold the time lost in each corner, in driving order. `accessory` joins the legend. */
export function TimeLostMap({ layout, deltasMs, zones, accessory, ...mapProps }) {
  const colors = DELTA_COLORS[useTheme().scheme];
  const segments = useMemo(() => {
    const tones = listDeltaTones(deltasMs);
    return (zones ?? listCornerZones(layout))
      .map((zone, index) => ({ ...zone, color: colors[tones[index]] }))
      .filter(({ color }) => color !== colors.neutral);
  }, [layout, zones, deltasMs, colors]);
  const hasGain = segments.some((segment) => segment.color === colors.success);
  const legendColors = [colors.success, colors.neutral, colors.warning, colors.danger];

  return (
    <Column>
      <TrackMap
        layout={layout}
        segments={segments}
        accessibilityLabel="Track map colored by time lost"
        {...mapProps}
      />
      <MapLegend
        accessory={accessory}
        colors={hasGain ? legendColors : legendColors.slice(1)}
        startLabel={hasGain ? 'Gained' : 'Even'}
        endLabel="Lost"
      />
    </Column>
  );
}
