import { getEntity } from '@outlap/domain/entities';
import { describeOp, listLinkedRecords } from '@outlap/domain/sync';
import { TIER_LIMITS } from '@outlap/domain/tiers';
import { idSchema } from '@outlap/domain/validation';
import { selectRecords, selectRecordState } from './record-queries.js';

/** Returns whether an op that is not yet validated has a known entity and a well-formed ID. */
export function hasValidTarget({ entity, entityId }) {
  return Boolean(getEntity(entity)) && idSchema.safeParse(entityId).success;
}

/** Returns the first `cachedStates` of a batch: the state of each record that one of `ops` names. */
export async function loadTargetStates(transaction, ops) {
  const opsByKey = new Map(ops.filter(hasValidTarget).map((op) => [op.entity + op.entityId, op]));
  const entries = [...opsByKey].map(async ([key, { entity, entityId }]) => [
    key,
    await selectRecordState(transaction, entity, entityId),
  ]);
  return new Map(await Promise.all(entries));
}

/**
 * Loads every record that the domain rules read for `op`, and returns their context. `cachedStates`
 * holds the states that earlier ops of the batch read or wrote.
 */
export async function loadOpContext({ transaction, member, cachedStates }, op, now) {
  const entity = getEntity(op.entity);
  const statesByKey = new Map();
  const isLimited = entity.tierResource && TIER_LIMITS[member.tier][entity.tierResource] < Infinity;
  const countedRecords = isLimited ? await selectRecords(transaction, op.entity) : [];

  const context = {
    member,
    tier: member.tier,
    now,
    getRecord: (entityName, id) => statesByKey.get(entityName + id)?.record,
    isDeleted: (entityName, id) => statesByKey.get(entityName + id)?.isDeleted ?? false,
    listRecords: () => countedRecords,
  };

  function listDependencies() {
    const isEvaluated = op.op === 'create' || context.getRecord(op.entity, op.entityId);
    return (isEvaluated && entity.listDependencies?.(describeOp(op, context))) || [];
  }

  let links = [{ entity: op.entity, id: op.entityId }, ...listLinkedRecords(op.entity, op.payload)];
  while (links.length > 0) {
    for (const link of links) {
      const key = link.entity + link.id;
      if (!cachedStates.has(key)) {
        cachedStates.set(key, await selectRecordState(transaction, link.entity, link.id));
      }
      statesByKey.set(key, cachedStates.get(key));
    }
    links = listDependencies().filter((link) => link.id && !statesByKey.has(link.entity + link.id));
  }
  return context;
}
