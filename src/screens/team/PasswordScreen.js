import { zodResolver } from '@hookform/resolvers/zod';
import { passwordChangeSchema } from '@outlap/domain/accounts';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { FormError, PasswordField } from '../../components/auth/AccountFields';
import { Button, Screen, ScrollBody, Text } from '../../components/common';
import { useAdapters } from '../../hooks/useAdapters';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSubmit } from '../../hooks/useSubmit';
import { fetchAccount } from '../../services/api/account';
import { changePassword } from '../../services/api/auth';
import { callApi } from '../../store/thunks/sessionThunk';

export function PasswordScreen({ navigation }) {
  const dispatch = useDispatch();
  const { showToast } = useAdapters();
  const hasPassword = useApiQuery(fetchAccount).data?.hasPassword ?? true;
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { submit, error, isSubmitting } = useSubmit(form);
  const allowLeaving = useLeaveGuard(form.formState.isDirty);

  async function savePassword(passwords) {
    await dispatch(callApi(changePassword, passwords));
    showToast('Password saved');
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      title={hasPassword ? 'Change password' : 'Set a password'}
      footer={
        <Button
          isFlexible
          label="Save password"
          isLoading={isSubmitting}
          onPress={form.handleSubmit((passwords) => submit(() => savePassword(passwords)))}
        />
      }
    >
      <ScrollBody gap="lg">
        <Text color="textMuted">
          Saving signs you out on your other phones. Their unsent edits wait for your next sign-in
          there.
        </Text>
        {hasPassword && (
          <PasswordField control={form.control} name="currentPassword" label="Current password" />
        )}
        <PasswordField isNew control={form.control} name="newPassword" label="New password" />
        <FormError error={error} />
      </ScrollBody>
    </Screen>
  );
}
