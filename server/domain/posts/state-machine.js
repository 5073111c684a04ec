import { DomainError } from '../errors/index.js';
import { APPROVAL_TRANSITIONS } from './approval-transitions.js';
import { DELIVERY_TRANSITIONS } from './delivery-transitions.js';
import { DESTINATION_TRANSITIONS } from './destination-transitions.js';
import { getDeliveryId, getPostEventId } from './record-ids.js';
import { getNextCheckTime } from './status.js';

const TRANSITIONS = {
  ...APPROVAL_TRANSITIONS,
  ...DESTINATION_TRANSITIONS,
  ...DELIVERY_TRANSITIONS,
};

/**
 * The only way in which a post changes, on the server and on the phone.
 *
 *   draft → awaiting_approval → scheduled → publishing → published
 *     └───── no approval needed ────┘           ↓ ↑
 *                                              failed
 *
 * `command` is `{ type, ...arguments }`, and `context` is `{ member?, tier, now, getRecord }`.
 * Returns the writes as `{ entity, id, values }`, the post's first, or throws the DomainError that
 * refuses the command. A command that changes nothing returns no writes.
 */
export function transitionPost(post, command, context) {
  const { from, run } = TRANSITIONS[command.type];
  if (from && !from.includes(post.state)) {
    throw new DomainError('post_state', `${command.type} is not allowed in state ${post.state}`, {
      state: post.state,
    });
  }
  const { values, events = [], deliveries = [] } = run(post, command, context);
  if (!values) {
    return [];
  }

  const nextPost = { ...post, ...values };
  const postValues = {
    ...values,
    isOverdue: nextPost.state === 'awaiting_approval' && nextPost.isOverdue,
    nextCheckAt: getNextCheckTime(nextPost),
    eventCount: post.eventCount + events.length,
  };
  const deliveryWrites = deliveries.map((delivery) => ({
    entity: 'delivery',
    id: getDeliveryId(post.id, delivery.network),
    values: { ...delivery, postId: post.id },
  }));
  const eventWrites = events.map(({ type, details = {} }, index) => ({
    entity: 'postEvent',
    id: getPostEventId(post.id, post.eventCount + index),
    values: {
      postId: post.id,
      sequence: post.eventCount + index,
      type,
      details,
      contentVersion: nextPost.contentVersion,
      memberId: context.member?.id ?? null,
      at: context.now,
    },
  }));
  return [{ entity: 'post', id: post.id, values: postValues }, ...deliveryWrites, ...eventWrites];
}

/** Like transitionPost, but a refused command returns no writes. */
export function attemptTransition(post, command, context) {
  try {
    return transitionPost(post, command, context);
  } catch (error) {
    if (error instanceof DomainError) {
      return [];
    }
    throw error;
  }
}

/** Returns the `{ entity, id }` pairs that a transition of `post` may read through `getRecord`. */
export function listPostDependencies(post) {
  const hasDeliveries = post.state !== 'draft' && post.state !== 'awaiting_approval';
  return [
    { entity: 'member', id: post.sponsorMemberId },
    { entity: 'mediaOutput', id: post.outputId },
    ...(hasDeliveries ? post.networks : []).map((network) => ({
      entity: 'delivery',
      id: getDeliveryId(post.id, network),
    })),
  ].filter((link) => link.id);
}
