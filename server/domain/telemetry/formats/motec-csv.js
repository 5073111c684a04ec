// MoTeC i2 CSV export. It can lack the positions and the time column.
import { DomainError } from '../../errors/index.js';
import { getPreambleValues, openCsvTable, readCsvRows } from '../text/csv-table.js';
import { parseDecimal } from '../text/numbers.js';
import { COLUMN_NAMES, findColumn, readTraceColumns } from '../text/table.js';
import { buildLog } from '../trace/build-log.js';
import { listMarkedLaps, readBeaconMarkers } from './beacon-markers.js';

function* readUntimedRows(table, getValue) {
  const sampleRateHz = parseDecimal(getValue('samplerate'));
  const startSec = parseDecimal(getValue('starttime')) || 0;
  if (!(sampleRateHz > 0)) {
    const message = 'the file has neither a time column nor a Sample Rate';
    throw new DomainError('missing_column', message, { column: 'time' });
  }
  const rows = yield* readTraceColumns(table, { times: table.columns[0] });
  const times = rows.times.map((_, index) => Math.round((startSec + index / sampleRateHz) * 1000));
  return { ...rows, times };
}

export function* parseMotecCsv({ textFile }) {
  const table = openCsvTable(textFile);
  const getValue = (key) => getPreambleValues(table, key)[0];
  const markers = readBeaconMarkers(table);
  const rows = yield* findColumn(table.columns, COLUMN_NAMES.time)
    ? readCsvRows(table)
    : readUntimedRows(table, getValue);

  return yield* buildLog({
    ...rows,
    statedLaps: markers.length > 0 ? listMarkedLaps(markers, rows.times[0]) : rows.statedLaps,
    trackName: getValue('venue'),
    driverName: getValue('driver'),
    vehicleName: getValue('vehicle'),
  });
}
