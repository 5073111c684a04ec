// LAP messages come in two layouts, told apart by their length.
const LAYOUTS_BY_LENGTH = { 20: { kind: 13, end: 16 }, 32: { kind: 25, end: 28 } };
const TYPES_BY_KIND = { 1: 'out', 3: 'in' };

/** Adds a whole lap to `lapsByNumber`. Splits and repeated numbers are ignored. */
export function readLapRecord(lapsByNumber, view, start, length) {
  const layout = LAYOUTS_BY_LENGTH[length];
  if (!layout || view.getUint8(start + 1) !== 0) {
    return;
  }
  const number = view.getUint16(start + 2, true);
  const endMs = view.getUint32(start + layout.end, true);
  if (!lapsByNumber.has(number)) {
    lapsByNumber.set(number, {
      number,
      startMs: endMs - view.getUint32(start + 4, true),
      endMs,
      type: TYPES_BY_KIND[view.getUint8(start + layout.kind)],
    });
  }
}

/** Returns the laps in order. A single missing record is the interval between its neighbors. */
export function listLaps(lapsByNumber) {
  return [...lapsByNumber.values()]
    .sort((a, b) => a.number - b.number)
    .flatMap((lap, index, laps) => {
      const previousLap = laps[index - 1];
      return lap.number === previousLap?.number + 2
        ? [{ startMs: previousLap.endMs, endMs: lap.startMs }, lap]
        : [lap];
    });
}
