import { countDaysBetween, getStartMs, getTrackDate, MS_PER_MINUTE } from '@outlap/domain/schedule';
import moment from 'moment-timezone';
import { formatTimeSpan } from './format';

const MAX_HOUR_COUNTDOWN_MS = (48 * 60 - 1) * MS_PER_MINUTE;

/** Formats two `YYYY-MM-DD` dates: `14–16 May`. The year shows unless it is that of `nowMs`. */
export function formatDateRange({ startDate, endDate }, nowMs) {
  const [start, end] = [moment(startDate), moment(endDate)];
  const endText = end.format(end.isSame(nowMs, 'year') ? 'D MMM' : 'D MMM YYYY');
  if (startDate === endDate) {
    return endText;
  }
  return start.isSame(end, 'month')
    ? `${start.format('D')}–${endText}`
    : `${start.format('D MMM')} – ${endText}`;
}

/** Formats the time until `slot` starts. From 48 hours up, it counts calendar days in `timezone`. */
export function formatCountdown(slot, timezone, nowMs) {
  const startMs = getStartMs(slot);
  if (startMs - nowMs <= MAX_HOUR_COUNTDOWN_MS) {
    return formatTimeSpan(startMs - nowMs);
  }
  return `${countDaysBetween(getTrackDate(nowMs, timezone), getTrackDate(startMs, timezone))} days`;
}

/** `2027-05-15` gives `Sat 15`. */
export const formatShortDay = (date) => moment(date).format('ddd D');

/** Returns the zone's abbreviation at noon of `date`, such as `CEST`, or else `UTC+4`. */
export function formatTimezone(timezone, date) {
  const noon = moment.tz(`${date}T12:00`, timezone);
  return /^[A-Z]/.test(noon.zoneAbbr())
    ? noon.zoneAbbr()
    : noon
        .format('[UTC]Z')
        .replace(/([+-])0/, '$1')
        .replace(':00', '');
}

export const getPhoneTimezone = () => moment.tz.guess() ?? 'UTC';

/** Returns picker options for every country's zones, and for `selectedTimezone` if it is an alias. */
export function listTimezoneOptions(selectedTimezone) {
  const countryZones = moment.tz.countries().flatMap((code) => moment.tz.zonesForCountry(code));
  const names = [...new Set([selectedTimezone, 'UTC', ...countryZones.sort()])];
  return names.map((name) => {
    const subtitle = name.replace(/_/g, ' ');
    return { value: name, label: subtitle.split('/').pop(), subtitle };
  });
}

export const formatCarLabel = (car) => car && `No. ${car.number}`;

export const formatBuildSpec = ({ make, model, trim }) =>
  [make, model, trim].filter(Boolean).join(' ');
