import { DomainError } from '@outlap/domain/errors';
import { countUnsentWork, signOut, switchTeam } from '../../../src/store/thunks/account';
import { openSession } from '../../../src/store/thunks/session';
import { createSyncFixture } from './syncFixture';

function listMemberKeys({ adapters, credentials }) {
  return [...adapters.storage.values.keys()].filter((key) => key.includes(credentials.member.id));
}

function refuseToken() {
  throw new DomainError('unauthenticated', 'the token has expired');
}

/** Queues an edit, and then ends the device's sign-in on the server for one sync. */
async function forceSignOut(fixture) {
  let isSignInEnded = false;
  const refusal = { status: 401, headers: {}, data: '{"error":{"code":"unauthenticated"}}' };
  const device = await fixture.addDevice({
    httpAdapter: async (config) => (isSignInEnded ? refusal : fixture.api.httpAdapter(config)),
  });
  await fixture.changePressure(device, 1.6, 1.7);
  isSignInEnded = true;
  await device.sync();
  isSignInEnded = false;
  return device;
}

async function switchToNewTeam(fixture, device) {
  const credentials = fixture.api.addMember(fixture.api.createTeam(), { role: 'owner' });
  fixture.api.addRoute('POST', '/memberships/:id/sign-in', () => ({ body: credentials }));
  await device.dispatch(switchTeam(credentials.member.id));
}

test('a 401 triggers one refresh and then returns to Sign-in', async () => {
  const fixture = createSyncFixture();
  const device = await fixture.addDevice();
  const refreshTokens = jest.fn(() => ({ body: device.credentials }));
  fixture.api.addRoute('GET', '/sync', refuseToken);
  fixture.api.addRoute('POST', '/auth/refresh', refreshTokens, { isPublic: true });

  await device.sync();

  expect(refreshTokens).toHaveBeenCalledTimes(1);
  expect(device.getState().auth).toMatchObject({ status: 'signedOut', reason: 'unauthenticated' });
});

test('an expired token without a network keeps the member signed in', async () => {
  const fixture = createSyncFixture();
  const device = await fixture.addDevice();
  fixture.api.addRoute('GET', '/sync', () => {
    device.adapters.setIsOnline(false);
    refuseToken();
  });

  await device.sync();

  expect(device.getState()).toMatchObject({
    auth: { status: 'signedIn' },
    sync: { errorCode: 'offline' },
  });
});

test('a forced sign-out keeps the queue for the same member', async () => {
  const fixture = createSyncFixture();
  const device = await forceSignOut(fixture);

  await device.dispatch(openSession(device.credentials));
  await device.sync();

  expect(fixture.getServerPressures().fl).toBe(1.7);
});

test('a kept queue is never sent as another member', async () => {
  const fixture = createSyncFixture();
  const device = await forceSignOut(fixture);

  await device.dispatch(openSession(fixture.api.addMember(fixture.team, { role: 'admin' })));
  await device.sync();

  expect(fixture.getServerPressures().fl).toBe(1.6);
});

test('a removed member’s cache is erased at the next contact', async () => {
  const fixture = createSyncFixture();
  const device = await fixture.addDevice();
  fixture.seed('member', { id: device.credentials.member.id, isActive: false });

  await device.sync();

  expect(listMemberKeys(device)).toEqual([]);
});

test('a demotion to sponsor purges track data from the cache', async () => {
  const fixture = createSyncFixture();
  const device = await fixture.addDevice();
  fixture.seed('member', { id: device.credentials.member.id, role: 'sponsor' });

  await device.sync();

  expect(listMemberKeys(device).filter((key) => /car|event|session|setup/.test(key))).toEqual([]);
});

test('unsent work in the previous team counts at sign-out', async () => {
  const fixture = createSyncFixture();
  const device = await fixture.addDevice();
  await fixture.changePressure(device, 1.6, 1.7);

  await switchToNewTeam(fixture, device);

  expect(await device.dispatch(countUnsentWork())).toBe(1);
});

test('sign-out erases the caches of all the account’s teams, and its tokens', async () => {
  const fixture = createSyncFixture();
  const device = await fixture.addDevice();
  await switchToNewTeam(fixture, device);

  await device.dispatch(signOut());

  const { values, secrets } = device.adapters.storage;
  expect([...values.keys(), ...secrets.keys()]).toEqual([
    'outlap/v1/device/preferences',
    'outlap.cacheKey',
  ]);
});

test('a response for the previous team is dropped after a switch', async () => {
  const fixture = createSyncFixture();
  const device = await fixture.addDevice();
  fixture.seed('car', { number: '72', name: 'Late arrival' });
  fixture.api.addRoute('GET', '/sync', async ({ member, team }) => {
    await switchToNewTeam(fixture, device);
    return { body: team.pullChanges(member) };
  });

  await device.sync();

  expect(device.listRecords('car')).toEqual([]);
});
