import { zodResolver } from '@hookform/resolvers/zod';
import { passwordResetSchema } from '@outlap/domain/accounts';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import {
  CodeField,
  EmailField,
  FormError,
  PasswordField,
} from '../../components/auth/AccountFields';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { Button, Notice } from '../../components/common';
import { useSubmit } from '../../hooks/useSubmit';
import { requestResetCode } from '../../services/api/auth';
import { resetPassword } from '../../store/thunks/auth';
import { callPublicApi } from '../../store/thunks/sessionThunk';

export function ResetPasswordScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const [recipient, setRecipient] = useState(null);
  const form = useForm({
    resolver: zodResolver(passwordResetSchema),
    defaultValues: { email: route.params?.email ?? '', code: '', newPassword: '' },
  });
  const { submit, error, isSubmitting } = useSubmit(form);

  async function sendCode() {
    if (await form.trigger('email')) {
      const email = form.getValues('email').trim();
      await dispatch(callPublicApi(requestResetCode, email));
      setRecipient(email);
    }
  }

  return (
    <AuthLayout
      title="Reset your password"
      subtitle="This signs you out on your other phones"
      footer={
        <Button variant="link" label="Back to sign-in" onPress={() => navigation.popTo('SignIn')} />
      }
    >
      <EmailField control={form.control} />
      {recipient && (
        <>
          <Notice
            icon="mail-unread-outline"
            message={`If ${recipient} has an account, a code is on its way. It works for 30 minutes.`}
          />
          <CodeField control={form.control} name="code" label="Code" autoComplete="one-time-code" />
          <PasswordField isNew control={form.control} name="newPassword" label="New password" />
        </>
      )}
      <FormError error={error} />
      {recipient && (
        <Button
          label="Set password"
          isLoading={isSubmitting}
          onPress={form.handleSubmit((reset) => submit(() => dispatch(resetPassword(reset))))}
        />
      )}
      <Button
        label={recipient ? 'Send a new code' : 'Email me a code'}
        variant={recipient ? 'secondary' : 'primary'}
        isLoading={isSubmitting && !recipient}
        onPress={() => submit(sendCode)}
      />
    </AuthLayout>
  );
}
