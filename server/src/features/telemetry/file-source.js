import { closeSync, fstatSync, openSync, readSync } from 'node:fs';

/** Returns `read(source)` for the file as a byte source. Reads block, so keep it off the API thread. */
export function withFileSource(filePath, read) {
  const descriptor = openSync(filePath, 'r');
  function readRange(offset, length) {
    const bytes = new Uint8Array(length);
    return bytes.subarray(0, readSync(descriptor, bytes, 0, length, offset));
  }
  try {
    return read({ sizeBytes: fstatSync(descriptor).size, readRange });
  } finally {
    closeSync(descriptor);
  }
}
