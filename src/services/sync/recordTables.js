// Server records are kept as `tables[entity][partitionKey][id]`. A partition is one cache entry, so
// that storing a record rewrites a small part of its table and a cold start decrypts few entries.
import { weakMapMemoize } from '@reduxjs/toolkit';
import { PARTITION_PREFIX } from '../cache/cacheNames';

const getPartitionKey = (id) => id.slice(0, 2);

export function getStoredRecord(table, id) {
  return table?.[getPartitionKey(id)]?.[id];
}

export function listStoredRecords(table = {}) {
  return Object.values(table).flatMap(Object.values);
}

const indexPartition = weakMapMemoize((partition, field) => {
  const recordsByValue = new Map();
  for (const record of Object.values(partition)) {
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
  Object.values(table).map((partition) => indexPartition(partition, field)),
);

export function listStoredRecordsWhere(table, field, value) {
  return table ? listIndexes(table, field).flatMap((index) => index.get(value) ?? []) : [];
}

/**
 * Returns the partitions that `changes` alter, as `[cacheName, partition]`. A record replaces only
 * a lower version of itself.
 */
export function listChangedPartitions(tables, changes) {
  const partitions = new Map();
  for (const { entity, id, deleted, record } of changes) {
    const partitionKey = getPartitionKey(id);
    const cacheName = `${PARTITION_PREFIX}${entity}/${partitionKey}`;
    const storedPartition = tables[entity]?.[partitionKey];
    const current = (partitions.get(cacheName) ?? storedPartition)?.[id];
    if (deleted ? !current : current?.version >= record.version) {
      continue;
    }
    if (!partitions.has(cacheName)) {
      partitions.set(cacheName, { ...storedPartition });
    }
    if (deleted) {
      delete partitions.get(cacheName)[id];
    } else {
      partitions.get(cacheName)[id] = record;
    }
  }
  return [...partitions];
}

/** Returns `tables` with the given `[cacheName, partition]` entries. */
export function mergePartitions(tables, partitionEntries) {
  const changedTables = {};
  for (const [cacheName, partition] of partitionEntries) {
    const [, entity, partitionKey] = cacheName.split('/');
    changedTables[entity] ??= { ...tables[entity] };
    changedTables[entity][partitionKey] = partition;
  }
  return { ...tables, ...changedTables };
}
