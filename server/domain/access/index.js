import { DomainError } from '../errors/index.js';

/** From most access to least. */
export const ROLES = ['owner', 'admin', 'member', 'sponsor'];
export const INVITABLE_ROLES = ['admin', 'member', 'sponsor'];
export const JOB_TITLES = ['driver', 'engineer', 'spotter', 'media', 'none'];

const CREW_ROLES = ['owner', 'admin', 'member'];
const MANAGER_ROLES = ['owner', 'admin'];

const ROLES_BY_PERMISSION = {
  'account:use': ROLES,
  'track:read': CREW_ROLES,
  'track:write': CREW_ROLES,
  'media:read': CREW_ROLES,
  'media:write': CREW_ROLES,
  'post:review': ['sponsor'],
  'team:read': CREW_ROLES,
  'schedule:write': MANAGER_ROLES,
  'baseline:write': MANAGER_ROLES,
  'team:manage': MANAGER_ROLES,
  'team:own': ['owner'],
};

export function hasPermission(member, permission) {
  return ROLES_BY_PERMISSION[permission].includes(member.role);
}

export function assertPermission(member, permission) {
  if (!hasPermission(member, permission)) {
    throw new DomainError('forbidden', `role ${member.role} lacks permission ${permission}`);
  }
}
