import { randomUUID } from 'node:crypto';
import { DEV_PASSWORD } from '../../server/dev/api-client.js';
import { getButton, getDevToolsSession, getInput } from './fixtures.mjs';

/** Starts on Sign-in, and returns the new account's email. */
export async function signUpThroughScreens(
  page,
  { teamName, inviteCode, displayName = 'Mara Lindqvist', usesPasskey },
) {
  const email = `${randomUUID()}@example.com`;
  await getButton(page, 'Create an account').click();
  if (inviteCode) {
    await page.getByRole('radio', { name: 'Join with a code' }).click();
  }
  await getInput(page, inviteCode ? 'Invite code' : 'Team name').fill(inviteCode ?? teamName);
  await getInput(page, 'Your name').fill(displayName);
  await getInput(page, 'Email').fill(email);
  if (usesPasskey) {
    await page.getByRole('switch', { name: 'Use a passkey instead' }).click();
  } else {
    await getInput(page, 'Password').fill(DEV_PASSWORD);
  }
  await getButton(page, 'Create account').click();
  return email;
}

export async function signInThroughScreens(page, { email, password }) {
  await getInput(page, 'Email').fill(email);
  await getInput(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

export async function addVirtualAuthenticator(page) {
  const session = getDevToolsSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

/** Restarts the app with the fake Billing: a tier, `refuse` or `timeout`. */
export async function restartWithFakeBilling(page, behavior) {
  await page.addInitScript((value) => (globalThis.OUTLAP_BILLING = value), behavior);
  await page.reload();
}
