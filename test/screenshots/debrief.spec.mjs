import { readFile } from 'node:fs/promises';
import { createWeekend, SESSION } from '../../server/test/support/records.js';
import {
  expect,
  getButton,
  getInput,
  getVisibleText,
  openPath,
  setOffline,
  test,
} from '../browser/fixtures.mjs';
import { captureScreen, captureWhenVisible } from '../browser/screenshots.mjs';

const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();
const chooseOption = (page, name) => page.getByRole('radio', { name }).click();
const scrollToText = (page, text) => getVisibleText(page, text).first().scrollIntoViewIfNeeded();

function getSecondPracticePath({ events, cars }) {
  const sessions = events.live.sessions.filter(({ carId }) => carId === cars[0].id);
  return `/sessions/${sessions[1].id}/debrief`;
}

test('the summary of a finished debrief', async ({ demo, openApp }) => {
  const page = await openApp(demo.users.driver, getSecondPracticePath(demo));
  await captureWhenVisible(page, 'Did the change work?', 'debrief/summary');
  for (const [text, name] of [
    ['Biggest corner differences', 'debrief/summary-changes'],
    ['Understeer mid-corner', 'debrief/summary-balance'],
    ['Brake 15 m later', 'debrief/summary-jobs'],
  ]) {
    await scrollToText(page, text);
    await captureScreen(page, name);
  }
});

test('the steps of a finished debrief', async ({ demo, openApp }) => {
  const page = await openApp(demo.users.driver, `${getSecondPracticePath(demo)}?cornerNumber=3`);
  await captureWhenVisible(page, 'Entry', 'debrief/corner');
  await getButton(page, 'Details').click();
  await captureWhenVisible(page, 'More on Turn 3', 'debrief/corner-detail');
  await getButton(page, 'Done').click();
  await scrollToText(page, 'misses the apex');
  await captureScreen(page, 'debrief/corner-notes');
  await openTab(page, 'Track');
  await captureWhenVisible(page, 'Grip', 'debrief/conditions');
  await openTab(page, 'Car');
  await captureWhenVisible(page, 'Confidence', 'debrief/handling');
  await openTab(page, 'Verdict');
  await captureWhenVisible(page, 'The car felt', 'debrief/verdict');
});

test('a verdict to revert, offline', async ({ demo, openApp }) => {
  const page = await openApp(demo.users.driver, `${getSecondPracticePath(demo)}?step=verdict`);
  await expect(getVisibleText(page, 'Changed since Practice 1')).toBeVisible();
  // Offline, the edits never reach the demo team that the other tests share.
  await setOffline(page, true);
  await chooseOption(page, 'Revert it');
  await scrollToText(page, 'Add 2 jobs to revert it');
  await captureScreen(page, 'debrief/verdict-revert');
  await getButton(page, 'Add 2 jobs to revert it').click();
  await scrollToText(page, 'Waiting to sync');
  await captureScreen(page, 'debrief/job-pending');
});

test('a debrief without telemetry', async ({ createOwner, openApp }) => {
  const owner = await createOwner({ displayName: 'Maximiliane von Hohenberg-Castellanos' });
  const { session } = await createWeekend(owner);
  const page = await openApp(owner, `/sessions/${session.id}/debrief?step=summary`);
  await captureWhenVisible(page, 'Jobs from this run', 'debrief/summary-empty');
  await setOffline(page, true);
  await openTab(page, 'Track');
  await getVisibleText(page, 'Tires, fuel and temperature').click();
  await getInput(page, 'Air (°C)').fill('190');
  await getButton(page, 'Save readings').click();
  await captureWhenVisible(page, 'This is too high', 'debrief/readings');
  await getInput(page, 'Air (°C)').fill('19');
  await getButton(page, 'Save readings').click();
  await openTab(page, 'Corners');
  await chooseOption(page, 'Mid: Oversteer 2');
  await captureWhenVisible(page, '1 of 10 corners', 'debrief/corner-numbered');
  await getButton(page, 'Add note').click();
  // click() waits for the sheet's animation. Focus during it would scroll the sheet's container.
  await getInput(page, 'Note').click();
  await getInput(page, 'Note').fill('The rear steps out over the bump, just before the apex.');
  await captureScreen(page, 'debrief/note');
  await getButton(page, 'Save note').click();
  await scrollToText(page, 'Waiting to sync');
  await captureScreen(page, 'debrief/note-pending');
});

test('a fourth driving goal, and a deleted session', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  const { event, car, session } = await createWeekend(owner);
  const qualifying = { ...SESSION, type: 'qualifying', gridTime: '2027-05-15T12:10:00Z' };
  await owner.createRecord('session', { ...qualifying, eventId: event.id, carId: car.id });
  for (const text of ['Brake later', 'Use the curb', 'Short-shift']) {
    await owner.createRecord('actionItem', { sessionId: session.id, kind: 'driving', text });
  }
  const path = `/sessions/${session.id}/debrief`;
  const page = await openApp(owner, path);
  await getButton(page, 'Add job').click();
  await captureWhenVisible(page, 'New job', 'debrief/job');
  await chooseOption(page, 'Driving');
  await captureWhenVisible(page, 'already has 3', 'debrief/job-goal-limit');
  await owner.deleteRecord('session', session.id);
  await openPath(page, path);
  await captureWhenVisible(page, 'isn’t here', 'debrief/deleted');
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
