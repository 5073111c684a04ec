import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { getFieldValue, getItemStatusPath, listSafetyItems } from '@outlap/domain/setup';

export const createReader = (sections) => (path) => getFieldValue(sections, path);

export function createChange(path, oldValue, newValue) {
  return { id: randomUUID(), path, oldValue, newValue };
}

export function listPassingChanges(vehicleType = 'car') {
  return listSafetyItems(vehicleType).map((item) =>
    createChange(getItemStatusPath(item), null, 'pass'),
  );
}

/** Compares `actual` at the number of decimals that `expectedText` has. */
export function assertRounded(actual, expectedText) {
  assert.equal(actual.toFixed(expectedText.split('.')[1]?.length ?? 0), expectedText);
}
