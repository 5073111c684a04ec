import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { planRun } from '@outlap/domain/schedule';
import { CAR, createWeekend, EVENT, SESSION } from '../support/records.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();

async function createTeam() {
  const owner = await server.createOwner();
  return { owner, member: await owner.addMember('member'), ...(await createWeekend(owner)) };
}

const addRun = (user, session, values) =>
  user.createRecord('session', { ...planRun(session, [session], null), ...values });

test('an event stores its logistics', async () => {
  const owner = await server.createOwner();

  const event = await owner.createRecord('event', { ...EVENT, paddockSpot: 'Garage 14' });

  assert.deepEqual([event.transport, event.paddockSpot], ['', 'Garage 14']);
});

test('an event cannot end before it starts', async () => {
  const owner = await server.createOwner();

  const result = await owner.pushOp('create', 'event', randomUUID(), {
    ...EVENT,
    endDate: '2027-05-13',
  });

  assert.equal(result.error.code, 'invalid_date_range');
});

test('a member cannot add a session to the timetable', async () => {
  const { member, event } = await createTeam();

  const result = await member.pushOp('create', 'session', randomUUID(), {
    ...SESSION,
    eventId: event.id,
  });

  assert.equal(result.error.code, 'forbidden');
});

test('a member cannot change the driver of a scheduled session', async () => {
  const { member, session } = await createTeam();

  const result = await member.pushOp('update', 'session', session.id, {
    driverMemberId: member.member.id,
  });

  assert.equal(result.error.code, 'forbidden');
});

test('a run takes the current slot of its source, whatever its payload says', async () => {
  const { owner, member, session } = await createTeam();
  await owner.updateRecord('session', session.id, { gridTime: '2027-05-15T07:20:00.000Z' });

  const run = await addRun(member, session, { type: 'race' });

  assert.deepEqual(
    [run.gridTime, run.type, run.runNumber],
    ['2027-05-15T07:20:00.000Z', 'practice', 2],
  );
});

test('a member changes the driver of a run', async () => {
  const { member, session } = await createTeam();
  const run = await addRun(member, session);

  const updatedRun = await member.updateRecord('session', run.id, {
    driverMemberId: member.member.id,
  });

  assert.equal(updatedRun.driverMemberId, member.member.id);
});

test('a member cannot move a run to another time', async () => {
  const { member, session } = await createTeam();
  const run = await addRun(member, session);

  const result = await member.pushOp('update', 'session', run.id, {
    gridTime: '2027-05-15T12:00:00.000Z',
  });

  assert.equal(result.error.code, 'forbidden');
});

test('a member deletes only the runs that they added', async () => {
  const { owner, member, session } = await createTeam();
  const runs = [await addRun(member, session), await addRun(owner, session)];

  const results = await Promise.all(runs.map(({ id }) => member.pushOp('delete', 'session', id)));

  assert.deepEqual(
    results.map(({ status }) => status),
    ['applied', 'rejected'],
  );
});

test('a car that has sessions cannot be deleted', async () => {
  const { owner, car } = await createTeam();

  const result = await owner.pushOp('delete', 'car', car.id);

  assert.equal(result.error.code, 'in_use');
});

test('a retired car does not count toward the tier limit', async () => {
  const owner = await server.createOwner({ tier: 'free' });
  const { car } = await createWeekend(owner);
  await owner.updateRecord('car', car.id, { isRetired: true });

  const result = await owner.pushOp('create', 'car', randomUUID(), CAR);

  assert.equal(result.status, 'applied');
});

test('returning a car to service counts toward the tier limit', async () => {
  const owner = await server.createOwner({ tier: 'free' });
  const retiredCar = await owner.createRecord('car', { ...CAR, isRetired: true });
  await owner.createRecord('car', CAR);

  const result = await owner.pushOp('update', 'car', retiredCar.id, { isRetired: false });

  assert.equal(result.error.code, 'tier_limit');
});
