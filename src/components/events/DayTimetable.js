import {
  getEventStatus,
  getSessionStatus,
  getTrackDate,
  listFirstSessionPerCar,
} from '@outlap/domain/schedule';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { getSessionName } from '../../config/labels';
import { useDialogs } from '../../hooks/useDialogs';
import { usePermission } from '../../hooks/useMember';
import { selectSortedCars } from '../../store/selectors/timetable';
import { SPACING } from '../../theme';
import { formatTime } from '../../utils/format';
import { formatCarLabel } from '../../utils/scheduleFormat';
import { Column, EmptyState, ListBody, Notice } from '../common';
import { ActionItemList } from '../debrief/ActionItemList';
import { ActionItemSheet } from '../debrief/ActionItemSheet';
import { SlotCard } from './SlotCard';
import { useDeleteSessions } from './useDeleteSessions';
import { useSessionMenu } from './useSessionMenu';

/** The slots of one `date`, with each car's action items below its next session. `slots` are the event's. */
export function DayTimetable({ event, slots, date, nowMs, onAddSession, onDelay }) {
  const navigation = useNavigation();
  const listRef = useRef(null);
  const { showMenu } = useDialogs();
  const canSchedule = usePermission('schedule:write');
  const cars = useSelector(selectSortedCars);
  const requestDeletion = useDeleteSessions();
  const [openSessionMenu, sessionSheet] = useSessionMenu();
  const [editedItem, setEditedItem] = useState();

  const daySlots = slots.filter((slot) => getTrackDate(slot.gridTime, event.timezone) === date);
  const upcomingSlots = slots.filter((slot) => getSessionStatus(slot, nowMs) === 'upcoming');
  const nextCarSessions = listFirstSessionPerCar(upcomingSlots.flatMap((slot) => slot.sessions));
  const getCarLabel = (session) =>
    nextCarSessions.length > 1 && formatCarLabel(cars.find(({ id }) => id === session.carId));

  const openSlotMenu = (slot) =>
    showMenu(getSessionName(slot), [
      {
        label: 'Edit session',
        subtitle: 'Time, length, name and cars',
        icon: 'create-outline',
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
        onPress: () => requestDeletion(getSessionName(slot), slot.sessions),
      },
    ]);

  function renderActionItems(session) {
    const isNext = nextCarSessions.includes(session);
    // A run added to a slot that has started is still being prepared.
    const isBeingPrepared = session.runNumber > 1 && getSessionStatus(session, nowMs) === 'running';
    return (
      (isNext || isBeingPrepared) && (
        <ActionItemList
          key={session.id}
          sessionId={session.id}
          labelPrefix={getCarLabel(session)}
          isHiddenWhenEmpty={!isNext}
          onEditItem={setEditedItem}
        />
      )
    );
  }

  const renderSlot = ({ item: slot }) => (
    <Column gap="md">
      <SlotCard
        slot={slot}
        timezone={event.timezone}
        nowMs={nowMs}
        isNext={slot === upcomingSlots[0]}
        onOpenSlotMenu={canSchedule && (() => openSlotMenu(slot))}
        onOpenSessionMenu={openSessionMenu}
      />
      {slot.sessions.map(renderActionItems)}
    </Column>
  );

  const trackTime = formatTime(nowMs, event.timezone);
  const hasTimezoneNotice =
    daySlots.length > 0 &&
    trackTime !== formatTime(nowMs) &&
    getEventStatus(event, nowMs) !== 'past';

  /** Today's list opens on the latest slot that has started, with the next one below it. */
  function scrollToCurrentSlot() {
    const index =
      daySlots.filter((slot) => getSessionStatus(slot, nowMs) !== 'upcoming').length - 1;
    if (index > 0 && date === getTrackDate(nowMs, event.timezone)) {
      listRef.current?.scrollToIndex({ index, viewOffset: -SPACING.xxl, animated: false });
    }
  }

  return (
    <>
      <ListBody
        key={date}
        ref={listRef}
        onLoad={scrollToCurrentSlot}
        data={daySlots}
        keyExtractor={(slot) => slot.sessions[0].id}
        renderItem={renderSlot}
        header={
          hasTimezoneNotice && (
            <Notice
              tone="neutral"
              icon="globe-outline"
              message={`Times are track time, now ${trackTime}.`}
            />
          )
        }
        emptyState={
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
        }
      />
      {sessionSheet}
      {editedItem && <ActionItemSheet item={editedItem} onClose={() => setEditedItem()} />}
    </>
  );
}
