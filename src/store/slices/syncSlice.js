import { createSlice } from '@reduxjs/toolkit';

const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    // Why the server cannot be used: the code of the last failure, or null after a success.
    errorCode: null,
    isSlow: false,
    // In this launch. The cache keeps an earlier one (see selectLastSyncTime).
    lastSuccessAt: null,
  },
  reducers: {
    syncSlowed(state) {
      state.isSlow = true;
    },
    syncSucceeded: (_state, { payload: lastSuccessAt }) => ({
      errorCode: null,
      isSlow: false,
      lastSuccessAt,
    }),
    syncFailed(state, { payload: errorCode }) {
      Object.assign(state, { errorCode, isSlow: false });
    },
  },
});

export const { syncSlowed, syncSucceeded, syncFailed } = syncSlice.actions;
export default syncSlice.reducer;
