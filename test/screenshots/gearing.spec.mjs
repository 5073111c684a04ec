import { expect, getButton, getInput, openPath, test } from '../browser/fixtures.mjs';
import { captureScreen, captureWhenVisible } from '../browser/screenshots.mjs';
import { createWeekendWithCopy } from '../browser/setupSheets.mjs';

const listSessions = (demo, eventKey) =>
  demo.events[eventKey].sessions.filter((session) => session.carId === demo.cars[0].id);

test('gearing', async ({ demo, openApp }) => {
  const [, practice, qualifying] = listSessions(demo, 'live');
  const page = await openApp(demo.users.engineer, `/sessions/${qualifying.id}/gearing`);
  await captureWhenVisible(page, 'No laps to gear for yet', 'gearing/empty');
  await openPath(page, `/sessions/${practice.id}/gearing`);
  await captureWhenVisible(page, 'Peak rpm', 'gearing/as-run');
  for (const name of ['B', 'C', 'D']) {
    await page.getByRole('tab', { name: 'Add' }).click();
    await expect(getButton(page, `Apply ${name}`)).toBeVisible();
  }
  await getButton(page, 'Edit D').click();
  await captureScreen(page, 'gearing/candidate');
  await getInput(page, 'Final drive').fill('4.3');
  await getButton(page, 'Done').click();
  await captureScreen(page, 'gearing/over-rev');
  await page.getByText('Awkward upshifts', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'gearing/side-by-side');
  await page.getByText(/^Top speed/).click();
  await captureScreen(page, 'gearing/laps');
  await getButton(page, 'Close').click();
  await page.getByRole('tab', { name: /^B/ }).click();
  await getButton(page, 'Apply B').click();
  await captureScreen(page, 'gearing/apply');
  await getButton(page, 'Close').click();
  await page.getByText('Engine and tires').click();
  await getInput(page, 'Tire circumference').click();
  await getInput(page, 'Tire circumference').fill('0.86');
  await getInput(page, 'Tire circumference').blur();
  await captureScreen(page, 'gearing/engine-and-tires');
  await getButton(page, 'Done').click();
  await page.getByText('The gearing isn’t complete').scrollIntoViewIfNeeded();
  await captureScreen(page, 'gearing/incomplete');
});

test('gearing without its trace', async ({ demo, openApp }) => {
  const [session] = listSessions(demo, 'past');
  const page = await openApp(demo.users.engineer);
  const tracePattern = `${process.env.API_URL}/telemetry/*/traces/*`;
  const path = `/sessions/${session.id}/gearing`;

  await page.route(tracePattern, () => {});
  await openPath(page, path);
  await captureWhenVisible(page, / · lap \d+/, 'gearing/loading');
  await page.route(tracePattern, (route) => route.abort('internetdisconnected'));
  await openPath(page, path);
  await captureWhenVisible(page, 'This needs a connection', 'gearing/offline');
});

test('gearing of a deleted session', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  const { session } = await createWeekendWithCopy(owner);
  const page = await openApp(owner, `/sessions/${session.id}/gearing`);
  await expect(page.getByText('No laps to gear for yet')).toBeVisible();

  await owner.deleteRecord('session', session.id);
  await captureWhenVisible(page, 'This session isn’t here', 'gearing/deleted');
});
