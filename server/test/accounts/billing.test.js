import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { CAR } from '../support/records.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

test('of two phones that each add the last allowed car, one is refused', async () => {
  const owner = await server.createOwner({ tier: 'free' });
  const admin = await owner.addMember('admin');

  const results = await Promise.all(
    [owner, admin].map((client) => client.pushOp('create', 'car', randomUUID(), CAR)),
  );

  assert.deepEqual(results.map((result) => result.error?.code ?? result.status).sort(), [
    'applied',
    'tier_limit',
  ]);
});

test('a downgrade keeps the cars over the limit editable', async () => {
  const owner = await server.createOwner({ tier: 'plus' });
  await owner.createRecord('car', CAR);
  const car = await owner.createRecord('car', CAR);
  await owner.call('POST', '/billing/purchase', { tier: 'free' });

  assert.equal((await owner.updateRecord('car', car.id, { name: 'Spare' })).name, 'Spare');
});

test('a retired car cannot return while the limit is reached', async () => {
  const owner = await server.createOwner({ tier: 'free' });
  const retiredCar = await owner.createRecord('car', { ...CAR, isRetired: true });
  await owner.createRecord('car', CAR);

  const { error } = await owner.pushOp('update', 'car', retiredCar.id, { isRetired: false });

  assert.equal(error.code, 'tier_limit');
});

test('restore applies the latest order', async () => {
  const owner = await server.createOwner({ tier: 'plus' });
  await server.context.database.runInTeamTransaction(owner.member.teamId, (transaction) =>
    transaction.query("UPDATE teams SET tier = 'free'"),
  );

  assert.deepEqual(await owner.call('POST', '/billing/restore'), { tier: 'plus' });
});

test('the operator script lists an order with its team and owner', async () => {
  const owner = await server.createOwner({ tier: 'plus', teamName: 'Invoiced Racing' });

  const csv = execFileSync(process.execPath, ['scripts/list-orders.js'], {
    env: { DATABASE_URL: server.context.config.databaseUrl },
  });

  assert.match(
    String(csv),
    new RegExp(`plus,${owner.member.teamId},Invoiced Racing,${owner.email}`),
  );
});
