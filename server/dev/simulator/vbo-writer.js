const COLUMNS = [
  ['satellites', 'sats'],
  ['time', 'time'],
  ['latitude', 'lat'],
  ['longitude', 'long'],
  ['velocity kmh', 'velocity'],
  ['Engine_Speed', 'Engine_Speed'],
  ['Brake_Pressure', 'Brake_Pressure'],
  ['Throttle_Position', 'Throttle_Position'],
  ['Gear', 'Gear'],
];
// The second point of a VBOX gate lies before the line. The simulated straights run east.
const GATE_OFFSET_DEG = 0.0003;

/** VBOX files hold minutes of arc, with west positive. */
const formatMinutes = (degrees) => `${degrees < 0 ? '' : '+'}${(degrees * 60).toFixed(6)}`;
const formatClockTime = (timeMs) => new Date(timeMs).toISOString().slice(11, 23).replace(/:/g, '');

export function writeVboFile({ samples, gate, startedAtMs, trackName }) {
  const [year, month, day, clockTime] = new Date(startedAtMs).toISOString().split(/[-T.]/);
  const gateNumbers = [-gate.lon, gate.lat, GATE_OFFSET_DEG - gate.lon, gate.lat];
  const rows = Array.from(samples.t, (timeMs, index) =>
    [
      '012',
      formatClockTime(startedAtMs + timeMs),
      formatMinutes(samples.lat[index]),
      formatMinutes(-samples.lon[index]),
      samples.speed[index].toFixed(2),
      samples.rpm[index].toFixed(0),
      samples.brake[index].toFixed(1),
      samples.throttle[index].toFixed(1),
      samples.gear[index],
    ].join(' '),
  );
  const sections = [
    [`File created on ${day}/${month}/${year} @ ${clockTime}`],
    ['[header]', ...COLUMNS.map(([name]) => name)],
    ['[channel units]', 'rpm', 'bar', '%', 'gear'],
    ['[comments]', 'Simulated session'],
    ['[laptiming]', `Start ${gateNumbers.map(formatMinutes).join(' ')} ¬ Start / Finish`],
    ['[circuit details]', `circuit ${trackName}`],
    ['[column names]', COLUMNS.map(([, shortName]) => shortName).join(' ')],
    ['[data]', ...rows],
  ];
  return new TextEncoder().encode(
    sections.map((lines) => `${lines.join('\r\n')}\r\n`).join('\r\n'),
  );
}
