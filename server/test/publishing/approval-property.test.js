import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { projectRecord } from '@outlap/domain/entities';
import fc from 'fast-check';
import { createNetworkOptions } from '../../dev/post-client.js';
import { createTeamAwaitingApproval, START_TIME } from './memory-team.js';

const MINUTE_MS = 60_000;
const SPONSOR_NAMES = ['sponsor', 'otherSponsor'];

const addMinutes = (time, minutes) =>
  new Date(Date.parse(time) + minutes * MINUTE_MS).toISOString();
const getContent = ({ outputId, caption, networks, networkOptions, destinations }) => ({
  outputId,
  caption,
  networks,
  networkOptions,
  destinations,
});

// Each step takes the run, the acting member's name and a small number that varies its arguments.
const STEPS = {
  editCaption: ({ team }, actor, variant) => team.updatePost({ caption: `Lap ${variant}` }, actor),
  swapOutput: ({ team }, actor) => team.updatePost({ outputId: team.addOutput() }, actor),
  editNetworks({ team }, actor, variant) {
    const networks = variant % 2 ? ['facebook'] : ['instagram', 'facebook'];
    const networkOptions = createNetworkOptions(networks, { isSponsored: true });
    networkOptions.facebook.framing = variant > 1 ? 'square' : 'original';
    team.updatePost({ networks, networkOptions }, actor);
  },
  linkAccount: ({ team }, _actor, variant) => team.linkAccount('facebook', `Page ${variant % 2}`),
  forgeState: ({ team }, actor) =>
    team.updatePost(
      { state: 'scheduled', approvedContentVersion: team.getPost().contentVersion },
      actor,
    ),
  setRequirement(run, actor, variant) {
    const needsApproval = variant > 0;
    if (!run.team.updatePost({ needsApproval }, actor)) {
      const isAdmin = run.team.getRecord('member', run.team.memberIds[actor]).role === 'admin';
      run.isWaived = !needsApproval && (isAdmin || run.isWaived);
    }
  },
  changeSponsor: ({ team }, actor, variant) =>
    team.updatePost({ sponsorMemberId: team.memberIds[SPONSOR_NAMES[variant % 2]] }, actor),
  submit({ team }, actor, variant) {
    const scheduledAt = variant > 1 ? addMinutes(team.getTime(), 30) : null;
    team.sendIntent(variant % 2 ? 'schedule' : 'requestApproval', { scheduledAt }, actor);
  },
  withdraw: ({ team }, actor) => team.sendIntent('withdraw', {}, actor),
  retry: ({ team }, actor) => team.sendIntent('retry', {}, actor),
  // A sponsor decides on what they last synced, which may be long out of date.
  syncSponsors({ team, viewsBySponsor }) {
    for (const name of SPONSOR_NAMES) {
      const view = projectRecord('post', team.getPost(), {
        id: team.memberIds[name],
        role: 'sponsor',
      });
      viewsBySponsor[name] = view ?? viewsBySponsor[name];
    }
  },
  review({ team, viewsBySponsor, approvals }, _actor, variant) {
    const name = SPONSOR_NAMES[Number(variant === 3)];
    const view = viewsBySponsor[name];
    const decision = variant === 2 ? 'reject' : 'approve';
    if (!view) {
      return;
    }
    team.reviewPost(decision, { contentVersion: view.contentVersion, comment: 'Noted' }, name);
    if (decision === 'approve') {
      approvals.push({ memberId: team.memberIds[name], content: getContent(view) });
    }
  },
  syncAndApprove(run, actor) {
    STEPS.runWorker(run);
    STEPS.syncSponsors(run);
    STEPS.review(run, actor, 0);
    STEPS.review(run, actor, 3);
  },
  editDuringReview(run, actor, variant) {
    STEPS.syncSponsors(run);
    STEPS.editCaption(run, actor, variant);
    STEPS.review(run, actor, 0);
    STEPS.runWorker(run);
  },
  reviewAsAnyone: ({ team }, actor) =>
    SPONSOR_NAMES.includes(actor) || team.reviewPost('approve', {}, actor),
  changeRole: ({ team }, _actor, variant) =>
    team.updateMember('sponsor', {
      role: variant === 0 ? 'member' : 'sponsor',
      isActive: variant !== 1,
    }),
  advanceClock: ({ team }, _actor, variant) =>
    team.setTime(addMinutes(team.getTime(), 10 * 4 ** variant)),
  runWorker({ team }) {
    team.runCommand('completeMedia');
    team.runCommand('check');
  },
  refuseDeliveries: ({ team }) =>
    team.getPost().networks.forEach((network) => team.recordDelivery(network, 'failed')),
};

const FREQUENT_STEPS = [
  'submit',
  'syncAndApprove',
  'advanceClock',
  'runWorker',
  'refuseDeliveries',
];
const stepArbitrary = fc.tuple(
  fc.constantFrom(...Object.keys(STEPS), ...FREQUENT_STEPS, ...FREQUENT_STEPS),
  fc.constantFrom('author', 'author', 'admin', 'sponsor'),
  fc.nat(3),
);

/** Judges a send by what the sponsors saw and did, without the post's own approval fields. */
function assertSendIsAllowed({ team, approvals, isWaived }) {
  const post = team.getPost();
  const sponsor = team.getRecord('member', post.sponsorMemberId);
  const approval = { memberId: sponsor.id, content: getContent(post) };
  const isApproved = approvals.some((entry) => isDeepStrictEqual(entry, approval));
  assert.ok(isWaived || (isApproved && sponsor.isActive && sponsor.role === 'sponsor'));
}

test('random edits, reviews, role changes and clock steps never publish unapproved content', () => {
  let approvedSendCount = 0;

  const property = fc.property(
    fc.array(stepArbitrary, { minLength: 20, maxLength: 60, size: 'max' }),
    (steps) => {
      const run = {
        team: createTeamAwaitingApproval({ scheduledAt: addMinutes(START_TIME, 30) }),
        viewsBySponsor: {},
        approvals: [],
        isWaived: false,
      };
      for (const [name, actor, variant] of steps) {
        const before = run.team.getPost();
        STEPS[name](run, actor, variant);
        const after = run.team.getPost();

        if (before.state === 'publishing') {
          // Only a post without approval follows a new account.
          const { destinations } = after.needsApproval ? before : after;
          assert.deepEqual(getContent(after), { ...getContent(before), destinations });
        } else if (after.state === 'publishing') {
          assertSendIsAllowed(run);
          approvedSendCount += Number(!run.isWaived);
        }
      }
    },
  );

  fc.assert(property, { seed: 20270516, numRuns: 400 });
  assert.ok(approvedSendCount > 100, `only ${approvedSendCount} approved sends were exercised`);
});
