import {
  formatFieldValue,
  getLeafLabel,
  getLeafPath,
  MAX_NOTES_LENGTH,
  MAX_TEXT_LENGTH,
} from '@outlap/domain/setup';
import { View } from 'react-native';
import { useAdapters } from '../../../hooks/useAdapters';
import { useDialogs } from '../../../hooks/useDialogs';
import { createUseStyles, SPACING } from '../../../theme';
import { DateTimeField, IconButton, Input, Row, Text, Touchable } from '../../common';
import { useFieldValue, useSheetEditor } from '../SheetEditorContext';
import { FieldTile, useChangeText, useTileStyles } from './FieldTile';

function useField(field, position) {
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

export function TextTile({ field, position }) {
  const styles = useStyles();
  const { isEditable, registerInput, focusInputAfter } = useSheetEditor();
  const { path, value, editValue, tileProps, controlStyle } = useField(field, position);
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

/** A value that is picked from a menu of `listChoices()`, each `{ label, icon, value }`. */
function ChoiceTile({ field, listChoices }) {
  const styles = useStyles();
  const { showMenu } = useDialogs();
  const { isEditable, timezone } = useSheetEditor();
  const { value, editValue, tileProps, controlStyle } = useField(field, null);
  const text = formatFieldValue(field, value, undefined, { timezone });

  function openMenu() {
    const clearChoice = value !== null && { label: 'Clear', icon: 'close', value: null };
    const choices = [...listChoices(), clearChoice].filter(Boolean);
    showMenu(
      field.label,
      choices.map((choice) => ({ ...choice, onPress: () => editValue(choice.value) })),
    );
  }

  return (
    <FieldTile {...tileProps}>
      <Touchable
        label={`${field.label}: ${value === null ? 'not set' : text}`}
        disabled={!isEditable}
        style={controlStyle}
        onPress={openMenu}
      >
        <Text
          variant={value === null ? 'body' : 'bodyStrong'}
          color={value === null ? 'textMuted' : 'text'}
          style={styles.text}
        >
          {value === null ? 'Set' : text}
        </Text>
      </Touchable>
    </FieldTile>
  );
}

export function BooleanTile({ field }) {
  const listChoices = () => [
    { label: 'Yes', icon: 'checkmark', value: true },
    { label: 'No', icon: 'remove', value: false },
  ];
  return <ChoiceTile field={field} listChoices={listChoices} />;
}

export function TimestampTile({ field }) {
  const { clock } = useAdapters();
  const listChoices = () => [
    { label: 'Now', icon: 'time-outline', value: new Date(clock.now()).toISOString() },
  ];
  return <ChoiceTile field={field} listChoices={listChoices} />;
}

export function DateTile({ field }) {
  const styles = useStyles();
  const tileStyles = useTileStyles();
  const { isEditable } = useSheetEditor();
  const { value, editValue, tileProps } = useField(field, null);
  return (
    <View
      style={[tileStyles.tile, styles.dateTile, tileProps.changeText && tileStyles.changedTile]}
    >
      <Row gap="xs" align="flex-start">
        <DateTimeField
          isFlexible
          label={field.label}
          hint={tileProps.changeText}
          value={value}
          disabled={!isEditable}
          onChange={editValue}
        />
        {isEditable && value !== null && (
          <IconButton
            label={`Clear ${field.label}`}
            icon="close"
            color="textMuted"
            style={styles.clearDate}
            onPress={() => editValue(null)}
          />
        )}
      </Row>
    </View>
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
  dateTile: { padding: SPACING.md },
  clearDate: { marginTop: 25, marginRight: -SPACING.sm },
  text: { flex: 1, paddingHorizontal: SPACING.md },
}));
