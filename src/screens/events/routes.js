import { EventsScreen } from './EventsScreen';

export const eventRoutes = [
  { name: 'Events', component: EventsScreen, permission: 'track:read', path: 'events' },
];
