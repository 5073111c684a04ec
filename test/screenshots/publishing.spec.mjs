import { readFile } from 'node:fs/promises';
import { createPost } from '../../server/dev/post-client.js';
import {
  expect,
  getButton,
  getVisibleText,
  openPath,
  setOffline,
  test,
} from '../browser/fixtures.mjs';
import { preparePublishing } from '../browser/publishingTeam.mjs';
import { captureScreen } from '../browser/screenshots.mjs';

const LONG_NAME =
  'Qualifying onboard with the damaged splitter, from the out lap to the chequered flag';

/** Captures the screen once `text` shows, scrolled to it when `block` is given. */
async function captureAt(page, text, name, block) {
  const target = getVisibleText(page, text).first();
  await expect(target).toBeVisible();
  if (block) {
    await target.evaluate(
      (element, position) => element.scrollIntoView({ block: position }),
      block,
    );
  }
  await captureScreen(page, `publishing/${name}`);
}

test('publish queue', async ({ demo, openApp }) => {
  const page = await openApp(demo.users.media, '/media?tab=queue');
  await captureAt(page, 'Needs attention', 'queue');
  await page.getByRole('tab', { name: 'Published' }).click();
  await captureAt(page, 'Published ·', 'queue-published');
});

test('post detail', async ({ demo, openApp }) => {
  const page = await openApp(demo.users.media, '/media?tab=queue');
  for (const name of ['rejected', 'overdue', 'failed', 'published', 'awaiting', 'late']) {
    await openPath(page, `/posts/${demo.posts[name].id}`);
    await captureAt(page, 'History', `post-${name}`);
  }
  await captureAt(page, 'History', 'post-history', 'start');
  await getButton(page, 'Pick a time').click();
  await captureAt(page, 'Timezone', 'reschedule');
});

test('composer', async ({ demo, openApp }) => {
  const page = await openApp(demo.users.media, `/compose?postId=${demo.posts.awaiting.id}`);
  await captureAt(page, 'Networks', 'composer');
  await captureAt(page, 'Preview and settings', 'composer-youtube', 'start');
  await page.getByRole('tab', { name: 'TikTok preview' }).click();
  await captureAt(page, 'Preview and settings', 'composer-tiktok', 'start');
  await captureAt(page, 'Who can see this post', 'composer-tiktok-choices', 'start');
  await captureAt(page, 'Music Usage Confirmation', 'composer-timing', 'start');
});

test('composer with refusals', async ({ demo, openApp }) => {
  const page = await openApp(demo.users.media, `/compose?assetId=${demo.media.podium.id}`);
  await page.getByRole('checkbox', { name: 'YouTube' }).click();
  await captureAt(page, 'YouTube takes only videos', 'composer-refusal');
  await getButton(page, 'Publish').click();
  await captureAt(page, 'Not ready yet', 'composer-problems');
});

test('approvals', async ({ demo, openApp }) => {
  const page = await openApp(demo.users.sponsor);
  await captureAt(page, 'Version 2', 'approvals');
  await captureAt(page, 'Your decisions', 'approvals-decisions', 'center');
  await page.getByRole('tab', { name: 'TikTok preview' }).click();
  await captureAt(page, '0:', 'approvals-tiktok', 'center');
  await getButton(page, 'Reject').click();
  await page.getByRole('switch', { name: 'Point to a moment' }).click();
  await getButton(page, 'Reject post').click();
  await captureAt(page, 'Tell the team what to change', 'reject');
});

test('sponsor media', async ({ demo, openApp }) => {
  const page = await openApp(demo.users.sponsor, '/published');
  await captureAt(page, 'Delivery report', 'sponsor-media');
  await openPath(page, `/approvals/${demo.posts.published.id}`);
  await captureAt(page, 'You approved it', 'sponsor-post');
});

test('delivery report', async ({ demo, openApp }) => {
  const page = await openApp(demo.users.media, '/delivery-report');
  await captureAt(page, 'Publications', 'report');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Share PDF').click(),
  ]);
  const printPage = await page.context().newPage();
  await printPage.setContent(await readFile(await download.path(), 'utf8'));
  await printPage.pdf({ path: 'screenshots/publishing/report.pdf', preferCSSPageSize: true });
});

test('empty states', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  await captureAt(await openApp(owner, '/media?tab=queue'), 'No posts yet', 'queue-empty');
  await captureAt(
    await openApp(await owner.addMember('sponsor')),
    'Nothing to approve',
    'approvals-empty',
  );
});

test('long name, offline', async ({ createOwner, openApp }) => {
  const { owner, asset } = await preparePublishing(await createOwner());
  await owner.updateRecord('mediaAsset', asset.id, { name: LONG_NAME });
  const post = await createPost(owner, asset);
  const page = await openApp(owner, `/posts/${post.id}`);
  await getButton(page, 'Edit and submit').click();
  await setOffline(page, true);
  await getButton(page, 'Publish').click();
  await captureAt(page, 'This is saved on your phone', 'post-offline');
});
