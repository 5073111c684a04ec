import { View } from 'react-native';
import { SegmentedControl } from '../../common';
import { useSheetEditor } from '../SheetEditorContext';
import { FieldTile } from './FieldTile';
import { useTileField } from './useTileField';

const OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

/** Pressing the selected option empties the field. */
export function BooleanTile({ field }) {
  const { isEditable } = useSheetEditor();
  const { value, editValue, tileProps } = useTileField(field, null);
  return (
    <FieldTile {...tileProps}>
      <View style={{ pointerEvents: isEditable ? 'auto' : 'none' }}>
        <SegmentedControl
          label={field.label}
          options={OPTIONS}
          value={value}
          onChange={(option) => isEditable && editValue(option === value ? null : option)}
        />
      </View>
    </FieldTile>
  );
}
