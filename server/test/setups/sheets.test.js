import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { getVisibilityId } from '@outlap/domain/setup';
import { createOp } from '../../dev/api-client.js';
import {
  CAR,
  createPressureChange,
  createWeekend,
  createWeekendWithSheet,
} from '../support/records.js';
import { setUpTestServer } from '../support/test-server.js';
import { createChange } from './support.js';

const server = setUpTestServer();
const SECTIONS = { tires: { coldPressure: { fl: 1.6 } } };

let ownerPromise;
const getOwner = () => (ownerPromise ??= server.createOwner());

async function createBaseline(owner, sections = SECTIONS) {
  const weekend = await createWeekend(owner);
  const payload = { carId: weekend.car.id, isBaseline: true, sections };
  return { ...weekend, baseline: await owner.createRecord('setupSheet', payload) };
}

async function createCopy(owner) {
  const { car, session, baseline } = await createBaseline(owner);
  const payload = { sessionId: session.id, carId: car.id, baselineId: baseline.id };
  return { baseline, sheet: await owner.createRecord('setupSheet', payload, session.id) };
}

async function pushChanges(changes, sections) {
  const owner = await getOwner();
  const { baseline } = await createBaseline(owner, sections);
  return owner.pushOp('update', 'setupSheet', baseline.id, { changes });
}

test('a sheet that names only its baseline copies its sections', async () => {
  const { sheet } = await createCopy(await getOwner());

  assert.deepEqual(sheet.sections, SECTIONS);
});

test('editing a baseline alters neither a copy nor its snapshot', async () => {
  const owner = await getOwner();
  const { baseline, sheet } = await createCopy(owner);

  await owner.updateRecord('setupSheet', baseline.id, { changes: [createPressureChange(1.6, 2)] });

  const { sections, baselineSections } = await owner.getRecord('setupSheet', sheet.id);
  assert.deepEqual([sections, baselineSections], [SECTIONS, SECTIONS]);
});

test('a member cannot edit a baseline', async () => {
  const owner = await getOwner();
  const { baseline } = await createBaseline(owner);
  const member = await owner.addMember('member');

  const changes = [createPressureChange(1.6, 1.7)];
  const result = await member.pushOp('update', 'setupSheet', baseline.id, { changes });

  assert.equal(result.error.code, 'forbidden');
});

for (const [description, path, newValue] of [
  ['a path onto a group of the catalog', 'suspension.camber', 1],
  ['a path through a field of the catalog', 'chassis.brakeBias.front', 1],
  ['a path onto the group of team fields', 'chassis.custom', 1],
  ['a path outside the sections', 'engine.power', 1],
  ['a path through the prototype', 'build.constructor.name', 'x'],
  ['text in a number field', 'chassis.brakeBias', 'high'],
  ['an unknown checklist status', 'safety.items.brakes.status', 'maybe'],
  ['a tire circumference under 1 m', 'gearing.tireCircumference', 0.86],
]) {
  test(`${description} is rejected`, async () => {
    const result = await pushChanges([createChange(path, null, newValue)]);

    assert.equal(result.error.code, 'invalid');
  });
}

for (const [description, path] of [
  ['through a stored value', 'build.turbo.size.inlet'],
  ['onto a stored group', 'build.turbo'],
]) {
  test(`a path ${description} is rejected instead of merged`, async () => {
    const result = await pushChanges([createChange(path, null, 1)], {
      build: { turbo: { size: 5 } },
    });

    assert.equal(result.error.code, 'invalid');
  });
}

for (const [description, sections] of [
  ['a value in the position of a group', { tires: { coldPressure: 1.6 } }],
  ['a group in the position of a value', { chassis: { brakeBias: {} } }],
]) {
  test(`a create with ${description} is rejected`, async () => {
    const owner = await getOwner();
    const { car } = await createWeekend(owner);
    const payload = { carId: car.id, isBaseline: true, sections };

    const result = await owner.pushOp('create', 'setupSheet', randomUUID(), payload);

    assert.equal(result.error.code, 'invalid');
  });
}

test('an implausible value is saved', async () => {
  const result = await pushChanges([createPressureChange(1.6, 17)]);

  assert.equal(result.record.sections.tires.coldPressure.fl, 17);
});

test('an update that makes the sheet too large is rejected', async () => {
  const changes = Array.from({ length: 17 }, (_, index) =>
    createChange(`build.custom.note${index}`, null, 'x'.repeat(4000)),
  );

  assert.equal((await pushChanges(changes)).error.code, 'sheet_too_large');
});

test('a change with a stale old value is a conflict', async () => {
  const owner = await getOwner();
  const { sheet } = await createWeekendWithSheet(owner);
  const op = createOp('update', 'setupSheet', sheet.id, {
    changes: [createPressureChange(1.5, 2)],
  });

  const { status } = await owner.request('POST', '/sync/ops', { ops: [op] });

  assert.equal(status, 409);
});

test('the old car of a session cannot be deleted while the sheet names it', async () => {
  const owner = await getOwner();
  const { car, session } = await createWeekend(owner);
  const otherCar = await owner.createRecord('car', { ...CAR, number: '72' });
  await owner.updateRecord('session', session.id, { carId: otherCar.id });
  await owner.createRecord('setupSheet', { sessionId: session.id, carId: car.id }, session.id);

  const result = await owner.pushOp('delete', 'car', car.id);

  assert.equal(result.error.code, 'in_use');
});

test('deleting an event deletes its sheets', async () => {
  const owner = await getOwner();
  const { event, sheet } = await createWeekendWithSheet(owner);

  await owner.deleteRecord('event', event.id);

  assert.equal(await owner.getRecord('setupSheet', sheet.id), undefined);
});

for (const [description, id, expectedStatus] of [
  ['the ID of its path', getVisibilityId('suspension.caster'), 'applied'],
  ['another ID', randomUUID(), 'rejected'],
]) {
  test(`a field’s visibility under ${description} is ${expectedStatus}`, async () => {
    const owner = await getOwner();
    const payload = { path: 'suspension.caster', isHidden: true };

    const result = await owner.pushOp('create', 'setupFieldVisibility', id, payload);

    assert.equal(result.status, expectedStatus);
  });
}
