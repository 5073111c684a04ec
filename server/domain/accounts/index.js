import { z } from 'zod';
import { createRequiredTextSchema } from '../validation/index.js';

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

export const inviteCodeSchema = z
  .string()
  .transform((code) => code.replace(/[\s-]/g, '').toUpperCase())
  .pipe(z.string().min(1, 'Enter your invite code').max(40));

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password').max(1000),
});

const newAccountSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  displayName: displayNameSchema,
});

export const createTeamSignUpSchema = newAccountSchema.extend({ teamName: teamNameSchema });
export const joinTeamSignUpSchema = newAccountSchema.extend({ inviteCode: inviteCodeSchema });
