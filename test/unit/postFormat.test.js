import { describeContentChanges } from '../../src/utils/postFormat';
import { listQueueRows } from '../../src/utils/postSections';
import { findTimingProblem, getScheduledAt } from '../../src/utils/postTiming';

const NOW_MS = Date.parse('2027-03-20T12:00:00Z');
const TIMING = { isScheduled: true, date: '2027-05-16', time: '19:00', timezone: 'Europe/Berlin' };
const POST = {
  id: 'post',
  caption: 'Four tires',
  networks: ['tiktok'],
  networkOptions: {},
  timezone: 'Europe/Berlin',
};

test('a time is read in the chosen timezone', () => {
  expect(getScheduledAt(TIMING)).toBe('2027-05-16T17:00:00.000Z');
});

test('a time in the past is refused', () => {
  expect(findTimingProblem({ ...TIMING, date: '2027-03-19' }, NOW_MS)).toBe(
    'Pick a time in the future.',
  );
});

test('a time that daylight saving skips is refused', () => {
  expect(findTimingProblem({ ...TIMING, date: '2027-03-28', time: '02:30' }, NOW_MS)).toMatch(
    /clocks go forward/,
  );
});

test('changes between versions are named by network', () => {
  const editedPost = {
    ...POST,
    caption: 'Two tires',
    networkOptions: { tiktok: { framing: 'portrait' } },
  };

  expect(describeContentChanges(POST, editedPost)).toBe('caption and TikTok framing');
});

test('a review that release 1.0.0 stored without accounts reports no account change', () => {
  const destinations = { tiktok: { remoteId: '1', displayName: 'Apex 27' } };

  expect(describeContentChanges(POST, { ...POST, destinations })).toBe('');
});

test('the queue groups a post under the day of its own timezone', () => {
  const post = {
    ...POST,
    state: 'scheduled',
    scheduledAt: '2027-03-20T23:30:00.000Z',
  };

  expect(listQueueRows([post], { attentionIds: [], nowMs: NOW_MS })[0].label).toBe('Tomorrow');
});
