import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { createInvite } from '../../services/api/team';
import { saveLocalValue } from '../../store/thunks/localValues';
import { callApi } from '../../store/thunks/sessionThunk';
import { Button, Sheet } from '../common';
import { HAS_INVITED_NAME } from './FirstSteps';
import { RoleFields } from './RoleFields';

export function NewInviteSheet({ onCreated, onClose }) {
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
      <RoleFields
        role={role}
        jobTitle={jobTitle}
        onChangeRole={setRole}
        onChangeJobTitle={setJobTitle}
      />
    </Sheet>
  );
}
