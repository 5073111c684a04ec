import { simulateLogFile } from '../../server/dev/simulator/index.js';
import { CAR, createWeekendWithSheet, EVENT } from '../../server/test/support/records.js';
import { expect, getButton, getInput, openPath, setOffline, test } from '../browser/fixtures.mjs';
import { addLoggerFiles } from '../browser/loggerFiles.mjs';
import { captureScreen, captureWhenVisible } from '../browser/screenshots.mjs';

test('the queue, from synced through offline to refused', async ({ createOwner, openApp }) => {
  const owner = await createOwner({ tier: 'plus' });
  const { event } = await createWeekendWithSheet(owner);
  const page = await openApp(owner, '/sync');
  await captureWhenVisible(page, 'Everything is synced', 'sync/synced');

  await setOffline(page, true);
  await openPath(page, `/event-form?eventId=${event.id}`);
  await getInput(page, 'Hotel').fill('Hotel Seeblick, booking 4471');
  await getButton(page, 'Save event').click();
  await expect(getButton(page, 'Save event')).toBeHidden();
  await openPath(page, '/car-form');
  await getInput(page, 'Number').fill('72');
  await getInput(page, 'Name').fill('M4 GT4');
  await getButton(page, 'Save car').click();
  await expect(getButton(page, 'Save car')).toBeHidden();
  await openPath(page, '/sync');
  await captureWhenVisible(page, 'Keep working', 'sync/offline');

  await owner.deleteRecord('event', event.id);
  await owner.call('POST', '/billing/purchase', { tier: 'free' });
  await setOffline(page, false);
  await captureWhenVisible(page, 'Needs attention', 'sync/refused');
});

test('a refused edit that can be fixed', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  const event = await owner.createRecord('event', EVENT);
  const page = await openApp(owner, `/event-form?eventId=${event.id}`);
  await getButton(page, /^End date/).click();
  await setOffline(page, true);
  await getInput(page, 'End date picker').fill(EVENT.startDate);
  await getButton(page, 'Save event').click();
  await expect(getButton(page, 'Save event')).toBeHidden();
  await owner.updateRecord('event', event.id, { startDate: EVENT.endDate });
  await setOffline(page, false);

  await getButton(page, 'Sync status: 1 to check').click();
  await captureWhenVisible(page, 'Needs attention', 'sync/fixable');
  await getButton(page, 'Fix').click();
  await captureWhenVisible(page, 'Save and retry', 'sync/fix');
});

test('a waiting upload', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  const { session } = await createWeekendWithSheet(owner);
  const page = await openApp(owner, `/sessions/${session.id}/data`);
  await expect(getButton(page, 'Choose file')).toBeVisible();
  await setOffline(page, true);
  await addLoggerFiles(page, {
    ...simulateLogFile(),
    fileName: 'Lakeside Circuit, second free practice, long run on used tires.vbo',
  });

  await getButton(page, 'Sync status: Offline · 2').click();
  await captureWhenVisible(page, 'Uploads', 'sync/upload');
});

test('a first launch without a connection', async ({ createOwner, openApp }) => {
  const page = await openApp(await createOwner(), '/sync');
  await page.route('**/sync', (route) =>
    route.request().isNavigationRequest() ? route.continue() : undefined,
  );
  await page.evaluate(() => indexedDB.deleteDatabase('outlap') && undefined);
  await openPath(page, '/events');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'sync/first-pull');

  await setOffline(page, true);
  await captureWhenVisible(page, 'This needs a connection', 'sync/first-pull-offline');
});

test('a lost cache key', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  await owner.createRecord('car', CAR);
  const page = await openApp(owner, '/sync');
  await expect(page.getByText('Everything is synced')).toBeVisible();

  await page.evaluate(() => localStorage.removeItem('outlap.cacheKey'));
  await page.reload();

  await captureWhenVisible(page, 'couldn’t be read', 'sync/cache-damage');
});
