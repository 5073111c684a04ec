import { EventDetailScreen } from './EventDetailScreen';
import { EventFormScreen } from './EventFormScreen';
import { EventsScreen } from './EventsScreen';
import { SessionFormScreen } from './SessionFormScreen';

export const eventRoutes = [
  { name: 'Events', component: EventsScreen, permission: 'track:read', path: 'events' },
  {
    name: 'EventDetail',
    component: EventDetailScreen,
    permission: 'track:read',
    path: 'events/:eventId',
    hasTabBar: true,
  },
  {
    name: 'EventForm',
    component: EventFormScreen,
    permission: 'schedule:write',
    path: 'event-form',
  },
  {
    name: 'SessionForm',
    component: SessionFormScreen,
    permission: 'schedule:write',
    path: 'events/:eventId/session-form',
  },
];
