// Each writer returns a recording as the lines of one text format.
import {
  formatClock,
  formatIsoTime,
  formatPackedClock,
  formatPosition,
  getLastLapMs,
  MPH,
} from './cells.js';

/** `gateLine` is a line of the [laptiming] section. */
export function writeVbox({ rows, startedAtMs }, { gateLine = '', unitsPerDegree = 60 } = {}) {
  const [year, month, day] = formatIsoTime(startedAtMs).slice(0, 10).split('-');
  const westSign = unitsPerDegree === 60 ? -1 : 1;
  return [
    `File created on ${day}/${month}/${year} @ ${formatClock(startedAtMs).slice(0, 8)}`,
    ...['', '[header]', 'satellites', 'time', 'latitude', 'longitude', 'velocity kmh', 'rpm'],
    ...['', '[laptiming]', gateLine],
    ...['', '[column names]', 'sats time lat long velocity Engine_Speed', '', '[data]'],
    ...rows.map(({ t, lat, lon, speed, rpm }) =>
      [
        '012',
        formatPackedClock(startedAtMs + t),
        ...[lat, lon * westSign].map((degrees) => (degrees * unitsPerDegree).toFixed(7)),
        speed.toFixed(3),
        `+${rpm.toExponential(6).toUpperCase()} `,
      ].join(' '),
    ),
  ];
}

export function writeRaceCapture({ rows, crossingsMs }) {
  const channels = 'Interval|ms Latitude|deg Longitude|deg Speed|MPH RPM| LapCount| LapTime|Min';
  const describeChannel = (channel) => `"${channel.replace('|', '"|"')}"|0|0|10`;
  return [
    [...channels.split(' '), 'AccelX|G'].map(describeChannel).join(),
    ...rows.flatMap((row) => {
      const lapCount = Math.max(0, row.lap - 1);
      const lapMinutes = lapCount > 0 ? getLastLapMs(crossingsMs, row.lap) / 60_000 : 0;
      const values = [
        (row.speed / MPH).toFixed(3),
        row.rpm.toFixed(0),
        lapCount,
        lapMinutes.toFixed(4),
      ];
      return [[row.t, ...formatPosition(row), ...values, ''].join(), `${row.t + 20},,,,,,,-0.25`];
    }),
  ];
}

/** It has no speeds. */
export function writeGpx({ rows, startedAtMs }) {
  return [
    '<?xml version="1.0"?>',
    '<gpx version="1.1" creator="Outlap"><trk><trkseg>',
    ...rows.map((row) => {
      const [lat, lon] = formatPosition(row);
      const time = formatIsoTime(startedAtMs + row.t);
      return `  <trkpt lat="${lat}" lon="${lon}"><ele>412.5</ele><time>${time}</time></trkpt>`;
    }),
    '</trkseg></trk></gpx>',
  ];
}

function formatNmeaAngle(degrees, hemispheres) {
  const magnitude = Math.abs(degrees);
  const value = Math.floor(magnitude) * 100 + (magnitude % 1) * 60;
  return `${value.toFixed(5)},${hemispheres[degrees < 0 ? 1 : 0]}`;
}

function createNmeaSentence(fields) {
  const body = fields.join();
  const checksum = Buffer.from(body).reduce((sum, byte) => sum ^ byte, 0);
  return `$${body}*${checksum.toString(16).toUpperCase().padStart(2, '0')}`;
}

/** `sentenceType` is RMC, or GGA, which has neither a speed nor a date. */
export function writeNmea({ rows, startedAtMs }, { sentenceType = 'RMC' } = {}) {
  return rows.map(({ t, lat, lon, speed }) => {
    const [year, month, day] = formatIsoTime(startedAtMs + t)
      .slice(2, 10)
      .split('-');
    const position = [formatNmeaAngle(lat, 'NS'), formatNmeaAngle(lon, 'EW')];
    const fields =
      sentenceType === 'RMC'
        ? ['A', ...position, (speed / 1.852).toFixed(3), '', day + month + year, ',,A']
        : [...position, '1,09,0.9,412.5,M,47.0,M,,'];
    return createNmeaSentence([`GP${sentenceType}`, formatPackedClock(startedAtMs + t), ...fields]);
  });
}
