import { AddTeamScreen } from './AddTeamScreen';
import { DeleteTeamScreen } from './DeleteTeamScreen';
import { InvitesScreen } from './InvitesScreen';
import { MembersScreen } from './MembersScreen';
import { PasskeysScreen } from './PasskeysScreen';
import { PasswordScreen } from './PasswordScreen';
import { ProfileScreen } from './ProfileScreen';
import { SubscriptionScreen } from './SubscriptionScreen';
import { TeamScreen } from './TeamScreen';

const settingsRoutes = [
  { name: 'Team', component: TeamScreen, permission: 'team:read', path: 'team' },
  { name: 'Members', component: MembersScreen, permission: 'team:manage', path: 'team/members' },
  { name: 'Invites', component: InvitesScreen, permission: 'team:manage', path: 'team/invites' },
  {
    name: 'Subscription',
    component: SubscriptionScreen,
    permission: 'team:manage',
    path: 'team/subscription',
  },
  { name: 'DeleteTeam', component: DeleteTeamScreen, permission: 'team:own', path: 'team/delete' },
].map((route) => ({ ...route, tab: 'TeamTab' }));

const profileRoutes = [
  { name: 'Profile', component: ProfileScreen, path: 'profile' },
  { name: 'Password', component: PasswordScreen, path: 'profile/password' },
  { name: 'Passkeys', component: PasskeysScreen, path: 'profile/passkeys' },
  // The alias opens an invite link for a user who is already signed in.
  {
    name: 'AddTeam',
    component: AddTeamScreen,
    path: { path: 'profile/add-team', alias: ['sign-up'] },
  },
].map((route) => ({ ...route, permission: 'account:use' }));

export const teamRoutes = [...settingsRoutes, ...profileRoutes];
