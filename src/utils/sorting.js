/** Returns a comparator that orders records by each of `fieldNames` in turn, ascending. */
export function createComparator(...fieldNames) {
  return (a, b) => {
    const fieldName = fieldNames.find((name) => a[name] !== b[name]);
    return fieldName ? (a[fieldName] < b[fieldName] ? -1 : 1) : 0;
  };
}
