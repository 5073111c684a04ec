import { deleteRecord, insertRecord, updateRecord } from './record-queries.js';

const IN_FAILED_TRANSACTION_CODE = '25P02';

class UnisolatedWriteError extends Error {}

/** Returns whether a write failed outside a savepoint, so that its transaction cannot continue. */
export function isUnisolatedWriteFailure(error) {
  return error instanceof UnisolatedWriteError || error.code === IN_FAILED_TRANSACTION_CODE;
}

function throwUnisolatedWriteError(op, cause) {
  throw new UnisolatedWriteError(`a write of op ${op.id} failed`, { cause });
}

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
async function awaitEachWrite(batch, op, opContext, writes) {
  const { context, transaction, member, cachedStates } = batch;
  const storedWrites = [];
  for (const write of writes) {
    const handler = context.syncHandlers[write.entity];
    const change = { op, member, record: opContext.getRecord(write.entity, write.id) };
    await handler?.beforeWrite?.(context, transaction, {
      ...change,
      nextRecord: write.record ?? undefined,
    });
    const nextRecord = await storeWrite(transaction, write);
    await handler?.afterWrite?.(context, transaction, { ...change, nextRecord });
    storedWrites.push({ version: nextRecord?.version, record: nextRecord });
  }
  // A handler or a cascade may have changed any row.
  cachedStates.clear();
  return storedWrites;
}

/** Sends a write that changes only its own row. The batch goes on while PostgreSQL runs it. */
function sendWrite({ transaction, cachedStates }, op, write) {
  // A new record has version 0, and a trigger adds 1 on each update.
  const version = write.record.version + 1;
  cachedStates.set(write.entity + write.id, {
    record: { ...write.record, version },
    isDeleted: false,
  });
  const record = storeWrite(transaction, write).catch((cause) =>
    throwUnisolatedWriteError(op, cause),
  );
  return { version, record };
}

/**
 * Stores one op's writes, all or none. Returns `{ version, record }` for each, where `record` is
 * the stored record or a promise of it, which rejects when the write fails.
 */
export async function storeWrites(batch, op, opContext, writes) {
  const { context, transaction, usesSavepoints } = batch;
  if (usesSavepoints) {
    return transaction.runInSavepoint(() => awaitEachWrite(batch, op, opContext, writes));
  }
  if (writes.every(({ entity, record }) => record && !context.syncHandlers[entity])) {
    return writes.map((write) => sendWrite(batch, op, write));
  }
  return awaitEachWrite(batch, op, opContext, writes).catch((cause) =>
    throwUnisolatedWriteError(op, cause),
  );
}
