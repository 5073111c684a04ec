import { getEntity } from '@outlap/domain/entities';
import { planResend } from '../../services/sync/lastWriteWins';
import { listOpsOfRecord } from '../../services/sync/opQueue';
import { getStoredRecord } from '../../services/sync/recordTables';
import { listTheirFields, planSheetMerge } from '../../services/sync/sheetMerge';
import { selectTables } from '../selectors/records';
import { selectQueue } from '../selectors/sync';
import { saveLocalValue } from './localValues';
import { storeChanges, storeQueueChanges } from './persistence';
import { createSessionThunk } from './sessionThunk';

/**
 * Names the local value that tells the user of a merge that completed by itself:
 * `{ mergedAt, isCreateDropped, myFields, theirFields }`.
 */
export const getMergeNoticeName = (sheetId) => `mergeNotice/${sheetId}`;

function getSheetState({ getState }, sheetId) {
  return {
    ops: listOpsOfRecord(selectQueue(getState()), 'setupSheet', sheetId),
    sheet: getStoredRecord(selectTables(getState()).setupSheet, sheetId),
  };
}

async function mergeSheet(scope, ops, previousSheet, sheet) {
  const plan = planSheetMerge(ops, sheet);
  const isCreateDropped = ops.some((op) => op.op === 'create');
  const theirFields = previousSheet ? listTheirFields(previousSheet, sheet) : [];
  if (isCreateDropped || (!plan.isHeld && theirFields.length > 0)) {
    const mergedAt = new Date(scope.adapters.clock.now()).toISOString();
    const notice = { mergedAt, isCreateDropped, myFields: plan.fields, theirFields };
    await scope.dispatch(saveLocalValue(getMergeNoticeName(sheet.id), notice));
  }
  await storeQueueChanges(scope, plan);
}

/** Handles the server's 409 for `op`, inside `runExclusive`. */
export async function handleConflict(scope, op, record) {
  const { entity, entityId } = op;
  if (!record) {
    const error = { code: 'forbidden', message: `${entity} ${entityId} is not visible` };
    return storeQueueChanges(scope, { updatedOps: [{ ...op, status: 'rejected', error }] });
  }
  const previousRecord = getStoredRecord(selectTables(scope.getState())[entity], entityId);
  await storeChanges(scope, [{ entity, id: entityId, record }]);

  const ops = listOpsOfRecord(selectQueue(scope.getState()), entity, entityId);
  return getEntity(entity).conflictPolicy === 'merge'
    ? mergeSheet(scope, ops, previousRecord, record)
    : storeQueueChanges(scope, planResend(ops, record));
}

/** Releases the held sheets that a pull has deleted or freed of conflicts, inside `runExclusive`. */
export async function releaseSettledHolds(scope) {
  const heldOps = selectQueue(scope.getState()).filter((op) => op.status === 'held');
  for (const sheetId of new Set(heldOps.map((op) => op.entityId))) {
    const { ops, sheet } = getSheetState(scope, sheetId);
    const plan = sheet
      ? planSheetMerge(ops, sheet)
      : { updatedOps: ops.map((op) => ({ ...op, status: 'pending' })) };
    if (!plan.isHeld) {
      await storeQueueChanges(scope, plan);
    }
  }
}

/** `choices` maps each conflicting path to `mine` or `theirs`. */
export const resolveSheetMerge = createSessionThunk((scope, sheetId, choices) =>
  scope.runExclusive(async () => {
    const { ops, sheet } = getSheetState(scope, sheetId);
    if (sheet && ops.some((op) => op.status === 'held')) {
      await storeQueueChanges(scope, planSheetMerge(ops, sheet, choices));
    }
  }),
);
