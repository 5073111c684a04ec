import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createOp } from '../../dev/api-client.js';
import { CAR, createPressureChange, createWeekendWithSheet } from '../support/records.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

const listIds = (changes, entity) =>
  changes.filter((change) => change.entity === entity).map(({ id }) => id);

test('concurrent writers never make a pull skip a row', async () => {
  const owner = await server.createOwner();
  const createCars = async () => {
    for (let index = 0; index < 25; index += 1) {
      await owner.createRecord('car', CAR);
    }
  };
  let isWriting = true;
  const writers = Promise.all(Array.from({ length: 8 }, createCars)).finally(
    () => (isWriting = false),
  );

  const pulledIds = [];
  let cursor;
  for (let isLastPull = false; !isLastPull;) {
    isLastPull = !isWriting;
    const page = await owner.pullChanges(cursor);
    pulledIds.push(...listIds(page.changes, 'car'));
    cursor = page.cursor;
  }
  await writers;

  assert.equal(pulledIds.length, 200);
  assert.equal(new Set(pulledIds).size, 200);
});

test('a page may end inside one revision', async () => {
  const owner = await server.createOwner();
  const { sheet } = await createWeekendWithSheet(owner);
  const changes = Array.from({ length: 2100 }, (_, index) =>
    createPressureChange(index === 0 ? 1.6 : index, index + 1),
  );
  await owner.applyOps(
    [0, 700, 1400].map((start) =>
      createOp('update', 'setupSheet', sheet.id, { changes: changes.slice(start, start + 700) }),
    ),
  );

  const firstPage = await owner.call('GET', '/sync');
  const rest = await owner.pullChanges(firstPage.cursor);

  assert.equal(firstPage.hasMore, true);
  assert.equal(new Set(listIds([...firstPage.changes, ...rest.changes], 'setupChange')).size, 2100);
});

test('a demotion to sponsor resets the device to a view without track data', async () => {
  const owner = await server.createOwner();
  const member = await owner.addMember('member');
  await createWeekendWithSheet(owner);
  const { cursor } = await member.pullChanges();
  await owner.call('PUT', `/members/${member.member.id}/role`, { role: 'sponsor' });

  const { reset, changes } = await member.pullChanges(cursor);

  assert.equal(reset, true);
  assert.deepEqual(
    changes.map(({ entity }) => entity),
    ['team', 'member'],
  );
});

test('another member’s cursor starts a snapshot', async () => {
  const { cursor } = await (await server.createOwner()).pullChanges();

  assert.equal((await (await server.createOwner()).pullChanges(cursor)).reset, true);
});

test('a malformed cursor is refused', async () => {
  const owner = await server.createOwner();

  assert.equal((await owner.request('GET', `/sync?since=${randomUUID()}`)).status, 400);
});
