import { CarsScreen } from './CarsScreen';

export const carRoutes = [
  { name: 'Cars', component: CarsScreen, permission: 'track:read', path: 'cars' },
];
