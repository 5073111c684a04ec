import { createSelector } from '@reduxjs/toolkit';
import { CACHE_DAMAGE_NAME } from '../../services/cache/loadMemberCache';
import { getRecordKey, listOpsOfRecord } from '../../services/sync/opQueue';
import { getStoredRecord } from '../../services/sync/recordTables';
import { listMergeFields } from '../../services/sync/sheetMerge';
import { selectTables } from './records';

export const selectQueue = (state) => state.queue;

export const selectUploads = createSelector([(state) => state.uploads], (uploads) =>
  Object.values(uploads).sort((a, b) => a.sequence - b.sequence),
);

export const selectIsSyncPending = ({ sync }) => sync.isSlow || sync.lastSuccessAt === null;

export const selectIsOnline = (state) => state.sync.errorCode === null;

const selectStatusesByRecord = createSelector([selectQueue], (ops) => {
  const statuses = new Map();
  for (const op of ops) {
    const recordKey = getRecordKey(op.entity, op.entityId);
    if (op.status !== 'pending' || !statuses.has(recordKey)) {
      statuses.set(recordKey, op.status);
    }
  }
  return statuses;
});

/** Returns `pending`, `held` or `rejected`, or undefined when the record has no queued edit. */
export function selectRecordSyncStatus(state, entity, id) {
  return selectStatusesByRecord(state).get(getRecordKey(entity, id));
}

export const LAST_SYNC_NAME = 'lastSyncAt';
export const selectLastSyncTime = (state) =>
  state.sync.lastSuccessAt ?? state.local[LAST_SYNC_NAME];

export const selectCacheDamage = (state) => state.local[CACHE_DAMAGE_NAME];

export const selectSyncCounts = createSelector(
  [selectQueue, selectUploads, selectCacheDamage],
  (ops, uploads, cacheDamage) => {
    const countOps = (status) => ops.filter((op) => op.status === status).length;
    const heldSheetIds = new Set(ops.filter((op) => op.status === 'held').map((op) => op.entityId));
    const failedUploadCount = uploads.filter((upload) => upload.status === 'failed').length;
    return {
      unsentCount: ops.length + uploads.length,
      waitingCount: countOps('pending') + uploads.length - failedUploadCount,
      attentionCount:
        countOps('rejected') + heldSheetIds.size + failedUploadCount + (cacheDamage ? 1 : 0),
    };
  },
);

/** Returns the fields of a held sheet (see listMergeFields), or undefined when it is not held. */
export const selectHeldMergeFields = createSelector(
  [
    selectQueue,
    (state, sheetId) => getStoredRecord(selectTables(state).setupSheet, sheetId),
    (_state, sheetId) => sheetId,
  ],
  (queue, sheet, sheetId) => {
    const ops = listOpsOfRecord(queue, 'setupSheet', sheetId);
    const isHeld = sheet && ops.some((op) => op.status === 'held');
    return isHeld ? listMergeFields(ops, sheet) : undefined;
  },
);
