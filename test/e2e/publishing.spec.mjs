import { injectFault, linkFakeAccount } from '../../server/dev/networks/client.js';
import { reviewPost, submitPost, waitForPost } from '../../server/dev/post-client.js';
import { expect, getButton, getVisibleText, setOffline, test } from '../browser/fixtures.mjs';
import { preparePublishing } from '../browser/publishingTeam.mjs';

test('a rejected post is edited, approved and published', async ({ createOwner, openApp }) => {
  const { owner, sponsor, asset, listLivePosts } = await preparePublishing(await createOwner());
  const post = await submitPost(owner, asset, { sponsor });
  const sponsorPage = await openApp(sponsor, `/approvals/${post.id}`);
  await getButton(sponsorPage, 'Reject').click();
  await sponsorPage.getByRole('textbox', { name: 'Comment' }).fill('Name the circuit');
  await getButton(sponsorPage, 'Reject post').click();

  const page = await openApp(owner, `/posts/${post.id}`);
  await expect(page.getByRole('alert')).toContainText('“Name the circuit”');
  await getButton(page, 'Edit and submit').click();
  await page.getByRole('textbox', { name: 'Caption' }).fill('Pole at Lakeside');
  await getButton(page, 'Send to sponsor').click();

  await expect(
    sponsorPage.getByText('Version 2. Caption changed since your comment.'),
  ).toBeVisible();
  await getButton(sponsorPage, 'Approve').click();
  await getButton(sponsorPage, 'Approve post').click();

  await expect(page.getByRole('link', { name: 'Open the post on Facebook' })).toBeVisible();
  expect((await listLivePosts()).map(({ caption }) => caption)).toEqual([
    'Pole at Lakeside\n\nPaid partnership',
  ]);
});

test('an offline approval of content that has changed is refused, and the sponsor is told', async ({
  createOwner,
  openApp,
}) => {
  const { owner, sponsor, asset, listLivePosts } = await preparePublishing(await createOwner());
  const post = await submitPost(owner, asset, { sponsor });
  const page = await openApp(sponsor);
  await expect(page.getByText('Pole position by two tenths')).toBeVisible();
  await setOffline(page, true);
  await getButton(page, 'Approve').click();
  await getButton(page, 'Approve post').click();
  await owner.updateRecord('post', post.id, { caption: 'A caption that the sponsor never saw' });

  await setOffline(page, false);

  await expect(page.getByText('Your approval wasn’t recorded')).toBeVisible();
  await expect(page.getByText('A caption that the sponsor never saw')).toBeVisible();
  expect(await listLivePosts()).toEqual([]);
});

test('a post written offline goes out on reconnect', async ({ createOwner, openApp }) => {
  const { owner, asset, listLivePosts } = await preparePublishing(await createOwner());
  const page = await openApp(owner, `/compose?assetId=${asset.id}`);
  await page.getByRole('checkbox', { name: 'Facebook' }).click();
  await setOffline(page, true);
  await getButton(page, 'Publish').click();
  await expect(getVisibleText(page, 'This is saved on your phone')).toBeVisible();

  await setOffline(page, false);

  await expect(page.getByRole('link', { name: 'Open the post on Facebook' })).toBeVisible();
  expect(await listLivePosts()).toHaveLength(1);
});

test('a refused post shows the reason, and a retry publishes it', async ({
  createOwner,
  openApp,
}) => {
  const { owner, asset, account } = await preparePublishing(await createOwner());
  await injectFault(owner.baseUrl, account, { type: 'refuse' });
  const post = await waitForPost(owner, await submitPost(owner, asset), { state: 'failed' });
  const page = await openApp(owner, `/posts/${post.id}`);
  await expect(page.getByText('Facebook has restricted this account').first()).toBeVisible();

  await getButton(page, 'Retry').click();

  await expect(page.getByRole('link', { name: 'Open the post on Facebook' })).toBeVisible();
});

test('an approved post returns to its sponsor when the account changes', async ({
  createOwner,
  openApp,
}) => {
  const { owner, sponsor, asset } = await preparePublishing(await createOwner());
  const post = await submitPost(owner, asset, { sponsor, scheduledAt: '2099-05-16T17:00:00Z' });
  await reviewPost(sponsor, post, 'approve');

  await linkFakeAccount(owner, 'facebook', { name: 'Kerb Racing' });

  const page = await openApp(sponsor);
  await expect(page.getByText('Facebook account changed since you approved it')).toBeVisible();
  await expect(page.getByText('Kerb Racing on Facebook')).toBeVisible();
});

test('a submit scrolls to the first open choice', async ({ createOwner, openApp }) => {
  const { owner, asset } = await preparePublishing(await createOwner());
  await linkFakeAccount(owner, 'tiktok');
  const page = await openApp(owner, `/compose?assetId=${asset.id}`);
  await page.getByRole('checkbox', { name: 'TikTok' }).click();

  await getButton(page, 'Publish').click();

  await expect(getButton(page, /^Who can see this post/)).toBeInViewport();
});
