import { getLeafLabel, MAX_NOTES_LENGTH, MAX_TEXT_LENGTH } from '@outlap/domain/setup';
import { View } from 'react-native';
import { createUseStyles, SPACING } from '../../../theme';
import { Input } from '../../common';
import { useSheetEditor } from '../SheetEditorContext';
import { FieldTile } from './FieldTile';
import { useTileField } from './useTileField';

export function TextTile({ field, position }) {
  const styles = useStyles();
  const { isEditable, registerInput, focusInputAfter } = useSheetEditor();
  const { path, value, editValue, tileProps, controlStyle } = useTileField(field, position);
  const isNotes = field.type === 'notes';
  const lineProps = !isNotes && {
    ref: (input) => registerInput(path, input),
    autoCorrect: false,
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => focusInputAfter(path),
  };

  return (
    <FieldTile {...tileProps}>
      <View style={controlStyle}>
        <Input
          label={getLeafLabel(field, position)}
          value={String(value ?? '')}
          placeholder={isEditable ? (isNotes ? 'Add a note' : 'Set') : '–'}
          multiline={isNotes}
          maxLength={isNotes ? MAX_NOTES_LENGTH : MAX_TEXT_LENGTH}
          readOnly={!isEditable}
          onChangeText={(text) => editValue(text.trim() === '' ? null : text)}
          style={[styles.input, isNotes && styles.notes, value === null && styles.empty]}
          {...lineProps}
        />
      </View>
    </FieldTile>
  );
}

const useStyles = createUseStyles(() => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: SPACING.md,
    fontSize: 16,
    fontWeight: '600',
  },
  notes: {
    minHeight: 88,
    paddingVertical: SPACING.md,
    fontWeight: '400',
    textAlignVertical: 'top',
  },
  empty: { fontSize: 15, fontWeight: '400' },
}));
