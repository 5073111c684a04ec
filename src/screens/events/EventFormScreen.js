import { zodResolver } from '@hookform/resolvers/zod';
import { getEntity } from '@outlap/domain/entities';
import { addDays, countDaysBetween, getTrackDate, isValidDateRange } from '@outlap/domain/schedule';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { Button, MissingRecordScreen, Notice, Screen, ScrollBody } from '../../components/common';
import { EventFields } from '../../components/events/EventFields';
import { getErrorMessage } from '../../config/messages';
import { useAction } from '../../hooks/useAction';
import { useAdapters } from '../../hooks/useAdapters';
import { useDialogs } from '../../hooks/useDialogs';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useRecord, useRecordsWhere } from '../../hooks/useRecords';
import { createRecord } from '../../store/thunks/edits';
import { duplicateEvent, updateEvent } from '../../store/thunks/schedule';
import { pickDirtyValues } from '../../utils/formValues';
import { getPhoneTimezone } from '../../utils/scheduleFormat';

const DAYS_PER_WEEK = 7;
const { createSchema, defaults } = getEntity('event');

const formSchema = createSchema.refine(isValidDateRange, {
  path: ['endDate'],
  error: getErrorMessage({ code: 'invalid_date_range' }),
});

function getNewEventValues(nowMs) {
  const timezone = getPhoneTimezone();
  const today = getTrackDate(nowMs, timezone);
  return { ...defaults, name: '', track: '', startDate: today, endDate: today, timezone };
}

/** A copy starts on the same weekday, after both its source and today. */
function getCopyValues(source, nowMs) {
  const elapsedDayCount = countDaysBetween(source.startDate, getTrackDate(nowMs, source.timezone));
  const weekCount = Math.floor(Math.max(0, elapsedDayCount) / DAYS_PER_WEEK) + 1;
  const shiftDate = (date) => addDays(date, weekCount * DAYS_PER_WEEK);
  return { ...source, startDate: shiftDate(source.startDate), endDate: shiftDate(source.endDate) };
}

function getFormValues({ event, sourceEvent }, nowMs) {
  return event ?? (sourceEvent ? getCopyValues(sourceEvent, nowMs) : getNewEventValues(nowMs));
}

const MOVE_SESSIONS_DIALOG = {
  title: 'Move the sessions too?',
  message: 'They can follow the event and keep their day and their time at the track.',
  icon: 'calendar-outline',
  actions: [
    { label: 'Move sessions', value: 'move' },
    { label: 'Leave sessions', value: 'leave', variant: 'tinted' },
  ],
};

function EventForm({ title, event, sourceEvent, navigation }) {
  const dispatch = useDispatch();
  const { clock } = useAdapters();
  const { showDialog } = useDialogs();
  const hasSessions = useRecordsWhere('session', 'eventId', event?.id).length > 0;
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: getFormValues({ event, sourceEvent }, clock.now()),
  });
  const { isDirty, dirtyFields } = form.formState;
  const allowLeaving = useLeaveGuard(isDirty);

  async function saveNewEvent(values) {
    const eventId = await dispatch(
      sourceEvent ? duplicateEvent(sourceEvent, values) : createRecord('event', values),
    );
    allowLeaving();
    navigation.replace('EventDetail', { eventId });
  }

  async function saveChanges(values) {
    const isMoved = hasSessions && (dirtyFields.startDate || dirtyFields.timezone);
    const choice = isMoved ? await showDialog(MOVE_SESSIONS_DIALOG) : 'leave';
    if (!choice) {
      return;
    }
    if (isDirty) {
      const changedValues = pickDirtyValues(values, dirtyFields);
      await dispatch(updateEvent(event, changedValues, { shouldMoveSessions: choice === 'move' }));
    }
    allowLeaving();
    navigation.goBack();
  }

  const [saveEvent, isSaving] = useAction(event ? saveChanges : saveNewEvent);

  return (
    <Screen
      title={title}
      footer={
        <Button
          isFlexible
          label="Save event"
          isLoading={isSaving}
          onPress={form.handleSubmit(saveEvent)}
        />
      }
    >
      <ScrollBody gap="lg">
        {sourceEvent && (
          <Notice
            icon="copy-outline"
            message={`The copy gets the timetable, cars and drivers of ${sourceEvent.name}. Sheets, data and debriefs stay with the original.`}
          />
        )}
        <EventFields form={form} isNew={!event} />
      </ScrollBody>
    </Screen>
  );
}

/** Edits `eventId`, duplicates `sourceEventId`, or creates an event. */
export function EventFormScreen({ route, navigation }) {
  const { eventId, sourceEventId } = route.params ?? {};
  const event = useRecord('event', eventId);
  const sourceEvent = useRecord('event', sourceEventId);
  const title = (eventId && 'Edit event') || (sourceEventId ? 'Duplicate event' : 'New event');

  if ((eventId && !event) || (sourceEventId && !sourceEvent)) {
    return <MissingRecordScreen title={title} noun="event" />;
  }
  return (
    <EventForm
      key={eventId ?? sourceEventId}
      title={title}
      event={event}
      sourceEvent={sourceEvent}
      navigation={navigation}
    />
  );
}
