import { useNavigation } from '@react-navigation/native';
import { usePermission } from '../../../hooks/useMember';
import { Avatar, Column, ListGroup, Notice, SelectField, SwitchRow } from '../../common';

/** `isLocked` means that only an owner or admin may still change these. */
export function ApprovalFields({ values, sponsors, isLocked, error, onToggle, onSelectSponsor }) {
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
          subtitle={
            isLocked
              ? 'Once submitted, only an owner or admin can change this'
              : 'Nothing goes out until they approve'
          }
          value={values.needsApproval}
          disabled={isLocked}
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
          disabled={isLocked}
          onChange={onSelectSponsor}
        />
      )}
      {values.needsApproval && sponsors.length === 0 && (
        <Notice
          tone="warning"
          title="The team has no sponsor yet"
          message="An owner or admin can invite one from the Team tab."
          onPress={canInvite ? () => navigation.navigate('Team') : undefined}
        />
      )}
    </Column>
  );
}
