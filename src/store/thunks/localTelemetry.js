// Without coverage the phone finds a file's laps itself, with the code that the server runs.
import { DomainError } from '@outlap/domain/errors';
import {
  analyzeFile,
  createLapId,
  createMemorySource,
  describeLogFailure,
  detectFormat,
  DETECTION_BYTES,
  findDuplicateFile,
  isLogFailure,
  matchLaps,
  MAX_ON_PHONE_FILE_BYTES,
} from '@outlap/domain/telemetry';
import { runInSlices } from '../../utils/runInSlices';
import {
  getLocalResultName,
  selectFileLaps,
  selectIsLocalResultReplaced,
  selectLocalLayouts,
  selectLocalResult,
  selectLocalResults,
  selectSessionLaps,
} from '../selectors/laps';
import { selectRecord, selectRecords } from '../selectors/records';
import { selectIsOnline } from '../selectors/sync';
import { LOCAL_PROGRESS_NAME, selectTelemetryUploads } from '../selectors/telemetryFiles';
import { localValueChanged } from '../slices/localSlice';
import { saveEdits } from './edits';
import { runWithLocalResults } from './laps';
import { storeLocalTrace } from './lapTraces';
import { saveLocalValue } from './localValues';
import { createSessionThunk } from './sessionThunk';

/** With a connection, the server gets this long before the phone starts too. */
export const UPLOAD_GRACE_MS = 3000;
const READ_BYTES = 1024 * 1024;
// The share of the progress bar that reading the samples takes. Storing the traces takes the rest.
const PARSE_SHARE = 0.8;
const PROGRESS_STEP_COUNT = 20;

async function readFile({ adapters }, { storedName }, byteCount) {
  const bytes = new Uint8Array(byteCount);
  for (let offset = 0; offset < byteCount; offset += READ_BYTES) {
    const length = Math.min(READ_BYTES, byteCount - offset);
    bytes.set(await adapters.files.readRange(storedName, offset, length), offset);
  }
  return createMemorySource(bytes);
}

/** It throws once the server's result has arrived or the file is removed, which ends the work. */
function reportProgress({ dispatch, getState }, fileId, exactFraction) {
  if (selectIsLocalResultReplaced(getState(), fileId)) {
    throw new DomainError('cancelled', `telemetryFile ${fileId} needs no local result`);
  }
  const fraction = Math.floor(exactFraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT;
  if (getState().local[LOCAL_PROGRESS_NAME]?.fraction !== fraction) {
    dispatch(localValueChanged({ name: LOCAL_PROGRESS_NAME, value: { fileId, fraction } }));
  }
}

function assertIsNoDuplicate(state, file) {
  const duplicate = findDuplicateFile(file, {
    files: selectRecords(state, 'telemetryFile').map((other) => ({
      ...other,
      ...(other.status !== 'ready' && selectLocalResult(state, other.id)),
    })),
    sessionLaps: selectSessionLaps(state, file.sessionId),
  });
  if (duplicate) {
    throw new DomainError('duplicate_file', `the file repeats ${duplicate.id}`, duplicate);
  }
}

async function findLaps(scope, upload) {
  const { getState, adapters } = scope;
  const file = selectRecord(getState(), 'telemetryFile', upload.recordId);
  reportProgress(scope, upload.recordId, 0);
  const source = await readFile(scope, upload, upload.sizeBytes);
  let readFraction = 0;
  const readRange = (offset, length) => {
    readFraction = Math.max(readFraction, offset / source.sizeBytes);
    return source.readRange(offset, length);
  };
  const syncedLayouts = selectRecords(getState(), 'trackLayout');
  const steps = analyzeFile({ ...source, readRange }, [
    ...syncedLayouts,
    ...selectLocalLayouts(getState()),
  ]);
  const { fileValues, ...analysis } = await runInSlices(steps, () =>
    reportProgress(scope, file.id, readFraction * PARSE_SHARE),
  );
  assertIsNoDuplicate(getState(), { ...file, ...fileValues });

  const layout = analysis.layout && { id: adapters.createId(), ...analysis.layout };
  const layoutId = layout?.id ?? null;
  const laps = [];
  for (const { trace, ...lap } of analysis.laps) {
    laps.push({
      ...lap,
      id: createLapId(file.id, lap.number),
      telemetryFileId: file.id,
      sessionId: file.sessionId,
      layoutId,
      isExcluded: false,
      isLocal: true,
      traceKey: trace && (await storeLocalTrace(scope, trace)),
    });
    const storedFraction = laps.length / analysis.laps.length;
    reportProgress(scope, file.id, PARSE_SHARE + (1 - PARSE_SHARE) * storedFraction);
  }
  const isLayoutSynced = syncedLayouts.includes(analysis.layout);
  return { ...fileValues, status: 'ready', layoutId, layout: isLayoutSynced ? null : layout, laps };
}

async function detectDialect(scope, upload) {
  const source = await readFile(scope, upload, Math.min(upload.sizeBytes, DETECTION_BYTES));
  const detection = detectFormat(source);
  if (!detection) {
    throw new DomainError('unsupported_file', `${upload.fileName} matches no logger format`);
  }
  const isTooLarge = upload.sizeBytes > MAX_ON_PHONE_FILE_BYTES;
  return { ...detection, status: isTooLarge ? 'deferred' : 'detected' };
}

/** Any fault that is not the file's, such as a full disk, leaves the file to the server. */
async function storeLocalResult(scope, upload, createValues) {
  const { dispatch, getState } = scope;
  const id = upload.recordId;
  const saveValues = (values) =>
    dispatch(
      saveLocalValue(getLocalResultName(id), {
        ...selectLocalResult(getState(), id),
        id,
        ...values,
      }),
    );
  try {
    await saveValues(await createValues(scope, upload));
  } catch (error) {
    await saveValues(
      isLogFailure(error)
        ? { status: 'failed', ...describeLogFailure(error) }
        : { status: 'deferred' },
    );
  } finally {
    dispatch(localValueChanged({ name: LOCAL_PROGRESS_NAME, value: undefined }));
  }
}

function findNextStep({ getState, adapters }) {
  const state = getState();
  const uploads = selectTelemetryUploads(state).filter(
    ({ recordId }) => !selectIsLocalResultReplaced(state, recordId),
  );
  const getStatus = ({ recordId }) => selectLocalResult(state, recordId)?.status;
  const isWaiting = ({ queuedAt }) =>
    !selectIsOnline(state) || adapters.clock.now() - Date.parse(queuedAt) >= UPLOAD_GRACE_MS;

  const newUpload = uploads.find((upload) => !getStatus(upload));
  const waitingUpload = uploads.find(
    (upload) => getStatus(upload) === 'detected' && isWaiting(upload),
  );
  return newUpload ? [newUpload, detectDialect] : waitingUpload && [waitingUpload, findLaps];
}

/** Detects the format of each queued file, and finds the laps of those that the server lacks. */
export const readQueuedFiles = createSessionThunk(async (scope) => {
  const { tasks } = scope;
  if (tasks.isReadingTelemetry) {
    return;
  }
  tasks.isReadingTelemetry = true;
  try {
    for (let step = findNextStep(scope); step; step = findNextStep(scope)) {
      await storeLocalResult(scope, ...step);
    }
  } finally {
    tasks.isReadingTelemetry = false;
  }
});

/** Returns the edits that give the server's laps the runs and exclusions of the phone's. */
function listCarriedEdits(state, { id, laps: localLaps = [] }) {
  const file = selectRecord(state, 'telemetryFile', id);
  return matchLaps(selectFileLaps(state, id), localLaps).flatMap(
    ({ lap, previousLap, isSameLap }) => {
      const { sessionId, isExcluded } = previousLap ?? {};
      const isMoved = sessionId !== file?.sessionId && selectRecord(state, 'session', sessionId);
      const payload = {
        ...(isMoved && { sessionId }),
        ...(isSameLap && isExcluded && { isExcluded }),
      };
      return Object.keys(payload).length > 0
        ? [{ entity: 'lap', op: 'update', entityId: lap.id, payload }]
        : [];
    },
  );
}

export const listReplacedResults = (state) =>
  selectLocalResults(state).filter(({ id }) => selectIsLocalResultReplaced(state, id));

/** Forgets each local result that the server has replaced, after passing on the user's edits. */
export const releaseReplacedResults = createSessionThunk((scope) =>
  runWithLocalResults(scope, async () => {
    const { dispatch, getState } = scope;
    for (const result of listReplacedResults(getState())) {
      await dispatch(saveEdits(listCarriedEdits(getState(), result)));
      await dispatch(saveLocalValue(getLocalResultName(result.id), undefined));
    }
  }),
);
