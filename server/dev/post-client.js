// Publishing through the HTTP API, for the demo seed, the tests and the benchmarks.
import { randomUUID } from 'node:crypto';

// The demo waits for ten posts at once, and each poll is a pull that competes with their jobs.
const POLL_INTERVAL_MS = 200;

/** Every choice that each network requires, with the disclosure of a sponsored post. */
export function createNetworkOptions(networks, { title, isSponsored }) {
  const isPaidPartnership = isSponsored;
  const optionsByNetwork = {
    youtube: { title, privacy: 'public', isMadeForKids: false, isPaidPartnership },
    instagram: { isPaidPartnership },
    facebook: { isPaidPartnership, disclosureText: isSponsored ? 'Paid partnership' : '' },
    tiktok: {
      privacy: 'PUBLIC_TO_EVERYONE',
      allowsComments: true,
      isCommercial: isSponsored,
      isBrandedContent: isSponsored,
    },
  };
  return Object.fromEntries(networks.map((network) => [network, optionsByNetwork[network]]));
}

/** The payload of a complete draft. With `sponsor`, an API client, it needs their approval. */
export function createPostPayload(asset, { sponsor, networks = ['facebook'], ...fields } = {}) {
  const isSponsored = sponsor !== undefined;
  return {
    mediaAssetId: asset.id,
    outputId: asset.outputId,
    networks,
    caption: 'Pole position by two tenths',
    networkOptions: createNetworkOptions(networks, { title: asset.name, isSponsored }),
    timezone: 'Europe/Berlin',
    needsApproval: isSponsored,
    sponsorMemberId: sponsor?.member.id ?? null,
    ...fields,
  };
}

export function createPost(client, asset, fields) {
  return client.createRecord('post', createPostPayload(asset, fields));
}

/** Returns the op's result, applied or rejected. */
export function sendIntent(client, post, type, fields) {
  const payload = { postId: post.id, contentVersion: post.contentVersion, type, ...fields };
  return client.pushOp('create', 'postIntent', randomUUID(), payload);
}

/** Returns the op's result, applied or rejected. */
export function reviewPost(sponsor, post, decision, fields) {
  const payload = { postId: post.id, contentVersion: post.contentVersion, decision, ...fields };
  return sponsor.pushOp('create', 'postReview', randomUUID(), payload);
}

/** Waits until the post has every one of `expectedValues`, and returns it. */
export function waitForPost(client, post, expectedValues) {
  const isExpected = (record) =>
    Object.entries(expectedValues).every(([field, value]) => record[field] === value);
  return client.waitForRecord('post', post.id, isExpected, { intervalMs: POLL_INTERVAL_MS });
}

/** Creates and submits a post, and returns it once its renditions exist. */
export async function submitPost(client, asset, { scheduledAt = null, ...fields } = {}) {
  const post = await createPost(client, asset, fields);
  const type = post.needsApproval ? 'requestApproval' : 'schedule';
  const { error } = await sendIntent(client, post, type, { scheduledAt });
  if (error) {
    throw new Error(`${type} of post ${post.id} was rejected: ${JSON.stringify(error)}`);
  }
  return waitForPost(client, post, { isMediaReady: true });
}
