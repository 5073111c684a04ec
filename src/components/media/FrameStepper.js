import { convertFramesToMs } from '@outlap/domain/media';
import { usePlaybackTime } from '../../hooks/usePlayback';
import { createUseStyles, RADII } from '../../theme';
import { formatLapTime } from '../../utils/format';
import { IconButton, Row, Text } from '../common';

const DEFAULT_FRAME_RATE = { numerator: 30, denominator: 1 };

/** Shows the exact position of useAssetPlayback, and moves it by a second or by a frame. */
export function FrameStepper({ assetPlayback: { asset, playback, isAvailable } }) {
  const styles = useStyles();
  const timeSec = usePlaybackTime(playback);
  const frameSec = convertFramesToMs(1, asset.source?.frameRate ?? DEFAULT_FRAME_RATE) / 1000;

  function stepBy(deltaSec) {
    playback.pause();
    playback.seekTo(playback.getState().timeSec + deltaSec);
  }

  const renderButton = (label, icon, deltaSec) => (
    <IconButton
      hasHaptics
      label={label}
      icon={icon}
      size={20}
      disabled={!isAvailable}
      onPress={() => stepBy(deltaSec)}
    />
  );

  return (
    <Row gap={null} style={styles.stepper}>
      {renderButton('Back one second', 'play-back', -1)}
      {renderButton('Back one frame', 'caret-back', -frameSec)}
      <Text variant="cardTitle" align="center" style={styles.time}>
        {formatLapTime(timeSec * 1000)}
      </Text>
      {renderButton('Forward one frame', 'caret-forward', frameSec)}
      {renderButton('Forward one second', 'play-forward', 1)}
    </Row>
  );
}

const useStyles = createUseStyles((colors) => ({
  stepper: {
    padding: 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.card,
  },
  time: { flex: 1 },
}));
