// The emails of publishing, in the user's words. Each has a `recipient`, sponsor or author, and
// `compose({ post, event, deliveries, teamName, sponsorName })`, which returns its subject and
// paragraphs. `isCurrent(post, event)` drops an email that does not apply at send time.
import { NETWORK_LABELS } from '@outlap/domain/networks';
import { describeDeliveryError, isMissingTime } from '@outlap/domain/posts';
import moment from 'moment-timezone';

const listFormat = new Intl.ListFormat('en');

const formatTime = ({ scheduledAt, timezone }) =>
  `${moment.tz(scheduledAt, timezone).format('ddd D MMM, HH:mm')} (${timezone.replaceAll('_', ' ')})`;

function formatPlaybackTime(timeSec) {
  return `${Math.floor(timeSec / 60)}:${String(Math.floor(timeSec % 60)).padStart(2, '0')}`;
}

function describePlan(post) {
  const networks = listFormat.format(post.networks.map((network) => NETWORK_LABELS[network]));
  if (post.scheduledAt) {
    return `It is planned for ${networks} on ${formatTime(post)}.`;
  }
  return post.isPublishNow
    ? `It goes out on ${networks} as soon as you approve it.`
    : `It is planned for ${networks}. The team will pick the time.`;
}

function describeNextStep(post) {
  if (isMissingTime(post)) {
    return 'Its time had already passed, so it has not gone out. Pick a new time, or publish it now.';
  }
  return post.scheduledAt ? `It is scheduled for ${formatTime(post)}.` : 'It is going out now.';
}

function describeFailures(deliveries) {
  return deliveries
    .filter(({ state }) => ['failed', 'unconfirmed'].includes(state))
    .map((delivery) => `${NETWORK_LABELS[delivery.network]}: ${describeDeliveryError(delivery)}`);
}

export const EMAILS = {
  approvalRequest: {
    recipient: 'sponsor',
    compose: ({ post, teamName }) => ({
      subject: `${teamName} asks you to approve “${post.title}”`,
      paragraphs: [
        `${teamName} has a post for you to review: “${post.title}”.`,
        post.caption,
        describePlan(post),
        'Nothing is published until you approve it.',
      ],
    }),
  },
  reminder: {
    recipient: 'sponsor',
    compose: ({ post, teamName }) => ({
      subject: `Reminder: “${post.title}” is waiting for you`,
      paragraphs: [`${teamName} still needs your decision on “${post.title}”.`, describePlan(post)],
    }),
  },
  overdueForSponsor: {
    recipient: 'sponsor',
    isCurrent: (post) => post.isOverdue,
    compose: ({ post, teamName }) => ({
      subject: `Overdue: “${post.title}” is still waiting for you`,
      paragraphs: [
        `“${post.title}” was due on ${formatTime(post)} and has not been published.`,
        `You can still approve it. ${teamName} will then pick a new time.`,
      ],
    }),
  },
  overdueForAuthor: {
    recipient: 'author',
    isCurrent: (post) => post.isOverdue,
    compose: ({ post, sponsorName }) => ({
      subject: `Overdue: “${post.title}” was not approved in time`,
      paragraphs: [
        `“${post.title}” was due on ${formatTime(post)}, but ${sponsorName} has not approved it, so it has not gone out.`,
        'You can give it a new time, keep waiting, or withdraw it.',
      ],
    }),
  },
  approved: {
    recipient: 'author',
    isCurrent: (post) => post.approvedAt !== null && post.state !== 'draft',
    compose: ({ post, sponsorName }) => ({
      subject: `${sponsorName} approved “${post.title}”`,
      paragraphs: [`${sponsorName} approved “${post.title}”.`, describeNextStep(post)],
    }),
  },
  rejected: {
    recipient: 'author',
    compose: ({ post, event: { details }, sponsorName }) => ({
      subject: `${sponsorName} asked for changes to “${post.title}”`,
      paragraphs: [
        `${sponsorName} rejected “${post.title}”, so it is a draft again.`,
        `${details.atSec === null ? '' : `At ${formatPlaybackTime(details.atSec)}: `}“${details.comment}”`,
      ],
    }),
  },
  timeMissed: {
    recipient: 'author',
    isCurrent: isMissingTime,
    compose: ({ post }) => ({
      subject: `“${post.title}” needs a new time`,
      paragraphs: [`“${post.title}” reached the server too late.`, describeNextStep(post)],
    }),
  },
  sponsorLeft: {
    recipient: 'author',
    compose: ({ post, teamName }) => ({
      subject: `“${post.title}” needs another approver`,
      paragraphs: [
        `The sponsor of “${post.title}” is no longer a sponsor of ${teamName}, so the post is a draft again.`,
        'An owner or admin can choose another sponsor or remove the approval step.',
      ],
    }),
  },
  accountChanged: {
    recipient: 'author',
    isCurrent: (post, { details }) =>
      details.isApprovalVoided && post.state === 'awaiting_approval',
    compose: ({ post, event: { details }, sponsorName }) => ({
      subject: `“${post.title}” needs approval again`,
      paragraphs: [
        `The team’s ${NETWORK_LABELS[details.network]} account is now ${details.displayName}. ${sponsorName} approved “${post.title}” for another account, so it is with them again.`,
        'It goes out only once they approve it.',
      ],
    }),
  },
  mediaFailed: {
    recipient: 'author',
    compose: ({ post }) => ({
      subject: `“${post.title}” couldn’t be prepared`,
      paragraphs: [
        `The files of “${post.title}” couldn’t be made for its networks, so it is a draft again.`,
        'Submit it again, or choose other media.',
      ],
    }),
  },
  failed: {
    recipient: 'author',
    isCurrent: (post) => post.state === 'failed' && !post.isStopped,
    compose: ({ post, deliveries }) => ({
      subject: `“${post.title}” didn’t reach every network`,
      paragraphs: [
        ...describeFailures(deliveries),
        'A retry sends it only to the networks that failed.',
      ],
    }),
  },
};

export const EMAILS_BY_EVENT_TYPE = {
  reminded: ['reminder'],
  overdue: ['overdueForSponsor', 'overdueForAuthor'],
  approved: ['approved'],
  rejected: ['rejected'],
  time_missed: ['timeMissed'],
  sponsor_left: ['sponsorLeft'],
  account_changed: ['accountChanged'],
  media_failed: ['mediaFailed'],
  failed: ['failed'],
};
