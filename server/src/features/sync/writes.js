import { deleteRecord, insertRecord, updateRecord } from './record-queries.js';

/** A write failed outside a savepoint, so its transaction cannot continue. */
export class UnisolatedWriteError extends Error {}

/** Returns the record as stored, or undefined for a deletion. */
async function storeWrite(transaction, { entity, id, record, isNew }) {
  if (record) {
    return (isNew ? insertRecord : updateRecord)(transaction, entity, record);
  }
  await deleteRecord(transaction, entity, id);
}

/**
 * A sync handler is `{ beforeWrite, afterWrite }`, registered by entity name. Both run in the op's
 * transaction, for its side effects too, as `(context, transaction, { op, member, record, nextRecord })`.
 * They do what needs SQL or a job, and reject the op by throwing a DomainError. Records that a
 * cascade deletes reach no handler.
 */
async function storeWritesWithHandlers({ context, transaction, member }, op, opContext, writes) {
  const records = [];
  for (const write of writes) {
    const handler = context.syncHandlers[write.entity];
    const change = { op, member, record: opContext.getRecord(write.entity, write.id) };
    await handler?.beforeWrite?.(context, transaction, {
      ...change,
      nextRecord: write.record ?? undefined,
    });
    const nextRecord = await storeWrite(transaction, write);
    await handler?.afterWrite?.(context, transaction, { ...change, nextRecord });
    records.push(nextRecord);
  }
  return records;
}

/** A handler or a cascade may have changed any row. */
function updateCachedStates({ context, cachedStates }, writes, records) {
  if (writes.some(({ entity, record }) => !record || context.syncHandlers[entity])) {
    cachedStates.clear();
    return;
  }
  writes.forEach(({ entity, id }, index) =>
    cachedStates.set(entity + id, { record: records[index], isDeleted: false }),
  );
}

/** Stores one op's writes, all or none, and returns the stored records. */
export async function storeWrites(batch, op, opContext, writes) {
  async function storeEach() {
    // Without a handler between them, the writes share one round trip and still run in order.
    const records = await (writes.some(({ entity }) => batch.context.syncHandlers[entity])
      ? storeWritesWithHandlers(batch, op, opContext, writes)
      : Promise.all(writes.map((write) => storeWrite(batch.transaction, write))));
    updateCachedStates(batch, writes, records);
    return records;
  }

  if (batch.usesSavepoints) {
    return batch.transaction.runInSavepoint(storeEach);
  }
  return storeEach().catch((cause) => {
    throw new UnisolatedWriteError(`a write of op ${op.id} failed`, { cause });
  });
}
