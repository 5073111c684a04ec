import { INVITABLE_ROLES, JOB_TITLES } from '@outlap/domain/access';
import { JOB_TITLE_LABELS, ROLE_LABELS } from '../../config/labels';
import { joinParts } from '../../utils/format';

export const ROLE_DESCRIPTIONS = {
  owner: 'Everything, including the plan and deleting the team.',
  admin: 'Plans events, cars and baselines, and manages the team.',
  member: 'Works on setups, data, debriefs, media and posts.',
  sponsor: 'Approves posts and sees what was published. No track data.',
};

export const ROLE_OPTIONS = INVITABLE_ROLES.map((value) => ({ value, label: ROLE_LABELS[value] }));
export const JOB_TITLE_OPTIONS = JOB_TITLES.map((value) => ({
  value,
  label: JOB_TITLE_LABELS[value],
}));

/** A member who became a sponsor keeps a stored job title, which no longer applies. */
export function describeRole({ role, jobTitle }) {
  const hasJobTitle = role !== 'sponsor' && jobTitle !== 'none';
  return joinParts(ROLE_LABELS[role], hasJobTitle && JOB_TITLE_LABELS[jobTitle]);
}
