// Resumable uploads. The feature that owns a file checks its size and quota, calls beginUpload,
// and calls completeUpload once the device has sent every chunk.
import { createHash } from 'node:crypto';
import { constants, open } from 'node:fs/promises';
import { DomainError } from '@outlap/domain/errors';
import { HttpError } from '../../http/errors.js';
import * as queries from './queries.js';

export const MAX_CHUNK_BYTES = 8 * 1024 * 1024;
export const ABANDONED_AFTER_MS = 7 * 24 * 60 * 60 * 1000;

function describeUpload({ id, sizeBytes, receivedBytes }) {
  return { uploadUrl: `/uploads/${id}`, sizeBytes, receivedBytes };
}

async function lockExistingUpload(transaction, id) {
  const upload = await queries.lockUpload(transaction, id);
  if (!upload) {
    throw new HttpError(404, 'upload_not_found', `upload ${id} does not exist`);
  }
  return upload;
}

/** Starts the upload `id`, or returns its progress when it has already begun. */
export async function beginUpload({ clock }, transaction, { id, storageKey, sizeBytes }) {
  const now = new Date(clock.now());
  const upload =
    (await queries.lockUpload(transaction, id)) ??
    (await queries.insertUpload(transaction, { id, storageKey, sizeBytes, now }));
  if (upload.sizeBytes !== sizeBytes || upload.storageKey !== storageKey) {
    throw new DomainError('invalid', `upload ${id} began for a file of ${upload.sizeBytes} bytes`);
  }
  return describeUpload(upload);
}

async function writeDurably(filePath, offset, bytes) {
  const file = await open(filePath, constants.O_WRONLY | constants.O_CREAT);
  try {
    let writtenCount = 0;
    while (writtenCount < bytes.length) {
      const remainingBytes = bytes.subarray(writtenCount);
      const { bytesWritten } = await file.write(remainingBytes, {
        position: offset + writtenCount,
      });
      writtenCount += bytesWritten;
    }
    await file.datasync();
  } finally {
    await file.close();
  }
}

export function appendChunk({ database, storage, clock }, member, { id, offset, sha256, bytes }) {
  if (createHash('sha256').update(bytes).digest('hex') !== sha256) {
    throw new HttpError(400, 'checksum_mismatch', `the chunk at offset ${offset} is corrupt`);
  }
  return database.runInTeamScope(member.teamId, async (transaction) => {
    const upload = await lockExistingUpload(transaction, id);
    if (offset !== upload.receivedBytes) {
      const message = `offset ${offset} is not the confirmed offset ${upload.receivedBytes}`;
      throw new HttpError(409, 'offset_mismatch', message, describeUpload(upload));
    }
    const receivedBytes = offset + bytes.length;
    if (receivedBytes > upload.sizeBytes) {
      throw new DomainError('file_too_large', `the chunk ends after sizeBytes ${upload.sizeBytes}`);
    }
    await writeDurably(await storage.preparePath(upload.storageKey), offset, bytes);
    await queries.updateReceivedBytes(transaction, {
      id,
      receivedBytes,
      now: new Date(clock.now()),
    });
    return describeUpload({ ...upload, receivedBytes });
  });
}

/** Ends a fully received upload and returns `{ storageKey, sizeBytes }`. The caller owns the file. */
export async function completeUpload(transaction, id) {
  const { storageKey, sizeBytes, receivedBytes } = await lockExistingUpload(transaction, id);
  if (receivedBytes !== sizeBytes) {
    const message = `upload ${id} has ${receivedBytes} of ${sizeBytes} bytes`;
    throw new HttpError(409, 'upload_incomplete', message);
  }
  await queries.deleteUpload(transaction, id);
  return { storageKey, sizeBytes };
}

/** Forgets the upload `id`, if it exists. The caller removes its file after the commit. */
export function cancelUpload(transaction, id) {
  return queries.deleteUpload(transaction, id);
}

export async function removeAbandonedUploads({ database, storage, clock }) {
  const cutoffTime = new Date(clock.now() - ABANDONED_AFTER_MS);
  for (const { storageKey } of await queries.deleteUploadsIdleSince(database, cutoffTime)) {
    await storage.remove(storageKey);
  }
}
