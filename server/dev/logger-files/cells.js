// Formats the cells that several text writers share.
export const MPH = 1.609344;
export const DAY_MS = 86_400_000;

export const joinQuoted = (cells) => cells.map((cell) => `"${cell}"`).join();
export const formatSeconds = (timeMs) => (timeMs / 1000).toFixed(3);
export const formatPosition = ({ lat, lon }) => [lat.toFixed(7), lon.toFixed(7)];
export const formatControls = (row) => [
  row.rpm.toFixed(0),
  row.brake.toFixed(1),
  row.throttle.toFixed(1),
];
export const formatIsoTime = (timeMs) => new Date(timeMs).toISOString();
export const formatClock = (timeMs) => formatIsoTime(timeMs).slice(11, 23);
export const formatPackedClock = (timeMs) => formatClock(timeMs).replace(/:/g, '');
export const getLastLapMs = (crossingsMs, lap) =>
  crossingsMs[lap - 1] - (crossingsMs[lap - 2] ?? 0);
