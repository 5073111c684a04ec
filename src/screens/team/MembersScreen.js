import { useState } from 'react';
import { Button, FirstSyncGate, Screen, ScrollBody } from '../../components/common';
import { MemberList } from '../../components/team/MemberList';
import { MemberSheet } from '../../components/team/MemberSheet';
import { useTeam } from '../../hooks/useMember';
import { useRecord } from '../../hooks/useRecords';

export function MembersScreen({ navigation }) {
  const teamName = useTeam()?.name;
  const [selectedId, setSelectedId] = useState(null);
  const selectedMember = useRecord('member', selectedId);

  return (
    <Screen
      title="Members"
      subtitle={teamName}
      footer={
        <Button
          isFlexible
          icon="person-add-outline"
          label="Invite someone"
          onPress={() => navigation.navigate('Invites', { isCreating: true })}
        />
      }
    >
      <FirstSyncGate>
        <ScrollBody isRefreshable>
          <MemberList onSelect={setSelectedId} />
        </ScrollBody>
      </FirstSyncGate>
      {selectedMember?.isActive && (
        <MemberSheet member={selectedMember} onClose={() => setSelectedId(null)} />
      )}
    </Screen>
  );
}
