import { NetworkError } from '../network-error.js';
import { createFacebookClient } from './facebook.js';
import { createInstagramClient } from './instagram.js';
import { createTikTokClient } from './tiktok.js';
import { createYouTubeClient } from './youtube.js';

/**
 * Each factory takes the context and the operator's `{ clientId, clientSecret }`, and returns:
 * - `createAuthorizationUrl({ redirectUri, state })`.
 * - `listAccounts({ redirectUri, code })`: the accounts that the user authorized, as
 *   `{ profile, grantId, tokens }`, or as `{ profile, unavailableReason }`.
 * - `readProfile(account)`: `{ remoteId, displayName, handle, profileUrl, capabilities }`.
 * - `refreshTokens(tokens)`: the values that changed. Meta has none.
 * - `revokeTokens(tokens)`.
 * - `publish(account, post, checkpoint)`: continues from the checkpoint (see ../checkpoint.js) to
 *   the next wait, and returns `{ state }`: `processing`, `inbox`, or `published` with `remoteId`
 *   and `url`. Once the irreversible request may have been sent, it reconciles before it writes.
 *
 * `account` has `remoteId`, `handle`, `profileUrl` and `tokens`. Failures are NetworkErrors.
 */
const CLIENT_FACTORIES = {
  youtube: createYouTubeClient,
  instagram: createInstagramClient,
  facebook: createFacebookClient,
  tiktok: createTikTokClient,
};

export function createClient(context, network) {
  const app = context.networkSettings.apps[network];
  if (!app) {
    throw new NetworkError('final', 'not_configured', `network ${network} has no app credentials`);
  }
  return CLIENT_FACTORIES[network](context, app);
}
