import { runSteps } from '@outlap/domain/analysis';
import { analyzeFile, createMemorySource, parseLog } from '@outlap/domain/telemetry';
import { encodeLines } from '../../dev/logger-files/index.js';

export const parseBytes = (bytes) => runSteps(parseLog(createMemorySource(bytes)));
export const parseLines = (lines) => parseBytes(encodeLines(lines));
export const analyzeBytes = (bytes) => runSteps(analyzeFile(createMemorySource(bytes), []));

export const listFlyingTimesMs = (laps) =>
  laps.filter(({ type }) => type === 'flying').map(({ timeMs }) => timeMs);

/** Returns the durations of the stated laps that the logger does not call an out or in lap. */
export const listStatedTimesMs = ({ statedLaps }) =>
  statedLaps.filter(({ type }) => type === null).map(({ startMs, endMs }) => endMs - startMs);

export const getMax = (values) => values.reduce((max, value) => Math.max(max, value));
