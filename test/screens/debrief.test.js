import { screen, waitFor } from '@testing-library/react-native';
import { createAnalysisWorld } from '../support/analysisWorld';
import { renderApp } from '../support/renderApp';
import { createScheduleWorld, LUNCH_CLOCK } from '../support/scheduleWorld';

async function renderDebrief({
  world = createScheduleWorld(),
  session = world.practice,
  query = '',
} = {}) {
  const sharePdf = jest.fn();
  const app = await renderApp({
    world,
    credentials: world.driver,
    path: `sessions/${session.id}/debrief?${query}`,
    adapters: { clock: LUNCH_CLOCK, sharing: { sharePdf } },
  });
  const tap = async (name, role = 'button') =>
    app.user.press(await screen.findByRole(role, { name }));
  return { ...app, tap, sharePdf };
}

function createChangedWorld() {
  const world = createScheduleWorld();
  const createSections = (front, fuelStart) => ({
    suspension: { antiRollBarPosition: { front } },
    build: { fuelStart },
  });
  world.seedSheet(world.practice, createSections(5, 50));
  world.seedSheet(world.qualifying, createSections(3, 22));
  return world;
}

test('a corner is rated without telemetry', async () => {
  const { tap } = await renderDebrief({ query: 'cornerNumber=3' });

  await tap('Mid: Understeer 2', 'radio');

  expect(await screen.findByText('Practice · 1 of 10 corners')).toBeOnTheScreen();
});

test('a second tap clears an answer', async () => {
  const { tap, device, practice } = await renderDebrief();
  await tap('Surface: Damp', 'radio');
  await screen.findByRole('radio', { name: 'Surface: Damp', checked: true });

  await tap('Surface: Damp', 'radio');

  await waitFor(() => expect(device.getRecord('debrief', practice.id).trackCondition).toBeNull());
});

test('a reading accepts a decimal comma and a minus sign', async () => {
  const { tap, user, device, practice } = await renderDebrief();

  await tap(/Tires, fuel and temperature/);
  await user.paste(await screen.findByLabelText('Air (°C)'), '-1,5');
  await tap('Save readings');

  await waitFor(() =>
    expect(device.getRecord('debrief', practice.id)).toMatchObject({
      airTemperatureC: -1.5,
      fuelLiters: null,
    }),
  );
});

test('a corner note shows its author', async () => {
  const { tap, user } = await renderDebrief({ query: 'cornerNumber=3' });

  await tap('Add note');
  await user.paste(await screen.findByLabelText('Note'), 'Front washes out');
  await tap('Save note');

  expect(await screen.findByText('Luca Dorn')).toBeOnTheScreen();
});

test('a closed note keeps its text when the user keeps editing', async () => {
  const { tap, user } = await renderDebrief({ query: 'cornerNumber=3' });
  await tap('Add note');
  await user.paste(await screen.findByLabelText('Note'), 'Front washes out');

  await tap('Close');
  await tap('Keep editing');

  expect(await screen.findByDisplayValue('Front washes out')).toBeOnTheScreen();
});

test('a new job is due before the car’s next session', async () => {
  const { tap, user } = await renderDebrief({ query: 'step=verdict' });

  await tap('Add job');
  await user.paste(await screen.findByLabelText('What needs doing'), 'Soften the bar');
  await tap('Save job');

  expect(await screen.findByText('Setup · before Qualifying')).toBeOnTheScreen();
});

test('ticking a setup job links the change that closed it', async () => {
  const world = createChangedWorld();
  const item = world.seed('actionItem', {
    sessionId: world.practice.id,
    kind: 'setup',
    text: 'Soften the bar',
  });
  const change = world.seed('setupChange', {
    sheetId: world.qualifying.id,
    path: 'suspension.antiRollBarPosition.front',
    oldValue: 5,
    newValue: 3,
  });
  const { tap, device } = await renderDebrief({ world, query: 'step=verdict' });

  await tap('Soften the bar', 'checkbox');
  await tap(/5 → 3/, 'radio');

  await waitFor(() =>
    expect(device.getRecord('actionItem', item.id)).toMatchObject({
      isDone: true,
      setupChangeId: change.id,
    }),
  );
});

test('finishing shows the verdict beside the change and what else differed', async () => {
  const world = createChangedWorld();
  const { tap } = await renderDebrief({ world, session: world.qualifying, query: 'step=verdict' });

  await tap('The car felt: Better', 'radio');
  await tap('Finish');

  expect(
    await screen.findByText('Also different: fuel. That can outweigh a setup change.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Better')).toBeOnTheScreen();
  expect(screen.getByLabelText(/from 5 to 3/)).toBeOnTheScreen();
});

test('the PDF shows a note’s markup as text', async () => {
  const world = createScheduleWorld();
  world.seed('cornerNote', {
    sessionId: world.practice.id,
    corner: 3,
    text: '<b>Loose</b>',
    memberId: world.driver.member.id,
  });
  const { tap, sharePdf } = await renderDebrief({ world });

  await tap('More actions');
  await tap('Share as PDF');

  await waitFor(() =>
    expect(sharePdf).toHaveBeenCalledWith({
      fileName: 'Debrief 27 Practice.pdf',
      html: expect.stringContaining('&lt;b&gt;Loose&lt;/b&gt;'),
    }),
  );
});

/** Qualifying is 1 % faster than practice, on simulated laps of about 84 s. */
function renderMeasuredDebrief(query) {
  const world = createAnalysisWorld();
  world.seedSession({ pace: 1.01 });
  const { session } = world.seedSession({
    type: 'qualifying',
    gridTime: '2027-05-15T12:10:00.000Z',
  });
  return renderDebrief({ world, session, query });
}

test('with telemetry, the summary shows the time gained and where', async () => {
  await renderMeasuredDebrief('step=summary');

  expect(await screen.findByText(/^−0\.[6-9]\d\d s$/)).toBeOnTheScreen();
  expect(screen.getAllByText(/^Min speed \+/)).toHaveLength(3);
});

test('with telemetry, a rating stores the position of its corner', async () => {
  const { tap, device } = await renderMeasuredDebrief('cornerNumber=5');

  await tap('Exit: Oversteer 1', 'radio');

  await waitFor(() =>
    expect(device.listRecords('cornerRating')).toMatchObject([
      { corner: 5, exitBalance: 1, lat: expect.any(Number) },
    ]),
  );
});

test('with telemetry, the PDF has the track map and each corner’s delta', async () => {
  const { tap, sharePdf } = await renderMeasuredDebrief();

  await tap('More actions');
  await tap('Share as PDF');

  await waitFor(() => expect(sharePdf).toHaveBeenCalled());
  expect(sharePdf.mock.calls[0][0].html).toMatch(/<svg[^]*To last run[^]*Turn 9/);
});
