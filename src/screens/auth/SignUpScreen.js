import { zodResolver } from '@hookform/resolvers/zod';
import { newAccountSchema, newPasswordSchema, TEAM_CHOICE_SCHEMAS } from '@outlap/domain/accounts';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import {
  EmailField,
  FormError,
  getNextFieldProps,
  NameField,
  PasswordField,
  TeamChoiceFields,
} from '../../components/auth/AccountFields';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { Button, SwitchRow } from '../../components/common';
import { useAdapters } from '../../hooks/useAdapters';
import { useSubmit } from '../../hooks/useSubmit';
import { signInWithPasskey, signUp } from '../../store/thunks/auth';

function createSchema(mode, usesPasskey) {
  const schema = newAccountSchema.extend(TEAM_CHOICE_SCHEMAS[mode].shape);
  return usesPasskey ? schema : schema.extend({ password: newPasswordSchema });
}

function SignUpForm({ inviteCode }) {
  const dispatch = useDispatch();
  const { passkeys } = useAdapters();
  const [mode, setMode] = useState(inviteCode ? 'join' : 'create');
  const [usesPasskey, setUsesPasskey] = useState(false);
  const form = useForm({
    resolver: zodResolver(createSchema(mode, usesPasskey)),
    defaultValues: { displayName: '', email: '', password: '', teamName: '', inviteCode },
  });
  const { submit, error, isSubmitting } = useSubmit(form);
  const createAccount = usesPasskey ? signInWithPasskey : signUp;

  return (
    <>
      <TeamChoiceFields
        control={form.control}
        mode={mode}
        onChangeMode={setMode}
        {...getNextFieldProps(form, 'displayName')}
      />
      <NameField control={form.control} {...getNextFieldProps(form, 'email')} />
      <EmailField
        control={form.control}
        {...(!usesPasskey && getNextFieldProps(form, 'password'))}
      />
      {!usesPasskey && (
        <PasswordField isNew control={form.control} name="password" label="Password" />
      )}
      {passkeys?.isSupported() && (
        <SwitchRow title="Use a passkey instead" value={usesPasskey} onChange={setUsesPasskey} />
      )}
      <FormError error={error} />
      <Button
        label="Create account"
        isLoading={isSubmitting}
        onPress={form.handleSubmit((account) => submit(() => dispatch(createAccount(account))))}
      />
    </>
  );
}

export function SignUpScreen({ navigation, route }) {
  const inviteCode = route.params?.inviteCode ?? '';
  return (
    <AuthLayout
      title="Create your account"
      subtitle="Start a team, or join yours"
      footer={
        <Button
          variant="link"
          label="I have an account"
          onPress={() => navigation.popTo('SignIn')}
        />
      }
    >
      {/* The key applies an invite link that arrives while this screen is open. */}
      <SignUpForm key={inviteCode} inviteCode={inviteCode} />
    </AuthLayout>
  );
}
