import { projectRecord } from '@outlap/domain/entities';
import { DomainError } from '@outlap/domain/errors';
import { applyOp, evaluateOp, parseOp } from '@outlap/domain/sync';
import { translateDatabaseError } from '../../http/errors.js';
import { reloadMember } from '../teams/membership.js';
import { loadOpContext, loadTargetStates, hasValidTarget } from './op-context.js';
import { insertOpOutcomes, selectOpOutcomes, selectTombstones } from './queries.js';
import { selectRecord } from './record-queries.js';
import { storeWrites, UnisolatedWriteError } from './writes.js';

function getOwnVersions(batch, entity, id) {
  if (!batch.ownVersionsByKey.has(entity + id)) {
    batch.ownVersionsByKey.set(entity + id, new Set());
  }
  return batch.ownVersionsByKey.get(entity + id);
}

/** Returns the op's outcome, and the `records` that are already loaded, the op's own first. */
async function executeOp(batch, rawOp) {
  const { context, member } = batch;
  const op = parseOp(rawOp, member);
  const now = new Date(context.clock.now()).toISOString();
  const opContext = await loadOpContext(batch, op, now);

  const decision = evaluateOp(op, opContext, getOwnVersions(batch, op.entity, op.entityId));
  if (decision === 'conflict') {
    return {
      outcome: { status: 'conflict' },
      records: [opContext.getRecord(op.entity, op.entityId)],
    };
  }
  const writes = decision === 'apply' ? applyOp(op, opContext) : [];
  const records = await storeWrites(batch, op, opContext, writes);

  const producedVersions = writes.map(({ entity, id }, index) => ({
    entity,
    id,
    version: records[index]?.version,
  }));
  return { outcome: { status: 'applied', producedVersions }, records };
}

async function attemptOp(batch, op) {
  try {
    return await executeOp(batch, op);
  } catch (cause) {
    const error = cause instanceof DomainError ? cause : translateDatabaseError(cause);
    if (!error) {
      throw cause;
    }
    return { outcome: { status: 'rejected', error: error.toJSON() } };
  }
}

/** Returns the record as it is now, or null when it is gone or the caller's role may not see it. */
async function getVisibleRecord({ transaction, member }, { entity, id }, loadedRecord) {
  const record = loadedRecord ?? (await selectRecord(transaction, entity, id));
  return record ? projectRecord(entity, record, member) : null;
}

/** Returns the op's `record`, and its `sideEffects` on other records in the format of a pull. */
async function describeRecords(batch, op, { outcome, records = [] }) {
  const [, ...sideEffectLinks] = outcome.producedVersions ?? [];
  const ownLink = { entity: op.entity, id: op.entityId };
  const ownRecord = hasValidTarget(op) ? await getVisibleRecord(batch, ownLink, records[0]) : null;
  const sideEffects = await Promise.all(
    sideEffectLinks.map(async ({ entity, id }, index) => {
      const record = await getVisibleRecord(batch, { entity, id }, records[index + 1]);
      return { entity, id, deleted: !record, record };
    }),
  );
  return { record: ownRecord ?? undefined, sideEffects };
}

async function runBatch(batch, ops) {
  const { transaction, member, storedOutcomes } = batch;
  const newOutcomes = new Map();
  const results = [];
  let conflict;

  for (const op of ops) {
    const opId = op.id.toLowerCase();
    const knownOutcome = storedOutcomes.get(opId) ?? newOutcomes.get(opId);
    const attempt = knownOutcome ? { outcome: knownOutcome } : await attemptOp(batch, op);
    const { status, error, producedVersions = [] } = attempt.outcome;
    const { record, sideEffects } = await describeRecords(batch, op, attempt);

    if (status === 'conflict') {
      conflict = { id: op.id, record };
      break;
    }
    if (!knownOutcome) {
      newOutcomes.set(opId, attempt.outcome);
    }
    for (const { entity, id, version } of producedVersions) {
      getOwnVersions(batch, entity, id).add(version);
    }
    const version = producedVersions[0]?.version;
    results.push({ id: op.id, status, error, version, record, sideEffects });
  }

  const hasDeleted = results.some(
    ({ status }, index) => status === 'applied' && ops[index].op === 'delete',
  );
  const [deletions] = await Promise.all([
    hasDeleted ? selectTombstones(transaction, member.teamRevision) : [],
    insertOpOutcomes(transaction, member.id, newOutcomes),
    transaction.commit(),
  ]);
  return { results, deletions, conflict };
}

/** The team's other writers wait for each round trip, so these reads share one. */
async function loadBatchState(transaction, signedInMember, ops) {
  const opIds = ops.map((op) => op.id);
  const [member, storedOutcomes, cachedStates] = await Promise.all([
    reloadMember(transaction, signedInMember),
    selectOpOutcomes(transaction, signedInMember.id, opIds),
    loadTargetStates(transaction, ops),
  ]);
  return { member, storedOutcomes, cachedStates, ownVersionsByKey: new Map() };
}

/** Applies `ops` in order, up to the first conflict. A repeated op ID returns its first outcome. */
export async function pushOps(context, signedInMember, ops) {
  const runInTransaction = (usesSavepoints) =>
    context.database.runInTeamTransaction(
      signedInMember.teamId,
      (transaction, state) => runBatch({ context, transaction, usesSavepoints, ...state }, ops),
      (transaction) => loadBatchState(transaction, signedInMember, ops),
    );

  // A savepoint per op doubles the round trips, and a write is rarely refused this late.
  try {
    return await runInTransaction(false);
  } catch (error) {
    if (!(error instanceof UnisolatedWriteError)) {
      throw error;
    }
    return runInTransaction(true);
  }
}
