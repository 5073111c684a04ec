export const getFileDirectoryKey = (teamId, fileId) => `${teamId}/telemetry/${fileId}`;
export const getOriginalKey = (teamId, fileId) => `${getFileDirectoryKey(teamId, fileId)}/original`;

export const getTraceDirectoryKey = (teamId, fileId) =>
  `${getFileDirectoryKey(teamId, fileId)}/traces`;

/** `traceKey` is the digest of the trace, so a stored trace never changes. */
export function getTraceStorageKey(teamId, fileId, traceKey) {
  return `${getTraceDirectoryKey(teamId, fileId)}/${traceKey}.json`;
}
