import { getEntity } from '@outlap/domain/entities';
import { evaluateOp, parseOp } from '@outlap/domain/sync';
import { convertCreateToUpdate } from '../../services/sync/lastWriteWins';
import { describeOpTarget } from '../../services/sync/opTarget';
import { createQueueView } from '../../services/sync/recordView';
import { selectSignedInMember, selectTables } from '../selectors/records';
import { selectQueue } from '../selectors/sync';
import { storeQueueChanges } from './persistence';
import { createSessionThunk } from './sessionThunk';

/** Checks `edits` in order against the rules that the server applies, and returns their ops. */
function prepareOps({ adapters, getState }, edits) {
  const state = getState();
  const queue = selectQueue(state);
  const member = selectSignedInMember(state);
  const view = createQueueView(selectTables(state), member, queue);
  const queuedAt = new Date(adapters.clock.now()).toISOString();
  const nextSequence = (queue.at(-1)?.sequence ?? 0) + 1;

  return edits.map(({ key, entity, op, entityId = adapters.createId(), payload }, index) => {
    const id = adapters.createId();
    const record = view.context.getRecord(entity, entityId);
    const parsedOp = parseOp({ id, entity, entityId, op, payload }, member);
    const isOverwrite =
      op === 'create' && record && getEntity(entity).conflictPolicy === 'lastWriteWins';
    const queuedOp = {
      ...(isOverwrite ? convertCreateToUpdate(parsedOp) : parsedOp),
      baseVersion: record?.version,
      key: key ?? id,
      sequence: nextSequence + index,
      status: 'pending',
      attempts: 0,
      queuedAt,
      target: describeOpTarget(parsedOp, view.context.getRecord),
    };
    evaluateOp(queuedOp, { ...view.context, now: queuedAt });
    view.addOp(queuedOp);
    return queuedOp;
  });
}

/**
 * Queues `edits`, each `{ entity, op, entityId?, payload }`, and resolves to their record IDs once
 * they are on disk. If a rule refuses one, it rejects with that DomainError and queues none.
 */
export const saveEdits = createSessionThunk((scope, edits) =>
  scope.runExclusive(async () => {
    const updatedOps = prepareOps(scope, edits);
    await storeQueueChanges(scope, { updatedOps });
    return updatedOps.map((op) => op.entityId);
  }),
);

function saveEdit(edit) {
  return async (dispatch) => (await dispatch(saveEdits([edit])))[0];
}

/** Resolves to the record's ID. */
export const createRecord = (entity, payload, entityId) =>
  saveEdit({ entity, op: 'create', entityId, payload });

/** Pass only the fields that the user changed, so that a teammate's other fields survive. */
export const updateRecord = (entity, entityId, payload) =>
  saveEdit({ entity, op: 'update', entityId, payload });

export const deleteRecord = (entity, entityId) => saveEdit({ entity, op: 'delete', entityId });

function findRejectedOp({ getState }, key) {
  return selectQueue(getState()).find((op) => op.key === key && op.status === 'rejected');
}

/** Queues a rejected op again under a new ID, optionally with a corrected `payload`. */
export const retryOp = createSessionThunk((scope, key, payload) =>
  scope.runExclusive(async () => {
    const op = findRejectedOp(scope, key);
    const edits = op ? [{ ...op, payload: payload ?? op.payload }] : [];
    await storeQueueChanges(scope, { updatedOps: prepareOps(scope, edits) });
  }),
);

export const discardOp = createSessionThunk((scope, key) =>
  scope.runExclusive(() => {
    const op = findRejectedOp(scope, key);
    return storeQueueChanges(scope, { removedOps: op ? [op] : [] });
  }),
);
