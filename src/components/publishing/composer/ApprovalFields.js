import { useNavigation } from '@react-navigation/native';
import { usePermission } from '../../../hooks/useMember';
import { getMemberName } from '../../../config/labels';
import { useRecord } from '../../../hooks/useRecords';
import {
  Avatar,
  Column,
  Field,
  ListGroup,
  ListRow,
  Notice,
  SelectField,
  SwitchRow,
} from '../../common';

/** Replaces ApprovalFields for a member, once the post has been submitted. */
export function LockedApproval({ sponsorMemberId, error }) {
  const sponsor = useRecord('member', sponsorMemberId);
  return (
    <Field error={error}>
      <ListGroup>
        <ListRow
          icon="lock-closed-outline"
          tone="neutral"
          title={`Needs approval from ${getMemberName(sponsor)}`}
          subtitle="Only an owner or admin can change this now"
        />
      </ListGroup>
    </Field>
  );
}

export function ApprovalFields({ values, sponsors, error, onToggle, onSelectSponsor }) {
  const navigation = useNavigation();
  const canInvite = usePermission('team:manage');
  const options = sponsors.map(({ id, displayName }) => ({
    value: id,
    label: displayName,
    leading: <Avatar name={displayName} />,
  }));

  return (
    <Column gap="md">
      <ListGroup>
        <SwitchRow
          title="Needs sponsor approval"
          subtitle="Nothing goes out until they approve"
          value={values.needsApproval}
          onChange={onToggle}
        />
      </ListGroup>
      {values.needsApproval && sponsors.length > 0 && (
        <SelectField
          label="Sponsor"
          placeholder="Choose a sponsor"
          options={options}
          value={values.sponsorMemberId}
          error={error}
          onChange={onSelectSponsor}
        />
      )}
      {values.needsApproval && sponsors.length === 0 && (
        <Notice
          tone="warning"
          title="The team has no sponsor yet"
          message={
            canInvite
              ? 'Invite one, then come back to this post.'
              : 'An owner or admin can invite one from the Team tab.'
          }
          onPress={canInvite ? () => navigation.navigate('Invites') : undefined}
        />
      )}
    </Column>
  );
}
