/** @typedef {import('./schema').components['schemas']} Schemas */

const CHUNK_TIMEOUT_MS = 120_000;

/**
 * `bytes` must own its whole buffer, because axios sends the buffer and not the view.
 * @returns {Promise<Schemas['Upload']>}
 */
export function sendChunk(api, uploadUrl, { offset, sha256, bytes }) {
  return api.put(uploadUrl, bytes, {
    params: { offset, sha256 },
    headers: { 'Content-Type': 'application/octet-stream' },
    timeout: CHUNK_TIMEOUT_MS,
  });
}
