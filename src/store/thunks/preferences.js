import { preferencesChanged } from '../slices/preferencesSlice';

const PREFERENCES_NAME = 'preferences';

export function loadPreferences() {
  return async (dispatch, _getState, { deviceCache }) => {
    dispatch(preferencesChanged(await deviceCache.readValue(PREFERENCES_NAME)));
  };
}

export function savePreferences(values) {
  return (dispatch, getState, { deviceCache }) => {
    dispatch(preferencesChanged(values));
    return deviceCache.writeEntries([[PREFERENCES_NAME, getState().preferences]]);
  };
}
