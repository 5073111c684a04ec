import { describeProcessingProgress, formatCutDuration } from '../../src/utils/mediaFormat';

test('the cut duration is the difference of the two displayed lengths', () => {
  expect(formatCutDuration(24_000, 16_500)).toBe('0:07');
});

test.each([
  [null, 'Reading the file'],
  [{ fraction: 0.426, partCount: 1, remainingSec: 11.2 }, '42% done · 12 s left'],
  [{ fraction: 1, completedPartCount: 2, partCount: 2, remainingSec: 0 }, 'Finishing'],
])('the progress %j reads "%s"', (progress, expectedText) => {
  expect(describeProcessingProgress(progress)).toBe(expectedText);
});
