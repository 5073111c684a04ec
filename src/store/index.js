import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { createApi } from '../services/api/apiClient';
import { createHttpClient } from '../services/api/httpClient';
import auth, { sessionClosed, sessionOpened } from './slices/authSlice';
import local from './slices/localSlice';
import preferences from './slices/preferencesSlice';
import queue from './slices/queueSlice';
import records from './slices/recordsSlice';
import sync from './slices/syncSlice';
import uploads from './slices/uploadsSlice';

const reduceSlices = combineReducers({ auth, preferences, records, queue, sync, uploads, local });

/** Only the device's preferences pass from one member to the next. */
function rootReducer(state, action) {
  const isNewSession = sessionOpened.match(action) || sessionClosed.match(action);
  return reduceSlices(isNewSession ? { preferences: state.preferences } : state, action);
}

export function createAppStore(adapters) {
  const sendRequest = createHttpClient(adapters);
  // startApp adds `encryptedCache` and `deviceCache`, and a sign-in adds `session`.
  const services = { adapters, sendRequest, publicApi: createApi(sendRequest) };

  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk the whole state on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
