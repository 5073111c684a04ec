import { NETWORK_LABELS } from '@outlap/domain/networks';
import { describeDeliveryError } from '@outlap/domain/posts';
import { formatDuration } from './format';
import { formatContentFields, formatNetworkList, formatPostTime } from './postFormat';

export function formatComment({ comment, atSec }) {
  return `${atSec === null ? '' : `At ${formatDuration(atSec)}: `}“${comment}”`;
}

const createText = (icon, tone, title, note) => ({ icon, tone, title, note });

// By event type. Each function receives the event's details, with `sponsorName`, `networkName` and
// `timeText` resolved.
const EVENT_FORMATTERS = {
  created: () => createText('document-outline', 'neutral', 'Draft created'),
  edited: ({ changes }) =>
    createText('create-outline', 'neutral', `Changed the ${formatContentFields(changes)}`),
  approver_changed: ({ needsApproval, sponsorName }) =>
    createText(
      'person-outline',
      'warning',
      needsApproval ? `Approver set to ${sponsorName}` : 'Approval step removed',
    ),
  account_changed: ({ networkName, displayName, isApprovalVoided }) =>
    createText(
      'swap-horizontal',
      'warning',
      `${networkName} account changed to ${displayName}`,
      isApprovalVoided && 'Needs approval again',
    ),
  approval_requested: ({ sponsorName }) =>
    createText('paper-plane-outline', 'primary', `Sent to ${sponsorName}`),
  approval_voided: () => createText('refresh', 'warning', 'Needs approval again'),
  rescheduled: ({ timeText }) =>
    createText(
      'calendar-outline',
      'primary',
      timeText ? `Moved to ${timeText}` : 'Set to publish on approval',
    ),
  reminded: () => createText('notifications-outline', 'neutral', 'Sponsor reminded'),
  overdue: () => createText('alarm-outline', 'danger', 'Time passed without approval'),
  approved: ({ isLate }) =>
    createText('checkmark', 'success', isLate ? 'Approved after its time' : 'Approved'),
  rejected: (details) => createText('arrow-undo', 'danger', 'Rejected', formatComment(details)),
  scheduled: ({ timeText }) =>
    createText(
      'calendar-outline',
      'primary',
      timeText ? `Scheduled for ${timeText}` : 'Set to publish now',
    ),
  time_missed: () => createText('alarm-outline', 'warning', 'Reached the server after its time'),
  withdrawn: () => createText('arrow-undo', 'neutral', 'Withdrawn'),
  sponsor_left: () => createText('person-remove-outline', 'danger', 'Sponsor left the team'),
  media_failed: () => createText('alert', 'danger', 'Media couldn’t be prepared'),
  publishing: () => createText('paper-plane-outline', 'primary', 'Started publishing'),
  stopped: () => createText('stop', 'warning', 'Stopped publishing'),
  delivery_published: ({ networkName }) =>
    createText('checkmark', 'success', `Live on ${networkName}`),
  delivery_inbox: ({ networkName }) =>
    createText('checkmark', 'primary', `Sent to the ${networkName} inbox`),
  delivery_failed: (details) =>
    createText(
      'alert',
      details.errorCode === 'stopped' ? 'warning' : 'danger',
      `Didn’t go out on ${details.networkName}`,
      describeDeliveryError(details),
    ),
  delivery_unconfirmed: ({ networkName }) =>
    createText('help', 'warning', `Unconfirmed on ${networkName}`),
  confirmed_live: ({ networkName }) =>
    createText('checkmark', 'success', `Found live on ${networkName}`),
  confirmed_missing: ({ networkName }) =>
    createText('close', 'neutral', `Not found on ${networkName}`),
  retried: ({ networks }) =>
    createText('refresh', 'primary', `Retried ${formatNetworkList(networks)}`),
  skipped: ({ networks }) =>
    createText('remove', 'neutral', `Skipped ${formatNetworkList(networks)}`),
};

/** Returns a post's history, latest first, as `{ id, icon, tone, title, note, memberId, at }`. */
export function listHistoryEntries(post, events, getName) {
  const creation = { id: post.id, type: 'created', memberId: post.createdBy, at: post.createdAt };
  const latestFirst = [...events].sort((a, b) => b.sequence - a.sequence);

  // The deliveries' own events already say how the post ended.
  return [...latestFirst, creation]
    .filter(({ type }) => type in EVENT_FORMATTERS)
    .map(({ id, type, details = {}, memberId, at }) => {
      const text = EVENT_FORMATTERS[type]({
        ...details,
        sponsorName: details.sponsorMemberId ? getName(details.sponsorMemberId) : 'nobody yet',
        networkName: NETWORK_LABELS[details.network],
        timeText: details.scheduledAt && formatPostTime(details.scheduledAt, post.timezone),
      });
      return { id, ...text, memberId, at };
    });
}
