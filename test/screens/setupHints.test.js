import { screen } from '@testing-library/react-native';
import { expectText, pressButton } from '../support/interactions';
import { createSetupFixture, getInput, renderSheet } from '../support/setupFixture';

/** Renders the qualifying's sheet, which follows the practice's. */
function renderNextSheet({ practiceValues, qualifyingValues, section }) {
  const fixture = createSetupFixture(practiceValues);
  fixture.seedSheet(fixture.qualifying, qualifyingValues);
  return renderSheet({ fixture, session: fixture.qualifying, section });
}

test('an empty reading shows its last value, session and date', async () => {
  await renderNextSheet({ practiceValues: { 'build.fuelEnd': 17 }, section: 'build' });

  await expectText('Last 17 in Practice, Sat 15 May');
});

test('an empty hot pressure shows the last one as its placeholder', async () => {
  await renderNextSheet({ practiceValues: { 'tires.hotPressure.fl': 2.05 } });

  expect(getInput('Hot pressure FL')).toHaveProp('placeholder', 'last 2.05');
});

test('a step on an empty reading starts from the last one', async () => {
  await renderNextSheet({ practiceValues: { 'build.fuelStart': 55 }, section: 'build' });

  await pressButton('Increase Fuel at start');

  expect(getInput('Fuel at start')).toHaveDisplayValue('55');
});

test.each([
  ['Set 3', 1],
  ['Set 4', 0],
])('the tread depth of Set 3 gives a sheet on %s %i hints', async (setId, expectedCount) => {
  await renderNextSheet({
    practiceValues: { 'tires.setId': 'Set 3', 'tires.treadDepth.fl': 3.5 },
    qualifyingValues: { 'tires.setId': setId },
  });

  await screen.findByLabelText('Tread depth FL');
  expect(screen.queryAllByText('last 3.5')).toHaveLength(expectedCount);
});

test('scrutineering at an earlier event gives no hint', async () => {
  const fixture = createSetupFixture();
  fixture.seedEarlierRace('Lakeside', {
    'safety.scrutineeringPassedAt': '2027-04-03T08:00:00.000Z',
  });

  await renderSheet({ fixture, section: 'safety' });

  await screen.findByLabelText('Passed scrutineering: not set');
  expect(screen.queryByText(/^Last /)).toBeNull();
});

test('the cold pressure suggestion names its reference run', async () => {
  await renderNextSheet({ practiceValues: { 'tires.hotPressure.fl': 2.05 } });

  await expectText(/^From Practice, assuming the same temperature/);
});

test('Use drafts the suggested cold pressures', async () => {
  await renderNextSheet({ practiceValues: { 'tires.hotPressure.fl': 2.05 } });

  await pressButton('Use the suggested cold pressures');

  expect(getInput('Cold pressure FL')).toHaveDisplayValue('1.56');
});

test('a run on wet tires without a debrief is the reference for wet tires', async () => {
  await renderNextSheet({
    practiceValues: { 'tires.compound': 'Wet', 'tires.hotPressure.fl': 2.05 },
    qualifyingValues: { 'tires.compound': 'Wet' },
  });

  await expectText(/^From Practice/);
});

test('a sheet without a hot target says how to get a suggestion', async () => {
  await renderNextSheet({
    practiceValues: { 'tires.hotPressure.fl': 2.05 },
    qualifyingValues: { 'tires.targetHotPressure.fl': null },
  });

  await expectText(/^Enter a hot target below/);
});
