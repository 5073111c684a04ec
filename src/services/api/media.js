/** @typedef {import('./schema').components['schemas']} Schemas */

// The levels of a 25-hour recording are a few megabytes.
const LEVELS_TIMEOUT_MS = 120_000;

/** @returns {Promise<Schemas['MediaLimits']>} */
export function getMediaLimits(api) {
  return api.get('/media/limits');
}

/** @returns {Promise<Schemas['Upload']>} */
export function beginMediaUpload(api, { assetId, fileIndex, fileName, sizeBytes }) {
  return api.post('/media/upload-url', { assetId, fileIndex, fileName, sizeBytes });
}

/**
 * Processes with the options of the asset's record. A repeated `requestId` changes nothing.
 * @returns {Promise<Schemas['MediaAsset']>}
 */
export function processAsset(api, assetId, requestId) {
  return api.post(`/media/${assetId}/process`, { requestId });
}

/** @returns {Promise<Schemas['MediaAsset']>} */
export function cancelAssetProcessing(api, assetId) {
  return api.post(`/media/${assetId}/cancel`);
}

/** @returns {Promise<Schemas['MediaLevels']>} */
export function getAudioLevels(api, assetId) {
  return api.get(`/media/${assetId}/levels`, { timeout: LEVELS_TIMEOUT_MS });
}

/** @returns {Promise<Schemas['MediaUrls']>} */
export function getAssetUrls(api, assetIds) {
  return api.post('/media/urls', { assetIds });
}

/** @returns {Promise<Schemas['Upload']>} */
export function beginLogoUpload(api, { id, sizeBytes }) {
  return api.post('/media/logo/upload-url', { id, sizeBytes });
}

/** @returns {Promise<Schemas['WatermarkSettings']>} */
export function applyLogo(api, id) {
  return api.put('/media/logo', { id });
}

export function deleteLogo(api) {
  return api.delete('/media/logo');
}

/** @returns {Promise<Schemas['Logo']>} */
export function getLogo(api) {
  return api.get('/media/logo');
}
