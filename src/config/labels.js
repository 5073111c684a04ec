import { FORMER_MEMBER_NAME } from '@outlap/domain/accounts';

export const ROLE_LABELS = { owner: 'Owner', admin: 'Admin', member: 'Member', sponsor: 'Sponsor' };

export const JOB_TITLE_LABELS = {
  driver: 'Driver',
  engineer: 'Engineer',
  spotter: 'Spotter',
  media: 'Media',
  none: 'No job title',
};

export const TIER_LABELS = { free: 'Free', plus: 'Plus', pro: 'Pro' };

export const SESSION_TYPE_LABELS = {
  practice: 'Practice',
  qualifying: 'Qualifying',
  race: 'Race',
  test: 'Test',
};

export const WAITING_FOR_CONNECTION = 'Will run when online';

export function getSessionName(session) {
  const slotName = session.name || SESSION_TYPE_LABELS[session.type];
  return session.runNumber > 1 ? `${slotName}, run ${session.runNumber}` : slotName;
}

export function getMemberName(member) {
  return member?.displayName ?? FORMER_MEMBER_NAME;
}
