// NMEA 0183. RMC sentences hold everything; GGA sentences serve a log that has no RMC.
import { DomainError } from '../../errors/index.js';
import { readNumber } from '../text/numbers.js';
import { decodePackedTimes } from '../text/times.js';
import { buildLog } from '../trace/build-log.js';
import { appendNumber, createNumberList, getNumbers } from '../trace/number-list.js';
import { KPH_PER_UNIT } from '../trace/speed.js';

const [DOLLAR, ASTERISK, COMMA, POINT, SPACE, ZERO] = Array.from('$*,. 0', (mark) =>
  mark.charCodeAt(0),
);
const [ACTIVE, SOUTH, WEST] = Array.from('ASW', (character) => character.charCodeAt(0));
const getTypeCode = (first, second, third) => (first << 16) | (second << 8) | third;
const [RMC, GGA] = ['RMC', 'GGA'].map((type) =>
  getTypeCode(...Array.from(type, (character) => character.charCodeAt(0))),
);
const USED_FIELD_COUNT = 10;
const HEX_DIGITS = Float64Array.from({ length: 256 }, (_, byte) =>
  parseInt(String.fromCharCode(byte), 16),
);

function createFixes() {
  const [times, latitudes, longitudes, speeds] = [0, 1, 2, 3].map(() => createNumberList());
  return { times, latitudes, longitudes, speeds, date: NaN };
}

const readField = (bytes, fieldStarts, index) =>
  readNumber(bytes, fieldStarts[index], fieldStarts[index + 1] - 1, POINT);

/** Reads `dddmm.mmmm` and the hemisphere in the next field. */
function readDegrees(bytes, fieldStarts, index) {
  const value = readField(bytes, fieldStarts, index);
  const hemisphere = bytes[fieldStarts[index + 1]];
  const degrees = Math.floor(value / 100) + (value % 100) / 60;
  return hemisphere === SOUTH || hemisphere === WEST ? -degrees : degrees;
}

function appendFix(fixes, bytes, fieldStarts, latitudeField) {
  appendNumber(fixes.times, readField(bytes, fieldStarts, 1));
  appendNumber(fixes.latitudes, readDegrees(bytes, fieldStarts, latitudeField));
  appendNumber(fixes.longitudes, readDegrees(bytes, fieldStarts, latitudeField + 2));
}

function readSentence({ rmc, gga, fieldStarts }, bytes) {
  const typeEnd = fieldStarts[1] - 1;
  const type = getTypeCode(bytes[typeEnd - 3], bytes[typeEnd - 2], bytes[typeEnd - 1]);
  if (type === RMC && bytes[fieldStarts[2]] === ACTIVE) {
    appendFix(rmc, bytes, fieldStarts, 3);
    appendNumber(rmc.speeds, readField(bytes, fieldStarts, 7));
    rmc.date ||= readField(bytes, fieldStarts, 9);
  } else if (type === GGA && rmc.times.length === 0 && bytes[fieldStarts[6]] > ZERO) {
    appendFix(gga, bytes, fieldStarts, 2);
  }
}

/** Real logs hold cut and joined lines, which the checksum rejects. */
function readLines(reader, bytes) {
  const { fieldStarts } = reader;
  let lineStart = bytes.indexOf(DOLLAR);
  while (lineStart >= 0) {
    let checksum = 0;
    let fieldCount = 1;
    let offset = lineStart + 1;
    for (; bytes[offset] !== ASTERISK && bytes[offset] >= SPACE; offset += 1) {
      // A second `$` sets a bit that no checksum has, because joined lines can match by chance.
      checksum = bytes[offset] === DOLLAR ? 0x100 : checksum ^ bytes[offset];
      if (bytes[offset] === COMMA && fieldCount <= USED_FIELD_COUNT) {
        fieldStarts[fieldCount] = offset + 1;
        fieldCount += 1;
      }
    }
    const statedChecksum = HEX_DIGITS[bytes[offset + 1]] * 16 + HEX_DIGITS[bytes[offset + 2]];
    const isWhole = bytes[offset] === ASTERISK && bytes[offset + 3] !== DOLLAR;
    if (!isWhole || checksum !== statedChecksum) {
      reader.rejectedCount += 1;
    } else if (fieldCount > USED_FIELD_COUNT) {
      readSentence(reader, bytes);
    }
    while (bytes[offset] >= SPACE) {
      offset += 1;
    }
    lineStart = bytes.indexOf(DOLLAR, offset);
  }
}

/** Reads `DDMMYY`. */
function getMidnightMs(date) {
  return Date.UTC(2000 + (date % 100), (Math.floor(date / 100) % 100) - 1, Math.floor(date / 1e4));
}

export function* parseNmea({ textFile }) {
  const fieldStarts = new Int32Array(USED_FIELD_COUNT + 1);
  const reader = { rmc: createFixes(), gga: createFixes(), fieldStarts, rejectedCount: 0 };
  for (const bytes of textFile.readLineChunks()) {
    readLines(reader, bytes);
    yield;
  }
  const fixes = reader.rmc.times.length > 0 ? reader.rmc : reader.gga;
  if (reader.rejectedCount > fixes.times.length) {
    const message = `${reader.rejectedCount} sentences fail their checksum`;
    throw new DomainError('bad_checksums', message);
  }
  return yield* buildLog({
    times: decodePackedTimes(getNumbers(fixes.times)),
    latitudes: getNumbers(fixes.latitudes),
    longitudes: getNumbers(fixes.longitudes),
    speeds: fixes === reader.rmc ? getNumbers(fixes.speeds) : undefined,
    speedFactor: KPH_PER_UNIT.knots,
    unixOffsetMs: getMidnightMs(fixes.date),
  });
}
