import { createWaveform } from '@outlap/domain/media';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { usePlaybackTime } from '../../hooks/usePlayback';
import { createUseStyles, useTheme } from '../../theme';
import { SeekArea, toTimelinePercent } from './SeekArea';

const HEIGHT = 60;
const BAR_PITCH = 4;
const BAR_WIDTH = 2.2;
const MAX_BAR_HEIGHT = 50;
const MIN_FULL_LEVEL = 0.4;
const MIN_RANGE_WIDTH = 2;

/** Returns heights from 0 to 1. The loudest bar is full height, unless the recording is quiet. */
function calculateBarLevels(levelsDb, barCount) {
  const levels = createWaveform(levelsDb, barCount);
  const fullLevel = Math.max(...levels, MIN_FULL_LEVEL);
  return levels.map((level) => (level / fullLevel) ** 2);
}

function Playhead({ playback, durationSec }) {
  const styles = useStyles();
  const timeSec = usePlaybackTime(playback);
  return <View style={[styles.playhead, { left: toTimelinePercent(timeSec, durationSec) }]} />;
}

/** `silences` are `{ startMs, endMs, isKept }`. Those to be cut are red, and kept ones grey. */
export function Waveform({ playback, levelsDb, durationSec, silences = [] }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const barCount = Math.floor(width / BAR_PITCH);
  const barLevels = useMemo(() => calculateBarLevels(levelsDb, barCount), [levelsDb, barCount]);
  const toX = (timeMs) => (timeMs / 1000 / durationSec) * width;

  const paths = { sound: '', cut: '' };
  barLevels.forEach((level, index) => {
    const x = ((index + 0.5) * width) / barCount;
    const isCut = silences.some(
      ({ startMs, endMs, isKept }) => !isKept && x >= toX(startMs) && x < toX(endMs),
    );
    const height = isCut ? 0.1 : Math.max(0.1, level * MAX_BAR_HEIGHT);
    paths[isCut ? 'cut' : 'sound'] += `M${x} ${(HEIGHT - height) / 2}v${height}`;
  });

  return (
    <SeekArea playback={playback} durationSec={durationSec} label="Waveform" style={styles.area}>
      <View
        style={StyleSheet.absoluteFill}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <Svg width={width} height={HEIGHT}>
          {silences.map(({ startMs, endMs, isKept }) => (
            <Rect
              key={startMs}
              x={toX(startMs)}
              width={Math.max(MIN_RANGE_WIDTH, toX(endMs - startMs))}
              height={HEIGHT}
              rx={6}
              fill={isKept ? colors.fill : colors.dangerTint}
            />
          ))}
          <Path
            d={paths.sound}
            stroke={colors.primary}
            strokeWidth={BAR_WIDTH}
            strokeLinecap="round"
          />
          <Path
            d={paths.cut}
            stroke={colors.danger}
            strokeWidth={BAR_WIDTH}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <Playhead playback={playback} durationSec={durationSec} />
    </SeekArea>
  );
}

const useStyles = createUseStyles((colors) => ({
  area: { height: HEIGHT },
  playhead: { width: 2, height: HEIGHT, marginLeft: -1, backgroundColor: colors.text },
}));
