import { getSessionStatus, getTrackDate } from '@outlap/domain/schedule';
import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useSelector } from 'react-redux';
import { getSessionName } from '../../config/labels';
import { useDialogs } from '../../hooks/useDialogs';
import { usePermission } from '../../hooks/useMember';
import { selectSortedCars } from '../../store/selectors/timetable';
import { formatCarLabel } from '../../utils/scheduleFormat';
import { EmptyState } from '../common';
import { ActionItemList } from '../debrief/ActionItemList';
import { SlotCard } from './SlotCard';
import { useRemoveSessions, useSessionMenu } from './useSessionMenu';

/** Returns each car's first session that has not started. */
function listNextCarSessions(slots, now) {
  const sessions = slots
    .flatMap((slot) => slot.sessions)
    .filter((session) => session.carId && getSessionStatus(session, now) === 'upcoming');
  return sessions.filter(
    (session) => session === sessions.find(({ carId }) => carId === session.carId),
  );
}

/** The slots of one `date`, with each car's jobs below its next session. `slots` are the event's. */
export function DayTimetable({ event, slots, date, now, onAddSession, onDelay }) {
  const navigation = useNavigation();
  const { showMenu } = useDialogs();
  const canSchedule = usePermission('schedule:write');
  const cars = useSelector(selectSortedCars);
  const removeSessions = useRemoveSessions();
  const [openSessionMenu, sessionSheet] = useSessionMenu();

  const daySlots = slots.filter((slot) => getTrackDate(slot.gridTime, event.timezone) === date);
  const nextSlot = slots.find((slot) => getSessionStatus(slot, now) === 'upcoming');
  const nextCarSessions = listNextCarSessions(slots, now);
  const getCarLabel = (session) =>
    nextCarSessions.length > 1 && formatCarLabel(cars.find(({ id }) => id === session.carId));

  const openSlotMenu = (slot) =>
    showMenu(getSessionName(slot), [
      {
        label: 'Edit session',
        subtitle: 'Time, length, name and cars',
        icon: 'pencil-outline',
        onPress: () =>
          navigation.navigate('SessionForm', { eventId: event.id, sessionId: slot.sessions[0].id }),
      },
      {
        label: 'Delay from here',
        subtitle: 'This and the rest of the day',
        icon: 'time-outline',
        onPress: () => onDelay(slot),
      },
      {
        label: 'Delete session',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => removeSessions(getSessionName(slot), slot.sessions),
      },
    ]);

  if (daySlots.length === 0) {
    return (
      <EmptyState
        icon="stopwatch-outline"
        title="No sessions on this day"
        message={
          canSchedule
            ? 'Add each practice, qualifying and race with its grid time.'
            : 'They appear here once an admin adds them.'
        }
        action={canSchedule && { label: 'Add session', onPress: onAddSession }}
      />
    );
  }

  return (
    <>
      {daySlots.map((slot) => (
        <Fragment key={slot.sessions[0].id}>
          <SlotCard
            slot={slot}
            timezone={event.timezone}
            now={now}
            isNext={slot === nextSlot}
            onOpenSlotMenu={canSchedule && (() => openSlotMenu(slot))}
            onOpenSessionMenu={openSessionMenu}
          />
          {slot.sessions.map((session) => {
            const isNext = nextCarSessions.includes(session);
            // A run added to a slot that has started is still being prepared.
            const isPrepared = session.runNumber > 1 && getSessionStatus(slot, now) === 'running';
            return (
              (isNext || isPrepared) && (
                <ActionItemList
                  key={session.id}
                  sessionId={session.id}
                  labelSuffix={getCarLabel(session)}
                  isHiddenWhenEmpty={!isNext}
                />
              )
            );
          })}
        </Fragment>
      ))}
      {sessionSheet}
    </>
  );
}
