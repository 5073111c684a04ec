import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { createApiClient, signUpUser } from '../../dev/api-client.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();
afterEach(() => server.clock.reset());

const joinWithCode = (inviteCode) => signUpUser(server.url, { displayName: 'New', inviteCode });

async function listOwnerIds(client) {
  const members = await client.listRecords('member');
  return members.filter(({ role }) => role === 'owner').map(({ id }) => id);
}

test('an invite gives its role and job title', async () => {
  const owner = await server.createOwner();
  const driver = await owner.addMember('member', { jobTitle: 'driver' });

  const { role, jobTitle } = await owner.getRecord('member', driver.member.id);

  assert.deepEqual([role, jobTitle], ['member', 'driver']);
});

test('an invite cannot carry the owner role', async () => {
  const owner = await server.createOwner();

  assert.equal((await owner.request('POST', '/invites', { role: 'owner' })).status, 400);
});

test('an invite expires after 14 days', async () => {
  const { code } = await (await server.createOwner()).call('POST', '/invites', { role: 'member' });

  server.clock.advance(14 * 24 * 3600_000 + 1000);

  await assert.rejects(joinWithCode(code), /invalid_invite/);
});

test('a revoked invite is refused', async () => {
  const owner = await server.createOwner();
  const { code } = await owner.call('POST', '/invites', { role: 'member' });

  await owner.call('DELETE', `/invites/${code}`);

  await assert.rejects(joinWithCode(code), /invalid_invite/);
});

test('a removed member cannot return with the code that they joined with', async () => {
  const owner = await server.createOwner();
  const { code } = await owner.call('POST', '/invites', { role: 'member' });

  await owner.call('DELETE', `/members/${(await joinWithCode(code)).member.id}`);

  await assert.rejects(joinWithCode(code), /invalid_invite/);
});

test('a demoted admin cannot use a code that they created', async () => {
  const owner = await server.createOwner();
  const admin = await owner.addMember('admin');
  const { code } = await admin.call('POST', '/invites', { role: 'admin' });

  await owner.call('PUT', `/members/${admin.member.id}/role`, { role: 'member' });

  await assert.rejects(joinWithCode(code), /invalid_invite/);
});

test('a role change applies to the next request', async () => {
  const owner = await server.createOwner();
  const admin = await owner.addMember('admin');

  await owner.call('PUT', `/members/${admin.member.id}/role`, { role: 'member' });

  assert.equal((await admin.request('GET', '/invites')).status, 403);
});

test('a removed member is told so, by a request and by a refresh', async () => {
  const owner = await server.createOwner();
  const member = await owner.addMember('member');

  await owner.call('DELETE', `/members/${member.member.id}`);

  const pull = await member.request('GET', '/sync');
  const refresh = await server.request('POST', '/auth/refresh', {
    refreshToken: member.refreshToken,
  });
  assert.deepEqual(
    [pull.body.error.code, refresh.body.error.code],
    ['membership_ended', 'membership_ended'],
  );
});

test('an admin cannot remove the owner', async () => {
  const owner = await server.createOwner();
  const admin = await owner.addMember('admin');

  assert.equal((await admin.request('DELETE', `/members/${owner.member.id}`)).status, 403);
});

test('the owner cannot leave', async () => {
  const owner = await server.createOwner();

  assert.equal((await owner.request('POST', '/team/departure')).body.error.code, 'is_owner');
});

test('concurrent transfers leave exactly one owner', async () => {
  const owner = await server.createOwner();
  const admins = await Promise.all([1, 2, 3].map(() => owner.addMember('admin')));

  const responses = await Promise.all(
    admins.map(({ member }) => owner.request('POST', `/members/${member.id}/ownership`)),
  );

  assert.deepEqual(responses.map(({ status }) => status).sort(), [204, 403, 403]);
  assert.equal((await listOwnerIds(owner)).length, 1);
});

for (const [description, sql] of [
  ['no owner', "UPDATE members SET role = 'admin'"],
  ['two owners', "UPDATE members SET role = 'owner'"],
]) {
  test(`the database refuses a team with ${description}`, async () => {
    const owner = await server.createOwner();
    await owner.addMember('admin');

    const write = server.context.database.runInTeamTransaction(owner.member.teamId, (transaction) =>
      transaction.query(sql),
    );

    await assert.rejects(write, { code: /^23/ });
  });
}

test('a user switches between two teams', async () => {
  const user = await server.createOwner({ teamName: 'First' });
  const { code } = await (await server.createOwner()).call('POST', '/invites', { role: 'sponsor' });
  const sponsor = createApiClient(
    server.url,
    await user.call('POST', '/memberships', { displayName: 'Sofia', inviteCode: code }),
  );

  const { member } = await sponsor.call('POST', `/memberships/${user.member.id}/sign-in`);

  assert.deepEqual([sponsor.member.role, member.role], ['sponsor', 'owner']);
});

test('a user without a team signs in by joining one', async () => {
  const owner = await server.createOwner();
  const member = await owner.addMember('member');
  await member.call('POST', '/team/departure');
  const { code } = await owner.call('POST', '/invites', { role: 'admin' });
  const refusal = await server.request('POST', '/auth/login', {
    email: member.email,
    password: member.password,
  });

  const { body } = await server.request('POST', '/auth/membership', {
    ...refusal.body.error.details,
    displayName: 'Back',
    inviteCode: code,
  });

  assert.deepEqual(body.member, { ...member.member, role: 'admin' });
});

test('an access token is not an account token', async () => {
  const { accessToken } = await server.createOwner();

  const { status } = await server.request('POST', '/auth/deletion', { accountToken: accessToken });

  assert.equal(status, 401);
});
