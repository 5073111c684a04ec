import { v5 as createNameUuid } from 'uuid';
import { SETUP_FIELDS } from './catalog.js';
import { describePath } from './fields.js';
import { getFieldValue, listFieldPaths } from './paths.js';
import { getItemStatusPath, listSafetyItems } from './safety-items.js';

const CONTENT_NAMESPACE = '1d5b7c2a-8e34-4f6d-a0c9-6b2e9f4d7a13';

export const EXPIRY_FIELDS = SETUP_FIELDS.filter((field) => field.itemLabel);

/** Returns whether a change to `path` voids a sign-off. Pressures, readings and notes do not. */
export const isSignedPath = (path) => describePath(path).field.isMechanical;

/** Hashes the content that a sign-off covers: the car, its mechanical settings and the checklist. */
export function hashSignedContent({ carId, sections }) {
  const entries = listFieldPaths(sections)
    .filter(isSignedPath)
    .sort()
    .map((path) => [path, getFieldValue(sections, path)])
    .filter(([, value]) => value !== null);
  return createNameUuid(JSON.stringify([carId, entries]), CONTENT_NAMESPACE);
}

/** Returns `{ path, label, date }` for each safety item that is no longer valid on `date`. */
function listExpiredItems(sections, date, vehicleType) {
  return EXPIRY_FIELDS.filter((field) => !field.vehicleType || field.vehicleType === vehicleType)
    .map(({ path, itemLabel }) => ({ path, label: itemLabel, date: getFieldValue(sections, path) }))
    .filter((item) => item.date !== null && item.date < date);
}

/** Returns the items that block a sheet's sign-off. `lastEventDate` is `YYYY-MM-DD`. */
export function reviewChecklist(sections, { vehicleType, lastEventDate }) {
  const items = listSafetyItems(vehicleType);
  const listWithStatus = (status) =>
    items.filter(
      (item) => (getFieldValue(sections, getItemStatusPath(item)) ?? 'unchecked') === status,
    );
  const uncheckedItems = listWithStatus('unchecked');
  const failedItems = listWithStatus('fail');
  const expiredItems = listExpiredItems(sections, lastEventDate, vehicleType);
  const isComplete = uncheckedItems.length + failedItems.length + expiredItems.length === 0;
  return { itemCount: items.length, uncheckedItems, failedItems, expiredItems, isComplete };
}
