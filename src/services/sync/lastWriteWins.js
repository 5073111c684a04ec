import { getEntity } from '@outlap/domain/entities';

/** Turns a create whose record already exists into an update of the fields that it filled in. */
export function convertCreateToUpdate(op) {
  const { defaults, immutableFields = [] } = getEntity(op.entity);
  const values = Object.entries(op.payload).filter(
    ([field, value]) =>
      !immutableFields.includes(field) && JSON.stringify(value) !== JSON.stringify(defaults[field]),
  );
  return { ...op, op: 'update', payload: Object.fromEntries(values) };
}

/** Returns the queue changes that send one record's `ops` again, on the server's version. */
export function planResend(ops, record) {
  const updatedOps = ops.map((op) => ({
    ...(op.op === 'create' ? convertCreateToUpdate(op) : op),
    baseVersion: record.version,
  }));
  return { updatedOps, removedOps: [] };
}
