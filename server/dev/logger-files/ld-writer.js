// Builds a MoTeC LD file of 32-bit integer channels at 10 Hz.
const HEADER_BYTES = 512;
const RECORD_BYTES = 124;

export function writeMotecLd({ rows, crossingsMs }) {
  const getLastLapMs = ({ lap }) => (lap < 2 ? 0 : crossingsMs[lap - 1] - crossingsMs[lap - 2]);
  const channels = [
    ['GPS Latitude', 'deg', 7, (row) => row.lat],
    ['GPS Longitude', 'deg', 7, (row) => row.lon],
    ['Ground Speed', 'km/h', 1, (row) => row.speed],
    ['Engine RPM', 'rpm', 0, (row) => row.rpm],
    ['Lap Number', '', 0, (row) => row.lap],
    ['Lap Time', 's', 3, (row) => getLastLapMs(row) / 1000],
  ];
  const dataOffset = HEADER_BYTES + channels.length * RECORD_BYTES;
  const bytes = Buffer.alloc(dataOffset + channels.length * rows.length * 4);
  bytes.writeUInt32LE(0x40, 0);
  bytes.writeUInt32LE(HEADER_BYTES, 8);

  channels.forEach(([name, unit, exponent, getValue], index) => {
    const offset = HEADER_BYTES + index * RECORD_BYTES;
    const valuesOffset = dataOffset + index * rows.length * 4;
    const nextOffset = index + 1 < channels.length ? offset + RECORD_BYTES : 0;
    bytes.set(
      Buffer.from(Uint32Array.of(nextOffset, valuesOffset, rows.length).buffer),
      offset + 4,
    );
    bytes.set(Buffer.from(Int16Array.of(5, 4, 10, 0, 1, 1, exponent).buffer), offset + 18);
    bytes.write(name, offset + 32);
    bytes.write(unit, offset + 72);
    const values = Int32Array.from(rows, (row) => Math.round(getValue(row) * 10 ** exponent));
    bytes.set(Buffer.from(values.buffer), valuesOffset);
  });
  return bytes;
}
