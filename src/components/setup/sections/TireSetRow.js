import { getCatalogField } from '@outlap/domain/setup';
import { useState } from 'react';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme';
import { joinParts } from '../../../utils/format';
import { Button, Card, Column, Icon, Row, Sheet, Text } from '../../common';
import { FieldGrid } from '../fields/FieldGrid';
import { useTileStyles } from '../fields/FieldTile';
import { useChangeText } from '../fields/useChangeText';
import { SheetEditorProvider, useFieldValue, useSheetEditor } from '../SheetEditorContext';

const COMPOUND = getCatalogField('tires.compound');
const SET_ID = getCatalogField('tires.setId');
const ROW_STYLE = { minHeight: MIN_TOUCH_SIZE, paddingVertical: SPACING.md };

function TireSetCard({ hasSetId, onPress }) {
  const tileStyles = useTileStyles();
  const name = joinParts(useFieldValue(COMPOUND.path), useFieldValue(SET_ID.path));
  const changeText = useChangeText(COMPOUND, null);
  return (
    <Card style={[ROW_STYLE, changeText && tileStyles.changedTile]} onPress={onPress}>
      <Row>
        <Text variant="secondary" color="textMuted">
          {joinParts('Compound', hasSetId && 'set')}
        </Text>
        <Column isFlexible>
          <Text variant="bodyStrong" align="right" numberOfLines={1}>
            {name || 'Not set'}
          </Text>
          {changeText && (
            <Text variant="caption" color="warning" align="right" numberOfLines={1}>
              {changeText}
            </Text>
          )}
        </Column>
        <Icon name="chevron-forward" size={18} />
      </Row>
    </Card>
  );
}

/** One row for the compound and the set, which leaves the first screen to the pressures. */
export function TireSetRow({ fields }) {
  const editor = useSheetEditor();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <TireSetCard hasSetId={fields.includes(SET_ID)} onPress={() => setIsOpen(true)} />
      <Sheet
        title="Tire set"
        isOpen={isOpen}
        onClose={closeSheet}
        footer={<Button isFlexible label="Done" onPress={closeSheet} />}
      >
        <SheetEditorProvider {...editor}>
          <FieldGrid fields={fields} />
        </SheetEditorProvider>
      </Sheet>
    </>
  );
}
