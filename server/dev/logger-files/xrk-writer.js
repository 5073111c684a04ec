// Builds AiM XRK messages and files.
const CLOCK_START_MS = 500_000;
const GPS_EPOCH_UNIX_MS = 315_964_782_000;
const WEEK_MS = 604_800_000;

export const XRK_UNITS = { percent: 1, g: 3, bar: 14, rpm: 15, kph: 16, gear: 31 };
export const XRK_ENCODINGS = { uint16: 1, float32: 6, gearCharacter: 15, float16: 20 };

function createBytes(length, write) {
  const bytes = Buffer.allocUnsafe(length).fill(0);
  write(bytes);
  return bytes;
}

function createTaggedMessage(tag, payload) {
  const checksum = payload.reduce((sum, byte) => sum + byte, 0) & 0xffff;
  return createBytes(payload.length + 20, (bytes) => {
    bytes.write(`<h${tag}`);
    bytes.writeInt32LE(payload.length, 6);
    bytes.write('>', 11);
    bytes.set(payload, 12);
    bytes.write(`<${tag}`, payload.length + 12);
    bytes.writeUInt16LE(checksum, payload.length + 17);
    bytes.write('>', payload.length + 19);
  });
}

function createChannelDefinition({ index, name, unit, encoding, size, periodMs = 10 }) {
  const payload = createBytes(112, (bytes) => {
    bytes.writeUInt16LE(index, 0);
    bytes[12] = unit;
    bytes[20] = encoding;
    bytes.write(name, 32);
    bytes.writeUInt32LE(periodMs * 1000, 64);
    bytes[72] = size;
  });
  return createTaggedMessage('CHS', payload);
}

/** `groups` are lists of channel indexes. */
export function createConfiguration(channels, groups = []) {
  const createGroupDefinition = (members, index) =>
    createTaggedMessage(
      'GRP',
      Buffer.from(Uint16Array.of(index, members.length, ...members).buffer),
    );
  const messages = [...channels.map(createChannelDefinition), ...groups.map(createGroupDefinition)];
  return createTaggedMessage('CNF', Buffer.concat(messages));
}

/** `opcode` is S, G or M. The `content` of M starts with its count. */
export function createSampleMessage(opcode, t, index, content) {
  return createBytes(content.length + 9, (bytes) => {
    bytes.write(`(${opcode}`);
    bytes.writeInt32LE(CLOCK_START_MS + t, 2);
    bytes.writeUInt16LE(index, 6);
    bytes.set(content, 8);
    bytes.write(')', content.length + 8);
  });
}

export function encodeUint16(...values) {
  return createBytes(2 * values.length, (bytes) =>
    values.forEach((value, index) => bytes.writeUInt16LE(value & 0xffff, 2 * index)),
  );
}

function encodeFloat32(...values) {
  return createBytes(4 * values.length, (bytes) =>
    values.forEach((value, index) => bytes.writeFloatLE(value, 4 * index)),
  );
}

function convertToEcefCm({ lat, lon }) {
  const [phi, lambda] = [lat, lon].map((degrees) => (degrees * Math.PI) / 180);
  const eccentricitySquared = 0.00669437999014;
  const radius = 637_813_700 / Math.sqrt(1 - eccentricitySquared * Math.sin(phi) ** 2);
  return [
    radius * Math.cos(phi) * Math.cos(lambda),
    radius * Math.cos(phi) * Math.sin(lambda),
    radius * (1 - eccentricitySquared) * Math.sin(phi),
  ].map(Math.round);
}

export function createGnssMessage(row, startedAtMs, { tag = 'GPS', timecodeErrorMs = 0 } = {}) {
  const gpsMs = startedAtMs + row.t - GPS_EPOCH_UNIX_MS;
  const payload = createBytes(56, (bytes) => {
    bytes.writeInt32LE(CLOCK_START_MS + row.t + timecodeErrorMs, 0);
    bytes.writeUInt32LE(gpsMs % WEEK_MS, 4);
    bytes.writeUInt16LE(Math.floor(gpsMs / WEEK_MS), 12);
    bytes[14] = 3;
    convertToEcefCm(row).forEach((value, axis) => bytes.writeInt32LE(value, 16 + 4 * axis));
    bytes.writeInt32LE(Math.round(row.speed / 0.036), 32);
  });
  return createTaggedMessage(tag, payload);
}

export function createLapMessages({ crossingsMs }) {
  return crossingsMs.map((endMs, index) =>
    createTaggedMessage(
      'LAP',
      createBytes(20, (bytes) => {
        bytes.writeUInt16LE(index, 2);
        bytes.writeUInt32LE(endMs - (crossingsMs[index - 1] ?? 0), 4);
        bytes[13] = index === 0 ? 1 : 2;
        bytes.writeUInt32LE(CLOCK_START_MS + endMs, 16);
      }),
    ),
  );
}

const listUnusedIndexes = (count) => Array.from({ length: count }, (_, position) => 4 + position);

/** `unusedChannelCount` adds channels without a role, which make up most of a real file. */
export function createXrkHeader(unusedChannelCount) {
  const { percent, bar, rpm, gear, g } = XRK_UNITS;
  const { uint16, float32, gearCharacter, float16 } = XRK_ENCODINGS;
  const channels = [
    { index: 0, name: 'RPM', unit: rpm, encoding: uint16, size: 2 },
    { index: 1, name: 'F_BRK', unit: bar, encoding: float32, size: 4 },
    { index: 2, name: 'TPS', unit: percent, encoding: float32, size: 4 },
    { index: 3, name: 'Gear', unit: gear, encoding: gearCharacter, size: 2 },
    ...listUnusedIndexes(unusedChannelCount).map((index) => ({
      index,
      name: `Sensor${index}`,
      unit: g,
      encoding: float16,
      size: 2,
    })),
  ];
  return createConfiguration(channels, [[1, 2]]);
}

export function createXrkRecordMessages({ rows, startedAtMs }, unusedChannelCount) {
  const unusedIndexes = listUnusedIndexes(unusedChannelCount);
  const createRowMessages = (row) =>
    Buffer.concat([
      createGnssMessage(row, startedAtMs),
      createSampleMessage('S', row.t, 0, encodeUint16(row.rpm)),
      createSampleMessage('G', row.t, 0, encodeFloat32(row.brake, row.throttle)),
      createSampleMessage('S', row.t, 3, encodeUint16(0x30 + row.gear)),
      ...unusedIndexes.map((index) =>
        createSampleMessage('S', row.t, index, encodeUint16(row.rpm * index)),
      ),
    ]);
  return Buffer.concat(rows.map(createRowMessages));
}

export function writeXrk(recording, { unusedChannelCount = 2 } = {}) {
  return Buffer.concat([
    createXrkHeader(unusedChannelCount),
    createXrkRecordMessages(recording, unusedChannelCount),
    ...createLapMessages(recording),
  ]);
}
