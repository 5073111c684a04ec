import { createAction } from '@reduxjs/toolkit';
import { sessionOpened } from './authSlice';

export const tablesStored = createAction('records/tablesStored');

const INITIAL_STATE = { tables: {}, cursor: null };

// Not createSlice: Immer would walk and freeze every record of a season on each load.
export default function recordsReducer(state = INITIAL_STATE, action) {
  if (sessionOpened.match(action) || tablesStored.match(action)) {
    const { tables, cursor = state.cursor } = action.payload;
    return { tables, cursor };
  }
  return state;
}
