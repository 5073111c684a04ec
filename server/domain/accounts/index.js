import { z } from 'zod';
import { createRequiredTextSchema } from '../validation/index.js';

export const FORMER_MEMBER_NAME = 'former member';

const MIN_PASSWORD_LENGTH = 8;
// bcrypt ignores input after 72 bytes.
const MAX_PASSWORD_BYTES = 72;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('Enter your email address'));

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`)
  .refine(
    (password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
    'Use a shorter password',
  );

export const displayNameSchema = createRequiredTextSchema(60, 'Enter your name');
export const teamNameSchema = createRequiredTextSchema(80, 'Enter your team’s name');

function createCodeSchema(emptyMessage) {
  return z
    .string()
    .transform((code) => code.replace(/[\s-]/g, '').toUpperCase())
    .pipe(z.string().min(1, emptyMessage).max(40, emptyMessage));
}

const inviteCodeSchema = createCodeSchema('Enter your invite code');

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password').max(1000),
});

export const newAccountSchema = z.object({ email: emailSchema, displayName: displayNameSchema });

export const TEAM_CHOICE_SCHEMAS = {
  create: z.object({ teamName: teamNameSchema }),
  join: z.object({ inviteCode: inviteCodeSchema }),
};

export function getTeamChoiceSchema(body) {
  return TEAM_CHOICE_SCHEMAS[body.inviteCode === undefined ? 'create' : 'join'];
}

export const passwordResetSchema = z.object({
  email: emailSchema,
  code: createCodeSchema('Enter the code from the email'),
  newPassword: newPasswordSchema,
});

export const passwordChangeSchema = z.object({
  currentPassword: z.string().max(1000).default(''),
  newPassword: newPasswordSchema,
});

/** Groups a code for reading aloud: `ABCD-EFGH`. */
export function formatCode(code) {
  return code.match(/.{1,4}/g).join('-');
}
