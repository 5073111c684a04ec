// A post's `destinations` are its accounts by network. A sponsor approves them with the content.
import { enterAwaitingApproval, raiseContentVersion } from './approval-transitions.js';
import { assertContentVersion, listDeliveries } from './guards.js';
import { isEditable, mayBeLive } from './status.js';

const createDestination = ({ remoteId, displayName }) => ({ remoteId, displayName });

/** A sponsor sees a post only after this, so the linked `accounts` are recorded here. */
function completeMedia(post, { contentVersion, accounts }) {
  assertContentVersion(post, contentVersion);
  const entries = accounts
    .filter(({ network }) => post.networks.includes(network))
    .map((account) => [account.network, createDestination(account)]);
  return { values: { isMediaReady: true, destinations: Object.fromEntries(entries) } };
}

function replaceDestination(post, account, { now }) {
  const { network, displayName } = account;
  const isApprovalVoided = post.needsApproval && post.state === 'scheduled';
  return {
    values: {
      destinations: { ...post.destinations, [network]: createDestination(account) },
      ...(post.needsApproval && raiseContentVersion(post)),
      ...(isApprovalVoided && enterAwaitingApproval(post, now)),
    },
    events: [{ type: 'account_changed', details: { network, displayName, isApprovalVoided } }],
  };
}

/**
 * Runs when the team links `account`. A claimed post that needed approval keeps its destination,
 * and the delivery worker sends it nowhere else.
 */
function changeAccount(post, { account }, context) {
  const { network, remoteId } = account;
  const isAffected = post.isMediaReady && post.networks.includes(network);
  if (!isAffected || post.destinations[network]?.remoteId === remoteId) {
    return {};
  }
  if (isEditable(post)) {
    return replaceDestination(post, account, context);
  }
  const delivery = listDeliveries(post, context).find((entry) => entry.network === network);
  if (!post.needsApproval) {
    return mayBeLive(delivery) ? {} : replaceDestination(post, account, context);
  }
  return delivery.state === 'failed'
    ? { values: {}, deliveries: [{ network, errorCode: 'account_changed' }] }
    : {};
}

export const DESTINATION_TRANSITIONS = {
  completeMedia: { from: ['awaiting_approval', 'scheduled'], run: completeMedia },
  changeAccount: { run: changeAccount },
};
