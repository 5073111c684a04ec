import { VideoView } from 'expo-video';
import { useRef } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { usePlaybackState } from '../../hooks/usePlayback';
import { selectIsOnline } from '../../store/selectors/sync';
import { createUseStyles, RADII, SPACING, useTheme } from '../../theme';
import { Button, Column, Icon, Text, Touchable } from '../common';
import { MediaThumbnail } from './MediaThumbnail';
import { PlayerControls } from './PlayerControls';

const AUDIO_ASPECT_RATIO = 4;
// A portrait video is letterboxed, so that the controls below it stay on the screen.
const MIN_ASPECT_RATIO = 0.9;

export function getFrameAspectRatio(kind, aspectRatio) {
  return kind === 'audio' ? AUDIO_ASPECT_RATIO : Math.max(MIN_ASPECT_RATIO, aspectRatio || 16 / 9);
}

export function PlayButton({ label, onPress }) {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={styles.overlay}>
      <View style={styles.playCircle}>
        <Icon name="play" size={26} color="onAction" style={styles.playIcon} />
      </View>
    </Touchable>
  );
}

function PlaybackFailure({ isOnline, onRetry }) {
  const styles = useStyles();
  return (
    <Column gap="sm" role="alert" style={[styles.overlay, styles.failure]}>
      {!isOnline && <Icon name="cloud-offline-outline" size={24} color="onAction" />}
      <Text variant="secondaryStrong" color="onAction" align="center">
        {isOnline ? 'This couldn’t be played.' : 'Playback needs a connection.'}
      </Text>
      {isOnline && <Button label="Try again" variant="secondary" isCompact onPress={onRetry} />}
    </Column>
  );
}

/**
 * Shows a `playback` of usePlayback with its controls. `onRetry` should fetch a new signed URL,
 * because an expired one is the usual cause of a failure. Without `hasPosterUntilPlay`, the first
 * frame replaces the poster once it has loaded: an original must not show the result's logo.
 * Audio shows `audioCover` above its controls, or only the controls without one.
 */
export function PlayerView({
  playback,
  kind = 'video',
  posterUrl,
  posterCacheKey,
  hasPosterUntilPlay = true,
  durationSec: expectedDurationSec = 0,
  markedRanges,
  audioCover,
  aspectRatio,
  label,
  onRetry,
  style,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const videoRef = useRef(null);
  const isOnline = useSelector(selectIsOnline);
  const status = usePlaybackState(playback, (state) => state.status);
  const isPlaying = usePlaybackState(playback, (state) => state.isPlaying);
  const hasStarted = usePlaybackState(playback, (state) => state.hasStarted);
  const loadedDurationSec = usePlaybackState(playback, (state) => state.durationSec);
  const isVideo = kind === 'video';
  const hasFailed = status === 'error' || (!playback.sourceUrl && !isOnline);
  const hasPoster = !loadedDurationSec || (hasPosterUntilPlay && !hasStarted);
  const frameAspectRatio = getFrameAspectRatio(kind, aspectRatio);
  const hasFrame = isVideo || Boolean(audioCover) || hasFailed;

  function retryPlayback() {
    onRetry?.();
    playback.reloadSource(playback.sourceUrl);
  }

  return (
    <View style={[styles.player, style]}>
      <View style={[isVideo && styles.letterbox, hasFrame && { aspectRatio: frameAspectRatio }]}>
        <VideoView
          ref={videoRef}
          player={playback.player}
          contentFit="contain"
          playsInline
          // Both platforms still show their own controls in full screen.
          nativeControls={false}
          // Android's default surface ignores rounded corners and stack transitions.
          surfaceType="textureView"
          allowsVideoFrameAnalysis={false}
          fullscreenOptions={{
            enable: true,
            orientation: aspectRatio < 1 ? 'default' : 'landscape',
          }}
          style={styles.video}
        />
        {!isVideo && audioCover && <View style={StyleSheet.absoluteFill}>{audioCover}</View>}
        {isVideo && posterUrl && hasPoster && (
          <MediaThumbnail
            url={posterUrl}
            cacheKey={posterCacheKey}
            aspectRatio={frameAspectRatio}
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
        )}
        {hasFailed && <PlaybackFailure isOnline={isOnline} onRetry={retryPlayback} />}
        {isVideo && !hasFailed && !hasStarted && (
          <PlayButton label={`Play ${label}`} onPress={playback.play} />
        )}
        {isVideo && !hasFailed && hasStarted && (
          <Pressable
            accessible={false}
            onPress={isPlaying ? playback.pause : playback.play}
            style={styles.overlay}
          >
            {status === 'loading' && <ActivityIndicator size="large" color={colors.onAction} />}
          </Pressable>
        )}
      </View>
      {!hasFailed && (hasStarted || !isVideo) && (
        <PlayerControls
          playback={playback}
          durationSec={loadedDurationSec || expectedDurationSec || 0}
          markedRanges={markedRanges}
          onEnterFullscreen={isVideo ? () => videoRef.current.enterFullscreen() : undefined}
        />
      )}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  player: { overflow: 'hidden', borderRadius: RADII.card },
  letterbox: { backgroundColor: colors.mediaBackground },
  video: { position: 'absolute', width: '100%', height: '100%' },
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  failure: { padding: SPACING.sm, backgroundColor: colors.mediaScrim },
  playCircle: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.mediaScrim,
  },
  playIcon: { marginLeft: 3 },
}));
