import { getFieldSymbol, listLeafPaths, POSITIONS_BY_SCOPE } from '@outlap/domain/setup';
import { useState } from 'react';
import { useUnits } from '../../../hooks/useUnits';
import { MIN_TOUCH_SIZE } from '../../../theme';
import { joinParts } from '../../../utils/format';
import { Chip, Column, Row, Text } from '../../common';
import { useDerivedValue, useSheetEditor } from '../SheetEditorContext';
import { BooleanTile } from './BooleanTile';
import { DateTile } from './DateTile';
import { NumberTile } from './NumberTile';
import { TextTile } from './TextTile';
import { TimestampTile } from './TimestampTile';
import { useLastReadings } from './useLastReadings';

const TILES_BY_TYPE = {
  number: NumberTile,
  text: TextTile,
  notes: TextTile,
  boolean: BooleanTile,
  date: DateTile,
  dateTime: TimestampTile,
};

const isHalfWidth = (field) =>
  field.scope === 'car' && !['notes', 'date', 'dateTime'].includes(field.type);

const canShareRow = (a, b) => isHalfWidth(a) && isHalfWidth(b) && !a.gearNumber === !b.gearNumber;

const isMirrorable = (field) =>
  ['wheel', 'frontWheel'].includes(field.scope) &&
  field.type === 'number' &&
  field.copy !== 'never' &&
  !field.isMeasured;

/**
 * A per-axle or per-wheel field, laid out like the car seen from above with its front at the top.
 * `Tile` replaces the tile of the field's type, and `hint` the field's own.
 */
export function PositionGrid({ field, hint = field.hint, Tile = TILES_BY_TYPE[field.type] }) {
  const units = useUnits();
  const { isEditable } = useSheetEditor();
  const [isMirrored, setIsMirrored] = useState(false);
  const positions = POSITIONS_BY_SCOPE[field.scope];
  const rows = [positions.slice(0, 2), positions.slice(2)].filter((row) => row.length > 0);
  const symbol = getFieldSymbol(field, units);
  const { sourceText } = useLastReadings([field]);
  const hasLastValues = useDerivedValue(
    (getValue) =>
      Boolean(sourceText) && listLeafPaths(field).some((path) => getValue(path) === null),
  );
  const detail = joinParts(
    symbol === '°' ? 'degrees' : symbol,
    hint,
    hasLastValues && `Last measured in ${sourceText}`,
  );

  return (
    <Column gap="sm">
      <Row style={isMirrorable(field) && { minHeight: MIN_TOUCH_SIZE }}>
        <Column isFlexible>
          <Text role="heading" variant="cardTitle">
            {field.label}
          </Text>
          {detail ? (
            <Text variant="secondary" color="textMuted">
              {detail}
            </Text>
          ) : null}
        </Column>
        {isEditable && isMirrorable(field) && (
          <Chip
            role="checkbox"
            label="L = R"
            aria-label={`Mirror ${field.label} left and right`}
            icon={isMirrored ? 'link' : 'unlink-outline'}
            isSelected={isMirrored}
            onPress={() => setIsMirrored(!isMirrored)}
          />
        )}
      </Row>
      {rows.map((row) => (
        <Row key={row[0]} align="stretch">
          {row.map((position) => (
            <Tile key={position} field={field} position={position} isMirrored={isMirrored} />
          ))}
        </Row>
      ))}
    </Column>
  );
}

/** Pairs neighboring half-width fields, gear ratios only with each other. */
function listRows(fields) {
  const rows = [];
  for (const field of fields) {
    const lastRow = rows.at(-1);
    if (lastRow?.length === 1 && canShareRow(lastRow[0], field)) {
      lastRow.push(field);
    } else {
      rows.push([field]);
    }
  }
  return rows;
}

export function FieldGrid({ fields }) {
  return listRows(fields).map((row) =>
    row[0].scope === 'car' ? (
      <Row key={row[0].path} align="stretch">
        {row.map((field) => {
          const Tile = TILES_BY_TYPE[field.type];
          return <Tile key={field.path} field={field} position={null} />;
        })}
      </Row>
    ) : (
      <PositionGrid key={row[0].path} field={row[0]} />
    ),
  );
}
