import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getEventStatus, listEventDates, moveGridTime, toGridTime } from '@outlap/domain/schedule';

// Clocks in Berlin go from 02:00 to 03:00 on 28 March 2027, and back on 31 October.
const SPRING_EVENT = { startDate: '2027-03-27', endDate: '2027-03-28', timezone: 'Europe/Berlin' };

test('09:00 is an hour earlier in UTC after the clocks go forward', () => {
  const gridTimes = ['2027-03-27', '2027-03-28'].map((date) =>
    toGridTime(date, '09:00', 'Europe/Berlin'),
  );

  assert.deepEqual(gridTimes, ['2027-03-27T08:00:00.000Z', '2027-03-28T07:00:00.000Z']);
});

test('a time that the clocks skip is refused', () => {
  assert.throws(() => toGridTime('2027-03-28', '02:30', 'Europe/Berlin'), {
    code: 'nonexistent_time',
  });
});

test('a time that occurs twice means the first', () => {
  assert.equal(toGridTime('2027-10-31', '02:30', 'Europe/Berlin'), '2027-10-31T00:30:00.000Z');
});

test('a moved session keeps its wall-clock time across a clock change', () => {
  const nextWeekend = { ...SPRING_EVENT, startDate: '2027-04-03' };

  assert.equal(
    moveGridTime('2027-03-27T08:00:00.000Z', SPRING_EVENT, nextWeekend),
    '2027-04-03T07:00:00.000Z',
  );
});

test('a moved session keeps its wall-clock time in another timezone', () => {
  const tokyoEvent = { ...SPRING_EVENT, timezone: 'Asia/Tokyo' };

  assert.equal(
    moveGridTime('2027-03-27T08:00:00.000Z', SPRING_EVENT, tokyoEvent),
    '2027-03-27T00:00:00.000Z',
  );
});

test('a session outside the event’s dates adds its day at the track', () => {
  const dates = listEventDates(SPRING_EVENT, [{ gridTime: '2027-03-28T22:30:00.000Z' }]);

  assert.deepEqual(dates, ['2027-03-27', '2027-03-28', '2027-03-29']);
});

test('an event is live until midnight at the track', () => {
  const times = [
    '2027-03-26T22:59Z',
    '2027-03-26T23:00Z',
    '2027-03-28T21:59Z',
    '2027-03-28T22:00Z',
  ];

  const statuses = times.map((time) => getEventStatus(SPRING_EVENT, Date.parse(time)));

  assert.deepEqual(statuses, ['upcoming', 'live', 'live', 'past']);
});
