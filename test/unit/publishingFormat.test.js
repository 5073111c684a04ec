import { createDeliveryReport, renderDeliveryReport } from '../../src/services/deliveryReport';
import { describeContentChanges } from '../../src/utils/postFormat';
import { listQueueRows } from '../../src/utils/postSections';
import { findTimingProblem, getScheduledAt } from '../../src/utils/postTiming';

const NOW_MS = Date.parse('2027-03-20T12:00:00Z');
const TIMING = { isScheduled: true, date: '2027-05-16', time: '19:00', timezone: 'Europe/Berlin' };
const SPONSOR = { id: 'sponsor', displayName: 'Sofia Petrov' };
const POST = {
  id: 'post',
  title: 'Pit stop',
  caption: 'Four tires',
  media: { kind: 'video', durationSec: 22 },
  networks: ['tiktok'],
  networkOptions: {},
  timezone: 'Europe/Berlin',
  sponsorMemberId: 'sponsor',
  approvedAt: '2027-05-01T10:00:00.000Z',
  publishedAt: '2027-05-31T21:30:00.000Z',
};

function createMayReport(post) {
  const delivery = {
    postId: post.id,
    network: 'tiktok',
    state: 'published',
    publishedAt: post.publishedAt,
  };
  const range = { startDate: '2027-05-01', endDate: '2027-05-31', timezone: 'Europe/Berlin' };
  return createDeliveryReport({
    posts: [post],
    deliveries: [delivery],
    sponsor: SPONSOR,
    ...range,
  });
}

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

test('the queue groups a post under the day of its own timezone', () => {
  const post = {
    ...POST,
    state: 'scheduled',
    publishedAt: null,
    scheduledAt: '2027-03-20T23:30:00.000Z',
  };

  expect(listQueueRows([post], { attentionIds: [], nowMs: NOW_MS })[0].label).toBe('Tomorrow');
});

test('a report includes the last evening of its range', () => {
  expect(createMayReport(POST).deliveryCount).toBe(1);
});

test('a report ends at midnight in its timezone', () => {
  expect(createMayReport({ ...POST, publishedAt: '2027-05-31T22:00:00.000Z' }).entries).toEqual([]);
});

test('a report leaves out the posts of other sponsors', () => {
  expect(createMayReport({ ...POST, sponsorMemberId: 'other' }).entries).toEqual([]);
});

test('a caption stays text in the report', () => {
  const report = createMayReport({ ...POST, caption: '<img src=x>' });

  expect(String(renderDeliveryReport(report, { teamName: 'Apex' }))).toContain('&lt;img src=x&gt;');
});
