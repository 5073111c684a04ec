import { findMinBy } from '@outlap/domain/analysis';
import { useMemo } from 'react';
import { useLapTraces } from '../../hooks/useLapTraces';
import { useTheme } from '../../theme';
import { TrackMap } from '../charts/TrackMap';
import { Card } from '../common';

const MAX_POINT_COUNT = 600;

/** Draws the positions of the longest of `laps`, for a session that follows no layout. */
export function TracePreview({ laps }) {
  const { colors } = useTheme();
  const { traces } = useLapTraces([findMinBy(laps, (lap) => (lap.traceKey ? -lap.timeMs : 0))]);
  const [trace] = traces;
  const paths = useMemo(() => {
    const stride = Math.ceil(trace?.latitude?.length / MAX_POINT_COUNT);
    const points = Array.from(trace?.latitude ?? [], (latitude, index) => ({
      latitude,
      longitude: trace.longitude[index],
    })).filter((_, index) => index % stride === 0);
    return [{ points, color: colors.primary }];
  }, [trace, colors]);

  return (
    paths[0].points.length > 0 && (
      <Card>
        <TrackMap layout={null} paths={paths} accessibilityLabel="Recorded path" />
      </Card>
    )
  );
}
