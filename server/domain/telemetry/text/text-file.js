import { DomainError } from '../../errors/index.js';
import { concatenateBytes, createDataView, readChunks } from '../byte-source.js';

export const LINE_FEED = 0x0a;
export const CARRIAGE_RETURN = 0x0d;

const MAX_LINE_BYTES = 1024 * 1024;
const NON_ASCII = /[\x80-\xff]/;
const ENCODINGS_BY_MARK = [
  { mark: [0xef, 0xbb, 0xbf], encoding: 'utf-8' },
  { mark: [0xff, 0xfe], encoding: 'utf-16le' },
  { mark: [0xfe, 0xff], encoding: 'utf-16be' },
  { mark: [], encoding: 'utf-8' },
];

/** The phone's TextDecoder reads UTF-8 only. */
function decodeUtf16(bytes, isLittleEndian) {
  const view = createDataView(bytes);
  return Array.from({ length: bytes.length >> 1 }, (_, index) =>
    String.fromCharCode(view.getUint16(2 * index, isLittleEndian)),
  ).join('');
}

function* readUtf8Chunks(source) {
  const firstBytes = source.readRange(0, 3);
  const { mark, encoding } = ENCODINGS_BY_MARK.find((entry) =>
    entry.mark.every((byte, index) => firstBytes[index] === byte),
  );
  for (const chunk of readChunks(source, { startOffset: mark.length })) {
    yield encoding === 'utf-8'
      ? chunk
      : new TextEncoder().encode(decodeUtf16(chunk, encoding === 'utf-16le'));
  }
}

export function assertLineLength(length) {
  if (length > MAX_LINE_BYTES) {
    throw new DomainError('damaged_file', `a line exceeds ${MAX_LINE_BYTES} bytes`);
  }
}

/** Yields chunks of whole lines. Each ends with a line break, so scanners need no bounds check. */
function* readLineChunks(source) {
  let remainder = new Uint8Array(0);
  for (const chunk of readUtf8Chunks(source)) {
    const bytes = concatenateBytes(remainder, chunk);
    let end = bytes.length;
    while (end > 0 && bytes[end - 1] !== LINE_FEED && bytes[end - 1] !== CARRIAGE_RETURN) {
      end -= 1;
    }
    remainder = bytes.subarray(end);
    assertLineLength(remainder.length);
    yield bytes.subarray(0, end);
  }
  yield concatenateBytes(remainder, Uint8Array.of(LINE_FEED));
}

/** Returns a text file's first chunk as `headLines`, without the empty ones, and its readers. */
export function openTextFile(source) {
  const chunks = readUtf8Chunks(source);
  const headText = new TextDecoder().decode(chunks.next().value ?? new Uint8Array(0));
  const lines = headText.split(/[\r\n]/);
  const isLastLineCut = lines.length > 1 && !chunks.next().done;
  return {
    headLines: (isLastLineCut ? lines.slice(0, -1) : lines).filter((line) => line !== ''),
    readChunks: () => readUtf8Chunks(source),
    readLineChunks: () => readLineChunks(source),
  };
}

/** Decodes a short run of ASCII, for which a TextDecoder call costs more than the work. */
function readAscii(bytes, start, end) {
  let text = '';
  for (let offset = start; offset < end; offset += 1) {
    text += String.fromCharCode(bytes[offset]);
  }
  return text;
}

/** Returns a cell's trimmed text, with full-width digits and typographic minus signs as ASCII. */
export function readCellText(bytes, start, end) {
  const text = readAscii(bytes, start, end);
  if (!NON_ASCII.test(text)) {
    return text.trim();
  }
  const decodedText = new TextDecoder().decode(bytes.subarray(start, end));
  return decodedText.normalize('NFKC').replace('\u2212', '-').trim();
}
