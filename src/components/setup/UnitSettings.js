import { getUnit, UNIT_PREFERENCES } from '@outlap/domain/units';
import { useDispatch } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { useUnits } from '../../hooks/useUnits';
import { savePreferences } from '../../store/thunks/preferences';
import { ChipGroup, ListGroup, ListRow } from '../common';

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

/** A card with one row per quantity. The choices belong to this phone and change no record. */
export function UnitSettings() {
  const dispatch = useDispatch();
  const units = useUnits();
  const [saveUnit] = useAction((preference, value) =>
    dispatch(savePreferences({ units: { ...units, [preference]: value } })),
  );

  return (
    <ListGroup>
      {Object.entries(UNIT_PREFERENCES).map(([preference, values]) => (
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
              value={units[preference] ?? values[0]}
              onChange={(value) => saveUnit(preference, value)}
            />
          }
        />
      ))}
    </ListGroup>
  );
}
