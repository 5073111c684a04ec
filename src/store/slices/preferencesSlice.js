import { createSlice } from '@reduxjs/toolkit';

/** Settings of this device. They outlive a sign-out. */
const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {
    theme: 'system',
    units: { pressure: 'bar', length: 'mm', mass: 'kg', temperature: 'C', speed: 'kph' },
    // Minutes before grid time, or null for no reminders.
    reminderLeadMin: null,
    // The membership that the next sign-in prefers, because its queue may still be on the device.
    lastMemberId: null,
  },
  reducers: {
    preferencesChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
export default preferencesSlice.reducer;
