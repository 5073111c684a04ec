// What the user sees: server records with the queued ops on top. `overlay[entity]` maps an ID to
// the record as the queue leaves it, or to null when the queue deletes it.
import { applyOp, listDescendants, listParents } from '@outlap/domain/sync';
import { getStoredRecord, listStoredRecords, listStoredRecordsWhere } from './recordTables';

export function getVisibleRecord(table, overlayTable, id) {
  return overlayTable?.has(id) ? (overlayTable.get(id) ?? undefined) : getStoredRecord(table, id);
}

function addOverlay(storedRecords, overlayTable, isIncluded) {
  if (!overlayTable) {
    return storedRecords;
  }
  return [
    ...storedRecords.filter((record) => !overlayTable.has(record.id)),
    ...[...overlayTable.values()].filter((record) => record && isIncluded(record)),
  ];
}

export function listVisibleRecords(table, overlayTable) {
  return addOverlay(listStoredRecords(table), overlayTable, () => true);
}

export function listVisibleRecordsWhere(table, overlayTable, field, value) {
  const storedRecords = listStoredRecordsWhere(table, field, value);
  return addOverlay(storedRecords, overlayTable, (record) => record[field] === value);
}

/** Returns the domain's op context for `tables`, with `addOp` to put one more op on top. */
function createRecordView(tables, member) {
  const overlay = {};
  const getRecord = (entity, id) =>
    id ? getVisibleRecord(tables[entity], overlay[entity], id) : undefined;
  const listRecordsWhere = (entity, field, value) =>
    listVisibleRecordsWhere(tables[entity], overlay[entity], field, value);
  const setRecord = (entity, id, record) => (overlay[entity] ??= new Map()).set(id, record);

  const context = {
    member,
    tier: getRecord('team', member.teamId)?.tier ?? 'free',
    getRecord,
    isDeleted: (entity, id) => overlay[entity]?.get(id) === null,
    listRecords: (entity) => listVisibleRecords(tables[entity], overlay[entity]),
  };

  // A teammate's change can overtake a queued op. It then shows nothing until the server answers.
  function isApplicable(op) {
    const hasRecord = getRecord(op.entity, op.entityId) !== undefined;
    const parents = listParents(op.entity, op.payload);
    const hasParents = parents.every(({ entity, id }) => getRecord(entity, id));
    return hasParents && hasRecord === (op.op !== 'create');
  }

  function addOp(op) {
    if (!isApplicable(op)) {
      return;
    }
    for (const { entity, id, record } of applyOp(op, { ...context, now: op.queuedAt })) {
      setRecord(entity, id, record);
    }
    if (op.op === 'delete') {
      for (const { entity, id } of listDescendants(op.entity, op.entityId, listRecordsWhere)) {
        setRecord(entity, id, null);
      }
    }
  }

  return { context, overlay, addOp };
}

export function createQueueView(tables, member, ops) {
  const view = createRecordView(tables, member);
  ops.filter((op) => op.status !== 'rejected').forEach(view.addOp);
  return view;
}
