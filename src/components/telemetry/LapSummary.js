import { findBestLap } from '@outlap/domain/analysis';
import { useSelector } from 'react-redux';
import { CHANNEL_LABELS } from '../../config/loggerFormats';
import { selectLayout } from '../../store/selectors/analysis';
import { formatCount, formatLapTime, joinParts } from '../../utils/format';
import { TrackOutline } from '../charts/TrackOutline';
import { Column, Row, Text } from '../common';

const OUTLINE_SIZE = 76;

/** What one file gave this session. `otherLapCount` counts its timed laps in other runs. */
export function LapSummary({ result, timedLaps, otherLapCount }) {
  const layout = useSelector((state) => selectLayout(state, result.layoutId));
  const bestLap = findBestLap(timedLaps);
  const channels = result.channels.map((channel) => CHANNEL_LABELS[channel]);

  return (
    <Row gap="lg">
      <Column isFlexible gap="xs">
        {bestLap && (
          <Column>
            <Text variant="label" color="best">{`Best · lap ${bestLap.number}`}</Text>
            <Text variant="tile">{formatLapTime(bestLap.timeMs)}</Text>
          </Column>
        )}
        <Text variant="secondaryStrong">
          {joinParts(
            formatCount(timedLaps.length, 'timed lap'),
            otherLapCount > 0 && `${otherLapCount} in other runs`,
          )}
        </Text>
        <Text variant="secondary" color="textMuted">
          {joinParts(result.hasGps && 'GPS', ...channels) || 'Lap times only'}
        </Text>
      </Column>
      {layout && <TrackOutline layout={layout} size={OUTLINE_SIZE} />}
    </Row>
  );
}
