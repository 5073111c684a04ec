import { DomainError } from '../../errors/index.js';

/** 66 hours at 25 Hz. It bounds the memory that any file can take. */
const MAX_SAMPLE_COUNT = 6_000_000;
const INITIAL_CAPACITY = 4096;

export function assertSampleCount(sampleCount) {
  if (sampleCount > MAX_SAMPLE_COUNT) {
    throw new DomainError('too_many_samples', `a channel exceeds ${MAX_SAMPLE_COUNT} samples`);
  }
}

/** A growable typed array. */
export function createNumberList(ArrayType = Float64Array) {
  return { values: new ArrayType(INITIAL_CAPACITY), length: 0 };
}

function growList(list) {
  assertSampleCount(list.length + 1);
  const values = new list.values.constructor(Math.min(list.length * 2, MAX_SAMPLE_COUNT));
  values.set(list.values);
  list.values = values;
}

export function appendNumber(list, value) {
  if (list.length === list.values.length) {
    growList(list);
  }
  list.values[list.length] = value;
  list.length += 1;
}

export const getNumbers = (list) => list.values.subarray(0, list.length);

export function getMedian(values) {
  return Float64Array.from(values).sort()[values.length >> 1];
}
