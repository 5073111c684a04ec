import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTeamWithApprovedPost, createTeamWithDeliveries } from './memory-team.js';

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

test('a retry lifts the stop of a post', () => {
  const team = createTeamWithDeliveries({ facebook: 'sending' });
  team.sendIntent('stop');
  team.recordDelivery('facebook', 'failed');

  team.sendIntent('retry');

  const { state, isStopped } = team.getPost();
  assert.deepEqual({ state, isStopped }, { state: 'publishing', isStopped: false });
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
