import { readFile } from 'node:fs/promises';
import { createWeekend } from '../../server/test/support/records.js';
import { expect, getVisibleText, test } from '../browser/fixtures.mjs';
import { captureScreen } from '../browser/screenshots.mjs';

const tap = (page, role, name) => page.getByRole(role, { name, exact: true }).first().click();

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
  await tap(page, 'button', 'Details');
  await captureText(page, 'More on Turn 3', 'corner-detail');
  await tap(page, 'button', 'Done');
  await captureText(page, 'misses the apex', 'corner-notes');
  await tap(page, 'tab', 'Track');
  await captureText(page, 'Grip', 'conditions');
  await tap(page, 'tab', 'Car');
  await captureText(page, 'Confidence', 'handling');
  await tap(page, 'tab', 'Verdict');
  await captureText(page, 'The car felt', 'verdict');
  await tap(page, 'button', 'Add job');
  await captureText(page, 'New job', 'job');
});

test('a debrief without telemetry', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  const { session } = await createWeekend(owner);
  const page = await openApp(owner, `/sessions/${session.id}/debrief`);
  await getVisibleText(page, 'Tires, fuel and temperature').click();
  await captureText(page, 'Save readings', 'readings');
  await tap(page, 'button', 'Close');
  await tap(page, 'tab', 'Corners');
  await tap(page, 'radio', 'Mid: Oversteer 2');
  await captureText(page, '1 of 10 corners', 'corner-numbered');
  await tap(page, 'button', 'Add note');
  await captureText(page, 'Save note', 'note');
});

test('the PDF', async ({ demo, openApp }) => {
  const page = await openApp(demo.users.engineer, getSecondPracticePath(demo));
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap(page, 'button', 'Share PDF'),
  ]);
  const printPage = await page.context().newPage();
  await printPage.setContent(await readFile(await download.path(), 'utf8'));
  await expect(printPage.getByText('Debrief · Practice 2')).toBeVisible();
  await printPage.pdf({ path: 'screenshots/debrief/debrief.pdf', preferCSSPageSize: true });
});
