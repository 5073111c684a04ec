import { View } from 'react-native';
import { usePlaybackState, usePlaybackTime } from '../../hooks/usePlayback';
import { createUseStyles, MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme';
import { MEDIA_COLORS } from '../../theme/mediaColors';
import { formatDuration } from '../../utils/format';
import { IconButton, Row, Text } from '../common';
import { SeekArea, toTimelinePercent } from './SeekArea';

const THUMB_SIZE = 12;

/**
 * The bar under a playing picture. `markedRanges` are `{ startSec, endSec }`. Without
 * `onEnterFullscreen` it has no such button.
 */
export function PlayerControls({ playback, durationSec, markedRanges = [], onEnterFullscreen }) {
  const styles = useStyles();
  const isPlaying = usePlaybackState(playback, (state) => state.isPlaying);
  const timeSec = usePlaybackTime(playback);
  const elapsedPercent = toTimelinePercent(timeSec, durationSec);

  return (
    <Row style={[styles.bar, !onEnterFullscreen && styles.endPadding]}>
      <IconButton
        label={isPlaying ? 'Pause' : 'Play'}
        icon={isPlaying ? 'pause' : 'play'}
        color="onAction"
        size={20}
        onPress={isPlaying ? playback.pause : playback.play}
        style={styles.playButton}
      />
      <SeekArea playback={playback} durationSec={durationSec} label="Position" style={styles.seek}>
        <View style={styles.track}>
          <View style={[styles.elapsed, { width: elapsedPercent }]} />
          {markedRanges.map(({ startSec, endSec }, index) => {
            const left = toTimelinePercent(startSec, durationSec);
            const width = toTimelinePercent(endSec - startSec, durationSec);
            return <View key={index} style={[styles.markedRange, { left, width }]} />;
          })}
          <View style={[styles.thumb, { left: elapsedPercent }]} />
        </View>
      </SeekArea>
      <Text variant="caption" color="onAction" style={styles.time}>
        {formatDuration(Math.floor(timeSec))} / {formatDuration(durationSec)}
      </Text>
      {onEnterFullscreen && (
        <IconButton
          label="Full screen"
          icon="expand"
          color="onAction"
          size={18}
          onPress={onEnterFullscreen}
          style={styles.fullscreenButton}
        />
      )}
    </Row>
  );
}

const useStyles = createUseStyles((colors) => ({
  bar: { backgroundColor: colors.mediaBackground },
  endPadding: { paddingRight: SPACING.lg },
  playButton: { marginRight: -SPACING.xs },
  fullscreenButton: { marginLeft: -SPACING.sm },
  seek: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  time: { marginLeft: SPACING.xs },
  track: { height: 4, borderRadius: RADII.pill, backgroundColor: MEDIA_COLORS.seekTrack },
  elapsed: { height: 4, borderRadius: RADII.pill, backgroundColor: colors.onAction },
  markedRange: {
    position: 'absolute',
    top: -2,
    minWidth: 3,
    height: 8,
    borderRadius: 2,
    backgroundColor: MEDIA_COLORS.markedRange,
  },
  thumb: {
    position: 'absolute',
    top: 2 - THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.onAction,
  },
}));
