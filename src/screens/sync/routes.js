import { SyncScreen } from './SyncScreen';

export const syncRoutes = [
  { name: 'Sync', component: SyncScreen, permission: 'account:use', path: 'sync' },
];
