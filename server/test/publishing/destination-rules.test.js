import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createTeamAwaitingApproval,
  createTeamWithApprovedPost,
  createTeamWithDeliveries,
  createTeamWithDraft,
  POST_TIME,
} from './memory-team.js';

test('another account sends an approved post back to its sponsor', () => {
  const team = createTeamWithApprovedPost();

  team.linkAccount('facebook', 'Second');

  const { state, destinations } = team.getPost();
  assert.deepEqual([state, destinations.facebook.displayName], ['awaiting_approval', 'Second']);
});

test('linking the approved account again keeps the approval', () => {
  const team = createTeamWithApprovedPost();

  team.linkAccount('facebook', 'First');

  assert.equal(team.getPost().state, 'scheduled');
});

test('another account on a network that the post does not use keeps the approval', () => {
  const team = createTeamWithApprovedPost();

  team.linkAccount('youtube', 'Second');

  assert.equal(team.getPost().state, 'scheduled');
});

test('an offline approval for the previous account is refused', () => {
  const team = createTeamAwaitingApproval();

  team.linkAccount('facebook', 'Second');

  assert.equal(team.reviewPost('approve', { contentVersion: 1 }), 'review_stale');
});

test('another account voids the approval that a withdrawn post still has', () => {
  const team = createTeamWithApprovedPost();
  team.sendIntent('withdraw');

  team.linkAccount('facebook', 'Second');

  assert.equal(team.sendIntent('schedule'), 'approval_required');
});

test('a post that failed on the previous account needs approval for the new one', () => {
  const team = createTeamWithDeliveries({ facebook: 'failed' });
  team.linkAccount('facebook', 'Second');

  team.sendIntent('withdraw');
  team.sendIntent('requestApproval');
  team.runCommand('completeMedia');

  const { state, destinations } = team.getPost();
  assert.deepEqual([state, destinations.facebook.displayName], ['awaiting_approval', 'Second']);
});

test('a post without approval follows the new account', () => {
  const team = createTeamWithDraft({ needsApproval: false });
  team.sendIntent('schedule', { scheduledAt: POST_TIME });
  team.runCommand('completeMedia');

  team.linkAccount('facebook', 'Second');

  const { state, destinations } = team.getPost();
  assert.deepEqual([state, destinations.facebook.displayName], ['scheduled', 'Second']);
});
