// One race weekend through the real screens, from sign-up to a published post.
import { createApiClient, DEV_PASSWORD, sendRequest } from '../../server/dev/api-client.js';
import { downloadAssetFile } from '../../server/dev/media-client.js';
import { createLogo, createSilenceVideo } from '../../server/dev/media-fixtures.js';
import { listFakePosts } from '../../server/dev/networks/client.js';
import {
  decodeFrame,
  describeLogo,
  probeMedia,
  UPRIGHT_LOGO,
} from '../../server/test/support/decoded-media.js';
import { signInThroughScreens, signUpThroughScreens } from './accounts.mjs';
import {
  confirmDialog,
  expect,
  getButton,
  getInput,
  getVisibleText,
  openPath,
  pickFiles,
  setOffline,
  test,
} from './fixtures.mjs';
import { addLoggerFiles } from './loggerFiles.mjs';
import { readVideoState, toPickedFile } from './media.mjs';
import { linkInBrowser } from './socialAccounts.mjs';

export const WEEKEND_TIMEOUT_MS = 900_000;
const PROCESSING = { timeout: 240_000 };

const openTab = (page, name) => page.getByRole('tab', { name }).click();
const goBack = (page) => getButton(page, 'Back').click();
const expectText = (page, text) => expect(getVisibleText(page, text).first()).toBeVisible();

async function signUpOwner(page) {
  const email = await signUpThroughScreens(page, { teamName: 'Apex 27 Racing' });
  await expectText(page, 'No events yet – create your first race weekend');
  const login = { email, password: DEV_PASSWORD };
  const { body } = await sendRequest(process.env.API_URL, 'POST', '/auth/login', { body: login });
  return createApiClient(process.env.API_URL, { ...body, ...login });
}

async function planWeekend(page) {
  await getButton(page, 'Add a car').click();
  await getInput(page, 'Number').fill('27');
  await getInput(page, 'Name').fill('Cayman GT4');
  await getButton(page, 'Save car').click();

  await getButton(page, 'Save a baseline setup').click();
  await getInput(page, 'Name').fill('Dry baseline');
  await getButton(page, 'Create baseline').click();
  await getInput(page, 'Cold pressure FL').fill('1.6');
  await getButton(page, 'Save').click();
  await expectText(page, /^Saved/);
  await goBack(page);

  await getButton(page, 'Create event').click();
  await getInput(page, 'Name').fill('Round 3');
  await getInput(page, 'Track').fill('Lakeside Circuit');
  await getButton(page, 'Save event').click();
  await getButton(page, 'Add session').click();
  await getButton(page, 'Save session').click();

  await getButton(page, /^Setup of/).click();
  await page.getByRole('radio', { name: /Dry baseline/ }).click();
  await getButton(page, 'Start sheet').click();
  await expect(getInput(page, 'Cold pressure FL')).toHaveValue('1.60');
}

async function changePressureOffline(page, secondPage, owner) {
  const sheetPath = new URL(page.url()).pathname;
  await setOffline(page, true);
  await getInput(page, 'Cold pressure FL').fill('1.7');
  await getButton(page, 'Save').click();
  await expectText(page, /^Saved/);
  await page.reload();
  await expectText(page, 'was 1.60');
  await expect(getButton(page, '1 change')).toBeVisible();

  await setOffline(page, false);
  await signInThroughScreens(secondPage, owner);
  await expect(getButton(secondPage, 'Profile')).toBeVisible();
  await openPath(secondPage, sheetPath);
  await expect(getInput(secondPage, 'Cold pressure FL')).toHaveValue('1.70');
  await secondPage.close();
}

async function analyzeLaps(page, owner, { loggerFile, lapTimeTexts, bestLapText }) {
  await openPath(page, `/events/${(await owner.listRecords('event'))[0].id}`);
  await getButton(page, /^Data of/).click();
  await addLoggerFiles(page, loggerFile);
  await expect
    .poll(async () => (await owner.listRecords('telemetryFile'))[0]?.status, PROCESSING)
    .toBe('ready');
  await getButton(page, 'See analysis').click();
  await expect(page.getByRole('img', { name: /map/i })).toBeVisible();
  await expectText(page, bestLapText);
  await openTab(page, 'Laps');
  for (const lapTimeText of lapTimeTexts) {
    await expectText(page, lapTimeText);
  }

  await openTab(page, 'Corners');
  await getButton(page, 'Add a note').click();
  await getInput(page, 'Note').fill('Front washes out on entry');
  await getButton(page, 'Save note').click();
  await expect
    .poll(() => owner.listRecords('cornerNote'))
    .toMatchObject([{ text: 'Front washes out on entry' }]);
}

async function uploadVideo(page, owner, { name, bytes, shouldTrim }) {
  await openTab(page, 'Media');
  await getButton(page, /^Upload( media)?$/).click();
  await pickFiles(page, () => getButton(page, 'Files').click(), toPickedFile(`${name}.mp4`, bytes));
  if (shouldTrim) {
    await page.getByRole('switch', { name: 'Trim silence' }).click();
  }
  await getButton(page, /^Upload 1 file/).click();
  await expect(getButton(page, new RegExp(`${name}.*(Ready|silence cut)`))).toBeVisible(PROCESSING);
  const asset = (await owner.listRecords('mediaAsset')).find((record) => record.name === name);
  return downloadAssetFile(owner, asset.id);
}

async function processVideos(page, owner, rotatedVideo) {
  await openPath(page, '/team');
  await getButton(page, 'Logo and watermark').click();
  const logoFile = toPickedFile('logo.png', await createLogo(), 'image/png');
  await pickFiles(page, () => getButton(page, 'Files').click(), logoFile);
  await expect(getButton(page, 'Remove logo')).toBeVisible();
  await goBack(page);

  const briefing = await uploadVideo(page, owner, {
    name: 'Briefing',
    bytes: await createSilenceVideo(),
    shouldTrim: true,
  });
  expect(Number((await probeMedia(briefing)).video.duration)).toBeCloseTo(50, 0);

  const gridWalk = await uploadVideo(page, owner, { name: 'Grid walk', bytes: rotatedVideo });
  const frame = await decodeFrame(gridWalk);
  expect(frame.height).toBeGreaterThan(frame.width);
  expect(describeLogo(frame)).toEqual(UPRIGHT_LOGO);
  await getButton(page, /Grid walk.*Ready/).click();
  await page.waitForFunction(() => document.querySelector('video')?.currentSrc);
  await getButton(page, 'Play Grid walk').click();
  await expect.poll(async () => (await readVideoState(page)).currentTime).toBeGreaterThan(0);
}

async function prepareTeamForPublishing(page, sponsorPage) {
  await openPath(page, '/team');
  await getButton(page, /^Subscription/).click();
  await getButton(page, 'Upgrade to Plus').click();
  await confirmDialog(page, 'Place order');
  await expectText(page, 'Your team is on Plus');
  await goBack(page);

  await getButton(page, 'Social accounts').click();
  await linkInBrowser(page, 'Link YouTube', 'Apex 27 Racing');
  await expect(getVisibleText(page, 'Linked', { exact: true })).toBeVisible();
  await goBack(page);

  await getButton(page, 'Invite codes').click();
  await getButton(page, 'New invite code').click();
  await page.getByRole('radio', { name: 'Sponsor' }).click();
  await getButton(page, 'Create code').click();
  const inviteCode = await page.getByText(/^\w{4}-\w{4}-\w{4}$/).textContent();
  await signUpThroughScreens(sponsorPage, { inviteCode, displayName: 'Sofia Petrov' });
  await goBack(page);
  await expect(getButton(page, /^Members.*2/)).toBeVisible();
}

async function publishWithApproval(page, sponsorPage, owner) {
  await openTab(page, 'Media');
  await getButton(page, /Grid walk.*Ready/).click();
  await getButton(page, 'Create post').click();
  await page.getByRole('checkbox', { name: 'YouTube' }).check();
  await page.getByRole('textbox', { name: 'Caption' }).fill('On the grid for round 3');
  await getInput(page, 'Title').fill('Round 3 grid walk');
  await page.getByRole('radio', { name: 'Public' }).click();
  await page.getByRole('radio', { name: 'No', exact: true }).click();
  await page.getByRole('switch', { name: 'Needs sponsor approval' }).click();
  await getButton(page, 'Send to sponsor').click();
  await expectText(page, 'Waiting for Sofia Petrov');

  await getButton(page, 'More actions').click();
  await confirmDialog(page, 'Publish now');
  await expectText(
    page,
    'This post can’t be scheduled or published until its sponsor approves it.',
  );
  await confirmDialog(page, 'OK');
  const [account] = await owner.listRecords('socialAccount');
  expect(await listFakePosts(owner.baseUrl, account)).toEqual([]);

  await getButton(sponsorPage, 'Approve').click(PROCESSING);
  await confirmDialog(sponsorPage, /^Approve/);
  await expect
    .poll(async () => (await owner.listRecords('post'))[0].state, PROCESSING)
    .toBe('published');
  await expectText(page, 'Published');
  expect(await listFakePosts(owner.baseUrl, account)).toHaveLength(1);
}

/** `telemetry` is `{ loggerFile, lapTimeTexts, bestLapText }`, and `rotatedVideo` a portrait clip. */
export async function runRaceWeekend(openApp, { telemetry, rotatedVideo }) {
  const page = await openApp(null);
  const owner = await test.step('sign up and create a team', () => signUpOwner(page));
  await test.step('add a car, a baseline, an event and a session', () => planWeekend(page));
  await test.step('change a pressure offline', async () =>
    changePressureOffline(page, await openApp(null), owner));
  await test.step('analyze a logger file', () => analyzeLaps(page, owner, telemetry));
  await test.step('watermark and trim videos', () => processVideos(page, owner, rotatedVideo));

  const sponsorPage = await openApp(null);
  await test.step('upgrade, link YouTube and invite the sponsor', () =>
    prepareTeamForPublishing(page, sponsorPage));
  await test.step('publish behind the sponsor’s approval', () =>
    publishWithApproval(page, sponsorPage, owner));
}
