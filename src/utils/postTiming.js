// A form's timing is `{ isScheduled, date, time, timezone }`, in the wall-clock time of `timezone`.
import moment from 'moment-timezone';

const WALL_CLOCK_FORMAT = 'YYYY-MM-DD HH:mm';

/** Without a `scheduledAt`, the fields suggest the full hour after next. */
export function createTiming({ scheduledAt, timezone }, nowMs) {
  const time = scheduledAt
    ? moment.tz(scheduledAt, timezone)
    : moment.tz(nowMs, timezone).add(2, 'hours').startOf('hour');
  const [date, clockTime] = time.format(WALL_CLOCK_FORMAT).split(' ');
  return { isScheduled: Boolean(scheduledAt), date, time: clockTime, timezone };
}

const toMoment = ({ date, time, timezone }) =>
  moment.tz(`${date} ${time}`, WALL_CLOCK_FORMAT, timezone);

/** Returns null for "Publish now". */
export function getScheduledAt(timing) {
  return timing.isScheduled ? toMoment(timing).toISOString() : null;
}

export function findTimingProblem(timing, nowMs) {
  if (!timing.isScheduled) {
    return undefined;
  }
  if (toMoment(timing).format('HH:mm') !== timing.time) {
    return 'The clocks go forward at this time. Pick another.';
  }
  return toMoment(timing).valueOf() <= nowMs ? 'Pick a time in the future.' : undefined;
}
