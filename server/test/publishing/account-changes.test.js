import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { injectFault, linkFakeAccount, listFakePosts } from '../../dev/networks/client.js';
import { reviewPost, sendIntent, submitPost, waitForPost } from '../../dev/post-client.js';
import { setUpTestServer } from '../support/test-server.js';
import { createPublishingTeam, getTimeIn, waitForEmail } from './publishing-team.js';

const server = setUpTestServer();

const linkAcademy = (owner) => linkFakeAccount(owner, 'facebook', { name: 'Apex Academy' });

async function scheduleApprovedPost({ author, sponsor, asset }) {
  const post = await submitPost(author, asset, { sponsor, scheduledAt: getTimeIn(server, 600) });
  await reviewPost(sponsor, post, 'approve');
  return post;
}

test('the sponsor is asked again, and sees the new account', async () => {
  const team = await createPublishingTeam(server);
  const post = await scheduleApprovedPost(team);

  await linkAcademy(team.owner);

  const { state, destinations } = await team.sponsor.getRecord('post', post.id);
  assert.equal(state, 'awaiting_approval');
  assert.equal(destinations.facebook.displayName, 'Apex Academy');
});

test('the author hears that the post needs approval again', async () => {
  const team = await createPublishingTeam(server);
  await scheduleApprovedPost(team);

  await linkAcademy(team.owner);

  const { text } = await waitForEmail(server, team.author, /needs approval again/);
  assert.match(text, /Facebook account is now Apex Academy/);
});

test('unlinking first does not carry an approval over to another account', async () => {
  const team = await createPublishingTeam(server);
  const post = await scheduleApprovedPost(team);
  await team.owner.call('DELETE', `/social-accounts/${team.accounts.facebook.id}`);

  await linkAcademy(team.owner);

  assert.equal((await team.author.getRecord('post', post.id)).state, 'awaiting_approval');
});

test('unlinking and linking the approved account keeps the approval', async () => {
  const team = await createPublishingTeam(server, { networks: [] });
  const consent = { login: randomUUID() };
  const account = await linkFakeAccount(team.owner, 'facebook', consent);
  const post = await scheduleApprovedPost(team);
  await team.owner.call('DELETE', `/social-accounts/${account.id}`);

  await linkFakeAccount(team.owner, 'facebook', consent);

  assert.equal((await team.author.getRecord('post', post.id)).state, 'scheduled');
});

test('the post goes to the new account once the sponsor approves that', async () => {
  const { owner, author, sponsor, asset } = await createPublishingTeam(server);
  const post = await submitPost(author, asset, { sponsor });
  const account = await linkAcademy(owner);

  await reviewPost(sponsor, await sponsor.getRecord('post', post.id), 'approve');

  await waitForPost(author, post, { state: 'published' });
  assert.equal((await listFakePosts(server.url, account)).length, 1);
});

test('a retry does not send an approved post to another account', async () => {
  const { owner, author, sponsor, asset, accounts } = await createPublishingTeam(server);
  await injectFault(server.url, accounts.facebook, { type: 'refuse' });
  const post = await submitPost(author, asset, { sponsor });
  await reviewPost(sponsor, post, 'approve');
  await waitForPost(author, post, { state: 'failed' });
  const account = await linkAcademy(owner);

  const { status } = await sendIntent(author, post, 'retry');

  assert.equal(status, 'applied');
  await waitForPost(author, post, { state: 'failed' });
  assert.equal((await author.listRecords('delivery'))[0].errorCode, 'account_changed');
  assert.deepEqual(await listFakePosts(server.url, account), []);
});
