import { DomainError } from '@outlap/domain/errors';
import { isTransientError } from '../../services/api/httpClient';
import { UPLOAD_PREFIX } from '../../services/cache/cacheNames';
import { getStoredRecord } from '../../services/sync/recordTables';
import { transferFile } from '../../services/uploads/transferFile';
import { UPLOAD_KINDS } from '../../services/uploads/uploadKinds';
import { selectRecord, selectTables } from '../selectors/records';
import { selectRecordSyncStatus, selectUploads } from '../selectors/sync';
import { uploadChanged, uploadRemoved } from '../slices/uploadsSlice';
import { deleteRecord } from './edits';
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

/** Forgets the upload and its copy of the file, and leaves its record as it is. */
const removeUpload = createSessionThunk((scope, id) =>
  scope.runExclusive(async () => {
    const upload = getUpload(scope, id);
    if (upload) {
      await scope.cache.removeEntries([UPLOAD_PREFIX + id]);
      await scope.adapters.files.remove(upload.storedName);
      scope.dispatch(uploadRemoved(id));
    }
  }),
);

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

/** Deletes the record first, because a rule may refuse that, and then its queued files. */
export const deleteRecordWithUploads = createSessionThunk(
  async ({ dispatch, getState }, entity, recordId) => {
    if (selectRecord(getState(), entity, recordId)) {
      await dispatch(deleteRecord(entity, recordId));
    }
    const uploads = selectUploads(getState()).filter((upload) => upload.recordId === recordId);
    await Promise.all(uploads.map(({ id }) => dispatch(removeUpload(id))));
  },
);

export const cancelUpload = createSessionThunk((scope, id) => {
  const upload = getUpload(scope, id);
  return scope.dispatch(
    UPLOAD_KINDS[upload?.kind]?.deletesRecordOnCancel
      ? deleteRecordWithUploads(upload.entity, upload.recordId)
      : removeUpload(id),
  );
});

/** Returns false when the uploads of this kind should wait for the next sync round. */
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
      await scope.dispatch(removeUpload(id));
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

async function runUploadsOfKind(scope, kind) {
  let upload = findNextUpload(scope.getState(), kind);
  while (upload && (await runUpload(scope, upload))) {
    upload = findNextUpload(scope.getState(), kind);
  }
}

/**
 * Starts the uploads of each kind that has none running, and resolves when those end. The screen
 * stays on meanwhile, because a locked phone suspends the app.
 */
export const runUploads = createSessionThunk((scope) => {
  const activeKinds = (scope.tasks.activeUploadKinds ??= new Set());
  const startableKinds = Object.keys(UPLOAD_KINDS).filter(
    (kind) => !activeKinds.has(kind) && findNextUpload(scope.getState(), kind),
  );
  return Promise.all(
    startableKinds.map((kind) => {
      activeKinds.add(kind);
      const releaseWakeLock = scope.adapters.acquireWakeLock(kind);
      return runUploadsOfKind(scope, kind).finally(() => {
        releaseWakeLock();
        activeKinds.delete(kind);
      });
    }),
  );
});
