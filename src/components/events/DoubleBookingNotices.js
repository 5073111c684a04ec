import { shallowEqual, useSelector } from 'react-redux';
import { selectDoubleBookingMessages } from '../../store/selectors/timetable';
import { Notice } from '../common';

/** Warns of cars and drivers that the `sessions` of one slot need elsewhere. They may be unsaved. */
export function DoubleBookingNotices({ sessions }) {
  const messages = useSelector(
    (state) => selectDoubleBookingMessages(state, sessions),
    shallowEqual,
  );
  return messages.map((message) => <Notice key={message} tone="warning" message={message} />);
}
