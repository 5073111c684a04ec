// Grid times are stored as instants, and entered and grouped as wall-clock time at the track.
import moment from 'moment-timezone';
import { DomainError } from '../errors/index.js';

const DATE_FORMAT = 'YYYY-MM-DD';
const MAX_LISTED_DAY_COUNT = 14;

export const getTrackDate = (time, timezone) => moment.tz(time, timezone).format(DATE_FORMAT);

export const addDays = (date, dayCount) =>
  moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);

export const countDaysBetween = (startDate, endDate) =>
  moment.utc(endDate).diff(moment.utc(startDate), 'days');

/** `date` is `YYYY-MM-DD` and `time` is `HH:mm`. A time that occurs twice means the first. */
export function toGridTime(date, time, timezone) {
  const gridMoment = moment.tz(`${date}T${time}`, timezone);
  if (gridMoment.format('HH:mm') !== time) {
    throw new DomainError(
      'nonexistent_time',
      `time ${time} does not exist on ${date} in ${timezone}`,
      { time },
    );
  }
  return gridMoment.toISOString();
}

/** Returns the same wall-clock time on the corresponding day of `targetEvent`, in its timezone. */
export function moveGridTime(gridTime, sourceEvent, targetEvent) {
  const dayCount = countDaysBetween(sourceEvent.startDate, targetEvent.startDate);
  const source = moment.tz(gridTime, sourceEvent.timezone);
  const date = addDays(source.format(DATE_FORMAT), dayCount);
  return moment.tz(`${date}T${source.format('HH:mm')}`, targetEvent.timezone).toISOString();
}

/** Returns the event's first 14 dates, and every other date that has a session, in order. */
export function listEventDates(event, sessions) {
  const dayCount = countDaysBetween(event.startDate, event.endDate) + 1;
  const eventDates = Array.from({ length: Math.min(dayCount, MAX_LISTED_DAY_COUNT) }, (_, index) =>
    addDays(event.startDate, index),
  );
  const sessionDates = sessions.map((session) => getTrackDate(session.gridTime, event.timezone));
  return [...new Set([...eventDates, ...sessionDates])].sort();
}

export const isValidDateRange = ({ startDate, endDate }) => startDate <= endDate;

/** Returns `upcoming`, `live` or `past`, by the date at the track. */
export function getEventStatus(event, nowMs) {
  const today = getTrackDate(nowMs, event.timezone);
  if (today < event.startDate) {
    return 'upcoming';
  }
  return today > event.endDate ? 'past' : 'live';
}
