import {
  calculatePressureRiseBar,
  calculateTreadTemperatures,
  formatFieldNumber,
  getCatalogField,
  listLeafPaths,
} from '@outlap/domain/setup';
import { getUnit, toDisplayValue } from '@outlap/domain/units';
import { createContext, useContext } from 'react';
import { useUnits } from '../../../hooks/useUnits';
import { createUseStyles, MIN_TOUCH_SIZE, SPACING } from '../../../theme';
import { formatSigned } from '../../../utils/format';
import { Column, Input, Row, Text } from '../../common';
import { PositionGrid } from '../fields/FieldGrid';
import { ValidationMessage } from '../fields/FieldTile';
import { NumberTile } from '../fields/NumberTile';
import { useChangeText } from '../fields/useChangeText';
import { useLastReadings } from '../fields/useLastReadings';
import { useNumberField } from '../fields/useNumberField';
import { useDerivedValue } from '../SheetEditorContext';
import { isTreadField, TreadRow } from './TreadRow';

const COLD_PRESSURE = getCatalogField('tires.coldPressure.fl');
const HOT_PRESSURE = getCatalogField('tires.hotPressure.fl');
const HOT_TARGET = getCatalogField('tires.targetHotPressure.fl');

const VisibleFieldsContext = createContext([]);

function HotPressureRow({ position, getLastValue }) {
  const styles = useStyles();
  const units = useUnits();
  const { path, validation, inputProps } = useNumberField({ field: HOT_PRESSURE, position });
  const lastValue = getLastValue(path);
  return (
    <>
      <Row style={styles.hotRow}>
        <Text color="textMuted">Hot</Text>
        <Input
          {...inputProps}
          {...(lastValue !== null && {
            placeholder: `last ${formatFieldNumber(HOT_PRESSURE, lastValue, units)}`,
          })}
          style={[styles.hotInput, inputProps.value === '' && styles.emptyHotInput]}
        />
      </Row>
      <ValidationMessage validation={validation} />
    </>
  );
}

function TireSummary({ position }) {
  const units = useUnits();
  const styles = useStyles();
  const { riseBar, tread } = useDerivedValue((getValue) => ({
    riseBar: calculatePressureRiseBar(getValue, position),
    tread: calculateTreadTemperatures(getValue, position),
  }));
  const formatDifference = (value, quantity) =>
    formatSigned(toDisplayValue(value, quantity, units), getUnit(quantity, units).digitCount);
  const rows = [
    riseBar !== null && ['Rise', formatDifference(riseBar, 'pressure')],
    tread && ['In − out', `${formatDifference(tread.spread, 'temperatureDifference')}°`],
    typeof tread?.centerOffset === 'number' && [
      'Center',
      `${formatDifference(tread.centerOffset, 'temperatureDifference')}°`,
    ],
  ].filter(Boolean);

  return (
    rows.length > 0 && (
      <Column style={styles.summary}>
        {rows.map(([label, text]) => (
          <Row key={label} accessible justify="space-between">
            <Text variant="secondary" color="textMuted">
              {label}
            </Text>
            <Text variant="secondaryStrong">{text}</Text>
          </Row>
        ))}
      </Column>
    )
  );
}

function TireTile({ position, ...props }) {
  const fields = useContext(VisibleFieldsContext);
  const { getLastValue } = useLastReadings(fields);
  const treadFields = fields.filter(isTreadField);
  const isChanged = Boolean(useChangeText(COLD_PRESSURE, position));
  const readingProps = { position, getLastValue };
  return (
    <NumberTile position={position} {...props}>
      {fields.includes(HOT_PRESSURE) && <HotPressureRow {...readingProps} />}
      {treadFields.length > 0 && (
        <TreadRow fields={treadFields} isTileChanged={isChanged} {...readingProps} />
      )}
      <TireSummary position={position} />
    </NumberTile>
  );
}

function LastReadingsCaption({ fields }) {
  const { getLastValue, sourceText } = useLastReadings(fields);
  const isShown = useDerivedValue((getValue) =>
    fields
      .flatMap(listLeafPaths)
      .some((path) => getValue(path) === null && getLastValue(path) !== null),
  );
  return (
    isShown && (
      <Text variant="secondary" color="textMuted">
        Gray values were last measured in {sourceText}.
      </Text>
    )
  );
}

/** One card per tire: the cold pressure, and the readings among `fields` from after the run. */
export function TireCards({ fields }) {
  const units = useUnits();
  const targetText = useDerivedValue((getValue) => {
    const targets = listLeafPaths(HOT_TARGET)
      .map(getValue)
      .filter((target) => target !== null)
      .map((target) => formatFieldNumber(HOT_TARGET, target, units));
    return [...new Set(targets)].join(' / ');
  });
  return (
    <VisibleFieldsContext value={fields}>
      <PositionGrid
        field={COLD_PRESSURE}
        hint={targetText && `Hot target ${targetText}`}
        Tile={TireTile}
      />
      <LastReadingsCaption fields={fields} />
    </VisibleFieldsContext>
  );
}

const useStyles = createUseStyles(() => ({
  hotRow: { marginVertical: -6, paddingHorizontal: SPACING.xs },
  hotInput: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    textAlign: 'right',
    fontSize: 16,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
  },
  emptyHotInput: { fontSize: 14, fontWeight: '400' },
  summary: { paddingHorizontal: SPACING.xs },
}));
