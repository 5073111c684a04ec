import { useDispatch } from 'react-redux';
import { ROLE_LABELS } from '../../config/labels';
import { useAction } from '../../hooks/useAction';
import { useDialogs } from '../../hooks/useDialogs';
import { usePermission, useSignedInMember } from '../../hooks/useMember';
import { changeRole, removeMember, transferOwnership } from '../../services/api/team';
import { updateRecord } from '../../store/thunks/edits';
import { callApiAndSync } from '../../store/thunks/sync';
import { Button, Sheet } from '../common';
import { RoleFields } from './RoleFields';
import { ROLE_DESCRIPTIONS } from './roles';

/** What an owner or admin may do to `member`. */
export function MemberSheet({ member, onClose }) {
  const dispatch = useDispatch();
  const { askConfirmation } = useDialogs();
  const isOwner = usePermission('team:own');
  const isSelf = useSignedInMember()?.id === member.id;
  const canChangeAccess = member.role !== 'owner' && !isSelf;
  const name = member.displayName;

  const [confirmAndSend] = useAction(async (dialog, request, ...requestArguments) => {
    if (await askConfirmation(dialog)) {
      await dispatch(callApiAndSync(request, member.id, ...requestArguments));
    }
  });
  const [saveJobTitle] = useAction((jobTitle) =>
    dispatch(updateRecord('member', member.id, { jobTitle })),
  );

  function requestRoleChange(role) {
    const dialog = {
      title: `Change ${name} to ${ROLE_LABELS[role]}?`,
      message: ROLE_DESCRIPTIONS[role],
      confirmLabel: 'Change role',
    };
    return role !== member.role && confirmAndSend(dialog, changeRole, role);
  }

  const transferDialog = {
    title: `Make ${name} the owner?`,
    message: 'You become an admin. Only the new owner can hand the team back.',
    confirmLabel: 'Transfer ownership',
    isDestructive: true,
  };
  const removalDialog = {
    title: `Remove ${name}?`,
    message:
      'They lose access at once, and invite codes that they know stop working. Their work stays with the team.',
    confirmLabel: 'Remove',
    isDestructive: true,
  };

  return (
    <Sheet isOpen title={name} onClose={onClose}>
      <RoleFields
        role={member.role}
        jobTitle={member.jobTitle}
        onChangeRole={canChangeAccess ? requestRoleChange : undefined}
        onChangeJobTitle={saveJobTitle}
      />
      {isOwner && canChangeAccess && member.role !== 'sponsor' && (
        <Button
          variant="secondary"
          icon="key-outline"
          label="Make owner"
          onPress={() => confirmAndSend(transferDialog, transferOwnership)}
        />
      )}
      {canChangeAccess && (
        <Button
          variant="danger"
          icon="person-remove-outline"
          label="Remove from team"
          onPress={() => confirmAndSend(removalDialog, removeMember)}
        />
      )}
    </Sheet>
  );
}
