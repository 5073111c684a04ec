import { zodResolver } from '@hookform/resolvers/zod';
import { displayNameSchema, TEAM_CHOICE_SCHEMAS } from '@outlap/domain/accounts';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { addMembership } from '../store/thunks/account';
import { useSubmit } from './useSubmit';

/**
 * Creates or joins a team for an existing account. Returns the props of MembershipFields and of the
 * submit Button.
 */
export function useMembershipForm({ displayName = '', inviteCode = '' } = {}) {
  const dispatch = useDispatch();
  const [mode, setMode] = useState('join');
  const form = useForm({
    resolver: zodResolver(TEAM_CHOICE_SCHEMAS[mode].extend({ displayName: displayNameSchema })),
    defaultValues: { displayName, teamName: '', inviteCode },
  });
  const { submit, error, isSubmitting } = useSubmit(form);

  return {
    fieldProps: { form, error, mode, onChangeMode: setMode },
    buttonProps: {
      label: mode === 'create' ? 'Create team' : 'Join team',
      isLoading: isSubmitting,
      onPress: form.handleSubmit((values) => submit(() => dispatch(addMembership(values)))),
    },
  };
}
