// These thunks end the session that starts them, so they are not session thunks.
import * as accountApi from '../../services/api/account';
import { requestSignOut } from '../../services/api/auth';
import { requestDeparture, requestTeamDeletion } from '../../services/api/team';
import { countUnsentEntries, eraseMemberCache } from '../../services/cache/loadMemberCache';
import { selectDraftedFieldCount } from '../selectors/sheetDrafts';
import { selectSyncCounts } from '../selectors/sync';
import { sessionClosed } from '../slices/authSlice';
import { saveLocalValue, selectLocalValue } from './localValues';
import { closeSession, openSession } from './session';

// The account's other memberships whose caches are on this device.
const LINKED_MEMBERS_NAME = 'linkedMemberIds';

function listLinkedMemberIds(state) {
  const memberIds = selectLocalValue(state, LINKED_MEMBERS_NAME) ?? [];
  return memberIds.filter((id) => id !== state.auth.member.id);
}

function listLinkedCaches(state, { encryptedCache }) {
  return listLinkedMemberIds(state).map((memberId) => encryptedCache.openScope(memberId));
}

/** Revokes the tokens if the server can be reached. They are gone from the device either way. */
function revokeTokens(api) {
  requestSignOut(api).catch(() => {});
}

function openLinkedSession(credentials, linkedMemberIds) {
  return async (dispatch) => {
    await dispatch(openSession(credentials));
    await dispatch(saveLocalValue(LINKED_MEMBERS_NAME, linkedMemberIds));
  };
}

/** The previous team's cache and queue stay on the device until the user returns to it. */
function moveToMembership(request, argument) {
  return async (dispatch, getState, { session }) => {
    const memberIds = [getState().auth.member.id, ...listLinkedMemberIds(getState())];
    await dispatch(openLinkedSession(await request(session.api, argument), memberIds));
    revokeTokens(session.api);
  };
}

export const switchTeam = (memberId) => moveToMembership(accountApi.requestTeamSwitch, memberId);

/** `membership` is `{ displayName }` with a `teamName` or an `inviteCode`. */
export function addMembership(membership) {
  return async (dispatch, getState, { publicApi }) => {
    const { accountToken } = getState().auth;
    if (!accountToken) {
      return dispatch(moveToMembership(accountApi.requestMembership, membership));
    }
    const body = { ...membership, accountToken };
    return dispatch(openSession(await accountApi.requestFirstMembership(publicApi, body)));
  };
}

function endMembership(request, argument) {
  return async (dispatch, getState, { session }) => {
    const linkedMemberIds = listLinkedMemberIds(getState());
    const { credentials, accountToken = null } = await request(session.api, argument);
    await dispatch(closeSession({ shouldErase: true, accountToken }));
    if (credentials) {
      await dispatch(openLinkedSession(credentials, linkedMemberIds));
    }
  };
}

export const leaveTeam = () => endMembership(requestDeparture);
export const deleteTeam = (teamName) => endMembership(requestTeamDeletion, teamName);

/** Returns the number of edits, uploads and drafted setup fields that this team has not received. */
export function selectUnsentCount(state) {
  return selectSyncCounts(state).unsentCount + selectDraftedFieldCount(state);
}

/** Resolves to the unsent count of all of the account's teams. */
export function countUnsentWork() {
  return async (_dispatch, getState, services) => {
    const counts = await Promise.all(
      listLinkedCaches(getState(), services).map(countUnsentEntries),
    );
    return counts.reduce((sum, count) => sum + count, selectUnsentCount(getState()));
  };
}

function eraseAccountCaches(linkedCaches, reason = null) {
  return async (dispatch, _getState, { adapters }) => {
    await Promise.all(linkedCaches.map((cache) => eraseMemberCache(cache, adapters.files)));
    await dispatch(closeSession({ shouldErase: true, reason }));
  };
}

/** Erases the account's data from the device, unsent work included. It needs no connection. */
export function signOut() {
  return async (dispatch, getState, services) => {
    const { api } = services.session;
    await dispatch(eraseAccountCaches(listLinkedCaches(getState(), services)));
    revokeTokens(api);
  };
}

export function deleteAccount() {
  return async (dispatch, getState, services) => {
    const { accountToken } = getState().auth;
    if (accountToken) {
      await accountApi.requestTeamlessAccountDeletion(services.publicApi, accountToken);
      return dispatch(sessionClosed({ reason: 'account_deleted' }));
    }
    const linkedCaches = listLinkedCaches(getState(), services);
    await accountApi.requestAccountDeletion(services.session.api);
    return dispatch(eraseAccountCaches(linkedCaches, 'account_deleted'));
  };
}
