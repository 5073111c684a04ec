import { shallowEqual, useSelector } from 'react-redux';
import { selectDoubleBookingMessages } from '../../store/selectors/timetable';
import { Column, Notice } from '../common';

/** Warns of cars and drivers that the `sessions` of one slot need elsewhere. They may be unsaved. */
export function DoubleBookingNotices({ sessions, style }) {
  const messages = useSelector(
    (state) => selectDoubleBookingMessages(state, sessions),
    shallowEqual,
  );
  return (
    messages.length > 0 && (
      <Column gap="sm" style={style}>
        {messages.map((message) => (
          <Notice key={message} tone="warning" message={message} />
        ))}
      </Column>
    )
  );
}
