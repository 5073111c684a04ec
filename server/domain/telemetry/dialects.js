// File extensions are unreliable, so a dialect is recognized by content, in this order.
import { parseAimCsv } from './formats/aim-csv.js';
import { parseAlfanoCsv } from './formats/alfano-csv.js';
import { parseGenericCsv } from './formats/generic-csv.js';
import { parseGpx } from './formats/gpx.js';
import { parseHarrysCsv } from './formats/harrys-csv.js';
import { parseLapLegendCsv } from './formats/lap-legend-csv.js';
import { parseMotecCsv } from './formats/motec-csv.js';
import { isMotecLd, parseMotecLd } from './formats/motec-ld.js';
import { parseNmea } from './formats/nmea.js';
import { parseRaceBoxCsv } from './formats/racebox-csv.js';
import { parseRaceCapture, RACECAPTURE_HEADER } from './formats/racecapture.js';
import { parseRaceChronoCsv } from './formats/racechrono-csv.js';
import { parseTrackAddictCsv } from './formats/trackaddict-csv.js';
import { parseVbox } from './formats/vbox.js';
import { parseXrk } from './formats/xrk/index.js';
import { isXrk } from './formats/xrk/scanner.js';
import { isXrz, parseXrz } from './formats/xrz.js';
import { hasPositionHeader } from './text/csv-table.js';
import { openTextFile } from './text/text-file.js';

const BINARY_HEAD_BYTES = 4096;
const SIGNATURE_LINE_COUNT = 100;
const SIGNATURE_LINE_LENGTH = 300;

const BINARY_DIALECTS = [
  { dialect: 'xrk', format: 'xrk', isMatch: isXrk, parse: parseXrk },
  { dialect: 'xrz', format: 'xrk', isMatch: isXrz, parse: parseXrz },
  { dialect: 'motecLd', format: 'ld', isMatch: isMotecLd, parse: parseMotecLd },
];

// A signature matches one of the first lines, with its quotes removed and commas as separators.
const TEXT_DIALECTS = [
  ['vbox', 'vbox', /^\[(header|column names)\]/i, parseVbox],
  ['aimCsv', 'csv', /^format,aim csv file/i, parseAimCsv],
  ['motecCsv', 'csv', /^format,motec csv file/i, parseMotecCsv],
  ['raceChronoCsv', 'csv', /^this file is created using racechrono/i, parseRaceChronoCsv],
  ['trackAddictCsv', 'csv', /^# racerender data/i, parseTrackAddictCsv],
  ['lapLegendCsv', 'csv', /^# lap legend/i, parseLapLegendCsv],
  ['harrysCsv', 'csv', /^(harry.s gps laptimer|index,lapindex)/i, parseHarrysCsv],
  ['raceBoxCsv', 'csv', /^(record,time,latitude,longitude|format,racebox)/i, parseRaceBoxCsv],
  ['alfanoCsv', 'csv', /(^|,)time lap(,|$)/i, parseAlfanoCsv],
  ['gpx', 'gpx', /<gpx(\s|>|$)/, parseGpx],
  ['nmea', 'nmea', /^\$G[A-Z](RMC|GGA),/, parseNmea],
].map(([dialect, format, signature, parse]) => ({ dialect, format, signature, parse }));

const RACECAPTURE = { dialect: 'raceCapture', format: 'racecapture', parse: parseRaceCapture };
const GENERIC_CSV = { dialect: 'genericCsv', format: 'csv', parse: parseGenericCsv };

function findTextDialect(textFile) {
  const firstLines = textFile.headLines
    .slice(0, SIGNATURE_LINE_COUNT)
    .map((line) => line.slice(0, SIGNATURE_LINE_LENGTH));
  if (firstLines.some((line) => RACECAPTURE_HEADER.test(line))) {
    return RACECAPTURE;
  }
  const plainLines = firstLines.map((line) =>
    line
      .replace(/"/g, '')
      .replace(/ *[,;\t|] */g, ',')
      .trim(),
  );
  return (
    TEXT_DIALECTS.find(({ signature }) => plainLines.some((line) => signature.test(line))) ??
    (hasPositionHeader(textFile) ? GENERIC_CSV : undefined)
  );
}

/** Returns `{ format, dialect, parse() }` for a byte source, or null when no dialect matches. */
export function findDialect(source) {
  const head = source.readRange(0, BINARY_HEAD_BYTES);
  const binaryDialect = BINARY_DIALECTS.find(({ isMatch }) => isMatch(head));
  const textFile = binaryDialect ? undefined : openTextFile(source);
  const { format, dialect, parse } = binaryDialect ?? findTextDialect(textFile) ?? {};
  return parse ? { format, dialect, parse: () => parse({ source, textFile }) } : null;
}
