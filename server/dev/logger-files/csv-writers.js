// Each writer returns a recording as the lines of one CSV dialect.
import {
  DAY_MS,
  formatClock,
  formatControls,
  formatIsoTime,
  formatPosition,
  formatSeconds,
  getLastLapMs,
  MPH,
  joinQuoted,
} from './cells.js';

export function writeAimCsv({ rows, crossingsMs }) {
  const duration = formatSeconds(rows.at(-1).t);
  return [
    ...[joinQuoted(['Format', 'AiM CSV File']), joinQuoted(['Session', 'Lakeside'])],
    ...[joinQuoted(['Time', '11:49 AM']), joinQuoted(['Duration', duration])],
    ...[joinQuoted(['Beacon Markers', ...crossingsMs.map(formatSeconds), duration]), ''],
    joinQuoted(['Time', 'GPS Speed', 'GPS Latitude', 'GPS Longitude', 'RPM', 'BRK', 'TPS']),
    ...[joinQuoted(['s', 'km/h', 'deg', 'deg', 'rpm', 'bar', '%']), ''],
    ...rows.map((row) =>
      joinQuoted([
        formatSeconds(row.t),
        row.speed.toFixed(4),
        ...formatPosition(row),
        ...formatControls(row),
      ]),
    ),
  ];
}

/** Race Studio 2 repeats the names, numbers the channels and puts all markers in one cell. */
export function writeRaceStudio2Csv({ rows, crossingsMs }) {
  const duration = formatSeconds(rows.at(-1).t);
  const names = joinQuoted(['Time', 'GPS_Speed', 'GPS_Latitude', 'GPS_Longitude', 'RPM']);
  const preamble = {
    Format: 'AIM CSV File',
    Venue: 'Lakeside',
    User: 'Luca Dorn',
    'Data Source': 'AIM Data Logger',
    Time: '11:49:05',
    Duration: duration,
    'Beacon Markers': [...crossingsMs.map(formatSeconds), duration].join(', '),
  };
  return [
    ...Object.entries(preamble).map(joinQuoted),
    ...['', names, names, joinQuoted(['sec', 'km/h', 'deg', 'deg', 'rpm'])],
    ...[joinQuoted(['', 1, 2, 3, 4]), ''],
    ...rows.map((row) => [formatSeconds(row.t), row.speed, ...formatPosition(row), row.rpm].join()),
  ];
}

export function writeMotecCsv({ rows, crossingsMs }, { hasGps = false } = {}) {
  const getGpsCells = (cells) => (hasGps ? cells : []);
  return [
    ...['"Format","MoTeC CSV File",,,"Workbook",""', '"Sample Rate","10.000","Hz"'],
    ...[joinQuoted(['Beacon Markers', `${crossingsMs.map(formatSeconds).join(' ')} `]), '', ''],
    joinQuoted([
      'Time',
      'Vehicle Speed',
      'Engine RPM',
      'Brake Press',
      'Throttle Pos',
      ...getGpsCells(['GPS Latitude', 'GPS Longitude']),
    ]),
    ...[joinQuoted(['s', 'km/h', 'rpm', 'bar', '%', ...getGpsCells(['deg', 'deg'])]), '', ''],
    ...rows.map((row) =>
      joinQuoted([
        formatSeconds(row.t),
        row.speed.toFixed(1),
        ...formatControls(row),
        ...getGpsCells(formatPosition(row)),
      ]),
    ),
  ];
}

export function writeRaceChronoCsv({ rows, startedAtMs }) {
  return [
    'This file is created using RaceChrono Pro v9.1.3 ( http://racechrono.com/ ).',
    ...['Format,3', 'Track name,"Lakeside"', ''],
    'timestamp,lap_number,speed,latitude,longitude,speed,rpm,brake_pos,accelerator_pos',
    'unix time,,m/s,deg,deg,m/s,rpm,%,%',
    ',,200: obd,100: gps,100: gps,100: gps,200: obd,200: obd,200: obd',
    ...rows.map((row) => {
      const start = [formatSeconds(startedAtMs + row.t), row.lap || '', (row.speed / 3).toFixed(2)];
      return [
        ...start,
        ...formatPosition(row),
        (row.speed / 3.6).toFixed(4),
        ...formatControls(row),
      ].join();
    }),
  ];
}

export function writeRaceChronoV1Csv({ rows, startedAtMs }) {
  return [
    ...['This file is created using RaceChrono v1.45', 'Track name,Lakeside', ''],
    'Lap #,Timestamp (s),Latitude (deg),Longitude (deg),Speed (km/h),RPM (rpm)',
    ...rows.map((row) => {
      const timestamp = formatSeconds((startedAtMs + row.t) % DAY_MS);
      return [row.lap || 'N/A', timestamp, ...formatPosition(row), row.speed, row.rpm].join();
    }),
  ];
}

export function writeTrackAddictCsv({ rows, crossingsMs }) {
  return [
    '# RaceRender Data: TrackAddict 4.8.0 on iOS 15.5 [iPhone12,1] (Mode: 0)',
    joinQuoted([
      'Time',
      'Lap',
      'GPS_Update',
      'Latitude',
      'Longitude',
      'Speed (MPH)',
      'Engine Speed (RPM) *OBD',
    ]),
    ...rows.flatMap((row, index) => {
      const values = [...formatPosition(row), (row.speed / MPH).toFixed(3), row.rpm.toFixed(0)];
      const lapMs = getLastLapMs(crossingsMs, row.lap);
      return [
        ...(row.lap > rows[index - 1]?.lap ? [`# Lap ${row.lap - 1}: ${formatClock(lapMs)}`] : []),
        [formatSeconds(row.t), row.lap, 1, ...values].join(),
        [formatSeconds(row.t + 20), row.lap, 0, ...values].join(),
      ];
    }),
  ];
}

export function writeLapLegendCsv({ rows }) {
  return [
    ...['# Lap Legend export', '# Track: Lakeside', ''],
    joinQuoted([
      'Time (s)',
      'Lap',
      'GPS Latitude (deg)',
      'GPS Longitude (deg)',
      'GPS Speed (km/h)',
      'Engine RPM (RPM)',
    ]),
    ...rows.map((row) =>
      [formatSeconds(row.t), row.lap, ...formatPosition(row), row.speed, row.rpm].join(),
    ),
  ];
}

/** It holds only the timed laps, which share their first and last rows. */
export function writeHarrysCsv({ rows, crossingsMs, startedAtMs }) {
  const formatDate = (timeMs) =>
    new Date(timeMs).toUTCString().replace(/.* (\d\d) (\w+) 20(\d\d) .*/, '$1-$2-$3');
  const listLapLines = (endMs, lapIndex) =>
    rows
      .filter(({ t }) => t >= crossingsMs[lapIndex] && t <= endMs)
      .map((row, index) => {
        const startMs = crossingsMs[lapIndex];
        const times = [
          formatDate(startedAtMs + startMs),
          formatClock(startedAtMs + row.t),
          formatSeconds(row.t - startMs),
        ];
        return [index, 417 + lapIndex, ...times, ...formatPosition(row), row.speed, row.rpm].join();
      });
  return [
    "Harry's GPS LapTimer",
    'INDEX,LAPINDEX,DATE,TIME,TIME_LAP,LATITUDE,LONGITUDE,SPEED_KPH,RPM',
    ...crossingsMs.slice(1).flatMap(listLapLines),
  ];
}

/** Its speed is in mph, which the file does not state. */
export function writeRaceBoxCsv({ rows, startedAtMs }) {
  return [
    'Record,Time,Latitude,Longitude,Altitude,Speed,GForceX,GForceY,GForceZ,Lap,GyroX,GyroY,GyroZ',
    ...rows.map((row, index) => {
      const start = [index + 1, formatIsoTime(startedAtMs + row.t), ...formatPosition(row), 3.9];
      return [
        ...start,
        (row.speed / MPH).toFixed(3),
        '-0.278,-0.137,0.949',
        row.lap,
        '-7.68,3.54,-5.66',
      ].join();
    }),
  ];
}

export function writeAlfanoCsv({ rows, crossingsMs }) {
  return [
    'Lap;Time Lap;Absolute Time;Time;RPM;Speed GPS;Lat.;Lon.',
    ...rows.map((row, index) => {
      const isLapStart = row.lap > rows[index - 1]?.lap && row.lap < crossingsMs.length;
      const lap = isLapStart
        ? [row.lap, formatSeconds(getLastLapMs(crossingsMs, row.lap + 1))]
        : ['', ''];
      const times = [row.t, row.t - (crossingsMs[row.lap - 1] ?? 0)].map(formatSeconds);
      return [
        ...lap,
        ...times,
        row.rpm.toLocaleString('en-US'),
        row.speed,
        ...formatPosition(row),
      ].join(';');
    }),
  ];
}

export function writeGenericCsv({ rows }) {
  return [
    'time,lat,lon,speed,rpm',
    ...rows.map((row) =>
      [
        formatSeconds(row.t),
        ...formatPosition(row),
        (row.speed / 3.6).toFixed(3),
        row.rpm.toFixed(0),
      ].join(),
    ),
  ];
}
