import { Gesture } from 'react-native-gesture-handler';
import { getRangeDistanceM, zoomRange } from './chartScales';

const ACTIVATION_OFFSET = 6;
const SCROLL_OFFSET = 12;

/** Calls `onScrub(x)` for a tap or a sideways drag. A vertical drag still scrolls the screen. */
export function createScrubGesture(onScrub, testId) {
  const handleEvent = (event) => onScrub(event.x);
  const pan = Gesture.Pan()
    .withTestId(testId)
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-ACTIVATION_OFFSET, ACTIVATION_OFFSET])
    .failOffsetY([-SCROLL_OFFSET, SCROLL_OFFSET])
    .onStart(handleEvent)
    .onUpdate(handleEvent);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(SCROLL_OFFSET).onStart(handleEvent);
  return Gesture.Exclusive(pan, tap);
}

/**
 * Zooms around the fingers, and pans as both of them move. `updateRange` takes a function of the
 * current range, and `toRatio(x)` gives a position in the plot from 0 to 1.
 */
export function createZoomGesture({ bounds, toRatio, updateRange }) {
  let previousRatio = null;
  return Gesture.Pinch()
    .withTestId('chart-zoom')
    .runOnJS(true)
    .onChange(({ focalX, scaleChange, numberOfPointers }) => {
      // The focal point jumps to the remaining finger when the other one lifts.
      if (numberOfPointers < 2) {
        previousRatio = null;
        return;
      }
      const anchorRatio = toRatio(focalX);
      const startRatio = previousRatio ?? anchorRatio;
      previousRatio = anchorRatio;
      updateRange((range) => {
        const anchorM = getRangeDistanceM(range, startRatio);
        return zoomRange(range, { bounds, scale: scaleChange, anchorM, anchorRatio });
      });
    })
    .onFinalize(() => {
      previousRatio = null;
    });
}
