import { getEntity } from '../entities/index.js';

/** Returns `record` with `values` written by the context's member, or a new record without one. */
function writeValues({ entity, id, record, values, context }) {
  const { member, now } = context;
  const initialRecord = record ?? {
    id,
    version: 0,
    createdAt: now,
    ...entity.defaults,
    ...entity.serverFields,
    ...(entity.authorField && { [entity.authorField]: member.id }),
  };
  return { ...initialRecord, ...values, updatedAt: now, updatedBy: member.id };
}

/** Returns the argument of the entity's hooks for `op`, whose payload is already parsed. */
export function describeOp(op, context) {
  const entity = getEntity(op.entity);
  const record = op.op === 'create' ? undefined : context.getRecord(op.entity, op.entityId);
  const description = { op, payload: op.payload, record, context };
  if (op.op === 'delete') {
    return description;
  }
  const values = entity.applyPayload(description);
  const nextRecord = writeValues({ entity, id: op.entityId, record, values, context });
  return { ...description, nextRecord };
}

/**
 * Returns the writes of an accepted op, its own first: `{ entity, id, record, isNew }`, where a null
 * `record` is a deletion. Versions are unchanged, because only the store of record assigns them.
 */
export function applyOp(op, context) {
  const description = describeOp(op, context);
  const sideEffects = getEntity(op.entity).listSideEffects?.(description) ?? [];

  return [
    {
      entity: op.entity,
      id: op.entityId,
      record: description.nextRecord ?? null,
      isNew: op.op === 'create',
    },
    ...sideEffects.map(({ entity, id, values }) => {
      const record = context.getRecord(entity, id);
      return {
        entity,
        id,
        record: writeValues({ entity: getEntity(entity), id, record, values, context }),
        isNew: !record,
      };
    }),
  ];
}
