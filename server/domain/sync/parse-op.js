import { assertPermission } from '../access/index.js';
import { getEntity } from '../entities/index.js';
import { DomainError } from '../errors/index.js';
import { idSchema, parseInput } from '../validation/index.js';

const OP_TYPES = ['create', 'update', 'delete'];

function parsePayload(entity, op) {
  if (op.op === 'create') {
    return parseInput(entity.createSchema, { ...entity.defaults, ...op.payload });
  }
  if (op.op === 'update') {
    const values = Object.entries(parseInput(entity.updateSchema, op.payload));
    return Object.fromEntries(values.filter(([, value]) => value !== undefined));
  }
  return {};
}

/** Checks that `member`'s role may send `op` at all, and returns it normalized. */
export function parseOp(op, member) {
  const entity = getEntity(op.entity);
  if (!entity || !OP_TYPES.includes(op.op)) {
    throw new DomainError('invalid', `op ${op.op} on entity ${op.entity} does not exist`);
  }
  const permission = entity.permissions[op.op];
  if (!permission) {
    throw new DomainError('forbidden', `entity ${op.entity} does not accept op ${op.op}`);
  }
  assertPermission(member, permission);
  return { ...op, entityId: parseInput(idSchema, op.entityId), payload: parsePayload(entity, op) };
}
