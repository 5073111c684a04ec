import { selectRecordsByIds } from '../sync/record-queries.js';
import { selectUnpublishedPostIds } from './queries.js';
import { runTransition } from './transitions.js';

/** Runs in the transaction that links the account, so that no post is claimed in between. */
export async function handleAccountWrite(context, transaction, { nextRecord: account }) {
  const postIds = await selectUnpublishedPostIds(transaction, account.network);
  for (const post of await selectRecordsByIds(transaction, 'post', postIds)) {
    await runTransition(context, transaction, post, { type: 'changeAccount', account });
  }
}
