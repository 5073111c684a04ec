import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { EVENT } from '../../server/test/support/records';
import { renderApp } from '../support/renderApp';
import { createScheduleWorld, LUNCH_CLOCK } from '../support/scheduleWorld';

async function renderWeekend({
  world = createScheduleWorld(),
  getPath = () => 'events',
  ...options
} = {}) {
  const app = await renderApp({
    world,
    path: getPath(world),
    adapters: { clock: LUNCH_CLOCK },
    ...options,
  });
  const tap = async (name, role = 'button') =>
    app.user.press(await screen.findByRole(role, { name }));
  return { ...app, tap };
}

const renderEvent = (options) =>
  renderWeekend({ getPath: ({ event }) => `events/${event.id}`, ...options });

function pickValue(label, value) {
  fireEvent(screen.UNSAFE_getByProps({ label, colorScheme: 'light' }), 'change', value);
}

test('the empty list invites an admin to create an event', async () => {
  await renderApp({ role: 'admin' });

  expect(
    await screen.findByText('No events yet – create your first race weekend'),
  ).toBeOnTheScreen();
});

test('the empty list offers a member no create button', async () => {
  await renderApp({ role: 'member' });

  await screen.findByText('No events yet');
  expect(screen.queryByRole('button', { name: 'Create event' })).toBeNull();
});

test('the next session shows its countdown and what is open on the car', async () => {
  const world = createScheduleWorld();
  world.seed('actionItem', { sessionId: world.practice.id, kind: 'repair', text: 'Bleed brakes' });

  await renderWeekend({ world });

  expect(
    await screen.findByLabelText('Next on track: Qualifying in 42 min, at 14:10'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('No. 27 · No setup yet · 1 job open · Safety not signed'),
  ).toBeOnTheScreen();
});

test('search finds a past event without its accents', async () => {
  const world = createScheduleWorld();
  world.seed('event', {
    ...EVENT,
    name: 'Opener',
    track: 'Nürburgring',
    startDate: '2027-03-01',
    endDate: '2027-03-02',
  });
  const { tap, user } = await renderWeekend({ world });

  await tap('Search events');
  await user.paste(screen.getByLabelText('Name, track or year'), 'nurb');

  expect(await screen.findByText('Opener')).toBeOnTheScreen();
  expect(screen.queryByText('Round 3')).toBeNull();
});

test('My sessions lists only what the member drives', async () => {
  const world = createScheduleWorld();
  world.seedSession({ name: 'Guest laps', driverMemberId: null });
  const { tap } = await renderWeekend({ world, credentials: world.driver });

  await tap('My sessions', 'tab');

  expect(await screen.findByText('Practice')).toBeOnTheScreen();
  expect(screen.queryByText('Guest laps')).toBeNull();
});

test('an end date before the start date shows its error', async () => {
  const { tap } = await renderWeekend({ getPath: ({ event }) => `event-form?eventId=${event.id}` });

  await tap(/^End date/);
  pickValue('End date', '2027-05-13');
  await tap('Save event');

  expect(
    await screen.findByText('The end date must be on or after the start date.'),
  ).toBeOnTheScreen();
});

test('a name of 81 characters shows its error', async () => {
  const { tap, user } = await renderWeekend({ getPath: () => 'event-form' });

  await user.paste(await screen.findByLabelText('Name'), 'x'.repeat(81));
  await tap('Save event');

  expect(await screen.findByText('Use at most 80 characters')).toBeOnTheScreen();
});

test('moving an event can move its sessions with it', async () => {
  const { tap, device, practice } = await renderWeekend({
    getPath: ({ event }) => `event-form?eventId=${event.id}`,
  });

  await tap(/^Start date/);
  pickValue('Start date', '2027-11-05');
  await tap('Save event');
  await tap('Move sessions');

  await waitFor(() =>
    expect(device.getRecord('session', practice.id).gridTime).toBe('2027-11-06T08:00:00.000Z'),
  );
});

test('a duplicate gets the timetable a week later', async () => {
  const { tap, device, event } = await renderEvent();

  await tap('More actions');
  await tap('Duplicate event');
  await tap('Save event');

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
  const world = createScheduleWorld();
  world.seed('car', { number: '72', name: 'M4 GT4' });
  const { tap, device } = await renderEvent({ world });

  await tap('Add session');
  await tap('Race', 'radio');
  await tap(/M4 GT4/, 'checkbox');
  await tap('Save session');

  await waitFor(() =>
    expect(device.listRecords('session').filter(({ type }) => type === 'race')).toHaveLength(2),
  );
});

test('the session form warns of a double-booked car before saving', async () => {
  const { tap } = await renderEvent();

  await tap('Add session');
  await tap(/^Grid time/);
  pickValue('Grid time', '14:20');

  expect(await screen.findByText('No. 27 is also in Qualifying at 14:10.')).toBeOnTheScreen();
});

test('editing a session’s duration changes it for every car of the slot', async () => {
  const world = createScheduleWorld();
  const otherCar = world.seed('car', { number: '72', name: 'M4 GT4' });
  const otherSession = world.seedSession({ carId: otherCar.id, driverMemberId: null });
  const { tap, user, device } = await renderEvent({ world });

  await tap('Options for Practice');
  await tap(/Edit session/);
  await user.paste(await screen.findByLabelText('Duration (min)'), '45');
  await tap('Save session');

  const listDurations = () =>
    [world.practice, otherSession].map(({ id }) => device.getRecord('session', id).durationMin);
  await waitFor(() => expect(listDurations()).toEqual([45, 45]));
});

test('a delay moves the sessions that have not started', async () => {
  const { tap } = await renderEvent();

  await tap('More actions');
  await tap('Delay the rest of the day');
  await tap('Delay by 15 min');

  expect(await screen.findByText('in 57 min')).toBeOnTheScreen();
  expect(screen.getByText('09:00')).toBeOnTheScreen();
});

test('a member adds a run', async () => {
  const { tap } = await renderEvent({ role: 'member' });

  await tap(/^Options for Practice · No. 27/);
  await tap(/Add run/);
  await tap(/Luca Dorn/, 'radio');

  expect(await screen.findByText('Run 2')).toBeOnTheScreen();
});

test('a session shows which of its tasks are done', async () => {
  const world = createScheduleWorld();
  world.seedSheet(world.practice, {});
  world.seed('debrief', { id: world.practice.id, sessionId: world.practice.id });

  await renderEvent({ world });

  const tasks = await screen.findAllByLabelText(/ of Practice · No. 27: /);
  expect(
    tasks.map((task) => (task.props['aria-label'] ?? task.props.accessibilityLabel).split(': ')[1]),
  ).toEqual(['done', 'not done', 'not done', 'in progress']);
});

test('a denied notification permission offers the phone’s settings', async () => {
  const { tap, device } = await renderEvent();
  device.adapters.notifications.requestPermission = async () => false;

  await tap('More actions');
  await tap(/Grid time reminders/);
  await tap('15 min before');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});
