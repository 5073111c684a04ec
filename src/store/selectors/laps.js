import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { selectRecord, selectRecords, selectRecordsWhere } from './records';

const LOCAL_RESULT_PREFIX = 'telemetry/';
const NO_LAPS = [];

const keepEqualResult = {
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
  keepEqualResult,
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

function getShownResult(state, result) {
  const deletedIds = listRunIds(result).filter((id) => !selectRecord(state, 'session', id));
  const { sessionId } = selectRecord(state, 'telemetryFile', result.id);
  return returnOrphanedLaps(result, sessionId, ...deletedIds);
}

const selectShownResults = lruMemoize(
  (state) =>
    selectLocalResults(state)
      .filter(({ id, status }) => status === 'ready' && !selectIsLocalResultReplaced(state, id))
      .map((result) => getShownResult(state, result)),
  { resultEqualityCheck: shallowEqual },
);

/** Returns the layouts that only this phone knows. */
export const selectLocalLayouts = createSelector([selectShownResults], (results) => {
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
  [(state) => selectRecords(state, 'lap'), selectShownResults],
  (serverLaps, results) => mergeLaps(serverLaps, results, () => true),
);

/** Files are ordered by their recording time, or else by when they were added. */
function sortLaps(laps, files, results) {
  const fileIds = [...new Set(laps.map((lap) => lap.telemetryFileId))];
  const getSortKey = (fileId) => {
    const file = files.find(({ id }) => id === fileId);
    const startedAt = file?.startedAt ?? results.find(({ id }) => id === fileId)?.startedAt;
    return `${startedAt ?? file?.createdAt}${fileId}`;
  };
  if (fileIds.length > 1) {
    fileIds.sort((a, b) => (getSortKey(a) < getSortKey(b) ? -1 : 1));
  }
  const getFileIndex = (lap) => fileIds.indexOf(lap.telemetryFileId);
  return [...laps].sort((a, b) => getFileIndex(a) - getFileIndex(b) || a.number - b.number);
}

// Equal contents give the same array, so a change to another session recomputes nothing for this.
const getLapSelector = weakMapMemoize((sessionId) =>
  createSelector(
    [
      (state) => selectRecordsWhere(state, 'lap', 'sessionId', sessionId),
      (state) => selectRecords(state, 'telemetryFile'),
      selectShownResults,
    ],
    (serverLaps, files, results) => {
      const laps = mergeLaps(serverLaps, results, (lap) => lap.sessionId === sessionId);
      return laps.length === 0 ? NO_LAPS : sortLaps(laps, files, results);
    },
    keepEqualResult,
  ),
);

/** Returns the session's laps in driving order: the server's, or this phone's until they arrive. */
export function selectSessionLaps(state, sessionId) {
  return sessionId ? getLapSelector(sessionId)(state) : NO_LAPS;
}

/** Returns one file's laps in driving order, whichever runs they count for. */
export const selectFileLaps = createSelector(
  [
    (state, fileId) => selectRecordsWhere(state, 'lap', 'telemetryFileId', fileId),
    (state, fileId) => selectShownResults(state).find(({ id }) => id === fileId),
  ],
  (serverLaps, result) => result?.laps ?? [...serverLaps].sort((a, b) => a.number - b.number),
);
