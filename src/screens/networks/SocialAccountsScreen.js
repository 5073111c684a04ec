import { NETWORKS } from '@outlap/domain/networks';
import { useSelector } from 'react-redux';
import {
  FirstSyncGate,
  Icon,
  Notice,
  Row,
  Screen,
  ScrollBody,
  Text,
} from '../../components/common';
import { SocialAccountCard } from '../../components/networks/SocialAccountCard';
import { useApiQuery } from '../../hooks/useApiQuery';
import { usePermission } from '../../hooks/useMember';
import { useSocialAccounts } from '../../hooks/useSocialAccounts';
import { getNetworkAvailability } from '../../services/api/networks';
import { selectIsOnline } from '../../store/selectors/sync';
import { SPACING } from '../../theme';

export function SocialAccountsScreen() {
  const accounts = useSocialAccounts();
  const canManage = usePermission('team:manage');
  const isOnline = useSelector(selectIsOnline);
  // Without an answer every network is offered, and the server refuses one that is not set up.
  const { data: availability } = useApiQuery(getNetworkAvailability);

  return (
    <Screen title="Social accounts">
      <FirstSyncGate>
        <ScrollBody isRefreshable>
          {!canManage && (
            <Notice tone="neutral" message="An owner or admin links and unlinks accounts." />
          )}
          {canManage && !isOnline && (
            <Notice
              tone="warning"
              icon="cloud-offline-outline"
              message="Linking and unlinking need a connection."
            />
          )}
          {NETWORKS.map((network) => (
            <SocialAccountCard
              key={network}
              network={network}
              account={accounts[network]}
              availability={availability}
              isOnline={isOnline}
            />
          ))}
          <Row align="flex-start" style={{ padding: SPACING.xs }}>
            <Icon name="lock-closed-outline" size={16} color="textMuted" />
            <Text variant="secondary" color="textMuted" style={{ flex: 1 }}>
              You sign in on each network’s own page, so Outlap never sees the password. Everyone in
              the crew can then post to these accounts.
            </Text>
          </Row>
        </ScrollBody>
      </FirstSyncGate>
    </Screen>
  );
}
