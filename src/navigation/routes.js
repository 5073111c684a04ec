import { TABS } from '../config/tabs';
import { analysisRoutes } from '../screens/analysis/routes';
import { carRoutes } from '../screens/cars/routes';
import { debriefRoutes } from '../screens/debrief/routes';
import { eventRoutes } from '../screens/events/routes';
import { gearingRoutes } from '../screens/gearing/routes';
import { mediaRoutes } from '../screens/media/routes';
import { networkRoutes } from '../screens/networks/routes';
import { publishingRoutes } from '../screens/publishing/routes';
import { setupRoutes } from '../screens/setup/routes';
import { syncRoutes } from '../screens/sync/routes';
import { teamRoutes } from '../screens/team/routes';
import { telemetryRoutes } from '../screens/telemetry/routes';

/**
 * A signed-in route is `{ name, component, permission, path, tab?, hasTabBar? }`. Every tab's stack
 * holds every route, so `navigate(name)` works from anywhere. A link to `path` opens it in `tab`,
 * or in the member's first tab when it names none.
 */
export const ROUTES = [
  ...eventRoutes,
  ...carRoutes,
  ...setupRoutes,
  ...telemetryRoutes,
  ...analysisRoutes,
  ...debriefRoutes,
  ...gearingRoutes,
  ...mediaRoutes,
  ...publishingRoutes,
  ...teamRoutes,
  ...networkRoutes,
  ...syncRoutes,
].map((route) => {
  const ownTab = TABS.find((tab) => tab.rootRoute === route.name);
  return ownTab ? { ...route, tab: ownTab.name, isTabRoot: true, hasTabBar: true } : route;
});

export function getRoute(name) {
  return ROUTES.find((route) => route.name === name);
}
