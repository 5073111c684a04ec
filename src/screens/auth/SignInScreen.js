import { zodResolver } from '@hookform/resolvers/zod';
import { signInSchema } from '@outlap/domain/accounts';
import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import {
  EmailField,
  FormError,
  getNextFieldProps,
  PasswordField,
} from '../../components/auth/AccountFields';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { Button, Notice, Row } from '../../components/common';
import { getErrorMessage } from '../../config/messages';
import { useAdapters } from '../../hooks/useAdapters';
import { useSubmit } from '../../hooks/useSubmit';
import { signIn, signInWithPasskey } from '../../store/thunks/auth';

export function SignInScreen({ navigation }) {
  const dispatch = useDispatch();
  const { passkeys, SignInExtras } = useAdapters();
  const signOutReason = useSelector((state) => state.auth.reason);
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const { submit, error, isSubmitting } = useSubmit(form);
  const submitLogin = (login) => submit(() => dispatch(signIn(login)));

  const footer = (
    <>
      <Row justify="space-between" isWrapping>
        <Button
          variant="link"
          label="Create an account"
          onPress={() => navigation.navigate('SignUp')}
        />
        <Button
          variant="link"
          label="Forgot password"
          onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
        />
      </Row>
      {SignInExtras && <SignInExtras onSignIn={submitLogin} />}
    </>
  );

  return (
    <AuthLayout title="Outlap" subtitle="Everything between two sessions" footer={footer}>
      {signOutReason && <Notice message={getErrorMessage({ code: signOutReason })} />}
      <EmailField control={form.control} {...getNextFieldProps(form, 'password')} />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        returnKeyType="go"
        onSubmitEditing={form.handleSubmit(submitLogin)}
      />
      <FormError error={error} />
      <Button label="Sign in" isLoading={isSubmitting} onPress={form.handleSubmit(submitLogin)} />
      {passkeys?.isSupported() && (
        <Button
          variant="secondary"
          icon="finger-print"
          label="Use a passkey"
          onPress={() => submit(() => dispatch(signInWithPasskey()))}
        />
      )}
    </AuthLayout>
  );
}
