// Everything that a sponsor receives of the publishing records. A field that is not named here
// never reaches their phone.
import { CONTENT_FIELDS } from './content.js';

const PUBLIC_POST_FIELDS = [
  'id',
  'version',
  'contentVersion',
  'title',
  'media',
  'destinations',
  'publishedAt',
  ...CONTENT_FIELDS,
];
const REVIEW_POST_FIELDS = [
  'state',
  'needsApproval',
  'sponsorMemberId',
  'scheduledAt',
  'timezone',
  'isPublishNow',
  'isOverdue',
  'isMediaReady',
  'submittedAt',
  'eventCount',
];

const pickFields = (record, fields) =>
  Object.fromEntries(fields.map((field) => [field, record[field]]));

/** A sponsor reviews a post only once its renditions exist, so that they see what goes out. */
export function isAwaitingReviewBy(post, member) {
  return (
    post.state === 'awaiting_approval' && post.sponsorMemberId === member.id && post.isMediaReady
  );
}

export function projectPostForSponsor(post, sponsor) {
  if (isAwaitingReviewBy(post, sponsor)) {
    return pickFields(post, [...PUBLIC_POST_FIELDS, ...REVIEW_POST_FIELDS]);
  }
  if (!post.publishedAt) {
    return null;
  }
  const isOwnPost = post.needsApproval && post.sponsorMemberId === sponsor.id;
  return {
    ...pickFields(post, PUBLIC_POST_FIELDS),
    state: 'published',
    sponsorMemberId: isOwnPost ? sponsor.id : null,
    approvedAt: isOwnPost ? post.approvedAt : null,
  };
}

export function projectDeliveryForSponsor(delivery) {
  const fields = ['id', 'version', 'postId', 'network', 'state', 'url', 'publishedAt'];
  return delivery.state === 'published' ? pickFields(delivery, fields) : null;
}

export function projectReviewForSponsor(review, sponsor) {
  return review.memberId === sponsor.id ? review : null;
}
