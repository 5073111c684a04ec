import { MembershipFields } from '../../components/auth/MembershipFields';
import { Button, Screen, ScrollBody, Text } from '../../components/common';
import { useOwnMember } from '../../hooks/useMember';
import { useMembershipForm } from '../../hooks/useMembershipForm';

function AddTeamForm({ displayName, inviteCode }) {
  const { fieldProps, buttonProps } = useMembershipForm({ displayName, inviteCode });
  return (
    <Screen title="Join or create a team" footer={<Button isFlexible {...buttonProps} />}>
      <ScrollBody gap="lg">
        <Text color="textMuted">
          You stay in your current team, and switch between teams in your profile.
        </Text>
        <MembershipFields {...fieldProps} />
      </ScrollBody>
    </Screen>
  );
}

export function AddTeamScreen({ route }) {
  const member = useOwnMember();
  const inviteCode = route.params?.inviteCode;
  // The key resets the form when the member record or another invite link arrives.
  return (
    <AddTeamForm
      key={`${member?.id} ${inviteCode}`}
      displayName={member?.displayName}
      inviteCode={inviteCode}
    />
  );
}
