import { setImmediate } from 'node:timers/promises';
import { DomainError } from '@outlap/domain/errors';
import { applyOp, evaluateOp, parseOp } from '@outlap/domain/sync';
import { translateDatabaseError } from '../../http/errors.js';
import { reloadMember } from '../teams/membership.js';
import { loadOpContext, loadTargetStates } from './op-context.js';
import { createOpResult } from './op-results.js';
import { insertOpOutcomes, selectOpOutcomes, selectTombstones } from './queries.js';
import { isUnisolatedWriteFailure, storeWrites } from './writes.js';

function getOwnVersions(batch, entity, id) {
  if (!batch.ownVersionsByKey.has(entity + id)) {
    batch.ownVersionsByKey.set(entity + id, new Set());
  }
  return batch.ownVersionsByKey.get(entity + id);
}

/** Returns the op's outcome, and the `records` that need no further read, the op's own first. */
async function executeOp(batch, rawOp) {
  const { context, member } = batch;
  const op = parseOp(rawOp, member);
  const now = new Date(context.clock.now()).toISOString();
  const opContext = await loadOpContext(batch, op, now);

  const decision = evaluateOp(op, opContext, getOwnVersions(batch, op.entity, op.entityId));
  if (decision === 'conflict') {
    return { outcome: { status: 'conflict' } };
  }
  const writes = decision === 'apply' ? applyOp(op, opContext) : [];
  const storedWrites = await storeWrites(batch, op, opContext, writes);

  const producedVersions = writes.map(({ entity, id }, index) => ({
    entity,
    id,
    version: storedWrites[index].version,
  }));
  const records = storedWrites.map(({ record }) => record);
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

async function runBatch(batch, ops) {
  const { transaction, member, storedOutcomes } = batch;
  const newOutcomes = new Map();
  const resultPromises = [];
  let hasDeleted = false;

  for (const op of ops) {
    if (resultPromises.length > 0) {
      // Yields to the event loop, which a batch of ops that await no query would otherwise block.
      await setImmediate();
    }
    const opId = op.id.toLowerCase();
    const knownOutcome = storedOutcomes.get(opId) ?? newOutcomes.get(opId);
    const attempt = knownOutcome ? { outcome: knownOutcome } : await attemptOp(batch, op);
    const { status, producedVersions = [] } = attempt.outcome;

    const resultPromise = createOpResult(batch, op, attempt);
    // It is awaited with the commit. Without a handler until then, a failure would end the process.
    resultPromise.catch(() => {});
    resultPromises.push(resultPromise);

    if (status === 'conflict') {
      break;
    }
    if (!knownOutcome) {
      newOutcomes.set(opId, attempt.outcome);
    }
    for (const { entity, id, version } of producedVersions) {
      getOwnVersions(batch, entity, id).add(version);
    }
    hasDeleted ||= status === 'applied' && op.op === 'delete';
  }

  const [results, deletions] = await Promise.all([
    Promise.all(resultPromises),
    hasDeleted ? selectTombstones(transaction, member.teamRevision) : [],
    insertOpOutcomes(transaction, member.id, newOutcomes),
    transaction.commit(),
  ]);
  const conflict = results.at(-1)?.status === 'conflict' ? results.pop() : undefined;
  return { results, deletions, conflict: conflict && { id: conflict.id, record: conflict.record } };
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
    if (!isUnisolatedWriteFailure(error)) {
      throw error;
    }
    return runInTransaction(true);
  }
}
