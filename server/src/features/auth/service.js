import { randomUUID } from 'node:crypto';
import {
  getTeamChoiceSchema,
  newAccountSchema,
  newPasswordSchema,
  signInSchema,
} from '@outlap/domain/accounts';
import { parseInput } from '@outlap/domain/validation';
import { z } from 'zod';
import { HttpError } from '../../http/errors.js';
import { getValidInvite } from '../teams/invites.js';
import { enterTeam } from '../teams/service.js';
import * as queries from './queries.js';
import { signInUser, startSignIn } from './sign-ins.js';

function createEmailTakenError() {
  return new HttpError(409, 'email_taken', 'email belongs to an existing account');
}

/** Returns `{ email, hasPassword }`. */
export async function getUser({ database }, userId) {
  const user = await queries.selectUser(database, userId);
  if (!user) {
    throw new HttpError(401, 'unauthenticated', `user ${userId} was deleted`);
  }
  return { email: user.email, hasPassword: user.passwordHash !== null };
}

export async function assertAccountCanBeCreated(context, body) {
  const { email, inviteCode } = parseInput(newAccountSchema.and(getTeamChoiceSchema(body)), body);
  if (inviteCode) {
    await getValidInvite(context, context.database, inviteCode);
  }
  if (await queries.selectUserByEmail(context.database, email)) {
    throw createEmailTakenError();
  }
}

/** Creates a user with their first membership inside a system transaction, and signs them in. */
export async function createAccount(context, transaction, body, { userId, passwordHash }) {
  const { email, displayName } = parseInput(newAccountSchema, body);
  if (!(await queries.insertUser(transaction, { id: userId, email, passwordHash }))) {
    throw createEmailTakenError();
  }
  const member = await enterTeam(context, transaction, { userId, displayName }, body);
  return startSignIn(context, transaction, member);
}

export async function signUp(context, body) {
  const { password } = parseInput(z.object({ password: newPasswordSchema }), body);
  await assertAccountCanBeCreated(context, body);
  const passwordHash = await context.passwordHasher.hashPassword(password);
  return context.database.runInSystemTransaction((transaction) =>
    createAccount(context, transaction, body, { userId: randomUUID(), passwordHash }),
  );
}

export async function signIn(context, body) {
  const { email, password } = parseInput(signInSchema, body);
  const user = await queries.selectUserByEmail(context.database, email);
  if (!(await context.passwordHasher.verifyPassword(password, user?.passwordHash))) {
    throw new HttpError(401, 'invalid_credentials', 'email or password is wrong');
  }
  return signInUser(context, user.id, body.preferredMemberId);
}
