import { createHash } from 'node:crypto';
import { runSteps } from '@outlap/domain/analysis';
import {
  analyzeFile,
  createLapId,
  createMemorySource,
  describeLogFailure,
  encodeTrace,
} from '@outlap/domain/telemetry';

/** Adds the telemetry routes to a fixture's fake API. A file is parsed as soon as it is complete. */
export function addFakeTelemetry({ api, team, seed }) {
  const bytesByFileId = new Map();
  const tracesByKey = new Map();

  function describeUpload(id) {
    const { sizeBytes } = team.getRecord('telemetryFile', id);
    const receivedBytes = bytesByFileId.get(id)?.length ?? 0;
    return { uploadUrl: `/telemetry-uploads/${id}`, sizeBytes, receivedBytes };
  }

  function storeTrace(trace) {
    const encodedTrace = encodeTrace(trace);
    const traceKey = createHash('sha256').update(JSON.stringify(encodedTrace)).digest('hex');
    tracesByKey.set(traceKey, encodedTrace);
    return traceKey;
  }

  function storeLaps({ id, sessionId }, { fileValues, layout, laps }) {
    const layoutId = layout && seed('trackLayout', layout).id;
    for (const { trace, ...lap } of laps) {
      const traceKey = trace && storeTrace(trace);
      const links = { telemetryFileId: id, sessionId, layoutId, traceKey };
      seed('lap', { ...lap, ...links, id: createLapId(id, lap.number), isExcluded: false });
    }
    return { ...fileValues, layoutId, status: 'ready', error: null, errorCode: null };
  }

  function parseFile(id) {
    const source = createMemorySource(bytesByFileId.get(id));
    try {
      const result = runSteps(analyzeFile(source, team.listRecords('trackLayout')));
      return seed('telemetryFile', {
        id,
        ...storeLaps(team.getRecord('telemetryFile', id), result),
      });
    } catch (error) {
      return seed('telemetryFile', { id, status: 'failed', ...describeLogFailure(error) });
    }
  }

  api.addRoute('POST', '/telemetry/upload', ({ body }) => ({
    body: describeUpload(body.telemetryFileId),
  }));
  api.addRoute('PUT', '/telemetry-uploads/:id', ({ params: { id }, body }) => {
    bytesByFileId.set(
      id,
      Buffer.concat([bytesByFileId.get(id) ?? Buffer.alloc(0), Buffer.from(body)]),
    );
    return { body: describeUpload(id) };
  });
  for (const action of ['process', 'retry']) {
    api.addRoute('POST', `/telemetry/:id/${action}`, ({ params }) => ({
      body: { status: parseFile(params.id).status },
    }));
  }
  api.addRoute('GET', '/telemetry/:id/traces/:traceKey', ({ params }) => ({
    body: tracesByKey.get(params.traceKey),
  }));

  /** Stores a file that a teammate has uploaded, and returns its record. `values` replace the parse. */
  function seedFile(sessionId, { fileName, bytes }, values) {
    const file = seed('telemetryFile', { sessionId, fileName, sizeBytes: bytes.length, ...values });
    bytesByFileId.set(file.id, bytes);
    return values ? file : parseFile(file.id);
  }

  return { seedFile };
}
