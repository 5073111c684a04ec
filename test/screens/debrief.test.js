import { screen, waitFor } from '@testing-library/react-native';
import { createAnalysisFixture } from '../support/analysisFixture';
import {
  chooseMenuItem,
  expectText,
  fillInput,
  findButton,
  pressButton,
  pressControl,
} from '../support/interactions';
import { createChangedFixture, renderDebrief } from '../support/renderDebrief';
import { createScheduleFixture } from '../support/scheduleFixture';

test('a corner is rated without telemetry', async () => {
  await renderDebrief({ query: 'cornerNumber=3' });

  await pressControl('radio', 'Mid: Understeer 2');

  await expectText('Practice · 1 of 10 corners');
});

test('a second tap clears an answer', async () => {
  const { device, practice } = await renderDebrief();
  await pressControl('radio', 'Surface: Damp');
  await screen.findByRole('radio', { name: 'Surface: Damp', checked: true });

  await pressControl('radio', 'Surface: Damp');

  await waitFor(() => expect(device.getRecord('debrief', practice.id).trackCondition).toBeNull());
});

test('a reading accepts a decimal comma and a minus sign', async () => {
  const { device, practice } = await renderDebrief();

  await pressButton(/Tires, fuel and temperature/);
  await fillInput('Air (°C)', '-1,5');
  await pressButton('Save readings');

  await waitFor(() =>
    expect(device.getRecord('debrief', practice.id)).toMatchObject({
      airTemperatureC: -1.5,
      fuelLiters: null,
    }),
  );
});

test('a corner note shows its author', async () => {
  await renderDebrief({ query: 'cornerNumber=3' });

  await pressButton('Add note');
  await fillInput('Note', 'Front washes out');
  await pressButton('Save note');

  await expectText('Luca Dorn');
});

test('without a track layout, a note can be on a corner beyond the default count', async () => {
  await renderDebrief({ query: 'step=summary' });

  await pressButton('Add a note');
  await pressButton('Where: The whole run');
  await pressControl('radio', 'Turn 14');
  await fillInput('Note', 'Early apex');
  await pressButton('Save note');

  await findButton('Edit note');
  await expectText('Turn 14');
});

test('a note moves to another corner', async () => {
  const fixture = createScheduleFixture();
  const note = fixture.seed('cornerNote', {
    sessionId: fixture.practice.id,
    corner: 3,
    text: 'Early apex',
    memberId: fixture.driver.member.id,
  });
  const { device } = await renderDebrief({ fixture, query: 'cornerNumber=3' });

  await pressButton('Edit note');
  await pressButton('Where: Turn 3');
  await pressControl('radio', 'Turn 4');
  await pressButton('Save note');

  await waitFor(() => expect(device.getRecord('cornerNote', note.id).corner).toBe(4));
});

test('a closed note keeps its text when the user keeps editing', async () => {
  await renderDebrief({ query: 'cornerNumber=3' });
  await pressButton('Add note');
  await fillInput('Note', 'Front washes out');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(await screen.findByDisplayValue('Front washes out')).toBeOnTheScreen();
});

test('finishing shows the verdict on the summary', async () => {
  const fixture = createChangedFixture();
  await renderDebrief({ fixture, session: fixture.qualifying, query: 'step=verdict' });

  await pressControl('radio', 'The car felt: Better');
  await pressButton('Finish');

  await expectText('Against Practice');
  expect(screen.getByText('Better')).toBeOnTheScreen();
});

test('a run without setup changes asks for no decision on them', async () => {
  await renderDebrief({ query: 'step=verdict' });

  await expectText('No setup changes are recorded.');
  expect(screen.queryByText('Revert it')).toBeNull();
});

test('the summary of a car’s first run shows its verdict', async () => {
  const fixture = createScheduleFixture();
  const { id } = fixture.practice;
  fixture.seed('debrief', { id, sessionId: id, verdict: 'worse' });

  await renderDebrief({ fixture, query: 'step=summary' });

  await expectText('Worse');
});

test('the summary names what else differed from the previous run', async () => {
  const fixture = createChangedFixture();

  await renderDebrief({ fixture, session: fixture.qualifying, query: 'step=summary' });

  await expectText('Also different: fuel. That can outweigh a setup change.');
});

test('the summary shows how the balance changed since the previous run', async () => {
  const fixture = createChangedFixture();
  fixture.seed('cornerRating', { sessionId: fixture.practice.id, corner: 3, midBalance: -2 });
  fixture.seed('cornerRating', { sessionId: fixture.qualifying.id, corner: 3, midBalance: 0 });

  await renderDebrief({ fixture, session: fixture.qualifying, query: 'step=summary' });

  await expectText('Understeer 2 → Neutral');
});

test('the PDF shows a note’s markup as text', async () => {
  const fixture = createScheduleFixture();
  fixture.seed('cornerNote', {
    sessionId: fixture.practice.id,
    corner: 3,
    text: '<b>Loose</b>',
    memberId: fixture.driver.member.id,
  });
  const { sharePdf } = await renderDebrief({ fixture });

  await chooseMenuItem('Share as PDF');

  await waitFor(() =>
    expect(sharePdf).toHaveBeenCalledWith({
      fileName: 'Debrief 27 Practice.pdf',
      html: expect.stringContaining('&lt;b&gt;Loose&lt;/b&gt;'),
    }),
  );
});

/** Qualifying is 1 % faster than practice, on simulated laps of about 84 s. */
function renderMeasuredDebrief(query) {
  const fixture = createAnalysisFixture();
  fixture.seedSession({ pace: 1.01 });
  const { session } = fixture.seedSession({
    type: 'qualifying',
    gridTime: '2027-05-15T12:10:00.000Z',
  });
  return renderDebrief({ fixture, session, query });
}

test('with telemetry, the summary shows the time gained and where', async () => {
  await renderMeasuredDebrief('step=summary');

  await expectText(/^−0\.[6-9]\d\d s$/);
  expect(screen.getAllByText(/^Min speed \+/)).toHaveLength(3);
});

test('with telemetry, a rating stores the position of its corner', async () => {
  const { device } = await renderMeasuredDebrief('cornerNumber=5');

  await pressControl('radio', 'Exit: Oversteer 1');

  await waitFor(() =>
    expect(device.listRecords('cornerRating')).toMatchObject([
      { corner: 5, exitBalance: 1, lat: expect.any(Number) },
    ]),
  );
});

test('with telemetry, the PDF has the track map and each corner’s delta', async () => {
  const { sharePdf } = await renderMeasuredDebrief();

  await chooseMenuItem('Share as PDF');

  await waitFor(() => expect(sharePdf).toHaveBeenCalled());
  expect(sharePdf.mock.calls[0][0].html).toMatch(/<svg[^]*To last run[^]*Turn 9/);
});
