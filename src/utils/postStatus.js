import { isMissingTime, isOverdue } from '@outlap/domain/posts';
import { DELIVERY_STATES } from '../config/deliveryStates';
import { WAITING_FOR_CONNECTION } from '../config/labels';
import { formatTimeSpan } from './format';

const STATE_BADGES = {
  draft: { label: 'Draft', icon: 'create-outline', tone: 'neutral' },
  awaiting_approval: { label: 'With sponsor', icon: 'time-outline', tone: 'warning' },
  scheduled: { label: 'Scheduled', icon: 'calendar-outline', tone: 'primary' },
  publishing: { label: 'Publishing', icon: 'paper-plane-outline', tone: 'primary' },
  published: { label: 'Published', icon: 'checkmark', tone: 'success' },
  failed: { label: 'Failed', icon: 'alert-circle', tone: 'danger' },
};
const DRAFT_REASON_LABELS = { rejected: 'Rejected', media_failed: 'Not prepared' };
const STOPPED_LABELS = { publishing: 'Stopping', failed: 'Stopped' };
const OVERDUE_BADGE = { label: 'Overdue', icon: 'alert-circle', tone: 'danger' };

export const isPostOverdue = (post, nowMs) =>
  post.isOverdue || isOverdue(post, new Date(nowMs).toISOString());

/** Returns Badge props. */
export function describePostStatus(
  post,
  { deliveries, nowMs, hasSponsorLeft, isWaitingForConnection },
) {
  if (isWaitingForConnection) {
    const label = post.state === 'draft' ? 'Draft on this phone' : WAITING_FOR_CONNECTION;
    return { label, icon: 'cloud-offline-outline', tone: 'neutral' };
  }
  if (hasSponsorLeft) {
    return { label: 'Sponsor left', icon: 'alert-circle', tone: 'danger' };
  }
  if (isPostOverdue(post, nowMs)) {
    return OVERDUE_BADGE;
  }
  if (isMissingTime(post)) {
    return { label: 'Needs a time', icon: 'alarm-outline', tone: 'warning' };
  }
  if (post.state === 'draft' && DRAFT_REASON_LABELS[post.draftReason]) {
    return { label: DRAFT_REASON_LABELS[post.draftReason], icon: 'arrow-undo', tone: 'danger' };
  }
  if (post.state === 'failed' && deliveries.some(({ state }) => state === 'unconfirmed')) {
    return DELIVERY_STATES.unconfirmed;
  }
  if (post.isStopped && STOPPED_LABELS[post.state]) {
    return { label: STOPPED_LABELS[post.state], icon: 'stop-circle-outline', tone: 'warning' };
  }
  if (post.state === 'scheduled' && post.isPublishNow) {
    return STATE_BADGES.publishing;
  }
  return STATE_BADGES[post.state];
}

/** Returns Badge props for the sponsor's deadline. */
export function describeDeadline(post, nowMs) {
  if (isPostOverdue(post, nowMs)) {
    return OVERDUE_BADGE;
  }
  const timeSpan = post.scheduledAt && formatTimeSpan(Date.parse(post.scheduledAt) - nowMs);
  const label = timeSpan ? `Due in ${timeSpan.replace(/ h .*/, ' h')}` : 'Waiting';
  return { label, icon: 'time-outline', tone: 'warning' };
}
