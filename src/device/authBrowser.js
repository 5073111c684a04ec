import { createURL, parse as parseUrl } from 'expo-linking';
import { maybeCompleteAuthSession, openAuthSessionAsync } from 'expo-web-browser';

// No route has this path, so the navigator ignores the link when Android also delivers it there.
const RETURN_PATH = 'oauth/complete';

maybeCompleteAuthSession();

/** The system's sign-in browser, which shares the user's logins and hides them from the app. */
export const authBrowser = {
  getReturnUrl: () => createURL(RETURN_PATH),

  /** Resolves to the query parameters of the return URL, or to undefined when the user cancels. */
  async authorize(authorizationUrl, returnUrl) {
    const result = await openAuthSessionAsync(authorizationUrl, returnUrl);
    return result.type === 'success' ? parseUrl(result.url).queryParams : undefined;
  },
};
