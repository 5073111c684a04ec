// Transitions from draft to scheduled: edits, the team's intents and the sponsor's decisions.
import { assertPermission } from '../access/index.js';
import { DomainError } from '../errors/index.js';
import { assertTierFeature } from '../tiers/index.js';
import { listContentChanges } from './content.js';
import {
  assertClearedToPublish,
  assertContentVersion,
  assertNothingLive,
  assertSponsorAvailable,
  listDeliveries,
} from './guards.js';
import { assertNoProblems } from './problems.js';
import { hasAccountChanged, hasTimePassed, isApproved, isSubmitted } from './status.js';

const REMINDER_LEAD_MS = 2 * 3_600_000;
const MIN_REMINDER_LEAD_MS = 5 * 60_000;

export const NO_APPROVAL = { approvedContentVersion: null, approvedAt: null };

/** Voids the approval, and any decision that a sponsor has made offline on the current version. */
export function raiseContentVersion(post) {
  return { ...NO_APPROVAL, contentVersion: post.contentVersion + 1 };
}

/** Two hours before the deadline, or halfway to a nearer one. */
function getReminderTime(scheduledAt, now) {
  const leadMs = Math.min(REMINDER_LEAD_MS, (Date.parse(scheduledAt) - Date.parse(now)) / 2);
  const hasReminder = scheduledAt !== null && leadMs >= MIN_REMINDER_LEAD_MS;
  return hasReminder ? new Date(Date.parse(scheduledAt) - leadMs).toISOString() : null;
}

export function enterAwaitingApproval(post, now) {
  const wasReminded = post.state === 'awaiting_approval' && post.isReminded;
  return {
    state: 'awaiting_approval',
    isReminded: wasReminded,
    remindAt: wasReminded ? null : getReminderTime(post.scheduledAt, now),
  };
}

/** A time that has already passed is dropped, so that stale content never goes out by itself. */
function enterScheduled(post, now) {
  return { state: 'scheduled', scheduledAt: hasTimePassed(post, now) ? null : post.scheduledAt };
}

export function enterDraft(draftReason) {
  return { state: 'draft', draftReason, isPublishNow: false };
}

function editContent(post, nextPost, context) {
  const changes = listContentChanges(post, nextPost);
  const values = {
    ...raiseContentVersion(post),
    isMediaReady: post.isMediaReady && changes.every((field) => field === 'caption'),
  };
  const events = post.submittedAt ? [{ type: 'edited', details: { changes } }] : [];
  if (isSubmitted(nextPost)) {
    assertNoProblems(nextPost, context);
  }
  if (nextPost.state === 'scheduled' && nextPost.needsApproval) {
    return {
      values: { ...values, ...enterAwaitingApproval(nextPost, context.now) },
      events: [...events, { type: 'approval_voided' }],
    };
  }
  return { values, events };
}

function editApprovalSetting(post, { needsApproval, sponsorMemberId }, context) {
  if (!post.submittedAt) {
    return {};
  }
  if (post.needsApproval) {
    assertPermission(context.member, 'team:manage');
  }
  return {
    values: { ...NO_APPROVAL, ...enterDraft(null) },
    events: [{ type: 'approver_changed', details: { needsApproval, sponsorMemberId } }],
  };
}

function editPost(post, command, context) {
  const nextPost = { ...post, ...command.values };
  if (post.state !== 'draft' && nextPost.scheduledAt !== post.scheduledAt) {
    throw new DomainError('post_state', `scheduledAt of a ${post.state} post needs a postIntent`, {
      state: post.state,
    });
  }
  const isSettingChanged =
    nextPost.needsApproval !== post.needsApproval ||
    nextPost.sponsorMemberId !== post.sponsorMemberId;
  const settingEdit = isSettingChanged ? editApprovalSetting(post, nextPost, context) : {};
  const contentEdit =
    listContentChanges(post, nextPost).length > 0
      ? editContent(post, { ...nextPost, ...settingEdit.values }, context)
      : {};

  return {
    values: { ...command.values, ...settingEdit.values, ...contentEdit.values },
    events: [...(settingEdit.events ?? []), ...(contentEdit.events ?? [])],
  };
}

/** Checks what every submission needs, and returns its values. A null time means "Publish now". */
function prepareSubmission(post, { contentVersion, scheduledAt, timezone }, context) {
  assertContentVersion(post, contentVersion);
  assertNoProblems(post, context);
  const isTimeUnchanged = isSubmitted(post) && scheduledAt === post.scheduledAt;
  if (scheduledAt !== null && !isTimeUnchanged) {
    assertTierFeature(context.tier, 'scheduledPublishing');
  }
  return {
    scheduledAt,
    timezone: timezone ?? post.timezone,
    isPublishNow: scheduledAt === null,
    isOverdue: false,
    submittedAt: context.now,
    submittedBy: context.member.id,
    draftReason: null,
    rejectComment: null,
    rejectAtSec: null,
  };
}

function schedulePost(post, command, context) {
  assertClearedToPublish(post, context);
  const submission = prepareSubmission(post, command, context);
  const values = { ...submission, ...enterScheduled(submission, context.now) };
  const isTimeMissed = values.scheduledAt !== command.scheduledAt;
  const details = { scheduledAt: command.scheduledAt };
  return { values, events: [{ type: isTimeMissed ? 'time_missed' : 'scheduled', details }] };
}

function requestApproval(post, command, context) {
  if (!post.needsApproval) {
    throw new DomainError('post_changed', `post ${post.id} does not need approval`);
  }
  if (isApproved(post)) {
    return schedulePost(post, command, context);
  }
  assertSponsorAvailable(post, context);
  const submission = prepareSubmission(post, command, context);
  const details = { scheduledAt: command.scheduledAt, sponsorMemberId: post.sponsorMemberId };
  const isTimeUnchanged = submission.scheduledAt === post.scheduledAt;
  const repeatedEvents = isTimeUnchanged ? [] : [{ type: 'rescheduled', details }];
  return {
    values: { ...submission, ...enterAwaitingApproval({ ...post, ...submission }, context.now) },
    events:
      post.state === 'awaiting_approval'
        ? repeatedEvents
        : [{ type: 'approval_requested', details }],
  };
}

function withdrawPost(post, _command, context) {
  assertNothingLive(post, context);
  const isDestinationStale =
    post.state === 'failed' && listDeliveries(post, context).some(hasAccountChanged);
  // Without isMediaReady, the next submission records the accounts that are linked then.
  const resetValues = isDestinationStale && { ...raiseContentVersion(post), isMediaReady: false };
  return { values: { ...enterDraft(null), ...resetValues }, events: [{ type: 'withdrawn' }] };
}

function assertReviewable(post, { contentVersion }, { member }) {
  assertPermission(member, 'post:review');
  // One code for both cases, so that a sponsor learns nothing about a post outside their view.
  if (post.state !== 'awaiting_approval' || post.sponsorMemberId !== member.id) {
    throw new DomainError('review_closed', `post ${post.id} does not await member ${member.id}`);
  }
  if (contentVersion !== post.contentVersion || !post.isMediaReady) {
    throw new DomainError('review_stale', `contentVersion ${contentVersion} is not under review`);
  }
}

function approvePost(post, command, context) {
  assertReviewable(post, command, context);
  const { now } = context;
  return {
    values: {
      ...enterScheduled(post, now),
      approvedContentVersion: post.contentVersion,
      approvedAt: now,
    },
    events: [{ type: 'approved', details: { isLate: hasTimePassed(post, now) } }],
  };
}

function rejectPost(post, command, context) {
  assertReviewable(post, command, context);
  const { comment, atSec } = command;
  return {
    values: { ...enterDraft('rejected'), rejectComment: comment, rejectAtSec: atSec },
    events: [{ type: 'rejected', details: { comment, atSec } }],
  };
}

const EDITABLE_STATES = ['draft', 'awaiting_approval', 'scheduled'];

export const APPROVAL_TRANSITIONS = {
  edit: { from: EDITABLE_STATES, run: editPost },
  requestApproval: { from: EDITABLE_STATES, run: requestApproval },
  schedule: { from: EDITABLE_STATES, run: schedulePost },
  withdraw: { from: ['awaiting_approval', 'scheduled', 'failed'], run: withdrawPost },
  approve: { run: approvePost },
  reject: { run: rejectPost },
};
