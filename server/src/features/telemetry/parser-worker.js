import { createHash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { runSteps } from '@outlap/domain/analysis';
import {
  analyzeFile,
  describeLogFailure,
  detectFormat,
  encodeTrace,
  isLogFailure,
} from '@outlap/domain/telemetry';
import { workerData } from 'piscina';
import { createFileStorage } from '../../storage/file-storage.js';
import { withFileSource } from './file-source.js';
import { getOriginalKey, getTraceStorageKey } from './storage-keys.js';

const storage = createFileStorage(workerData);

async function storeTrace({ teamId, fileId }, trace) {
  const text = JSON.stringify(encodeTrace(trace));
  const traceKey = createHash('sha256').update(text).digest('hex');
  await storage.writeAtomically(getTraceStorageKey(teamId, fileId, traceKey), (temporaryPath) =>
    writeFile(temporaryPath, text),
  );
  return traceKey;
}

function analyzeSource(source, layouts) {
  try {
    return runSteps(analyzeFile(source, layouts));
  } catch (error) {
    if (!isLogFailure(error)) {
      throw error;
    }
    return { failure: { ...detectFormat(source), ...describeLogFailure(error) } };
  }
}

/** Stores the file's traces. Returns `{ fileValues, layout, isNewLayout, laps }` or `{ failure }`. */
export default async function parseFile(task) {
  const filePath = storage.resolvePath(getOriginalKey(task.teamId, task.fileId));
  const { log: _log, ...result } = withFileSource(filePath, (source) =>
    analyzeSource(source, task.layouts),
  );
  const laps = [];
  for (const { trace, ...lap } of result.laps ?? []) {
    laps.push({ ...lap, traceKey: trace && (await storeTrace(task, trace)) });
  }
  return { ...result, laps };
}
