import { createReadyAsset } from '../../server/dev/media-client.js';
import { createPhoto } from '../../server/dev/media-fixtures.js';
import { linkFakeAccount, listFakePosts } from '../../server/dev/networks/client.js';

/** Adds a sponsor, the processed photo "Podium" and a Facebook account to the team of `owner`. */
export async function preparePublishing(owner) {
  const photo = await createPhoto({ width: 640, height: 480 });
  const [sponsor, asset, account] = await Promise.all([
    owner.addMember('sponsor', { displayName: 'Sofia Petrov' }),
    createReadyAsset(owner, photo, { name: 'Podium', kind: 'image' }),
    linkFakeAccount(owner, 'facebook'),
  ]);
  return {
    owner,
    sponsor,
    asset,
    account,
    listLivePosts: () => listFakePosts(owner.baseUrl, account),
  };
}
