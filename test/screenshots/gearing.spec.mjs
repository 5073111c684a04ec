import { expect, getButton, getInput, test } from '../browser/fixtures.mjs';
import { captureScreen } from '../browser/screenshots.mjs';

test('gearing', async ({ demo, openApp }) => {
  const [, practice, qualifying] = demo.events.live.sessions.filter(
    (session) => session.carId === demo.cars[0].id,
  );
  const page = await openApp(demo.users.engineer, `/sessions/${practice.id}/gearing`);
  for (const name of ['B', 'C', 'D']) {
    await page.getByRole('tab', { name: 'Add' }).click();
    await expect(getButton(page, `Apply ${name} to a setup sheet`)).toBeVisible();
  }
  await page.getByText('Edit candidate D').click();
  await captureScreen(page, 'gearing/candidate');
  await getInput(page, 'Final drive').fill('4.3');
  await getButton(page, 'Done').click();
  await page.getByRole('img', { name: /RPM map/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'gearing/over-rev');
  await page.getByText('Awkward upshifts').scrollIntoViewIfNeeded();
  await captureScreen(page, 'gearing/side-by-side');
  await page.getByRole('tab', { name: /^B/ }).click();
  await getButton(page, 'Apply B to a setup sheet').click();
  await captureScreen(page, 'gearing/apply');
  await getButton(page, 'Close').click();
  await page.getByText('Engine and tires').click();
  await getInput(page, 'Tire circumference').fill('0.86');
  await getInput(page, 'Rev limit').focus();
  await captureScreen(page, 'gearing/engine-and-tires');
  await getButton(page, 'Done').click();
  await page.getByText('The gearing isn’t complete').scrollIntoViewIfNeeded();
  await captureScreen(page, 'gearing/incomplete');
  await page.goto(`${process.env.APP_URL}/sessions/${qualifying.id}/gearing`);
  await expect(page.getByText('No laps to gear for yet')).toBeVisible();
  await captureScreen(page, 'gearing/empty');
});
