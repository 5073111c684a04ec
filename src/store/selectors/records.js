import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { getStoredRecord } from '../../services/sync/recordTables';
import {
  createQueueView,
  getVisibleRecord,
  listVisibleRecords,
  listVisibleRecordsWhere,
} from '../../services/sync/recordView';

const listRecords = weakMapMemoize(listVisibleRecords);
const listRecordsWhere = weakMapMemoize(listVisibleRecordsWhere);
const NO_RECORDS = [];

export const selectTables = (state) => state.records.tables;

/** Returns `{ id, teamId, role }`. The synced role replaces the one from the sign-in. */
export const selectSignedInMember = createSelector(
  [
    (state) => state.auth.member,
    (state) => getStoredRecord(selectTables(state).member, state.auth.member?.id ?? '')?.role,
  ],
  (member, syncedRole) => member && { ...member, role: syncedRole ?? member.role },
);

const selectOverlay = createSelector(
  [selectTables, selectSignedInMember, (state) => state.queue],
  (tables, member, ops) => (member ? createQueueView(tables, member, ops).overlay : {}),
  { memoize: lruMemoize },
);

/** Returns the record with the queued edits on top. Its `version` is 0 until its create syncs. */
export function selectRecord(state, entity, id) {
  return id
    ? getVisibleRecord(selectTables(state)[entity], selectOverlay(state)[entity], id)
    : undefined;
}

/** The order is arbitrary, and the array is shared: sort a copy. */
export function selectRecords(state, entity) {
  return listRecords(selectTables(state)[entity], selectOverlay(state)[entity]);
}

/** Like selectRecords, for the records whose `field` equals `value`. It uses an index. */
export function selectRecordsWhere(state, entity, field, value) {
  return value === undefined
    ? NO_RECORDS
    : listRecordsWhere(selectTables(state)[entity], selectOverlay(state)[entity], field, value);
}

export const selectTeam = (state) => selectRecord(state, 'team', state.auth.member?.teamId);

/** Is false until the first pull has arrived, while an empty list may not be empty. */
export const selectHasRecords = (state) => Object.keys(selectTables(state)).length > 0;
