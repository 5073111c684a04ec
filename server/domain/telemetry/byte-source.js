// A byte source is `{ sizeBytes, readRange(offset, length) }`. Parsers read it chunk by chunk, so
// their memory follows the number of samples and not the size of the file.

const CHUNK_BYTES = 64 * 1024;

export function createMemorySource(bytes) {
  const view = new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.length);
  return {
    sizeBytes: view.length,
    readRange: (offset, length) => view.subarray(offset, offset + length),
  };
}

export function* readChunks(source, { startOffset = 0, chunkBytes = CHUNK_BYTES } = {}) {
  for (let offset = startOffset; offset < source.sizeBytes; offset += chunkBytes) {
    yield source.readRange(offset, chunkBytes);
  }
}

export function concatenateBytes(first, second) {
  if (first.length === 0) {
    return second;
  }
  const bytes = new Uint8Array(first.length + second.length);
  bytes.set(first);
  bytes.set(second, first.length);
  return bytes;
}

export const createDataView = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** Decodes a fixed-width field of a binary format, which ends at its first NUL. */
export function readString(bytes, offset, maxLength) {
  const field = bytes.subarray(offset, offset + maxLength);
  const nulIndex = field.indexOf(0);
  return new TextDecoder().decode(nulIndex < 0 ? field : field.subarray(0, nulIndex)).trim();
}
