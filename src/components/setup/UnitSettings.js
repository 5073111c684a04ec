import { getUnit, UNIT_PREFERENCES } from '@outlap/domain/units';
import { useDispatch } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { useUnits } from '../../hooks/useUnits';
import { savePreferences } from '../../store/thunks/preferences';
import { SPACING } from '../../theme';
import { ChipGroup, Column, ListGroup, ListRow, SegmentedControl } from '../common';

const PREFERENCE_LABELS = {
  pressure: 'Pressure',
  length: 'Length',
  mass: 'Weight',
  temperature: 'Temperature',
  speed: 'Speed',
  springRate: 'Spring rate',
  torque: 'Torque',
  volume: 'Fuel',
};

// A system's value is its index among each preference's values.
const SYSTEM_OPTIONS = [
  { value: 0, label: 'Metric' },
  { value: 1, label: 'US' },
];
const PREFERENCES = Object.entries(UNIT_PREFERENCES);

const getSystemUnits = (index) =>
  Object.fromEntries(PREFERENCES.map(([preference, values]) => [preference, values[index]]));

/** A card with one row per quantity. The choices belong to this phone and change no record. */
export function UnitSettings() {
  const dispatch = useDispatch();
  const units = useUnits();
  const [saveUnits] = useAction((changedUnits) =>
    dispatch(savePreferences({ units: { ...units, ...changedUnits } })),
  );
  const chosenUnits = { ...getSystemUnits(0), ...units };
  const system = SYSTEM_OPTIONS.find(({ value: index }) =>
    PREFERENCES.every(([preference, values]) => chosenUnits[preference] === values[index]),
  );

  return (
    <ListGroup>
      <Column style={{ paddingVertical: SPACING.md }}>
        <SegmentedControl
          label="All units"
          options={SYSTEM_OPTIONS}
          value={system?.value}
          onChange={(index) => saveUnits(getSystemUnits(index))}
        />
      </Column>
      {PREFERENCES.map(([preference, values]) => (
        <ListRow
          key={preference}
          title={PREFERENCE_LABELS[preference]}
          trailing={
            <ChipGroup
              label={PREFERENCE_LABELS[preference]}
              options={values.map((value) => ({
                value,
                label: getUnit(preference, { [preference]: value }).symbol,
              }))}
              value={chosenUnits[preference]}
              onChange={(value) => saveUnits({ [preference]: value })}
            />
          }
        />
      ))}
    </ListGroup>
  );
}
