import { projectRecord } from '@outlap/domain/entities';
import { hasValidTarget } from './op-context.js';
import { selectRecord } from './record-queries.js';

/** Returns the record as it is now, or null when it is gone or the caller's role may not see it. */
async function getVisibleRecord({ transaction, member }, { entity, id }, knownRecord) {
  const record = await (knownRecord ?? selectRecord(transaction, entity, id));
  return record ? projectRecord(entity, record, member) : null;
}

/**
 * Returns the API's result of `op`, whose `sideEffects` have the format of a pull. It sends all its
 * reads at once, so they see the records as this op leaves them, however late it is awaited.
 */
export async function createOpResult(batch, op, { outcome, records = [] }) {
  const { status, error, producedVersions = [] } = outcome;
  const [ownWrite, ...sideEffectLinks] = producedVersions;
  const ownLink = { entity: op.entity, id: op.entityId };

  const [ownRecord, ...sideEffects] = await Promise.all([
    hasValidTarget(op) ? getVisibleRecord(batch, ownLink, records[0]) : null,
    ...sideEffectLinks.map(async ({ entity, id }, index) => {
      const record = await getVisibleRecord(batch, { entity, id }, records[index + 1]);
      return { entity, id, deleted: !record, record };
    }),
  ]);
  const record = ownRecord ?? undefined;
  return { id: op.id, status, error, version: ownWrite?.version, record, sideEffects };
}
