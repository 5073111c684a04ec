// A draft is `{ fields: { [path]: { oldValue, newValue, invalidText? } }, reason }`, a local value.
// `oldValue` is the saved value when the user began to edit the field, so a teammate's later change
// to it leads to a merge. `invalidText` is typed text that is not a number.
//
// A variant is a further draft of a sheet that is never saved, such as a gearing candidate. Its ID
// from createVariantId stands in for `sheetId` in these selectors and in editDraft.
import {
  applyChanges,
  comparePaths,
  diffSections,
  getCatalogField,
  getFieldValue,
  isOutOfRange,
} from '@outlap/domain/setup';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { selectSheet } from './setups';

const DRAFT_PREFIX = 'sheetDraft/';
const VARIANT_PREFIX = 'sheetVariant/';
const EMPTY_DRAFT = { fields: {}, reason: '' };
const NO_SECTIONS = {};
const LRU_OPTIONS = { memoize: lruMemoize, memoizeOptions: { maxSize: 4 } };

/** A variant is stored under `variantName` alone, so it outlasts a change of `baseSheetId`. */
export const createVariantId = (baseSheetId, variantName) => `${baseSheetId}#${variantName}`;

export function getDraftName(sheetId) {
  const separatorIndex = sheetId.indexOf('#');
  return separatorIndex < 0
    ? DRAFT_PREFIX + sheetId
    : VARIANT_PREFIX + sheetId.slice(separatorIndex + 1);
}

export const selectDraft = (state, sheetId) => state.local[getDraftName(sheetId)] ?? EMPTY_DRAFT;
export const selectHasDraft = (state, sheetId) => selectDraft(state, sheetId) !== EMPTY_DRAFT;

/** Counts the unsaved fields of every sheet that still exists. */
export function selectDraftedFieldCount(state) {
  return Object.entries(state.local)
    .filter(([name]) => name.startsWith(DRAFT_PREFIX))
    .filter(([name]) => selectSheet(state, name.slice(DRAFT_PREFIX.length)))
    .reduce((count, [, draft]) => count + Object.keys(draft.fields).length, 0);
}

const selectDraftFields = (state, sheetId) => selectDraft(state, sheetId).fields;

export const selectSavedSections = (state, sheetId) =>
  selectSheet(state, sheetId.split('#')[0])?.sections ?? NO_SECTIONS;

/** Returns what highlights compare against: the baseline's snapshot, or else the saved values. */
export const selectReferenceSections = (state, sheetId) =>
  selectSheet(state, sheetId)?.baselineSections ?? selectSavedSections(state, sheetId);

/** Returns the field's saved value and its reference value. */
export const selectKnownValues = (state, sheetId, path) =>
  [selectSavedSections, selectReferenceSections].map((selectSections) =>
    getFieldValue(selectSections(state, sheetId), path),
  );

/** Returns the value that the field shows: the drafted one, or else the saved one. */
export function selectFieldValue(state, sheetId, path) {
  const draftField = selectDraftFields(state, sheetId)[path];
  return draftField
    ? draftField.newValue
    : getFieldValue(selectSavedSections(state, sheetId), path);
}

export const selectUnsavedChanges = createSelector(
  [selectDraftFields, selectSavedSections],
  (fields, sections) =>
    Object.entries(fields)
      .map(([path, { oldValue, newValue }]) => ({ path, oldValue, newValue }))
      .filter(({ path, oldValue, newValue }) =>
        [oldValue, getFieldValue(sections, path)].every((value) => value !== newValue),
      )
      .sort((a, b) => comparePaths(a.path, b.path)),
  LRU_OPTIONS,
);

export const selectDraftedSections = createSelector(
  [selectSavedSections, selectUnsavedChanges],
  applyChanges,
  LRU_OPTIONS,
);

export const selectHighlightedChanges = createSelector(
  [selectReferenceSections, selectDraftedSections],
  diffSections,
  LRU_OPTIONS,
);

/** Returns the first drafted path that cannot be saved, or undefined. */
export function selectInvalidPath(state, sheetId) {
  return Object.entries(selectDraftFields(state, sheetId)).find(([path, draftField]) => {
    const field = getCatalogField(path);
    return (
      draftField.invalidText || (field?.isRangeEnforced && isOutOfRange(field, draftField.newValue))
    );
  })?.[0];
}
