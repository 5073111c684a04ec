import { startReminderScheduler } from '../../src/store/reminderScheduler';
import { signOut } from '../../src/store/thunks/account';
import { savePreferences } from '../../src/store/thunks/preferences';
import { createScheduleFixture, FIXED_CLOCK } from '../support/scheduleFixture';
import { startDevice } from '../support/testDevice';

async function startDeviceWithReminders() {
  const fixture = createScheduleFixture();
  const device = await startDevice({
    credentials: fixture.driver,
    httpAdapter: fixture.api.httpAdapter,
    clock: FIXED_CLOCK,
  });
  await device.sync();
  await device.dispatch(savePreferences({ reminderLeadMin: 15 }));
  const stopScheduler = startReminderScheduler(device, device.adapters);
  return { ...fixture, device, stopScheduler, notifications: device.adapters.notifications };
}

test('a reminder names the session, its track time and its car', async () => {
  const { notifications, event } = await startDeviceWithReminders();

  expect(notifications.reminders).toEqual([
    {
      title: 'Qualifying in 15 min',
      body: 'Grid at 14:10 track time · No. 27 · Lakeside Circuit',
      path: `/events/${event.id}`,
      remindAtMs: Date.parse('2027-05-15T11:55:00Z'),
    },
  ]);
});

test('a reminder follows a delay that arrives by sync', async () => {
  const { device, notifications, seed, qualifying } = await startDeviceWithReminders();

  seed('session', { id: qualifying.id, gridTime: '2027-05-15T12:40:00.000Z' });
  await device.sync();

  expect(notifications.reminders.map(({ remindAtMs }) => remindAtMs)).toEqual([
    Date.parse('2027-05-15T12:25:00Z'),
  ]);
});

test('turning reminders off cancels them', async () => {
  const { device, notifications } = await startDeviceWithReminders();

  await device.dispatch(savePreferences({ reminderLeadMin: null }));

  expect(notifications.reminders).toEqual([]);
});

test('signing out cancels the reminders', async () => {
  const { device, notifications } = await startDeviceWithReminders();

  await device.dispatch(signOut());

  expect(notifications.reminders).toEqual([]);
});

test('closing the app keeps the reminders', async () => {
  const { stopScheduler, notifications } = await startDeviceWithReminders();

  stopScheduler();

  expect(notifications.reminders).toHaveLength(1);
});
