// Racelogic VBO: text sections, written by VBOX loggers, RaceChrono and RaceBox.
import { DomainError } from '../../errors/index.js';
import {
  COLUMN_NAMES,
  createTable,
  describeColumn,
  readTraceColumns,
  requireColumn,
  SAMPLE_ROW_COUNT,
} from '../text/table.js';
import { DAY_MS, decodePackedTimes } from '../text/times.js';
import { buildLog } from '../trace/build-log.js';
import { normalizeName } from '../trace/channel-roles.js';
import { scaleValues } from '../trace/series.js';
import { findSpeedFactor, measureSpeedFactor } from '../trace/speed.js';
import { readGates } from './vbox-gates.js';

const CREATION_TIME = /file created on (\d\d?)\/(\d\d?)\/(\d{4})\D+(\d\d?):(\d\d)/i;
// Minutes that are read as degrees give 60 times the logged speed.
const MAX_DEGREE_SPEED_FACTOR = 10;

const cleanLine = (line) => line.replace(/^[\s"]+|[\s",;]+$/g, '');
const splitCells = (line) => line.split(/\s+/);

/** Returns the lines of each section by its name, and how many lines precede the data. */
function readSections(headLines) {
  const sections = new Map();
  let sectionLines = [];
  for (const [lineIndex, line] of headLines.map(cleanLine).entries()) {
    const name = /^\[(.+)\]$/.exec(line)?.[1].toLowerCase();
    if (name === 'data') {
      return { sections, headerLineCount: lineIndex + 1 };
    }
    if (name) {
      sectionLines = [];
      sections.set(name, sectionLines);
    } else if (line) {
      sectionLines.push(line);
    }
  }
  throw new DomainError('no_samples', 'the VBO file has no [data] section');
}

function describeColumns(sections) {
  const longNames = sections.get('header') ?? [];
  const shortNames = sections.get('column names')?.flatMap(splitCells);
  const speedName = longNames.find((name) => /^velocity\s/i.test(name));
  // A leading underscore marks a second position solution.
  const columns = (shortNames ?? longNames).map((name, index) => ({
    ...describeColumn(name, index),
    ...(name.startsWith('_') && { name: '' }),
  }));
  return { columns, speedFactor: speedName && findSpeedFactor(normalizeName(speedName)) };
}

/** The format prescribes minutes of arc with west positive, but some writers use signed degrees. */
function choosePositionScale({ times, latitudes, longitudes, speeds }) {
  const fitsDegrees =
    !latitudes.some((lat) => Math.abs(lat) > 90) && !longitudes.some((lon) => Math.abs(lon) > 180);
  const samples = { t: times, lat: latitudes, lon: longitudes, speed: speeds };
  return fitsDegrees && speeds && measureSpeedFactor(samples) < MAX_DEGREE_SPEED_FACTOR
    ? { lat: 1, lon: 1 }
    : { lat: 1 / 60, lon: -1 / 60 };
}

/** Returns the UTC midnight that puts `firstTimeMs` nearest to the file's local creation time. */
function findMidnightMs(headLines, firstTimeMs) {
  const [, day, month, year, hours, minutes] =
    CREATION_TIME.exec(headLines.slice(0, 5).join()) ?? [];
  const createdAtMs = Date.UTC(year, month - 1, day, hours, minutes);
  return Math.round((createdAtMs - firstTimeMs) / DAY_MS) * DAY_MS;
}

function findTrackName(sections) {
  const findValue = (section, pattern) =>
    sections
      .get(section)
      ?.map((line) => pattern.exec(line)?.[1])
      .find(Boolean);
  return (
    findValue('circuit details', /^circuit\s(.+)/i) ??
    findValue('comments', /^venue\s?:(.+)/i) ??
    findValue('session data', /^name\s(.+)/i)
  );
}

export function* parseVbox({ textFile }) {
  const { headLines } = textFile;
  const { sections, headerLineCount } = readSections(headLines);
  const { columns, speedFactor } = describeColumns(sections);
  const sampleRows = headLines
    .slice(headerLineCount, headerLineCount + SAMPLE_ROW_COUNT)
    .map((line) => splitCells(line.trim()));
  const table = createTable(textFile, { separator: ' ', headerLineCount, columns, sampleRows });
  requireColumn(columns, COLUMN_NAMES.latitude, 'latitude');
  requireColumn(columns, COLUMN_NAMES.longitude, 'longitude');
  const timeColumn = requireColumn(columns, COLUMN_NAMES.time, 'time');

  const rows = yield* readTraceColumns(table, { times: { ...timeColumn, isRequired: true } });
  decodePackedTimes(rows.times);
  yield;
  const scale = choosePositionScale(rows);
  scaleValues(rows.latitudes, scale.lat);
  scaleValues(rows.longitudes, scale.lon);

  const log = yield* buildLog({
    ...rows,
    speedFactor: speedFactor ?? rows.speedFactor,
    unixOffsetMs: findMidnightMs(headLines, rows.times.find(Number.isFinite)),
    trackName: findTrackName(sections),
  });
  return { ...log, ...(yield* readGates(sections.get('laptiming') ?? [], log.samples, scale)) };
}
