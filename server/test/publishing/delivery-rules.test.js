import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planAfterError, planAfterResult } from '../../src/features/publishing/delivery-plan.js';
import { createTeamWithApprovedPost, createTeamWithDeliveries, START_TIME } from './memory-team.js';

const START_MS = Date.parse(START_TIME);
const NEW_TASK = { startedAt: START_TIME, failureCount: 0, checkpoint: {} };
const ATTEMPTED_TASK = { ...NEW_TASK, checkpoint: { publishAttemptedAtMs: START_MS } };
const OUTAGE = { kind: 'retry', code: 'unreachable' };

const getDeliveryStates = (team) =>
  Object.fromEntries(team.listRecords('delivery').map(({ network, state }) => [network, state]));

test('a scheduled post is not claimed before its time', () => {
  const team = createTeamWithApprovedPost();

  team.runCommand('check');

  assert.equal(team.getPost().state, 'scheduled');
});

test('a claimed post is frozen', () => {
  const team = createTeamWithDeliveries({ facebook: 'sending' });

  const errorCodes = [
    team.updatePost({ caption: 'Late edit' }),
    team.sendIntent('withdraw'),
    team.deletePost(),
  ];

  assert.deepEqual(errorCodes, ['post_state', 'post_state', 'post_state']);
});

test('one refusal fails the post', () => {
  const team = createTeamWithDeliveries({ instagram: 'failed', facebook: 'published' });

  assert.equal(team.getPost().state, 'failed');
});

test('a retry resets only the failed deliveries', () => {
  const team = createTeamWithDeliveries({ instagram: 'failed', facebook: 'published' });

  team.sendIntent('retry');

  assert.deepEqual(getDeliveryStates(team), { instagram: 'pending', facebook: 'published' });
});

test('a retry is refused once the sponsor has left', () => {
  const team = createTeamWithDeliveries({ facebook: 'failed' });
  team.updateMember('sponsor', { isActive: false });

  assert.equal(team.sendIntent('retry'), 'sponsor_unavailable');
});

test('skipping the failed networks publishes the post', () => {
  const team = createTeamWithDeliveries({ instagram: 'failed', facebook: 'published' });

  team.sendIntent('skip');

  assert.equal(team.getPost().state, 'published');
});

for (const state of ['published', 'unconfirmed']) {
  test(`a failed post with a delivery that is ${state} cannot be withdrawn or deleted`, () => {
    const team = createTeamWithDeliveries({ instagram: 'failed', facebook: state });

    assert.deepEqual([team.sendIntent('withdraw'), team.deletePost()], ['post_live', 'post_live']);
  });
}

test('a post that failed everywhere can go back to draft', () => {
  const team = createTeamWithDeliveries({ facebook: 'failed' });

  team.sendIntent('withdraw');

  assert.equal(team.getPost().state, 'draft');
});

test('confirming that a delivery is live publishes the post', () => {
  const team = createTeamWithDeliveries({ facebook: 'unconfirmed' });

  team.sendIntent('confirmLive', { network: 'facebook' });

  assert.equal(team.getPost().state, 'published');
});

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
