import {
  formatFieldNumber,
  formatFieldRange,
  getFieldValue,
  getLeafLabel,
  getLeafPath,
  isOutOfRange,
  OPPOSITE_WHEELS,
  parseFieldNumber,
  snapToKnownValue,
  stepFieldNumber,
} from '@outlap/domain/setup';
import { useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { useUnits } from '../../../hooks/useUnits';
import {
  selectDraft,
  selectFieldValue,
  selectKnownValues,
} from '../../../store/selectors/sheetDrafts';
import { selectLastReadingSheet } from '../../../store/selectors/sheetHints';
import { useFieldValue, useSheetEditor } from '../SheetEditorContext';

function validateNumber(field, { value, invalidText }, units) {
  if (invalidText) {
    return { tone: 'danger', message: 'Enter a number' };
  }
  if (isOutOfRange(field, value)) {
    const range = formatFieldRange(field, units);
    return field.isRangeEnforced
      ? { tone: 'danger', message: `Must be ${range}` }
      : { tone: 'warning', message: `Usually ${range}` };
  }
}

/**
 * Binds one number of the draft to an input. With `isMirrored`, an edit also sets the wheel on the
 * other side. `nextPath` replaces the sheet's order for the keyboard's Next key.
 */
export function useNumberField({ field, position, isMirrored = false, nextPath }) {
  const store = useStore();
  const units = useUnits();
  const { sheetId, isEditable, editFields, registerInput, focusInput, focusInputAfter } =
    useSheetEditor();
  const path = getLeafPath(field, position);
  const oppositePath = getLeafPath(field, OPPOSITE_WHEELS[position] ?? position);
  const value = useFieldValue(path);
  const invalidText = useSelector((state) => selectDraft(state, sheetId).fields[path]?.invalidText);
  // The typed text stays as typed, such as `1,`, while it still stands for the field's value.
  const [typedInput, setTypedInput] = useState(null);

  const isTyping = typedInput !== null && typedInput.value === value;
  const formattedText = typeof value === 'number' ? formatFieldNumber(field, value, units) : '';
  const text = isTyping ? typedInput.text : (invalidText ?? formattedText);

  const listKnownValues = (leafPath) => selectKnownValues(store.getState(), sheetId, leafPath);

  function editValue(number) {
    const edits = (isMirrored ? [path, oppositePath] : [path]).map((leafPath) => ({
      path: leafPath,
      newValue: snapToKnownValue(field, number, listKnownValues(leafPath), units),
    }));
    editFields(edits);
    return edits[0].newValue;
  }

  function editText(nextText) {
    const number = parseFieldNumber(field, nextText, units);
    if (Number.isNaN(number)) {
      editFields([{ path, newValue: value, invalidText: nextText }]);
      setTypedInput({ text: nextText, value });
    } else {
      setTypedInput({ text: nextText, value: editValue(number) });
    }
  }

  /** Returns the field's saved or baseline value, its last reading, or the opposite wheel's value. */
  function findStartValue() {
    const state = store.getState();
    const lastSheet = field.copy === 'never' && selectLastReadingSheet(state, sheetId, [field]);
    return [
      ...listKnownValues(path),
      getFieldValue(lastSheet?.sections, path),
      selectFieldValue(state, sheetId, oppositePath),
    ].find((knownValue) => knownValue !== null);
  }

  /** An empty field takes its start value, and without one opens the keyboard. */
  function stepValue(direction) {
    const nextValue =
      value === null ? findStartValue() : stepFieldNumber(field, value, direction, units);
    setTypedInput(null);
    if (nextValue === undefined) {
      focusInput(path);
    } else {
      editValue(nextValue);
    }
  }

  /** Neither phone's decimal keypad has a minus key. */
  function toggleSign() {
    editText(/^[-−]/.test(text) ? text.slice(1) : `−${text}`);
    if (text === '') {
      focusInput(path);
    }
  }

  function focusNextInput() {
    if (nextPath) {
      focusInput(nextPath);
    } else {
      focusInputAfter(isMirrored && position.endsWith('l') ? oppositePath : path);
    }
  }

  return {
    path,
    value,
    label: getLeafLabel(field, position),
    validation: isTyping ? undefined : validateNumber(field, { value, invalidText }, units),
    stepValue,
    toggleSign,
    inputProps: {
      ref: (input) => registerInput(path, input),
      label: getLeafLabel(field, position),
      value: text,
      placeholder: isEditable ? 'Set' : '–',
      inputMode: 'decimal',
      returnKeyType: 'next',
      submitBehavior: 'submit',
      // The selection follows the focus asynchronously, and may follow a key press too. The next
      // digit would then replace what was typed, so it is off unless there is a value to replace.
      selectTextOnFocus: typedInput === null && value !== null,
      maxLength: 10,
      readOnly: !isEditable,
      onChangeText: editText,
      onBlur: () => setTypedInput(null),
      onSubmitEditing: focusNextInput,
    },
  };
}
