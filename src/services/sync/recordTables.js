// Server records are kept as `tables[entity][bucketKey]`, a Map by ID. A change copies and indexes
// only its own bucket.
import { weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

const getBucketKey = (id) => id.slice(0, 2);

export function getStoredRecord(table, id) {
  return table?.[getBucketKey(id)]?.get(id);
}

export function listStoredRecords(table = {}) {
  return Object.values(table).flatMap((bucket) => [...bucket.values()]);
}

const indexBucket = weakMapMemoize((bucket, field) => {
  const recordsByValue = new Map();
  for (const record of bucket.values()) {
    const group = recordsByValue.get(record[field]);
    if (group) {
      group.push(record);
    } else {
      recordsByValue.set(record[field], [record]);
    }
  }
  return recordsByValue;
});

const listIndexes = weakMapMemoize((table, field) =>
  Object.values(table).map((bucket) => indexBucket(bucket, field)),
);

export function listStoredRecordsWhere(table, field, value) {
  return table ? listIndexes(table, field).flatMap((index) => index.get(value) ?? []) : [];
}

/**
 * Returns `tables` after `changes`. A record replaces only a lower version of itself. Whatever no
 * change alters keeps its identity.
 */
export function applyRecordChanges(tables, changes) {
  const nextTables = { ...tables };

  function getWritableBucket(entity, id) {
    if (nextTables[entity] === tables[entity]) {
      nextTables[entity] = { ...tables[entity] };
    }
    const table = nextTables[entity];
    const bucketKey = getBucketKey(id);
    if (table[bucketKey] === tables[entity]?.[bucketKey]) {
      table[bucketKey] = new Map(table[bucketKey]);
    }
    return table[bucketKey];
  }

  for (const { entity, id, deleted, record } of changes) {
    const storedRecord = getStoredRecord(nextTables[entity], id);
    if (deleted && storedRecord) {
      getWritableBucket(entity, id).delete(id);
    } else if (!deleted && (!storedRecord || storedRecord.version < record.version)) {
      getWritableBucket(entity, id).set(id, record);
    }
  }
  return shallowEqual(nextTables, tables) ? tables : nextTables;
}
