// Facts derived from a post. Times are ISO strings in UTC, which compare in time order.

/** The post is with its sponsor or waits for its time. It can still be edited and withdrawn. */
export const isSubmitted = (post) => ['awaiting_approval', 'scheduled'].includes(post.state);

export const isEditable = (post) => post.state === 'draft' || isSubmitted(post);

export const isApproved = (post) => post.approvedContentVersion === post.contentVersion;

export const isActiveSponsor = (member) => Boolean(member?.isActive) && member.role === 'sponsor';

/** The approval gate. `sponsor` is the member record that `post.sponsorMemberId` names. */
export function isClearedToPublish(post, sponsor) {
  return !post.needsApproval || (isApproved(post) && isActiveSponsor(sponsor));
}

export function hasTimePassed(post, now) {
  return post.scheduledAt !== null && post.scheduledAt <= now;
}

export function isOverdue(post, now) {
  return post.state === 'awaiting_approval' && hasTimePassed(post, now);
}

/** The post is cleared, but its time passed first. It goes out only after the team picks another. */
export function isMissingTime(post) {
  return post.state === 'scheduled' && !post.isPublishNow && post.scheduledAt === null;
}

export function isDue(post, now) {
  return post.state === 'scheduled' && (post.isPublishNow || hasTimePassed(post, now));
}

/** Returns when the server must next look at `post`, or null while it waits for a person or a job. */
export function getNextCheckTime(post) {
  if (!post.isMediaReady) {
    return null;
  }
  if (post.state === 'scheduled') {
    return post.isPublishNow ? post.submittedAt : post.scheduledAt;
  }
  if (post.state === 'awaiting_approval' && !post.isOverdue) {
    return post.remindAt ?? post.scheduledAt;
  }
  return null;
}

/** `inbox` is a TikTok draft, which the team posts from the TikTok app. */
export const isDelivered = (delivery) => ['published', 'inbox'].includes(delivery.state);

export const mayBeLive = (delivery) => isDelivered(delivery) || delivery.state === 'unconfirmed';

/** The sponsor approved the delivery for another account than the one that is linked. */
export const hasAccountChanged = (delivery) => delivery.errorCode === 'account_changed';
