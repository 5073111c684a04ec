// The three-way merge of one sheet's queued ops with the server's sheet.
import { getFieldValue, listFieldPaths } from '@outlap/domain/setup';

const listChanges = (op) => (op.op === 'update' ? op.payload.changes : []);

/** Returns `{ path, base, mine, theirs, isConflict }` for each field that `ops` change. */
export function listMergeFields(ops, sheet) {
  const fieldsByPath = new Map();
  for (const { path, oldValue, newValue } of ops.flatMap(listChanges)) {
    const base = fieldsByPath.has(path) ? fieldsByPath.get(path).base : oldValue;
    const theirs = getFieldValue(sheet.sections, path);
    const isConflict = new Set([base, newValue, theirs]).size === 3;
    fieldsByPath.set(path, { path, base, mine: newValue, theirs, isConflict });
  }
  return [...fieldsByPath.values()];
}

/** Returns `{ path, base, theirs }` for each field that differs between two versions of a sheet. */
export function listTheirFields(baseSheet, sheet) {
  const paths = new Set([baseSheet, sheet].flatMap(({ sections }) => listFieldPaths(sections)));
  return [...paths]
    .map((path) => ({
      path,
      base: getFieldValue(baseSheet.sections, path),
      theirs: getFieldValue(sheet.sections, path),
    }))
    .filter(({ base, theirs }) => base !== theirs);
}

/** Restates the kept changes so that each `oldValue` is the value that the server will find. */
function rebaseOps(ops, sheet, valuesByKeptPath) {
  const rebaseChange = (change) => {
    const oldValue = valuesByKeptPath.get(change.path);
    valuesByKeptPath.set(change.path, change.newValue);
    return { ...change, oldValue };
  };

  return ops.map((op) => {
    const changes = listChanges(op)
      .filter((change) => valuesByKeptPath.has(change.path))
      .map(rebaseChange)
      .filter((change) => change.oldValue !== change.newValue);
    const payload = op.op === 'update' ? { ...op.payload, changes } : op.payload;
    return { ...op, status: 'pending', baseVersion: sheet.version, payload };
  });
}

function isRedundant(op) {
  const isEmptyUpdate =
    op.op === 'update' && op.payload.changes.length === 0 && Object.keys(op.payload).length === 1;
  return op.op === 'create' || isEmptyUpdate;
}

/**
 * Returns the queue changes that merge `ops` into `sheet`. `choices` maps a conflicting path to
 * `mine` or `theirs`; while one is missing, the ops are held. A create that lost is dropped.
 */
export function planSheetMerge(ops, sheet, choices = {}) {
  const fields = listMergeFields(ops, sheet);
  const isHeld = fields.some((field) => field.isConflict && !choices[field.path]);
  const keptFields = fields.filter(({ path, base, theirs, isConflict }) =>
    isConflict ? choices[path] === 'mine' : theirs === base,
  );
  const nextOps = isHeld
    ? ops.map((op) => ({ ...op, status: 'held' }))
    : rebaseOps(ops, sheet, new Map(keptFields.map(({ path, theirs }) => [path, theirs])));

  return {
    isHeld,
    fields,
    updatedOps: nextOps.filter((op) => !isRedundant(op)),
    removedOps: nextOps.filter(isRedundant),
  };
}
