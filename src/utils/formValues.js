import { z } from 'zod';

/** Returns the submitted `values` that the user changed, so that a teammate's other edits survive. */
export function pickDirtyValues(values, dirtyFields) {
  return Object.fromEntries(Object.entries(values).filter(([field]) => dirtyFields[field]));
}

/** Applies `numberSchema` to a text input. Empty text is null. */
export function createNumberInputSchema(numberSchema) {
  return z.preprocess((text) => (text.trim() === '' ? null : Number(text)), numberSchema);
}

/** Turns `{ value: label }` into the options of a picker. */
export function toOptions(labelsByValue) {
  return Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));
}
