// Decides what follows an attempt to deliver. A plan is `{ values?, runAtMs?, failureCount? }`:
// the delivery's new values, and when to call the network again. Without `runAtMs` the task ends.
import { isPublishAttempted } from '../networks/service.js';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

const MAX_FAILURE_COUNT = 10;
const FIRST_BACKOFF_MS = 1000;
// A post that is not live yet fails rather than go out much later than the team planned.
const MAX_DELAY_MS = HOUR_MS;
const MAX_PROCESSING_MS = 24 * HOUR_MS;
const URL_POLL_INTERVAL_MS = 10 * MINUTE_MS;

const getElapsedMs = (task, timeMs) => timeMs - Date.parse(task.startedAt);

/** A delivery that may be live is never called failed, because a retry would send it again. */
function planFailure({ checkpoint }, error) {
  if (!isPublishAttempted(checkpoint) && error.kind !== 'unknown') {
    return { values: { state: 'failed', errorCode: error.code } };
  }
  const isTransient = ['retry', 'defer'].includes(error.kind);
  const errorCode = isTransient ? 'outcome_unknown' : error.code;
  return { values: { state: 'unconfirmed', errorCode } };
}

/** TikTok gives a post's own link only after its moderation. */
export function planUrlPoll(task, nowMs) {
  const isExpired = getElapsedMs(task, nowMs) > MAX_PROCESSING_MS;
  return isExpired ? {} : { runAtMs: nowMs + URL_POLL_INTERVAL_MS };
}

export function planAfterResult(task, result, nowMs) {
  if (result.state !== 'processing') {
    const values = { state: result.state, url: result.url ?? null };
    return { values, ...(result.isUrlProvisional && planUrlPoll(task, nowMs)) };
  }
  if (getElapsedMs(task, nowMs) > MAX_PROCESSING_MS) {
    return planFailure(task, { kind: 'retry', code: 'unreachable' });
  }
  return { runAtMs: nowMs + result.retryAfterMs };
}

export function planAfterError(task, error, nowMs) {
  const failureCount = task.failureCount + 1;
  const backoffMs = FIRST_BACKOFF_MS * 2 ** task.failureCount;
  const runAtMs = nowMs + (error.retryAfterMs ?? backoffMs);
  const maxElapsedMs = isPublishAttempted(task.checkpoint) ? MAX_PROCESSING_MS : MAX_DELAY_MS;

  if (error.kind === 'retry' && failureCount < MAX_FAILURE_COUNT) {
    return { runAtMs, failureCount };
  }
  if (error.kind === 'defer' && getElapsedMs(task, runAtMs) <= maxElapsedMs) {
    const retryAt = new Date(runAtMs).toISOString();
    return { values: { state: 'pending', errorCode: error.code, retryAt }, runAtMs };
  }
  return planFailure(task, error);
}
