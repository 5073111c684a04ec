export const KPH_PER_MPS = 3.6;
export const GRAVITY_MPS2 = 9.81;

export const clamp = (value, min, max) => Math.min(max, Math.max(min, value));
export const roundToTenth = (value) => Math.round(value * 10) / 10;

/** Returns `value` modulo `period`, from 0 up to `period`. */
export const wrap = (value, period) => value - period * Math.floor(value / period);

/** Returns `value` modulo `period`, within half a period of 0. */
export const wrapSigned = (value, period) => wrap(value + period / 2, period) - period / 2;

/** Returns the index of the last of the ascending `keys` that is at most `key`, or 0. */
export function findFloorIndex(keys, key) {
  let low = 0;
  let high = keys.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (keys[middle] <= key) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

/** Interpolates `values` linearly at a fractional `index`, and holds the end values. */
export function interpolateAtIndex(values, index) {
  const lowIndex = clamp(Math.floor(index), 0, values.length - 2);
  const fraction = clamp(index - lowIndex, 0, 1);
  return values[lowIndex] + (values[lowIndex + 1] - values[lowIndex]) * fraction;
}

/** Returns the fractional index at which the ascending `keys` reach `key`. */
export function findFractionalIndex(keys, key) {
  const index = findFloorIndex(keys, key);
  const step = keys[index + 1] - keys[index];
  return step > 0 ? index + Math.max(0, key - keys[index]) / step : index;
}

export function interpolateAtKey(keys, values, key) {
  return interpolateAtIndex(values, findFractionalIndex(keys, key));
}

/** Returns `values` at `stepCount` + 1 evenly spaced keys, from 0 to the last of `keys`. */
export function resampleEvenly(keys, values, stepCount) {
  const step = keys[keys.length - 1] / stepCount;
  const result = new Float64Array(stepCount + 1);
  let index = 0;
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
    const key = stepIndex * step;
    while (index < keys.length - 2 && keys[index + 1] < key) {
      index += 1;
    }
    const keyStep = keys[index + 1] - keys[index];
    const fraction = keyStep > 0 ? (key - keys[index]) / keyStep : 0;
    result[stepIndex] = values[index] + (values[index + 1] - values[index]) * fraction;
  }
  result[stepCount] = values[values.length - 1];
  return result;
}

/** `fraction` is from 0 to 1. The result is interpolated between two ranks. */
export function getQuantile(values, fraction) {
  const sortedValues = Float64Array.from(values).sort();
  return sortedValues.length === 1
    ? sortedValues[0]
    : interpolateAtIndex(sortedValues, fraction * (sortedValues.length - 1));
}

export const getMedian = (values) => getQuantile(values, 0.5);
export const getSum = (values) => values.reduce((sum, value) => sum + value, 0);

export function getExtent(values) {
  let min = Infinity;
  let max = -Infinity;
  for (let index = 0; index < values.length; index += 1) {
    const value = values[index];
    min = value < min ? value : min;
    max = value > max ? value : max;
  }
  return { min, max };
}

/** Returns the first item with the lowest `getScore(item)`, or null without items. */
export function findMinBy(items, getScore) {
  let bestItem = null;
  let bestScore = Infinity;
  for (const item of items) {
    const score = getScore(item);
    if (score < bestScore) {
      bestItem = item;
      bestScore = score;
    }
  }
  return bestItem;
}

/** Returns the indexes of the inner `peaks` and `valleys` that stand out by `prominence`. */
export function findExtrema(values, prominence) {
  const peaks = [];
  const valleys = [];
  let maxIndex = 0;
  let minIndex = 0;
  let direction = 0;
  for (let index = 1; index < values.length; index += 1) {
    const value = values[index];
    maxIndex = value > values[maxIndex] ? index : maxIndex;
    minIndex = value < values[minIndex] ? index : minIndex;
    if (direction >= 0 && value <= values[maxIndex] - prominence) {
      peaks.push(maxIndex);
      direction = -1;
      minIndex = index;
    } else if (direction <= 0 && value >= values[minIndex] + prominence) {
      valleys.push(minIndex);
      direction = 1;
      maxIndex = index;
    }
  }
  const isInner = (index) => index > 0;
  return { peaks: peaks.filter(isInner), valleys: valleys.filter(isInner) };
}

/** Applies a Gaussian filter of `sigma` indexes. It wraps around when `isCyclic`. */
export function smoothValues(values, sigma, isCyclic) {
  const count = values.length;
  const radius = Math.ceil(3 * sigma);
  const kernel = Float64Array.from({ length: 2 * radius + 1 }, (_, index) =>
    Math.exp(-0.5 * ((index - radius) / sigma) ** 2),
  );
  const kernelSum = getSum(kernel);
  const padded = Float64Array.from({ length: count + 2 * radius }, (_, index) =>
    isCyclic ? values[wrap(index - radius, count)] : values[clamp(index - radius, 0, count - 1)],
  );
  const result = new Float64Array(count);
  for (let index = 0; index < count; index += 1) {
    let sum = 0;
    for (let tap = 0; tap < kernel.length; tap += 1) {
      sum += kernel[tap] * padded[index + tap];
    }
    result[index] = sum / kernelSum;
  }
  return result;
}
