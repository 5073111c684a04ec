import { v5 as createUuidFromName } from 'uuid';

const NAMESPACE = '3c0f6a52-8f0b-4f55-9f43-6d1e7b2a90c4';

/** A post has one delivery per network, so that no retry can create a second one. */
export function getDeliveryId(postId, network) {
  return createUuidFromName(`${postId}/delivery/${network}`, NAMESPACE);
}

export function getPostEventId(postId, sequence) {
  return createUuidFromName(`${postId}/event/${sequence}`, NAMESPACE);
}
