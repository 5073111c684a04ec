import { sendIntent } from '../../server/dev/post-client.js';
import { expect, getButton, getVisibleText, test } from '../browser/fixtures.mjs';
import { preparePublishing } from '../browser/publishingTeam.mjs';

test('Approval gate', async ({ createOwner, openApp }) => {
  const { owner, sponsor, asset, listLivePosts } = await preparePublishing(await createOwner());
  const page = await openApp(owner, `/compose?assetId=${asset.id}`);
  await page.getByRole('checkbox', { name: 'Facebook' }).click();
  await page.getByRole('textbox', { name: 'Caption' }).fill('Both cars on the podium');
  await page.getByRole('switch', { name: 'Needs sponsor approval' }).click();
  await page.getByRole('radio', { name: 'Schedule' }).click();
  await getButton(page, 'Send to sponsor').click();
  await expect(getVisibleText(page, 'Waiting for Sofia Petrov')).toBeVisible();

  await getButton(page, 'More actions').click();
  await getButton(page, 'Publish now').click();
  await expect(page.getByRole('dialog')).toContainText(
    'This post can’t be scheduled or published until its sponsor approves it.',
  );
  await getButton(page, 'OK').click();
  const [post] = await owner.listRecords('post');
  const { error } = await sendIntent(owner, post, 'schedule', { scheduledAt: post.scheduledAt });
  expect(error.code).toBe('approval_required');
  expect((await owner.getRecord('post', post.id)).state).toBe('awaiting_approval');

  const sponsorPage = await openApp(sponsor);
  await expect(sponsorPage.getByText('Both cars on the podium')).toBeVisible();
  await getButton(sponsorPage, 'Approve').click();
  await getButton(sponsorPage, 'Approve post').click();

  await expect(getVisibleText(page, 'Scheduled', { exact: true })).toBeVisible();
  expect((await owner.getRecord('post', post.id)).state).toBe('scheduled');
  expect(await listLivePosts()).toEqual([]);
});
