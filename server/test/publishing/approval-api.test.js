import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import {
  createPost,
  reviewPost,
  sendIntent,
  submitPost,
  waitForPost,
} from '../../dev/post-client.js';
import { waitForAsset } from '../../dev/media-client.js';
import { checkPostsWithoutSponsor } from '../../src/features/publishing/post-checker.js';
import { setUpTestServer } from '../support/test-server.js';
import { createPublishingTeam, deactivateMember, getTimeIn, MINUTE_MS } from './publishing-team.js';

const server = setUpTestServer();

async function createTeamAwaitingApproval(fields) {
  const team = await createPublishingTeam(server);
  const post = await submitPost(team.author, team.asset, { sponsor: team.sponsor, ...fields });
  return { ...team, post };
}

test('the network receives the very file that the sponsor saw', async () => {
  const networkOptions = {
    facebook: { framing: 'square', isPaidPartnership: true, disclosureText: 'Ad' },
  };
  const { author, sponsor, post, listLivePosts } = await createTeamAwaitingApproval({
    networkOptions,
  });
  const { renditions } = await sponsor.call('GET', `/posts/${post.id}/renditions`);
  const seenBytes = await sponsor.call('GET', renditions[0].url);

  await reviewPost(sponsor, post, 'approve');
  await waitForPost(author, post, { state: 'published' });

  const [livePost] = await listLivePosts();
  assert.equal(livePost.sha256, createHash('sha256').update(seenBytes).digest('hex'));
  assert.equal(livePost.caption, 'Pole position by two tenths\n\nAd');
});

test('an approved post goes out at its time', async () => {
  const scheduledAt = getTimeIn(server, 3);
  const { author, sponsor, post } = await createTeamAwaitingApproval({ scheduledAt });
  await reviewPost(sponsor, post, 'approve');

  server.clock.advance(3 * MINUTE_MS);

  const { publishedAt } = await waitForPost(author, post, { state: 'published' });
  assert.ok(publishedAt >= scheduledAt);
});

test('an unapproved post is flagged for both sides when its time passes', async () => {
  const { author, sponsor, post, listLivePosts } = await createTeamAwaitingApproval({
    scheduledAt: getTimeIn(server, 3),
  });

  server.clock.advance(3 * MINUTE_MS);

  await waitForPost(author, post, { state: 'awaiting_approval', isOverdue: true });
  assert.equal((await sponsor.getRecord('post', post.id)).isOverdue, true);
  assert.deepEqual(await listLivePosts(), []);
});

test('an edit that races an approval never publishes the edited caption', async () => {
  const { author, sponsor, post, listLivePosts } = await createTeamAwaitingApproval();

  const [edit] = await Promise.all([
    author.pushOp('update', 'post', post.id, { caption: 'Not approved' }),
    reviewPost(sponsor, post, 'approve'),
  ]);

  const isEdited = edit.status === 'applied';
  await waitForPost(author, post, { state: isEdited ? 'awaiting_approval' : 'published' });
  const captions = (await listLivePosts()).map((livePost) => livePost.caption);
  assert.deepEqual(captions, isEdited ? [] : ['Pole position by two tenths\n\nPaid partnership']);
});

test('the database refuses an unapproved post in the scheduled state', async () => {
  const { owner, post } = await createTeamAwaitingApproval();

  const write = server.context.database.runInTeamTransaction(owner.member.teamId, (transaction) =>
    transaction.query(`UPDATE posts SET state = 'scheduled' WHERE id = $1`, [post.id]),
  );

  await assert.rejects(write, { constraint: 'posts_approval_gate' });
});

test('a post keeps its output and its renditions after the asset is reprocessed', async () => {
  const { author, sponsor, asset, post } = await createTeamAwaitingApproval();

  await author.call('POST', `/media/${asset.id}/process`, { watermark: false });
  await waitForAsset(author, asset.id, ({ outputId }) => outputId !== asset.outputId);
  await reviewPost(sponsor, post, 'approve');

  assert.equal((await waitForPost(author, post, { state: 'published' })).outputId, asset.outputId);
});

test('the asset of a submitted post cannot be deleted', async () => {
  const { author, asset } = await createTeamAwaitingApproval();

  assert.equal((await author.pushOp('delete', 'mediaAsset', asset.id)).error.code, 'in_use');
});

test('a published post outlives its asset', async () => {
  const { author, sponsor, asset } = await createPublishingTeam(server);
  const post = await submitPost(author, asset);
  await waitForPost(author, post, { state: 'published' });

  await author.deleteRecord('mediaAsset', asset.id);

  assert.equal((await sponsor.getRecord('post', post.id)).title, 'Podium');
  assert.deepEqual((await sponsor.call('GET', `/posts/${post.id}/renditions`)).renditions, []);
});

test('the posts of a sponsor who left return to draft before they are due', async () => {
  const { author, sponsor, post } = await createTeamAwaitingApproval({
    scheduledAt: getTimeIn(server, 600),
  });
  await reviewPost(sponsor, post, 'approve');
  await deactivateMember(server, sponsor);

  await checkPostsWithoutSponsor(server.context);

  assert.equal((await author.getRecord('post', post.id)).draftReason, 'sponsor_left');
});

test('the server refuses scheduling on the free tier', async () => {
  const { author, asset } = await createPublishingTeam(server, { tier: 'free' });
  const post = await createPost(author, asset);

  const { error } = await sendIntent(author, post, 'schedule', {
    scheduledAt: getTimeIn(server, 60),
  });

  assert.equal(error.code, 'tier_limit');
});
