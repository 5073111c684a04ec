import { formatBytes, formatCount } from '../../utils/format';
import { TIER_LABELS } from '../labels';

const TIER_LIMIT_PHRASES = {
  cars: (limit) => `includes ${formatCount(limit, 'car')}`,
  events: (limit) => `includes ${formatCount(limit, 'event')}`,
  mediaBytes: (limit) => `includes ${formatBytes(limit)} of media`,
  scheduledPublishing: () => 'doesn’t include scheduled publishing',
  seasonComparison: () => 'doesn’t include season comparison',
};

export const generalMessages = {
  offline: 'Can’t reach the server. Check your connection and try again.',
  insecure_connection: 'Secure connection could not be verified',
  unavailable: 'The server is busy. Try again in a moment.',
  storage_full: 'The server has run out of storage. Ask whoever runs it to free some space.',
  unauthenticated: 'Your sign-in has ended. Sign in again to continue.',
  membership_ended: 'You are no longer in that team, so its data was removed from this phone.',
  not_saved:
    'This was not saved, because the phone’s storage refused it. Free some space and try again.',
  forbidden: 'Your role in the team doesn’t allow this.',
  not_found: 'This no longer exists, or it was never saved.',
  deleted: 'A teammate deleted this.',
  parent_deleted: 'A teammate deleted what this belongs to.',
  parent_not_found: 'What this belongs to no longer exists, or was never saved.',
  in_use: 'This is still in use, so it can’t be deleted.',
  request_too_large: 'This is too large to send.',
  file_too_large: 'This file is too large.',
  file_missing: 'The file is no longer on this phone. Pick it again.',
  invalid: (details) => details?.issues?.[0]?.message ?? 'Some of these values aren’t valid.',
  tier_limit: ({ tier, resource, limit }) =>
    `The ${TIER_LABELS[tier]} plan ${TIER_LIMIT_PHRASES[resource](limit)}.`,
};
