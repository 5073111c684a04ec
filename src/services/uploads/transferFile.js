import { DomainError } from '@outlap/domain/errors';
import { sendChunk } from '../api/uploads';
import { UPLOAD_KINDS } from './uploadKinds';

// React Native base64-encodes a request body on the JavaScript thread, so chunks stay small.
const CHUNK_BYTES = 1024 * 1024;

async function readChunk({ files, cipher }, upload, offset) {
  const length = Math.min(CHUNK_BYTES, upload.sizeBytes - offset);
  const bytes = await files.readRange(upload.storedName, offset, length).catch(() => undefined);
  if (bytes?.length !== length) {
    throw new DomainError('file_missing', `${upload.storedName} has no bytes at offset ${offset}`);
  }
  return { offset, bytes, sha256: await cipher.hashSha256(bytes) };
}

/**
 * Sends a file from the server's confirmed offset. It stops early, and returns false, once
 * `reportProgress(receivedBytes)` returns false.
 */
export async function transferFile({ api, adapters }, upload, reportProgress) {
  const kind = UPLOAD_KINDS[upload.kind];
  const { uploadUrl, receivedBytes } = await kind.begin(api, upload);

  let offset = receivedBytes;
  while (reportProgress(offset)) {
    if (offset >= upload.sizeBytes) {
      await kind.finish(api, upload);
      return true;
    }
    const chunk = await readChunk(adapters, upload, offset);
    offset = (await sendChunk(api, uploadUrl, chunk)).receivedBytes;
  }
  return false;
}
