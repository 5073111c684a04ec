import { createSlice } from '@reduxjs/toolkit';
import { sessionOpened } from './authSlice';

/** Small values of this member that are cached but never synced, such as drafts and notices. */
const localSlice = createSlice({
  name: 'local',
  initialState: {},
  reducers: {
    localValueChanged(state, { payload: { name, value } }) {
      if (value === undefined) {
        delete state[name];
      } else {
        state[name] = value;
      }
    },
    localValuesCleared: () => ({}),
  },
  extraReducers: (builder) =>
    builder.addCase(sessionOpened, (_state, { payload }) => payload.localValues),
});

export const { localValueChanged, localValuesCleared } = localSlice.actions;
export default localSlice.reducer;
