import { useDispatch } from 'react-redux';
import { deleteAccount } from '../store/thunks/account';
import { useAction } from './useAction';
import { useDialogs } from './useDialogs';

export function useDeleteAccount() {
  const dispatch = useDispatch();
  const { askConfirmation } = useDialogs();
  return useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: 'Delete your data?',
      message:
        'Your account, name and email are removed from every team, and unsent edits are lost. Setups, notes and posts that you made stay with the team as “former member”. This can’t be undone.',
      icon: 'trash-outline',
      tone: 'danger',
      confirmLabel: 'Delete my account',
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(deleteAccount());
    }
  });
}
