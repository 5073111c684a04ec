import { getLeafPath } from '@outlap/domain/setup';
import { useFieldValue, useSheetEditor } from '../SheetEditorContext';
import { useTileStyles } from './FieldTile';
import { useChangeText } from './useChangeText';

/** Binds one value of the draft to a FieldTile and to the control inside it. */
export function useTileField(field, position) {
  const { editFields } = useSheetEditor();
  const tileStyles = useTileStyles();
  const path = getLeafPath(field, position);
  const changeText = useChangeText(field, position);
  return {
    path,
    value: useFieldValue(path),
    editValue: (newValue) => editFields([{ path, newValue }]),
    tileProps: { field, position, changeText },
    controlStyle: [tileStyles.control, changeText && tileStyles.changedControl],
  };
}
