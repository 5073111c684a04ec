import moment from 'moment-timezone';

/**
 * Returns the posts that `sponsor` approved, each with the deliveries that went live from
 * `startDate` through `endDate` in `timezone`, oldest first.
 */
export function createDeliveryReport({ posts, deliveries, sponsor, startDate, endDate, timezone }) {
  const startTime = moment.tz(startDate, timezone).toISOString();
  const endTime = moment.tz(endDate, timezone).add(1, 'day').toISOString();
  const deliveriesByKey = new Map(
    deliveries
      .filter(
        ({ state, publishedAt }) =>
          state === 'published' && publishedAt >= startTime && publishedAt < endTime,
      )
      .map((delivery) => [`${delivery.postId}/${delivery.network}`, delivery]),
  );
  const entries = posts
    .filter((post) => post.sponsorMemberId === sponsor.id && post.approvedAt && post.publishedAt)
    .sort((a, b) => a.publishedAt.localeCompare(b.publishedAt))
    .map((post) => ({
      post,
      deliveries: post.networks.flatMap(
        (network) => deliveriesByKey.get(`${post.id}/${network}`) ?? [],
      ),
    }))
    .filter((entry) => entry.deliveries.length > 0);
  const deliveryCount = entries.flatMap((entry) => entry.deliveries).length;
  return { sponsor, startDate, endDate, timezone, entries, deliveryCount };
}
