import { comparePaths } from '@outlap/domain/setup';
import { createContext, useContext, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { getErrorMessage } from '../../config/messages';
import { useAdapters } from '../../hooks/useAdapters';
import { selectFieldValue } from '../../store/selectors/sheetDrafts';
import { editDraft } from '../../store/thunks/sheetDrafts';
import { isJsonEqual } from '../../utils/equality';

const SheetEditorContext = createContext(undefined);

/** Tracks the mounted inputs, so that the keyboard's Next key can move through them. */
function createFocusOrder() {
  const inputsByPath = new Map();
  const focusInput = (path) => (path ? inputsByPath.get(path)?.focus() : Keyboard.dismiss());
  return {
    focusInput,
    registerInput(path, input) {
      if (input) {
        inputsByPath.set(path, input);
      } else {
        inputsByPath.delete(path);
      }
    },
    focusInputAfter(path) {
      const paths = [...inputsByPath.keys()].sort(comparePaths);
      focusInput(paths[paths.indexOf(path) + 1]);
    },
  };
}

/** Its value stays the same while the user types, so each field subscribes only to its own path. */
export function SheetEditorProvider({ sheetId, isEditable, vehicleType, timezone, children }) {
  const dispatch = useDispatch();
  const { showToast } = useAdapters();
  const [focusOrder] = useState(createFocusOrder);

  const editor = useMemo(
    () => ({
      sheetId,
      isEditable,
      vehicleType,
      timezone,
      ...focusOrder,
      editFields: (edits) =>
        dispatch(editDraft(sheetId, edits)).catch((error) => showToast(getErrorMessage(error))),
    }),
    [sheetId, isEditable, vehicleType, timezone, focusOrder, dispatch, showToast],
  );
  return <SheetEditorContext value={editor}>{children}</SheetEditorContext>;
}

export function useSheetEditor() {
  return useContext(SheetEditorContext);
}

export function useFieldValue(path) {
  const { sheetId } = useSheetEditor();
  return useSelector((state) => selectFieldValue(state, sheetId, path));
}

/** Returns `calculate(getValue, state)` of the shown values, and renders again when it changes. */
export function useDerivedValue(calculate) {
  const { sheetId } = useSheetEditor();
  return useSelector(
    (state) => calculate((path) => selectFieldValue(state, sheetId, path), state),
    isJsonEqual,
  );
}
