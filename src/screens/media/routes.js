import { MediaScreen } from './MediaScreen';

export const mediaRoutes = [
  { name: 'Media', component: MediaScreen, permission: 'media:read', path: 'media' },
];
