import { formatCode } from '@outlap/domain/accounts';
import { useAction } from '../../hooks/useAction';
import { useAdapters } from '../../hooks/useAdapters';
import { formatDay } from '../../utils/format';
import { Badge, Button, Card, IconButton, Row, Text } from '../common';
import { describeRole } from './roles';

export function InviteCard({ invite, teamName, onRevoke }) {
  const { copyText, sharing, showToast } = useAdapters();
  const code = formatCode(invite.code);
  const [copyCode] = useAction(async () => {
    await copyText(code);
    showToast('Code copied');
  });
  const [shareCode] = useAction(() =>
    sharing.shareText(
      `Join ${teamName} on Outlap with the invite code ${code}, or open outlap://sign-up?inviteCode=${code}`,
    ),
  );

  return (
    <Card>
      <Row justify="space-between">
        <Badge tone={invite.role === 'sponsor' ? 'best' : 'primary'} label={describeRole(invite)} />
        <Text variant="secondary" color="textMuted">
          Until {formatDay(invite.expiresAt)}
        </Text>
      </Row>
      <Text selectable variant="heading" style={{ letterSpacing: 1 }}>
        {code}
      </Text>
      <Row>
        <Button
          isCompact
          isFlexible
          variant="tinted"
          icon="share-outline"
          label="Share"
          onPress={shareCode}
        />
        <Button
          isCompact
          isFlexible
          variant="secondary"
          icon="copy-outline"
          label="Copy"
          onPress={copyCode}
        />
        <IconButton
          icon="trash-outline"
          color="danger"
          label={`Revoke ${code}`}
          onPress={onRevoke}
        />
      </Row>
    </Card>
  );
}
