import { createSelector } from '@reduxjs/toolkit';
import { selectIsLocalResultReplaced, selectLocalResult, selectSessionLaps } from './laps';
import { selectRecord, selectRecords } from './records';
import { selectIsOnline, selectUploads } from './sync';

export const LOCAL_PROGRESS_NAME = 'telemetryProgress';

export const selectTelemetryUploads = createSelector([selectUploads], (uploads) =>
  uploads.filter((upload) => upload.kind === 'telemetry'),
);

const selectFileUpload = (state, fileId) =>
  selectTelemetryUploads(state).find((upload) => upload.recordId === fileId);

/** Returns the files that were added to the session or give it laps, the newest first. */
export const selectSessionFiles = createSelector(
  [(state) => selectRecords(state, 'telemetryFile'), selectSessionLaps, (_state, id) => id],
  (files, laps, sessionId) => {
    const lapFileIds = new Set(laps.map((lap) => lap.telemetryFileId));
    return files
      .filter((file) => file.sessionId === sessionId || lapFileIds.has(file.id))
      .sort((a, b) => b.createdAt.localeCompare(a.createdAt) || a.id.localeCompare(b.id));
  },
);

function getStage({ file, upload, localResult, isOnline }) {
  const failure = [file, localResult].find((result) => result?.status === 'failed');
  if (file.status === 'ready') {
    return 'ready';
  }
  if (failure) {
    return failure.errorCode === 'duplicate_file' ? 'duplicate' : 'failed';
  }
  if (upload?.status === 'failed' || upload?.status === 'paused') {
    return upload.status === 'failed' ? 'uploadFailed' : 'paused';
  }
  if (!isOnline) {
    return 'offline';
  }
  if (file.status === 'parsing') {
    return 'parsing';
  }
  return upload?.status === 'uploading' || file.status === 'uploading' ? 'uploading' : 'queued';
}

/**
 * Joins a file's record, its upload and what this phone found in it. `stage` is queued, offline,
 * uploading, paused, uploadFailed, parsing, ready, duplicate or failed. `result` is what this
 * phone found, until the server's result arrives in the record. Compare the return value shallowly.
 */
export function selectFileImport(state, fileId) {
  const file = selectRecord(state, 'telemetryFile', fileId);
  if (!file) {
    return undefined;
  }
  const upload = selectFileUpload(state, fileId);
  const isReplaced = selectIsLocalResultReplaced(state, fileId);
  const localResult = isReplaced ? undefined : selectLocalResult(state, fileId);
  const progress = state.local[LOCAL_PROGRESS_NAME];
  return {
    file,
    upload,
    result: localResult ?? file,
    error: file.error ?? localResult?.error,
    stage: getStage({ file, upload, localResult, isOnline: selectIsOnline(state) }),
    localFraction: progress?.fileId === fileId ? progress.fraction : undefined,
  };
}

/** Returns the import of the session's newest file that is in progress or has failed. */
export function selectOpenImport(state, sessionId) {
  return selectSessionFiles(state, sessionId)
    .map((file) => selectFileImport(state, file.id))
    .find(({ stage }) => stage !== 'ready' && stage !== 'duplicate');
}
