import { createAction } from '@reduxjs/toolkit';
import { mergePartitions } from '../../services/sync/recordTables';
import { sessionOpened } from './authSlice';

export const partitionsStored = createAction('records/partitionsStored');
export const snapshotStored = createAction('records/snapshotStored');

const INITIAL_STATE = { tables: {}, cursor: null };

// Not createSlice: Immer would walk and freeze every record of a season on each load.
export default function recordsReducer(state = INITIAL_STATE, action) {
  if (sessionOpened.match(action) || snapshotStored.match(action)) {
    const { partitions, cursor } = action.payload;
    return { tables: mergePartitions({}, partitions), cursor };
  }
  if (partitionsStored.match(action)) {
    const { partitions, cursor = state.cursor } = action.payload;
    const tables = partitions.length > 0 ? mergePartitions(state.tables, partitions) : state.tables;
    return { tables, cursor };
  }
  return state;
}
