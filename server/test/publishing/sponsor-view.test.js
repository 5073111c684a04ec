import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPost, reviewPost, submitPost, waitForPost } from '../../dev/post-client.js';
import { setUpTestServer } from '../support/test-server.js';
import { createPublishingTeam, getTimeIn } from './publishing-team.js';

const server = setUpTestServer();

const getRenditionStatus = async (client, post) =>
  (await client.request('GET', `/posts/${post.id}/renditions`)).status;

test('a sponsor gets only published posts and those that await their own approval', async () => {
  const { owner, author, sponsor, asset } = await createPublishingTeam(server);
  const otherSponsor = await owner.addMember('sponsor');
  await createPost(author, asset, { sponsor, caption: 'Draft' });
  await submitPost(author, asset, { caption: 'Scheduled', scheduledAt: getTimeIn(server, 60) });
  await submitPost(author, asset, { sponsor: otherSponsor, caption: 'For another sponsor' });
  await submitPost(author, asset, { sponsor, caption: 'Awaiting' });
  await waitForPost(author, await submitPost(author, asset, { caption: 'Live' }), {
    state: 'published',
  });

  const captions = (await sponsor.listRecords('post')).map((post) => post.caption);

  assert.deepEqual(captions.sort(), ['Awaiting', 'Live']);
});

test('a published post tells a sponsor nothing of its authors, history or other approver', async () => {
  const { owner, author, sponsor, asset } = await createPublishingTeam(server);
  const otherSponsor = await owner.addMember('sponsor');
  const post = await submitPost(author, asset, { sponsor: otherSponsor });
  await reviewPost(otherSponsor, post, 'approve');
  await waitForPost(author, post, { state: 'published' });

  const { changes } = await sponsor.pullChanges();

  const entities = [...new Set(changes.map((change) => change.entity))].sort();
  assert.deepEqual(entities, ['delivery', 'member', 'post', 'socialAccount', 'team']);
  assert.doesNotMatch(
    JSON.stringify(changes),
    new RegExp(`${author.member.id}|${otherSponsor.member.id}`),
  );
});

test('a sponsor keeps their own decision, but not the draft that it made', async () => {
  const { author, sponsor, asset } = await createPublishingTeam(server);
  const post = await submitPost(author, asset, { sponsor });
  await reviewPost(sponsor, post, 'reject', { comment: 'Our logo is hidden' });
  await author.updateRecord('post', post.id, { caption: 'Still being written' });

  const [review] = await sponsor.listRecords('postReview');

  assert.equal(review.content.caption, 'Pole position by two tenths');
  assert.deepEqual(await sponsor.listRecords('post'), []);
});

test('a sponsor gets no media of a post outside their view', async () => {
  const { owner, author, sponsor, asset } = await createPublishingTeam(server);
  const post = await submitPost(author, asset, { sponsor: await owner.addMember('sponsor') });

  assert.equal(await getRenditionStatus(sponsor, post), 404);
});

test('another team gets no media of a post', async () => {
  const { author, sponsor, asset } = await createPublishingTeam(server);
  const post = await submitPost(author, asset, { sponsor });

  assert.equal(await getRenditionStatus(await server.createOwner(), post), 404);
});

test('a sponsor cannot edit the post that they review', async () => {
  const { author, sponsor, asset } = await createPublishingTeam(server);
  const post = await submitPost(author, asset, { sponsor });

  const { error } = await sponsor.pushOp('update', 'post', post.id, { caption: 'Buy our oil' });

  assert.equal(error.code, 'forbidden');
});
