import { zodResolver } from '@hookform/resolvers/zod';
import { displayNameSchema, TEAM_CHOICE_SCHEMAS } from '@outlap/domain/accounts';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { useSubmit } from '../../hooks/useSubmit';
import { addMembership } from '../../store/thunks/account';
import { Button } from '../common';
import { FormError, NameField, TeamChoiceFields } from './AccountFields';

/** Creates or joins a team for an existing account. */
export function MembershipForm({ displayName = '' }) {
  const dispatch = useDispatch();
  const [mode, setMode] = useState('join');
  const form = useForm({
    resolver: zodResolver(TEAM_CHOICE_SCHEMAS[mode].extend({ displayName: displayNameSchema })),
    defaultValues: { displayName, teamName: '', inviteCode: '' },
  });
  const { submit, error, isSubmitting } = useSubmit(form);

  return (
    <>
      <TeamChoiceFields control={form.control} mode={mode} onChangeMode={setMode} />
      <NameField control={form.control} />
      <FormError error={error} />
      <Button
        label={mode === 'create' ? 'Create team' : 'Join team'}
        isLoading={isSubmitting}
        onPress={form.handleSubmit((values) => submit(() => dispatch(addMembership(values))))}
      />
    </>
  );
}
