import { useNavigation } from '@react-navigation/native';
import { EmptyState, Screen, ScrollBody } from '../components/common';
import { ErrorBoundary } from '../components/common/ErrorBoundary';
import { RecoveryState } from '../components/common/RecoveryScreen';
import { RouteOptionsContext } from '../components/common/Screen';
import { ROLE_LABELS } from '../config/labels';
import { usePermission, useSignedInMember } from '../hooks/useMember';
import { ScreenStoreProvider } from './ScreenStoreProvider';
import { listVisibleTabs } from './visibleTabs';

function describeDenial(member, permission) {
  if (permission === 'post:review') {
    return 'Only a sponsor can open this screen.';
  }
  return `The ${ROLE_LABELS[member.role]} role can’t open this screen. Ask the team’s owner if you need it.`;
}

function AccessDeniedScreen({ member, permission }) {
  const navigation = useNavigation();
  const [homeTab] = listVisibleTabs(member);
  const openHomeTab = () => navigation.getParent().reset({ routes: [{ name: homeTab.name }] });
  return (
    <Screen title="Outlap">
      <ScrollBody>
        <EmptyState
          icon="lock-closed-outline"
          tone="warning"
          title="Access denied"
          message={describeDenial(member, permission)}
          action={{ label: `Go to ${homeTab.label}`, onPress: openHomeTab }}
        />
      </ScrollBody>
    </Screen>
  );
}

function FailedScreen({ onRetry }) {
  return (
    <Screen title="Outlap">
      <ScrollBody>
        <RecoveryState onRetry={onRetry} />
      </ScrollBody>
    </Screen>
  );
}

/** Mounts a route's screen only for a role that may open it. If it throws, the others still work. */
export function RouteGuard({ routeOptions, children }) {
  const member = useSignedInMember();
  const isAllowed = usePermission(routeOptions.permission);
  return (
    <RouteOptionsContext value={routeOptions}>
      <ErrorBoundary Fallback={FailedScreen}>
        {isAllowed ? (
          <ScreenStoreProvider>{children}</ScreenStoreProvider>
        ) : (
          member && <AccessDeniedScreen member={member} permission={routeOptions.permission} />
        )}
      </ErrorBoundary>
    </RouteOptionsContext>
  );
}
