import { useState } from 'react';
import { SPACING } from '../../../theme';
import { formatDateTime } from '../../../utils/format';
import { Icon, Text, Touchable } from '../../common';
import { useSheetEditor } from '../SheetEditorContext';
import { FieldTile } from './FieldTile';
import { TimestampSheet } from './TimestampSheet';
import { useTileField } from './useTileField';

export function TimestampTile({ field }) {
  const { isEditable, timezone } = useSheetEditor();
  const { value, tileProps, controlStyle } = useTileField(field, null);
  const [isOpen, setIsOpen] = useState(false);
  const text = value && formatDateTime(value, timezone);

  return (
    <FieldTile {...tileProps}>
      <Touchable
        label={`${field.label}: ${text ?? 'not set'}`}
        disabled={!isEditable}
        style={[controlStyle, { paddingHorizontal: SPACING.md }]}
        onPress={() => setIsOpen(true)}
      >
        <Text
          variant={text ? 'bodyStrong' : 'body'}
          color={text ? 'text' : 'textMuted'}
          style={{ flex: 1 }}
        >
          {text ?? (isEditable ? 'Set' : '–')}
        </Text>
        <Icon name="time-outline" size={18} color="textMuted" />
      </Touchable>
      {isOpen && (
        <TimestampSheet field={field} initialTime={value} onClose={() => setIsOpen(false)} />
      )}
    </FieldTile>
  );
}
