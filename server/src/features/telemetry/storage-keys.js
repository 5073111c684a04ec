export const getTeamDirectoryKey = (teamId) => `${teamId}/telemetry`;
export const getFileDirectoryKey = (teamId, fileId) => `${getTeamDirectoryKey(teamId)}/${fileId}`;
export const getOriginalKey = (teamId, fileId) => `${getFileDirectoryKey(teamId, fileId)}/original`;

/** `traceKey` is the digest of the trace, so a stored trace never changes. */
export function getTraceStorageKey(teamId, fileId, traceKey) {
  return `${getFileDirectoryKey(teamId, fileId)}/traces/${traceKey}.json`;
}
