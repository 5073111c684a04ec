// What the Instagram and Facebook fakes share: errors, tokens, Pages and Facebook Login.
// Traits: hasNoPages.
import { createHmac } from 'node:crypto';
import { Router } from 'express';
import { createConsentRouter, isFakeApp, redeemCode } from './consent.js';
import { createEndpointFactory, assertRequest } from './endpoint.js';
import { createHandle, DAY_MS, FAKE_APP, HOUR_MS } from './state.js';

const GRAPH_PATH = '/graph.facebook.com/:version';
const PAGE_LIST_LENGTH = 2;
const CONSENT = {
  label: 'Facebook',
  networks: ['facebook', 'instagram'],
  clientIdParameter: 'client_id',
  scopeSeparator: ',',
};

export function createGraphError(code, subcode, fields) {
  const error = {
    message: 'Refused',
    type: 'OAuthException',
    code,
    error_subcode: subcode,
    ...fields,
  };
  return { status: 400, body: { error } };
}

const createGraphEndpointFactory = (state) =>
  createEndpointFactory(state, {
    refuse: createGraphError(25, 2207050),
    throttle: {
      ...createGraphError(80001),
      headers: { 'x-business-use-case-usage': '{"1":[{"estimated_time_to_regain_access":20}]}' },
    },
  });

/** Lists posts newest first. Meta's timestamps have whole seconds and an offset without a colon. */
function createPostList(posts, limit, { textField, timeField }) {
  const data = posts
    .slice(-limit)
    .reverse()
    .map(({ id, caption, publishedAt }) => ({
      id,
      [textField]: caption || undefined,
      [timeField]: `${publishedAt.slice(0, 19)}+0000`,
    }));
  return { body: { data } };
}

/** Each user has a Page with Instagram, one without, and one that they may not post on. */
function listPages({ user, name }) {
  const pages = [
    { id: `${user.id}1`, name, instagramId: `${user.id}9`, canPost: true },
    { id: `${user.id}2`, name: `${name} Academy`, canPost: true },
    { id: `${user.id}3`, name: `${name} Fan Club`, canPost: false },
  ];
  return user.traits.hasNoPages ? [] : pages;
}

/** Returns the grant of the call's token, which must be of one of `types` and hold `scope`. */
function authorizeGraphCall(state, { token, parameters }, scope, types = ['page']) {
  const grant = state.verifyToken(token, 'page', 'user');
  assertRequest(grant, createGraphError(190, 463));
  const proof = createHmac('sha256', FAKE_APP.clientSecret).update(token).digest('hex');
  assertRequest(parameters.appsecret_proof === proof, createGraphError(100));
  assertRequest(
    types.includes(grant.type) && (!scope || grant.scopes.includes(scope)),
    createGraphError(200),
  );
  return grant;
}

/**
 * Returns the parts of the fake of one `network`. `accountIdField` names its account in a grant,
 * `readScope` is the scope of its reads, and `textField` and `timeField` are those of a listed post.
 */
export function createGraphApi(state, { network, accountIdField, readScope, ...fieldNames }) {
  const createEndpoint = createGraphEndpointFactory(state);
  const objectPath = `${GRAPH_PATH}/:id`;
  const router = Router();

  const authorizeRead = (call, types) => authorizeGraphCall(state, call, readScope, types);

  /** Returns the grant, whose account must be the object of the call's path. */
  function authorizeAccount(call, scope = readScope) {
    const grant = authorizeGraphCall(state, call, scope);
    assertRequest(grant[accountIdField] === call.params.id, createGraphError(100, 33));
    return grant;
  }

  function listPosts(call) {
    const posts = state.listPosts(network, authorizeAccount(call)[accountIdField]);
    return createPostList(posts, call.parameters.limit, fieldNames);
  }

  return {
    router,
    createEndpoint,
    authorizeRead,
    authorizeAccount,
    listPosts,
    addFieldsRoute: (pattern, step, handler) =>
      router.get(objectPath, matchFields(pattern), createEndpoint(step, handler)),
    addEdgeRoute: (method, edge, step, handler) =>
      router[method](`${objectPath}/${edge}`, createEndpoint(step, handler)),
  };
}

export function createMetaLoginFake(state) {
  const createEndpoint = createGraphEndpointFactory(state);
  const authorizeUser = (call, scope) => authorizeGraphCall(state, call, scope, ['user']);

  function issueUserToken({ parameters }) {
    assertRequest(isFakeApp(parameters.client_id, parameters.client_secret), createGraphError(101));
    const isLongLived = parameters.grant_type === 'fb_exchange_token';
    const grant = isLongLived
      ? state.verifyToken(parameters.fb_exchange_token, 'user')
      : redeemCode(state, parameters);
    assertRequest(grant, createGraphError(100, 36009));
    const lifetimeMs = isLongLived ? 60 * DAY_MS : HOUR_MS;
    const accessToken = state.issueToken('user', { ...grant, isLongLived }, lifetimeMs);
    return {
      body: { access_token: accessToken, token_type: 'bearer', expires_in: lifetimeMs / 1000 },
    };
  }

  function listPermissions(call) {
    const { scopes } = authorizeUser(call);
    return { body: { data: scopes.map((permission) => ({ permission, status: 'granted' })) } };
  }

  function revokePermissions(call) {
    state.revokeTokens(authorizeUser(call).user);
    return { body: { success: true } };
  }

  function listAccounts(call) {
    const grant = authorizeUser(call, 'pages_show_list');
    const lifetimeMs = grant.isLongLived ? undefined : HOUR_MS;
    const pages = listPages(grant).map(({ id, name, instagramId, canPost }) => ({
      id,
      name,
      username: createHandle(name),
      tasks: canPost ? ['CREATE_CONTENT', 'ANALYZE'] : ['ANALYZE'],
      ...(instagramId && { instagram_business_account: { id: instagramId } }),
      ...(canPost && {
        access_token: state.issueToken(
          'page',
          { ...grant, name, pageId: id, instagramId },
          lifetimeMs,
        ),
      }),
    }));
    const start = Number(call.parameters.after ?? 0);
    const end = start + PAGE_LIST_LENGTH;
    const next = `${state.getOrigin('graph.facebook.com')}/${call.params.version}/me/accounts?after=${end}`;
    const paging = { cursors: { after: String(end) }, ...(end < pages.length && { next }) };
    return { body: { data: pages.slice(start, end), paging } };
  }

  const readUser = (call) => ({ body: { id: authorizeUser(call).user.id } });

  return Router()
    .use('/www.facebook.com/:version/dialog/oauth', createConsentRouter(state, CONSENT))
    .get(`${GRAPH_PATH}/oauth/access_token`, createEndpoint('token', issueUserToken))
    .get(`${GRAPH_PATH}/me`, createEndpoint('profile', readUser))
    .get(`${GRAPH_PATH}/me/accounts`, createEndpoint('profile', listAccounts))
    .get(`${GRAPH_PATH}/me/permissions`, createEndpoint('profile', listPermissions))
    .delete(`${GRAPH_PATH}/me/permissions`, createEndpoint('revoke', revokePermissions));
}

/** Skips the route unless its `fields` parameter matches. The Graph API has one path for all objects. */
function matchFields(pattern) {
  return (request, _response, next) =>
    next(pattern.test(request.query.fields) ? undefined : 'route');
}
