import { DebriefScreen } from './DebriefScreen';

export const debriefRoutes = [
  {
    name: 'Debrief',
    component: DebriefScreen,
    permission: 'track:read',
    path: 'sessions/:sessionId/debrief',
  },
];
