/** An equality function for a selector that builds a small, new JSON value on each call. */
export const isJsonEqual = (a, b) => a === b || JSON.stringify(a) === JSON.stringify(b);
