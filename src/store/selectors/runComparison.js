import { compareCorners } from '@outlap/domain/analysis';
import { compareRunConditions, listBalanceChanges } from '@outlap/domain/debrief';
import { createSelector } from '@reduxjs/toolkit';
import { getSessionName } from '../../config/labels';
import { selectSessionBestLap, selectSessionLayout } from './analysis';
import { selectDebriefCorners, selectDebriefLayout, selectRunConditions } from './debriefs';
import { selectRecord } from './records';
import {
  selectPreviousSession,
  selectPreviousSheet,
  selectSessionChanges,
  selectSheet,
} from './setups';

const LISTED_BALANCE_CHANGE_COUNT = 5;

const selectSession = (state, sessionId) => selectRecord(state, 'session', sessionId);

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

/** Runs compare within one layout. Without GPS, they compare within one event. */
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

function selectComparableCorners(state, sessionId) {
  const previousRunId = selectPreviousRunId(state, sessionId);
  const getRun = (id) => ({
    session: selectSession(state, id),
    layout: selectDebriefLayout(state, id),
  });
  return previousRunId && isSameTrack(getRun(sessionId), getRun(previousRunId))
    ? selectDebriefCorners(state, previousRunId)
    : undefined;
}

/** Returns the largest balance changes since the car's previous run, if that was on the same track. */
export const selectBalanceChanges = createSelector(
  [selectComparableCorners, selectDebriefCorners],
  (previousCorners, corners) =>
    listBalanceChanges(previousCorners ?? [], corners).slice(0, LISTED_BALANCE_CHANGE_COUNT),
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
