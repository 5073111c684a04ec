import { NewBaselineScreen } from './NewBaselineScreen';
import { SetupCompareScreen } from './SetupCompareScreen';
import { SetupFieldsScreen } from './SetupFieldsScreen';
import { SetupSheetScreen } from './SetupSheetScreen';
import { SheetMergeScreen } from './SheetMergeScreen';

export const setupRoutes = [
  {
    name: 'SetupSheet',
    component: SetupSheetScreen,
    permission: 'track:read',
    path: 'sheets/:sheetId',
  },
  {
    name: 'SheetMerge',
    component: SheetMergeScreen,
    permission: 'track:write',
    path: 'sheets/:sheetId/merge',
  },
  {
    name: 'SetupCompare',
    component: SetupCompareScreen,
    permission: 'track:read',
    path: 'sheets/:sheetId/compare',
  },
  {
    name: 'NewBaseline',
    component: NewBaselineScreen,
    permission: 'baseline:write',
    path: 'cars/:carId/new-baseline',
    tab: 'CarsTab',
  },
  {
    name: 'SetupFields',
    component: SetupFieldsScreen,
    permission: 'baseline:write',
    path: 'setup-fields',
  },
];
