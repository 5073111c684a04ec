import { shallowEqual, useSelector } from 'react-redux';
import { selectRecord, selectRecords, selectRecordsWhere } from '../store/selectors/records';

export function useRecord(entity, id) {
  return useSelector((state) => selectRecord(state, entity, id));
}

/** The order is arbitrary, and the array is shared: sort a copy. */
export function useRecords(entity) {
  return useSelector((state) => selectRecords(state, entity), shallowEqual);
}

export function useRecordsWhere(entity, field, value) {
  return useSelector((state) => selectRecordsWhere(state, entity, field, value), shallowEqual);
}
