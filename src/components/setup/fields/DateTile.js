import { View } from 'react-native';
import { createUseStyles, SPACING } from '../../../theme';
import { DateTimeField, IconButton, Row } from '../../common';
import { useSheetEditor } from '../SheetEditorContext';
import { useTileStyles } from './FieldTile';
import { useTileField } from './useTileField';

export function DateTile({ field }) {
  const styles = useStyles();
  const tileStyles = useTileStyles();
  const { isEditable } = useSheetEditor();
  const { value, editValue, tileProps } = useTileField(field, null);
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
  dateTile: { padding: SPACING.md },
  clearDate: { marginTop: 25, marginRight: -SPACING.sm },
}));
