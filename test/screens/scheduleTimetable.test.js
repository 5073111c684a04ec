import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { EVENT } from '../../server/test/support/records';
import { updateRecord } from '../../src/store/thunks/edits';
import {
  chooseMenuItem,
  expectText,
  fillInput,
  findButton,
  pressButton,
  pressControl,
} from '../support/interactions';
import { createFakeFixture, renderApp } from '../support/renderApp';
import { createScheduleFixture, FIXED_CLOCK } from '../support/scheduleFixture';

const adapters = { clock: FIXED_CLOCK };

function renderEvent({ fixture = createScheduleFixture(), role, query = '' } = {}) {
  return renderApp({ fixture, role, adapters, path: `events/${fixture.event.id}?${query}` });
}

function renderEventForm() {
  const fixture = createScheduleFixture();
  return renderApp({ fixture, adapters, path: `event-form?eventId=${fixture.event.id}` });
}

/** Answers the open date or time picker. The form validates asynchronously afterwards. */
function pickValue(label, value) {
  const picker = screen.UNSAFE_getByProps({ label, colorScheme: 'light' });
  return act(async () => fireEvent(picker, 'change', value));
}

test('an end date before the start date shows its error', async () => {
  await renderEventForm();

  await pressButton(/^End date/);
  await pickValue('End date', '2027-05-13');
  await pressButton('Save event');

  await expectText('The end date must be on or after the start date.');
});

test('a name of 81 characters shows its error', async () => {
  await renderEventForm();

  await fillInput('Name', 'x'.repeat(81));
  await pressButton('Save event');

  await expectText('Use at most 80 characters');
});

test('moving an event can move its sessions with it', async () => {
  const { device, practice } = await renderEventForm();

  await pressButton(/^Start date/);
  await pickValue('Start date', '2027-11-05');
  await pressButton('Save event');
  await pressButton('Move sessions');

  await waitFor(() =>
    expect(device.getRecord('session', practice.id).gridTime).toBe('2027-11-06T08:00:00.000Z'),
  );
});

test('a duplicate gets the timetable a week later', async () => {
  const { device, event } = await renderEvent();

  await chooseMenuItem('Duplicate event');
  await pressButton('Save event');

  const listCopiedTimes = () =>
    device
      .listRecords('session')
      .filter(({ eventId }) => eventId !== event.id)
      .map(({ gridTime }) => gridTime)
      .sort();
  await waitFor(() =>
    expect(listCopiedTimes()).toEqual(['2027-05-22T07:00:00.000Z', '2027-05-22T12:10:00.000Z']),
  );
});

test('one new session is created for each checked car', async () => {
  const fixture = createScheduleFixture();
  fixture.seed('car', { number: '72', name: 'M4 GT4' });
  const { device } = await renderEvent({ fixture });

  await pressButton('Add session');
  await pressControl('radio', 'Race');
  await pressControl('checkbox', /M4 GT4/);
  await pressButton('Save session');

  await waitFor(() =>
    expect(device.listRecords('session').filter(({ type }) => type === 'race')).toHaveLength(2),
  );
});

test('the session form warns of a double-booked car before saving', async () => {
  await renderEvent();

  await pressButton('Add session');
  await pressButton(/^Grid time/);
  await pickValue('Grid time', '14:20');

  await expectText('No. 27 is also in Qualifying at 14:10.');
});

test('editing a session’s duration changes it for every car of the slot', async () => {
  const fixture = createScheduleFixture();
  const otherCar = fixture.seed('car', { number: '72', name: 'M4 GT4' });
  const otherSession = fixture.seedSession({ carId: otherCar.id, driverMemberId: null });
  const { device } = await renderEvent({ fixture });

  await pressButton('Options for Practice');
  await pressButton(/Edit session/);
  await fillInput('Duration (min)', '45');
  await pressButton('Save session');

  const listDurations = () =>
    [fixture.practice, otherSession].map(({ id }) => device.getRecord('session', id).durationMin);
  await waitFor(() => expect(listDurations()).toEqual([45, 45]));
});

test('a delay moves the sessions that have not started', async () => {
  await renderEvent();

  await chooseMenuItem('Delay the rest of the day');
  await pressButton('Delay by 15 min');

  await expectText('in 57 min');
  expect(screen.getByText('09:00')).toBeOnTheScreen();
});

test('a member adds a run', async () => {
  await renderEvent({ role: 'member' });

  await pressButton(/^Options for Practice · No. 27/);
  await pressButton(/Add run/);
  await pressControl('radio', /Luca Dorn/);

  await expectText('Run 2');
});

test('a session shows which of its tasks are done', async () => {
  const fixture = createScheduleFixture();
  fixture.seedSheet(fixture.practice, {});
  fixture.seed('debrief', { id: fixture.practice.id, sessionId: fixture.practice.id });

  await renderEvent({ fixture });

  expect(await findButton('Setup of Practice · No. 27: done')).toBeOnTheScreen();
  expect(await findButton('Safety of Practice · No. 27: not done')).toBeOnTheScreen();
  expect(await findButton('Data of Practice · No. 27: not done')).toBeOnTheScreen();
  expect(await findButton('Debrief of Practice · No. 27: in progress')).toBeOnTheScreen();
});

test('a denied notification permission offers the phone’s settings', async () => {
  const { device } = await renderEvent();
  device.adapters.notifications.requestPermission = async () => false;

  await chooseMenuItem(/Grid time reminders/);
  await pressButton('15 min before');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('a session added on a day outside the event’s dates starts on that day', async () => {
  const fixture = createScheduleFixture();
  fixture.seedSession({ gridTime: '2027-05-13T07:00:00.000Z' });
  await renderEvent({ fixture, query: 'tab=2027-05-13' });

  await pressButton('Add session');

  expect(await screen.findByRole('radio', { name: 'Thu 13' })).toBeChecked();
});

test('a first car that is added from the session form is entered in the session', async () => {
  const fixture = createFakeFixture();
  await renderEvent({ fixture: { ...fixture, event: fixture.seed('event', EVENT) } });
  await pressButton('Add session');

  await pressButton(/Add your first car/);
  await fillInput('Number', '5');
  await fillInput('Name', 'MX-5');
  await pressButton('Save car');

  expect(await screen.findByRole('checkbox', { name: /MX-5/ })).toBeChecked();
});

test('a job that is being typed is kept when its session starts', async () => {
  const fixture = createScheduleFixture();
  const { device } = await renderEvent({ fixture });
  await pressButton(/Add a job/);
  await fillInput('What needs doing', 'Bleed the brakes');

  const gridTime = '2027-05-15T11:20:00.000Z';
  await act(() => device.dispatch(updateRecord('session', fixture.qualifying.id, { gridTime })));

  expect(screen.getByDisplayValue('Bleed the brakes')).toBeOnTheScreen();
});
