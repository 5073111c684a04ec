import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { useCrew } from '../../hooks/useCrew';
import { useDeleteAccount } from '../../hooks/useDeleteAccount';
import { useDialogs } from '../../hooks/useDialogs';
import { usePermission, useTeam } from '../../hooks/useMember';
import { countUnsentWork, leaveTeam, selectUnsentCount, signOut } from '../../store/thunks/account';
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
  const navigation = useNavigation();
  const isOwner = usePermission('team:own');
  const hasTeammates = useCrew().length > 1;
  const { showDialog } = useDialogs();
  const [deleteAccount] = useDeleteAccount();

  async function explainOwnership() {
    const routeName = await showDialog({
      title: 'You still own this team',
      message: hasTeammates
        ? 'Make a teammate the owner, or delete the team. Then you can delete your data.'
        : 'Delete the team first. Then you can delete your data.',
      icon: 'key-outline',
      actions: [
        hasTeammates && { label: 'Choose a new owner', value: 'Members' },
        { label: 'Delete the team', value: 'DeleteTeam', variant: 'danger' },
      ].filter(Boolean),
    });
    if (routeName) {
      navigation.navigate(routeName);
    }
  }

  return (
    <DangerRow
      icon="person-remove-outline"
      title="Delete my data"
      onPress={isOwner ? explainOwnership : deleteAccount}
    />
  );
}

export function AccountActions() {
  const dispatch = useDispatch();
  const { askConfirmation } = useDialogs();
  const isOwner = usePermission('team:own');
  const teamName = useTeam()?.name;
  const teamUnsentCount = useSelector(selectUnsentCount);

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
