// Transitions that the server makes by itself, and the team's intents on a post's deliveries.
import { DomainError } from '../errors/index.js';
import { enterDraft, NO_APPROVAL } from './approval-transitions.js';
import {
  assertClearedToPublish,
  assertContentVersion,
  getSponsor,
  listDeliveries,
} from './guards.js';
import { isActiveSponsor, isDelivered, isDue, isOverdue, isSubmitted } from './status.js';

const PENDING_DELIVERY = {
  state: 'pending',
  url: null,
  errorCode: null,
  retryAt: null,
  publishedAt: null,
};
const ACTIVE_STATES = ['pending', 'sending'];
const FAILED_STATES = ['failed', 'unconfirmed'];

function derivePostState(deliveryStates) {
  if (deliveryStates.some((state) => ACTIVE_STATES.includes(state))) {
    return 'publishing';
  }
  return deliveryStates.some((state) => FAILED_STATES.includes(state)) ? 'failed' : 'published';
}

/** Writes `deliveries`, each `{ network, ...values }`, and derives the post's state from them all. */
function changeDeliveries(post, context, deliveries, events = []) {
  const states = listDeliveries(post, context).map(
    ({ network, state }) => deliveries.find((entry) => entry.network === network)?.state ?? state,
  );
  const state = derivePostState(states);
  const hasEnded = state !== 'publishing' && state !== post.state;
  return {
    values: {
      state,
      publishedAt: post.publishedAt ?? (states.includes('published') ? context.now : null),
    },
    deliveries,
    events: hasEnded ? [...events, { type: state }] : events,
  };
}

function claimPost(post, context) {
  assertClearedToPublish(post, context);
  return {
    values: { state: 'publishing', isStopped: false },
    deliveries: post.networks.map((network) => ({ network, ...PENDING_DELIVERY })),
    events: [{ type: 'publishing' }],
  };
}

/** Applies the transition that `context.now` and the sponsor's membership require, if any. */
function checkPost(post, _command, context) {
  const { now } = context;
  if (!isSubmitted(post)) {
    return {};
  }
  if (post.needsApproval && !isActiveSponsor(getSponsor(post, context))) {
    return {
      values: { ...enterDraft('sponsor_left'), ...NO_APPROVAL },
      events: [{ type: 'sponsor_left' }],
    };
  }
  if (!post.isMediaReady) {
    return {};
  }
  if (isDue(post, now)) {
    return claimPost(post, context);
  }
  if (isOverdue(post, now) && !post.isOverdue) {
    return { values: { isOverdue: true, remindAt: null }, events: [{ type: 'overdue' }] };
  }
  if (post.state === 'awaiting_approval' && post.remindAt !== null && post.remindAt <= now) {
    return { values: { isReminded: true, remindAt: null }, events: [{ type: 'reminded' }] };
  }
  return {};
}

function failMedia(post, { contentVersion }) {
  assertContentVersion(post, contentVersion);
  return { values: enterDraft('media_failed'), events: [{ type: 'media_failed' }] };
}

function recordDelivery(post, { network, values }, context) {
  const isFinal = !ACTIVE_STATES.includes(values.state);
  const publishedAt = values.state === 'published' ? context.now : null;
  const event = {
    type: `delivery_${values.state}`,
    details: { network, errorCode: values.errorCode },
  };
  const delivery = { network, ...PENDING_DELIVERY, ...values, publishedAt };
  return changeDeliveries(post, context, [delivery], isFinal ? [event] : []);
}

function listNetworksInState(post, context, deliveryStates, onlyNetwork) {
  const networks = listDeliveries(post, context)
    .filter(
      ({ state, network }) =>
        deliveryStates.includes(state) && (onlyNetwork ?? network) === network,
    )
    .map((delivery) => delivery.network);
  if (networks.length === 0) {
    throw new DomainError(
      'post_changed',
      `post ${post.id} has no delivery in state ${deliveryStates}`,
    );
  }
  return networks;
}

/** An unconfirmed delivery keeps its checkpoint, so its retry only looks for the post again. */
function retryDeliveries(post, { contentVersion }, context) {
  assertContentVersion(post, contentVersion);
  assertClearedToPublish(post, context);
  const networks = listNetworksInState(post, context, FAILED_STATES);
  const deliveries = networks.map((network) => ({ network, ...PENDING_DELIVERY }));
  const events = [{ type: 'retried', details: { networks } }];
  const change = changeDeliveries(post, context, deliveries, events);
  return { ...change, values: { ...change.values, isStopped: false } };
}

/** The delivery worker then fails each delivery whose irreversible request has not been sent. */
function stopDeliveries(post) {
  return post.isStopped ? {} : { values: { isStopped: true }, events: [{ type: 'stopped' }] };
}

function skipDeliveries(post, _command, context) {
  if (!listDeliveries(post, context).some(isDelivered)) {
    throw new DomainError('post_changed', `post ${post.id} has no published delivery`);
  }
  const networks = listNetworksInState(post, context, ['failed']);
  const deliveries = networks.map((network) => ({ network, state: 'skipped' }));
  return changeDeliveries(post, context, deliveries, [{ type: 'skipped', details: { networks } }]);
}

/** Records what a person found on the account after the network left the result unknown. */
function createConfirmTransition(isLive) {
  return function confirmDelivery(post, command, context) {
    const [network] = listNetworksInState(post, context, ['unconfirmed'], command.network);
    const values = isLive
      ? { state: 'published', publishedAt: context.now }
      : { state: 'failed', errorCode: 'not_live' };
    const event = { type: isLive ? 'confirmed_live' : 'confirmed_missing', details: { network } };
    return changeDeliveries(post, context, [{ network, ...PENDING_DELIVERY, ...values }], [event]);
  };
}

export const DELIVERY_TRANSITIONS = {
  check: { run: checkPost },
  failMedia: { from: ['awaiting_approval', 'scheduled'], run: failMedia },
  recordDelivery: { from: ['publishing'], run: recordDelivery },
  stop: { from: ['publishing'], run: stopDeliveries },
  retry: { from: ['failed'], run: retryDeliveries },
  skip: { from: ['failed'], run: skipDeliveries },
  confirmLive: { from: ['failed'], run: createConfirmTransition(true) },
  confirmMissing: { from: ['failed'], run: createConfirmTransition(false) },
};
