import { useDispatch } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { useDialogs } from '../../hooks/useDialogs';
import { deleteSessions } from '../../store/thunks/schedule';

/** Returns `requestDeletion(name, sessions)`, which asks first. */
export function useDeleteSessions() {
  const dispatch = useDispatch();
  const { askConfirmation } = useDialogs();
  const [requestDeletion] = useAction(async (name, sessions) => {
    const isConfirmed = await askConfirmation({
      title: `Delete ${name}?`,
      message: 'Its setup sheets, data, debriefs and jobs are deleted with it, for the whole team.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(deleteSessions(sessions));
    }
  });
  return requestDeletion;
}
