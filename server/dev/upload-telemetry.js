/** Sends every byte of a logger file as the app does, and returns its record before the parse. */
export async function sendTelemetryFile(client, sessionId, { fileName, bytes }) {
  const sizeBytes = bytes.length;
  const file = await client.createRecord('telemetryFile', { sessionId, fileName, sizeBytes });
  const body = { telemetryFileId: file.id, sizeBytes };
  await client.uploadBytes(await client.call('POST', '/telemetry/upload', body), bytes);
  return file;
}

export function waitForParse(client, fileId) {
  const isParsed = ({ status }) => status === 'ready' || status === 'failed';
  return client.waitForRecord('telemetryFile', fileId, isParsed, { intervalMs: 100 });
}

export async function listFileLaps(client, fileId) {
  const laps = await client.listRecords('lap');
  return laps.filter((lap) => lap.telemetryFileId === fileId).sort((a, b) => a.number - b.number);
}

/** Uploads `{ fileName, bytes }` and waits for the parse. Returns `{ file, laps }`. */
export async function uploadTelemetry(client, sessionId, logFile) {
  const { id } = await sendTelemetryFile(client, sessionId, logFile);
  await client.call('POST', `/telemetry/${id}/process`);
  return { file: await waitForParse(client, id), laps: await listFileLaps(client, id) };
}
