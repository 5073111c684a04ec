import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { usePlaybackState } from '../../hooks/usePlayback';
import { formatDuration } from '../../utils/format';

const ACCESSIBLE_STEP_SEC = 5;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
// A drag must be this far sideways before it seeks, so that a vertical one still scrolls the screen.
const DRAG_SLOP = [-6, 6];

/** A timeline of `durationSec` across its width. A tap or a sideways drag seeks `playback`. */
export function SeekArea({ playback, durationSec, label, style, children }) {
  const [width, setWidth] = useState(1);
  const wholeSeconds = usePlaybackState(playback, (state) => Math.floor(state.timeSec));

  const seekToTouch = ({ x }) => playback.seekTo((x / width) * durationSec);
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX(DRAG_SLOP).onUpdate(seekToTouch),
    Gesture.Tap().runOnJS(true).onStart(seekToTouch),
  );

  function handleAccessibilityAction({ nativeEvent }) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    playback.seekTo(playback.getState().timeSec + direction * ACCESSIBLE_STEP_SEC);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        // iOS has no trait for role="slider".
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={Math.ceil(durationSec)}
        aria-valuenow={wholeSeconds}
        aria-valuetext={`${formatDuration(wholeSeconds)} of ${formatDuration(durationSec)}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width || 1)}
        style={style}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

/** Returns the CSS percentage of `timeSec` along a timeline. */
export function toTimelinePercent(timeSec, durationSec) {
  return `${durationSec > 0 ? Math.min(100, (100 * timeSec) / durationSec) : 0}%`;
}
