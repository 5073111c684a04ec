/** @typedef {import('./schema').components['schemas']} Schemas */

const EXPORT_TIMEOUT_MS = 120_000;

/** @returns {Promise<Schemas['Invite'][]>} */
export async function fetchInvites(api) {
  return (await api.get('/invites')).invites;
}

/** @returns {Promise<Schemas['Invite']>} */
export function createInvite(api, { role, jobTitle }) {
  return api.post('/invites', { role, jobTitle });
}

export function revokeInvite(api, code) {
  return api.delete(`/invites/${code}`);
}

export function changeRole(api, memberId, role) {
  return api.put(`/members/${memberId}/role`, { role });
}

export function removeMember(api, memberId) {
  return api.delete(`/members/${memberId}`);
}

export function transferOwnership(api, memberId) {
  return api.post(`/members/${memberId}/ownership`);
}

/** @returns {Promise<Schemas['Continuation']>} */
export function requestDeparture(api) {
  return api.post('/team/departure');
}

/** @returns {Promise<Schemas['Continuation']>} */
export function requestTeamDeletion(api, teamName) {
  return api.post('/team/deletion', { teamName });
}

/** @returns {Promise<Schemas['TeamExport']>} */
export function exportTeam(api) {
  return api.post('/team/export', undefined, { timeout: EXPORT_TIMEOUT_MS });
}
