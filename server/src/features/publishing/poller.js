import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 400;
const SHUTDOWN_TIMEOUT_MS = 15_000;

/**
 * Runs up to `concurrency` items at a time, so that one slow item delays no other.
 * `takeItems(limit, runningIds)` returns the next due ones, each with an `id`.
 */
export function startPoller({ logger }, { name, concurrency, takeItems, runItem }) {
  const runsById = new Map();
  let wakeController = new AbortController();
  let hasBacklog = false;
  let isStopped = false;

  const pollNow = () => wakeController.abort();
  const logError = (error) => {
    if (error.code !== 'team_deleted') {
      logger.error({ err: error, poller: name }, 'poller failed');
    }
  };

  async function runTrackedItem(item) {
    try {
      await runItem(item);
      if (hasBacklog) {
        pollNow();
      }
    } catch (error) {
      logError(error);
    }
    runsById.delete(item.id);
  }

  async function startDueItems() {
    const limit = concurrency - runsById.size;
    const items = limit > 0 ? await takeItems(limit, [...runsById.keys()]) : [];
    hasBacklog = items.length === limit;
    items.forEach((item) => runsById.set(item.id, runTrackedItem(item)));
  }

  async function pollUntilStopped() {
    while (!isStopped) {
      wakeController = new AbortController();
      await startDueItems().catch(logError);
      // It rejects only when pollNow aborts it.
      await sleep(POLL_INTERVAL_MS, undefined, { signal: wakeController.signal }).catch(() => {});
    }
    await Promise.all(runsById.values());
  }

  const completion = pollUntilStopped();

  function stop() {
    isStopped = true;
    pollNow();
    return Promise.race([completion, sleep(SHUTDOWN_TIMEOUT_MS, undefined, { ref: false })]);
  }

  return { pollNow, stop };
}
