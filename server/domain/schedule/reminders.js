import { getStartMs, groupIntoSlots, MS_PER_MINUTE } from './sessions.js';

// iOS keeps only the 64 earliest pending notifications of an app.
const MAX_REMINDER_COUNT = 60;

/**
 * Returns `{ slot, remindAtMs }` for the coming slots, earliest first. A driver is reminded of
 * their own sessions, and everyone else of all.
 */
export function planReminders(sessions, { member, leadMin, nowMs }) {
  const getRemindAtMs = (session) => getStartMs(session) - leadMin * MS_PER_MINUTE;
  const dueSessions = sessions
    .filter((session) => member.jobTitle !== 'driver' || session.driverMemberId === member.id)
    .filter((session) => getRemindAtMs(session) > nowMs);
  return groupIntoSlots(dueSessions)
    .slice(0, MAX_REMINDER_COUNT)
    .map((slot) => ({ slot, remindAtMs: getRemindAtMs(slot) }));
}
