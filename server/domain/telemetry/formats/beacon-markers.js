// AiM and MoTeC exports list the times of the line crossings in their preamble.
import { DomainError } from '../../errors/index.js';
import { getPreambleValues } from '../text/csv-table.js';
import { parseDecimal, parseGroupedNumber } from '../text/numbers.js';

const isIncreasing = (values) => values.every((value, index) => value > (values[index - 1] ?? -1));

/** One cell can hold several markers, separated by spaces or by commas. */
function splitMarkers(cell) {
  return cell.split(/\..*,.*\./.test(cell) ? /[\s,]+/ : /,?\s+|,$/).filter(Boolean);
}

/** Returns the markers in milliseconds. */
export function readBeaconMarkers(table) {
  const texts = getPreambleValues(table, 'beaconmarkers').flatMap(splitMarkers);
  const parseWithGrouping = (text) =>
    parseGroupedNumber(text, table.layout.decimalMark) || parseDecimal(text);
  // A spreadsheet converts the decimal mark of a single marker, but not of several in one cell.
  const markers = [texts.map(parseDecimal), texts.map(parseWithGrouping)].find(isIncreasing);
  if (!markers) {
    const message = `Beacon Markers "${texts.slice(0, 5).join(' ')}" are not increasing seconds`;
    throw new DomainError('unreadable_lap_markers', message);
  }
  return markers.map((seconds) => Math.round(seconds * 1000));
}

/** Returns the out lap, which ends at the first marker, and a lap between each two markers. */
export function listMarkedLaps(markers, firstTimeMs) {
  return markers.map((endMs, index) =>
    index === 0
      ? { startMs: firstTimeMs, endMs, type: 'out' }
      : { startMs: markers[index - 1], endMs },
  );
}
