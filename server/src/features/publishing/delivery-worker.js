import { getNetworkOptions } from '@outlap/domain/networks';
import { isClearedToPublish } from '@outlap/domain/posts';
import { isPublishAttempted, NetworkError } from '../networks/service.js';
import { selectRecord, updateRecord } from '../sync/record-queries.js';
import { planAfterError, planAfterResult, planUrlPoll } from './delivery-plan.js';
import { deleteLeasedTask, extendLease, leaseDueTasks, releaseLease } from './delivery-queries.js';
import { startPoller } from './poller.js';
import { selectRenditionFiles } from './queries.js';
import { getCurrentTime, runTransition } from './transitions.js';

const LEASE_MS = 60_000;
const HEARTBEAT_INTERVAL_MS = 10_000;

class LeaseLostError extends Error {}

const getLeaseEnd = ({ clock }) => new Date(clock.now() + LEASE_MS);

function assertLeaseHeld(task, taskRow) {
  if (!taskRow) {
    throw new LeaseLostError(`leaseId ${task.leaseId} of delivery ${task.id} has ended`);
  }
}

function assertNotStopped(post) {
  if (post.isStopped) {
    throw new NetworkError('final', 'stopped', `post ${post.id} was stopped`);
  }
}

async function assertStillCleared(transaction, postId) {
  const post = await selectRecord(transaction, 'post', postId);
  assertNotStopped(post);
  const { needsApproval, sponsorMemberId } = post;
  const sponsor = needsApproval && (await selectRecord(transaction, 'member', sponsorMemberId));
  if (!isClearedToPublish(post, sponsor)) {
    throw new NetworkError('final', 'approval_lapsed', `post ${postId} is no longer approved`);
  }
}

async function recordDelivery(context, transaction, { postId, network }, values) {
  const post = await selectRecord(transaction, 'post', postId);
  await runTransition(context, transaction, post, { type: 'recordDelivery', network, values });
}

function loadDelivery({ database }, task) {
  return database.runInTeamScope(task.teamId, async (transaction) => {
    const delivery = await selectRecord(transaction, 'delivery', task.id);
    const post = await selectRecord(transaction, 'post', delivery.postId);
    const file = (await selectRenditionFiles(transaction, post.id))[delivery.network];
    const content = {
      caption: post.caption,
      options: getNetworkOptions(post.networkOptions, delivery.network),
      media: { key: file.storageKey, kind: post.media.kind, durationSec: file.durationSec },
    };
    return { post, delivery, content };
  });
}

function startSending(context, task, delivery) {
  return context.database.runInTeamTransaction(task.teamId, async (transaction) => {
    assertLeaseHeld(task, await extendLease(transaction, task, getLeaseEnd(context)));
    if (!isPublishAttempted(task.checkpoint)) {
      await assertStillCleared(transaction, delivery.postId);
    }
    await recordDelivery(context, transaction, delivery, { state: 'sending' });
  });
}

/** The checkpoint before each irreversible request passes the approval gate, under the team lock. */
async function saveCheckpoint(context, task, delivery, { checkpoint, isBeforePublish }) {
  const { database } = context;
  const storeCheckpoint = async (queryable) =>
    assertLeaseHeld(task, await extendLease(queryable, task, getLeaseEnd(context), checkpoint));

  if (isBeforePublish) {
    await database.runInTeamTransaction(task.teamId, async (transaction) => {
      await storeCheckpoint(transaction);
      await assertStillCleared(transaction, delivery.postId);
    });
  } else {
    await storeCheckpoint(database);
  }
  task.checkpoint = checkpoint;
}

async function attemptDelivery(context, task, { post, delivery, content }) {
  const { clock, logger, networks } = context;
  const { network } = delivery;
  try {
    if (!isPublishAttempted(task.checkpoint)) {
      assertNotStopped(post);
    }
    if (delivery.state === 'pending') {
      await startSending(context, task, delivery);
    }
    const result = await networks.publish({
      teamId: task.teamId,
      network,
      content,
      isAccountAllowed: ({ remoteId }) =>
        !post.needsApproval || remoteId === post.destinations[network]?.remoteId,
      checkpoint: task.checkpoint,
      saveCheckpoint: (checkpoint, options) =>
        saveCheckpoint(context, task, delivery, { checkpoint, ...options }),
    });
    return planAfterResult(task, result, clock.now());
  } catch (error) {
    if (error instanceof LeaseLostError || error.code === 'team_deleted') {
      throw error;
    }
    const isExpected = error instanceof NetworkError;
    logger[isExpected ? 'info' : 'error']({ err: error, deliveryId: task.id }, 'delivery failed');
    const networkError = isExpected ? error : { kind: 'retry', code: 'upload_failed' };
    return planAfterError(task, networkError, clock.now());
  }
}

/** An unconfirmed delivery keeps its task without a time, because its checkpoint is still needed. */
async function endLease(queryable, task, { values, runAtMs, failureCount }) {
  const isTaskKept = runAtMs !== undefined || values?.state === 'unconfirmed';
  const runAt = runAtMs === undefined ? null : new Date(runAtMs);
  const taskRow = isTaskKept
    ? await releaseLease(queryable, task, { runAt, failureCount })
    : await deleteLeasedTask(queryable, task);
  assertLeaseHeld(task, taskRow);
}

async function runDelivery(context, task) {
  const { database, clock } = context;
  const { post, delivery, content } = await loadDelivery(context, task);
  const plan = await attemptDelivery(context, task, { post, delivery, content });
  const isPublished = delivery.state === 'published';
  const hasFinalUrl = plan.values?.state === 'published' && plan.runAtMs === undefined;

  if (isPublished && !hasFinalUrl) {
    return endLease(database, task, planUrlPoll(task, clock.now()));
  }
  if (!plan.values) {
    return endLease(database, task, plan);
  }
  await database.runInTeamTransaction(task.teamId, async (transaction) => {
    await endLease(transaction, task, plan);
    await (isPublished
      ? updateRecord(transaction, 'delivery', { ...delivery, url: plan.values.url ?? delivery.url })
      : recordDelivery(context, transaction, delivery, plan.values));
  });
}

async function runWithHeartbeat(context, task) {
  const { database, logger } = context;
  const logHeartbeatError = (error) => logger.warn({ err: error }, 'lease was not extended');
  const heartbeat = setInterval(
    () => extendLease(database, task, getLeaseEnd(context)).catch(logHeartbeatError),
    HEARTBEAT_INTERVAL_MS,
  ).unref();
  try {
    await runDelivery(context, task);
  } catch (error) {
    // Another worker has the task, and continues from its last checkpoint.
    if (!(error instanceof LeaseLostError)) {
      throw error;
    }
  } finally {
    clearInterval(heartbeat);
  }
}

/** Sends deliveries. Each runs under a lease, which every write of its checkpoint verifies. */
export function startDeliveryWorker(context) {
  return startPoller(context, {
    name: 'delivery-worker',
    concurrency: context.config.publishingConcurrency,
    takeItems: (limit, excludedIds) =>
      leaseDueTasks(context.database, {
        now: getCurrentTime(context),
        leaseEnd: getLeaseEnd(context),
        limit,
        excludedIds,
      }),
    runItem: (task) => runWithHeartbeat(context, task),
  });
}
