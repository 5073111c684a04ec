import { useState } from 'react';
import { useSelector } from 'react-redux';
import { getSessionName } from '../../config/labels';
import { useDialogs } from '../../hooks/useDialogs';
import { usePermission, useSignedInMember } from '../../hooks/useMember';
import { selectSortedCars } from '../../store/selectors/timetable';
import { joinParts } from '../../utils/format';
import { formatCarLabel } from '../../utils/scheduleFormat';
import { Sheet } from '../common';
import { ActionItemList } from '../debrief/ActionItemList';
import { AssignmentSheet } from './AssignmentSheet';
import { useDeleteSessions } from './useDeleteSessions';

/** Returns `[openMenu(session), sheetElement]` for one car's run. Render the element. */
export function useSessionMenu() {
  const { showMenu } = useDialogs();
  const member = useSignedInMember();
  const canSchedule = usePermission('schedule:write');
  const cars = useSelector(selectSortedCars);
  const requestDeletion = useDeleteSessions();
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
      {
        label: 'Jobs before this run',
        icon: 'construct-outline',
        onPress: showSheet('actionItems'),
      },
      (canSchedule || (isAddedRun && session.createdBy === member.id)) && {
        label: 'Delete run',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => requestDeletion(name, [session]),
      },
    ]);
  }

  const closeSheet = () => setOpenSheet();
  const sheetElement =
    openSheet?.kind === 'actionItems' ? (
      <Sheet isOpen title={openSheet.name} onClose={closeSheet}>
        <ActionItemList sessionId={openSheet.session.id} />
      </Sheet>
    ) : (
      openSheet && <AssignmentSheet {...openSheet} onClose={closeSheet} />
    );
  return [openMenu, sheetElement];
}
