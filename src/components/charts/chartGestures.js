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
  let previous = null;
  return Gesture.Pinch()
    .withTestId('chart-zoom')
    .runOnJS(true)
    .onStart((event) => {
      previous = { scale: event.scale, ratio: toRatio(event.focalX) };
    })
    .onUpdate((event) => {
      const [from, to] = [previous, { scale: event.scale, ratio: toRatio(event.focalX) }];
      previous = to;
      // The focal point jumps to the remaining finger when the other one lifts.
      if (event.numberOfPointers > 1) {
        updateRange((range) =>
          zoomRange(range, {
            bounds,
            scale: to.scale / from.scale,
            anchorM: getRangeDistanceM(range, from.ratio),
            anchorRatio: to.ratio,
          }),
        );
      }
    });
}
