import { DomainError } from '../errors/index.js';
import { getDeliveryId } from './record-ids.js';
import { isActiveSponsor, isApproved, mayBeLive } from './status.js';

export function getSponsor(post, context) {
  return post.sponsorMemberId ? context.getRecord('member', post.sponsorMemberId) : undefined;
}

export function listDeliveries(post, context) {
  return post.networks.flatMap(
    (network) => context.getRecord('delivery', getDeliveryId(post.id, network)) ?? [],
  );
}

export function assertContentVersion(post, contentVersion) {
  if (contentVersion !== post.contentVersion) {
    throw new DomainError(
      'post_changed',
      `contentVersion ${contentVersion} is not the current one of post ${post.id}`,
    );
  }
}

export function assertSponsorAvailable(post, context) {
  if (post.needsApproval && !isActiveSponsor(getSponsor(post, context))) {
    throw new DomainError(
      'sponsor_unavailable',
      `sponsorMemberId ${post.sponsorMemberId} is not an active sponsor`,
    );
  }
}

export function assertClearedToPublish(post, context) {
  assertSponsorAvailable(post, context);
  if (post.needsApproval && !isApproved(post)) {
    throw new DomainError(
      'approval_required',
      `contentVersion ${post.contentVersion} of post ${post.id} is not approved`,
    );
  }
}

/** A post that is live, or may be, keeps its record and its content. */
export function assertNothingLive(post, context) {
  if (listDeliveries(post, context).some(mayBeLive)) {
    throw new DomainError('post_live', `post ${post.id} has a published or unconfirmed delivery`);
  }
}
