// A queued op is the API's op plus:
// - `key`: its cache entry, which stays the same when a retry gives it a new `id`
// - `sequence`: its position in the queue
// - `status`: `pending`, `held` (a sheet merge waits for the user) or `rejected` (with `error`)
// - `attempts` and `queuedAt`
// - `target`: describeOpTarget as it was when queued. Ops queued before release 1.2.0 have none
import { listLinkedRecords, listParents } from '@outlap/domain/sync';
import { getStoredRecord } from './recordTables';

export const getRecordKey = (entity, id) => `${entity}/${id}`;

export function listOpsOfRecord(ops, entity, id) {
  return ops.filter((op) => op.entity === entity && op.entityId === id && op.status !== 'rejected');
}

function listAncestorKeys(tables, entity, id) {
  const record = getStoredRecord(tables[entity], id) ?? {};
  return listParents(entity, record).flatMap((parent) => [
    getRecordKey(parent.entity, parent.id),
    ...listAncestorKeys(tables, parent.entity, parent.id),
  ]);
}

/** Leaves out held ops, and the ops that refer to their records or delete their ancestors. */
export function listSendableOps(ops, tables) {
  const blockedKeys = new Set();
  const protectedKeys = new Set();

  return ops.filter((op) => {
    if (op.status === 'rejected') {
      return false;
    }
    const recordKey = getRecordKey(op.entity, op.entityId);
    const isBlocked =
      op.status === 'held' ||
      blockedKeys.has(recordKey) ||
      (op.op === 'delete' && protectedKeys.has(recordKey)) ||
      listLinkedRecords(op.entity, op.payload).some(({ entity, id }) =>
        blockedKeys.has(getRecordKey(entity, id)),
      );
    if (isBlocked) {
      blockedKeys.add(recordKey);
      listAncestorKeys(tables, op.entity, op.entityId).forEach((key) => protectedKeys.add(key));
    }
    return !isBlocked;
  });
}

/**
 * Returns the queue changes for the server's `results`. Later ops move only onto the version that
 * an applied op produced, never onto a teammate's.
 */
export function planAcknowledgement(ops, results) {
  const resultsByOpId = new Map(results.map((result) => [result.id, result]));
  const producedVersions = new Map();
  const updatedOps = [];
  const removedOps = [];

  for (const op of ops) {
    const result = resultsByOpId.get(op.id);
    const recordKey = getRecordKey(op.entity, op.entityId);
    if (result?.status === 'applied') {
      removedOps.push(op);
      producedVersions.set(recordKey, result.version);
    } else if (result) {
      updatedOps.push({ ...op, status: 'rejected', error: result.error });
    } else if (producedVersions.get(recordKey) > op.baseVersion) {
      updatedOps.push({ ...op, baseVersion: producedVersions.get(recordKey) });
    }
  }
  return { updatedOps, removedOps };
}
