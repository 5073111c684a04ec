import { useDispatch } from 'react-redux';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { MembershipFields } from '../../components/auth/MembershipFields';
import { Button, Row } from '../../components/common';
import { useDeleteAccount } from '../../hooks/useDeleteAccount';
import { useMembershipForm } from '../../hooks/useMembershipForm';
import { sessionClosed } from '../../store/slices/authSlice';

export function NoTeamScreen() {
  const dispatch = useDispatch();
  const [deleteAccount] = useDeleteAccount();
  const { fieldProps, buttonProps } = useMembershipForm();
  const footer = (
    <Row justify="space-between" isWrapping>
      <Button variant="link" label="Back to sign-in" onPress={() => dispatch(sessionClosed())} />
      <Button variant="link" label="Delete my data" onPress={deleteAccount} />
    </Row>
  );
  return (
    <AuthLayout
      title="Choose your team"
      subtitle="Your account isn’t in a team right now"
      footer={footer}
    >
      <MembershipFields {...fieldProps} />
      <Button {...buttonProps} />
    </AuthLayout>
  );
}
