import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createOp } from '../../dev/api-client.js';
import {
  CAR,
  createPressureChange,
  createWeekendWithSheet,
  EVENT,
  SESSION,
} from '../support/records.js';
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

test('an op cannot build on a record of its batch that PostgreSQL refused', async () => {
  const owner = await server.createOwner();
  const event = await owner.createRecord('event', EVENT);
  const carId = randomUUID();
  const ops = [
    createOp('create', 'car', carId, { ...CAR, name: 'nul\u0000byte' }),
    createOp('update', 'car', carId, { name: 'Spare' }),
    createOp('create', 'session', randomUUID(), { ...SESSION, eventId: event.id, carId }),
  ];

  const { results } = await owner.call('POST', '/sync/ops', { ops });

  assert.deepEqual(
    results.map((result) => result.error.code),
    ['invalid', 'not_found', 'parent_not_found'],
  );
});

test('each result of a batch holds the version and record that its op stored', async () => {
  const owner = await server.createOwner();
  const carId = randomUUID();
  const ops = [
    createOp('create', 'car', carId, CAR),
    createOp('update', 'car', carId, { name: 'Spare' }),
    createOp('update', 'car', carId, { number: '7' }),
  ];

  const { results } = await owner.call('POST', '/sync/ops', { ops });

  assert.deepEqual(
    results.map(({ version, record }) => [version, record.version, record.name, record.number]),
    [
      [1, 1, CAR.name, CAR.number],
      [2, 2, 'Spare', CAR.number],
      [3, 3, 'Spare', '7'],
    ],
  );
});

test('the team lock does not count as a version of the team', async () => {
  const owner = await server.createOwner();

  const result = await owner.pushOp('update', 'team', owner.member.teamId, { name: 'Apex' });

  assert.equal(result.version, (await owner.getRecord('team', owner.member.teamId)).version);
});

test('a car that has sessions cannot be deleted', async () => {
  const owner = await server.createOwner();
  const { car } = await createWeekendWithSheet(owner);

  const result = await owner.pushOp('delete', 'car', car.id);

  assert.equal(result.error.code, 'in_use');
});
