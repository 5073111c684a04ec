import { MAX_OPS_PER_REQUEST } from '@outlap/domain/sync';
import { sendOps } from '../../services/api/sync';
import { listSendableOps, planAcknowledgement } from '../../services/sync/opQueue';
import { listResultChanges } from '../../services/sync/resultChanges';
import { selectTables } from '../selectors/records';
import { selectQueue } from '../selectors/sync';
import { handleConflict } from './conflicts';
import { storeChanges, storeQueueChanges } from './persistence';

function acknowledge(scope, ops, response) {
  const { results, conflict } = response;
  return scope.runExclusive(async () => {
    await storeChanges(scope, listResultChanges(ops, response));
    await storeQueueChanges(scope, planAcknowledgement(selectQueue(scope.getState()), results));
    if (conflict) {
      const op = selectQueue(scope.getState()).find(({ id }) => id === conflict.id);
      await handleConflict(scope, op, conflict.record);
    }
  });
}

function countAttempt(scope, sentOps) {
  const sentIds = new Set(sentOps.map((op) => op.id));
  return scope.runExclusive(() => {
    const updatedOps = selectQueue(scope.getState())
      .filter((op) => sentIds.has(op.id))
      .map((op) => ({ ...op, attempts: op.attempts + 1 }));
    return storeQueueChanges(scope, { updatedOps });
  });
}

/** Sends the queue in order until nothing is sendable. A failed request leaves its ops queued. */
export async function pushQueue(scope) {
  let batchSize = MAX_OPS_PER_REQUEST;
  for (;;) {
    const state = scope.getState();
    const ops = listSendableOps(selectQueue(state), selectTables(state)).slice(0, batchSize);
    if (ops.length === 0) {
      return;
    }

    let response;
    try {
      response = await sendOps(scope.api, ops);
    } catch (error) {
      if (error.status !== 413) {
        await countAttempt(scope, ops);
        throw error;
      }
      if (ops.length > 1) {
        batchSize = Math.ceil(ops.length / 2);
        continue;
      }
      response = { results: [{ id: ops[0].id, status: 'rejected', error: error.toJSON() }] };
    }
    await acknowledge(scope, ops, response);
  }
}
