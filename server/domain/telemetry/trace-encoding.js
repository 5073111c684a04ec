// A stored trace holds each channel as differences of scaled integers, which take two or three
// characters of JSON each.

const CHANNELS = {
  timeMs: { scale: 1, ArrayType: Float32Array },
  distanceM: { scale: 100, ArrayType: Float32Array },
  speedKph: { scale: 100, ArrayType: Float32Array },
  latitude: { scale: 1e7, ArrayType: Float64Array },
  longitude: { scale: 1e7, ArrayType: Float64Array },
  rpm: { scale: 1, ArrayType: Float32Array },
  brake: { scale: 100, ArrayType: Float32Array },
  throttle: { scale: 100, ArrayType: Float32Array },
  gear: { scale: 1, ArrayType: Float32Array },
};

function encodeChannel(values, { scale }) {
  const differences = [];
  let previousInteger = 0;
  for (let index = 0; index < values.length; index += 1) {
    const integer = Math.round(values[index] * scale);
    differences.push(integer - previousInteger);
    previousInteger = integer;
  }
  return differences;
}

function decodeChannel(differences, { scale, ArrayType }) {
  const values = new ArrayType(differences.length);
  let integer = 0;
  for (let index = 0; index < differences.length; index += 1) {
    integer += differences[index];
    values[index] = integer / scale;
  }
  return values;
}

function convertChannels(trace, convert) {
  return Object.fromEntries(
    Object.entries(CHANNELS).map(([name, channel]) => [
      name,
      trace[name] ? convert(trace[name], channel) : null,
    ]),
  );
}

export const encodeTrace = (trace) => convertChannels(trace, encodeChannel);
export const decodeTrace = (encodedTrace) => convertChannels(encodedTrace, decodeChannel);
