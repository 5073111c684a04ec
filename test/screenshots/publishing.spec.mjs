import { readFile } from 'node:fs/promises';
import { getButton, openPath, test } from '../browser/fixtures.mjs';
import { capturePostScreen } from '../browser/postScreens.mjs';

test('publish queue', async ({ demo, openApp }) => {
  const page = await openApp(demo.users.media, '/media?tab=queue');
  await capturePostScreen(page, 'Needs attention', 'queue');
  await page.getByRole('tab', { name: 'Scheduled' }).click();
  await capturePostScreen(page, 'Publishing', 'queue-scheduled');
  await page.getByRole('tab', { name: 'Published' }).click();
  await capturePostScreen(page, 'Published ·', 'queue-published');
});

test('post detail', async ({ demo, openApp }) => {
  const page = await openApp(demo.users.media, '/media?tab=queue');
  for (const name of [
    'draft',
    'rejected',
    'awaiting',
    'overdue',
    'scheduled',
    'publishing',
    'published',
    'failed',
    'unconfirmed',
    'late',
  ]) {
    await openPath(page, `/posts/${demo.posts[name].id}`);
    await capturePostScreen(page, 'History', `post-${name}`);
  }
  await capturePostScreen(page, 'History', 'post-history', 'start');
  await getButton(page, 'Pick a time').click();
  await capturePostScreen(page, 'Timezone', 'reschedule');
});

test('composer', async ({ demo, openApp }) => {
  const page = await openApp(demo.users.media, `/compose?postId=${demo.posts.awaiting.id}`);
  await capturePostScreen(page, 'Networks', 'composer');
  await capturePostScreen(page, 'Preview and settings', 'composer-youtube', 'start');
  await page.getByRole('tab', { name: 'TikTok preview' }).click();
  await capturePostScreen(page, 'Preview and settings', 'composer-tiktok', 'start');
  await capturePostScreen(page, 'Who can see this post', 'composer-tiktok-choices', 'start');
  await capturePostScreen(page, 'Music Usage Confirmation', 'composer-timing', 'start');
});

test('composer with refusals', async ({ demo, openApp }) => {
  const page = await openApp(demo.users.media, `/compose?assetId=${demo.media.podium.id}`);
  await page.getByRole('checkbox', { name: 'YouTube' }).click();
  await capturePostScreen(page, 'YouTube takes only videos', 'composer-refusal');
  await page.getByRole('checkbox', { name: 'YouTube' }).click();
  await page.getByRole('checkbox', { name: 'TikTok' }).click();
  await getButton(page, 'Publish').click();
  await capturePostScreen(page, 'Choose who can see the post', 'composer-problems');
  await getButton(page, /^Media:/).click();
  await capturePostScreen(page, 'Choose media', 'composer-media');
});

test('approvals', async ({ demo, openApp }) => {
  const page = await openApp(demo.users.sponsor);
  await capturePostScreen(page, 'Version 2', 'approvals');
  await capturePostScreen(page, 'Your decisions', 'approvals-decisions', 'center');
  await page.getByRole('tab', { name: 'TikTok preview' }).click();
  await capturePostScreen(page, '0:', 'approvals-tiktok', 'center');
  await getButton(page, 'Reject').click();
  await page.getByRole('switch', { name: 'Point to a moment' }).click();
  await getButton(page, 'Reject post').click();
  await capturePostScreen(page, 'Tell the team what to change', 'reject');
});

test('sponsor media', async ({ demo, openApp }) => {
  const page = await openApp(demo.users.sponsor, '/published');
  await capturePostScreen(page, 'Delivery report', 'sponsor-media');
  await openPath(page, `/approvals/${demo.posts.published.id}`);
  await capturePostScreen(page, 'You approved it', 'sponsor-post');
  await openPath(page, `/approvals/${demo.posts.overdue.id}`);
  await getButton(page, 'Approve').click();
  await capturePostScreen(page, 'once the team picks a new time', 'approve');
});

test('delivery report', async ({ demo, openApp }) => {
  const page = await openApp(demo.users.media, '/delivery-report');
  await capturePostScreen(page, 'Live links', 'report');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Share PDF').click(),
  ]);
  const printPage = await page.context().newPage();
  await printPage.setContent(await readFile(await download.path(), 'utf8'));
  await printPage.pdf({ path: 'screenshots/publishing/report.pdf', preferCSSPageSize: true });
});
