import { formatFieldValue, getFieldValue, getLeafPath } from '@outlap/domain/setup';
import { useSelector } from 'react-redux';
import { useUnits } from '../../../hooks/useUnits';
import { selectReferenceSections } from '../../../store/selectors/sheetDrafts';
import { useFieldValue, useSheetEditor } from '../SheetEditorContext';

/** Returns `was 1.60` for a field that differs from its baseline, and otherwise undefined. */
export function useChangeText(field, position) {
  const units = useUnits();
  const { sheetId, timezone } = useSheetEditor();
  const path = getLeafPath(field, position);
  const value = useFieldValue(path);
  const referenceValue = useSelector((state) =>
    getFieldValue(selectReferenceSections(state, sheetId), path),
  );
  if (field.copy === 'never' || value === referenceValue) {
    return undefined;
  }
  return referenceValue === null
    ? 'new'
    : `was ${formatFieldValue(field, referenceValue, units, { hasSymbol: false, timezone })}`;
}
