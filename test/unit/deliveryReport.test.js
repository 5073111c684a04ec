import { createDeliveryReport } from '../../src/services/deliveryReport';
import { renderDeliveryReport } from '../../src/services/deliveryReportPage';

const SPONSOR = { id: 'sponsor', displayName: 'Sofia Petrov' };
const POST = {
  id: 'post',
  title: 'Pit stop',
  caption: 'Four tires',
  media: { kind: 'video', durationSec: 22 },
  networks: ['tiktok'],
  networkOptions: {},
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
