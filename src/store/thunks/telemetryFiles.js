import { retryTelemetryFile } from '../../services/api/telemetry';
import { createRecord, deleteRecord } from './edits';
import { createSessionThunk } from './sessionThunk';
import { syncNow } from './sync';
import { deleteRecordWithUploads, enqueueUpload } from './uploads';

/** Queues a picked file for the session. A file over the size limit is refused before any copy. */
export const addTelemetryFile = createSessionThunk(async ({ dispatch }, sessionId, file) => {
  const payload = { sessionId, fileName: file.name, sizeBytes: file.sizeBytes };
  const recordId = await dispatch(createRecord('telemetryFile', payload));
  try {
    await dispatch(enqueueUpload({ kind: 'telemetry', entity: 'telemetryFile', recordId, file }));
  } catch (error) {
    await dispatch(deleteRecord('telemetryFile', recordId));
    throw error;
  }
  return recordId;
});

/** Deletes the file with its laps, and stops its upload. */
export const removeTelemetryFile = (fileId) => deleteRecordWithUploads('telemetryFile', fileId);

export const retryParse = createSessionThunk(async ({ api, dispatch }, fileId) => {
  await retryTelemetryFile(api, fileId);
  await dispatch(syncNow());
});
