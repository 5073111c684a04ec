// Problem messages are shown beside the composer's fields, so they are in the user's words.
import { DomainError } from '../errors/index.js';
import { describeNetworkError, getNetworkOptions, listRefusals } from '../networks/index.js';

/** The delivery error codes that no network causes. */
const DELIVERY_MESSAGES = {
  approval_lapsed: 'The sponsor who approved this post is no longer a sponsor of the team.',
  stopped: 'The team stopped it before it went live.',
  not_live: 'The post didn’t arrive.',
};

export function describeDeliveryError({ network, errorCode }) {
  return DELIVERY_MESSAGES[errorCode] ?? describeNetworkError({ network, code: errorCode });
}

/**
 * Returns what keeps `post` from being submitted, as `{ field, message, network? }`. `output` is the
 * post's mediaOutput. Without `accounts`, by network, the linked accounts are not checked.
 */
export function listPostProblems(post, output, accounts) {
  const refusals = post.networks.flatMap((network) =>
    listRefusals({
      network,
      caption: post.caption,
      options: getNetworkOptions(post.networkOptions, network),
      media: output,
      account: accounts ? accounts[network] : { capabilities: { maxVideoDurationSec: Infinity } },
      isSponsored: post.needsApproval,
    }),
  );
  const hasOutput = output !== undefined && output.assetId === post.mediaAssetId;
  return [
    !hasOutput && {
      field: 'media',
      message: post.mediaAssetId
        ? 'This media isn’t processed yet. Save a draft meanwhile.'
        : 'Choose a video or photo.',
    },
    post.networks.length === 0 && { field: 'networks', message: 'Choose at least one network.' },
    ...refusals,
  ].filter(Boolean);
}

/** An account's limits can change until the post is due, so its delivery checks those. */
export function assertNoProblems(post, context) {
  const output = post.outputId ? context.getRecord('mediaOutput', post.outputId) : undefined;
  const issues = listPostProblems(post, output);
  if (issues.length > 0) {
    const fields = issues.map(({ network, field }) => [network, field].filter(Boolean).join('.'));
    throw new DomainError('post_incomplete', `post ${post.id} has invalid ${fields.join(', ')}`, {
      issues,
    });
  }
}
