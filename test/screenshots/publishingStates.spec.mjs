import { randomUUID } from 'node:crypto';
import { injectFault, linkFakeAccount } from '../../server/dev/networks/client.js';
import { createPost, reviewPost, submitPost, waitForPost } from '../../server/dev/post-client.js';
import { confirmDialog, getButton, openPath, setOffline, test } from '../browser/fixtures.mjs';
import { capturePostScreen } from '../browser/postScreens.mjs';
import { preparePublishing } from '../browser/publishingTeam.mjs';

const LONG_NAME =
  'Qualifying onboard with the damaged splitter, from the out lap to the chequered flag';
const LONG_ACCOUNT_NAME = 'Scuderia Internazionale Endurance and Sprint Motorsport';
const LONG_SPONSOR_NAME = 'Maximiliane von Hohenlohe-Waldenburg';
const THREE_DAYS_MS = 3 * 24 * 3_600_000;

test('empty team', async ({ createOwner, openApp }) => {
  const owner = await createOwner({ tier: 'free' });
  const page = await openApp(owner, '/media?tab=queue');
  await capturePostScreen(page, 'No posts yet', 'queue-empty');
  await openPath(page, '/delivery-report');
  await capturePostScreen(page, 'No sponsors yet', 'report-no-sponsor');
  await openPath(page, '/compose');
  await page.getByRole('checkbox', { name: 'Instagram' }).click();
  await page.getByRole('switch', { name: 'Needs sponsor approval' }).click();
  await capturePostScreen(page, 'No Instagram account', 'composer-empty');
  await page.getByRole('radio', { name: 'Schedule' }).click();
  await capturePostScreen(page, 'scheduled publishing', 'composer-tier-limit');

  const sponsorPage = await openApp(await owner.addMember('sponsor'));
  await capturePostScreen(sponsorPage, 'Nothing to approve', 'approvals-empty');
  await openPath(sponsorPage, '/published');
  await capturePostScreen(sponsorPage, 'Nothing published yet', 'sponsor-media-empty');
  await openPath(sponsorPage, '/delivery-report');
  await capturePostScreen(sponsorPage, 'Nothing to report', 'report-empty');
});

const PATHS_BY_ROLE = {
  member: {
    queue: '/media?tab=queue',
    post: `/posts/${randomUUID()}`,
    composer: '/compose',
    report: '/delivery-report',
    accounts: '/team/social-accounts',
  },
  sponsor: {
    approvals: '/approvals',
    'sponsor-media': '/published',
    'sponsor-post': `/approvals/${randomUUID()}`,
  },
};

for (const [role, pathsByName] of Object.entries(PATHS_BY_ROLE)) {
  test(`before the first sync of a ${role}`, async ({ createOwner, openApp }) => {
    const { accessToken, refreshToken, member } = await (await createOwner()).addMember(role);
    const page = await openApp(null);
    await page.evaluate(
      (credentials) => localStorage.setItem('outlap.credentials', credentials),
      JSON.stringify({ accessToken, refreshToken, member }),
    );
    for (const [name, path] of Object.entries(pathsByName)) {
      await page.route('**/sync*', () => {});
      await openPath(page, path);
      await capturePostScreen(page, 'Pending', `${name}-loading`);
      await page.route('**/sync*', (route) => route.fulfill({ status: 500 }));
      await page.reload();
      await capturePostScreen(page, 'Try again', `${name}-sync-error`);
    }
  });
}

test('missing and denied posts', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  const page = await openApp(owner, `/posts/${randomUUID()}`);
  await capturePostScreen(page, 'This post isn’t here', 'post-deleted');
  await openPath(page, `/approvals/${randomUUID()}`);
  await capturePostScreen(page, /access/i, 'approvals-denied');

  const sponsorPage = await openApp(await owner.addMember('sponsor'), `/approvals/${randomUUID()}`);
  await capturePostScreen(sponsorPage, 'isn’t waiting for you', 'sponsor-post-closed');
  await openPath(sponsorPage, `/posts/${randomUUID()}`);
  await capturePostScreen(sponsorPage, /access/i, 'post-denied');
});

test('long names, and an account that changed', async ({ createOwner, openApp }) => {
  const { owner, sponsor, asset } = await preparePublishing(await createOwner());
  await owner.updateRecord('mediaAsset', asset.id, { name: LONG_NAME });
  await sponsor.updateRecord('member', sponsor.member.id, { displayName: LONG_SPONSOR_NAME });
  const fields = { sponsor, caption: LONG_NAME, timezone: 'Asia/Kuala_Lumpur' };
  const publishedPost = await submitPost(owner, asset, fields);
  await reviewPost(sponsor, publishedPost, 'approve');
  await waitForPost(owner, publishedPost, { state: 'published' });
  const scheduledAt = new Date(Date.now() + THREE_DAYS_MS).toISOString();
  const post = await submitPost(owner, asset, { ...fields, scheduledAt });
  await reviewPost(sponsor, post, 'approve');
  await linkFakeAccount(owner, 'facebook', { name: LONG_ACCOUNT_NAME });

  const page = await openApp(owner, '/media?tab=queue');
  await capturePostScreen(page, 'Published ·', 'queue-long');
  await openPath(page, `/posts/${post.id}`);
  await capturePostScreen(page, 'Approver', 'post-long', 'center');
  await openPath(page, '/delivery-report');
  await capturePostScreen(page, 'Live link', 'report-long');

  const sponsorPage = await openApp(sponsor);
  await sponsorPage.getByText('Facebook account changed').click();
  await capturePostScreen(sponsorPage, 'account before', 'approvals-long', 'center');
  await openPath(sponsorPage, '/published');
  await capturePostScreen(sponsorPage, 'Delivery report', 'sponsor-media-long');
});

test('a sponsor who left', async ({ createOwner, openApp }) => {
  const { owner, sponsor, asset } = await preparePublishing(await createOwner());
  const post = await submitPost(owner, asset, { sponsor });
  await owner.call('DELETE', `/members/${sponsor.member.id}`);
  const page = await openApp(owner, `/posts/${post.id}`);
  await capturePostScreen(page, 'no longer a sponsor', 'post-sponsor-left');
});

test('a stopped post', async ({ createOwner, openApp }) => {
  const { owner, asset, account } = await preparePublishing(await createOwner());
  await injectFault(owner.baseUrl, account, { type: 'throttle' });
  const post = await submitPost(owner, asset);
  const page = await openApp(owner, `/posts/${post.id}`);
  await page.getByText('asked to wait').waitFor();
  await getButton(page, 'Stop publishing').click();
  await confirmDialog(page, 'Stop');
  await capturePostScreen(page, 'The team stopped it', 'post-stopped');
});

test('the crew offline', async ({ createOwner, openApp }) => {
  const { owner, asset } = await preparePublishing(await createOwner());
  const post = await createPost(owner, asset);
  const page = await openApp(owner, `/posts/${post.id}`);
  await getButton(page, 'Edit and submit').click();
  await setOffline(page, true);
  await capturePostScreen(page, 'Will run when online', 'composer-offline');
  await getButton(page, 'Publish').click();
  await capturePostScreen(page, 'This is saved on your phone', 'post-offline');
  await openPath(page, '/media?tab=queue');
  await capturePostScreen(page, 'Will run when online', 'queue-offline');
});

test('the sponsor offline', async ({ createOwner, openApp }) => {
  const { owner, sponsor, asset } = await preparePublishing(await createOwner());
  const post = await submitPost(owner, asset, { sponsor });
  const page = await openApp(sponsor);
  await page.getByRole('img', { name: 'Podium for Facebook' }).locator('img').first().waitFor();
  await page.route('**/renditions', (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await capturePostScreen(page, 'couldn’t be loaded', 'approvals-error');
  await setOffline(page, true);
  await capturePostScreen(page, 'loads when you are back online', 'approvals-offline');
  await getButton(page, 'Approve').click();
  await confirmDialog(page, 'Approve post');
  await capturePostScreen(page, 'Your decisions', 'approvals-pending');

  await owner.updateRecord('post', post.id, { caption: 'Pole position by three tenths' });
  await page.unroute('**/renditions');
  await setOffline(page, false);
  await capturePostScreen(page, 'Your approval wasn’t recorded', 'approvals-refused');
});
