import {
  formatFieldNumber,
  getFieldSymbol,
  getLeafPath,
  POSITIONS_BY_SCOPE,
} from '@outlap/domain/setup';
import { View } from 'react-native';
import { useUnits } from '../../../hooks/useUnits';
import { createUseStyles, MIN_TOUCH_SIZE, RADII, useTheme } from '../../../theme';
import { TREAD_COLORS } from '../../../theme/setupColors';
import { Icon, Input, Row, Text } from '../../common';
import { useNumberField } from '../fields/useNumberField';

const PLACEHOLDERS = {
  'tires.innerTemperature': 'In',
  'tires.middleTemperature': 'Mid',
  'tires.outerTemperature': 'Out',
};
// The upper ends of the first four TREAD_COLORS, in °C.
const COLOR_LIMITS_CELSIUS = [65, 78, 86, 94];
// The inputs touch each other, which keeps each 44 points wide. Only their backgrounds are inset.
const BACKGROUND_INSET = 2;

export const isTreadField = (field) => field.path in PLACEHOLDERS;

/** While it is empty, it shows the edge's name, and `lastValue` or else the unit. */
function TreadInput({ field, position, nextPath, lastValue, isTileChanged }) {
  const styles = useStyles();
  const units = useUnits();
  const { scheme, colors } = useTheme();
  const { value, validation, inputProps } = useNumberField({ field, position, nextPath });
  const colorIndex = COLOR_LIMITS_CELSIUS.filter((limit) => value > limit).length;
  const emptyColor = isTileChanged ? colors.card : colors.fill;
  const backgroundColor = value === null ? emptyColor : TREAD_COLORS[scheme][colorIndex];
  const borderColor = validation ? colors[validation.tone] : backgroundColor;
  const lastText = lastValue !== null && formatFieldNumber(field, lastValue, units);

  return (
    <View style={styles.cell}>
      <View aria-hidden style={[styles.background, { backgroundColor, borderColor }]}>
        {inputProps.value === '' && (
          <Text
            variant="caption"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={styles.placeholder}
          >
            {PLACEHOLDERS[field.path]}
            {'\n'}
            {lastText ? `(${lastText})` : getFieldSymbol(field, units)}
          </Text>
        )}
      </View>
      <Input
        {...inputProps}
        placeholder={undefined}
        accessibilityHint={validation?.message ?? (lastText ? `Last ${lastText}` : undefined)}
        maxFontSizeMultiplier={1.2}
        style={styles.input}
      />
      {validation && (
        <Icon name="alert-circle" size={13} color={validation.tone} style={styles.errorIcon} />
      )}
    </View>
  );
}

/** The inner edge faces the car's center. Next moves across a tire, as a pyrometer does. */
export function TreadRow({ fields, position, getLastValue, isTileChanged }) {
  const styles = useStyles();
  const paths = POSITIONS_BY_SCOPE.wheel.flatMap((wheelPosition) =>
    fields.map((field) => getLeafPath(field, wheelPosition)),
  );
  return (
    <Row style={[styles.row, position.endsWith('l') && styles.leftRow]}>
      {fields.map((field) => {
        const path = getLeafPath(field, position);
        return (
          <TreadInput
            key={path}
            field={field}
            position={position}
            nextPath={paths[paths.indexOf(path) + 1]}
            lastValue={getLastValue(path)}
            isTileChanged={isTileChanged}
          />
        );
      })}
    </Row>
  );
}

const useStyles = createUseStyles(() => ({
  row: { gap: 0, marginHorizontal: -BACKGROUND_INSET },
  leftRow: { flexDirection: 'row-reverse' },
  cell: { flex: 1, flexDirection: 'row' },
  background: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: BACKGROUND_INSET,
    right: BACKGROUND_INSET,
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADII.small,
  },
  placeholder: { fontWeight: '400' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    position: 'relative',
    textAlign: 'center',
    fontSize: 15,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
  },
  errorIcon: { position: 'absolute', top: 2, right: 4, pointerEvents: 'none' },
}));
