import { getSessionStatus, getTrackDate, listEventDates } from '@outlap/domain/schedule';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  ChipTabs,
  FloatingButton,
  MissingRecordScreen,
  Screen,
  ScrollBody,
} from '../../components/common';
import { DayTimetable } from '../../components/events/DayTimetable';
import { DelaySheet } from '../../components/events/DelaySheet';
import { LogisticsPanel } from '../../components/events/LogisticsPanel';
import { useAction } from '../../hooks/useAction';
import { useDialogs } from '../../hooks/useDialogs';
import { usePermission } from '../../hooks/useMember';
import { useNow } from '../../hooks/useNow';
import { useOpenCreateForm } from '../../hooks/useOpenCreateForm';
import { useRecord } from '../../hooks/useRecords';
import { useReminderMenu } from '../../hooks/useReminderMenu';
import { selectEventSlots } from '../../store/selectors/timetable';
import { deleteRecord } from '../../store/thunks/edits';
import { joinParts } from '../../utils/format';
import { formatShortDay, formatTimezone } from '../../utils/scheduleFormat';

const LOGISTICS_TAB = { value: 'logistics', label: 'Logistics' };

function EventDetail({ event, requestedTab, navigation }) {
  const dispatch = useDispatch();
  const nowMs = useNow();
  const { showMenu, askConfirmation } = useDialogs();
  const canSchedule = usePermission('schedule:write');
  const reminders = useReminderMenu();
  const openEventForm = useOpenCreateForm('event', 'EventForm');
  const slots = useSelector((state) => selectEventSlots(state, event.id));
  const [delayedSlot, setDelayedSlot] = useState();

  const { timezone } = event;
  const dates = listEventDates(event, slots);
  const today = getTrackDate(nowMs, timezone);
  const date = [requestedTab, today].find((value) => dates.includes(value)) ?? dates[0];
  const isLogistics = requestedTab === LOGISTICS_TAB.value;
  const daySlots = slots.filter((slot) => getTrackDate(slot.gridTime, timezone) === date);
  const nextSlotOfDay = daySlots.find((slot) => getSessionStatus(slot, nowMs) === 'upcoming');
  const tabs = [...dates.map((value) => ({ value, label: formatShortDay(value) })), LOGISTICS_TAB];

  const editEvent = () => navigation.navigate('EventForm', { eventId: event.id });
  const addSession = () => navigation.navigate('SessionForm', { eventId: event.id, date });

  const [deleteEvent] = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: `Delete ${event.name}?`,
      message:
        'Its sessions are deleted with their setup sheets, data, debriefs and jobs, for the whole team. Videos and photos stay.',
      confirmLabel: 'Delete event',
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(deleteRecord('event', event.id));
      navigation.goBack();
    }
  });

  const managerItems = [
    nextSlotOfDay && {
      label: 'Delay the rest of the day',
      icon: 'time-outline',
      onPress: () => setDelayedSlot(nextSlotOfDay),
    },
    { label: 'Edit event', icon: 'create-outline', onPress: editEvent },
    {
      label: 'Duplicate event',
      icon: 'copy-outline',
      onPress: () => openEventForm({ sourceEventId: event.id }),
    },
    { label: 'Delete event', icon: 'trash-outline', isDestructive: true, onPress: deleteEvent },
  ];
  const openMenu = () =>
    showMenu(event.name, [
      {
        label: 'Grid time reminders',
        subtitle: reminders.leadLabel,
        icon: 'notifications-outline',
        onPress: reminders.openMenu,
      },
      ...(canSchedule ? managerItems : []),
    ]);
  const hasAddButton = canSchedule && !isLogistics && daySlots.length > 0;

  return (
    <Screen
      title={event.name}
      subtitle={joinParts(event.track, `times in ${formatTimezone(timezone, date)}`)}
      onOpenMenu={openMenu}
      toolbar={
        <ChipTabs
          options={tabs}
          value={isLogistics ? requestedTab : date}
          onChange={(tab) => navigation.setParams({ tab })}
        />
      }
      floatingButton={hasAddButton && <FloatingButton label="Add session" onPress={addSession} />}
    >
      {isLogistics ? (
        <ScrollBody isRefreshable>
          <LogisticsPanel event={event} onEdit={canSchedule && editEvent} />
        </ScrollBody>
      ) : (
        <DayTimetable
          event={event}
          slots={slots}
          date={date}
          nowMs={nowMs}
          onAddSession={addSession}
          onDelay={setDelayedSlot}
        />
      )}
      {delayedSlot && (
        <DelaySheet
          event={event}
          slots={slots}
          firstSlot={delayedSlot}
          onClose={() => setDelayedSlot()}
        />
      )}
    </Screen>
  );
}

/** `tab` is a `YYYY-MM-DD` date or `logistics`. It defaults to today at the track. */
export function EventDetailScreen({ route: { params }, navigation }) {
  const event = useRecord('event', params.eventId);
  return event ? (
    <EventDetail event={event} requestedTab={params.tab} navigation={navigation} />
  ) : (
    <MissingRecordScreen title="Event" noun="event" />
  );
}
