// A table is `{ textFile, layout, columns, sampleRows }`: the header of a delimited file, resolved.
// A column is `{ index, label, name, unit, source }`, where the last three are normalized.
import { DomainError } from '../../errors/index.js';
import { listRoleCandidates, normalizeName } from '../trace/channel-roles.js';
import { getMedian } from '../trace/number-list.js';
import { findSpeedFactor } from '../trace/speed.js';
import { chooseDecimalMark, parseCellNumber } from './numbers.js';
import { readColumns } from './read-columns.js';

export const SAMPLE_ROW_COUNT = 40;

const CHANNEL_UNIT = /\s*(%|bar|psi|[km]pa|rpm|mm|deg|°)$/i;
const CHANNEL_VALUES_BY_WORD = new Map(
  Object.entries({ off: 0, on: 1, false: 0, true: 1, no: 0, yes: 1, r: -1, n: 0 }),
);

// Within each list, the earlier pattern is preferred.
export const COLUMN_NAMES = {
  time: [
    /^(absolutetime|timestamp)(s|sec|ms|utc)?$/,
    /^time(s|secs?|seconds|ms|utc)?$/,
    /^(utc|gps|gnss|unix|session|elapsed|date)(time|timestamp)(s|secs?|ms)?$/,
    /^(t|utc|elapsed|seconds|millis)$/,
  ],
  latitude: [/^(gps|gnss)?(latitude|lat)(deg|degrees)?$/],
  longitude: [/^(gps|gnss)?(longitude|long|lon|lng)(deg|degrees)?$/],
  speed: [
    /^((gps|gnss)speed|speedgps)(kph|kmh|mph|ms|mps|knots)?$/,
    /^(speed|velocity)(kph|kmh|mph|ms|mps|knots)?$|^(kph|kmh|mph)$/,
    /^groundspeed$/,
    /^(corr|vehicle|ecu|obd|obdii|wheel|drive)speed(kph|kmh|mph|ms|mps)?$/,
  ],
  lap: [/^lap(number|num|no|index|count)?$/],
};

/** Splits a label such as `Speed (m/s) *obd` into its name, unit and source. */
export function describeColumn(label, index, { unit = '', source = '' } = {}) {
  const [nameAndUnit, labelSource = source] = label.split('*');
  const [name, labelUnit = unit] = nameAndUnit.split(/[([]/);
  return {
    index,
    label: label.trim().slice(0, 40),
    name: normalizeName(name),
    unit: normalizeName(labelUnit),
    source: normalizeName(labelSource),
  };
}

/** Prefers a column that the GNSS receiver or no named source supplies. */
export function findColumn(columns, patterns) {
  const matches = patterns.flatMap((pattern) => columns.filter(({ name }) => pattern.test(name)));
  return matches.find(({ source }) => source === '' || source.endsWith('gps')) ?? matches[0];
}

export function requireColumn(columns, patterns, columnName) {
  const column = findColumn(columns, patterns);
  if (!column) {
    const details = { column: columnName };
    throw new DomainError('missing_column', `no column holds the ${columnName}`, details);
  }
  return column;
}

/** `sampleRows` are the cells of the first data rows. */
export function createTable(textFile, { separator, headerLineCount, columns, sampleRows }) {
  const namedCellCount = columns.reduce(
    (count, { label, index }) => (label ? index + 1 : count),
    0,
  );
  const usualCellCount = getMedian(sampleRows.map((cells) => cells.length)) ?? namedCellCount;
  const layout = {
    separator,
    decimalMark: chooseDecimalMark(sampleRows.flat()),
    headerLineCount,
    minCellCount: Math.min(namedCellCount, usualCellCount),
    maxCellCount: columns.length,
  };
  return { textFile, layout, columns, sampleRows };
}

/** Reads a channel's cell that holds a unit, a switch's state or a gear's letter. */
function parseChannelText(text, decimalMark) {
  const wordValue = CHANNEL_VALUES_BY_WORD.get(text.toLowerCase());
  return wordValue ?? parseCellNumber(text.replace(CHANNEL_UNIT, ''), decimalMark);
}

/**
 * Reads the positions, the speed and the channels of `table`, as the rows that buildLog takes,
 * and each of `extraColumns` into an array of the same key.
 */
export function* readTraceColumns(table, extraColumns, onComment) {
  const { textFile, layout, columns } = table;
  const latitude = findColumn(columns, COLUMN_NAMES.latitude);
  const longitude = findColumn(columns, COLUMN_NAMES.longitude);
  const speed = findColumn(columns, COLUMN_NAMES.speed);
  const hasPosition = latitude && longitude;

  const namedColumns = Object.entries({
    latitudes: hasPosition && { ...latitude, isRequired: true },
    longitudes: hasPosition && { ...longitude, isRequired: true },
    speeds: speed && { ...speed, isRequired: true, ArrayType: Float32Array },
    ...extraColumns,
  }).filter(([, column]) => column);
  const channelColumns = listRoleCandidates(columns).map((column) => ({
    ...column,
    ArrayType: Float32Array,
    parseText: parseChannelText,
  }));

  const allColumns = [...channelColumns, ...namedColumns.map(([, column]) => column)];
  const arrays = yield* readColumns(textFile, layout, allColumns, onComment);
  const namedArrays = arrays.slice(channelColumns.length);
  return {
    ...Object.fromEntries(namedColumns.map(([key], index) => [key, namedArrays[index]])),
    speedFactor: speed && (findSpeedFactor(speed.unit) ?? findSpeedFactor(speed.name)),
    channels: channelColumns.map(({ role }, index) => ({ role, values: arrays[index] })),
  };
}
