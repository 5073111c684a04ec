export const FAILED_STAGES = ['uploadFailed', 'failed'];

function getUploadStage(uploads, isOnline) {
  const hasStatus = (status) => uploads.some((upload) => upload.status === status);
  if (hasStatus('failed')) {
    return 'uploadFailed';
  }
  if (hasStatus('paused')) {
    return 'paused';
  }
  if (!isOnline) {
    return 'offline';
  }
  return hasStatus('uploading') ? 'uploading' : 'queued';
}

/**
 * Combines the server's status with what waits on this phone: the asset's `uploads`, and a request
 * to process it. `awaitingFile` means that no file for it is queued here.
 */
export function getAssetStage({ asset, uploads, hasQueuedRequest, isOnline }) {
  if (uploads.length > 0) {
    return getUploadStage(uploads, isOnline);
  }
  if (hasQueuedRequest) {
    return isOnline ? 'starting' : 'offline';
  }
  if (['processing', 'ready', 'failed'].includes(asset.status)) {
    return asset.status;
  }
  return asset.isUploaded || asset.clip ? 'unprocessed' : 'awaitingFile';
}

/** Finished files of a joined asset have left the queue, so progress counts what remains. */
export function getUploadProgress(uploads) {
  const { totalBytes } = uploads[0].params;
  const remainingBytes = uploads.reduce(
    (byteCount, upload) => byteCount + upload.sizeBytes - upload.receivedBytes,
    0,
  );
  const sentBytes = totalBytes - remainingBytes;
  return { sentBytes, totalBytes, fraction: sentBytes / totalBytes };
}
