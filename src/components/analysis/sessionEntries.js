// Labels and orders the entries of selectSessionEntries.
import moment from 'moment-timezone';
import { getSessionName } from '../../config/labels';
import { compareCars } from '../../store/selectors/timetable';
import { joinParts } from '../../utils/format';
import { formatCarLabel } from '../../utils/scheduleFormat';

export const formatEntryDay = ({ session, event }, format = 'D MMM') =>
  moment.tz(session.gridTime, event.timezone).format(format);

export const getEntryTitle = (entry) =>
  joinParts(getSessionName(entry.session), formatEntryDay(entry));

export const getEntrySubtitle = ({ car, driver }) =>
  joinParts(formatCarLabel(car), driver?.displayName);

/** Returns a copy with the latest session first, and the cars of one session by number. */
export function sortEntries(entries) {
  const getTimeMs = ({ session }) => Date.parse(session.gridTime);
  return [...entries].sort((a, b) => getTimeMs(b) - getTimeMs(a) || compareCars(a.car, b.car));
}
