import { projectRecord } from '@outlap/domain/entities';
import { DomainError } from '@outlap/domain/errors';
import { applyOp, evaluateOp, parseOp } from '@outlap/domain/sync';
import { translateDatabaseError } from '../../http/errors.js';
import { reloadMember } from '../teams/membership.js';
import { loadOpContext, loadTargetStates, namesRecord } from './op-context.js';
import { insertOpOutcomes, selectOpOutcomes } from './queries.js';
import { selectRecord } from './record-queries.js';
import { storeWrites, UnisolatedWriteError } from './writes.js';

function getOwnVersions(batch, entity, id) {
  if (!batch.ownVersionsByKey.has(entity + id)) {
    batch.ownVersionsByKey.set(entity + id, new Set());
  }
  return batch.ownVersionsByKey.get(entity + id);
}

/** Returns the op's outcome, and its record when that is already loaded. */
async function executeOp(batch, rawOp) {
  const { context, member } = batch;
  const op = parseOp(rawOp, member);
  const now = new Date(context.clock.now()).toISOString();
  const opContext = await loadOpContext(batch, op, now);

  const decision = evaluateOp(op, opContext, getOwnVersions(batch, op.entity, op.entityId));
  if (decision === 'conflict') {
    return { outcome: { status: 'conflict' }, record: opContext.getRecord(op.entity, op.entityId) };
  }
  const writes = decision === 'apply' ? applyOp(op, opContext) : [];
  const records = await storeWrites(batch, op, opContext, writes);

  const producedVersions = writes
    .map(({ entity, id }, index) => ({ entity, id, version: records[index]?.version }))
    .filter((_produced, index) => index === 0 || !writes[index].isNew);
  return { outcome: { status: 'applied', producedVersions }, record: records[0] };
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

/** Returns the op's record as it is now, if the caller's role may see it. */
async function getVisibleRecord({ transaction, member }, op, loadedRecord) {
  if (!namesRecord(op)) {
    return undefined;
  }
  const record = loadedRecord ?? (await selectRecord(transaction, op.entity, op.entityId));
  return (record && projectRecord(op.entity, record, member)) ?? undefined;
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
    const record = await getVisibleRecord(batch, op, attempt.record);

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
    results.push({ id: op.id, status, error, version: producedVersions[0]?.version, record });
  }

  await Promise.all([insertOpOutcomes(transaction, member.id, newOutcomes), transaction.commit()]);
  return { results, conflict };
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
    context.database.runInTeamTransaction(signedInMember.teamId, async (transaction) => {
      const batchState = await loadBatchState(transaction, signedInMember, ops);
      return runBatch({ context, transaction, usesSavepoints, ...batchState }, ops);
    });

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
