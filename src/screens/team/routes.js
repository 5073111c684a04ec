import { TeamScreen } from './TeamScreen';

export const teamRoutes = [
  { name: 'Team', component: TeamScreen, permission: 'team:read', path: 'team' },
];
