import { addDays, countDaysBetween } from '@outlap/domain/schedule';
import { useMemo } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { LOGISTICS_FIELDS } from '../../config/logistics';
import { useRecords } from '../../hooks/useRecords';
import { formatTimezone, listTimezoneOptions } from '../../utils/scheduleFormat';
import { ChipGroup, Column, DateTimeField, FormField, SectionLabel, SelectField } from '../common';

const MAX_RECENT_TRACK_COUNT = 4;
const USER_EDIT = { shouldDirty: true, shouldValidate: true };

/** Offers the tracks of other events. Choosing one also sets its timezone. */
function RecentTracks({ form }) {
  const track = useWatch({ control: form.control, name: 'track' });
  const events = [...useRecords('event')].sort((a, b) => b.startDate.localeCompare(a.startDate));
  const tracks = [...new Set(events.map((event) => event.track))].slice(0, MAX_RECENT_TRACK_COUNT);

  function selectTrack(name) {
    form.setValue('track', name, USER_EDIT);
    form.setValue('timezone', events.find((event) => event.track === name).timezone, USER_EDIT);
  }

  const options = tracks.map((name) => ({ value: name, label: name }));
  return (
    tracks.length > 0 && (
      <ChipGroup label="Recent venues" options={options} value={track} onChange={selectTrack} />
    )
  );
}

/** Moving the start moves the end with it, so that the event keeps its length. */
function StartDateField({ form }) {
  const { field } = useController({ control: form.control, name: 'startDate' });

  function changeStartDate(startDate) {
    const dayCount = Math.max(0, countDaysBetween(field.value, form.getValues('endDate')));
    field.onChange(startDate);
    form.setValue('endDate', addDays(startDate, dayCount), USER_EDIT);
  }

  return <DateTimeField label="Start date" value={field.value} onChange={changeStartDate} />;
}

function TimezoneField({ control }) {
  const [timezone, startDate] = useWatch({ control, name: ['timezone', 'startDate'] });
  const options = useMemo(() => listTimezoneOptions(timezone), [timezone]);
  return (
    <FormField
      control={control}
      name="timezone"
      component={SelectField}
      label="Timezone"
      options={options}
      hint={`Everyone sees this event’s times in ${formatTimezone(timezone, startDate)}, wherever they are.`}
    />
  );
}

export function EventFields({ form, isNew }) {
  const { control } = form;
  return (
    <>
      <FormField control={control} name="name" label="Name" placeholder="Round or test name" />
      <Column gap="xs">
        <FormField control={control} name="track" label="Track" autoCapitalize="words" />
        {isNew && <RecentTracks form={form} />}
      </Column>
      <StartDateField form={form} />
      <FormField control={control} name="endDate" component={DateTimeField} label="End date" />
      <TimezoneField control={control} />
      <SectionLabel label="Logistics" icon="map-outline" />
      {LOGISTICS_FIELDS.map(({ name, label, example }) => (
        <FormField
          key={name}
          control={control}
          name={name}
          label={label}
          placeholder={example}
          multiline={name !== 'paddockSpot'}
        />
      ))}
    </>
  );
}
