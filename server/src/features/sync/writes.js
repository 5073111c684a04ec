import { deleteRecord, insertRecord, updateRecord } from './record-queries.js';

/** A write failed outside a savepoint, so its transaction cannot continue. */
export class UnisolatedWriteError extends Error {}

/**
 * A sync handler is `{ beforeWrite, afterWrite }`, registered by entity name. Both run in the op's
 * transaction, for its side effects too, as `(context, transaction, { op, member, record, nextRecord })`.
 * They do what needs SQL or a job, and reject the op by throwing a DomainError. Records that a
 * cascade deletes reach no handler.
 */
async function storeWrite({ context, transaction, member }, op, opContext, write) {
  const { entity, id, isNew } = write;
  const handler = context.syncHandlers[entity];
  const change = { op, member, record: opContext.getRecord(entity, id) };

  await handler?.beforeWrite?.(context, transaction, {
    ...change,
    nextRecord: write.record ?? undefined,
  });
  let nextRecord;
  if (write.record) {
    nextRecord = await (isNew ? insertRecord : updateRecord)(transaction, entity, write.record);
  } else {
    await deleteRecord(transaction, entity, id);
  }
  await handler?.afterWrite?.(context, transaction, { ...change, nextRecord });
  return nextRecord;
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
    const records = [];
    for (const write of writes) {
      records.push(await storeWrite(batch, op, opContext, write));
    }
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
