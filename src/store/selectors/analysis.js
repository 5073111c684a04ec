import {
  extractFindings,
  findBestLap,
  findLayoutId,
  summarizeCorners,
} from '@outlap/domain/analysis';
import { sortSessions } from '@outlap/domain/schedule';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { selectLocalLayouts, selectSessionLaps } from './laps';
import { selectRecord, selectRecordsWhere } from './records';

const getLayoutId = weakMapMemoize(findLayoutId);
const getBestLap = weakMapMemoize(findBestLap);
const getCorners = weakMapMemoize(summarizeCorners);
const getFindings = weakMapMemoize(extractFindings);

/** Finds a synced layout, or one that this phone derived while offline. */
export function selectLayout(state, id) {
  return (
    selectRecord(state, 'trackLayout', id) ??
    selectLocalLayouts(state).find((layout) => layout.id === id)
  );
}

export function selectSessionLayout(state, sessionId) {
  return selectLayout(state, getLayoutId(selectSessionLaps(state, sessionId)));
}

/** Returns the layout of the event's latest session that has one. */
export function selectEventLayout(state, eventId) {
  return sortSessions(selectRecordsWhere(state, 'session', 'eventId', eventId))
    .map((session) => selectSessionLayout(state, session.id))
    .filter(Boolean)
    .at(-1);
}

export function selectSessionBestLap(state, sessionId) {
  return getBestLap(selectSessionLaps(state, sessionId));
}

/** Returns the best lap of each of the event's sessions that has one. Compare it shallowly. */
export function selectEventBestLaps(state, eventId) {
  return sortSessions(selectRecordsWhere(state, 'session', 'eventId', eventId))
    .map((session) => selectSessionBestLap(state, session.id))
    .filter(Boolean);
}

/** Is empty without a valid lap on a layout. */
export function selectSessionCorners(state, sessionId) {
  return getCorners(selectSessionLayout(state, sessionId), selectSessionLaps(state, sessionId));
}

export function selectSessionFindings(state, sessionId) {
  return getFindings(selectSessionCorners(state, sessionId));
}
