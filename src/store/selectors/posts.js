import {
  isActiveSponsor,
  isAwaitingReviewBy,
  isMissingTime,
  isSubmitted,
} from '@outlap/domain/posts';
import { selectRecord, selectRecordsWhere, selectSignedInMember } from './records';
import { selectIsOnline, selectQueue } from './sync';

const POST_OP_ENTITIES = ['post', 'postIntent', 'postReview'];

function selectPostOps(state, status, postId) {
  return selectQueue(state).filter(
    (op) =>
      op.status === status &&
      POST_OP_ENTITIES.includes(op.entity) &&
      (postId === undefined || (op.payload.postId ?? op.entityId) === postId),
  );
}

/** Without `postId`, those of every post. */
export const selectRefusedPostOps = (state, postId) => selectPostOps(state, 'rejected', postId);

export function selectIsPostWaitingForConnection(state, postId) {
  return !selectIsOnline(state) && selectPostOps(state, 'pending', postId).length > 0;
}

/** It reads the member record, so it is true before the server has returned the post to draft. */
export function selectHasSponsorLeft(state, post) {
  const isWaitingOnSponsor = post.needsApproval && post.sponsorMemberId !== null;
  return (
    isWaitingOnSponsor &&
    (post.state === 'draft' || isSubmitted(post)) &&
    !isActiveSponsor(selectRecord(state, 'member', post.sponsorMemberId))
  );
}

/** The post goes no further until someone in the crew acts. */
export function selectNeedsAttention(state, post) {
  return (
    post.state === 'failed' ||
    post.isOverdue ||
    isMissingTime(post) ||
    (post.state === 'draft' && post.draftReason !== null) ||
    selectHasSponsorLeft(state, post)
  );
}

/** Returns the posts that wait for the signed-in sponsor. */
export function selectPostsToReview(state) {
  const member = selectSignedInMember(state);
  // A review is acknowledged one request before its post leaves the sponsor's view.
  const isDecided = (post) =>
    selectRecordsWhere(state, 'postReview', 'postId', post.id).some(
      (review) =>
        review.contentVersion === post.contentVersion && review.decidedAt > post.submittedAt,
    );
  return selectRecordsWhere(state, 'post', 'state', 'awaiting_approval').filter(
    (post) => isAwaitingReviewBy(post, member) && !isDecided(post),
  );
}
