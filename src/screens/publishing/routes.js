import { ApprovalsScreen } from './ApprovalsScreen';
import { SponsorMediaScreen } from './SponsorMediaScreen';

export const publishingRoutes = [
  { name: 'Approvals', component: ApprovalsScreen, permission: 'post:review', path: 'approvals' },
  {
    name: 'SponsorMedia',
    component: SponsorMediaScreen,
    permission: 'post:review',
    path: 'published',
  },
];
