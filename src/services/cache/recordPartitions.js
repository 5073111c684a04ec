// Server records are cached in partitions: entries named `records/ENTITY/KEY` that hold a bounded
// number of records. New records fill one partition after another, so storing a record rewrites the
// same amount however much is cached, and records that arrive together share an entry.
import { getStoredRecord } from '../sync/recordTables';
import { PARTITION_PREFIX } from './cacheNames';

// Records per partition. Typical partitions are near 50 KB, far below Android's 2 MB row limit.
const DEFAULT_CAPACITY = 32;
const CAPACITIES = { setupChange: 128, setupSheet: 8, trackLayout: 8, mediaAsset: 8 };

/** Assigns the records of one entity to partitions, each `{ name, entity, ids }`. */
function createAllocator(entity) {
  const capacity = CAPACITIES[entity] ?? DEFAULT_CAPACITY;
  const partitionsByName = new Map();
  const partitionsById = new Map();
  let openPartition;

  function addIds(name, ids) {
    const partition = partitionsByName.get(name) ?? { name, entity, ids: [] };
    partitionsByName.set(name, partition);
    partition.ids.push(...ids);
    ids.forEach((id) => partitionsById.set(id, partition));
    if (partition.ids.length < capacity) {
      openPartition = partition;
    }
  }

  /** An assignment outlasts a failed write, so no record is ever stored in two partitions. */
  function assignPartition(id) {
    if (!partitionsById.has(id)) {
      const hasCapacity = openPartition?.ids.length < capacity;
      addIds(hasCapacity ? openPartition.name : `${PARTITION_PREFIX}${entity}/${id}`, [id]);
    }
    return partitionsById.get(id);
  }

  return { addIds, assignPartition, findPartition: (id) => partitionsById.get(id) };
}

/** Tracks which partition holds each record of one member's cache. */
export function createRecordPartitions() {
  const allocators = {};
  const getAllocator = (entity) => (allocators[entity] ??= createAllocator(entity));

  /** Registers the `[name, records]` entries read from the cache, and returns them as changes. */
  function loadEntries(entries) {
    return entries.flatMap(([name, value]) => {
      const [, entity] = name.split('/');
      // Before release 1.2.0, the value was an object of records by ID.
      const changes = Object.values(value).map((record) => ({ entity, id: record.id, record }));
      getAllocator(entity).addIds(
        name,
        changes.map(({ id }) => id),
      );
      return changes;
    });
  }

  /** A deleted record may be cached without being in `tables`, after a write that failed midway. */
  function findChangedPartition(tables, { entity, id, deleted, record }) {
    if (deleted) {
      return getAllocator(entity).findPartition(id);
    }
    const isApplied = getStoredRecord(tables[entity], id) === record;
    return isApplied ? getAllocator(entity).assignPartition(id) : undefined;
  }

  /** Returns the `[name, records]` entries to write, given the `tables` after `changes`. */
  function listChangedEntries(tables, changes) {
    const partitions = new Set(changes.map((change) => findChangedPartition(tables, change)));
    return [...partitions]
      .filter(Boolean)
      .map(({ name, entity, ids }) => [
        name,
        ids.map((id) => getStoredRecord(tables[entity], id)).filter(Boolean),
      ]);
  }

  return { loadEntries, listChangedEntries };
}
