// Writes a recording in every format that the parsers read, for the tests and the benchmarks.
import { deflateSync } from 'node:zlib';
import * as csv from './csv-writers.js';
import { writeMotecLd } from './ld-writer.js';
import * as text from './text-writers.js';
import { writeXrk } from './xrk-writer.js';

export { createCircleRecording, createSimulatedRecording } from './recording.js';

export const LINE_WRITERS = {
  vbox: text.writeVbox,
  raceCapture: text.writeRaceCapture,
  gpx: text.writeGpx,
  nmea: text.writeNmea,
  aimCsv: csv.writeAimCsv,
  motecCsv: csv.writeMotecCsv,
  raceChronoCsv: csv.writeRaceChronoCsv,
  trackAddictCsv: csv.writeTrackAddictCsv,
  lapLegendCsv: csv.writeLapLegendCsv,
  harrysCsv: csv.writeHarrysCsv,
  raceBoxCsv: csv.writeRaceBoxCsv,
  alfanoCsv: csv.writeAlfanoCsv,
  genericCsv: csv.writeGenericCsv,
};

const BINARY_WRITERS = {
  xrk: writeXrk,
  xrz: (recording, options) => deflateSync(writeXrk(recording, options)),
  motecLd: writeMotecLd,
};

export const DIALECTS = [...Object.keys(BINARY_WRITERS), ...Object.keys(LINE_WRITERS)];

export const encodeLines = (lines) => Buffer.from(`${lines.join('\r\n')}\r\n`);

export function writeLoggerFile(dialect, recording, options) {
  return dialect in BINARY_WRITERS
    ? BINARY_WRITERS[dialect](recording, options)
    : encodeLines(LINE_WRITERS[dialect](recording, options));
}
