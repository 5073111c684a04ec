import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  groupIntoSlots,
  listDoubleBookings,
  planDelay,
  planReminders,
  planRun,
  planTimetableCopy,
  sortSessions,
} from '@outlap/domain/schedule';

function createSession(id, time, values) {
  const gridTime = `2027-05-15T${time}:00.000Z`;
  return {
    id,
    gridTime,
    eventId: 'event',
    type: 'practice',
    name: '',
    durationMin: 30,
    runNumber: 1,
    ...values,
  };
}

const listIds = (records) => records.map(({ id }) => id);
const listBookedFields = (session, other) =>
  listDoubleBookings(session, [session, other]).map(({ field }) => field);

test('the runs of one slot sort by their number', () => {
  const sessions = [createSession('a', '09:00', { runNumber: 2 }), createSession('b', '09:00')];

  assert.deepEqual(listIds(sortSessions(sessions)), ['b', 'a']);
});

test('cars with the same session and grid time share a slot', () => {
  const slots = groupIntoSlots([
    createSession('late', '11:00'),
    createSession('a', '09:00'),
    createSession('b', '09:00'),
  ]);

  assert.deepEqual(
    slots.map((slot) => listIds(slot.sessions)),
    [['a', 'b'], ['late']],
  );
});

test('a car in two overlapping sessions is double-booked', () => {
  const fields = listBookedFields(
    createSession('a', '09:00', { carId: '27' }),
    createSession('b', '09:29', { carId: '27' }),
  );

  assert.deepEqual(fields, ['carId']);
});

test('back-to-back sessions are not a double booking', () => {
  const fields = listBookedFields(
    createSession('a', '09:00', { carId: '27' }),
    createSession('b', '09:30', { carId: '27' }),
  );

  assert.deepEqual(fields, []);
});

test('a driver in two cars of one slot is double-booked', () => {
  const fields = listBookedFields(
    createSession('a', '09:00', { carId: '27', driverMemberId: 'luca' }),
    createSession('b', '09:00', { carId: '72', driverMemberId: 'luca' }),
  );

  assert.deepEqual(fields, ['driverMemberId']);
});

test('an added run is not a double booking', () => {
  const entry = { carId: '27', driverMemberId: 'luca' };

  assert.deepEqual(
    listBookedFields(
      createSession('a', '09:00', entry),
      createSession('b', '09:00', { ...entry, runNumber: 2 }),
    ),
    [],
  );
});

test('sessions without a car or driver are never double-booked', () => {
  const entry = { carId: null, driverMemberId: null };

  assert.deepEqual(
    listBookedFields(createSession('a', '09:00', entry), createSession('b', '09:10', entry)),
    [],
  );
});

test('a delay moves the rest of the day at the track, and nothing else', () => {
  const sessions = [
    createSession('earlier', '07:00'),
    createSession('first', '09:00'),
    createSession('evening', '21:50'),
    createSession('nextDay', '22:10'),
  ];

  const moves = planDelay(sessions, {
    fromGridTime: sessions[1].gridTime,
    delayMin: 15,
    timezone: 'Europe/Berlin',
  });

  assert.deepEqual(moves, [
    { id: 'first', gridTime: '2027-05-15T09:15:00.000Z' },
    { id: 'evening', gridTime: '2027-05-15T22:05:00.000Z' },
  ]);
});

test('an added run takes the next number of its own car', () => {
  const sessions = [
    createSession('a', '09:00', { carId: '27' }),
    createSession('b', '09:00', { carId: '27', runNumber: 2 }),
    createSession('c', '09:00', { carId: '72', runNumber: 5 }),
  ];

  assert.equal(planRun(sessions[0], sessions, null).runNumber, 3);
});

/** Copies `sessions` to the next week. The car `retired` and the member `former` are gone. */
function listCopiedEntries(sessions) {
  return planTimetableCopy(sessions, {
    sourceEvent: { startDate: '2027-05-15', timezone: 'UTC' },
    targetEvent: { id: 'copy', startDate: '2027-05-22', timezone: 'UTC' },
    isCarRetired: (carId) => carId === 'retired',
    isMemberActive: (memberId) => memberId !== 'former',
  }).map(({ carId, driverMemberId }) => [carId, driverMemberId]);
}

test('a copied timetable leaves out added runs', () => {
  const entry = { carId: '27', driverMemberId: 'luca' };
  const run = createSession('b', '09:00', { ...entry, sourceSessionId: 'a', runNumber: 2 });

  assert.deepEqual(listCopiedEntries([createSession('a', '09:00', entry), run]), [['27', 'luca']]);
});

test('a copied timetable keeps the slot of a retired car, without the car', () => {
  const session = createSession('a', '09:00', { carId: 'retired', driverMemberId: 'luca' });

  assert.deepEqual(listCopiedEntries([session]), [[undefined, undefined]]);
});

test('a copied timetable leaves out a driver who left the team', () => {
  const session = createSession('a', '09:00', { carId: '27', driverMemberId: 'former' });

  assert.deepEqual(listCopiedEntries([session]), [['27', null]]);
});

function listReminderTimes(sessions, member, now = '06:00') {
  const nowMs = Date.parse(`2027-05-15T${now}Z`);
  return planReminders(sessions, { member, leadMin: 15, nowMs }).map(({ remindAtMs }) =>
    new Date(remindAtMs).toISOString().slice(11, 16),
  );
}

test('the crew gets one reminder per slot', () => {
  const sessions = [
    createSession('a', '09:00'),
    createSession('b', '09:00'),
    createSession('c', '11:00'),
  ];

  assert.deepEqual(listReminderTimes(sessions, { jobTitle: 'engineer' }), ['08:45', '10:45']);
});

test('a driver is reminded only of their own sessions', () => {
  const sessions = [
    createSession('a', '09:00'),
    createSession('b', '11:00', { driverMemberId: 'luca' }),
  ];

  assert.deepEqual(listReminderTimes(sessions, { id: 'luca', jobTitle: 'driver' }), ['10:45']);
});

test('a reminder whose time has passed is dropped', () => {
  assert.deepEqual(
    listReminderTimes([createSession('a', '09:00')], { jobTitle: 'none' }, '08:50'),
    [],
  );
});
