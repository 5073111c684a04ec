import { CarDetailScreen } from './CarDetailScreen';
import { CarFormScreen } from './CarFormScreen';
import { CarsScreen } from './CarsScreen';

export const carRoutes = [
  { name: 'Cars', component: CarsScreen, permission: 'track:read', path: 'cars' },
  {
    name: 'CarDetail',
    component: CarDetailScreen,
    permission: 'track:read',
    path: 'cars/:carId',
    tab: 'CarsTab',
    hasTabBar: true,
  },
  {
    name: 'CarForm',
    component: CarFormScreen,
    permission: 'schedule:write',
    path: 'car-form',
    tab: 'CarsTab',
  },
];
