import { selectSessionBestLap, selectSessionLayout } from './analysis';
import { selectDebriefStatus } from './debriefs';
import { selectSessionLaps } from './laps';
import { selectRecord, selectRecordsWhere } from './records';
import { selectSheet } from './setups';
import { selectHasCarChanged, selectSafetyState } from './sheetSafety';

const PROGRESS_BY_SAFETY_STATE = { signed: 'done', voided: 'problem', unsigned: 'open' };
const PROGRESS_BY_DEBRIEF_STATUS = { finished: 'done', started: 'started', none: 'open' };

function selectSetupProgress(state, sessionId) {
  if (!selectSheet(state, sessionId)) {
    return 'open';
  }
  return selectHasCarChanged(state, sessionId) ? 'problem' : 'done';
}

function selectDataProgress(state, sessionId) {
  if (selectSessionLaps(state, sessionId).length > 0) {
    return 'done';
  }
  const files = selectRecordsWhere(state, 'telemetryFile', 'sessionId', sessionId);
  if (files.length === 0) {
    return 'open';
  }
  return files.every((file) => file.status === 'failed') ? 'problem' : 'started';
}

/** Returns `open`, `started`, `done` or `problem` per task, as a new object: use `shallowEqual`. */
export function selectSessionProgress(state, sessionId) {
  return {
    setup: selectSetupProgress(state, sessionId),
    safety: PROGRESS_BY_SAFETY_STATE[selectSafetyState(state, sessionId)],
    data: selectDataProgress(state, sessionId),
    debrief: PROGRESS_BY_DEBRIEF_STATUS[selectDebriefStatus(state, sessionId)],
  };
}

/** Returns whether the session holds its car's best lap of the event on that layout. */
export function selectHasEventBestLap(state, sessionId) {
  const bestLap = selectSessionBestLap(state, sessionId);
  const session = selectRecord(state, 'session', sessionId);
  if (!bestLap || !session) {
    return false;
  }
  const layout = selectSessionLayout(state, sessionId);
  return !selectRecordsWhere(state, 'session', 'eventId', session.eventId).some(
    ({ id, carId }) =>
      carId === session.carId &&
      selectSessionLayout(state, id) === layout &&
      selectSessionBestLap(state, id)?.timeMs < bestLap.timeMs,
  );
}
