import { zodResolver } from '@hookform/resolvers/zod';
import { getTrackDate, listEventDates } from '@outlap/domain/schedule';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import {
  Button,
  ChipGroup,
  DateTimeField,
  Field,
  FormField,
  MissingRecordScreen,
  Notice,
  Screen,
  ScrollBody,
  SectionLabel,
} from '../../components/common';
import { DoubleBookingNotices } from '../../components/events/DoubleBookingNotices';
import { EntriesField } from '../../components/events/EntriesField';
import { SESSION_TYPE_LABELS } from '../../config/labels';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useRecord } from '../../hooks/useRecords';
import {
  selectEventSlots,
  selectSessionSlot,
  selectSortedCars,
} from '../../store/selectors/timetable';
import { createSlot, updateSlot } from '../../store/thunks/schedule';
import { pickDirtyValues, toOptions } from '../../utils/formValues';
import { formatShortDay, formatTimezone } from '../../utils/scheduleFormat';
import {
  createSessionFormSchema,
  getNewSlotFormValues,
  getSlotFormValues,
  suggestSlotName,
} from './sessionFormValues';

const MAX_DAY_CHIP_COUNT = 7;

function DayField({ dates, ...props }) {
  if (dates.length > MAX_DAY_CHIP_COUNT) {
    return <DateTimeField label="Day" {...props} />;
  }
  const options = dates.map((date) => ({ value: date, label: formatShortDay(date) }));
  return (
    <Field label="Day">
      <ChipGroup label="Day" options={options} {...props} />
    </Field>
  );
}

/** Returns the sessions that the slot would have after saving the form as it stands. */
function listDraftSessions({ schema, formValues, event, slot }) {
  const { success, data } = schema.safeParse(formValues);
  if (!success) {
    return [];
  }
  const { entries, ...slotValues } = data;
  const newSessions = entries.map((entry) => ({ ...entry, id: entry.carId, eventId: event.id }));
  return [...(slot?.sessions ?? []), ...newSessions].map((session) => ({
    ...session,
    ...slotValues,
  }));
}

function SessionForm({ title, event, slot, requestedDate, navigation }) {
  const dispatch = useDispatch();
  const { timezone } = event;
  const slots = useSelector((state) => selectEventSlots(state, event.id));
  const activeCars = useSelector(selectSortedCars).filter((car) => !car.isRetired);
  const cars = activeCars.filter((car) => !slot?.sessions.some(({ carId }) => carId === car.id));
  const dates = listEventDates(event, slots);
  const date = dates.includes(requestedDate) ? requestedDate : event.startDate;
  const schema = createSessionFormSchema(timezone);
  const { control, handleSubmit, formState, getValues, setValue } = useForm({
    resolver: zodResolver(schema),
    defaultValues: slot
      ? getSlotFormValues(slot, timezone)
      : getNewSlotFormValues({ slots, cars, date, timezone }),
  });
  const { isDirty, dirtyFields } = formState;
  const allowLeaving = useLeaveGuard(isDirty);
  const formValues = useWatch({ control });
  const defaultName = slot
    ? SESSION_TYPE_LABELS[formValues.type]
    : suggestSlotName(formValues.type, slots);

  // The team's first car can be added from this form, and is then entered.
  const onlyCarId = !slot && cars.length === 1 && cars[0].id;
  useEffect(() => {
    if (onlyCarId && getValues('entries').length === 0) {
      setValue('entries', [{ carId: onlyCarId, driverMemberId: null }]);
    }
  }, [onlyCarId, getValues, setValue]);

  const [saveSlot, isSaving] = useAction(async ({ entries, ...values }) => {
    if (slot) {
      const gridTime = dirtyFields.date || dirtyFields.time;
      await dispatch(
        updateSlot(slot, pickDirtyValues(values, { ...dirtyFields, gridTime }), entries),
      );
    } else {
      const name = values.name || defaultName;
      await dispatch(createSlot({ ...values, name, eventId: event.id }, entries));
    }
    allowLeaving();
    const day = getTrackDate(values.gridTime, timezone);
    navigation.popTo('EventDetail', { eventId: event.id, tab: day });
  });

  return (
    <Screen
      title={title}
      subtitle={event.name}
      footer={
        <Button
          isFlexible
          label="Save session"
          isLoading={isSaving}
          onPress={handleSubmit(saveSlot)}
        />
      }
    >
      <ScrollBody gap="lg">
        <Field label="Type">
          <FormField
            control={control}
            name="type"
            component={ChipGroup}
            label="Type"
            options={toOptions(SESSION_TYPE_LABELS)}
          />
        </Field>
        <FormField control={control} name="name" label="Name" placeholder={defaultName} />
        {dates.length > 1 && (
          <FormField control={control} name="date" component={DayField} dates={dates} />
        )}
        <FormField
          control={control}
          name="time"
          component={DateTimeField}
          mode="time"
          label="Grid time"
          hint={`Track time, ${formatTimezone(timezone, formValues.date)}`}
        />
        <FormField
          control={control}
          name="durationMin"
          label="Duration (min)"
          keyboardType="number-pad"
        />
        {cars.length > 0 && (
          <>
            <SectionLabel label={slot ? 'Add cars' : 'Cars and drivers'} icon="car-sport-outline" />
            <FormField control={control} name="entries" component={EntriesField} cars={cars} />
          </>
        )}
        {activeCars.length === 0 && (
          <Notice
            title="Add your first car"
            message="A session needs a car for its setup sheet. You can also assign one later."
            onPress={() => navigation.navigate('CarForm')}
          />
        )}
        <DoubleBookingNotices sessions={listDraftSessions({ schema, formValues, event, slot })} />
      </ScrollBody>
    </Screen>
  );
}

/** Edits the whole slot of `sessionId`, or adds a slot on `date`. */
export function SessionFormScreen({ route, navigation }) {
  const { eventId, sessionId, date } = route.params;
  const event = useRecord('event', eventId);
  const slot = useSelector((state) => selectSessionSlot(state, sessionId));
  const title = sessionId ? 'Edit session' : 'New session';

  if (!event || (sessionId && !slot)) {
    return <MissingRecordScreen title={title} noun={event ? 'session' : 'event'} />;
  }
  return (
    <SessionForm
      title={title}
      event={event}
      slot={slot}
      requestedDate={date}
      navigation={navigation}
    />
  );
}
