import { ROLES } from '@outlap/domain/access';
import { Fragment, useState } from 'react';
import {
  Avatar,
  Button,
  FirstSyncGate,
  ListGroup,
  ListRow,
  RecordSyncBadge,
  Screen,
  ScrollBody,
  SectionLabel,
} from '../../components/common';
import { MemberSheet } from '../../components/team/MemberSheet';
import { describePosition } from '../../components/team/roles';
import { usePermission, useSignedInMember, useTeam } from '../../hooks/useMember';
import { useRecordsWhere } from '../../hooks/useRecords';

const GROUPS = [
  { label: 'Crew', icon: 'construct-outline', isIncluded: ({ role }) => role !== 'sponsor' },
  { label: 'Sponsors', icon: 'briefcase-outline', isIncluded: ({ role }) => role === 'sponsor' },
];

function compareMembers(a, b) {
  return (
    ROLES.indexOf(a.role) - ROLES.indexOf(b.role) || a.displayName.localeCompare(b.displayName)
  );
}

export function MembersScreen({ navigation }) {
  const members = [...useRecordsWhere('member', 'isActive', true)].sort(compareMembers);
  const ownId = useSignedInMember().id;
  const canManage = usePermission('team:manage');
  const [selectedId, setSelectedId] = useState(null);
  const selectedMember = canManage && members.find((member) => member.id === selectedId);

  const renderMember = (member) => (
    <ListRow
      key={member.id}
      leading={<Avatar name={member.displayName} />}
      title={member.id === ownId ? `${member.displayName} (you)` : member.displayName}
      subtitle={describePosition(member)}
      badge={<RecordSyncBadge entity="member" id={member.id} />}
      onPress={canManage ? () => setSelectedId(member.id) : undefined}
    />
  );

  return (
    <Screen
      title="Members"
      subtitle={useTeam()?.name}
      footer={
        canManage && (
          <Button
            isFlexible
            icon="person-add-outline"
            label="Invite someone"
            onPress={() => navigation.navigate('Invites')}
          />
        )
      }
    >
      <FirstSyncGate>
        <ScrollBody isRefreshable>
          {GROUPS.filter(({ isIncluded }) => members.some(isIncluded)).map(
            ({ label, icon, isIncluded }) => (
              <Fragment key={label}>
                <SectionLabel icon={icon} label={label} />
                <ListGroup>{members.filter(isIncluded).map(renderMember)}</ListGroup>
              </Fragment>
            ),
          )}
        </ScrollBody>
      </FirstSyncGate>
      {selectedMember && (
        <MemberSheet member={selectedMember} onClose={() => setSelectedId(null)} />
      )}
    </Screen>
  );
}
