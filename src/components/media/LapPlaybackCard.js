import { getCornerLabel, isLapOnLayout } from '@outlap/domain/analysis';
import { mapLogToSourceMs, mapSourceToLogMs } from '@outlap/domain/media';
import { formatQuantity } from '@outlap/domain/units';
import { useMemo } from 'react';
import { useAdapters } from '../../hooks/useAdapters';
import { usePlaybackState, usePlaybackTime } from '../../hooks/usePlayback';
import { useUnits } from '../../hooks/useUnits';
import {
  createLapLocator,
  findLapAt,
  getCornerSourceMs,
  listLapsInVideo,
} from '../../services/media/lapTimeline';
import { SPACING } from '../../theme';
import { formatLapTime } from '../../utils/format';
import { formatTimecode } from '../../utils/timecode';
import { TrackMap } from '../charts/TrackMap';
import { Badge, Card, ChipTabs, Column, Divider, Notice, Row, Text } from '../common';

const MAP_HEIGHT = 160;

const toLogMs = (alignment, timeSec) => mapSourceToLogMs(alignment, Math.round(timeSec * 1000));

/** It renders ten times a second during playback, so it holds only what moves. */
function LapPosition({ playback, alignment, layout, lap, isBestLap, onSelectCorner }) {
  const units = useUnits();
  const timeSec = usePlaybackTime(playback);
  const locateCar = useMemo(
    () => (isLapOnLayout(layout, lap) ? createLapLocator(layout, lap) : null),
    [layout, lap],
  );
  const elapsedMs = lap && Math.max(0, toLogMs(alignment, timeSec) - lap.startMs);
  const position = locateCar?.(elapsedMs);

  return (
    <Column gap="xs" style={{ padding: SPACING.lg, paddingTop: SPACING.md }}>
      <Row style={{ minHeight: 26 }}>
        {lap ? (
          <>
            <Text
              variant="heading"
              aria-label={`Time in lap ${lap.number}: ${formatTimecode(elapsedMs)}`}
            >
              {formatTimecode(elapsedMs)}
            </Text>
            <Row isFlexible>
              <Badge
                label={formatLapTime(lap.timeMs)}
                icon={isBestLap ? 'trophy-outline' : 'stopwatch-outline'}
                tone={isBestLap ? 'best' : 'neutral'}
              />
            </Row>
            {position && (
              <Text variant="bodyStrong">{formatQuantity(position.speedKph, 'speed', units)}</Text>
            )}
          </>
        ) : (
          <Text color="textMuted">Choose a lap to jump to it.</Text>
        )}
      </Row>
      {layout && (
        <TrackMap
          layout={layout}
          height={MAP_HEIGHT}
          cursorM={position?.distanceM}
          onSelectCorner={onSelectCorner}
        />
      )}
    </Column>
  );
}

/** Follows an aligned video with the lap and the car's position. A lap or a corner jumps to it. */
export function LapPlaybackCard({ assetPlayback, laps, layout, bestLap }) {
  const { showToast } = useAdapters();
  const { asset, playback, playSource } = assetPlayback;
  const { alignment, source } = asset;
  const videoLaps = listLapsInVideo(laps, asset);
  const currentLap = usePlaybackState(playback, ({ timeSec }) =>
    findLapAt(videoLaps, alignment.telemetryFileId, toLogMs(alignment, timeSec)),
  );

  function playLap(lapId) {
    const lap = videoLaps.find(({ id }) => id === lapId);
    playSource({ inMs: Math.max(0, mapLogToSourceMs(alignment, lap.startMs)) });
  }

  /** Prefers the lap that is playing, and then the best lap. */
  function playCorner(corner) {
    const inMs = [currentLap, bestLap, ...videoLaps]
      .filter((lap) => videoLaps.includes(lap) && isLapOnLayout(layout, lap))
      .map((lap) => getCornerSourceMs({ layout, lap, corner, alignment }))
      .find((sourceMs) => sourceMs >= 0 && sourceMs < (source?.durationMs ?? Infinity));
    if (inMs === undefined) {
      showToast(`${getCornerLabel(corner)} isn’t in this video`);
    } else {
      playSource({ inMs });
    }
  }

  if (videoLaps.length === 0) {
    return (
      <Notice
        tone="warning"
        title="No lap of this session is in the video"
        message="Align it again."
      />
    );
  }
  return (
    <Card isFlush>
      <ChipTabs
        options={videoLaps.map((lap) => ({
          value: lap.id,
          label: `Lap ${lap.number}`,
          icon: lap.id === bestLap?.id ? 'trophy-outline' : undefined,
        }))}
        value={currentLap?.id}
        onChange={playLap}
      />
      <Divider />
      <LapPosition
        playback={playback}
        alignment={alignment}
        layout={layout}
        lap={currentLap}
        isBestLap={currentLap?.id === bestLap?.id}
        onSelectCorner={playCorner}
      />
    </Card>
  );
}
