import { addDays } from '../../server/domain/schedule/index.js';
import { CAR, EVENT, SESSION } from '../../server/test/support/records.js';
import { expect, getVisibleText, setOffline, test } from '../browser/fixtures.mjs';
import { captureScreen } from '../browser/screenshots.mjs';

const tap = (page, role, name) => page.getByRole(role, { name }).first().click();

async function captureWhenVisible(page, text, name) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureScreen(page, `schedule/${name}`);
}

test('events', async ({ demo, openApp }) => {
  const page = await openApp(demo.users.driver);
  await captureWhenVisible(page, 'Next on track', 'events');
  await tap(page, 'tab', 'My sessions');
  await captureWhenVisible(page, 'Coming up', 'my-sessions');
  await tap(page, 'button', 'Search events');
  await page.getByLabel('Name, track or year').fill('lakeside');
  await captureWhenVisible(page, 'Round 2', 'search');
});

test('event detail', async ({ demo, openApp }) => {
  const { past, live } = demo.events;
  const page = await openApp(demo.users.admin, `/events/${past.id}`);
  await captureWhenVisible(page, 'Practice 1', 'event-past');
  await page.goto(`${process.env.APP_URL}/events/${live.id}`);
  await captureWhenVisible(page, 'Round 3', 'event-live');
  await page.getByRole('button', { name: 'Add a job' }).last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'schedule/event-jobs');
  await tap(page, 'button', /^Options for Qualifying · No. 27/);
  await captureWhenVisible(page, 'Add run', 'run-menu');
  await tap(page, 'button', 'Cancel');
  await tap(page, 'button', 'More actions');
  await tap(page, 'button', 'Delay the rest of the day');
  await captureWhenVisible(page, 'Delay by 15 min', 'delay');
  await tap(page, 'button', 'Close');
  await tap(page, 'button', 'Add session');
  await captureWhenVisible(page, 'New session', 'session-form');
  await tap(page, 'button', 'Back');
  await tap(page, 'tab', 'Logistics');
  await captureWhenVisible(page, 'Garage 14', 'logistics');
});

test('cars', async ({ demo, openApp }) => {
  const page = await openApp(demo.users.admin, '/cars');
  await captureWhenVisible(page, 'Cayman GT4', 'cars');
  await getVisibleText(page, 'Cayman GT4').first().click();
  await captureWhenVisible(page, 'Setup history', 'car-detail');
  await tap(page, 'button', 'More actions');
  await tap(page, 'button', 'Edit car');
  await tap(page, 'button', 'Pick model from the catalog');
  await captureWhenVisible(page, 'Build spec', 'car-form');
});

test('a new team', async ({ createOwner, openApp }) => {
  const page = await openApp(await createOwner());
  await captureWhenVisible(page, 'No events yet', 'events-empty');
  await tap(page, 'tab', 'Cars');
  await captureWhenVisible(page, 'No cars yet', 'cars-empty');
  await tap(page, 'tab', 'Events');
  await tap(page, 'button', 'Create event');
  await tap(page, 'button', 'Save event');
  await captureWhenVisible(page, 'Enter the track', 'event-form');
  await tap(page, 'button', /^Timezone/);
  await page.getByLabel('Search', { exact: true }).fill('new');
  await captureWhenVisible(page, 'New York', 'timezone');
});

test('long names, a double booking and no coverage', async ({ createOwner, openApp }) => {
  const owner = await createOwner({ displayName: 'Maximiliane von Hohenberg-Castellanos' });
  const name = 'International Endurance Championship of the Southern Hemisphere, Round 11';
  const date = addDays(new Date(), 1);
  const dates = { startDate: date, endDate: addDays(date, 2), timezone: 'Asia/Dubai' };
  const event = await owner.createRecord('event', { ...EVENT, ...dates, name, track: name });
  const car = await owner.createRecord('car', { ...CAR, number: '911X', name });
  const session = { ...SESSION, eventId: event.id, carId: car.id, driverMemberId: owner.member.id };
  await owner.createRecord('session', {
    ...session,
    name: 'Night qualifying for bronze-rated drivers',
    gridTime: `${date}T07:00:00Z`,
  });
  await owner.createRecord('session', { ...session, gridTime: `${date}T07:20:00Z` });

  const page = await openApp(owner);
  await captureWhenVisible(page, 'Next on track', 'long-events');
  await setOffline(page, true);
  await getVisibleText(page, name).first().click();
  await tap(page, 'button', /^Options for Practice · No. 911X/);
  await tap(page, 'button', 'Add run');
  await tap(page, 'radio', 'No driver yet');
  await captureWhenVisible(page, 'Waiting to sync', 'long-event');
  await tap(page, 'tab', 'Cars');
  await captureWhenVisible(page, 'in service', 'long-cars');
});
