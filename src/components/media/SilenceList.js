import { useState } from 'react';
import { usePlaybackState } from '../../hooks/usePlayback';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { formatSeconds } from '../../utils/mediaFormat';
import { formatTimeRange } from '../../utils/timecode';
import { Badge, Button, IconButton, ListGroup, Row, Text } from '../common';

const INITIAL_ROW_COUNT = 5;
const ADDED_ROW_COUNT = 20;
// Listening includes the words on either side, which show what the cut will sound like.
const LISTENING_MARGIN_MS = 1000;

function SilenceRow({ silence, assetPlayback, onToggle }) {
  const { playback, playSource, isAvailable } = assetPlayback;
  const range = {
    inMs: Math.max(0, silence.startMs - LISTENING_MARGIN_MS),
    outMs: silence.endMs + LISTENING_MARGIN_MS,
  };
  const isAudible = usePlaybackState(
    playback,
    ({ isPlaying, timeSec }) =>
      isPlaying && timeSec * 1000 >= range.inMs && timeSec * 1000 < range.outMs,
  );
  const timeRange = formatTimeRange(silence.startMs, silence.endMs);
  const actionLabel = silence.isKept ? 'Cut' : 'Keep';

  return (
    <Row gap="xs" style={{ minHeight: 48, marginLeft: -SPACING.md }}>
      <IconButton
        label={`${isAudible ? 'Stop listening' : 'Listen'} to ${timeRange}`}
        icon={isAudible ? 'pause-circle' : 'play-circle-outline'}
        size={26}
        color={isAudible ? 'primary' : 'textMuted'}
        disabled={!isAvailable}
        onPress={isAudible ? playback.pause : () => playSource(range)}
      />
      <Row isFlexible isWrapping style={{ marginLeft: -SPACING.xs }}>
        <Text variant="bodyStrong">{timeRange}</Text>
        {silence.isKept ? (
          <Badge label="Kept" icon="checkmark" tone="success" />
        ) : (
          <Text variant="secondary" color="textMuted">
            −{formatSeconds(silence.cut.endMs - silence.cut.startMs)}
          </Text>
        )}
      </Row>
      <Button
        hasHaptics
        label={actionLabel}
        accessibilityLabel={`${actionLabel} ${timeRange}`}
        variant="link"
        isCompact
        onPress={() => onToggle(silence)}
        style={{ minWidth: MIN_TOUCH_SIZE, justifyContent: 'flex-end' }}
      />
    </Row>
  );
}

/** A race can have hundreds of silences, so the list grows on request. */
export function SilenceList({ silences, assetPlayback, onToggle }) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = silences.length - rowCount;
  return (
    <ListGroup>
      {silences.slice(0, rowCount).map((silence) => (
        <SilenceRow
          key={silence.startMs}
          silence={silence}
          assetPlayback={assetPlayback}
          onToggle={onToggle}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          label={`Show ${Math.min(hiddenCount, ADDED_ROW_COUNT)} more of ${silences.length}`}
          variant="link"
          isCompact
          onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
        />
      )}
    </ListGroup>
  );
}
