import { createSlice } from '@reduxjs/toolkit';
import { sessionOpened } from './authSlice';

/**
 * Uploads by ID: `{ id, kind, entity, recordId, params, fileName, storedName, sizeBytes,
 * receivedBytes, status, error, queuedAt }`. `status` is queued, uploading, paused or failed.
 */
const uploadsSlice = createSlice({
  name: 'uploads',
  initialState: {},
  reducers: {
    uploadChanged(state, { payload }) {
      state[payload.id] = { ...state[payload.id], ...payload };
    },
    uploadRemoved(state, { payload: id }) {
      delete state[id];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionOpened, (_state, { payload }) => payload.uploads),
});

export const { uploadChanged, uploadRemoved } = uploadsSlice.actions;
export default uploadsSlice.reducer;
