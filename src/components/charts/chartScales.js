import { clamp, getExtent } from '@outlap/domain/analysis';

/** The width of the value labels at the left of every chart. */
export const AXIS_WIDTH = 34;

const MAX_ZOOM = 20;
const NICE_FACTORS = [1, 2, 5, 10];
const VERTICAL_PADDING = 7;

function listMultiples(step, min, max) {
  const firstIndex = Math.ceil(min / step - 1e-6);
  return Array.from({ length: Math.floor(max / step + 1e-6) - firstIndex + 1 }, (_, index) =>
    Number(((firstIndex + index) * step).toPrecision(10)),
  );
}

/** Returns up to about `tickCount` round values, and at least two, since one shows no scale. */
function listTicks(min, max, tickCount) {
  const magnitude = 10 ** Math.floor(Math.log10((max - min) / tickCount));
  const steps = NICE_FACTORS.map((factor) => factor * magnitude);
  const index = steps.findIndex((step) => step * tickCount >= (max - min) * 0.999);
  const ticks = listMultiples(steps[index], min, max);
  if (ticks.length > 1) {
    return ticks;
  }
  const finerTicks = listMultiples(steps[index - 1], min, max);
  return [finerTicks[0], finerTicks.at(-1)];
}

/** Returns `toY(value)` for a chart of `height`, and the round `ticks` within `values`. */
export function createValueScale(values, { height, minSpan, tickCount }) {
  const extent = getExtent(values);
  const margin = Math.max(0, minSpan - (extent.max - extent.min)) / 2;
  const [min, max] = [extent.min - margin, extent.max + margin];
  const toY = (value) =>
    VERTICAL_PADDING + ((max - value) / (max - min)) * (height - 2 * VERTICAL_PADDING);
  return { ticks: listTicks(min, max, tickCount), toY };
}

/** Returns where `distanceM` lies in `range`, from 0 to 1. */
export const getRangeRatio = ({ startM, endM }, distanceM) =>
  (distanceM - startM) / (endM - startM);

export const getRangeDistanceM = ({ startM, endM }, ratio) => startM + (endM - startM) * ratio;

/** Magnifies `range` by `scale` within `bounds`, with `anchorM` at `anchorRatio` of the result. */
export function zoomRange(range, { bounds, scale, anchorM, anchorRatio }) {
  const fullSpanM = bounds.endM - bounds.startM;
  const spanM = clamp((range.endM - range.startM) / scale, fullSpanM / MAX_ZOOM, fullSpanM);
  const startM = clamp(anchorM - spanM * anchorRatio, bounds.startM, bounds.endM - spanM);
  return { startM, endM: startM + spanM };
}
