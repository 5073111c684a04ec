import { NETWORK_LABELS } from '@outlap/domain/networks';
import { describeDeliveryError } from '@outlap/domain/posts';
import { formatDuration } from './format';
import { formatContentFields, formatNetworkList, formatPostTime } from './postFormat';

export function formatComment({ comment, atSec }) {
  return `${atSec === null ? '' : `At ${formatDuration(atSec)}: `}“${comment}”`;
}

const getNetworkName = ({ network }) => NETWORK_LABELS[network];

// By event type: [icon, tone, title, note?]. Each function receives the event's details, with
// `sponsorName` and `timeText` resolved.
const EVENT_TEXTS = {
  created: ['create-outline', 'neutral', () => 'Draft created'],
  edited: ['pencil', 'neutral', (d) => `Changed the ${formatContentFields(d.changes)}`],
  approver_changed: [
    'person-outline',
    'warning',
    (d) => (d.needsApproval ? `Approver set to ${d.sponsorName}` : 'Approval step removed'),
  ],
  approval_requested: ['paper-plane-outline', 'primary', (d) => `Sent to ${d.sponsorName}`],
  approval_voided: ['refresh', 'warning', () => 'Needs approval again'],
  rescheduled: ['calendar-outline', 'primary', (d) => `Moved to ${d.timeText ?? 'on approval'}`],
  reminded: ['notifications-outline', 'neutral', () => 'Sponsor reminded'],
  overdue: ['alarm-outline', 'danger', () => 'Time passed without approval'],
  approved: ['checkmark', 'success', (d) => (d.isLate ? 'Approved after its time' : 'Approved')],
  rejected: ['arrow-undo', 'danger', () => 'Rejected', formatComment],
  scheduled: [
    'calendar-outline',
    'primary',
    (d) => (d.timeText ? `Scheduled for ${d.timeText}` : 'Set to publish now'),
  ],
  time_missed: ['alarm-outline', 'warning', () => 'Reached the server after its time'],
  withdrawn: ['arrow-undo', 'neutral', () => 'Withdrawn'],
  sponsor_left: ['person-remove-outline', 'danger', () => 'Sponsor left the team'],
  media_failed: ['alert', 'danger', () => 'Media couldn’t be prepared'],
  publishing: ['paper-plane-outline', 'primary', () => 'Started publishing'],
  delivery_published: ['checkmark', 'success', (d) => `Live on ${getNetworkName(d)}`],
  delivery_inbox: ['checkmark', 'primary', (d) => `Sent to the ${getNetworkName(d)} inbox`],
  delivery_failed: [
    'alert',
    'danger',
    (d) => `Failed on ${getNetworkName(d)}`,
    describeDeliveryError,
  ],
  delivery_unconfirmed: ['help', 'warning', (d) => `Unconfirmed on ${getNetworkName(d)}`],
  confirmed_live: ['checkmark', 'success', (d) => `Found live on ${getNetworkName(d)}`],
  confirmed_missing: ['close', 'neutral', (d) => `Not found on ${getNetworkName(d)}`],
  retried: ['refresh', 'primary', (d) => `Retried ${formatNetworkList(d.networks)}`],
  skipped: ['remove', 'neutral', (d) => `Skipped ${formatNetworkList(d.networks)}`],
};

/** Returns a post's history, latest first, as `{ id, icon, tone, title, note, memberId, at }`. */
export function listHistoryEntries(post, events, getName) {
  const creation = { id: post.id, type: 'created', memberId: post.createdBy, at: post.createdAt };
  const latestFirst = [...events].sort((a, b) => b.sequence - a.sequence);

  // The deliveries' own events already say how the post ended.
  return [...latestFirst, creation]
    .filter(({ type }) => type in EVENT_TEXTS)
    .map(({ id, type, details = {}, memberId, at }) => {
      const [icon, tone, getTitle, getNote] = EVENT_TEXTS[type];
      const facts = {
        ...details,
        sponsorName: details.sponsorMemberId ? getName(details.sponsorMemberId) : 'nobody yet',
        timeText: details.scheduledAt && formatPostTime(details.scheduledAt, post.timezone),
      };
      return { id, icon, tone, title: getTitle(facts), note: getNote?.(facts), memberId, at };
    });
}
