import moment from 'moment-timezone';

const MINUS_SIGN = '−';
const padNumber = (number, length = 2) => String(number).padStart(length, '0');

/** 92418 gives `1:32.418`. */
export function formatLapTime(timeMs) {
  const totalMs = Math.round(timeMs);
  const seconds = Math.floor(totalMs / 1000);
  return `${Math.floor(seconds / 60)}:${padNumber(seconds % 60)}.${padNumber(totalMs % 1000, 3)}`;
}

/** Always shows the sign: `+0.31`, `−0.62` or `±0.00`. */
export function formatSigned(value, digitCount = 0) {
  const magnitude = Math.abs(value).toFixed(digitCount);
  if (Number(magnitude) === 0) {
    return `±${magnitude}`;
  }
  return `${value < 0 ? MINUS_SIGN : '+'}${magnitude}`;
}

/** 708 gives `11:48`, and 3725 gives `1:02:05`. */
export function formatDuration(durationSec) {
  const seconds = Math.round(durationSec);
  const minutes = Math.floor(seconds / 60);
  return minutes < 60
    ? `${minutes}:${padNumber(seconds % 60)}`
    : `${Math.floor(minutes / 60)}:${padNumber(minutes % 60)}:${padNumber(seconds % 60)}`;
}

/** The two largest units of a time span: `42 min`, `3 h 5 min` or `2 days`. */
export function formatTimeSpan(durationMs) {
  const minutes = Math.ceil(Math.abs(durationMs) / 60_000);
  const hours = Math.floor(minutes / 60);
  if (hours >= 48) {
    return `${Math.floor(hours / 24)} days`;
  }
  const parts = [
    hours > 0 && `${hours} h`,
    (minutes % 60 > 0 || hours === 0) && `${minutes % 60} min`,
  ];
  return parts.filter(Boolean).join(' ');
}

/** Uses the smallest of kB, MB and GB in which the rounded value is below 1000. */
export function formatBytes(byteCount) {
  const divideBy = (divisor) => Number((byteCount / divisor).toFixed(1));
  if (divideBy(1e3) < 1000) {
    return `${divideBy(1e3)} kB`;
  }
  return divideBy(1e6) < 1000 ? `${divideBy(1e6)} MB` : `${divideBy(1e9)} GB`;
}

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Without a `timezone`, this and the next two use the phone's. */
const toMoment = (time, timezone) => (timezone ? moment.tz(time, timezone) : moment(time));

export const formatTime = (time, timezone) => toMoment(time, timezone).format('HH:mm');
export const formatDay = (time, timezone) => toMoment(time, timezone).format('ddd D MMM');
export const formatDateTime = (time, timezone) =>
  toMoment(time, timezone).format('ddd D MMM, HH:mm');

/** Formats a `YYYY-MM-DD` date, which has no timezone. */
export const formatDate = (date) => moment(date).format('ddd D MMM YYYY');

/** Joins the parts that are present with a middle dot. */
export const joinParts = (...parts) => parts.filter(Boolean).join(' · ');
