export const SECTION_NAMES = [
  'build',
  'chassis',
  'gearing',
  'suspension',
  'tires',
  'scales',
  'safety',
];

/** Returns the value at a dotted `path`, or null when the field is empty. */
export function getFieldValue(sections, path) {
  return path.split('.').reduce((node, key) => node?.[key], sections) ?? null;
}

/** Returns a copy of `sections` with `value` at the dotted `path`. */
export function setFieldValue(sections, path, value) {
  const [key, ...remainingKeys] = path.split('.');
  const child =
    remainingKeys.length === 0
      ? value
      : setFieldValue(sections[key] ?? {}, remainingKeys.join('.'), value);
  return { ...sections, [key]: child };
}

export function applyChanges(sections, changes) {
  return changes.reduce(
    (current, change) => setFieldValue(current, change.path, change.newValue),
    sections,
  );
}

/** Returns whether the `oldValue` of any change, applied in order, is not the field's value. */
export function hasStaleChange(sections, changes) {
  const valuesByPath = new Map();
  return changes.some(({ path, oldValue, newValue }) => {
    const value = valuesByPath.has(path) ? valuesByPath.get(path) : getFieldValue(sections, path);
    valuesByPath.set(path, newValue);
    return value !== oldValue;
  });
}

/** Returns the dotted path of every leaf in `sections`. */
export function listFieldPaths(sections) {
  const paths = [];
  function addPaths(group, prefix) {
    for (const key of Object.keys(group)) {
      if (group[key] !== null && typeof group[key] === 'object') {
        addPaths(group[key], `${prefix}${key}.`);
      } else {
        paths.push(prefix + key);
      }
    }
  }
  addPaths(sections, '');
  return paths;
}
