import moment from 'moment';
import { shallowEqual, useSelector } from 'react-redux';
import { selectExpiringSafetyItems } from '../store/selectors/sheetSafety';

// Time enough to order a replacement.
const WARNING_DAY_COUNT = 90;

/** Returns `{ path, label, date, isExpired }` for an active car's expired and soon expiring items. */
export function useExpiringSafetyItems(car, nowMs) {
  const today = moment(nowMs).format('YYYY-MM-DD');
  const warningDate = moment(nowMs).add(WARNING_DAY_COUNT, 'days').format('YYYY-MM-DD');
  const items = useSelector(
    (state) => selectExpiringSafetyItems(state, car.id, warningDate),
    shallowEqual,
  );
  return car.isRetired ? [] : items.map((item) => ({ ...item, isExpired: item.date < today }));
}
