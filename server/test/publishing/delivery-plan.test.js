import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planAfterError, planAfterResult } from '../../src/features/publishing/delivery-plan.js';

const START_TIME = '2027-05-16T12:00:00.000Z';
const START_MS = Date.parse(START_TIME);
const NEW_TASK = { startedAt: START_TIME, failureCount: 0, checkpoint: {} };
const ATTEMPTED_TASK = { ...NEW_TASK, checkpoint: { publishAttemptedAtMs: START_MS } };
const OUTAGE = { kind: 'retry', code: 'unreachable' };

test('the backoff doubles with each failure', () => {
  const plan = planAfterError({ ...NEW_TASK, failureCount: 3 }, OUTAGE, START_MS);

  assert.deepEqual(plan, { runAtMs: START_MS + 8000, failureCount: 4 });
});

test('the tenth failure fails the delivery', () => {
  const plan = planAfterError({ ...NEW_TASK, failureCount: 9 }, OUTAGE, START_MS);

  assert.deepEqual(plan, { values: { state: 'failed', errorCode: 'unreachable' } });
});

test('giving up after the irreversible request leaves the delivery unconfirmed', () => {
  const plan = planAfterError({ ...ATTEMPTED_TASK, failureCount: 9 }, OUTAGE, START_MS);

  assert.deepEqual(plan, { values: { state: 'unconfirmed', errorCode: 'outcome_unknown' } });
});

test('a quota that resets in over an hour fails the delivery', () => {
  const error = { kind: 'defer', code: 'daily_limit', retryAfterMs: 2 * 3_600_000 };

  assert.deepEqual(planAfterError(NEW_TASK, error, START_MS), {
    values: { state: 'failed', errorCode: 'daily_limit' },
  });
});

test('processing that never ends leaves the delivery unconfirmed after a day', () => {
  const result = { state: 'processing', retryAfterMs: 1000 };

  const plan = planAfterResult(ATTEMPTED_TASK, result, START_MS + 25 * 3_600_000);

  assert.equal(plan.values.state, 'unconfirmed');
});
