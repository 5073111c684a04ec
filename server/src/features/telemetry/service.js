import { DomainError } from '@outlap/domain/errors';
import { assertTelemetryFileSize } from '@outlap/domain/telemetry';
import { selectRecord, updateRecord } from '../sync/record-queries.js';
import { runAsMember } from '../teams/membership.js';
import { beginUpload, completeUpload } from '../uploads/service.js';
import { getOriginalKey, getTraceStorageKey } from './storage-keys.js';

export const PARSE_QUEUE = 'telemetry-parse';

const isAwaitingBytes = ({ status }) => status === 'queued' || status === 'uploading';

async function requireFile(transaction, fileId) {
  const file = await selectRecord(transaction, 'telemetryFile', fileId);
  if (!file) {
    throw new DomainError('not_found', `telemetryFile ${fileId} does not exist`);
  }
  return file;
}

export function enqueueParse({ jobQueue }, transaction, fileId, options) {
  return jobQueue.enqueue(
    transaction,
    PARSE_QUEUE,
    { teamId: transaction.teamId, fileId },
    options,
  );
}

async function startParsing(context, transaction, file) {
  const values = { status: 'parsing', error: null, errorCode: null };
  await updateRecord(transaction, 'telemetryFile', { ...file, ...values });
  await enqueueParse(context, transaction, file.id);
  return { status: values.status };
}

/** Starts or resumes the upload of a file whose record exists. */
export function beginFileUpload(context, member, { telemetryFileId, sizeBytes }) {
  assertTelemetryFileSize(sizeBytes);
  return runAsMember(context, member, 'track:write', async (transaction) => {
    const file = await requireFile(transaction, telemetryFileId);
    if (sizeBytes !== file.sizeBytes) {
      const message = `sizeBytes ${sizeBytes} is not the record's sizeBytes ${file.sizeBytes}`;
      throw new DomainError('invalid', message);
    }
    if (!isAwaitingBytes(file)) {
      return { uploadUrl: `/uploads/${file.id}`, sizeBytes, receivedBytes: sizeBytes };
    }
    if (file.status === 'queued') {
      await updateRecord(transaction, 'telemetryFile', { ...file, status: 'uploading' });
    }
    const storageKey = getOriginalKey(member.teamId, file.id);
    return beginUpload(context, transaction, { id: file.id, storageKey, sizeBytes });
  });
}

/** Ends the upload and queues the parse. A repeated call changes nothing. */
export function processFile(context, member, fileId) {
  return runAsMember(context, member, 'track:write', async (transaction) => {
    const file = await requireFile(transaction, fileId);
    if (!isAwaitingBytes(file)) {
      return { status: file.status };
    }
    await completeUpload(transaction, file.id);
    return startParsing(context, transaction, file);
  });
}

/** Parses a failed file again. Any other file stays as it is. */
export function retryFile(context, member, fileId) {
  return runAsMember(context, member, 'track:write', async (transaction) => {
    const file = await requireFile(transaction, fileId);
    return file.status === 'failed'
      ? startParsing(context, transaction, file)
      : { status: file.status };
  });
}

export async function findTraceStorageKey({ database }, { teamId }, { fileId, traceKey }) {
  const file = await database.runInTeamScope(teamId, (scope) => requireFile(scope, fileId));
  return getTraceStorageKey(teamId, file.id, traceKey);
}
