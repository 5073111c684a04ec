import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createOp } from '../../dev/api-client.js';
import { CAR, createPressureChange, createWeekendWithSheet, EVENT } from '../support/records.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

test('a sheet update writes one setupChange per field', async () => {
  const owner = await server.createOwner();
  const { sheet } = await createWeekendWithSheet(owner);

  await owner.updateRecord('setupSheet', sheet.id, { changes: [createPressureChange(1.6, 1.7)] });

  const changes = await owner.listRecords('setupChange');
  assert.deepEqual(
    changes.map(({ path, oldValue, newValue, memberId }) => [path, oldValue, newValue, memberId]),
    [['tires.coldPressure.fl', 1.6, 1.7, owner.member.id]],
  );
});

test('a value that PostgreSQL refuses rejects only its own op', async () => {
  const owner = await server.createOwner();
  const ops = [
    createOp('create', 'car', randomUUID(), { ...CAR, name: 'nul\u0000byte' }),
    createOp('create', 'event', randomUUID(), EVENT),
  ];

  const { results } = await owner.call('POST', '/sync/ops', { ops });

  assert.deepEqual(
    results.map((result) => result.status),
    ['rejected', 'applied'],
  );
});

test('a car that has sessions cannot be deleted', async () => {
  const owner = await server.createOwner();
  const { car } = await createWeekendWithSheet(owner);

  const result = await owner.pushOp('delete', 'car', car.id);

  assert.equal(result.error.code, 'in_use');
});
