import { getNetworkOptions, getRenditionSpec } from '@outlap/domain/networks';
import { isSubmitted } from '@outlap/domain/posts';
import { requestRendition } from '../media/service.js';
import { selectRecord, selectRecords } from '../sync/record-queries.js';
import { PREPARE_POST_JOB } from './job-names.js';
import { replaceRenditions } from './queries.js';
import { runTransition } from './transitions.js';

// The delay between polls grows by a second for each POLLS_PER_DELAY_STEP, as a long encode goes on.
const FIRST_POLL_DELAY_SEC = 0.3;
const POLLS_PER_DELAY_STEP = 10;
const MAX_POLL_DELAY_SEC = 10;

async function requestRenditions(context, transaction, post) {
  const renditions = [];
  for (const network of post.networks) {
    const options = getNetworkOptions(post.networkOptions, network);
    const spec = getRenditionSpec(network, post.media, options);
    const request = { outputId: post.outputId, spec };
    renditions.push({ network, ...(await requestRendition(context, transaction, request)) });
  }
  return renditions;
}

/** Gets each network's file for a submitted post. It enqueues itself again until they all exist. */
export function prepareRenditions(context, { teamId, postId, contentVersion, pollCount = 0 }) {
  return context.database.runInTeamTransaction(teamId, async (transaction) => {
    const post = await selectRecord(transaction, 'post', postId);
    if (post?.contentVersion !== contentVersion || !isSubmitted(post) || post.isMediaReady) {
      return;
    }
    const renditions = await requestRenditions(context, transaction, post);

    if (renditions.some(({ status }) => status === 'failed')) {
      await runTransition(context, transaction, post, { type: 'failMedia', contentVersion });
    } else if (renditions.every(({ status }) => status === 'ready')) {
      const files = Object.fromEntries(renditions.map(({ network, file }) => [network, file]));
      await replaceRenditions(transaction, postId, files);
      const accounts = await selectRecords(transaction, 'socialAccount');
      const command = { type: 'completeMedia', contentVersion, accounts };
      await runTransition(context, transaction, post, command);
    } else {
      const data = { teamId, postId, contentVersion, pollCount: pollCount + 1 };
      const startAfter = Math.min(
        FIRST_POLL_DELAY_SEC + pollCount / POLLS_PER_DELAY_STEP,
        MAX_POLL_DELAY_SEC,
      );
      await context.jobQueue.enqueue(transaction, PREPARE_POST_JOB, data, { startAfter });
    }
  });
}
