import { useDispatch, useSelector } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { selectSortedCars } from '../../store/selectors/timetable';
import { updateRecord } from '../../store/thunks/edits';
import { addRun } from '../../store/thunks/schedule';
import { formatBuildSpec } from '../../utils/scheduleFormat';
import { CarNumber, SelectSheet } from '../common';
import { useDriverOptions } from './useDriverOptions';

/** Picks the `driver` or the `car` of `session`, or the driver of a new `run` in its slot. */
export function AssignmentSheet({ kind, session, onClose }) {
  const dispatch = useDispatch();
  const [saveEdit] = useAction(dispatch);
  const driverOptions = useDriverOptions();
  const carOptions = useSelector(selectSortedCars)
    .filter((car) => !car.isRetired)
    .map((car) => ({
      value: car.id,
      label: car.name,
      subtitle: formatBuildSpec(car),
      leading: <CarNumber number={car.number} />,
    }));
  const saveField = (field) => (value) =>
    value !== session[field] && saveEdit(updateRecord('session', session.id, { [field]: value }));

  const propsByKind = {
    driver: {
      title: 'Driver',
      options: driverOptions,
      value: session.driverMemberId,
      onChange: saveField('driverMemberId'),
    },
    car: {
      title: 'Car',
      options: carOptions,
      value: session.carId,
      emptyMessage: 'Add a car on the Cars tab first.',
      onChange: saveField('carId'),
    },
    run: {
      title: 'Who drives the next run?',
      options: driverOptions,
      onChange: (driverMemberId) => saveEdit(addRun(session, driverMemberId)),
    },
  };
  return <SelectSheet isOpen onClose={onClose} {...propsByKind[kind]} />;
}
