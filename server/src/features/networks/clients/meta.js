// Facebook Login and the Graph API, which the Instagram and Facebook clients share.
import { createHmac } from 'node:crypto';
import { encodeParameters, requireField, sendRequest } from '../http.js';
import { createUnknownOutcomeError, NetworkError } from '../network-error.js';
import { assertScopes } from '../oauth.js';
import { createGraphError } from './meta-errors.js';

const PAGE_SCOPES = ['pages_show_list', 'pages_read_engagement'];
// Needed only for a Page that a business portfolio holds, so the user may decline it.
const PORTFOLIO_SCOPE = 'business_management';
const PAGE_FIELDS = 'id,name,username,access_token,tasks,instagram_business_account';
const CLOCK_SKEW_MS = 30_000;

/**
 * Returns the listed posts that can stem from the checkpoint's attempt: those with `caption` that
 * are not older than it. `posts` are `{ id, text, createdAt, url }`.
 */
export function filterAttemptPosts(posts, caption, checkpoint) {
  const earliestMs = checkpoint.values.publishAttemptedAtMs - CLOCK_SKEW_MS;
  return posts.filter(
    ({ text = '', createdAt }) =>
      text.trim() === caption.trim() && Date.parse(createdAt) >= earliestMs,
  );
}

/** Returns the one post that proves the attempt succeeded, or undefined when there is none. */
export function findUniqueMatch(matches, caption) {
  if (matches.length > 1 || (matches.length === 1 && !caption.trim())) {
    throw createUnknownOutcomeError(`${matches.length} recent posts may stem from this delivery`);
  }
  return matches[0];
}

export function createMetaApi(context, { clientId, clientSecret }, publishScopes) {
  const { getOrigin } = context.networkSettings;
  const version = context.config.metaGraphVersion;
  const requiredScopes = [...PAGE_SCOPES, ...publishScopes];

  async function callGraph(
    token,
    method,
    path,
    { hostname = 'graph.facebook.com', ...options } = {},
  ) {
    const proof = token && createHmac('sha256', clientSecret).update(token).digest('hex');
    const response = await sendRequest(
      context,
      method,
      `${getOrigin(hostname)}/${version}/${path}`,
      {
        ...options,
        query: { ...options.query, appsecret_proof: proof },
        headers: token ? { authorization: `Bearer ${token}` } : {},
      },
    );
    if (response.status !== 200 || response.body.error) {
      throw createGraphError(response);
    }
    return response.body;
  }

  const readFields = (token, path, fields, query) =>
    callGraph(token, 'GET', path, { query: { fields, ...query } });

  /** Returns undefined on a failure, because a post that is live must not fail over its link. */
  async function readPermalink(token, id, fieldName) {
    try {
      return (await readFields(token, id, fieldName))[fieldName];
    } catch (error) {
      if (!(error instanceof NetworkError)) {
        throw error;
      }
      return undefined;
    }
  }

  function createAuthorizationUrl({ redirectUri, state }) {
    const query = encodeParameters({
      client_id: clientId,
      redirect_uri: redirectUri,
      response_type: 'code',
      scope: [...requiredScopes, PORTFOLIO_SCOPE].join(','),
      state,
      auth_type: 'rerequest',
    });
    return `${getOrigin('www.facebook.com')}/${version}/dialog/oauth?${query}`;
  }

  async function requestUserToken(parameters) {
    const query = { client_id: clientId, client_secret: clientSecret, ...parameters };
    const body = await callGraph(undefined, 'GET', 'oauth/access_token', { query });
    return {
      userToken: requireField(body.access_token, 'access_token'),
      userTokenExpiresAtMs: body.expires_in ? context.clock.now() + body.expires_in * 1000 : null,
    };
  }

  /** Follows cursors and not the `next` URL, so that the token goes only to the Graph host. */
  async function listPages(userToken, after) {
    const { data, paging } = await readFields(userToken, 'me/accounts', PAGE_FIELDS, { after });
    const pages = requireField(data, 'data');
    return paging?.next ? [...pages, ...(await listPages(userToken, paging.cursors.after))] : pages;
  }

  /** Exchanges the code. A Page has a `pageToken` only when the user may post on it. */
  async function authorizePages({ redirectUri, code }) {
    const shortLived = await requestUserToken({ redirect_uri: redirectUri, code });
    const { userToken, userTokenExpiresAtMs } = await requestUserToken({
      grant_type: 'fb_exchange_token',
      fb_exchange_token: shortLived.userToken,
    });
    const { data: permissions } = await callGraph(userToken, 'GET', 'me/permissions');
    const granted = requireField(permissions, 'data').filter(({ status }) => status === 'granted');
    assertScopes(
      granted.map(({ permission }) => permission),
      requiredScopes,
    );
    const [user, pages] = await Promise.all([
      readFields(userToken, 'me', 'id'),
      listPages(userToken),
    ]);
    return {
      grantId: `meta:${requireField(user.id, 'id')}`,
      userToken,
      userTokenExpiresAtMs,
      pages: pages.map((page) => ({
        ...page,
        pageToken: page.tasks?.includes('CREATE_CONTENT') ? page.access_token : undefined,
      })),
    };
  }

  return {
    callGraph,
    readFields,
    readPermalink,
    createAuthorizationUrl,
    authorizePages,
    revokeTokens: ({ userToken }) => callGraph(userToken, 'DELETE', 'me/permissions'),
  };
}
