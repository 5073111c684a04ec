import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { useAdapters } from '../hooks/useAdapters';
import { useSignedInMember } from '../hooks/useMember';
import { NoTeamScreen } from '../screens/auth/NoTeamScreen';
import { authRoutes } from '../screens/auth/routes';
import { useTheme } from '../theme';
import { createLinking } from './linking';
import { MainNavigator } from './MainNavigator';
import { listVisibleTabs } from './visibleTabs';

const Stack = createNativeStackNavigator();
const NO_TEAM_ROUTES = [{ name: 'NoTeam', component: NoTeamScreen }];
const DOCUMENT_TITLE = { enabled: false };

function AuthNavigator() {
  const hasNoTeam = useSelector((state) => state.auth.accountToken !== null);
  const routes = hasNoTeam ? NO_TEAM_ROUTES : authRoutes;
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {routes.map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}

function createNavigationTheme({ scheme, colors }) {
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

export function RootNavigator() {
  const member = useSignedInMember();
  const theme = useTheme();
  const { linkPrefixes, notifications } = useAdapters();
  const [launchPath] = useState(() => notifications.getLaunchPath());
  const linking = useMemo(
    () => createLinking(linkPrefixes, member, launchPath),
    [linkPrefixes, member, launchPath],
  );

  // The launch link waits for a sign-in, and opens for that first member only. A sign-up discards
  // it, because an invite link would otherwise offer to join the same team again.
  const navigationRef = useNavigationContainerRef();
  const [isLaunchLinkUsed, setIsLaunchLinkUsed] = useState(false);
  const homeRoute = member ? listVisibleTabs(member)[0] : authRoutes[0];

  function handleNavigation() {
    if (member || navigationRef.getCurrentRoute().name === 'SignUp') {
      setIsLaunchLinkUsed(true);
    }
  }

  // The key drops every screen of the previous member.
  return (
    <NavigationContainer
      key={member?.id}
      ref={navigationRef}
      linking={linking}
      initialState={isLaunchLinkUsed ? { routes: [{ name: homeRoute.name }] } : undefined}
      onReady={handleNavigation}
      onStateChange={handleNavigation}
      theme={createNavigationTheme(theme)}
      documentTitle={DOCUMENT_TITLE}
    >
      <BottomSheetModalProvider>
        {member ? <MainNavigator member={member} /> : <AuthNavigator />}
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
