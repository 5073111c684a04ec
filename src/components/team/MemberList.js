import { ROLES } from '@outlap/domain/access';
import { Fragment } from 'react';
import { useSignedInMember } from '../../hooks/useMember';
import { useRecordsWhere } from '../../hooks/useRecords';
import { Avatar, ListGroup, ListRow, RecordSyncBadge, Row, SectionLabel } from '../common';
import { describeRole } from './roles';

const GROUPS = [
  { label: 'Crew', icon: 'construct-outline', isIncluded: ({ role }) => role !== 'sponsor' },
  { label: 'Sponsors', icon: 'briefcase-outline', isIncluded: ({ role }) => role === 'sponsor' },
];

function compareMembers(a, b) {
  return (
    ROLES.indexOf(a.role) - ROLES.indexOf(b.role) || a.displayName.localeCompare(b.displayName)
  );
}

/** The team's active members. With `onSelect(memberId)`, each row can be pressed. */
export function MemberList({ onSelect }) {
  const members = [...useRecordsWhere('member', 'isActive', true)].sort(compareMembers);
  const ownId = useSignedInMember().id;

  const renderMember = (member) => (
    <ListRow
      key={member.id}
      leading={<Avatar name={member.displayName} />}
      title={member.id === ownId ? `${member.displayName} (you)` : member.displayName}
      subtitle={describeRole(member)}
      onPress={onSelect && (() => onSelect(member.id))}
    >
      <Row>
        <RecordSyncBadge entity="member" id={member.id} />
      </Row>
    </ListRow>
  );

  return GROUPS.filter(({ isIncluded }) => members.some(isIncluded)).map(
    ({ label, icon, isIncluded }) => (
      <Fragment key={label}>
        <SectionLabel icon={icon} label={label} />
        <ListGroup>{members.filter(isIncluded).map(renderMember)}</ListGroup>
      </Fragment>
    ),
  );
}
