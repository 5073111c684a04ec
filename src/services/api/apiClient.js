/** Returns `{ get, post, put, patch, delete }`, each of which resolves to the response body. */
export function createApi(sendRequest) {
  const createMethod = (method) => (url, data, options) =>
    sendRequest({ method, url, data, ...options });
  return {
    get: (url, options) => sendRequest({ method: 'get', url, ...options }),
    post: createMethod('post'),
    put: createMethod('put'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
  };
}

/**
 * Returns an API bound to one member's tokens. A 401 triggers one refresh, shared by all requests.
 * When that does not help, `onSignInEnded(error)` runs before the request rejects.
 */
export function createMemberApi({ sendRequest, credentials, onRefreshed, onSignInEnded }) {
  let tokens = credentials;
  let refreshPromise;

  async function refreshTokens() {
    const data = { refreshToken: tokens.refreshToken };
    const nextTokens = await sendRequest({ method: 'post', url: '/auth/refresh', data });
    await onRefreshed(nextTokens);
    tokens = nextTokens;
  }

  function sendWithToken(options) {
    const headers = { ...options.headers, Authorization: `Bearer ${tokens.accessToken}` };
    return sendRequest({ ...options, headers });
  }

  async function sendWithRefresh(options) {
    const usedTokens = tokens;
    try {
      return await sendWithToken(options);
    } catch (error) {
      if (error.status !== 401) {
        throw error;
      }
    }
    if (tokens === usedTokens) {
      await (refreshPromise ??= refreshTokens().finally(() => (refreshPromise = undefined)));
    }
    return sendWithToken(options);
  }

  return createApi(async (options) => {
    try {
      return await sendWithRefresh(options);
    } catch (error) {
      if (error.status === 401) {
        await onSignInEnded(error);
      }
      throw error;
    }
  });
}
