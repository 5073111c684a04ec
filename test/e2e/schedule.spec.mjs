import { CAR, createWeekend, EVENT, SESSION } from '../../server/test/support/records.js';
import {
  expect,
  getButton,
  getVisibleText,
  openPath,
  setOffline,
  test,
} from '../browser/fixtures.mjs';

test('a phone in Los Angeles schedules a daylight-saving weekend in track time', async ({
  createOwner,
  openApp,
}) => {
  const owner = await createOwner();
  const event = await owner.createRecord('event', {
    ...EVENT,
    startDate: '2027-03-27',
    endDate: '2027-03-28',
  });
  await owner.createRecord('session', {
    ...SESSION,
    eventId: event.id,
    gridTime: '2027-03-27T08:00:00Z',
  });
  const page = await openApp(owner, `/events/${event.id}?tab=2027-03-27`, {
    timezoneId: 'America/Los_Angeles',
  });
  await expect(getVisibleText(page, 'times in CET')).toBeVisible();
  await expect(getVisibleText(page, '09:00', { exact: true })).toBeVisible();

  await page.getByRole('tab', { name: 'Sun 28', exact: true }).click();
  await getButton(page, 'Add session').click();
  await page.getByRole('radio', { name: 'Race', exact: true }).click();
  await getButton(page, 'Save session').click();

  await expect(getVisibleText(page, 'times in CEST')).toBeVisible();
  await expect(getVisibleText(page, '09:00', { exact: true })).toBeVisible();
  const getRaceTime = async () =>
    (await owner.listRecords('session')).find(({ type }) => type === 'race')?.gridTime;
  await expect.poll(getRaceTime).toBe('2027-03-28T07:00:00.000Z');
});

test('a car picked from the catalog reaches the server', async ({ createOwner, openApp }) => {
  const owner = await createOwner();
  const page = await openApp(owner, '/cars');

  await getButton(page, 'Add car').click();
  await page.getByLabel('Number', { exact: true }).fill(CAR.number);
  await page.getByLabel('Name', { exact: true }).fill(CAR.name);
  for (const [label, option] of Object.entries({
    Make: 'Porsche',
    Model: '718 Cayman',
    Trim: 'GT4 RS Clubsport',
  })) {
    await getButton(page, `Pick ${label.toLowerCase()} from the catalog`).click();
    await page.getByLabel(`${label} catalog`).selectOption(option);
  }
  await getButton(page, 'Save car').click();

  await expect
    .poll(() => owner.listRecords('car'))
    .toMatchObject([{ make: 'Porsche', model: '718 Cayman', trim: 'GT4 RS Clubsport' }]);
});

test('a job from an offline debrief reaches the crew’s list for the next session', async ({
  createOwner,
  openApp,
}) => {
  const owner = await createOwner();
  const { event, car, session } = await createWeekend(owner);
  await owner.updateRecord('session', session.id, { gridTime: '2020-05-15T07:00:00Z' });
  const nextSession = { ...SESSION, type: 'qualifying', gridTime: '2099-05-15T12:00:00Z' };
  await owner.createRecord('session', { ...nextSession, eventId: event.id, carId: car.id });
  const driverPage = await openApp(
    await owner.addMember('member'),
    `/sessions/${session.id}/debrief`,
  );
  await expect(getVisibleText(driverPage, 'Grip')).toBeVisible();
  await setOffline(driverPage, true);

  await getButton(driverPage, 'Add job').click();
  await driverPage.getByRole('radio', { name: 'Repair', exact: true }).click();
  await driverPage.getByLabel('What needs doing').fill('Bleed the rear brakes');
  await getButton(driverPage, 'Save job').click();
  await driverPage.getByRole('tab', { name: 'Verdict', exact: true }).click();
  await getButton(driverPage, 'Finish').click();
  await setOffline(driverPage, false);
  await owner.waitForRecord('debrief', session.id, (debrief) => debrief.completedAt);

  const crewPage = await openApp(owner, `/events/${event.id}?tab=2099-05-15`);
  await expect(crewPage.getByRole('checkbox', { name: 'Bleed the rear brakes' })).toBeVisible();
});

for (const width of [320, 360, 375]) {
  test(`every balance cell is 44 points wide on a screen of ${width}`, async ({
    createOwner,
    openApp,
  }) => {
    const owner = await createOwner();
    const { session } = await createWeekend(owner);
    const page = await openApp(owner, `/sessions/${session.id}/debrief?step=corners`, {
      viewport: { width, height: 568 },
    });
    const cells = page.getByRole('radio', { name: /^Entry: / });
    await expect(cells).toHaveCount(7);

    const cellWidths = await cells.evaluateAll((elements) =>
      elements.map(({ offsetWidth }) => offsetWidth),
    );

    expect(Math.min(...cellWidths)).toBeGreaterThanOrEqual(44);
  });
}

test('today’s timetable opens on the latest session that has started', async ({
  createOwner,
  openApp,
}) => {
  const owner = await createOwner();
  const event = await owner.createRecord('event', EVENT);
  for (const hour of [10, 11, 12, 13, 14, 15, 16, 17]) {
    const session = { ...SESSION, name: `Heat ${hour}`, gridTime: `2027-05-15T${hour}:00:00Z` };
    await owner.createRecord('session', { ...session, eventId: event.id });
  }
  const page = await openApp(owner);
  await page.clock.setSystemTime('2027-05-15T15:40:00Z');

  await openPath(page, `/events/${event.id}`);

  await expect(getVisibleText(page, 'Heat 15', { exact: true })).toBeInViewport();
});
