import { formatBuildSpec } from '../../utils/scheduleFormat';
import { CarNumber, CheckRow, Column, ListGroup, SelectField } from '../common';
import { useDriverOptions } from './useDriverOptions';

/** Picks among `cars` and gives each a driver. `value` is `[{ carId, driverMemberId }]`. */
export function EntriesField({ cars, value: entries, onChange }) {
  const driverOptions = useDriverOptions();

  function setEntry(carId, entry) {
    const otherEntries = entries.filter((other) => other.carId !== carId);
    onChange(entry ? [...otherEntries, { carId, ...entry }] : otherEntries);
  }

  return (
    <ListGroup>
      {cars.map((car) => {
        const entry = entries.find(({ carId }) => carId === car.id);
        return (
          <Column key={car.id} style={entry && { paddingBottom: 14 }}>
            <CheckRow
              title={car.name}
              subtitle={formatBuildSpec(car)}
              trailing={<CarNumber number={car.number} />}
              isChecked={Boolean(entry)}
              onChange={(isChecked) => setEntry(car.id, isChecked && { driverMemberId: null })}
            />
            {entry && (
              <SelectField
                label={`Driver of No. ${car.number}`}
                options={driverOptions}
                value={entry.driverMemberId}
                onChange={(driverMemberId) => setEntry(car.id, { driverMemberId })}
              />
            )}
          </Column>
        );
      })}
    </ListGroup>
  );
}
