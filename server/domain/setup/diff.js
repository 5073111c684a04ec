import { comparePaths, describePath } from './fields.js';
import { getFieldValue, listFieldPaths } from './paths.js';

/** A reading belongs to one run. It is never copied, and never counts as a setup change. */
export const isReadingPath = (path) => describePath(path).field.copy === 'never';

/**
 * Returns `{ path, oldValue, newValue }` for each field that differs, in sheet order. Readings are
 * left out unless `includesReadings` is set.
 */
export function diffSections(oldSections, newSections, { includesReadings = false } = {}) {
  const paths = new Set([...listFieldPaths(oldSections), ...listFieldPaths(newSections)]);
  return [...paths]
    .map((path) => ({
      path,
      oldValue: getFieldValue(oldSections, path),
      newValue: getFieldValue(newSections, path),
    }))
    .filter(({ oldValue, newValue }) => oldValue !== newValue)
    .filter(({ path }) => includesReadings || !isReadingPath(path))
    .sort((a, b) => comparePaths(a.path, b.path));
}
