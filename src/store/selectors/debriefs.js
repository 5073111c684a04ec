import { compareCorners } from '@outlap/domain/analysis';
import {
  compareRunConditions,
  getRunConditions,
  listDebriefCorners,
  sortNotes,
} from '@outlap/domain/debrief';
import { createSelector } from '@reduxjs/toolkit';
import { getSessionName } from '../../config/labels';
import { selectSessionBestLap, selectSessionCorners, selectSessionLayout } from './analysis';
import { selectRecord, selectRecordsWhere } from './records';
import {
  selectPreviousSession,
  selectPreviousSheet,
  selectSessionChanges,
  selectSheet,
} from './setups';
import { selectVenueLayout } from './venues';

const DEFAULT_CORNER_COUNT = 10;

const selectSession = (state, sessionId) => selectRecord(state, 'session', sessionId);
const selectDebrief = (state, sessionId) => selectRecord(state, 'debrief', sessionId);
const selectRatings = (state, id) => selectRecordsWhere(state, 'cornerRating', 'sessionId', id);
const selectNotes = (state, id) => selectRecordsWhere(state, 'cornerNote', 'sessionId', id);

/** Returns the session itself, and then every session of its event. */
function selectRelatedSessionIds(state, sessionId) {
  const eventId = selectSession(state, sessionId)?.eventId;
  return [
    sessionId,
    ...selectRecordsWhere(state, 'session', 'eventId', eventId).map(({ id }) => id),
  ];
}

export function selectDebriefLayout(state, sessionId) {
  return (
    selectSessionLayout(state, sessionId) ??
    selectVenueLayout(state, selectSession(state, sessionId)?.eventId)
  );
}

/** The count that one debrief sets serves the rest of its event. */
export function selectCornerCount(state, sessionId) {
  const counts = selectRelatedSessionIds(state, sessionId).map(
    (id) => selectDebrief(state, id)?.cornerCount,
  );
  return counts.find(Boolean) ?? DEFAULT_CORNER_COUNT;
}

/** Another session of the event tells slow corners from fast ones before this one has data. */
function selectClassifiedCorners(state, sessionId) {
  const measuredId = selectRelatedSessionIds(state, sessionId).find(
    (id) => selectSessionCorners(state, id).length > 0,
  );
  return selectSessionCorners(state, measuredId ?? sessionId);
}

/** Returns listDebriefCorners, each with its `speedClass` and the session's `stats` where known. */
export const selectDebriefCorners = createSelector(
  [
    selectDebriefLayout,
    selectCornerCount,
    selectRatings,
    selectNotes,
    (state, sessionId) => selectSessionCorners(state, sessionId),
    selectClassifiedCorners,
  ],
  (layout, cornerCount, ratings, notes, measuredCorners, classifiedCorners) =>
    listDebriefCorners({ layout, cornerCount, ratings, notes }).map((corner) => ({
      ...corner,
      stats: measuredCorners.find(({ id }) => id === corner.id),
      speedClass: classifiedCorners.find(({ id }) => id === corner.id)?.speedClass,
    })),
);

export const selectRunNotes = createSelector([selectNotes], (notes) =>
  sortNotes(notes.filter((note) => note.corner === null)),
);

/** Returns `none`, `started` or `finished`. */
export function selectDebriefStatus(state, sessionId) {
  const debrief = selectDebrief(state, sessionId);
  if (debrief?.completedAt) {
    return 'finished';
  }
  return debrief || selectRatings(state, sessionId).length > 0 ? 'started' : 'none';
}

export const selectRunConditions = createSelector([selectSheet, selectDebrief], getRunConditions);

const selectRun = createSelector(
  [
    selectSession,
    (state, sessionId) => selectSessionBestLap(state, sessionId),
    (state, sessionId) => selectSessionLayout(state, sessionId),
    selectRunConditions,
  ],
  (session, bestLap, layout, conditions) => ({ session, bestLap, layout, conditions }),
);

/** The setup changes count from the car's previous sheet, so the laps must come from that run too. */
function selectPreviousRunId(state, sessionId) {
  const previousSheet = selectSheet(state, sessionId) && selectPreviousSheet(state, sessionId);
  return (previousSheet ?? selectPreviousSession(state, sessionId))?.id;
}

/** Laps compare within one layout. Without GPS, they compare within one event. */
function isSameTrack(run, previousRun) {
  return run.layout && previousRun.layout
    ? run.layout.id === previousRun.layout.id
    : run.session.eventId === previousRun.session.eventId;
}

function selectPreviousRun(state, sessionId) {
  const previousRunId = selectPreviousRunId(state, sessionId);
  return previousRunId && selectRun(state, previousRunId);
}

/**
 * Compares a session with the car's previous run, or returns undefined for its first. `lapDeltaMs`
 * is null unless both have a best lap on the same track; positive deltas are slower.
 */
export const selectRunComparison = createSelector(
  [selectRun, selectPreviousRun, selectSessionChanges],
  (run, previousRun, changes) => {
    if (!previousRun) {
      return undefined;
    }
    const { bestLap, layout, session } = run;
    const previousBestLap = previousRun.bestLap;
    const hasLaps = Boolean(bestLap && previousBestLap);
    const isComparable = hasLaps && isSameTrack(run, previousRun);
    const hasProfiles = isComparable && layout && bestLap.profile && previousBestLap.profile;
    const driverIds = [session.driverMemberId, previousRun.session.driverMemberId];
    return {
      previousSession: previousRun.session,
      changes,
      bestLap,
      previousBestLap,
      isOtherTrack: hasLaps && !isComparable,
      lapDeltaMs: isComparable ? bestLap.timeMs - previousBestLap.timeMs : null,
      cornerDeltas: hasProfiles ? compareCorners(layout, bestLap, previousBestLap) : [],
      hasOtherDriver: driverIds.every(Boolean) && driverIds[0] !== driverIds[1],
      conditions: compareRunConditions(previousRun.conditions, run.conditions),
    };
  },
);

/** Names the previous run, with its event when that is another one. */
export function selectPreviousRunName(state, sessionId) {
  const previousSession = selectSession(state, selectPreviousRunId(state, sessionId));
  if (!previousSession) {
    return undefined;
  }
  const isSameEvent = previousSession.eventId === selectSession(state, sessionId).eventId;
  const event = isSameEvent ? undefined : selectRecord(state, 'event', previousSession.eventId);
  return [getSessionName(previousSession), event?.name].filter(Boolean).join(' of ');
}
