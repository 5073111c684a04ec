import { planReminders } from '@outlap/domain/schedule';
import { getSessionName } from '../../config/labels';
import { formatTime, joinParts } from '../../utils/format';
import { formatCarLabel } from '../../utils/scheduleFormat';
import { selectRecord, selectRecords } from './records';

function describeReminder(state, { slot, remindAtMs }, leadMin) {
  const event = selectRecord(state, 'event', slot.eventId);
  const carLabels = slot.sessions
    .map((session) => selectRecord(state, 'car', session.carId))
    .filter(Boolean)
    .map(formatCarLabel);
  return {
    title: `${getSessionName(slot)} in ${leadMin} min`,
    body: joinParts(
      `Grid at ${formatTime(slot.gridTime, event.timezone)} track time`,
      [...new Set(carLabels)].sort().join(', '),
      event.track,
    ),
    path: `/events/${event.id}`,
    remindAtMs,
  };
}

/** Returns the notifications that this device should have scheduled at `nowMs`. */
export function selectReminders(state, nowMs) {
  const leadMin = state.preferences.reminderLeadMin;
  const member = selectRecord(state, 'member', state.auth.member?.id);
  if (leadMin === null || !member) {
    return [];
  }
  // A pull in pages can bring a session before its event.
  const sessions = selectRecords(state, 'session').filter((session) =>
    selectRecord(state, 'event', session.eventId),
  );
  return planReminders(sessions, { member, leadMin, nowMs }).map((reminder) =>
    describeReminder(state, reminder, leadMin),
  );
}
