import { formatBytes, formatDuration, formatLapTime, formatSigned } from '../../src/utils/format';

test.each([
  [1500, '1.5 kB'],
  [999_990, '1 MB'],
  [999_990_000, '1 GB'],
  [50e9, '50 GB'],
])('%d bytes are %s', (byteCount, expectedText) => {
  expect(formatBytes(byteCount)).toBe(expectedText);
});

test('a lap time that rounds up carries into the minutes', () => {
  expect(formatLapTime(119_999.6)).toBe('2:00.000');
});

test('a duration that rounds up carries into the hours', () => {
  expect(formatDuration(3599.6)).toBe('1:00:00');
});

test('a delta that rounds to zero has no direction', () => {
  expect(formatSigned(-0.004, 2)).toBe('±0.00');
});
