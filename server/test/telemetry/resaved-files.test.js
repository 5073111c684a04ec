// A file that went through a spreadsheet gives the same laps, or an error that names the cause.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import Papa from 'papaparse';
import { createCircleRecording, LINE_WRITERS } from '../../dev/logger-files/index.js';
import { listStatedTimesMs, parseBytes, parseLines } from './support.js';

const recording = createCircleRecording();
const CSV_DIALECTS = Object.keys(LINE_WRITERS).filter(
  (dialect) => dialect.endsWith('Csv') && dialect !== 'alfanoCsv',
);

function resaveLines(lines, { delimiter = ',', convertCell = (cell) => cell, isPadded = false }) {
  const rows = Papa.parse(lines.join('\n'), { delimiter: ',' }).data;
  const width = isPadded ? Math.max(...rows.map((cells) => cells.length)) + 2 : 0;
  const padRow = (cells) => [...cells, ...Array(Math.max(0, width - cells.length)).fill('')];
  return rows.map((cells) => Papa.unparse([padRow(cells.map(convertCell))], { delimiter }));
}

const toDecimalComma = (cell) => cell.replace(/^(-?\d+)\.(\d+)$/, '$1,$2');
const toGrouped = (cell) => cell.replace(/^(\d)(\d{3})$/, '$1,$2');
const toFullWidth = (text) =>
  text.replace(/\d/g, (digit) => String.fromCharCode(0xff10 + Number(digit)));
const joinLines = (lines) => lines.join('\n');

const VARIANTS = {
  'semicolons and decimal commas': (lines) =>
    joinLines(resaveLines(lines, { delimiter: ';', convertCell: toDecimalComma })),
  'quoted decimal commas': (lines) =>
    joinLines(resaveLines(lines, { convertCell: toDecimalComma })),
  'digit grouping': (lines) => joinLines(resaveLines(lines, { convertCell: toGrouped })),
  'typographic minus signs': (lines) => joinLines(lines).replace(/-(122\.)/g, '−$1'),
  tabs: (lines) => joinLines(resaveLines(lines, { delimiter: '\t' })),
  'padded rows': (lines) => joinLines(resaveLines(lines, { isPadded: true })),
  'upper case': (lines) => joinLines(lines).toUpperCase(),
  'title rows': (lines) => joinLines(['Round 3, practice 2', '', ...lines]),
  'empty rows': (lines) => lines.join('\n\n'),
  'carriage returns': (lines) => lines.join('\r'),
  'full-width digits': (lines) =>
    joinLines([...lines.slice(0, -500), ...lines.slice(-500).map(toFullWidth)]),
  'a byte-order mark': (lines) => `\ufeff${joinLines(lines)}`,
  'UTF-16': (lines) => Buffer.from(`\ufeff${joinLines(lines)}`, 'utf16le'),
};

function summarizeLog(log) {
  const { t, lon, speed } = log.samples;
  return [log.dialect, t.length, t.at(-1), lon?.[7], speed[7], log.maxRpm, listStatedTimesMs(log)];
}

for (const dialect of [...CSV_DIALECTS, 'raceCapture']) {
  describe(dialect, () => {
    const lines = LINE_WRITERS[dialect](recording).map((line) =>
      // A spreadsheet reads a RaceCapture descriptor as one cell without its first pair of quotes.
      dialect === 'raceCapture' ? line.replace(/"(\w+)"\|"/g, '$1|"') : line,
    );
    const expected = summarizeLog(parseLines(lines));
    for (const [name, createVariant] of Object.entries(VARIANTS)) {
      test(`gives the same log with ${name}`, () => {
        assert.deepEqual(summarizeLog(parseBytes(Buffer.from(createVariant(lines)))), expected);
      });
    }
  });
}

function parseWithCells(dialect, convertCell) {
  return parseLines(resaveLines(LINE_WRITERS[dialect](recording), { convertCell }));
}

test('Harry’s times that lost their hours give the same laps', () => {
  const log = parseWithCells('harrysCsv', (cell) =>
    cell.replace(/^\d\d:(\d\d:\d\d\.\d)\d+$/, '$1'),
  );
  assert.deepEqual(listStatedTimesMs(log), [30_000, 30_000, 30_000]);
});

function parseThrottle(formatThrottle) {
  const rows = recording.rows.map(({ t, lat, lon, throttle }) =>
    [t / 1000, lat, lon, formatThrottle(throttle)].join(),
  );
  return parseLines(['time,lat,lon,throttle', ...rows]).samples.throttle;
}

const THROTTLE_FORMATS = {
  'a percent sign': (percent) => `${percent}%`,
  'a unit after a no-break space': (percent) => `${percent}.0\u00a0%`,
  'full-width digits': (percent) => toFullWidth(String(percent)),
};

for (const [description, formatThrottle] of Object.entries(THROTTLE_FORMATS)) {
  test(`a channel whose cells have ${description} keeps its values`, () => {
    assert.deepEqual([...parseThrottle(formatThrottle).slice(9, 11)], [0, 100]);
  });
}

test('a channel of a switch’s states gives 0 and 1', () => {
  const throttle = parseThrottle((percent) => (percent > 0 ? 'ON' : 'OFF'));
  assert.deepEqual([...throttle.slice(9, 11)], [0, 1]);
});

test('a channel of numbers that cannot be read is named', () => {
  assert.throws(() => parseThrottle((percent) => `${percent} of 100`), {
    code: 'unreadable_value',
    details: { column: 'throttle', value: '0 of 100' },
  });
});

test('a column of words is not a channel', () => {
  assert.equal(
    parseThrottle(() => 'linear map'),
    null,
  );
});

test('UTF-16 needs no TextDecoder for it, which the phone lacks', (context) => {
  const text = joinLines(LINE_WRITERS.genericCsv(recording));
  const utf8Decoder = new TextDecoder();
  context.mock.method(globalThis, 'TextDecoder', function createUtf8Decoder() {
    return utf8Decoder;
  });

  const { samples } = parseBytes(Buffer.from(`\ufeff${text}`, 'utf16le').swap16());

  assert.equal(samples.t.length, 1051);
});

test('Alfano’s grouped rpm stays whole among decimal commas', () => {
  const lines = LINE_WRITERS.alfanoCsv(recording).map((line) => line.replace(/(\d)\./g, '$1,'));
  assert.equal(parseLines(lines).maxRpm, 6000);
});

test('Alfano’s columns in another order give the same laps', () => {
  const reverseCells = (line) => line.split(';').reverse().join(';');
  const log = parseLines(LINE_WRITERS.alfanoCsv(recording).map(reverseCells));
  assert.deepEqual(listStatedTimesMs(log), [30_000, 30_000, 30_000]);
});

test('a lap number in only the first row of each lap states no laps', () => {
  const rows = recording.rows.map(({ t, lat, lon, lap }) =>
    [t / 1000, lat, lon, recording.crossingsMs.includes(t) ? lap : ''].join(),
  );
  assert.deepEqual(parseLines(['time,lat,lon,lap', ...rows]).statedLaps, []);
});

test('an emptied lap number does not split its lap', () => {
  const lines = LINE_WRITERS.raceChronoCsv(recording);
  lines[300] = lines[300].replace(',1,', ',,');
  assert.deepEqual(listStatedTimesMs(parseLines(lines)), [30_000, 30_000, 30_000]);
});

test('a row of totals is not a lap', () => {
  const lines = [
    ...LINE_WRITERS.harrysCsv(recording),
    'Total,377454,,,13545,42892,-110391,65016,0',
  ];
  assert.deepEqual(listStatedTimesMs(parseLines(lines)), [30_000, 30_000, 30_000]);
});

test('a column that was added to a RaceCapture file is ignored', () => {
  const lines = LINE_WRITERS.raceCapture(recording).map((line) => `${line},note`);
  assert.deepEqual(listStatedTimesMs(parseLines(lines)), [30_000, 30_000, 30_000]);
});

test('times rounded to seconds are refused', () => {
  const roundTime = (cell) => cell.replace(/^(2027.*:\d\d)\.\d+Z$/, '$1');
  assert.throws(() => parseWithCells('raceBoxCsv', roundTime), { code: 'rounded_times' });
});

test('timestamps in scientific notation are refused', () => {
  const roundTime = (cell) => (cell > 1e9 ? Number(cell).toExponential(5) : cell);
  assert.throws(() => parseWithCells('raceChronoCsv', roundTime), { code: 'rounded_times' });
});

test('positions rounded to three decimals are refused', () => {
  const roundPosition = (cell) => cell.replace(/(\.\d{3})\d{4}$/, '$1');
  assert.throws(() => parseWithCells('genericCsv', roundPosition), { code: 'rounded_positions' });
});

test('positions that lost their decimal mark are refused', () => {
  const removeDecimalMark = (cell) => cell.replace(/\.(\d{7})$/, '$1');
  assert.throws(() => parseWithCells('genericCsv', removeDecimalMark), {
    code: 'invalid_positions',
  });
});

test('an unreadable column is named with an example', () => {
  const addUnit = (cell) => cell.replace(/^20\.000$/, '20 m/s');
  assert.throws(() => parseWithCells('genericCsv', addUnit), {
    code: 'unreadable_value',
    details: { column: 'speed', value: '20 m/s' },
  });
});

test('unquoted decimal commas between commas are refused', () => {
  const lines = LINE_WRITERS.genericCsv(recording).map((line) => line.replace(/\./g, ','));
  assert.throws(() => parseLines(lines), { code: 'uneven_rows' });
});

test('rows in reverse order are refused', () => {
  const [header, ...rows] = LINE_WRITERS.genericCsv(recording);
  assert.throws(() => parseLines([header, ...rows.reverse()]), { code: 'unordered_times' });
});

test('a table without a time column names it', () => {
  const lines = LINE_WRITERS.genericCsv(recording).map((line) => line.replace(/^[^,]*,/, ''));
  assert.throws(() => parseLines(lines), { code: 'missing_column', details: { column: 'time' } });
});

test('NMEA sentences that lost their leading zeros are refused', () => {
  const lines = LINE_WRITERS.nmea(recording).map((line) => line.replace(',07', ',7'));
  assert.throws(() => parseLines(lines), { code: 'bad_checksums' });
});
