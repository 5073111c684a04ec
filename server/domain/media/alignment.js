// An alignment ties a video to a logger file: source time = log time + `offsetMs`.

/** `logMs` and `sourceMs` name the same start-line crossing in the log and in the video. */
export function createAlignment({ telemetryFileId, logMs, sourceMs }) {
  return { telemetryFileId, offsetMs: Math.round(sourceMs - logMs) };
}

export function mapLogToSourceMs(alignment, logMs) {
  return logMs + alignment.offsetMs;
}

export function mapSourceToLogMs(alignment, sourceMs) {
  return sourceMs - alignment.offsetMs;
}

/** Returns what to add to the marker's times for the asset's source time, or null if unknown. */
function getMarkerOffsetMs(marker, asset) {
  if (marker.mediaAssetId) {
    return marker.mediaAssetId === asset.id ? 0 : null;
  }
  if (marker.telemetryFileId) {
    const isAligned = asset.alignment?.telemetryFileId === marker.telemetryFileId;
    return isAligned ? asset.alignment.offsetMs : null;
  }
  return 0;
}

/** Returns the marker's `{ inMs, outMs }` in the asset's source time, or null when it is not in it. */
export function getMarkerSourceRange(marker, asset) {
  const offsetMs = getMarkerOffsetMs(marker, asset);
  if (offsetMs === null) {
    return null;
  }
  const inMs = Math.max(0, marker.inMs + offsetMs);
  const outMs = Math.min(Math.floor(asset.source?.durationMs ?? Infinity), marker.outMs + offsetMs);
  return inMs < outMs ? { inMs, outMs } : null;
}
