import { formatTimecode, parseTimecode } from '../../src/utils/timecode';

test.each([
  ['1:32.4', 92_400],
  ['1:32,4', 92_400],
  [' 92.418 ', 92_418],
  ['75:00', 4_500_000],
  ['1:02:05', 3_725_000],
  ['0', 0],
])('the timecode "%s" is %d ms', (text, expectedMs) => {
  expect(parseTimecode(text)).toBe(expectedMs);
});

test.each(['', 'soon', '-5', '1:75', '1:60:00', '1.32.4', '1:'])(
  '"%s" is not a timecode',
  (text) => {
    expect(parseTimecode(text)).toBeNull();
  },
);

test.each([
  [92_418, '1:32.4'],
  [59_960, '1:00.0'],
  [3_725_000, '1:02:05.0'],
])('%d ms formats as %s', (timeMs, expectedText) => {
  expect(formatTimecode(timeMs)).toBe(expectedText);
});
