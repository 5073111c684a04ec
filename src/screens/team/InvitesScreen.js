import { useState } from 'react';
import { useDispatch } from 'react-redux';
import {
  Button,
  ChipGroup,
  EmptyState,
  ErrorState,
  Field,
  Screen,
  ScrollBody,
  Sheet,
  SkeletonCards,
} from '../../components/common';
import { HAS_INVITED_NAME } from '../../components/team/FirstSteps';
import { InviteCard } from '../../components/team/InviteCard';
import { JOB_TITLE_OPTIONS, ROLE_DESCRIPTIONS, ROLE_OPTIONS } from '../../components/team/roles';
import { useAction } from '../../hooks/useAction';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useDialogs } from '../../hooks/useDialogs';
import { useTeam } from '../../hooks/useMember';
import { createInvite, fetchInvites, revokeInvite } from '../../services/api/team';
import { saveLocalValue } from '../../store/thunks/localValues';
import { callApi } from '../../store/thunks/sessionThunk';

function NewInviteSheet({ onCreated, onClose }) {
  const dispatch = useDispatch();
  const [role, setRole] = useState('member');
  const [jobTitle, setJobTitle] = useState('none');
  const [submitInvite, isCreating] = useAction(async () => {
    await dispatch(
      callApi(createInvite, { role, jobTitle: role === 'sponsor' ? 'none' : jobTitle }),
    );
    onCreated();
    onClose();
    await dispatch(saveLocalValue(HAS_INVITED_NAME, true));
  });

  return (
    <Sheet
      isOpen
      title="New invite code"
      onClose={onClose}
      footer={
        <Button isFlexible label="Create code" isLoading={isCreating} onPress={submitInvite} />
      }
    >
      <Field label="Role" hint={ROLE_DESCRIPTIONS[role]}>
        <ChipGroup label="Role" options={ROLE_OPTIONS} value={role} onChange={setRole} />
      </Field>
      {role !== 'sponsor' && (
        <Field label="Job title">
          <ChipGroup
            label="Job title"
            options={JOB_TITLE_OPTIONS}
            value={jobTitle}
            onChange={setJobTitle}
          />
        </Field>
      )}
    </Sheet>
  );
}

export function InvitesScreen() {
  const dispatch = useDispatch();
  const { askConfirmation } = useDialogs();
  const teamName = useTeam()?.name;
  const { data: invites, error, isLoading, reload } = useApiQuery(fetchInvites);
  const [isCreating, setIsCreating] = useState(false);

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
