import { DomainError } from '@outlap/domain/errors';
import { isTransientError } from '../../services/api/httpClient';
import { UPLOAD_PREFIX } from '../../services/cache/cacheNames';
import { getStoredRecord } from '../../services/sync/recordTables';
import { transferFile } from '../../services/uploads/transferFile';
import { selectTables } from '../selectors/records';
import { selectRecordSyncStatus, selectUploads } from '../selectors/sync';
import { uploadChanged, uploadRemoved } from '../slices/uploadsSlice';
import { createSessionThunk } from './sessionThunk';

// The next attempt asks the server for its offset again.
const RESUMABLE_CODES = ['offset_mismatch', 'checksum_mismatch', 'upload_not_found'];

const getUpload = ({ getState }, id) => getState().uploads[id];
const isActive = (upload) => ['queued', 'uploading'].includes(upload?.status);

async function storeUpload({ cache, dispatch }, upload) {
  await cache.writeEntries([[UPLOAD_PREFIX + upload.id, upload]]);
  dispatch(uploadChanged(upload));
}

function setUploadStatus(scope, id, status, error = null) {
  return scope.runExclusive(async () => {
    const upload = getUpload(scope, id);
    if (upload) {
      await storeUpload(scope, { ...upload, status, error });
    }
  });
}

function removeUpload(scope, id) {
  return scope.runExclusive(async () => {
    const upload = getUpload(scope, id);
    if (upload) {
      await scope.cache.removeEntries([UPLOAD_PREFIX + id]);
      await scope.adapters.files.remove(upload.storedName);
      scope.dispatch(uploadRemoved(id));
    }
  });
}

/**
 * Queues a picked `file` for the record `entity`/`recordId`, and resolves to the upload's ID. The
 * file is copied first, because the phone may purge the picker's copy. `params` reach the kind.
 */
export const enqueueUpload = createSessionThunk(async (scope, { file, params = {}, ...target }) => {
  const { files, createId, clock } = scope.adapters;
  const id = createId();
  // Players choose their decoder by the file extension.
  const storedName = id + (file.name.match(/\.[A-Za-z0-9]{1,5}$/)?.[0] ?? '');
  try {
    await files.copyToAppStorage(file.uri, storedName);
  } catch (error) {
    await files.remove(storedName);
    throw new DomainError('not_saved', `copying ${file.name} failed: ${error.message}`);
  }

  await scope.runExclusive(() =>
    storeUpload(scope, {
      ...target,
      id,
      params,
      storedName,
      fileName: file.name,
      sizeBytes: file.sizeBytes,
      receivedBytes: 0,
      status: 'queued',
      error: null,
      sequence: (selectUploads(scope.getState()).at(-1)?.sequence ?? 0) + 1,
      queuedAt: new Date(clock.now()).toISOString(),
    }),
  );
  return id;
});

export const pauseUpload = createSessionThunk((scope, id) => setUploadStatus(scope, id, 'paused'));
export const resumeUpload = createSessionThunk((scope, id) => setUploadStatus(scope, id, 'queued'));
/** Forgets the upload and its copy of the file. Deleting its record is up to the caller. */
export const cancelUpload = createSessionThunk(removeUpload);

/** Returns false when the lane should wait for the next sync round. */
async function runUpload(scope, upload) {
  const { id } = upload;
  const reportProgress = (receivedBytes) => {
    const shouldContinue = isActive(getUpload(scope, id));
    if (shouldContinue) {
      scope.dispatch(uploadChanged({ id, status: 'uploading', receivedBytes }));
    }
    return shouldContinue;
  };

  try {
    if (await transferFile(scope, upload, reportProgress)) {
      await removeUpload(scope, id);
    }
    return true;
  } catch (error) {
    const canResume = isTransientError(error) || RESUMABLE_CODES.includes(error.code);
    if (isActive(getUpload(scope, id))) {
      const failure = { code: error.code, message: error.message, details: error.details };
      await setUploadStatus(scope, id, ...(canResume ? ['queued'] : ['failed', failure]));
    }
    return !canResume;
  }
}

/** An upload waits until the create of its record has reached the server. */
function findNextUpload(state, kind) {
  return selectUploads(state).find(
    (upload) =>
      upload.kind === kind &&
      isActive(upload) &&
      (getStoredRecord(selectTables(state)[upload.entity], upload.recordId) ||
        !selectRecordSyncStatus(state, upload.entity, upload.recordId)),
  );
}

async function runLane(scope, kind) {
  let upload = findNextUpload(scope.getState(), kind);
  while (upload && (await runUpload(scope, upload))) {
    upload = findNextUpload(scope.getState(), kind);
  }
}

/** Starts a lane for each kind that has none running, and resolves when those lanes end. */
export const runUploads = createSessionThunk((scope) => {
  const activeKinds = (scope.tasks.activeUploadKinds ??= new Set());
  const kinds = new Set(selectUploads(scope.getState()).map((upload) => upload.kind));
  const idleKinds = [...kinds].filter((kind) => !activeKinds.has(kind));
  return Promise.all(
    idleKinds.map((kind) => {
      activeKinds.add(kind);
      return runLane(scope, kind).finally(() => activeKinds.delete(kind));
    }),
  );
});
