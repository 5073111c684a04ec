import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  Button,
  EmptyState,
  ErrorState,
  Screen,
  ScrollBody,
  SkeletonCards,
} from '../../components/common';
import { InviteCard } from '../../components/team/InviteCard';
import { NewInviteSheet } from '../../components/team/NewInviteSheet';
import { useAction } from '../../hooks/useAction';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useDialogs } from '../../hooks/useDialogs';
import { useTeam } from '../../hooks/useMember';
import { fetchInvites, revokeInvite } from '../../services/api/team';
import { selectIsOnline } from '../../store/selectors/sync';
import { callApi } from '../../store/thunks/sessionThunk';

/** With the param `isCreating`, it opens on the sheet for a new code, unless offline. */
export function InvitesScreen({ route }) {
  const dispatch = useDispatch();
  const { askConfirmation } = useDialogs();
  const teamName = useTeam()?.name;
  const { data: invites, error, isLoading, reload } = useApiQuery(fetchInvites);
  const isOnline = useSelector(selectIsOnline);
  const [isCreating, setIsCreating] = useState(isOnline && Boolean(route.params?.isCreating));

  const [requestRevocation] = useAction(async (code) => {
    const isConfirmed = await askConfirmation({
      title: 'Revoke this code?',
      message: 'Nobody else can join with it. People who already joined stay in the team.',
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(callApi(revokeInvite, code)).finally(reload);
    }
  });

  return (
    <Screen
      title="Invite codes"
      subtitle={teamName}
      footer={
        <Button isFlexible icon="add" label="New invite code" onPress={() => setIsCreating(true)} />
      }
    >
      <ScrollBody>
        {isLoading && <SkeletonCards count={2} />}
        {error && !invites && <ErrorState error={error} onRetry={reload} />}
        {invites?.length === 0 && (
          <EmptyState
            icon="ticket-outline"
            title="No open invites"
            message="A code lets anyone who has it join with the role that you choose, for 14 days."
          />
        )}
        {invites?.map((invite) => (
          <InviteCard
            key={invite.code}
            invite={invite}
            teamName={teamName}
            onRevoke={() => requestRevocation(invite.code)}
          />
        ))}
      </ScrollBody>
      {isCreating && <NewInviteSheet onCreated={reload} onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
