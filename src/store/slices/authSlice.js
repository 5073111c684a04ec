import { createSlice } from '@reduxjs/toolkit';

const authSlice = createSlice({
  name: 'auth',
  // status: starting, startFailed, signedOut or signedIn. `reason` explains a forced sign-out.
  initialState: { status: 'starting', member: null, reason: null },
  reducers: {
    startFailed: () => ({ status: 'startFailed', member: null, reason: null }),
    sessionOpened: (_state, { payload }) => ({
      status: 'signedIn',
      member: payload.member,
      reason: null,
    }),
    sessionClosed: (_state, { payload: reason = null }) => ({
      status: 'signedOut',
      member: null,
      reason,
    }),
  },
});

export const { startFailed, sessionOpened, sessionClosed } = authSlice.actions;
export default authSlice.reducer;
