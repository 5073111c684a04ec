import { beginSocialLink, listSocialLinkChoices } from '../../services/api/networks';
import { createSessionThunk } from './sessionThunk';
import { syncNow } from './sync';

/** Opens the network's consent page. Resolves to `{ id, network, choices }` unless the user declines. */
export const authorizeNetwork = createSessionThunk(async ({ api, adapters }, network) => {
  const returnUrl = adapters.authBrowser.getReturnUrl();
  const { id, authorizationUrl } = await beginSocialLink(api, network, returnUrl);
  const { ticket } = (await adapters.authBrowser.authorize(authorizationUrl, returnUrl)) ?? {};
  return ticket && { id, network, ...(await listSocialLinkChoices(api, id, ticket)) };
});

/** Runs `request(api, ...rest)` and then pulls, because a failed request can also mark an account. */
export const changeSocialAccount = createSessionThunk(
  async ({ api, dispatch }, request, ...rest) => {
    try {
      return await request(api, ...rest);
    } finally {
      await dispatch(syncNow());
    }
  },
);
