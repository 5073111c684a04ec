import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { ROLE_LABELS } from '../../config/labels';
import { useAction } from '../../hooks/useAction';
import { useSignedInMember, useTeam } from '../../hooks/useMember';
import { switchTeam } from '../../store/thunks/account';
import { Avatar, Badge, ListGroup, ListRow } from '../common';

/** `memberships` come from the server, so only the current team shows while offline. */
export function MembershipList({ memberships = [] }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const member = useSignedInMember();
  const teamName = useTeam()?.name ?? '';
  const [openTeam] = useAction((memberId) => dispatch(switchTeam(memberId)));

  return (
    <ListGroup>
      <ListRow
        leading={<Avatar name={teamName} />}
        title={teamName}
        subtitle={ROLE_LABELS[member.role]}
        trailing={<Badge tone="success" icon="checkmark" label="Current" />}
      />
      {memberships
        .filter(({ id }) => id !== member.id)
        .map((membership) => (
          <ListRow
            key={membership.id}
            label={`Switch to ${membership.teamName}`}
            leading={<Avatar name={membership.teamName} />}
            title={membership.teamName}
            subtitle={ROLE_LABELS[membership.role]}
            value="Switch"
            onPress={() => openTeam(membership.id)}
          />
        ))}
      <ListRow
        icon="add"
        title="Join or create a team"
        onPress={() => navigation.navigate('AddTeam')}
      />
    </ListGroup>
  );
}
