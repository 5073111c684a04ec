// What the fake networks remember. It lives in memory, but tokens describe themselves, so that
// linked accounts keep working after a restart of the dev server.
import { createHash, randomUUID } from 'node:crypto';

export const FAKE_APP = { clientId: 'fake-client-id', clientSecret: 'fake-client-secret' };
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const USER_ID_PATTERN = /7\d{16}/;

/** Every account ID and token of a fake user contains that user's ID. */
export const findUserId = (text) => text?.match(USER_ID_PATTERN)?.[0];

export function deriveUserId(provider, login) {
  const hash = createHash('sha256').update(`${provider}:${login}`).digest();
  return String(7n * 10n ** 16n + (hash.readBigUInt64BE() % 10n ** 16n));
}

export const createHandle = (name) => name.toLowerCase().replace(/\W/g, '').slice(0, 24) || 'team';

export function createState({ clock, publicUrl, getOrigin }) {
  const users = new Map();
  const consumedTokenIds = new Set();
  const quotaUsages = new Map();
  // Above 2^53 and odd, so that a client that parses an ID as a number corrupts it.
  let lastObjectId = 9_000_000_000_000_000_001n + BigInt(Date.now()) * 1000n;

  /** `traits` change how a user's account behaves. Each fake lists the ones that it reads. */
  function getUser(id) {
    if (!users.has(id)) {
      users.set(id, { id, generation: 0, traits: {}, faults: [], steps: [] });
    }
    return users.get(id);
  }

  /** `grant` is `{ user, name, scopes }` and anything else that the token must carry. */
  function issueToken(type, { user, ...grant }, lifetimeMs) {
    const claims = {
      ...grant,
      type,
      tokenId: randomUUID(),
      generation: user.generation,
      expiresAtMs: lifetimeMs ? clock.now() + lifetimeMs : null,
    };
    return `${user.id}.${Buffer.from(JSON.stringify(claims)).toString('base64url')}`;
  }

  /** Returns the token's grant, or undefined unless it is a valid token of one of `types`. */
  function verifyToken(token, ...types) {
    const [, userId, encodedClaims] = token?.match(/^(\d+)\.(ey[\w-]+)$/) ?? [];
    if (!userId) {
      return undefined;
    }
    const user = getUser(userId);
    const claims = JSON.parse(Buffer.from(encodedClaims, 'base64url'));
    const isExpired = claims.expiresAtMs !== null && claims.expiresAtMs <= clock.now();
    const isRevoked = claims.generation < user.generation || consumedTokenIds.has(claims.tokenId);
    return types.includes(claims.type) && !isExpired && !isRevoked
      ? { ...claims, user }
      : undefined;
  }

  function countQuotaUsage(key, windowMs) {
    const timesMs = (quotaUsages.get(key) ?? []).filter((ms) => ms > clock.now() - windowMs);
    quotaUsages.set(key, timesMs);
    return state.hasQuotas ? timesMs.length : 0;
  }

  /** Counts one use, or returns false when `limit` uses already lie within `windowMs`. */
  function consumeQuota(key, limit, windowMs) {
    const isAvailable = countQuotaUsage(key, windowMs) < limit;
    if (isAvailable && state.hasQuotas) {
      quotaUsages.get(key).push(clock.now());
    }
    return isAvailable;
  }

  /** Never deduplicates, so that tests can count what a client published. */
  function addPost(post) {
    state.posts.push({ ...post, publishedAt: new Date(clock.now()).toISOString() });
  }

  const state = {
    clock,
    publicUrl,
    getOrigin,
    hasQuotas: true,
    posts: [],
    getUser,
    issueToken,
    verifyToken,
    consumeToken: (grant) => consumedTokenIds.add(grant.tokenId),
    revokeTokens: (user) => (user.generation += 1),
    createId: () => String((lastObjectId += 2n)),
    countQuotaUsage,
    consumeQuota,
    addPost,
    listPosts: (network, accountId) =>
      state.posts.filter((post) => post.network === network && post.accountId === accountId),
  };
  return state;
}

/** Counts a status request, and returns true from the third one on. */
export function pollProcessing(item) {
  item.pollCount = (item.pollCount ?? 0) + 1;
  return item.pollCount > 2;
}
