import { requestPasswordReset, requestSignIn, requestSignUp } from '../../services/api/auth';
import { requestPasskeySignIn } from '../../services/api/passkeys';
import { sessionClosed } from '../slices/authSlice';
import { openSession } from './session';

/** `requestCredentials(services, preferredMemberId)` resolves to Credentials, or null if cancelled. */
function authenticate(requestCredentials) {
  return async (dispatch, getState, services) => {
    try {
      const preferredMemberId = getState().preferences.lastMemberId ?? undefined;
      const credentials = await requestCredentials(services, preferredMemberId);
      if (credentials) {
        await dispatch(openSession(credentials));
      }
    } catch (error) {
      if (error.code !== 'no_team') {
        throw error;
      }
      dispatch(sessionClosed({ accountToken: error.details.accountToken }));
    }
  };
}

export const signIn = ({ email, password }) =>
  authenticate(({ publicApi }, preferredMemberId) =>
    requestSignIn(publicApi, { email, password, preferredMemberId }),
  );

export const signUp = (account) =>
  authenticate(({ publicApi }) => requestSignUp(publicApi, account));

/** With `account`, it signs up with a new passkey. */
export const signInWithPasskey = (account) =>
  authenticate(({ publicApi, adapters }, preferredMemberId) =>
    requestPasskeySignIn(publicApi, adapters.passkeys, { account, preferredMemberId }),
  );

export const resetPassword = (reset) =>
  authenticate(({ publicApi }, preferredMemberId) =>
    requestPasswordReset(publicApi, { ...reset, preferredMemberId }),
  );
