import { createHmac } from 'node:crypto';
import {
  emailSchema,
  formatCode,
  passwordChangeSchema,
  passwordResetSchema,
} from '@outlap/domain/accounts';
import { parseInput } from '@outlap/domain/validation';
import { HttpError } from '../../http/errors.js';
import { generateCode } from '../../random-code.js';
import { deriveKey } from '../../secret-keys.js';
import * as queries from './password-queries.js';
import { selectUser, selectUserByEmail } from './queries.js';
import { signInUser } from './sign-ins.js';

export const RESET_MAIL_QUEUE = 'send-reset-code';
const RESET_CODE_LENGTH = 8;
const RESET_LIFETIME_MIN = 30;
const MAX_RESET_ATTEMPTS = 5;

function hashResetCode(config, code) {
  return createHmac('sha256', deriveKey(config, 'reset-codes')).update(code).digest('base64url');
}

function createInvalidCodeError() {
  return new HttpError(400, 'invalid_reset_code', 'code is wrong, used or expired');
}

/** Returns the reset that the new password cancels, if there was one. */
async function replacePassword(transaction, { userId, passwordHash, keptSignInId }) {
  await queries.updatePasswordHash(transaction, { userId, passwordHash });
  await queries.deleteOtherSignIns(transaction, { userId, keptSignInId });
  return queries.deletePasswordReset(transaction, userId);
}

export async function changePassword({ database, passwordHasher }, { userId, signInId }, body) {
  const { currentPassword, newPassword } = parseInput(passwordChangeSchema, body);
  const user = await selectUser(database, userId);
  if (
    user.passwordHash &&
    !(await passwordHasher.verifyPassword(currentPassword, user.passwordHash))
  ) {
    throw new HttpError(403, 'wrong_password', 'currentPassword is wrong');
  }
  const passwordHash = await passwordHasher.hashPassword(newPassword);
  await database.runInSystemTransaction((transaction) =>
    replacePassword(transaction, { userId, passwordHash, keptSignInId: signInId }),
  );
}

/** An unknown email takes the same steps, so that the response time does not reveal it. */
export async function requestPasswordReset({ database, jobQueue, mailer }, email) {
  if (!mailer.isConfigured) {
    throw new HttpError(409, 'mail_not_configured', 'SMTP_URL is not set on this server');
  }
  const user = await selectUserByEmail(database, parseInput(emailSchema, email));
  await database.runInSystemTransaction((transaction) =>
    jobQueue.enqueue(transaction, RESET_MAIL_QUEUE, { userId: user?.id ?? null }),
  );
}

export async function sendResetCode({ config, database, clock, mailer }, { userId }) {
  const user = await selectUser(database, userId);
  if (!user) {
    return;
  }
  const code = generateCode(RESET_CODE_LENGTH);
  const expiresAt = new Date(clock.now() + RESET_LIFETIME_MIN * 60_000);
  const codeHash = hashResetCode(config, code);
  await queries.upsertPasswordReset(database, { userId, codeHash, expiresAt });
  await mailer.send({
    to: user.email,
    subject: 'Your Outlap reset code',
    text: [
      `Enter this code in Outlap to choose a new password: ${formatCode(code)}`,
      `It works once, for ${RESET_LIFETIME_MIN} minutes. If you didn’t ask for it, ignore this email.`,
    ].join('\n\n'),
  });
}

export async function resetPassword(context, body) {
  const { config, database, clock, passwordHasher } = context;
  const { email, code, newPassword } = parseInput(passwordResetSchema, body);
  const codeHash = hashResetCode(config, code);
  const reset = await queries.countResetAttempt(database, {
    email,
    now: new Date(clock.now()),
    maxAttemptCount: MAX_RESET_ATTEMPTS,
  });
  if (reset?.codeHash !== codeHash) {
    throw createInvalidCodeError();
  }

  const passwordHash = await passwordHasher.hashPassword(newPassword);
  await database.runInSystemTransaction(async (transaction) => {
    const usedReset = await replacePassword(transaction, { userId: reset.userId, passwordHash });
    // A concurrent request may have used the code since it was checked.
    if (usedReset?.codeHash !== codeHash) {
      throw createInvalidCodeError();
    }
  });
  return signInUser(context, reset.userId, body.preferredMemberId);
}
