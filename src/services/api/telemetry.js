/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Upload']>} */
export function beginTelemetryUpload(api, telemetryFileId, sizeBytes) {
  return api.post('/telemetry/upload', { telemetryFileId, sizeBytes });
}

/** @returns {Promise<Schemas['TelemetryStatus']>} */
export function processTelemetryFile(api, telemetryFileId) {
  return api.post(`/telemetry/${telemetryFileId}/process`);
}

/** @returns {Promise<Schemas['TelemetryStatus']>} */
export function retryTelemetryFile(api, telemetryFileId) {
  return api.post(`/telemetry/${telemetryFileId}/retry`);
}

/** @returns {Promise<Schemas['LapTrace']>} */
export function fetchLapTrace(api, { telemetryFileId, traceKey }) {
  return api.get(`/telemetry/${telemetryFileId}/traces/${traceKey}`);
}
