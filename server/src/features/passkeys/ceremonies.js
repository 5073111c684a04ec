// The two WebAuthn ceremonies. Each begins with a single-use challenge and ends with its proof.
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import { HttpError } from '../../http/errors.js';
import * as queries from './queries.js';
import { getRelyingPartyId, listAllowedOrigins } from './relying-party.js';

const CHALLENGE_LIFETIME_MS = 5 * 60 * 1000;

export function createInvalidPasskeyError(reason) {
  return new HttpError(400, 'invalid_passkey', `the passkey was not verified: ${reason}`);
}

async function storeChallenge({ database, clock }, options, { purpose, userId }) {
  const { id } = await queries.insertChallenge(database, {
    purpose,
    userId,
    challenge: options.challenge,
    now: new Date(clock.now()),
    expiresAt: new Date(clock.now() + CHALLENGE_LIFETIME_MS),
  });
  return { challengeId: id, options };
}

export async function consumeChallenge({ database, clock }, challengeId) {
  const now = new Date(clock.now());
  const challenge = await queries.deleteValidChallenge(database, { id: challengeId, now });
  if (!challenge) {
    throw createInvalidPasskeyError('challengeId is used or expired');
  }
  return challenge;
}

async function verifyResponse({ config }, verify, { challenge }, options) {
  const result = await verify({
    expectedChallenge: challenge,
    expectedOrigin: listAllowedOrigins(config),
    expectedRPID: getRelyingPartyId(config),
    ...options,
  }).catch((error) => {
    throw createInvalidPasskeyError(error.message);
  });
  if (!result.verified) {
    throw createInvalidPasskeyError('the signature is wrong');
  }
  return result;
}

export async function beginRegistration(context, { purpose, userId, email }) {
  const passkeys = await queries.selectPasskeys(context.database, userId);
  const options = await generateRegistrationOptions({
    rpName: 'Outlap',
    rpID: getRelyingPartyId(context.config),
    userID: new TextEncoder().encode(userId),
    userName: email,
    userDisplayName: email,
    excludeCredentials: passkeys.map((passkey) => ({ id: passkey.credentialId })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  return storeChallenge(context, options, { purpose, userId });
}

/** Returns the new credential. */
export async function finishRegistration(context, challenge, response) {
  const result = await verifyResponse(context, verifyRegistrationResponse, challenge, { response });
  return result.registrationInfo.credential;
}

export async function beginAuthentication(context) {
  const options = await generateAuthenticationOptions({
    rpID: getRelyingPartyId(context.config),
    userVerification: 'required',
  });
  return storeChallenge(context, options, { purpose: 'signIn' });
}

/** Returns the ID of the passkey's user. */
export async function finishAuthentication(context, challenge, response) {
  const passkey = await queries.selectPasskeyByCredentialId(context.database, response.id);
  if (!passkey) {
    throw createInvalidPasskeyError('the credential is not registered');
  }
  const credential = { id: response.id, publicKey: passkey.publicKey, counter: passkey.counter };
  const result = await verifyResponse(context, verifyAuthenticationResponse, challenge, {
    response,
    credential,
  });
  const counter = result.authenticationInfo.newCounter;
  await queries.updatePasskeyUse(context.database, { id: passkey.id, counter });
  return passkey.userId;
}
