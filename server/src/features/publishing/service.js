import { projectRecord } from '@outlap/domain/entities';
import { DomainError } from '@outlap/domain/errors';
import { selectRecord } from '../sync/record-queries.js';
import { reloadMember } from '../teams/membership.js';
import { selectRenditionFiles } from './queries.js';

// Long enough to watch a full race.
const URL_LIFETIME_SEC = 4 * 60 * 60;

/** Returns signed URLs of the files that the networks receive, for a post that `member` may see. */
export function getPostRenditions({ database, fileSigner }, member, postId) {
  return database.runInTeamSnapshot(member.teamId, async (transaction) => {
    const post = await selectRecord(transaction, 'post', postId);
    if (!post || !projectRecord('post', post, await reloadMember(transaction, member))) {
      throw new DomainError('not_found', `post ${postId} does not exist`);
    }
    const hasFiles =
      post.isMediaReady && (await selectRecord(transaction, 'mediaOutput', post.outputId));
    const files = await selectRenditionFiles(transaction, postId);

    const renditions = (hasFiles ? post.networks : []).map((network) => {
      const { storageKey, thumbnailKey, width, height } = files[network];
      const url = fileSigner.createSignedPath(storageKey, URL_LIFETIME_SEC);
      const thumbnailUrl = fileSigner.createSignedPath(thumbnailKey, URL_LIFETIME_SEC);
      return { network, url, thumbnailUrl, width, height };
    });
    return { contentVersion: post.contentVersion, renditions };
  });
}
