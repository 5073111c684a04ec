import { createSlice, original } from '@reduxjs/toolkit';
import { sessionOpened } from './authSlice';

const sortOps = (ops) => [...ops].sort((a, b) => a.sequence - b.sequence);

const queueSlice = createSlice({
  name: 'queue',
  initialState: [],
  reducers: {
    queueChanged(state, { payload: { updatedOps, removedOps } }) {
      const changedKeys = new Set([...updatedOps, ...removedOps].map((op) => op.key));
      return sortOps([...original(state).filter((op) => !changedKeys.has(op.key)), ...updatedOps]);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionOpened, (_state, { payload }) => sortOps(payload.ops)),
});

export const { queueChanged } = queueSlice.actions;
export default queueSlice.reducer;
