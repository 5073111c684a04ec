import { useDispatch, useSelector } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { useDeleteAccount } from '../../hooks/useDeleteAccount';
import { useDialogs } from '../../hooks/useDialogs';
import { usePermission, useTeam } from '../../hooks/useMember';
import { selectSyncCounts } from '../../store/selectors/sync';
import { countUnsentWork, leaveTeam, signOut } from '../../store/thunks/account';
import { formatCount } from '../../utils/format';
import { ListGroup, ListRow } from '../common';

function describeLoss(unsentCount) {
  const verb = unsentCount === 1 ? 'hasn’t' : 'haven’t';
  return `${formatCount(unsentCount, 'change')} ${verb} reached the server and will be lost.`;
}

export function DangerRow(props) {
  return <ListRow tone="danger" titleColor="danger" trailing={null} {...props} />;
}

export function DeleteAccountRow() {
  const isOwner = usePermission('team:own');
  const { showDialog } = useDialogs();
  const [deleteAccount] = useDeleteAccount();
  const explainOwnership = () =>
    showDialog({
      title: 'The team needs an owner',
      message:
        'Make a teammate the owner under Team, Members, or delete the team. Then you can delete your data.',
      icon: 'key-outline',
      cancelLabel: 'OK',
    });
  return (
    <DangerRow
      icon="person-remove-outline"
      title="Delete my data"
      onPress={isOwner ? explainOwnership : deleteAccount}
    />
  );
}

export function AccountExits() {
  const dispatch = useDispatch();
  const { askConfirmation } = useDialogs();
  const isOwner = usePermission('team:own');
  const teamName = useTeam()?.name;
  const teamUnsentCount = useSelector((state) => selectSyncCounts(state).unsentCount);

  const [requestSignOut] = useAction(async () => {
    const unsentCount = await dispatch(countUnsentWork());
    const isConfirmed = await askConfirmation({
      title: 'Sign out?',
      message:
        unsentCount > 0
          ? describeLoss(unsentCount)
          : 'Your team’s data is removed from this phone. Signing in again needs a connection.',
      confirmLabel: unsentCount > 0 ? 'Discard and sign out' : 'Sign out',
      isDestructive: true,
    });
    return isConfirmed && dispatch(signOut());
  });

  const [requestDeparture] = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: `Leave ${teamName}?`,
      message:
        teamUnsentCount > 0
          ? describeLoss(teamUnsentCount)
          : 'Your work stays with the team. You need an invite code to return.',
      confirmLabel: 'Leave team',
      isDestructive: true,
    });
    return isConfirmed && dispatch(leaveTeam());
  });

  return (
    <ListGroup>
      <ListRow
        icon="log-out-outline"
        tone="neutral"
        title="Sign out"
        trailing={null}
        onPress={requestSignOut}
      />
      {!isOwner && (
        <DangerRow icon="exit-outline" title="Leave this team" onPress={requestDeparture} />
      )}
      <DeleteAccountRow />
    </ListGroup>
  );
}
