import { ApprovalsScreen } from './ApprovalsScreen';
import { DeliveryReportScreen } from './DeliveryReportScreen';
import { PostComposerScreen } from './PostComposerScreen';
import { PostDetailScreen } from './PostDetailScreen';
import { SponsorMediaScreen } from './SponsorMediaScreen';
import { SponsorPostScreen } from './SponsorPostScreen';

export const publishingRoutes = [
  {
    name: 'PostComposer',
    component: PostComposerScreen,
    permission: 'media:write',
    path: 'compose',
    tab: 'MediaTab',
  },
  {
    name: 'PostDetail',
    component: PostDetailScreen,
    permission: 'media:read',
    path: 'posts/:postId',
    tab: 'MediaTab',
  },
  {
    name: 'DeliveryReport',
    component: DeliveryReportScreen,
    permission: 'account:use',
    path: 'delivery-report',
  },
  { name: 'Approvals', component: ApprovalsScreen, permission: 'post:review', path: 'approvals' },
  {
    name: 'SponsorPost',
    component: SponsorPostScreen,
    permission: 'post:review',
    path: 'approvals/:postId',
    tab: 'ApprovalsTab',
  },
  {
    name: 'SponsorMedia',
    component: SponsorMediaScreen,
    permission: 'post:review',
    path: 'published',
  },
];
