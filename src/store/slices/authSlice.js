import { createSlice } from '@reduxjs/toolkit';

const INITIAL_STATE = {
  // starting, startFailed, signedOut or signedIn
  status: 'starting',
  member: null,
  // The message code that explains a sign-out which the user did not choose.
  reason: null,
  // Proves who a signed-out user is while their account has no team.
  accountToken: null,
};

const authSlice = createSlice({
  name: 'auth',
  initialState: INITIAL_STATE,
  reducers: {
    startFailed: () => ({ ...INITIAL_STATE, status: 'startFailed' }),
    sessionOpened: (_state, { payload: { member } }) => ({
      ...INITIAL_STATE,
      status: 'signedIn',
      member,
    }),
    sessionClosed: (_state, { payload }) => ({ ...INITIAL_STATE, ...payload, status: 'signedOut' }),
  },
});

export const { startFailed, sessionOpened, sessionClosed } = authSlice.actions;
export default authSlice.reducer;
