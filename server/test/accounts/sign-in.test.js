import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { createApiClient } from '../../dev/api-client.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();
afterEach(() => server.clock.reset());

const signIn = (email, password) => server.request('POST', '/auth/login', { email, password });
const refreshTokens = (refreshToken) => server.request('POST', '/auth/refresh', { refreshToken });

async function failSignIns(email, attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await signIn(email, 'wrong password');
  }
}

test('sign-in ignores the case of the email and spaces around it', async () => {
  const owner = await server.createOwner({ email: 'mara@example.com' });

  const { body } = await signIn(' Mara@Example.COM ', owner.password);

  assert.equal(body.member.id, owner.member.id);
});

test('a wrong password and an unknown email get the same response', async () => {
  const owner = await server.createOwner();

  const wrongPassword = await signIn(owner.email, 'wrong password');
  const unknownEmail = await signIn('nobody@example.com', 'wrong password');

  assert.equal(wrongPassword.status, 401);
  assert.deepEqual(unknownEmail.body, wrongPassword.body);
});

test('a password that bcrypt would truncate is refused', async () => {
  const account = { email: 'long@example.com', displayName: 'Long', teamName: 'Long' };

  const { status } = await server.request('POST', '/auth/signup', {
    ...account,
    password: 'ü'.repeat(37),
  });

  assert.equal(status, 400);
});

test('an email cannot sign up twice', async () => {
  const { email, password } = await server.createOwner();

  const { body } = await server.request('POST', '/auth/signup', {
    email,
    password,
    displayName: 'Again',
    teamName: 'Again',
  });

  assert.equal(body.error.code, 'email_taken');
});

test('the eleventh failed sign-in of an account is rate limited', async () => {
  const owner = await server.createOwner();
  await failSignIns(owner.email, 10);

  assert.equal((await signIn(owner.email, owner.password)).status, 429);
});

test('one rate-limited account does not lock out a teammate at the same address', async () => {
  const owner = await server.createOwner();
  const teammate = await owner.addMember('member');
  await failSignIns(owner.email, 12);

  assert.equal((await signIn(teammate.email, teammate.password)).status, 200);
});

test('an access token expires after 15 minutes', async () => {
  const owner = await server.createOwner();

  server.clock.advance(15 * 60_000 + 1000);

  assert.equal((await owner.request('GET', '/sync')).status, 401);
});

test('a refresh token works again when its response was lost', async () => {
  const owner = await server.createOwner();
  await refreshTokens(owner.refreshToken);

  assert.equal((await refreshTokens(owner.refreshToken)).status, 200);
});

test('a refresh token stops working once a successor has been used', async () => {
  const owner = await server.createOwner();
  const successor = (await refreshTokens(owner.refreshToken)).body.refreshToken;
  await refreshTokens(successor);

  assert.equal((await refreshTokens(owner.refreshToken)).status, 401);
});

test('refresh tokens are stored hashed', async () => {
  const owner = await server.createOwner();

  const rows = await server.context.database.query('SELECT * FROM refresh_tokens');

  assert.equal(JSON.stringify(rows).includes(owner.refreshToken.split('.')[1]), false);
});

test('sign-out ends only that device’s sign-in', async () => {
  const owner = await server.createOwner();
  const otherDevice = createApiClient(server.url, (await signIn(owner.email, owner.password)).body);

  await owner.call('POST', '/auth/logout');

  assert.equal((await owner.request('GET', '/sync')).status, 401);
  assert.equal((await otherDevice.request('GET', '/sync')).status, 200);
});
