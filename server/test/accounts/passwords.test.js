import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { createApiClient } from '../../dev/api-client.js';
import { waitUntil } from '../../dev/wait-until.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();
afterEach(() => server.clock.reset());

const NEW_PASSWORD = 'late-apex-2028';

async function requestResetCode(email) {
  await server.request('POST', '/auth/password-reset/code', { email });
  const message = await waitUntil(() =>
    server.context.mailer.messages.find(({ to }) => to === email),
  );
  return message.text.match(/[A-Z0-9]{4}-[A-Z0-9]{4}/)[0];
}

function resetPassword(email, code) {
  return server.request('POST', '/auth/password-reset', { email, code, newPassword: NEW_PASSWORD });
}

test('an emailed code sets a new password', async () => {
  const { email } = await server.createOwner();
  await resetPassword(email, (await requestResetCode(email)).toLowerCase());

  const { status } = await server.request('POST', '/auth/login', { email, password: NEW_PASSWORD });

  assert.equal(status, 200);
});

test('a reset ends the other devices’ sign-ins', async () => {
  const owner = await server.createOwner();

  await resetPassword(owner.email, await requestResetCode(owner.email));

  assert.equal((await owner.request('GET', '/sync')).status, 401);
});

test('a reset code works once, also when sent twice at the same time', async () => {
  const { email } = await server.createOwner();
  const code = await requestResetCode(email);

  const responses = await Promise.all([resetPassword(email, code), resetPassword(email, code)]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 400]);
});

test('a reset code expires after 30 minutes', async () => {
  const { email } = await server.createOwner();
  const code = await requestResetCode(email);

  server.clock.advance(31 * 60_000);

  assert.equal((await resetPassword(email, code)).body.error.code, 'invalid_reset_code');
});

test('five wrong guesses void a reset code', async () => {
  const { email } = await server.createOwner();
  const code = await requestResetCode(email);
  for (let attempt = 0; attempt < 5; attempt += 1) {
    await resetPassword(email, 'AAAA-AAAA');
  }

  assert.equal((await resetPassword(email, code)).status, 400);
});

test('a reset request for an unknown email succeeds like any other', async () => {
  const { status } = await server.request('POST', '/auth/password-reset/code', {
    email: 'nobody@example.com',
  });

  assert.equal(status, 204);
});

test('a password change keeps this device signed in and ends the others', async () => {
  const owner = await server.createOwner();
  const { body } = await server.request('POST', '/auth/login', {
    email: owner.email,
    password: owner.password,
  });
  const otherDevice = createApiClient(server.url, body);

  await owner.call('PUT', '/auth/password', {
    currentPassword: owner.password,
    newPassword: NEW_PASSWORD,
  });

  assert.equal((await owner.request('GET', '/sync')).status, 200);
  assert.equal((await otherDevice.request('GET', '/sync')).status, 401);
});

test('a password change needs the current password', async () => {
  const owner = await server.createOwner();

  const { body } = await owner.request('PUT', '/auth/password', { newPassword: NEW_PASSWORD });

  assert.equal(body.error.code, 'wrong_password');
});
