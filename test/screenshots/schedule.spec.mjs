import { addDays, MS_PER_MINUTE } from '../../server/domain/schedule/index.js';
import { CAR, createWeekend, EVENT, SESSION } from '../../server/test/support/records.js';
import {
  getButton,
  getInput,
  getVisibleText,
  openPath,
  setOffline,
  test,
} from '../browser/fixtures.mjs';
import { captureScreen, captureWhenVisible } from '../browser/screenshots.mjs';

const LONG_NAME = 'International Endurance Championship of the Southern Hemisphere, Round 11';

const openTab = (page, name) => page.getByRole('tab', { name }).click();

test('events', async ({ demo, openApp }) => {
  const page = await openApp(demo.users.driver);
  await captureWhenVisible(page, 'Next on track', 'schedule/events');
  await openTab(page, 'My sessions');
  await captureWhenVisible(page, 'Coming up', 'schedule/my-sessions');
  await getButton(page, 'Search events').click();
  await getInput(page, 'Name, track or year').fill('lakeside');
  await captureWhenVisible(page, 'Round 2', 'schedule/search');
  await getInput(page, 'Name, track or year').fill('monza');
  await captureWhenVisible(page, 'No event matches', 'schedule/search-empty');
});

test('a spotter’s jobs', async ({ demo, openApp }) => {
  const page = await openApp(demo.users.spotter);
  await openTab(page, 'My jobs');
  await captureWhenVisible(page, 'Your jobs', 'schedule/my-jobs');
});

test('the timetable', async ({ demo, openApp }) => {
  const { past, live } = demo.events;
  const page = await openApp(demo.users.admin, `/events/${past.id}`);
  await captureWhenVisible(page, 'Practice 1', 'schedule/event-past');
  await openPath(page, `/events/${live.id}`);
  await captureWhenVisible(page, 'Round 3', 'schedule/event-live');
  await getButton(page, /Add a job/)
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'schedule/event-jobs');
  await getButton(page, /^Options for Qualifying · No. 27/).click();
  await captureWhenVisible(page, 'Add run', 'schedule/run-menu');
  await getButton(page, 'Cancel').click();
  await openTab(page, 'Logistics');
  await captureWhenVisible(page, 'Garage 14', 'schedule/logistics');
});

test('changing the timetable', async ({ demo, openApp }) => {
  const page = await openApp(demo.users.admin, `/events/${demo.events.upcoming.id}`);
  await getButton(page, 'More actions').click();
  await getButton(page, /Delay the rest of the day/).click();
  await captureWhenVisible(page, 'Delay by 15 min', 'schedule/delay');
  await getButton(page, 'Close').click();
  await getButton(page, 'Add session').click();
  await captureWhenVisible(page, 'New session', 'schedule/session-form');
  await getButton(page, 'Back').click();
  await getButton(page, 'More actions').click();
  await getButton(page, /Grid time reminders/).click();
  await captureWhenVisible(page, 'Remind me before', 'schedule/reminders');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'More actions').click();
  await getButton(page, /Duplicate event/).click();
  await captureWhenVisible(page, 'The copy gets', 'schedule/event-duplicate');
});

test('a new team', async ({ createOwner, openApp }) => {
  const page = await openApp(await createOwner());
  await captureWhenVisible(page, 'No events yet', 'schedule/events-empty');
  await getButton(page, 'Create event').click();
  await getButton(page, 'Save event').click();
  await captureWhenVisible(page, 'Enter the track', 'schedule/event-form');
  await getInput(page, 'Name').fill('Season opener');
  await getInput(page, 'Track').fill('Watkins Glen');
  await getButton(page, /^Timezone/).click();
  await getInput(page, 'Search').fill('new');
  await captureWhenVisible(page, 'New York', 'schedule/timezone');
  await page.getByRole('radio', { name: /New York/ }).click();
  await getButton(page, 'Save event').click();
  await captureWhenVisible(page, 'No sessions on this day', 'schedule/event-empty');
  await openTab(page, 'Logistics');
  await captureWhenVisible(page, 'No logistics yet', 'schedule/logistics-empty');
});

test('a member of an empty team', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  const page = await openApp(await owner.addMember('member'));
  await captureWhenVisible(page, 'No events yet', 'schedule/events-empty-member');
  await openPath(page, '/event-form');
  await captureWhenVisible(page, 'Access denied', 'schedule/event-form-denied');
});

test('the event limit, and a deleted event', async ({ createOwner, openApp }) => {
  const owner = await createOwner({ tier: 'free' });
  const { event } = await createWeekend(owner);
  await owner.createRecord('event', { ...EVENT, name: 'Round 4' });
  const page = await openApp(owner);
  await openTab(page, 'My jobs');
  await captureWhenVisible(page, 'No jobs for you', 'schedule/my-jobs-empty');
  await openTab(page, 'Upcoming');
  await getButton(page, 'Create event').click();
  await captureWhenVisible(page, 'Upgrade your plan', 'schedule/event-limit');
  await owner.deleteRecord('event', event.id);
  await openPath(page, `/events/${event.id}`);
  await captureWhenVisible(page, 'isn’t here', 'schedule/event-deleted');
});

/** An event with long names, whose first session starts `startOffsetMin` from now. */
async function createLongNamedEvent(createOwner, startOffsetMin) {
  const owner = await createOwner({ displayName: 'Maximiliane von Hohenberg-Castellanos' });
  const getGridTime = (offsetMin) =>
    new Date(Date.now() + (startOffsetMin + offsetMin) * MS_PER_MINUTE).toISOString();
  const startDate = getGridTime(0).slice(0, 10);
  const event = await owner.createRecord('event', {
    name: LONG_NAME,
    track: LONG_NAME,
    startDate,
    endDate: addDays(startDate, 2),
    timezone: 'UTC',
  });
  const car = await owner.createRecord('car', { ...CAR, number: '911X', name: LONG_NAME });
  const session = { ...SESSION, eventId: event.id, carId: car.id, driverMemberId: owner.member.id };
  const name = 'Night qualifying for bronze-rated drivers';
  await owner.createRecord('session', { ...session, name, gridTime: getGridTime(0) });
  await owner.createRecord('session', { ...session, gridTime: getGridTime(20) });
  return { owner, event, startDate };
}

test('long names with a session on track', async ({ createOwner, openApp }) => {
  const { owner } = await createLongNamedEvent(createOwner, -5);
  const page = await openApp(owner);
  await captureWhenVisible(page, 'min left', 'schedule/long-events');
});

test('long names with a double booking, offline', async ({ createOwner, openApp }) => {
  const { owner, event, startDate } = await createLongNamedEvent(createOwner, 24 * 60);
  const page = await openApp(owner, `/events/${event.id}?tab=${startDate}`);
  await captureWhenVisible(page, 'is also in', 'schedule/long-event');
  await setOffline(page, true);
  await getButton(page, /^Options for Night .* No. 911X/).click();
  await getButton(page, /Add run/).click();
  await captureWhenVisible(page, 'Who drives the next run?', 'schedule/add-run');
  await page.getByRole('radio', { name: 'No driver yet' }).click();
  await getVisibleText(page, 'Waiting to sync').scrollIntoViewIfNeeded();
  await captureScreen(page, 'schedule/long-event-pending');
});
