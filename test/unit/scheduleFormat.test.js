import { formatCountdown } from '../../src/utils/scheduleFormat';

const TIMEZONE = 'Asia/Kuala_Lumpur';
const SLOT = { gridTime: '2027-02-06T09:00:00+08:00' };

test('a countdown below 48 hours shows hours and minutes', () => {
  const nowMs = Date.parse('2027-02-04T09:01:00+08:00');

  expect(formatCountdown(SLOT, TIMEZONE, nowMs)).toBe('47 h 59 min');
});

test('a longer countdown counts calendar days at the track', () => {
  const nowMs = Date.parse('2027-01-10T14:11:00+08:00');

  expect(formatCountdown(SLOT, TIMEZONE, nowMs)).toBe('27 days');
});
