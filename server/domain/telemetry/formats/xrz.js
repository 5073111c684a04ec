// AiM XRZ: an XRK file in one zlib stream.
import { Unzlib } from 'fflate';
import { DomainError } from '../../errors/index.js';
import { createMemorySource, readChunks } from '../byte-source.js';
import { parseXrkStream } from './xrk/index.js';
import { isXrk } from './xrk/scanner.js';

// Deflate expands by at most 1032 to 1, so this bounds the memory of one step.
const COMPRESSED_CHUNK_BYTES = 32 * 1024;
const DETECTION_BYTES = 2048;
// Real files inflate to less than three times their size.
const MAX_INFLATION_RATIO = 8;
const MIN_INFLATION_LIMIT_BYTES = 32 * 1024 * 1024;

/** Real files end before their stream does, so the inflater is never told that the input ended. */
function* inflateChunks(source) {
  const limitBytes = Math.max(MIN_INFLATION_LIMIT_BYTES, source.sizeBytes * MAX_INFLATION_RATIO);
  const outputs = [];
  const inflater = new Unzlib((output) => outputs.push(output));
  let inflatedBytes = 0;
  for (const chunk of readChunks(source, { chunkBytes: COMPRESSED_CHUNK_BYTES })) {
    try {
      inflater.push(chunk);
    } catch (error) {
      throw new DomainError('damaged_file', `the zlib stream is corrupt: ${error.message}`);
    }
    for (const output of outputs.splice(0)) {
      inflatedBytes += output.length;
      if (inflatedBytes > limitBytes) {
        throw new DomainError('damaged_file', `the XRZ file inflates beyond ${limitBytes} bytes`);
      }
      yield output;
    }
  }
}

export function isXrz(bytes) {
  if (bytes[0] !== 0x78 || ((bytes[0] << 8) | bytes[1]) % 31 !== 0) {
    return false;
  }
  try {
    const [output = []] = inflateChunks(createMemorySource(bytes.subarray(0, DETECTION_BYTES)));
    return isXrk(output);
  } catch {
    return false;
  }
}

export const parseXrz = ({ source }) => parseXrkStream(() => inflateChunks(source));
