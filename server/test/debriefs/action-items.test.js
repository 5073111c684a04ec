import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findCurrentDueSession, isDueBefore, scheduleActionItems } from '@outlap/domain/debrief';

const SESSIONS = [
  ['practice', '09:00', '27', 'luca'],
  ['otherCar', '10:00', '72', 'luca'],
  ['qualifying', '11:00', '27', 'ines'],
  ['race', '14:00', '27', 'luca'],
].map(([id, time, carId, driverMemberId]) => ({
  id,
  gridTime: `2027-05-15T${time}:00.000Z`,
  carId,
  driverMemberId,
}));

/** Returns the IDs of the sessions that list an item raised in practice, at the time `now`. */
function listSessionIds(values, now) {
  const [entry] = scheduleActionItems(
    [{ sessionId: 'practice', kind: 'repair', ...values }],
    SESSIONS,
  );
  const nowMs = Date.parse(`2027-05-15T${now}Z`);
  return SESSIONS.filter((session) => isDueBefore(entry, session, nowMs)).map(({ id }) => id);
}

test('a job is due before the car’s next session', () => {
  assert.deepEqual(listSessionIds({}, '09:40'), ['qualifying']);
});

test('a driving goal is due before the driver’s next session, in any car', () => {
  assert.deepEqual(listSessionIds({ kind: 'driving' }, '09:40'), ['otherCar']);
});

test('a job can be due before a later session', () => {
  assert.deepEqual(listSessionIds({ dueSessionId: 'race' }, '09:40'), ['race']);
});

test('an open job carries over once its session has started', () => {
  assert.deepEqual(listSessionIds({}, '11:01'), ['qualifying', 'race']);
});

test('a done job does not carry over', () => {
  assert.deepEqual(listSessionIds({ isDone: true }, '11:01'), ['qualifying']);
});

test('a driving goal does not carry over', () => {
  assert.deepEqual(listSessionIds({ kind: 'driving' }, '11:01'), ['otherCar']);
});

test('a job whose due session was deleted is due before the next one', () => {
  assert.deepEqual(listSessionIds({ dueSessionId: 'deleted' }, '09:40'), ['qualifying']);
});

test('a job that stayed open through two sessions is due before the next one to start', () => {
  const item = { sessionId: 'practice', dueSessionId: 'practice', kind: 'repair' };
  const [entry] = scheduleActionItems([item], SESSIONS);

  const session = findCurrentDueSession(entry, SESSIONS, Date.parse('2027-05-15T11:01Z'));

  assert.equal(session.id, 'race');
});

/** Returns the due session's ID per goal. The goals are raised in practice, a minute apart. */
function listGoalSessionIds(goals) {
  const items = goals.map((values, index) => ({
    id: `goal${index}`,
    sessionId: 'practice',
    kind: 'driving',
    isDone: false,
    createdAt: `2027-05-15T09:4${index}:00.000Z`,
    ...values,
  }));
  return scheduleActionItems(items, SESSIONS).map(({ dueSession }) => dueSession?.id);
}

test('a fourth driving goal moves to the driver’s next run', () => {
  assert.deepEqual(listGoalSessionIds([{}, {}, {}, {}]), [
    'otherCar',
    'otherCar',
    'otherCar',
    'race',
  ]);
});

test('a done driving goal stays with its run', () => {
  const sessionIds = listGoalSessionIds([{}, {}, {}, { isDone: true }]);

  assert.deepEqual(sessionIds, ['otherCar', 'otherCar', 'race', 'otherCar']);
});

test('a deferred driving goal displaces none of a later run’s own', () => {
  const raceGoal = { dueSessionId: 'race' };

  const sessionIds = listGoalSessionIds([{}, {}, {}, {}, raceGoal, raceGoal, raceGoal]);

  assert.deepEqual(sessionIds.slice(3), [undefined, 'race', 'race', 'race']);
});
