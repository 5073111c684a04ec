import { useNavigation } from '@react-navigation/native';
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
import { NoteSheet } from '../debrief/NoteSheet';
import { AssignmentSheet } from './AssignmentSheet';
import { useDeleteSessions } from './useDeleteSessions';

function SessionSheet({ kind, session, name, onClose }) {
  if (kind === 'note') {
    return <NoteSheet sessionId={session.id} onClose={onClose} />;
  }
  if (kind === 'actionItems') {
    return (
      <Sheet isOpen title={name} onClose={onClose}>
        <ActionItemList sessionId={session.id} />
      </Sheet>
    );
  }
  return <AssignmentSheet kind={kind} session={session} onClose={onClose} />;
}

/** Returns `[openMenu(session), sheetElement]` for one car's run. Render the element. */
export function useSessionMenu() {
  const navigation = useNavigation();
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
      { label: 'Add a note', icon: 'chatbubble-ellipses-outline', onPress: showSheet('note') },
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
      {
        label: 'Video and clips',
        icon: 'videocam-outline',
        onPress: () =>
          navigation.navigate('SessionAnalysis', { sessionId: session.id, tab: 'video' }),
      },
      (canSchedule || (isAddedRun && session.createdBy === member.id)) && {
        label: 'Delete run',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => requestDeletion(name, [session]),
      },
    ]);
  }

  return [openMenu, openSheet && <SessionSheet {...openSheet} onClose={() => setOpenSheet()} />];
}
