import { sortSessions } from '@outlap/domain/schedule';
import { getSessionName } from '../../config/labels';
import { useRecord, useRecords, useRecordsWhere } from '../../hooks/useRecords';
import { formatDateTime, joinParts } from '../../utils/format';
import { listEventOptions } from '../../utils/mediaFormat';
import { formatCarLabel } from '../../utils/scheduleFormat';
import { SelectField } from '../common';

/** Chooses `value`, which is `{ eventId, sessionId }`. Either may be null. */
export function SessionLinkFields({ value: { eventId, sessionId }, onChange }) {
  const events = useRecords('event');
  const cars = useRecords('car');
  const event = useRecord('event', eventId);
  const sessions = useRecordsWhere('session', 'eventId', event?.id);

  const sessionOptions = sortSessions(sessions).map((session) => {
    const car = cars.find(({ id }) => id === session.carId);
    return {
      value: session.id,
      label: joinParts(getSessionName(session), formatCarLabel(car)),
      subtitle: formatDateTime(session.gridTime, event.timezone),
    };
  });

  return (
    <>
      <SelectField
        label="Event"
        options={[{ value: null, label: 'No event' }, ...listEventOptions(events)]}
        value={eventId}
        onChange={(id) => id !== eventId && onChange({ eventId: id, sessionId: null })}
      />
      {sessions.length > 0 && (
        <SelectField
          label="Session"
          options={[{ value: null, label: 'No session' }, ...sessionOptions]}
          value={sessionId}
          onChange={(id) => onChange({ eventId, sessionId: id })}
        />
      )}
    </>
  );
}
