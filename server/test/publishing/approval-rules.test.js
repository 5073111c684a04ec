import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createTeamAwaitingApproval,
  createTeamWithApprovedPost,
  createTeamWithDraft,
  POST_TIME,
} from './memory-team.js';

const AFTER_POST_TIME = '2027-05-16T17:30:00.000Z';
const NEXT_DAY = '2027-05-17T09:00:00.000Z';

test('a draft that needs approval cannot be scheduled', () => {
  const team = createTeamWithDraft();

  assert.equal(team.sendIntent('schedule', { scheduledAt: POST_TIME }), 'approval_required');
});

test('an admin cannot publish a post that awaits approval', () => {
  const team = createTeamAwaitingApproval();

  assert.equal(team.sendIntent('schedule', {}, 'admin'), 'approval_required');
});

test('approval schedules the post for its time', () => {
  const { state, scheduledAt } = createTeamWithApprovedPost().getPost();

  assert.deepEqual({ state, scheduledAt }, { state: 'scheduled', scheduledAt: POST_TIME });
});

test('a payload cannot write the state or the approval', () => {
  const team = createTeamAwaitingApproval();

  team.updatePost({ state: 'scheduled', approvedContentVersion: 1 });

  assert.equal(team.getPost().state, 'awaiting_approval');
  assert.equal(team.getPost().approvedContentVersion, null);
});

const CONTENT_EDITS = {
  caption: () => ({ caption: 'P1 in qualifying' }),
  output: (team) => ({ outputId: team.addOutput() }),
  networks: ({ getPost }) => ({
    networks: ['facebook', 'instagram'],
    networkOptions: { ...getPost().networkOptions, instagram: { isPaidPartnership: true } },
  }),
  framing: ({ getPost }) => ({
    networkOptions: { facebook: { ...getPost().networkOptions.facebook, framing: 'square' } },
  }),
};

for (const [name, createEdit] of Object.entries(CONTENT_EDITS)) {
  test(`editing the ${name} voids an approval`, () => {
    const team = createTeamWithApprovedPost();

    team.updatePost(createEdit(team));

    assert.equal(team.getPost().state, 'awaiting_approval');
  });
}

test('saving the same content keeps an approval', () => {
  const team = createTeamWithApprovedPost();
  const { caption, networkOptions } = team.getPost();

  team.updatePost({ caption, networkOptions });

  assert.equal(team.getPost().state, 'scheduled');
});

test('a new time keeps an approval', () => {
  const team = createTeamWithApprovedPost();

  team.sendIntent('schedule', { scheduledAt: NEXT_DAY });

  const { state, scheduledAt } = team.getPost();
  assert.deepEqual({ state, scheduledAt }, { state: 'scheduled', scheduledAt: NEXT_DAY });
});

test('an update cannot change the time of a submitted post', () => {
  assert.equal(createTeamWithApprovedPost().updatePost({ scheduledAt: null }), 'post_state');
});

test('a decision on content that has since changed is refused', () => {
  const team = createTeamAwaitingApproval();
  team.updatePost({ caption: 'P1 in qualifying' });

  assert.equal(team.reviewPost('approve', { contentVersion: 1 }), 'review_stale');
});

test('a decision before the renditions exist is refused', () => {
  const team = createTeamWithDraft();
  team.sendIntent('requestApproval', { scheduledAt: POST_TIME });

  assert.equal(team.reviewPost('approve'), 'review_stale');
});

test('an intent on content that has since changed is refused', () => {
  const team = createTeamWithDraft({ needsApproval: false });
  team.updatePost({ caption: 'P1 in qualifying' }, 'admin');

  assert.equal(team.sendIntent('schedule', { contentVersion: 1 }), 'post_changed');
});

test('another sponsor cannot approve', () => {
  const team = createTeamAwaitingApproval();

  assert.equal(team.reviewPost('approve', {}, 'otherSponsor'), 'review_closed');
});

test('an admin cannot approve', () => {
  assert.equal(createTeamAwaitingApproval().reviewPost('approve', {}, 'admin'), 'forbidden');
});

test('a rejection needs a comment', () => {
  assert.equal(createTeamAwaitingApproval().reviewPost('reject', { comment: '  ' }), 'invalid');
});

test('a rejection returns the post to draft with the comment and its moment', () => {
  const team = createTeamAwaitingApproval();

  team.reviewPost('reject', { comment: 'Our logo is hidden', atSec: 12 });

  const { state, rejectComment, rejectAtSec } = team.getPost();
  assert.deepEqual([state, rejectComment, rejectAtSec], ['draft', 'Our logo is hidden', 12]);
});

test('a member cannot remove the requirement from a withdrawn post', () => {
  const team = createTeamAwaitingApproval();
  team.sendIntent('withdraw');

  assert.equal(team.updatePost({ needsApproval: false }), 'forbidden');
});

test('a member cannot change the sponsor of a submitted post', () => {
  const team = createTeamAwaitingApproval();

  assert.equal(team.updatePost({ sponsorMemberId: team.memberIds.otherSponsor }), 'forbidden');
});

test('removing the requirement makes a draft, and the history names the admin', () => {
  const team = createTeamAwaitingApproval({ scheduledAt: null });

  team.updatePost({ needsApproval: false, sponsorMemberId: null }, 'admin');

  const { type, memberId } = team.listRecords('postEvent').at(-1);
  assert.equal(team.getPost().state, 'draft');
  assert.deepEqual([type, memberId], ['approver_changed', team.memberIds.admin]);
});

test('a new sponsor does not inherit an approval', () => {
  const team = createTeamWithApprovedPost();
  team.updatePost({ sponsorMemberId: team.memberIds.otherSponsor }, 'admin');

  assert.equal(team.sendIntent('schedule'), 'approval_required');
});

test('a post whose time passes stays awaiting approval and is flagged', () => {
  const team = createTeamAwaitingApproval();
  team.setTime(AFTER_POST_TIME);

  team.runCommand('check');

  const { state, isOverdue } = team.getPost();
  assert.deepEqual({ state, isOverdue }, { state: 'awaiting_approval', isOverdue: true });
});

test('a late approval schedules the post without a time, and nothing goes out', () => {
  const team = createTeamAwaitingApproval();
  team.setTime(AFTER_POST_TIME);

  team.reviewPost('approve');
  team.runCommand('check');

  const { state, scheduledAt } = team.getPost();
  assert.deepEqual({ state, scheduledAt }, { state: 'scheduled', scheduledAt: null });
});

test('a late-approved post that is edited and approved again still waits for a time', () => {
  const team = createTeamAwaitingApproval();
  team.setTime(AFTER_POST_TIME);
  team.reviewPost('approve');

  team.updatePost({ caption: 'P1 in qualifying' });
  team.reviewPost('approve');
  team.runCommand('check');

  assert.equal(team.getPost().state, 'scheduled');
});

test('a schedule that reaches the server after its time does not go out', () => {
  const team = createTeamWithDraft({ needsApproval: false });
  team.setTime(AFTER_POST_TIME);

  team.sendIntent('schedule', { scheduledAt: POST_TIME });
  team.runCommand('completeMedia');
  team.runCommand('check');

  assert.deepEqual(team.listEventTypes(), ['time_missed']);
});

test('a "Publish now" post goes out on approval', () => {
  const team = createTeamWithApprovedPost({ scheduledAt: null });

  team.runCommand('check');

  assert.equal(team.getPost().state, 'publishing');
});

test('the reminder is due two hours before the deadline', () => {
  assert.equal(createTeamAwaitingApproval().getPost().nextCheckAt, '2027-05-16T15:00:00.000Z');
});

test('a new time brings no second reminder', () => {
  const team = createTeamAwaitingApproval();
  team.setTime('2027-05-16T15:00:00.000Z');
  team.runCommand('check');

  team.sendIntent('requestApproval', { scheduledAt: NEXT_DAY });

  assert.equal(team.getPost().nextCheckAt, NEXT_DAY);
});

for (const [name, values] of Object.entries({
  leaves: { isActive: false },
  'becomes a member': { role: 'member' },
})) {
  test(`an approved post returns to draft when its sponsor ${name}`, () => {
    const team = createTeamWithApprovedPost();
    team.updateMember('sponsor', values);
    team.setTime(POST_TIME);

    team.runCommand('check');

    const { state, draftReason } = team.getPost();
    assert.deepEqual({ state, draftReason }, { state: 'draft', draftReason: 'sponsor_left' });
  });
}

test('the free tier cannot schedule', () => {
  const team = createTeamWithDraft({ tier: 'free' });

  assert.equal(team.sendIntent('requestApproval', { scheduledAt: POST_TIME }), 'tier_limit');
});

test('the free tier can publish on approval', () => {
  const team = createTeamWithApprovedPost({ tier: 'free', scheduledAt: null });

  assert.equal(team.getPost().state, 'scheduled');
});

test('a post that a network would refuse cannot be submitted', () => {
  const team = createTeamWithDraft({ networks: ['youtube'], needsApproval: false });
  team.updatePost({ outputId: team.addOutput({ kind: 'image', durationSec: null }) });

  assert.equal(team.sendIntent('schedule'), 'post_incomplete');
});

test('an edit cannot remove the disclosure from a submitted post', () => {
  assert.equal(createTeamAwaitingApproval().updatePost({ networkOptions: {} }), 'post_incomplete');
});
