export { getContent, isSameValue, listContentChanges } from './content.js';
export { assertNothingLive } from './guards.js';
export { describeDeliveryError, listPostProblems } from './problems.js';
export { getDeliveryId } from './record-ids.js';
export {
  isAwaitingReviewBy,
  projectDeliveryForSponsor,
  projectPostForSponsor,
  projectReviewForSponsor,
} from './sponsor-view.js';
export { attemptTransition, listPostDependencies, transitionPost } from './state-machine.js';
export {
  hasAccountChanged,
  isActiveSponsor,
  isApproved,
  isClearedToPublish,
  isEditable,
  isMissingTime,
  isOverdue,
  isSubmitted,
  mayBeLive,
} from './status.js';
