import { findBestLap, findLayoutId, isLapOnLayout } from '@outlap/domain/analysis';
import { createSelector } from '@reduxjs/toolkit';
import { selectLaps, selectLocalLayouts } from './laps';
import { selectRecords } from './records';
import { selectSortedSessions } from './timetable';

const indexById = (records) => new Map(records.map((record) => [record.id, record]));
const createRecordsSelector = (entity) => (state) => selectRecords(state, entity);

/**
 * Returns `{ session, event, car, driver, laps, bestLap, layout }` per session, earliest first. The
 * laps are unordered and keep the numbers of their files.
 */
export const selectSessionEntries = createSelector(
  [
    selectSortedSessions,
    selectLaps,
    selectLocalLayouts,
    ...['trackLayout', 'event', 'car', 'member'].map(createRecordsSelector),
  ],
  (sessions, allLaps, localLayouts, layouts, ...tables) => {
    const layoutsById = indexById([...localLayouts, ...layouts]);
    const [eventsById, carsById, membersById] = tables.map(indexById);
    const lapsBySessionId = new Map(sessions.map((session) => [session.id, []]));
    allLaps.forEach((lap) => lapsBySessionId.get(lap.sessionId)?.push(lap));

    return sessions
      .filter((session) => eventsById.has(session.eventId))
      .map((session) => {
        const laps = lapsBySessionId.get(session.id);
        return {
          session,
          event: eventsById.get(session.eventId),
          car: carsById.get(session.carId),
          driver: membersById.get(session.driverMemberId),
          laps,
          bestLap: findBestLap(laps),
          layout: layoutsById.get(findLayoutId(laps)),
        };
      });
  },
);

/** Returns `{ layout, name, entries }` per layout with a valid lap, the most recently driven first. */
export const selectTracks = createSelector([selectSessionEntries], (allEntries) => {
  const timedEntries = allEntries.filter(({ layout, laps }) =>
    findBestLap(laps.filter((lap) => isLapOnLayout(layout, lap))),
  );
  const layouts = new Set(timedEntries.map((entry) => entry.layout).reverse());
  return [...layouts].map((layout) => {
    const entries = timedEntries.filter((entry) => entry.layout === layout);
    return { layout, name: entries.at(-1).event.track, entries };
  });
});

/** Returns the track name of the latest event on the layout, or undefined. */
export function selectLayoutTrackName(state, layoutId) {
  return selectTracks(state).find(({ layout }) => layout.id === layoutId)?.name;
}
