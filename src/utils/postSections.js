import moment from 'moment-timezone';
import { formatDay } from './format';

const getPostTime = (post) => post.publishedAt ?? post.scheduledAt ?? post.submittedAt;
const compareTimes = (a, b) => getPostTime(a).localeCompare(getPostTime(b));
const compareEdits = (a, b) => b.updatedAt.localeCompare(a.updatedAt);

function getDayLabel(post, nowMs) {
  const [day, today] = [getPostTime(post), nowMs].map((time) =>
    moment.utc(moment.tz(time, post.timezone).format('YYYY-MM-DD')),
  );
  const relativeLabel = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' }[day.diff(today, 'days')];
  const year = day.isSame(today, 'year') ? '' : ` ${day.year()}`;
  return relativeLabel ?? `${formatDay(getPostTime(post), post.timezone)}${year}`;
}

function groupPosts(posts, icon, getLabel) {
  const postsByLabel = new Map();
  for (const post of posts) {
    const label = getLabel(post);
    if (!postsByLabel.has(label)) {
      postsByLabel.set(label, []);
    }
    postsByLabel.get(label).push(post);
  }
  return [...postsByLabel].flatMap(([label, group]) => [
    { id: label, type: 'heading', label, icon },
    ...group.map((post) => ({ id: post.id, type: 'post', post })),
  ]);
}

/**
 * Returns the rows of the publish queue: what needs attention, what is coming by day, the drafts,
 * and what has gone out by day, latest first. A row is a `heading` or a `post`.
 */
export function listQueueRows(posts, { attentionIds, nowMs }) {
  const attentionIdSet = new Set(attentionIds);
  const listPosts = (...states) =>
    posts.filter((post) => !attentionIdSet.has(post.id) && states.includes(post.state));
  const urgentPosts = posts.filter((post) => attentionIdSet.has(post.id)).sort(compareEdits);
  const upcomingPosts = listPosts('awaiting_approval', 'scheduled', 'publishing').sort(
    compareTimes,
  );
  const publishedPosts = listPosts('published').sort(compareTimes).reverse();

  return [
    ...groupPosts(urgentPosts, 'alert-circle-outline', () => 'Needs attention'),
    ...groupPosts(upcomingPosts, 'calendar-outline', (post) =>
      post.scheduledAt ? getDayLabel(post, nowMs) : 'Next up',
    ),
    ...groupPosts(listPosts('draft').sort(compareEdits), 'create-outline', () => 'Drafts'),
    ...groupPosts(
      publishedPosts,
      'checkmark-done-outline',
      (post) => `Published · ${getDayLabel(post, nowMs)}`,
    ),
  ];
}
