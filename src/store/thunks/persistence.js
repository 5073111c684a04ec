// Each function writes the cache first and the store second, so the screen never shows unsaved data.
// Call them inside `runExclusive`.
import {
  CURSOR_NAME,
  filterNames,
  OP_PREFIX,
  PARTITION_PREFIX,
} from '../../services/cache/cacheNames';
import { applyRecordChanges } from '../../services/sync/recordTables';
import { selectTables } from '../selectors/records';
import { queueChanged } from '../slices/queueSlice';
import { tablesStored } from '../slices/recordsSlice';

/** Removal comes last: after a crash, an op that is sent again is only replayed. */
export async function storeQueueChanges({ cache, dispatch }, { updatedOps = [], removedOps = [] }) {
  if (updatedOps.length + removedOps.length === 0) {
    return;
  }
  await cache.writeEntries(updatedOps.map((op) => [OP_PREFIX + op.key, op]));
  await cache.removeEntries(removedOps.map((op) => OP_PREFIX + op.key));
  dispatch(queueChanged({ updatedOps, removedOps }));
}

/** The cursor is written only after the records before it. */
export async function storeChanges({ cache, partitions, dispatch, getState }, changes, cursor) {
  const tables = applyRecordChanges(selectTables(getState()), changes);
  await cache.writeEntries(partitions.listChangedEntries(tables, changes));
  if (cursor) {
    await cache.writeEntries([[CURSOR_NAME, cursor]]);
  }
  dispatch(tablesStored({ tables, cursor }));
}

/** Replaces every record. Without a cursor in between, a crash leads to a new snapshot. */
export async function storeSnapshot({ cache, partitions, dispatch }, changes, cursor) {
  const tables = applyRecordChanges({}, changes);
  const entries = partitions.listChangedEntries(tables, changes);
  const keptNames = new Set(entries.map(([name]) => name));
  const storedNames = filterNames(await cache.listNames(), PARTITION_PREFIX);

  await cache.removeEntries([CURSOR_NAME]);
  await cache.removeEntries(storedNames.filter((name) => !keptNames.has(name)));
  await cache.writeEntries(entries);
  await cache.writeEntries([[CURSOR_NAME, cursor]]);
  dispatch(tablesStored({ tables, cursor }));
}
