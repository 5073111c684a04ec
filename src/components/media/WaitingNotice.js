import { useSelector } from 'react-redux';
import { WAITING_FOR_CONNECTION } from '../../config/labels';
import { selectIsOnline } from '../../store/selectors/sync';
import { Notice } from '../common';

/** Tells the user, while offline, that the action of this screen will wait. */
export function WaitingNotice({ message }) {
  const isOnline = useSelector(selectIsOnline);
  return (
    !isOnline && (
      <Notice
        tone="neutral"
        icon="cloud-offline-outline"
        title={WAITING_FOR_CONNECTION}
        message={message}
      />
    )
  );
}
