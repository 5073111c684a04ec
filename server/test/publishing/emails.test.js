import assert from 'node:assert/strict';
import { test } from 'node:test';
import { injectFault } from '../../dev/networks/client.js';
import { reviewPost, sendIntent, submitPost } from '../../dev/post-client.js';
import { sendPostEmail } from '../../src/features/publishing/emails.js';
import { setUpTestServer } from '../support/test-server.js';
import {
  createPublishingTeam,
  deactivateMember,
  getTimeIn,
  listEmails,
  MINUTE_MS,
  waitForEmail,
} from './publishing-team.js';

const server = setUpTestServer();

test('the sponsor is asked by email, with a link to the post', async () => {
  const { author, sponsor, asset } = await createPublishingTeam(server);

  const post = await submitPost(author, asset, { sponsor, scheduledAt: '2099-05-16T17:00:00Z' });

  const { text } = await waitForEmail(
    server,
    sponsor,
    /^Test Racing asks you to approve “Podium”$/,
  );
  assert.match(text, /Facebook on Sat 16 May, 19:00 \(Europe\/Berlin\)/);
  assert.ok(text.endsWith(`outlap://approvals/${post.id}`));
});

test('the sponsor gets one reminder before the deadline', async () => {
  const { author, sponsor, asset } = await createPublishingTeam(server);
  await submitPost(author, asset, { sponsor, scheduledAt: getTimeIn(server, 12) });

  server.clock.advance(7 * MINUTE_MS);
  await waitForEmail(server, sponsor, /^Reminder/);
  server.clock.advance(6 * MINUTE_MS);
  await waitForEmail(server, sponsor, /^Overdue/);

  assert.equal(listEmails(server, sponsor, /^Reminder/).length, 1);
});

test('the author hears of a missed deadline', async () => {
  const { author, sponsor, asset } = await createPublishingTeam(server);
  await submitPost(author, asset, { sponsor, scheduledAt: getTimeIn(server, 5) });

  server.clock.advance(5 * MINUTE_MS);

  const { text } = await waitForEmail(server, author, /^Overdue/);
  assert.match(text, /Sofia Petrov has not approved it/);
});

test('the author hears of a rejection, with its comment and moment', async () => {
  const { author, sponsor, asset } = await createPublishingTeam(server);
  const post = await submitPost(author, asset, { sponsor });

  await reviewPost(sponsor, post, 'reject', { comment: 'Our logo is hidden', atSec: 72 });

  const { text } = await waitForEmail(server, author, /^Sofia Petrov asked for changes/);
  assert.match(text, /At 1:12: “Our logo is hidden”/);
  assert.ok(text.endsWith(`outlap://posts/${post.id}`));
});

test('the author hears why a network refused the post', async () => {
  const { author, asset, accounts } = await createPublishingTeam(server);
  await injectFault(server.url, accounts.facebook, { type: 'refuse' });

  await submitPost(author, asset);

  const { text } = await waitForEmail(server, author, /didn’t reach every network/);
  assert.match(text, /Facebook has restricted this account/);
});

test('the owner hears of an approval when the author has left', async () => {
  const { owner, author, sponsor, asset } = await createPublishingTeam(server);
  const post = await submitPost(author, asset, { sponsor });
  await deactivateMember(server, author);

  await reviewPost(sponsor, post, 'approve');

  await waitForEmail(server, owner, /^Sofia Petrov approved/);
  assert.deepEqual(listEmails(server, author, /./), []);
});

test('an email to the sponsor is dropped when the post was withdrawn before it is sent', async () => {
  const { author, sponsor, asset } = await createPublishingTeam(server);
  const post = await submitPost(author, asset, { sponsor });
  await sendIntent(author, post, 'withdraw');

  await sendPostEmail(server.context, {
    teamId: author.member.teamId,
    postId: post.id,
    emailName: 'reminder',
  });

  assert.deepEqual(listEmails(server, sponsor, /^Reminder/), []);
});
