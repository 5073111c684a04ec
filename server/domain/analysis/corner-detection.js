import {
  findExtrema,
  findMinBy,
  getExtent,
  getMedian,
  getQuantile,
  GRAVITY_MPS2,
  KPH_PER_MPS,
  resampleEvenly,
  smoothValues,
  wrap,
  wrapSigned,
} from './numeric.js';
import { getLineProjection } from './reference-line.js';
import { getScaleByLength } from './track-scale.js';

const RANGE_THRESHOLD_G = 0.25;
const PEAK_THRESHOLD_G = 0.5;
// Both thresholds shrink in proportion for a session that corners below this, such as a wet one.
const FULL_GRIP_G = 0.8;
const SECTOR_PROMINENCE_RATIO = 0.05;
const SPLIT_PROMINENCE_RATIO = 0.1;

/** Returns a lap's speed and signed lateral acceleration (positive is left) at each grid step. */
function measureLap(layout, { trace, profile }, stepCount) {
  const { lengthM, isClosed } = layout;
  const spacingM = lengthM / stepCount;
  const sampleSpacingM = lengthM / trace.distanceM.length;
  const sigma = Math.max(getScaleByLength(lengthM).smoothingM, sampleSpacingM / 3) / spacingM;
  const resampleToGrid = (values) => resampleEvenly(trace.distanceM, values, stepCount);
  // Smoothing steps, not positions, keeps the offset between the lap's two ends out of the result.
  const smoothSteps = (values) =>
    smoothValues(
      values.subarray(1).map((value, index) => value - values[index]),
      sigma,
      isClosed,
    );

  const path = getLineProjection(layout).toPath(trace);
  const [stepsX, stepsY] = [
    smoothSteps(resampleToGrid(path.x)),
    smoothSteps(resampleToGrid(path.y)),
  ];
  const headings = stepsX.map((stepX, index) => Math.atan2(stepsY[index], stepX));
  const speedsKph = resampleToGrid(trace.speedKph).subarray(0, stepCount);
  const lateralG = headings.map((heading, index) => {
    const previousHeading = headings.at(isClosed ? index - 1 : Math.max(0, index - 1));
    const curvature = wrapSigned(heading - previousHeading, 2 * Math.PI) / spacingM;
    return ((speedsKph[index] / KPH_PER_MPS) ** 2 * curvature) / GRAVITY_MPS2;
  });

  const shift = Math.round(profile.startM / spacingM);
  const rotateValues = (values) => values.map((_, index) => values[wrap(index - shift, stepCount)]);
  return { speedsKph: rotateValues(speedsKph), lateralG: rotateValues(lateralG) };
}

/** Returns the same-sign ranges `{ start, end, sign }` of `lateralG`, joined across short gaps. */
function findCornerRanges(lateralG, maxGapCount) {
  const gripRatio = Math.min(1, getQuantile(lateralG.map(Math.abs), 0.95) / FULL_GRIP_G);
  const ranges = [];
  lateralG.forEach((value, index) => {
    if (Math.abs(value) > RANGE_THRESHOLD_G * gripRatio) {
      const range = ranges.at(-1);
      if (range?.sign === Math.sign(value) && index - range.end <= maxGapCount) {
        range.end = index;
        range.peakG = Math.max(range.peakG, Math.abs(value));
      } else {
        ranges.push({ start: index, end: index, sign: Math.sign(value), peakG: Math.abs(value) });
      }
    }
  });
  return ranges.filter((range) => range.peakG > PEAK_THRESHOLD_G * gripRatio);
}

/** A long bend with a clear speed peak between two slow points is two corners. */
function splitAtSpeedPeaks({ start, end, sign }, speedsKph, prominenceKph) {
  const { peaks } = findExtrema(speedsKph.subarray(start, end + 1), prominenceKph);
  const getMinKph = (from, to) => getExtent(speedsKph.subarray(from, to + 1)).min;
  const splitIndexes = peaks
    .map((offset) => start + offset)
    .filter((index) => speedsKph[index] - getMinKph(start, index) >= prominenceKph);
  const ends = [...splitIndexes, end];
  return [start, ...splitIndexes].map((from, index) => ({ start: from, end: ends[index], sign }));
}

/** The apex is the slowest point, or the tightest one where the speed has no minimum inside. */
function findApexIndex({ start, end }, { speedsKph, lateralG }) {
  const indexes = Array.from({ length: end - start + 1 }, (_, index) => start + index);
  const slowestIndex = findMinBy(indexes, (index) => speedsKph[index]);
  const margin = (end - start) / 10;
  return slowestIndex > start + margin && slowestIndex < end - margin
    ? slowestIndex
    : findMinBy(indexes, (index) => -Math.abs(lateralG[index]) / speedsKph[index] ** 2);
}

/** Returns the `corners` and `sectorStartsM` of a layout, from the median of aligned `laps`. */
export function* detectCorners(layout, laps) {
  const { lengthM, isClosed } = layout;
  const scale = getScaleByLength(lengthM);
  const stepCount = Math.round(lengthM / (scale.smoothingM / 3));
  const spacingM = lengthM / stepCount;
  const measurements = [];
  for (const lap of laps) {
    measurements.push(measureLap(layout, lap, stepCount));
    yield;
  }
  const getMedians = (name) =>
    measurements[0][name].map((_, index) => getMedian(measurements.map((lap) => lap[name][index])));
  const medianSpeedsKph = getMedians('speedsKph');
  yield;
  const medianLateralG = getMedians('lateralG');

  // A circuit is scanned from a straight point, so that no corner is cut in two at the start line.
  const smoothedG = smoothValues(medianLateralG.map(Math.abs), scale.cornerGapM / spacingM, true);
  const shift = isClosed ? findMinBy(smoothedG.keys(), (index) => smoothedG[index]) : 0;
  const rotateValues = (values) => values.map((_, index) => values[(index + shift) % stepCount]);
  const medians = {
    speedsKph: rotateValues(medianSpeedsKph),
    lateralG: rotateValues(medianLateralG),
  };
  const toLineM = (index) => Math.floor(((index + shift) % stepCount) * spacingM);

  // Sparse samples blur each corner into the gap beside it.
  const blurM = lengthM / laps[0].trace.distanceM.length / 2;
  const maxGapCount = Math.max(1, (scale.cornerGapM - blurM) / spacingM);
  const topSpeedKph = getExtent(medians.speedsKph).max;
  const corners = findCornerRanges(medians.lateralG, maxGapCount)
    .flatMap((range) =>
      splitAtSpeedPeaks(range, medians.speedsKph, topSpeedKph * SPLIT_PROMINENCE_RATIO),
    )
    .filter(({ start, end }) => (end - start) * spacingM >= scale.smoothingM)
    .map((range) => {
      const apexIndex = findApexIndex(range, medians);
      const apexM = toLineM(apexIndex);
      return {
        name: '',
        direction: range.sign > 0 ? 'left' : 'right',
        startM: apexM - Math.round((apexIndex - range.start) * spacingM),
        apexM,
        endM: apexM + Math.round((range.end - apexIndex) * spacingM),
      };
    })
    .sort((a, b) => a.apexM - b.apexM)
    .map((corner, index) => ({ id: String(index + 1), ...corner }));

  const prominenceKph = topSpeedKph * SECTOR_PROMINENCE_RATIO;
  const sectorStartsM = findExtrema(medians.speedsKph, prominenceKph).peaks.map(toLineM);
  return { corners, sectorStartsM: sectorStartsM.sort((a, b) => a - b) };
}
