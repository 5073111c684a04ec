import {
  formatFieldNumber,
  formatFieldRange,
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
import { useFieldValue, useSheetEditor } from '../SheetEditorContext';

function describeProblem(field, { value, invalidText }, units) {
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
  const [typed, setTyped] = useState(null);

  const isTyping = typed !== null && typed.value === value;
  const formattedText = typeof value === 'number' ? formatFieldNumber(field, value, units) : '';
  const text = isTyping ? typed.text : (invalidText ?? formattedText);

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
      setTyped({ text: nextText, value });
    } else {
      setTyped({ text: nextText, value: editValue(number) });
    }
  }

  /** An empty field starts from its last or opposite value, and otherwise opens the keyboard. */
  function stepValue(direction) {
    const oppositeValue = selectFieldValue(store.getState(), sheetId, oppositePath);
    const startValue = [...listKnownValues(path), oppositeValue].find((known) => known !== null);
    setTyped(null);
    if (value !== null) {
      editValue(stepFieldNumber(field, value, direction, units));
    } else if (startValue === undefined) {
      focusInput(path);
    } else {
      editValue(startValue);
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
    problem: isTyping ? undefined : describeProblem(field, { value, invalidText }, units),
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
      // Android selects at its next layout, which may follow a key press. The next digit would
      // then replace what was typed.
      selectTextOnFocus: typed === null && text !== '−',
      maxLength: 10,
      readOnly: !isEditable,
      onChangeText: editText,
      onBlur: () => setTyped(null),
      onSubmitEditing: focusNextInput,
    },
  };
}
