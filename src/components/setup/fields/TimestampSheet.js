import { getTrackDate, toGridTime } from '@outlap/domain/schedule';
import { useForm } from 'react-hook-form';
import { useAdapters } from '../../../hooks/useAdapters';
import { formatTime } from '../../../utils/format';
import { getPhoneTimezone } from '../../../utils/scheduleFormat';
import { Button, DateTimeField, FormField, FormSheet, Row } from '../../common';
import { useFieldValue, useSheetEditor } from '../SheetEditorContext';

/**
 * Drafts the past date and time of `field`, in the event's timezone. It opens on `initialTime`, or
 * else on the current time. Mount it only while it is open.
 */
export function TimestampSheet({ field, initialTime, onClose }) {
  const { clock } = useAdapters();
  const { editFields, timezone: eventTimezone } = useSheetEditor();
  const timezone = eventTimezone ?? getPhoneTimezone();
  const hasValue = useFieldValue(field.path) !== null;
  const getFormValues = (time) => ({
    date: getTrackDate(time, timezone),
    time: formatTime(time, timezone),
  });

  function validateValues(values) {
    const now = getFormValues(clock.now());
    const futureName =
      values.date > now.date
        ? 'date'
        : values.date === now.date && values.time > now.time && 'time';
    const error = { type: 'max', message: 'This is still in the future' };
    return futureName ? { values: {}, errors: { [futureName]: error } } : { values, errors: {} };
  }

  const form = useForm({
    resolver: validateValues,
    defaultValues: getFormValues(initialTime ?? clock.now()),
  });
  const editValue = (newValue) => editFields([{ path: field.path, newValue }]);
  const editTime = ({ date, time }) => editValue(toGridTime(date, time, timezone));
  const fieldProps = { control: form.control, component: DateTimeField };

  function editAndClose(newValue) {
    editValue(newValue);
    onClose();
  }

  return (
    <FormSheet
      title={field.label}
      saveLabel="Set the time"
      form={form}
      onSave={editTime}
      onClose={onClose}
    >
      <FormField {...fieldProps} name="date" label="Date" />
      <FormField
        {...fieldProps}
        name="time"
        mode="time"
        label={eventTimezone ? 'Track time' : 'Time'}
      />
      {hasValue && (
        <Row gap="md">
          <Button
            isFlexible
            isCompact
            variant="secondary"
            icon="time-outline"
            label="Just now"
            onPress={() => editAndClose(new Date(clock.now()).toISOString())}
          />
          <Button
            isFlexible
            isCompact
            variant="secondary"
            icon="close"
            label="Clear"
            onPress={() => editAndClose(null)}
          />
        </Row>
      )}
    </FormSheet>
  );
}
