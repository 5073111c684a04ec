import { GearingScreen } from './GearingScreen';

export const gearingRoutes = [
  {
    name: 'Gearing',
    component: GearingScreen,
    permission: 'track:read',
    path: 'sessions/:sessionId/gearing',
    tab: 'AnalysisTab',
  },
];
