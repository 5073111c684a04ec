import { DomainError } from '@outlap/domain/errors';
import { getFieldValue, getPathLabel } from '@outlap/domain/setup';
import { LOCAL_PREFIX } from '../../services/cache/cacheNames';
import { selectTeamFields } from '../selectors/setupFields';
import {
  getDraftName,
  selectDraft,
  selectInvalidPath,
  selectSavedSections,
  selectUnsavedChanges,
} from '../selectors/sheetDrafts';
import { localValueChanged } from '../slices/localSlice';
import { saveEdits } from './edits';
import { createSessionThunk } from './sessionThunk';
import { createSheetUpdate } from './sheets';

/** The store comes before the cache here, so that typing never waits for the disk. */
function storeDraft({ cache, dispatch }, sheetId, draft) {
  const name = getDraftName(sheetId);
  const isEmpty = Object.keys(draft.fields).length === 0;
  dispatch(localValueChanged({ name, value: isEmpty ? undefined : draft }));
  return isEmpty
    ? cache.removeEntries([LOCAL_PREFIX + name])
    : cache.writeEntries([[LOCAL_PREFIX + name, draft]]);
}

/** Drafts `edits`, each `{ path, newValue, invalidText? }`. A saved value leaves the draft. */
export const editDraft = createSessionThunk((scope, sheetId, edits) => {
  const draft = selectDraft(scope.getState(), sheetId);
  const sections = selectSavedSections(scope.getState(), sheetId);
  const fields = { ...draft.fields };
  for (const { path, newValue, invalidText } of edits) {
    const savedValue = getFieldValue(sections, path);
    const oldValue = path in fields ? fields[path].oldValue : savedValue;
    fields[path] = { oldValue, newValue, invalidText };
    if (newValue === savedValue && !invalidText) {
      delete fields[path];
    }
  }
  return storeDraft(scope, sheetId, { ...draft, fields });
});

export const editDraftReason = createSessionThunk((scope, sheetId, reason) =>
  storeDraft(scope, sheetId, { ...selectDraft(scope.getState(), sheetId), reason }),
);

export const discardDraft = createSessionThunk((scope, sheetId) =>
  storeDraft(scope, sheetId, { fields: {} }),
);

/** Queues the draft as one change per field, followed by `laterEdits`, or queues nothing. */
async function saveDraftWith(scope, sheetId, laterEdits) {
  const state = scope.getState();
  const invalidPath = selectInvalidPath(state, sheetId);
  if (invalidPath) {
    throw new DomainError('invalid_field_value', `the draft of path ${invalidPath} is invalid`, {
      path: invalidPath,
      label: getPathLabel(invalidPath, selectTeamFields(state)),
    });
  }
  const { fields: savedFields, reason } = selectDraft(state, sheetId);
  const changes = selectUnsavedChanges(state, sheetId);
  const updates =
    changes.length > 0 ? [createSheetUpdate(scope, sheetId, { changes, reason })] : [];
  await scope.dispatch(saveEdits([...updates, ...laterEdits]));

  // What the user typed during the write stays in the draft, on top of the values just saved.
  const sections = selectSavedSections(scope.getState(), sheetId);
  const remainingFields = Object.entries(selectDraft(scope.getState(), sheetId).fields)
    .filter(([path, draftField]) => draftField !== savedFields[path])
    .map(([path, draftField]) => [
      path,
      { ...draftField, oldValue: getFieldValue(sections, path) },
    ]);
  await storeDraft(scope, sheetId, { fields: Object.fromEntries(remainingFields), reason: '' });
  return changes.length;
}

/** Resolves to the number of changes saved. */
export const saveDraft = createSessionThunk((scope, sheetId) => saveDraftWith(scope, sheetId, []));

/** Saves the draft and signs `contentHash`. It is refused when the sheet has changed since. */
export const signOffSheet = createSessionThunk((scope, sheetId, contentHash) => {
  const signedAt = new Date(scope.adapters.clock.now()).toISOString();
  const payload = { sheetId, contentHash, signedAt };
  return saveDraftWith(scope, sheetId, [{ entity: 'safetySignOff', op: 'create', payload }]);
});
