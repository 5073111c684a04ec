/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PostRenditions']>} */
export function fetchPostRenditions(api, postId) {
  return api.get(`/posts/${postId}/renditions`);
}
