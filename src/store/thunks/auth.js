import { requestSignIn, requestSignOut, requestSignUp } from '../../services/api/auth';
import { closeSession, openSession } from './session';
import { callPublicApi, createSessionThunk } from './sessionThunk';

export function signIn({ email, password }) {
  return async (dispatch, getState) => {
    const preferredMemberId = getState().preferences.lastMemberId ?? undefined;
    const body = { email, password, preferredMemberId };
    await dispatch(openSession(await dispatch(callPublicApi(requestSignIn, body))));
  };
}

export function signUp(account) {
  return async (dispatch) => {
    await dispatch(openSession(await dispatch(callPublicApi(requestSignUp, account))));
  };
}

/** Erases the member's cache, unsent work included. It does not wait for the server. */
export const signOut = createSessionThunk(async ({ api, dispatch }) => {
  await dispatch(closeSession({ shouldErase: true }));
  requestSignOut(api).catch(() => {});
});
