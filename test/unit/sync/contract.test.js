// One suite for the real server and the in-memory API, so that the two cannot drift apart.
import { randomUUID } from 'node:crypto';
import { createOp, DEV_PASSWORD, sendRequest } from '../../../server/dev/api-client';
import { CAR, createPressureChange, EVENT, SESSION } from '../../../server/test/support/records';
import { createFakeApi } from '../../fakeApi';
import { setUpRealServer } from '../../support/realServer';

const server = setUpRealServer();
const fakeApi = createFakeApi();

async function sendToFake(method, url, options) {
  const [path, queryText] = url.split('?');
  const query = Object.fromEntries(new URLSearchParams(queryText));
  return JSON.parse(
    JSON.stringify(await fakeApi.handleRequest({ method, path, query, ...options })),
  );
}

describe.each([
  ['real server', (...request) => sendRequest(server.url, ...request)],
  ['in-memory API', sendToFake],
])('%s', (_name, send) => {
  async function signUp(teamChoice = { teamName: 'Team' }) {
    const account = {
      email: `${randomUUID()}@example.com`,
      password: DEV_PASSWORD,
      displayName: 'User',
    };
    const { accessToken, member } = (
      await send('POST', '/auth/signup', { body: { ...account, ...teamChoice } })
    ).body;
    const request = (method, path, body) => send(method, path, { body, accessToken });
    const push = (...ops) => request('POST', '/sync/ops', { ops });
    return {
      member,
      push,
      pushOne: async (...opArguments) => (await push(createOp(...opArguments))).body.results[0],
      pull: async (since) => (await request('GET', since ? `/sync?since=${since}` : '/sync')).body,
      invite: async (role) =>
        signUp({ inviteCode: (await request('POST', '/invites', { role })).body.code }),
    };
  }

  async function createWeekend() {
    const owner = await signUp();
    const [carId, eventId, sessionId] = [randomUUID(), randomUUID(), randomUUID()];
    const sheet = { sessionId, carId, sections: { tires: { coldPressure: { fl: 1.6 } } } };
    await owner.push(
      createOp('create', 'car', carId, CAR),
      createOp('create', 'event', eventId, EVENT),
      createOp('create', 'session', sessionId, { ...SESSION, eventId, carId }),
      createOp('create', 'setupSheet', sessionId, sheet),
    );
    return { owner, carId, eventId, sessionId, sheet };
  }

  test('a request without a token is refused', async () => {
    expect((await send('GET', '/sync', {})).status).toBe(401);
  });

  test('a pull returns only what changed after its cursor', async () => {
    const { owner, carId } = await createWeekend();
    const { cursor } = await owner.pull();
    await owner.pushOne('update', 'car', carId, { name: 'Spare' }, 1);

    expect((await owner.pull(cursor)).changes).toMatchObject([
      {
        entity: 'car',
        id: carId,
        deleted: false,
        record: { name: 'Spare', number: '27', version: 2 },
      },
    ]);
  });

  test('a repeated op ID changes nothing', async () => {
    const { owner, carId } = await createWeekend();
    const op = createOp('update', 'car', carId, { name: 'First' }, 1);
    await owner.push(op);
    await owner.pushOne('update', 'car', carId, { name: 'Second' }, 2);

    expect((await owner.push(op)).body.results).toMatchObject([
      { status: 'applied', version: 2, record: { name: 'Second', version: 3 } },
    ]);
  });

  test.each([
    ['first', 0],
    ['repeated', 1],
  ])('the %s result of an op holds its side effects', async (_name, earlierPushCount) => {
    const { owner, sessionId } = await createWeekend();
    const change = createPressureChange(1.6, 1.7);
    const op = createOp('update', 'setupSheet', sessionId, { changes: [change] }, 1);
    await owner.push(...Array(earlierPushCount).fill(op));

    expect((await owner.push(op)).body.results[0].sideEffects).toMatchObject([
      { entity: 'setupChange', id: change.id, deleted: false, record: { newValue: 1.7 } },
    ]);
  });

  test('the response to a delete names the descendants that went with it', async () => {
    const { owner, eventId } = await createWeekend();

    const { deletions } = (await owner.push(createOp('delete', 'event', eventId))).body;

    expect(deletions.map(({ entity }) => entity).sort()).toEqual([
      'event',
      'session',
      'setupSheet',
    ]);
  });

  test('a stale op stops the batch with 409 and the current record', async () => {
    const { owner, carId, eventId } = await createWeekend();
    await owner.pushOne('update', 'car', carId, { name: 'Theirs' }, 1);
    const staleOp = createOp('update', 'car', carId, { name: 'Mine' }, 1);

    const response = await owner.push(
      createOp('update', 'event', eventId, { name: 'Before' }, 1),
      staleOp,
      createOp('update', 'event', eventId, { name: 'After' }, 1),
    );

    expect(response).toMatchObject({
      status: 409,
      body: {
        results: [{ status: 'applied' }],
        conflict: { id: staleOp.id, record: { name: 'Theirs' } },
      },
    });
  });

  test('versions from replayed ops of the same request are not a conflict', async () => {
    const { owner, carId } = await createWeekend();
    const replayedOp = createOp('update', 'car', carId, { name: 'First' }, 1);
    await owner.push(replayedOp);

    const response = await owner.push(
      replayedOp,
      createOp('update', 'car', carId, { name: 'Second' }, 1),
    );

    expect(response.status).toBe(200);
  });

  test('a sheet change whose oldValue is not the current value is a conflict', async () => {
    const { owner, sessionId } = await createWeekend();
    const changes = [createPressureChange(1.5, 1.7)];

    expect(
      (await owner.push(createOp('update', 'setupSheet', sessionId, { changes }, 1))).status,
    ).toBe(409);
  });

  test('a second create of a session’s sheet is a conflict', async () => {
    const { owner, sessionId, sheet } = await createWeekend();

    expect((await owner.push(createOp('create', 'setupSheet', sessionId, sheet))).status).toBe(409);
  });

  test('an invalid op is rejected without failing its batch', async () => {
    const owner = await signUp();

    const { body } = await owner.push(
      createOp('create', 'event', randomUUID(), { ...EVENT, endDate: '2027-02-31' }),
      createOp('create', 'spaceship', randomUUID(), {}),
      createOp('create', 'car', 'not-an-id', CAR),
      createOp('create', 'car', randomUUID(), CAR),
    );

    expect(body.results.map((result) => result.error?.code)).toEqual([
      'invalid',
      'invalid',
      'invalid',
      undefined,
    ]);
  });

  test('a deletion leaves tombstones for the record and its descendants', async () => {
    const { owner, eventId } = await createWeekend();
    const { cursor } = await owner.pull();
    await owner.pushOne('delete', 'event', eventId);

    const { changes } = await owner.pull(cursor);

    expect(changes.map(({ entity, deleted, record }) => [entity, deleted, record]).sort()).toEqual([
      ['event', true, null],
      ['session', true, null],
      ['setupSheet', true, null],
    ]);
  });

  test('a late update is rejected with deleted', async () => {
    const { owner, eventId } = await createWeekend();
    await owner.pushOne('delete', 'event', eventId);

    expect((await owner.pushOne('update', 'event', eventId, { name: 'Late' }, 1)).error.code).toBe(
      'deleted',
    );
  });

  test('a late child is rejected with parent_deleted', async () => {
    const { owner, eventId } = await createWeekend();
    await owner.pushOne('delete', 'event', eventId);

    const result = await owner.pushOne('create', 'session', randomUUID(), { ...SESSION, eventId });

    expect(result.error.code).toBe('parent_deleted');
  });

  test('a payload cannot set a server-owned field', async () => {
    const owner = await signUp();

    const { record } = await owner.pushOne('update', 'team', owner.member.teamId, {
      name: 'Renamed',
      tier: 'pro',
    });

    expect(record).toMatchObject({ name: 'Renamed', tier: 'free' });
  });

  test('a second car on the free tier is rejected with tier_limit', async () => {
    const { owner } = await createWeekend();

    expect((await owner.pushOne('create', 'car', randomUUID(), CAR)).error.code).toBe('tier_limit');
  });

  test('a sponsor’s op is forbidden and returns no record', async () => {
    const { owner, carId } = await createWeekend();
    const sponsor = await owner.invite('sponsor');

    const result = await sponsor.pushOne('update', 'car', carId, { name: 'Mine' }, 0);

    expect([result.error.code, result.record]).toEqual(['forbidden', undefined]);
  });

  test('another team’s record does not exist', async () => {
    const { eventId } = await createWeekend();

    const result = await (await signUp()).pushOne('update', 'event', eventId, { name: 'Mine' }, 0);

    expect([result.error.code, result.record]).toEqual(['not_found', undefined]);
  });
});
