import {
  calculatePressureRiseBar,
  calculateTreadTemperatures,
  formatFieldNumber,
  getCatalogField,
  POSITIONS_BY_SCOPE,
} from '@outlap/domain/setup';
import { getUnit, toDisplayValue } from '@outlap/domain/units';
import { createContext, useContext } from 'react';
import { View } from 'react-native';
import { useUnits } from '../../../hooks/useUnits';
import { createUseStyles, MIN_TOUCH_SIZE, RADII, SPACING, useTheme } from '../../../theme';
import { TREAD_COLORS } from '../../../theme/setupColors';
import { formatSigned } from '../../../utils/format';
import { Column, Icon, Input, Row, Text } from '../../common';
import { PositionGrid } from '../fields/FieldGrid';
import { FieldProblem } from '../fields/FieldTile';
import { NumberTile } from '../fields/NumberTile';
import { useNumberField } from '../fields/useNumberField';
import { useDerivedValue } from '../SheetEditorContext';

const WHEELS = POSITIONS_BY_SCOPE.wheel;
const COLD_PRESSURE = getCatalogField('tires.coldPressure.fl');
const HOT_PRESSURE = getCatalogField('tires.hotPressure.fl');
const TREAD_PLACEHOLDERS = {
  'tires.innerTemperature': 'In',
  'tires.middleTemperature': 'Mid',
  'tires.outerTemperature': 'Out',
};
// The upper ends of the first four TREAD_COLORS, in °C.
const TREAD_COLOR_LIMITS = [65, 78, 86, 94];

const VisibleFieldsContext = createContext([]);

function HotPressureRow({ position }) {
  const styles = useStyles();
  const { problem, inputProps } = useNumberField({ field: HOT_PRESSURE, position });
  return (
    <>
      <Row style={styles.hotRow}>
        <Text color="textMuted">Hot</Text>
        <Input
          {...inputProps}
          style={[styles.reading, styles.hotInput, inputProps.value === '' && styles.emptyHot]}
        />
      </Row>
      <FieldProblem problem={problem} />
    </>
  );
}

function TreadInput({ field, position, nextPath }) {
  const styles = useStyles();
  const { scheme, colors } = useTheme();
  const { value, problem, inputProps } = useNumberField({ field, position, nextPath });
  const colorIndex = TREAD_COLOR_LIMITS.filter((limit) => value > limit).length;
  const backgroundColor = value === null ? colors.fill : TREAD_COLORS[scheme][colorIndex];
  return (
    <View style={styles.tread}>
      <Input
        {...inputProps}
        placeholder={TREAD_PLACEHOLDERS[field.path]}
        accessibilityHint={problem?.message}
        maxFontSizeMultiplier={1.2}
        style={[
          styles.reading,
          styles.treadInput,
          value === null && styles.emptyTread,
          { backgroundColor, borderColor: problem ? colors[problem.tone] : backgroundColor },
        ]}
      />
      {problem && (
        <Icon name="alert-circle" size={13} color={problem.tone} style={styles.treadProblem} />
      )}
    </View>
  );
}

/** The inner edge faces the car's center. Next moves across a tire, as a pyrometer does. */
function TreadRow({ fields, position }) {
  const paths = WHEELS.flatMap((wheel) => fields.map((field) => `${field.path}.${wheel}`));
  return (
    <Row gap="xs" style={position.endsWith('l') && { flexDirection: 'row-reverse' }}>
      {fields.map((field) => (
        <TreadInput
          key={field.path}
          field={field}
          position={position}
          nextPath={paths[paths.indexOf(`${field.path}.${position}`) + 1]}
        />
      ))}
    </Row>
  );
}

function TireSummary({ position }) {
  const units = useUnits();
  const styles = useStyles();
  const { riseBar, tread } = useDerivedValue((getValue) => ({
    riseBar: calculatePressureRiseBar(getValue, position),
    tread: calculateTreadTemperatures(getValue, position),
  }));
  const format = (value, quantity) =>
    formatSigned(toDisplayValue(value, quantity, units), getUnit(quantity, units).digitCount);
  const rows = [
    riseBar !== null && ['Rise', format(riseBar, 'pressure')],
    tread && ['In − out', `${format(tread.spread, 'temperatureDifference')}°`],
    typeof tread?.centerOffset === 'number' && [
      'Center',
      `${format(tread.centerOffset, 'temperatureDifference')}°`,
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
  const treadFields = fields.filter((field) => field.path in TREAD_PLACEHOLDERS);
  return (
    <NumberTile position={position} {...props}>
      {fields.includes(HOT_PRESSURE) && <HotPressureRow position={position} />}
      {treadFields.length > 0 && <TreadRow fields={treadFields} position={position} />}
      <TireSummary position={position} />
    </NumberTile>
  );
}

/** One card per tire: the cold pressure, and the readings among `fields` from after the run. */
export function TireCards({ fields }) {
  const units = useUnits();
  const targetText = useDerivedValue((getValue) => {
    const targets = WHEELS.map((wheel) => getValue(`tires.targetHotPressure.${wheel}`))
      .filter((target) => target !== null)
      .map((target) => formatFieldNumber(HOT_PRESSURE, target, units));
    return [...new Set(targets)].join(' / ');
  });
  return (
    <VisibleFieldsContext value={fields}>
      <PositionGrid
        field={COLD_PRESSURE}
        hint={targetText && `Hot target ${targetText}`}
        Tile={TireTile}
      />
    </VisibleFieldsContext>
  );
}

const useStyles = createUseStyles(() => ({
  reading: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
  },
  hotRow: { marginVertical: -6, paddingHorizontal: SPACING.xs },
  hotInput: { fontSize: 16, textAlign: 'right' },
  emptyHot: { fontSize: 15, fontWeight: '400' },
  tread: { flex: 1, flexDirection: 'row' },
  treadProblem: { position: 'absolute', top: 2, right: 2 },
  treadInput: { fontSize: 15, textAlign: 'center', borderWidth: 2, borderRadius: RADII.small },
  emptyTread: { fontSize: 12, fontWeight: '500' },
  summary: { paddingHorizontal: SPACING.xs },
}));
