import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { getSessionName } from '../../config/labels';
import { useAction } from '../../hooks/useAction';
import { useDialogs } from '../../hooks/useDialogs';
import { usePermission, useSignedInMember } from '../../hooks/useMember';
import { selectSortedCars } from '../../store/selectors/timetable';
import { updateRecord } from '../../store/thunks/edits';
import { addRun, deleteSessions } from '../../store/thunks/schedule';
import { joinParts } from '../../utils/format';
import { formatBuildSpec, formatCarLabel } from '../../utils/scheduleFormat';
import { CarNumber, SelectSheet, Sheet } from '../common';
import { ActionItemList } from '../debrief/ActionItemList';
import { useDriverOptions } from './useDriverOptions';

/** Returns `removeSessions(name, sessions)`, which asks first. */
export function useRemoveSessions() {
  const dispatch = useDispatch();
  const { askConfirmation } = useDialogs();
  const [removeSessions] = useAction(async (name, sessions) => {
    const isConfirmed = await askConfirmation({
      title: `Delete ${name}?`,
      message: 'Its setup sheets, data, debriefs and jobs are deleted with it, for the whole team.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(deleteSessions(sessions));
    }
  });
  return removeSessions;
}

function AssignmentSheet({ kind, session, onClose }) {
  const dispatch = useDispatch();
  const [save] = useAction(dispatch);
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
    value !== session[field] && save(updateRecord('session', session.id, { [field]: value }));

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
      onChange: (driverMemberId) => save(addRun(session, driverMemberId)),
    },
  };
  return <SelectSheet isOpen onClose={onClose} {...propsByKind[kind]} />;
}

/** Returns `[openMenu(session), sheetElement]` for one car's run. Render the element. */
export function useSessionMenu() {
  const { showMenu } = useDialogs();
  const member = useSignedInMember();
  const canSchedule = usePermission('schedule:write');
  const cars = useSelector(selectSortedCars);
  const removeSessions = useRemoveSessions();
  const [openSheet, setOpenSheet] = useState();

  function openMenu(session) {
    const isAddedRun = Boolean(session.sourceSessionId);
    const car = cars.find(({ id }) => id === session.carId);
    const name = joinParts(getSessionName(session), formatCarLabel(car));
    const showSheet = (kind) => () => setOpenSheet({ kind, session, name });
    showMenu(name, [
      (canSchedule || isAddedRun) && {
        label: 'Assign driver',
        icon: 'person-outline',
        onPress: showSheet('driver'),
      },
      canSchedule && { label: 'Assign car', icon: 'car-sport-outline', onPress: showSheet('car') },
      {
        label: 'Add run',
        subtitle: 'For a second setup or driver',
        icon: 'repeat-outline',
        onPress: showSheet('run'),
      },
      { label: 'Jobs before this run', icon: 'construct-outline', onPress: showSheet('jobs') },
      (canSchedule || (isAddedRun && session.createdBy === member.id)) && {
        label: 'Delete run',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => removeSessions(name, [session]),
      },
    ]);
  }

  const closeSheet = () => setOpenSheet();
  const sheetElement =
    openSheet?.kind === 'jobs' ? (
      <Sheet isOpen title={openSheet.name} onClose={closeSheet}>
        <ActionItemList sessionId={openSheet.session.id} />
      </Sheet>
    ) : (
      openSheet && <AssignmentSheet {...openSheet} onClose={closeSheet} />
    );
  return [openMenu, sheetElement];
}
