import { screen, waitFor } from '@testing-library/react-native';
import { EVENT } from '../../server/test/support/records';
import {
  expectText,
  fillInput,
  findButton,
  pressButton,
  pressControl,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createScheduleFixture, FIXED_CLOCK } from '../support/scheduleFixture';

const PRACTICE_CLOCK = { now: () => Date.parse('2027-05-15T07:18:00.000Z') };

function renderEvents({
  fixture = createScheduleFixture(),
  clock = FIXED_CLOCK,
  credentials,
} = {}) {
  return renderApp({ fixture, credentials, path: 'events', adapters: { clock } });
}

test('the empty list invites an admin to create an event', async () => {
  await renderApp({ role: 'admin' });

  await expectText('No events yet – create your first race weekend');
});

test('the empty list offers a member no create button', async () => {
  await renderApp({ role: 'member' });

  await screen.findByText('No events yet');
  expect(screen.queryByRole('button', { name: 'Create event' })).toBeNull();
});

test('the next session shows its countdown and what is open on the car', async () => {
  const fixture = createScheduleFixture();
  fixture.seed('actionItem', {
    sessionId: fixture.practice.id,
    kind: 'repair',
    text: 'Bleed brakes',
  });

  await renderEvents({ fixture });

  expect(
    await screen.findByLabelText('Next on track: Qualifying in 42 min, at 14:10'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('No. 27 · No setup yet · 1 job open · Safety not signed'),
  ).toBeOnTheScreen();
});

test('search finds a past event without its accents', async () => {
  const fixture = createScheduleFixture();
  fixture.seed('event', {
    ...EVENT,
    name: 'Opener',
    track: 'Nürburgring',
    startDate: '2027-03-01',
    endDate: '2027-03-02',
  });
  await renderEvents({ fixture });

  await pressButton('Search events');
  await fillInput('Name, track or year', 'nurb');

  await expectText('Opener');
  expect(screen.queryByText('Round 3')).toBeNull();
});

test('My sessions lists only what the member drives', async () => {
  const fixture = createScheduleFixture();
  fixture.seedSession({ name: 'Guest laps', driverMemberId: null });
  await renderEvents({ fixture, credentials: fixture.driver });

  await pressControl('tab', 'My sessions');

  await expectText('Practice');
  expect(screen.queryByText('Guest laps')).toBeNull();
});

test('My jobs lists only what the member owns', async () => {
  const fixture = createScheduleFixture();
  const spotter = fixture.api.addMember(fixture.team, { role: 'member', jobTitle: 'spotter' });
  const item = { sessionId: fixture.practice.id, kind: 'repair' };
  fixture.seed('actionItem', {
    ...item,
    text: 'Charge the radios',
    ownerMemberId: spotter.member.id,
  });
  fixture.seed('actionItem', { ...item, text: 'Bleed the brakes' });
  await renderEvents({ fixture, credentials: spotter });

  await pressControl('tab', 'My jobs');

  await expectText('Charge the radios');
  expect(screen.queryByText('Bleed the brakes')).toBeNull();
});

test('a session on track shows its remaining time', async () => {
  await renderEvents({ clock: PRACTICE_CLOCK });

  await expectText('12 min left');
});

test('a note on a corner is written from the session on track', async () => {
  const { device, practice } = await renderEvents({ clock: PRACTICE_CLOCK });

  await pressButton('Note on No. 27 · Luca Dorn');
  await pressButton('Where: The whole run');
  await pressControl('radio', 'Turn 4');
  await fillInput('Note', 'Early apex');
  await pressButton('Save note');

  await waitFor(() =>
    expect(device.listRecords('cornerNote')).toMatchObject([
      { sessionId: practice.id, corner: 4, text: 'Early apex' },
    ]),
  );
});

test('a finished session offers its debrief', async () => {
  await renderEvents();

  await pressButton('Start debrief: No. 27 · Luca Dorn');

  await expectText('Debrief · No. 27');
});

test('a finished debrief is no longer offered', async () => {
  const fixture = createScheduleFixture();
  const { id } = fixture.practice;
  fixture.seed('debrief', { id, sessionId: id, completedAt: '2027-05-15T07:40:00.000Z' });

  await renderEvents({ fixture });

  await findButton(/^Next on track/);
  expect(screen.queryByText('To debrief · Practice')).toBeNull();
});
