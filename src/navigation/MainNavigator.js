import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { TABS } from '../config/tabs';
import { useLocalTelemetry } from '../hooks/useLocalTelemetry';
import { useSessionReminders } from '../hooks/useSessionReminders';
import { useSyncScheduler } from '../hooks/useSyncScheduler';
import { useTeamLogo } from '../hooks/useTeamLogo';
import { RouteGuard } from './RouteGuard';
import { getRoute, ROUTES } from './routes';
import { TabBar } from './TabBar';
import { listVisibleTabs } from './visibleTabs';

const Tab = createBottomTabNavigator();
const Stack = createNativeStackNavigator();
const TAB_OPTIONS = { headerShown: false };
// From iOS 26, a swipe anywhere goes back by default, which competes with chart and video scrubbing.
const STACK_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function renderGuardedScreen({ route, children }) {
  return <RouteGuard routeOptions={getRoute(route.name)}>{children}</RouteGuard>;
}

function TabStack({ route }) {
  const { rootRoute } = TABS.find((tab) => tab.name === route.name);
  return (
    <Stack.Navigator
      initialRouteName={rootRoute}
      screenOptions={STACK_OPTIONS}
      screenLayout={renderGuardedScreen}
    >
      {ROUTES.map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}

/** A component of its own, so that the work's state changes do not render the navigator. */
function BackgroundWork() {
  useSyncScheduler();
  useSessionReminders();
  useLocalTelemetry();
  // Keeps the logo cached, for PDFs that are made offline.
  useTeamLogo();
  return null;
}

/** Every tab is registered for every role, so that a forbidden link shows "Access denied". */
export function MainNavigator({ member }) {
  const visibleTabs = listVisibleTabs(member);
  return (
    <>
      <BackgroundWork />
      <Tab.Navigator
        initialRouteName={visibleTabs[0].name}
        backBehavior="initialRoute"
        screenOptions={TAB_OPTIONS}
        tabBar={(props) => <TabBar tabs={visibleTabs} {...props} />}
      >
        {TABS.map(({ name }) => (
          <Tab.Screen key={name} name={name} component={TabStack} />
        ))}
      </Tab.Navigator>
    </>
  );
}
