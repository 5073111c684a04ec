import { getEntity } from '../entities/index.js';
import { DomainError } from '../errors/index.js';
import { assertWithinTierLimit } from '../tiers/index.js';
import { describeOp } from './apply-op.js';
import { listLinkedRecords } from './relations.js';

function assertLinkedRecordsExist(op, context) {
  for (const { entity, id } of listLinkedRecords(op.entity, op.payload)) {
    if (!context.getRecord(entity, id)) {
      const isDeleted = context.isDeleted(entity, id);
      throw new DomainError(
        isDeleted ? 'parent_deleted' : 'parent_not_found',
        `${entity} ${id} ${isDeleted ? 'was deleted' : 'does not exist'}`,
        { entity },
      );
    }
  }
}

function assertWithinLimit(entity, { record, nextRecord, context }) {
  const isNewlyCounted =
    nextRecord && entity.isCounted(nextRecord) && !(record && entity.isCounted(record));
  if (entity.tierResource && isNewlyCounted) {
    const recordCount = context.listRecords(entity.name).filter(entity.isCounted).length;
    assertWithinTierLimit(context.tier, entity.tierResource, recordCount + 1);
  }
}

/** `ownVersions` were produced by earlier ops of the same request, so the sender knows them. */
function hasNewerVersion(op, record, ownVersions) {
  const baseVersion = op.baseVersion ?? record.version;
  const ownVersionCount = [...ownVersions].filter(
    (version) => version > baseVersion && version <= record.version,
  ).length;
  return record.version - ownVersionCount > baseVersion;
}

/**
 * Decides a parsed op: returns `apply`, `conflict` or `skip`, or throws the DomainError that
 * rejects it. `context` is `{ member, tier, now, getRecord, isDeleted, listRecords }`.
 */
export function evaluateOp(op, context, ownVersions = new Set()) {
  const entity = getEntity(op.entity);
  const record = context.getRecord(op.entity, op.entityId);

  if (context.isDeleted(op.entity, op.entityId)) {
    if (op.op === 'delete') {
      return 'skip';
    }
    throw new DomainError('deleted', `${op.entity} ${op.entityId} was deleted`);
  }
  if (!record && op.op !== 'create') {
    throw new DomainError('not_found', `${op.entity} ${op.entityId} does not exist`);
  }
  assertLinkedRecordsExist(op, context);

  const description = describeOp(op, context);
  entity.authorize?.(description);

  if (record && (op.op === 'create' || hasNewerVersion(op, record, ownVersions))) {
    return 'conflict';
  }
  if (op.op === 'update' && entity.hasStaleValues?.(description)) {
    return 'conflict';
  }

  entity.validate?.(description);
  assertWithinLimit(entity, description);
  return 'apply';
}
