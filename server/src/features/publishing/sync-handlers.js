// What follows from a write to a publishing record, whether an op or the server made it.
import { getDeliveryId, isSubmitted } from '@outlap/domain/posts';
import { releaseOutputHold, setOutputHold } from '../media/service.js';
import { selectRecord } from '../sync/record-queries.js';
import { deleteTask, makeTasksDue, upsertTask } from './delivery-queries.js';
import { EMAILS_BY_EVENT_TYPE } from './email-texts.js';
import { PREPARE_POST_JOB, SEND_POST_EMAIL_JOB } from './job-names.js';

const needsOutput = (post) => !['draft', 'published'].includes(post.state);
const needsRenditions = (post) => isSubmitted(post) && !post.isMediaReady;
const isReviewable = (post) => post.state === 'awaiting_approval' && post.isMediaReady;

function enqueueEmail({ jobQueue }, transaction, data) {
  const { teamId } = transaction;
  return jobQueue.enqueue(transaction, SEND_POST_EMAIL_JOB, { teamId, ...data });
}

async function updateOutputHold(transaction, previousPost, post) {
  const { id: holderId, outputId } = post;
  if (previousPost?.outputId === outputId && needsOutput(previousPost) === needsOutput(post)) {
    return;
  }
  if (outputId && (await selectRecord(transaction, 'mediaOutput', outputId))) {
    await setOutputHold(transaction, { holderId, outputId, blocksDeletion: needsOutput(post) });
  } else {
    await releaseOutputHold(transaction, holderId);
  }
}

async function handlePostWrite(context, transaction, { record, nextRecord: post }) {
  if (!post) {
    return releaseOutputHold(transaction, record.id);
  }
  await updateOutputHold(transaction, record, post);

  const { id: postId, contentVersion } = post;
  const isPreparing = record && needsRenditions(record) && record.contentVersion === contentVersion;
  if (needsRenditions(post) && !isPreparing) {
    const data = { teamId: transaction.teamId, postId, contentVersion };
    await context.jobQueue.enqueue(transaction, PREPARE_POST_JOB, data);
  }
  if (isReviewable(post) && !isReviewable(record)) {
    await enqueueEmail(context, transaction, { postId, emailName: 'approvalRequest' });
  }
  if (post.isStopped && !record.isStopped) {
    const deliveryIds = post.networks.map((network) => getDeliveryId(postId, network));
    await makeTasksDue(transaction, deliveryIds, new Date(context.clock.now()));
  }
}

async function handleDeliveryWrite({ clock }, transaction, { record, nextRecord: delivery }) {
  const wasActive = ['pending', 'sending'].includes(record?.state);
  if (delivery.state === 'pending' && !wasActive) {
    await upsertTask(transaction, delivery.id, new Date(clock.now()));
  }
  // A person has checked the account, so the checkpoint has no further use.
  if (record?.state === 'unconfirmed' && delivery.state !== 'pending') {
    await deleteTask(transaction, delivery.id);
  }
}

async function handleEventWrite(context, transaction, { nextRecord: event }) {
  for (const emailName of EMAILS_BY_EVENT_TYPE[event.type] ?? []) {
    const data = { postId: event.postId, eventId: event.id, emailName };
    await enqueueEmail(context, transaction, data);
  }
}

export const syncHandlers = {
  post: { afterWrite: handlePostWrite },
  delivery: { afterWrite: handleDeliveryWrite },
  postEvent: { afterWrite: handleEventWrite },
};
