import { hasPermission } from '@outlap/domain/access';
import { TABS } from '../config/tabs';
import { getRoute } from './routes';

export function listVisibleTabs(member) {
  return TABS.filter((tab) => hasPermission(member, getRoute(tab.rootRoute).permission));
}
