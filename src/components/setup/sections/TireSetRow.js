import { useState } from 'react';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme';
import { joinParts } from '../../../utils/format';
import { Button, Card, Icon, Row, Sheet, Text } from '../../common';
import { FieldGrid } from '../fields/FieldGrid';
import { SheetEditorProvider, useFieldValue, useSheetEditor } from '../SheetEditorContext';

const ROW_STYLE = { minHeight: MIN_TOUCH_SIZE, paddingVertical: SPACING.md };

function TireSetName() {
  const name = joinParts(useFieldValue('tires.compound'), useFieldValue('tires.setId'));
  return (
    <Text variant="bodyStrong" align="right" numberOfLines={1} style={{ flex: 1 }}>
      {name || 'Not set'}
    </Text>
  );
}

/** One row for the compound and the set, which leaves the first screen to the pressures. */
export function TireSetRow({ fields }) {
  const editor = useSheetEditor();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <Card style={ROW_STYLE} onPress={() => setIsOpen(true)}>
        <Row>
          <Text variant="secondary" color="textMuted">
            Compound · set
          </Text>
          <TireSetName />
          <Icon name="chevron-forward" size={18} />
        </Row>
      </Card>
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
