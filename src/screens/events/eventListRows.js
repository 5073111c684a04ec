import { getEventStatus, getSessionStatus, sortSessions } from '@outlap/domain/schedule';
import { formatCount } from '../../utils/format';
import { matchesSearch } from '../../utils/search';

const compareStartDates = (a, b) =>
  a.startDate.localeCompare(b.startDate) || a.name.localeCompare(b.name);

function createSection(label, rows) {
  return rows.length > 0 ? [{ id: label, type: 'label', label }, ...rows] : [];
}

const toEventRow = (event) => ({ id: event.id, type: 'event', event });

function splitEvents(events, nowMs) {
  const sortedEvents = [...events].sort(compareStartDates);
  const isPast = (event) => getEventStatus(event, nowMs) === 'past';
  return {
    upcoming: sortedEvents.filter((event) => !isPast(event)).map(toEventRow),
    past: sortedEvents.filter(isPast).reverse().map(toEventRow),
  };
}

/** `tab` is `upcoming`, soonest first, or `past`, latest first. */
export function listEventRows(events, tab, nowMs) {
  const rows = splitEvents(events, nowMs)[tab];
  return createSection(formatCount(rows.length, 'race weekend'), rows);
}

/** Finds the events, upcoming and past, whose name, track or year has every word of `query`. */
export function listSearchRows(events, query, nowMs) {
  const matches = events.filter(({ name, track, startDate }) =>
    matchesSearch(`${name} ${track} ${startDate.slice(0, 4)}`, query),
  );
  const { upcoming, past } = splitEvents(matches, nowMs);
  return [...createSection('Upcoming', upcoming), ...createSection('Past', past)];
}

export function listSessionRows(sessions, nowMs) {
  const rows = sortSessions(sessions).map((session) => ({
    id: session.id,
    type: 'session',
    session,
    isFinished: getSessionStatus(session, nowMs) === 'finished',
  }));
  return [
    ...createSection(
      'Coming up',
      rows.filter((row) => !row.isFinished),
    ),
    ...createSection('Driven', rows.filter((row) => row.isFinished).reverse()),
  ];
}
