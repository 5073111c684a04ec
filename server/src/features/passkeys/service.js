import { randomUUID } from 'node:crypto';
import { newAccountSchema } from '@outlap/domain/accounts';
import { DomainError } from '@outlap/domain/errors';
import { parseInput } from '@outlap/domain/validation';
import { HttpError } from '../../http/errors.js';
import { assertAccountCanBeCreated, createAccount, getUser } from '../auth/service.js';
import { signInUser } from '../auth/sign-ins.js';
import * as ceremonies from './ceremonies.js';
import * as queries from './queries.js';

/** A sign-up is checked first, so that the phone stores no passkey for a refused account. */
export async function beginPasskeySignIn(context, { account }) {
  if (!account) {
    return ceremonies.beginAuthentication(context);
  }
  await assertAccountCanBeCreated(context, account);
  const { email } = parseInput(newAccountSchema, account);
  return ceremonies.beginRegistration(context, { purpose: 'signUp', userId: randomUUID(), email });
}

export async function finishPasskeySignIn(context, body) {
  const challenge = await ceremonies.consumeChallenge(context, body.challengeId);
  if (challenge.purpose !== (body.account ? 'signUp' : 'signIn')) {
    throw ceremonies.createInvalidPasskeyError(`challengeId has purpose ${challenge.purpose}`);
  }
  if (!body.account) {
    const userId = await ceremonies.finishAuthentication(context, challenge, body.response);
    return signInUser(context, userId, body.preferredMemberId);
  }

  const { userId } = challenge;
  const credential = await ceremonies.finishRegistration(context, challenge, body.response);
  return context.database.runInSystemTransaction(async (transaction) => {
    const credentials = await createAccount(context, transaction, body.account, { userId });
    await queries.insertPasskey(transaction, userId, credential);
    return credentials;
  });
}

export async function beginAddingPasskey(context, { userId }) {
  const { email } = await getUser(context, userId);
  return ceremonies.beginRegistration(context, { purpose: 'add', userId, email });
}

export async function finishAddingPasskey(context, { userId }, { challengeId, response }) {
  const challenge = await ceremonies.consumeChallenge(context, challengeId);
  if (challenge.purpose !== 'add' || challenge.userId !== userId) {
    throw ceremonies.createInvalidPasskeyError('challengeId was not issued to this account');
  }
  const credential = await ceremonies.finishRegistration(context, challenge, response);
  await queries.insertPasskey(context.database, userId, credential);
}

export async function listPasskeys({ database }, { userId }) {
  const passkeys = await queries.selectPasskeys(database, userId);
  return passkeys.map(({ id, createdAt, lastUsedAt }) => ({ id, createdAt, lastUsedAt }));
}

export function removePasskey({ database }, { userId }, id) {
  return database.runInSystemTransaction(async (transaction) => {
    const user = await queries.lockUser(transaction, userId);
    if (!(await queries.deletePasskey(transaction, { id, userId }))) {
      throw new DomainError('not_found', `passkey ${id} does not exist`);
    }
    if (!user.hasPassword && (await queries.selectPasskeys(transaction, userId)).length === 0) {
      throw new HttpError(409, 'last_credential', `passkey ${id} is the only way to sign in`);
    }
  });
}
