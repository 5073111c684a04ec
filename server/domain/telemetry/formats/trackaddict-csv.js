// TrackAddict (RaceRender) CSV. Lap times are comments between the rows.
import { getCommentValue, openCsvTable, readCsvRows } from '../text/csv-table.js';
import { findColumn } from '../text/table.js';
import { parseClockTime } from '../text/times.js';
import { buildLog } from '../trace/build-log.js';
import { assertLapCount, positionReportedLaps } from '../trace/stated-laps.js';

const LAP_COMMENT = /#\s*Lap (\d+):\s*(\d+:\d\d:\d\d(?:\.\d+)?)/i;
const TIMING_POINT = /^(-?\d+\.\d+)\D+?(-?\d+\.\d+)\s*@\s*(-?[\d.]+)/;

function readGate(table) {
  const [, lat, lon, heading] = TIMING_POINT.exec(getCommentValue(table, 'End Point')) ?? [];
  const headingDeg = heading >= 0 ? Number(heading) : null;
  return lat ? { lat: Number(lat), lon: Number(lon), headingDeg, widthM: null } : null;
}

/** Rows between two fixes repeat the last position. */
function removeStaleFixes({ latitudes, gpsUpdates }) {
  for (let index = 0; latitudes && gpsUpdates && index < latitudes.length; index += 1) {
    latitudes[index] = gpsUpdates[index] === 0 ? NaN : latitudes[index];
  }
}

export function* parseTrackAddictCsv({ textFile }) {
  const table = openCsvTable(textFile);
  const lapComments = [];
  const collectLapComment = (text, rowCount) => {
    const [, number, duration] = LAP_COMMENT.exec(text) ?? [];
    if (duration) {
      assertLapCount(lapComments.length);
      const type = Number(number) === 0 ? 'out' : null;
      lapComments.push({ rowCount, durationMs: parseClockTime(duration), type });
    }
  };
  const extraColumns = {
    gpsUpdates: findColumn(table.columns, [/^gpsupdate$/]),
    unixSeconds: findColumn(table.columns, [/^utctime$/]),
  };
  const rows = yield* readCsvRows(table, extraColumns, collectLapComment);
  const { times, unixSeconds } = rows;
  removeStaleFixes(rows);

  const reports = lapComments.map(({ rowCount, ...lap }) => ({
    ...lap,
    reportedAtMs: times[Math.min(rowCount, times.length - 1)],
  }));
  // The out lap starts with the recording, which fixes the laps that follow it exactly.
  if (reports[0]?.type === 'out' && reports[0].durationMs < reports[0].reportedAtMs) {
    reports[0].reportedAtMs = reports[0].durationMs;
  }
  return yield* buildLog({
    ...rows,
    statedLaps: reports.length > 0 ? positionReportedLaps(reports) : rows.statedLaps,
    unixOffsetMs: unixSeconds && Math.round(unixSeconds[0] * 1000) - times[0],
    gate: readGate(table),
    vehicleName: getCommentValue(table, 'Vehicle'),
  });
}
