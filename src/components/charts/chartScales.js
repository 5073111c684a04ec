import { clamp, getExtent } from '@outlap/domain/analysis';

/** The width of the value labels at the left of every chart. */
export const AXIS_WIDTH = 34;

const MAX_ZOOM = 20;
const NICE_FACTORS = [1, 2, 5, 10];
const VERTICAL_PADDING = 7;

/** Returns `toY(value)` for a chart of `height`, and the round `ticks` within `values`. */
export function createValueScale(values, { height, minSpan, tickCount = 3 }) {
  const extent = getExtent(values);
  const margin = Math.max(0, minSpan - (extent.max - extent.min)) / 2;
  const [min, max] = [extent.min - margin, extent.max + margin];
  const magnitude = 10 ** Math.floor(Math.log10((max - min) / tickCount));
  const step =
    magnitude *
    NICE_FACTORS.find((factor) => factor * magnitude * tickCount >= (max - min) * 0.999);
  const firstIndex = Math.ceil(min / step - 1e-6);
  const ticks = Array.from({ length: Math.floor(max / step + 1e-6) - firstIndex + 1 }, (_, index) =>
    Number(((firstIndex + index) * step).toPrecision(10)),
  );
  const toY = (value) =>
    VERTICAL_PADDING + ((max - value) / (max - min)) * (height - 2 * VERTICAL_PADDING);
  return { ticks, toY };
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
