import { createHash } from 'node:crypto';
import { stat } from 'node:fs/promises';
import { composeCaption, getNetworkOptions } from '@outlap/domain/networks';
import { createCheckpoint } from './checkpoint.js';
import { runWithTokens } from './credentials.js';
import { createUnknownOutcomeError, NetworkError } from './network-error.js';
import { selectAccountByNetwork } from './queries.js';

export { isPublishAttempted, NetworkError } from './network-error.js';

const MEDIA_URL_LIFETIME_SEC = 24 * 3600;
const MAX_PROCESSING_MS = 24 * 3_600_000;

function createMediaUrl({ config, fileSigner, networkSettings }, key) {
  if (!networkSettings.isMediaUrlPublic) {
    const message = `PUBLIC_URL ${config.publicUrl} is not a public HTTPS address`;
    throw new NetworkError('final', 'media_url_not_public', message);
  }
  return config.publicUrl + fileSigner.createSignedPath(key, MEDIA_URL_LIFETIME_SEC);
}

async function preparePost(context, network, content) {
  const { key, kind, durationSec } = content.media;
  const options = getNetworkOptions({ [network]: content.options }, network);
  const path = context.storage.resolvePath(key);
  const { size: sizeBytes } = await stat(path);
  return {
    caption: composeCaption(network, content.caption, options),
    options,
    media: { key, kind, durationSec, path, sizeBytes, getUrl: () => createMediaUrl(context, key) },
  };
}

function createFingerprint(account, { caption, options, media }) {
  const text = JSON.stringify([account.remoteId, caption, options, media.key]);
  return createHash('sha256').update(text).digest('base64url');
}

/** Returns the wait before the next poll, which grows with the time that processing has taken. */
async function getPollDelayMs({ clock, networkSettings }, checkpoint) {
  if (!checkpoint.values.processingSinceMs) {
    await checkpoint.save({ processingSinceMs: clock.now() });
  }
  const elapsedMs = clock.now() - checkpoint.values.processingSinceMs;
  if (elapsedMs > MAX_PROCESSING_MS) {
    throw new NetworkError('final', 'upload_failed', `still processing after ${elapsedMs} ms`);
  }
  const { min, max } = networkSettings.pollDelayMs;
  return Math.min(max, Math.max(min, Math.round(elapsedMs / 2)));
}

async function advanceDelivery(context, { client, account, post, checkpoint }) {
  try {
    const result = await client.publish(account, post, checkpoint);
    return result.state === 'processing'
      ? { ...result, retryAfterMs: await getPollDelayMs(context, checkpoint) }
      : result;
  } catch (error) {
    if (error.kind !== 'final') {
      throw error;
    }
    // A refusal of a later request says nothing about an earlier attempt.
    if (checkpoint.isAttempted) {
      throw createUnknownOutcomeError(`refused after a publish attempt: ${error.message}`);
    }
    await checkpoint.reset();
    throw error;
  }
}

/**
 * Advances the delivery of `content` (`{ caption, options, media: { key, kind, durationSec } }`) to
 * the team's account on `network`, provided that `isAccountAllowed(account)`. Call it again with
 * the last saved checkpoint after `processing`, an error or a crash: it never posts twice. Before
 * every irreversible request, also a repeated one, it calls
 * `saveCheckpoint(values, { isBeforePublish: true })`, which can throw to prevent it. Calls for one
 * delivery must not overlap.
 *
 * Returns `{ state: 'published', remoteId, url }`, `{ state: 'processing', retryAfterMs }` or
 * `{ state: 'inbox' }`, and throws a NetworkError.
 */
export async function publishPost(context, { teamId, network, content, ...delivery }) {
  const storedAccount = await context.database.runInTeamScope(teamId, (transaction) =>
    selectAccountByNetwork(transaction, network),
  );
  const post = await preparePost(context, network, content);
  let checkpoint;
  return runWithTokens(context, storedAccount, async (client, account) => {
    checkpoint ??= createCheckpoint({
      clock: context.clock,
      storedValues: delivery.checkpoint,
      fingerprint: createFingerprint(account, post),
      persist: delivery.saveCheckpoint,
    });
    if (!delivery.isAccountAllowed(account)) {
      const message = `remoteId ${account.remoteId} is not the destination of this delivery`;
      throw new NetworkError('final', 'account_changed', message);
    }
    return advanceDelivery(context, { client, account, post, checkpoint });
  });
}
