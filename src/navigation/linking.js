import { getPathFromState } from '@react-navigation/native';
import { TABS } from '../config/tabs';
import { authRoutes } from '../screens/auth/routes';
import { ROUTES } from './routes';
import { listVisibleTabs } from './visibleTabs';

const toScreens = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

function createTabScreens(member) {
  const [homeTab] = listVisibleTabs(member);
  return Object.fromEntries(
    TABS.map(({ name, rootRoute }) => {
      const routes = ROUTES.filter(({ tab = homeTab.name }) => tab === name);
      return [name, { initialRouteName: rootRoute, screens: toScreens(routes) }];
    }),
  );
}

/** A route has the same path in whichever tab it is open. */
function getRoutePath(state) {
  const route = state.routes[state.index ?? state.routes.length - 1];
  if (route.state) {
    return getRoutePath(route.state);
  }
  const name = TABS.find((tab) => tab.name === route.name)?.rootRoute ?? route.name;
  const screens = toScreens([...ROUTES, ...authRoutes]);
  return getPathFromState({ routes: [{ ...route, name }] }, { screens });
}

/** `launchPath` is opened instead of the URL that started the app. */
export function createLinking(prefixes, member, launchPath) {
  const screens = member ? createTabScreens(member) : toScreens(authRoutes);
  const initialRouteName = member ? undefined : authRoutes[0].name;
  return {
    prefixes,
    config: { initialRouteName, screens },
    getPathFromState: getRoutePath,
    ...(launchPath && { getInitialURL: async () => `outlap:/${launchPath}` }),
  };
}
