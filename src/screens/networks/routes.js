import { SocialAccountsScreen } from './SocialAccountsScreen';

export const networkRoutes = [
  {
    name: 'SocialAccounts',
    component: SocialAccountsScreen,
    permission: 'team:read',
    path: 'team/social-accounts',
    tab: 'TeamTab',
  },
];
