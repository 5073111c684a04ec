import { hasAccountChanged, isMissingTime, isSubmitted, mayBeLive } from '@outlap/domain/posts';

const createAction = (label, icon, onPress) => ({ label, icon, onPress });
const createDestructiveAction = (...actionArguments) => ({
  ...createAction(...actionArguments),
  isDestructive: true,
});

function listFailedPostActions(deliveries, handlers) {
  const failedNetworks = deliveries
    .filter(({ state }) => state === 'failed')
    .map(({ network }) => network);
  const hasFailure = failedNetworks.length > 0;
  const retry = createAction(hasFailure ? 'Retry' : 'Check again', 'refresh', handlers.retryPost);
  // A retry then works only after the approved account is linked again.
  const needsNewApproval = deliveries.some(hasAccountChanged);

  if (!deliveries.some(mayBeLive)) {
    const edit = createAction('Edit', 'create-outline', handlers.editFailedPost);
    const deletion = createDestructiveAction('Delete', 'trash-outline', handlers.deletePost);
    return needsNewApproval
      ? { buttons: [{ ...edit, label: 'Edit and submit' }], menuItems: [retry, deletion] }
      : { buttons: [edit, retry], menuItems: [deletion] };
  }
  const skip =
    deliveries.every(({ state }) => state !== 'unconfirmed') &&
    createAction('Skip', 'remove', () => handlers.skipNetworks(failedNetworks));
  const editCopy =
    hasFailure &&
    createAction('Edit a copy for the failed networks', 'create-outline', () =>
      handlers.duplicatePost(failedNetworks),
    );
  return needsNewApproval
    ? { buttons: [skip, { ...editCopy, label: 'Edit a copy' }], menuItems: [retry] }
    : { buttons: [skip, retry], menuItems: [editCopy] };
}

function listStateActions(post, { deliveries, hasSponsorLeft }, handlers) {
  const edit = createAction('Edit', 'create-outline', handlers.editPost);
  const reschedule = createAction('Reschedule', 'calendar-outline', handlers.reschedulePost);
  const publishNow = createAction('Publish now', 'paper-plane-outline', handlers.publishNow);
  const withdraw = createDestructiveAction('Withdraw', 'arrow-undo-outline', handlers.withdrawPost);

  if (post.state === 'draft') {
    return {
      buttons: [{ ...edit, label: 'Edit and submit' }],
      menuItems: [createDestructiveAction('Delete', 'trash-outline', handlers.deletePost)],
    };
  }
  if (hasSponsorLeft) {
    return { buttons: [edit], menuItems: [withdraw] };
  }
  if (isMissingTime(post)) {
    return {
      buttons: [{ ...reschedule, label: 'Pick a time' }, publishNow],
      menuItems: [edit, withdraw],
    };
  }
  if (isSubmitted(post)) {
    return { buttons: [edit, reschedule], menuItems: [publishNow, withdraw] };
  }
  if (post.state === 'publishing' && !post.isStopped) {
    return { buttons: [createDestructiveAction('Stop publishing', 'stop', handlers.stopPost)] };
  }
  return post.state === 'failed' ? listFailedPostActions(deliveries, handlers) : {};
}

/**
 * Returns the footer's `buttons`, the main one last, and the `menuItems` of a post. `context` is
 * `{ deliveries, hasSponsorLeft }`.
 */
export function listPostActions(post, context, handlers) {
  const { buttons = [], menuItems = [] } = listStateActions(post, context, handlers);
  const duplicate = createAction('Duplicate', 'copy-outline', () => handlers.duplicatePost());
  return { buttons: buttons.filter(Boolean), menuItems: [duplicate, ...menuItems.filter(Boolean)] };
}
