// Prints what the parser and the lap analysis find in a logger file, as one JSON object.
import { calculateIdealLapMs, findBestLap, getExtent, runSteps } from '@outlap/domain/analysis';
import { analyzeFile, describeLogFailure, isLogFailure } from '@outlap/domain/telemetry';
import { withFileSource } from '../src/features/telemetry/file-source.js';

const getMedian = (values) => values.slice().sort()[values.length >> 1];

function inspectSource(source) {
  const { log, layout, laps } = runSteps(analyzeFile(source, []));
  const { t, lat, lon, speed } = log.samples;
  return {
    format: log.format,
    dialect: log.dialect,
    sampleCount: t.length,
    maxSpeedKph: Number(getExtent(speed).max.toFixed(2)),
    maxRpm: log.maxRpm === null ? null : Math.round(log.maxRpm),
    origin: lat && { lat: getMedian(lat), lon: getMedian(lon) },
    laps: laps.map(({ number, timeMs, type, invalidReason }) => ({
      number,
      timeMs,
      type,
      invalidReason,
    })),
    bestLapMs: findBestLap(laps)?.timeMs ?? null,
    idealLapMs: calculateIdealLapMs(layout, laps),
    cornerCount: layout?.corners.length ?? 0,
  };
}

function describeError(error) {
  if (isLogFailure(error)) {
    return describeLogFailure(error).error;
  }
  return error.syscall ? `Cannot read the file: ${error.message}` : error.stack;
}

const [filePath] = process.argv.slice(2);
if (!filePath) {
  console.error('Usage: node server/scripts/inspect-telemetry.js FILE');
  process.exit(1);
}
try {
  console.log(JSON.stringify(withFileSource(filePath, inspectSource)));
} catch (error) {
  console.error(describeError(error));
  process.exitCode = 1;
}
