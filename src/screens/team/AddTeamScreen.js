import { MembershipForm } from '../../components/auth/MembershipForm';
import { Screen, ScrollBody, Text } from '../../components/common';
import { useSignedInMember } from '../../hooks/useMember';
import { useRecord } from '../../hooks/useRecords';

export function AddTeamScreen() {
  const member = useRecord('member', useSignedInMember().id);
  return (
    <Screen title="Join or create a team">
      <ScrollBody gap="lg">
        <Text color="textMuted">
          You stay in your current team, and switch between teams in your profile.
        </Text>
        <MembershipForm key={member?.id} displayName={member?.displayName} />
      </ScrollBody>
    </Screen>
  );
}
