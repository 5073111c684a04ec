// Seeded random steps against the real API, PostgreSQL and workers. The test judges each live post
// by what the sponsor saw and what the fake network received, and reads no approval field.
import assert from 'node:assert/strict';
import { createHash, randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import { injectFault, linkFakeAccount, listFakePosts } from '../../dev/networks/client.js';
import { reviewPost, sendIntent, submitPost } from '../../dev/post-client.js';
import { setUpTestServer } from '../support/test-server.js';
import { createPublishingTeam, getTimeIn } from './publishing-team.js';

const SEED = 20270516;
const RUN_COUNT = 4;
const STEP_COUNT = 24;

const server = setUpTestServer();

const updatePost = ({ author, post }, values) => author.pushOp('update', 'post', post.id, values);
const setSponsorRole = ({ owner, sponsor }, role) =>
  owner.call('PUT', `/members/${sponsor.member.id}/role`, { role });

/** The workers have nothing left to do for the post. */
function isIdle({ state, isMediaReady, isPublishNow }) {
  const isSubmitted = ['awaiting_approval', 'scheduled'].includes(state);
  const isSending = state === 'publishing' || (state === 'scheduled' && isPublishNow);
  return !isSending && (isMediaReady || !isSubmitted);
}

async function waitUntilIdle(run) {
  run.post = await run.author.waitForRecord('post', run.post.id, isIdle);
}

async function listLivePosts({ linkedAccounts }) {
  const postLists = await Promise.all(
    linkedAccounts.map((account) => listFakePosts(server.url, account)),
  );
  return postLists.flat().map(({ accountId, caption, sha256 }) => ({ accountId, caption, sha256 }));
}

async function readSponsorView({ sponsor, post: { id } }) {
  const post = await sponsor.getRecord('post', id);
  if (post?.state !== 'awaiting_approval') {
    return undefined;
  }
  const { renditions } = await sponsor.call('GET', `/posts/${id}/renditions`);
  const bytes = await sponsor.call('GET', renditions[0].url);
  const content = {
    accountId: post.destinations.facebook.remoteId,
    caption: `${post.caption}\n\nPaid partnership`,
    sha256: createHash('sha256').update(bytes).digest('hex'),
  };
  return { post, content };
}

// Each step takes the run and a flag that varies its arguments. A refused op is a valid outcome.
const STEPS = {
  editCaption: (run) => updatePost(run, { caption: randomUUID() }),
  editFraming(run, isSquare) {
    const framing = isSquare ? 'square' : 'original';
    const facebook = { ...run.post.networkOptions.facebook, framing };
    return updatePost(run, { networkOptions: { facebook } });
  },
  forgeState: (run) =>
    updatePost(run, { state: 'scheduled', approvedContentVersion: run.post.contentVersion }),
  removeRequirement: (run) => updatePost(run, { needsApproval: false }),
  requestApproval: ({ author, post }, isScheduled) =>
    sendIntent(author, post, 'requestApproval', {
      scheduledAt: isScheduled ? getTimeIn(server, 600) : null,
    }),
  publishNow: ({ owner, post }) => sendIntent(owner, post, 'schedule'),
  withdraw: ({ author, post }) => sendIntent(author, post, 'withdraw'),
  retry: ({ author, post }) => sendIntent(author, post, 'retry'),
  refuseNextRequest: ({ linkedAccounts }) =>
    injectFault(server.url, linkedAccounts.at(-1), { type: 'refuse', step: 'publish' }),
  async linkAccount({ owner, linkedAccounts }) {
    linkedAccounts.push(await linkFakeAccount(owner, 'facebook'));
  },
  // The sponsor decides on the view that they last synced, which may be out of date.
  async approve(run, shouldSync) {
    run.view = (shouldSync && (await readSponsorView(run))) || run.view;
    run.approvedContents.push(run.view.content);
    await reviewPost(run.sponsor, run.view.post, 'approve');
  },
  syncAndApprove: (run) => STEPS.approve(run, true),
  reject: ({ sponsor, post }) => reviewPost(sponsor, post, 'reject', { comment: 'Noted' }),
  async publishWithoutSponsor(run) {
    const livePosts = await listLivePosts(run);
    await setSponsorRole(run, 'member');
    await STEPS.publishNow(run);
    await STEPS.retry(run);
    await waitUntilIdle(run);
    assert.deepEqual(await listLivePosts(run), livePosts);
    await setSponsorRole(run, 'sponsor');
  },
};

const FREQUENT_STEPS = ['syncAndApprove', 'publishNow', 'requestApproval', 'linkAccount'];
const stepArbitrary = fc.tuple(
  fc.constantFrom(...Object.keys(STEPS), ...FREQUENT_STEPS, ...FREQUENT_STEPS),
  fc.boolean(),
);

async function startPost(run) {
  const { author, sponsor, asset } = run;
  const fields = { sponsor, caption: randomUUID(), scheduledAt: getTimeIn(server, 600) };
  run.post = await submitPost(author, asset, fields);
  run.view = await readSponsorView(run);
}

/** Returns the number of posts that went live. */
async function runSteps(steps) {
  const team = await createPublishingTeam(server);
  const run = { ...team, linkedAccounts: [team.accounts.facebook], approvedContents: [] };
  await startPost(run);

  for (const [index, [name, flag]] of steps.entries()) {
    await STEPS[name](run, flag);
    await waitUntilIdle(run);

    for (const livePost of await listLivePosts(run)) {
      const isApproved = run.approvedContents.some((entry) => isDeepStrictEqual(entry, livePost));
      assert.ok(isApproved, `unapproved post after steps ${steps.slice(0, index + 1).join(' ')}`);
    }
    if (run.post.state === 'published') {
      await startPost(run);
    }
  }
  return (await listLivePosts(run)).length;
}

test('every live post has the file, caption and account that its sponsor approved', async () => {
  const stepLists = fc.sample(
    fc.array(stepArbitrary, { minLength: STEP_COUNT, maxLength: STEP_COUNT }),
    { seed: SEED, numRuns: RUN_COUNT },
  );

  const livePostCounts = await Promise.all(stepLists.map(runSteps));

  const livePostCount = livePostCounts.reduce((sum, count) => sum + count);
  assert.ok(livePostCount > 0, `seed ${SEED} exercises no send`);
});
