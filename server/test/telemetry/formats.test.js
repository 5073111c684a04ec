import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { writeRaceChronoV1Csv, writeRaceStudio2Csv } from '../../dev/logger-files/csv-writers.js';
import {
  createCircleRecording,
  DIALECTS,
  LINE_WRITERS,
  writeLoggerFile,
} from '../../dev/logger-files/index.js';
import { getCirclePosition } from '../../dev/logger-files/recording.js';
import {
  analyzeBytes,
  listFlyingTimesMs,
  listStatedTimesMs,
  parseBytes,
  parseLines,
} from './support.js';

const recording = createCircleRecording();
const midnightRecording = createCircleRecording({ startedAt: '2027-05-15T23:59:30Z' });
const THREE_LAPS = [30_000, 30_000, 30_000];
const WITHOUT_LAPS = ['vbox', 'gpx', 'nmea', 'genericCsv'];
const WITHOUT_RPM = ['gpx', 'nmea', 'raceBoxCsv'];

for (const dialect of DIALECTS) {
  describe(dialect, () => {
    const { log, laps } = analyzeBytes(writeLoggerFile(dialect, recording));

    test('is detected by content', () => assert.equal(log.dialect, dialect));

    test('gives one sample for each fix', () => {
      assert.equal(log.samples.t.length, dialect === 'harrysCsv' ? 901 : 1051);
    });

    test('gives km/h', () => assert.equal(Math.round(log.samples.speed[500]), 72));

    test('gives signed degrees, or no positions when it has none', () => {
      const position = log.samples.lat && [log.samples.lat[0], log.samples.lon[0]];
      const expected = dialect === 'motecCsv' ? undefined : ['47.50', '-122.25'];
      assert.deepEqual(
        position?.map((degrees) => degrees.toFixed(2)),
        expected,
      );
    });

    test('keeps the rpm where it is logged', () => {
      assert.equal(log.maxRpm, WITHOUT_RPM.includes(dialect) ? null : 6000);
    });

    test('gives the laps that it states', () => {
      assert.deepEqual(listStatedTimesMs(log), WITHOUT_LAPS.includes(dialect) ? [] : THREE_LAPS);
    });

    test('gives a 30 s flying lap', () => {
      const { timeMs } = laps.find(({ type }) => type === 'flying');
      assert.equal(Math.round(timeMs / 10), 3000);
    });
  });
}

for (const dialect of ['vbox', 'nmea', 'harrysCsv']) {
  test(`${dialect} time continues across UTC midnight`, () => {
    const { t } = parseBytes(writeLoggerFile(dialect, midnightRecording)).samples;
    assert.equal(t.at(-1), dialect === 'harrysCsv' ? 90_000 : 105_000);
  });
}

test('RaceChrono version 1 laps continue across UTC midnight', () => {
  const log = parseLines(writeRaceChronoV1Csv(midnightRecording));
  assert.deepEqual(listStatedTimesMs(log), THREE_LAPS);
});

for (const dialect of ['xrk', 'vbox', 'nmea', 'gpx', 'raceChronoCsv', 'raceBoxCsv']) {
  test(`${dialect} gives the absolute start time`, () => {
    const { startedAtMs } = parseBytes(writeLoggerFile(dialect, recording));
    assert.equal(new Date(startedAtMs).toISOString(), '2027-05-15T07:00:00.000Z');
  });
}

describe('Race Studio 2 CSV', () => {
  const log = parseLines(writeRaceStudio2Csv(recording));

  test('gives the laps of its one cell of markers', () => {
    assert.deepEqual(listStatedTimesMs(log), THREE_LAPS);
  });

  test('gives no sample for its row of channel numbers', () => {
    assert.deepEqual([log.samples.t.length, log.samples.speed[0]], [1051, 72]);
  });

  test('names the track and the driver', () => {
    assert.deepEqual([log.trackName, log.driverName], ['Lakeside', 'Luca Dorn']);
  });
});

describe('MoTeC CSV with GPS', () => {
  const { layout, laps } = analyzeBytes(writeLoggerFile('motecCsv', recording, { hasGps: true }));

  test('gives the laps of its markers', () =>
    assert.deepEqual(listFlyingTimesMs(laps), THREE_LAPS));

  test('gives a layout', () => assert.equal(Math.round(layout.lengthM), 600));
});

describe('NMEA with GGA sentences only', () => {
  const { log, laps } = analyzeBytes(writeLoggerFile('nmea', recording, { sentenceType: 'GGA' }));

  test('derives the speed', () => assert.equal(Math.round(log.samples.speed[500]), 72));

  test('gives a 30 s flying lap', () => {
    assert.equal(Math.round(listFlyingTimesMs(laps)[0] / 10), 3000);
  });

  test('states no start time', () => assert.equal(log.startedAtMs, null));
});

describe('VBO gates', () => {
  const center = getCirclePosition(10_000);
  const readGate = (...degrees) => {
    const gateLine = `Start ${degrees.map((value) => (value * 60).toFixed(6)).join(' ')} ¬ Start`;
    return parseBytes(writeLoggerFile('vbox', recording, { gateLine })).gate;
  };

  test('a center and a point before it give the direction of travel', () => {
    const gate = readGate(-center.lon, center.lat, 0.0002 - center.lon, center.lat);
    assert.deepEqual([Math.round(gate.headingDeg), gate.widthM], [90, null]);
  });

  test('two ends, latitude first, give the direction and the width', () => {
    const gate = readGate(center.lat + 0.00009, -center.lon, center.lat - 0.00009, -center.lon);
    assert.deepEqual([gate.headingDeg, gate.widthM].map(Math.round), [90, 20]);
  });

  test('a gate of another track is ignored', () => {
    assert.equal(readGate(-11.2, 44.8, -11.2002, 44.8), null);
  });
});

test('a VBO file in decimal degrees is not read as minutes', () => {
  const { lat, lon } = parseBytes(
    writeLoggerFile('vbox', recording, { unitsPerDegree: 1 }),
  ).samples;
  assert.deepEqual([lat[0].toFixed(2), lon[0].toFixed(2)], ['47.50', '-122.25']);
});

test('a RaceCapture row with a malformed number is skipped', () => {
  const lines = LINE_WRITERS.raceCapture(recording);
  lines[101] = lines[101].replace('44.739', '2.70.68');
  assert.equal(parseLines(lines).samples.t.length, 1050);
});

test('a legacy RaceCapture file is timed by its packed time of day', () => {
  const { samples } = parseLines([
    '#"Time"|"Time"|10,"Latitude"|"Deg"|10,"Longitude"|"Deg"|10,"Speed"|"MPH"|10',
    '50759.900,47.500001,-122.250001,10',
    '50800.000,47.500005,-122.250001,10',
  ]);
  assert.deepEqual([...samples.t], [0, 100]);
});

test('a MoTeC export without a time column is timed by its sample rate', () => {
  const lines = LINE_WRITERS.motecCsv(recording).map((line, index) =>
    index < 5 ? line : line.replace(/^"[^"]*",/, ''),
  );
  assert.equal(parseLines(lines).samples.t.at(-1), 105_000);
});

test('an NMEA sentence with a wrong checksum is skipped', () => {
  const lines = LINE_WRITERS.nmea(recording);
  lines[100] = lines[100].replace(',N,', ',S,');
  assert.equal(parseLines(lines).samples.t.length, 1050);
});

test('generic CSV times in Unix milliseconds are recognized', () => {
  const rows = recording.rows.map((row) => `${1.8e12 + row.t},${row.lat},${row.lon}`);
  assert.equal(parseLines(['timestamp,latitude,longitude', ...rows]).samples.t.at(-1), 105_000);
});

test('one time far in the future does not hide the rows after it', () => {
  const lines = LINE_WRITERS.genericCsv(recording);
  lines[100] = `99${lines[100]}`;
  assert.equal(parseLines(lines).samples.t.length, 1050);
});

test('an empty speed cell is interpolated, not read as 0', () => {
  const lines = LINE_WRITERS.genericCsv(recording);
  lines[101] = lines[101].replace(',20.000,', ',,');
  assert.equal(parseLines(lines).samples.speed[100], 72);
});

for (const [description, content] of Object.entries({
  'plain text': 'Tire pressures for Saturday\n1.6 all round\n',
  'a ZIP archive': 'PK\x03\x04\x14\0\0\0',
  'a table without positions': 'time,driver\n1,Luca\n2,Ines\n',
  'an empty file': '',
})) {
  test(`${description} is unsupported`, () => {
    assert.throws(() => parseBytes(Buffer.from(content)), { code: 'unsupported_file' });
  });
}
