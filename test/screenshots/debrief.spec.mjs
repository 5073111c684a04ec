import { readFile } from 'node:fs/promises';
import { createWeekend } from '../../server/test/support/records.js';
import { expect, getButton, getVisibleText, test } from '../browser/fixtures.mjs';
import { captureScreen } from '../browser/screenshots.mjs';

async function captureText(page, text, name) {
  await getVisibleText(page, text).first().scrollIntoViewIfNeeded();
  await captureScreen(page, `debrief/${name}`);
}

function getSecondPracticePath({ events, cars }) {
  const sessions = events.live.sessions.filter(({ carId }) => carId === cars[0].id);
  return `/sessions/${sessions[1].id}/debrief`;
}

test('a finished debrief', async ({ demo, openApp }) => {
  const page = await openApp(demo.users.driver, getSecondPracticePath(demo));
  await captureText(page, 'Did the change work?', 'summary');
  await captureText(page, 'Understeer mid-corner', 'summary-balance');
  await captureText(page, 'Brake 15 m later', 'summary-jobs');
  await page.getByRole('button', { name: /^Turn 3/ }).click();
  await captureText(page, 'Entry', 'corner');
  await getButton(page, 'Details').click();
  await captureText(page, 'More on Turn 3', 'corner-detail');
  await getButton(page, 'Done').click();
  await captureText(page, 'misses the apex', 'corner-notes');
  await page.getByRole('tab', { name: 'Track', exact: true }).click();
  await captureText(page, 'Grip', 'conditions');
  await page.getByRole('tab', { name: 'Car', exact: true }).click();
  await captureText(page, 'Confidence', 'handling');
  await page.getByRole('tab', { name: 'Verdict', exact: true }).click();
  await captureText(page, 'The car felt', 'verdict');
  await getButton(page, 'Add job').click();
  await captureText(page, 'New job', 'job');
});

test('a debrief without telemetry', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  const { session } = await createWeekend(owner);
  const page = await openApp(owner, `/sessions/${session.id}/debrief`);
  await getVisibleText(page, 'Tires, fuel and temperature').click();
  await captureText(page, 'Save readings', 'readings');
  await getButton(page, 'Close').click();
  await page.getByRole('tab', { name: 'Corners', exact: true }).click();
  await page.getByRole('radio', { name: 'Mid: Oversteer 2', exact: true }).click();
  await captureText(page, '1 of 10 corners', 'corner-numbered');
  await getButton(page, 'Add note').click();
  await captureText(page, 'Save note', 'note');
});

test('the PDF', async ({ demo, openApp }) => {
  const page = await openApp(demo.users.engineer, getSecondPracticePath(demo));
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Share PDF').click(),
  ]);
  const printPage = await page.context().newPage();
  await printPage.setContent(await readFile(await download.path(), 'utf8'));
  await expect(printPage.getByText('Debrief · Practice 2')).toBeVisible();
  await printPage.pdf({ path: 'screenshots/debrief/debrief.pdf', preferCSSPageSize: true });
});
