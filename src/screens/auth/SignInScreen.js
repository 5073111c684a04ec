import { zodResolver } from '@hookform/resolvers/zod';
import { signInSchema } from '@outlap/domain/accounts';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import {
  Button,
  Card,
  Column,
  FormField,
  Logo,
  Notice,
  ScrollBody,
  Text,
} from '../../components/common';
import { getErrorMessage } from '../../config/messages';
import { useAdapters } from '../../hooks/useAdapters';
import { signIn } from '../../store/thunks/auth';

export function SignInScreen() {
  const dispatch = useDispatch();
  const { SignInExtras } = useAdapters();
  const signOutReason = useSelector((state) => state.auth.reason);
  const [error, setError] = useState(signOutReason && { code: signOutReason });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const submitSignIn = (values) => dispatch(signIn(values)).catch(setError);

  return (
    <SafeAreaView style={{ flex: 1 }}>
      <ScrollBody gap="xl">
        <Column gap="sm" align="center">
          <Logo />
          <Text role="heading" variant="title">
            Outlap
          </Text>
        </Column>
        <Card>
          {error && <Notice tone="danger" message={getErrorMessage(error)} />}
          <FormField
            control={control}
            name="email"
            label="Email"
            icon="mail-outline"
            inputMode="email"
            autoCapitalize="none"
            autoComplete="email"
          />
          <FormField
            control={control}
            name="password"
            label="Password"
            icon="lock-closed-outline"
            isPassword
            autoComplete="current-password"
          />
          <Button
            label="Sign in"
            isLoading={formState.isSubmitting}
            onPress={handleSubmit(submitSignIn)}
          />
        </Card>
        {SignInExtras && <SignInExtras onSignIn={submitSignIn} />}
      </ScrollBody>
    </SafeAreaView>
  );
}
