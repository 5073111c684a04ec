import { NETWORK_LABELS } from '@outlap/domain/networks';
import { ActivityIndicator, Linking } from 'react-native';
import { useDialogs } from '../../hooks/useDialogs';
import { usePermission } from '../../hooks/useMember';
import { useNow } from '../../hooks/useNow';
import { useSocialAccountActions } from '../../hooks/useSocialAccountActions';
import { MIN_TOUCH_SIZE, SPACING, useTheme } from '../../theme';
import { Badge, Button, Card, Column, IconButton, Row, Text } from '../common';
import { AccountChoiceSheet } from './AccountChoiceSheet';
import { describeAccountStatus } from './accountStatus';
import { NetworkIcon } from './NetworkIcon';

const MENU_STYLE = { width: MIN_TOUCH_SIZE, marginRight: -SPACING.sm, marginLeft: -SPACING.sm };

function AccountMenuButton({ account, actions, canManage }) {
  const { showMenu } = useDialogs();
  const { colors } = useTheme();
  const label = NETWORK_LABELS[account.network];
  const isLinked = account.status === 'linked';

  function openMenu() {
    const openProfile = () => Linking.openURL(account.profileUrl);
    showMenu(account.displayName, [
      { label: `Open on ${label}`, icon: 'open-outline', onPress: openProfile },
      isLinked && { label: 'Check the link', icon: 'pulse-outline', onPress: actions.checkAccount },
      canManage && {
        label: 'Change account',
        icon: 'swap-horizontal',
        onPress: actions.linkAccount,
      },
      canManage && {
        label: 'Unlink',
        icon: 'unlink-outline',
        isDestructive: true,
        onPress: actions.unlinkAccount,
      },
    ]);
  }

  return actions.isBusy ? (
    <ActivityIndicator aria-label="Working" color={colors.textMuted} style={MENU_STYLE} />
  ) : (
    <IconButton
      label={`${label} options`}
      icon="ellipsis-horizontal"
      style={MENU_STYLE}
      onPress={openMenu}
    />
  );
}

export function SocialAccountCard({ network, account, availability, isOnline }) {
  const canManage = usePermission('team:manage');
  const actions = useSocialAccountActions(network, account);
  const nowMs = useNow();
  const label = NETWORK_LABELS[network];
  const { badge, message, stripe, linkLabel } = describeAccountStatus({
    network,
    account,
    availability,
    nowMs,
  });

  const linkButton = canManage && linkLabel && (
    <Button
      isCompact
      label={linkLabel}
      accessibilityLabel={account ? `Link ${label} again` : `Link ${label}`}
      variant={account ? 'primary' : 'tinted'}
      disabled={!isOnline}
      isLoading={!account && actions.isBusy}
      onPress={actions.linkAccount}
    />
  );

  return (
    <Card stripe={stripe}>
      <Row gap="md">
        <NetworkIcon network={network} size={40} />
        <Column isFlexible>
          <Row isWrapping style={{ rowGap: 0, marginBottom: 2 }}>
            <Text role="heading" variant="cardTitle">
              {label}
            </Text>
            {badge && <Badge {...badge} style={{ paddingVertical: 2 }} />}
          </Row>
          <Text
            variant={account ? 'secondaryStrong' : 'secondary'}
            color={account ? 'text' : 'textMuted'}
            numberOfLines={2}
          >
            {account?.displayName ?? 'Not linked'}
          </Text>
          {account?.handle ? (
            <Text
              variant="secondary"
              color="textMuted"
              numberOfLines={1}
            >{`@${account.handle}`}</Text>
          ) : null}
        </Column>
        {account ? (
          <AccountMenuButton account={account} actions={actions} canManage={canManage} />
        ) : (
          linkButton
        )}
      </Row>
      {message && (
        <Text variant="secondary" color={stripe ?? 'textMuted'}>
          {message}
        </Text>
      )}
      {account && linkButton}
      {actions.pendingLink && (
        <AccountChoiceSheet
          link={actions.pendingLink}
          account={account}
          waitingPosts={actions.waitingPosts}
          isBusy={actions.isBusy}
          onChoose={actions.chooseAccount}
          onClose={actions.cancelLink}
        />
      )}
    </Card>
  );
}
