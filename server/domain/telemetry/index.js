export { analyzeFile, createLapId } from './analyze-file.js';
export { createMemorySource } from './byte-source.js';
export { describeLogFailure, isLogFailure } from './failures.js';
export { findDuplicateFile, matchLaps } from './lap-records.js';
export {
  assertTelemetryFileSize,
  MAX_ON_PHONE_FILE_BYTES,
  MAX_TELEMETRY_FILE_BYTES,
} from './limits.js';
export { detectFormat, DETECTION_BYTES, parseLog } from './parse-log.js';
export { decodeTrace, encodeTrace } from './trace-encoding.js';
