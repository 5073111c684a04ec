import { numberSessionLaps } from '@outlap/domain/analysis';
import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { selectRecord, selectRecords, selectRecordsWhere } from './records';

const LOCAL_RESULT_PREFIX = 'telemetry/';
const NO_LAPS = [];

const SHALLOW_RESULT_OPTIONS = {
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: shallowEqual },
};

export const getLocalResultName = (fileId) => LOCAL_RESULT_PREFIX + fileId;

/**
 * What this phone found in a file that the server has not parsed yet: the `id`, `status` and
 * result fields of the telemetryFile record, with `laps` and `layout`. `status` is `detected` until
 * the phone has read the whole file, and `deferred` when it leaves that to the server.
 */
export const selectLocalResult = (state, fileId) => state.local[getLocalResultName(fileId)];

export const selectLocalResults = createSelector(
  [(state) => state.local],
  (values) =>
    Object.keys(values)
      .filter((name) => name.startsWith(LOCAL_RESULT_PREFIX))
      .map((name) => values[name]),
  SHALLOW_RESULT_OPTIONS,
);

/** Is true once the server's result for the file has arrived in full, or the file is gone. */
export function selectIsLocalResultReplaced(state, fileId) {
  const file = selectRecord(state, 'telemetryFile', fileId);
  if (file?.status === 'ready') {
    return selectRecordsWhere(state, 'lap', 'telemetryFileId', fileId).length >= file.lapCount;
  }
  // A server fault says nothing about the file, so the phone's laps stay.
  return !file || (file.status === 'failed' && file.errorCode !== 'parse_failed');
}

/** As on the server, the laps of a deleted run return to the session of their file. */
const returnOrphanedLaps = weakMapMemoize((result, fileSessionId, ...deletedIds) => ({
  ...result,
  laps: result.laps.map((lap) =>
    deletedIds.includes(lap.sessionId) ? { ...lap, sessionId: fileSessionId } : lap,
  ),
}));

const listRunIds = weakMapMemoize(({ laps }) => [...new Set(laps.map((lap) => lap.sessionId))]);

function getVisibleResult(state, result) {
  const deletedIds = listRunIds(result).filter((id) => !selectRecord(state, 'session', id));
  const { sessionId } = selectRecord(state, 'telemetryFile', result.id);
  return returnOrphanedLaps(result, sessionId, ...deletedIds);
}

const selectVisibleResults = lruMemoize(
  (state) =>
    selectLocalResults(state)
      .filter(({ id, status }) => status === 'ready' && !selectIsLocalResultReplaced(state, id))
      .map((result) => getVisibleResult(state, result)),
  { resultEqualityCheck: shallowEqual },
);

/** Returns the layouts that only this phone knows. */
export const selectLocalLayouts = createSelector([selectVisibleResults], (results) => {
  const layouts = results.map((result) => result.layout).filter(Boolean);
  return [...new Map(layouts.map((layout) => [layout.id, layout])).values()];
});

function mergeLaps(serverLaps, results, isIncluded) {
  if (results.length === 0) {
    return serverLaps;
  }
  const localFileIds = new Set(results.map((result) => result.id));
  return [
    ...serverLaps.filter((lap) => !localFileIds.has(lap.telemetryFileId)),
    ...results.flatMap((result) => result.laps).filter(isIncluded),
  ];
}

/** Returns every lap in arbitrary order. The phone's own have `isLocal`. */
export const selectLaps = createSelector(
  [(state) => selectRecords(state, 'lap'), selectVisibleResults],
  (serverLaps, results) => mergeLaps(serverLaps, results, () => true),
);

const renumberLap = weakMapMemoize((lap, number) =>
  lap.number === number ? lap : { ...lap, number },
);

function orderLaps(laps, files, results) {
  function getFile(fileId) {
    const [file, result] = [files, results].map((list) => list.find(({ id }) => id === fileId));
    return { createdAt: file?.createdAt, startedAt: file?.startedAt ?? result?.startedAt };
  }
  return numberSessionLaps(laps, getFile).map(({ lap, number }) => renumberLap(lap, number));
}

// Equal contents give the same array, so a change to another session recomputes nothing for this.
const getLapSelector = weakMapMemoize((sessionId) =>
  createSelector(
    [
      (state) => selectRecordsWhere(state, 'lap', 'sessionId', sessionId),
      (state) => selectRecords(state, 'telemetryFile'),
      selectVisibleResults,
    ],
    (serverLaps, files, results) => {
      const laps = mergeLaps(serverLaps, results, (lap) => lap.sessionId === sessionId);
      return laps.length === 0 ? NO_LAPS : orderLaps(laps, files, results);
    },
    SHALLOW_RESULT_OPTIONS,
  ),
);

/**
 * Returns the session's laps in driving order, numbered through all of its files: the server's, or
 * this phone's until they arrive.
 */
export function selectSessionLaps(state, sessionId) {
  return sessionId ? getLapSelector(sessionId)(state) : NO_LAPS;
}

/** Returns one file's laps in driving order, with the file's own numbers, whichever their runs. */
export const selectFileLaps = createSelector(
  [
    (state, fileId) => selectRecordsWhere(state, 'lap', 'telemetryFileId', fileId),
    (state, fileId) => selectVisibleResults(state).find(({ id }) => id === fileId),
  ],
  (serverLaps, result) => result?.laps ?? [...serverLaps].sort((a, b) => a.number - b.number),
);
