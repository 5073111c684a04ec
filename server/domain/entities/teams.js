import { z } from 'zod';
import { assertPermission, JOB_TITLES } from '../access/index.js';
import { displayNameSchema, teamNameSchema } from '../accounts/index.js';
import { DomainError } from '../errors/index.js';
import { defineEntity } from './define-entity.js';

const team = defineEntity({
  name: 'team',
  table: 'teams',
  fields: { name: teamNameSchema },
  serverFields: { tier: 'free' },
  permissions: { update: 'team:manage' },
  projectForSponsor: ({ id, version, name }) => ({ id, version, name }),
});

const member = defineEntity({
  name: 'member',
  table: 'members',
  fields: { displayName: displayNameSchema, jobTitle: z.enum(JOB_TITLES) },
  serverFields: { role: 'member', isActive: true },
  permissions: { update: 'account:use' },
  authorize({ op, context }) {
    if (op.entityId !== context.member.id) {
      assertPermission(context.member, 'team:manage');
    }
  },
  validate({ record }) {
    if (!record.isActive) {
      throw new DomainError('deleted', `member ${record.id} has left the team`);
    }
  },
  projectForSponsor: (record, sponsor) => (record.id === sponsor.id ? record : null),
});

export const teamEntities = [team, member];
