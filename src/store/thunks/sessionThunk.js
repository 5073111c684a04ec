import { DomainError } from '@outlap/domain/errors';

/**
 * Creates a thunk that stays bound to the member who was signed in when it started. `run` receives
 * `{ dispatch, getState, adapters, api, cache, partitions, blobs, runExclusive, tasks }` and the
 * thunk's arguments. After a sign-out or team switch, `dispatch` and `getState` throw
 * `session_closed`.
 */
export function createSessionThunk(run) {
  return (...thunkArguments) =>
    async (dispatch, getState, services) => {
      const { session, adapters } = services;
      const bindToSession =
        (call) =>
        (...callArguments) => {
          if (!session || services.session !== session) {
            throw new DomainError('session_closed', 'the member is no longer signed in');
          }
          return call(...callArguments);
        };
      const scope = {
        ...session,
        adapters,
        dispatch: bindToSession(dispatch),
        getState: bindToSession(getState),
      };
      return bindToSession(run)(scope, ...thunkArguments);
    };
}

/** Runs `request(api, ...rest)` with the signed-in member's API. */
export const callApi = createSessionThunk(({ api }, request, ...rest) => request(api, ...rest));

/** Runs `request(publicApi, ...rest)` without a token. */
export function callPublicApi(request, ...rest) {
  return (_dispatch, _getState, { publicApi }) => request(publicApi, ...rest);
}

/** For `catch` on background work, which simply ends with its member's session. */
export function ignoreClosedSession(error) {
  if (error.code !== 'session_closed') {
    throw error;
  }
}
