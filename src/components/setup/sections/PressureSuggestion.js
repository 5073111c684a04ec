import {
  formatFieldNumber,
  getCatalogField,
  listLeafPaths,
  parseFieldNumber,
  POSITION_LABELS,
  snapToKnownValue,
} from '@outlap/domain/setup';
import { formatQuantity, getUnit } from '@outlap/domain/units';
import { useStore } from 'react-redux';
import { useUnits } from '../../../hooks/useUnits';
import { selectKnownValues } from '../../../store/selectors/sheetDrafts';
import { selectPressureSuggestion } from '../../../store/selectors/sheetHints';
import { RADII, SPACING, useTheme } from '../../../theme';
import { Button, Column, Icon, Notice, Row, Text } from '../../common';
import { useLastReadings } from '../fields/useLastReadings';
import { useDerivedValue, useSheetEditor } from '../SheetEditorContext';

const COLD_PRESSURE = getCatalogField('tires.coldPressure.fl');
const HOT_PRESSURE = getCatalogField('tires.hotPressure.fl');
const HOT_TARGET = getCatalogField('tires.targetHotPressure.fl');

const isFieldEmpty = (field, getValue) =>
  listLeafPaths(field).every((path) => getValue(path) === null);

function describeReference({ runName, fillDifferenceCelsius: difference }, units) {
  if (difference === null) {
    return `From ${runName}, assuming the same temperature.`;
  }
  const amount = formatQuantity(Math.abs(difference), 'temperatureDifference', units);
  return parseFloat(amount) === 0
    ? `From ${runName}, at the same temperature.`
    : `${amount} ${difference > 0 ? 'warmer' : 'colder'} than in ${runName}.`;
}

function SuggestionCard({ suggestion }) {
  const store = useStore();
  const units = useUnits();
  const { colors } = useTheme();
  const { sheetId, editFields } = useSheetEditor();
  const pressures = suggestion.pressures.map(({ wheelPosition, coldBar }) => ({
    path: `${COLD_PRESSURE.path}.${wheelPosition}`,
    label: POSITION_LABELS[wheelPosition],
    text: formatQuantity(coldBar, 'pressure', units).split(' ')[0],
  }));
  const isApplied = useDerivedValue((getValue) =>
    pressures.every(
      ({ path, text }) =>
        getValue(path) !== null && formatFieldNumber(COLD_PRESSURE, getValue(path), units) === text,
    ),
  );

  function applyPressures() {
    const edits = pressures.map(({ path, text }) => {
      const knownValues = selectKnownValues(store.getState(), sheetId, path);
      const value = parseFieldNumber(COLD_PRESSURE, text, units);
      return { path, newValue: snapToKnownValue(COLD_PRESSURE, value, knownValues, units) };
    });
    editFields(edits);
  }

  const style = {
    padding: SPACING.md,
    borderRadius: RADII.input,
    backgroundColor: colors.primaryTint,
  };
  return (
    <Row align="flex-start" style={style}>
      <Icon
        name={isApplied ? 'checkmark-circle-outline' : 'bulb-outline'}
        size={18}
        color="primary"
      />
      <Column isFlexible accessible gap="xs">
        <Text variant="secondary" color="primary">
          {describeReference(suggestion, units)}{' '}
          {isApplied ? 'These should reach the hot target:' : 'For the hot target, start at:'}
        </Text>
        <Text variant="secondaryStrong" color="primary">
          {pressures.map(({ label, text }) => `${label}\u00a0${text}`).join('  ')}
          {`\u00a0${getUnit('pressure', units).symbol}`}
        </Text>
      </Column>
      {!isApplied && (
        <Button
          isCompact
          label="Use"
          accessibilityLabel="Use the suggested cold pressures"
          style={{ alignSelf: 'center' }}
          onPress={applyPressures}
        />
      )}
    </Row>
  );
}

/** Cold pressures that reach the hot targets. It is hidden once the run has its own readings. */
export function PressureSuggestion() {
  const { sheetId } = useSheetEditor();
  const { sourceText } = useLastReadings([HOT_PRESSURE]);
  const isBeforeRun = useDerivedValue((getValue) => isFieldEmpty(HOT_PRESSURE, getValue));
  const isTargetMissing = useDerivedValue((getValue) => isFieldEmpty(HOT_TARGET, getValue));
  const suggestion = useDerivedValue((getValue, state) =>
    isBeforeRun ? selectPressureSuggestion(state, sheetId, getValue) : null,
  );

  if (isBeforeRun && isTargetMissing && sourceText) {
    return (
      <Notice
        icon="bulb-outline"
        message="Enter a hot target below to get the cold pressures that reach it."
      />
    );
  }
  return suggestion && <SuggestionCard suggestion={suggestion} />;
}
