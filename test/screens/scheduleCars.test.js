import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  chooseMenuItem,
  expectText,
  fillInput,
  findButton,
  pressButton,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createScheduleFixture, FIXED_CLOCK } from '../support/scheduleFixture';

async function renderCarForm() {
  const app = await renderApp({ path: 'car-form' });
  await fillInput('Number', '7');
  await fillInput('Name', 'Club racer');
  return app;
}

function renderCar(fixture) {
  return renderApp({ fixture, path: `cars/${fixture.car.id}`, adapters: { clock: FIXED_CLOCK } });
}

test('a build spec mixes catalog picks and typed names', async () => {
  const { device } = await renderCarForm();

  await pressButton('Pick make from the catalog');
  fireEvent(screen.getByLabelText('Make catalog'), 'valueChange', 'Mazda');
  await fillInput('Model', 'Home-built special');
  await pressButton('Save car');

  await waitFor(() =>
    expect(device.listRecords('car')).toMatchObject([
      { make: 'Mazda', model: 'Home-built special', year: null },
    ]),
  );
});

test('a year that is not a number shows its error', async () => {
  await renderCarForm();

  await fillInput('Year', '20x4');
  await pressButton('Save car');

  await expectText('Enter a year such as 2024');
});

test('a teammate’s edit during the form survives the save', async () => {
  const fixture = createScheduleFixture();
  const { device } = await renderApp({ fixture, path: `car-form?carId=${fixture.car.id}` });
  await fillInput('Name', 'Spare car');
  fixture.seed('car', { id: fixture.car.id, chassisId: 'GT4-0227' });

  await pressButton('Save car');
  await waitFor(() => expect(device.getRecord('car', fixture.car.id).name).toBe('Spare car'));
  await act(device.sync);

  expect(fixture.team.getRecord('car', fixture.car.id)).toMatchObject({
    name: 'Spare car',
    chassisId: 'GT4-0227',
  });
});

test('the list warns of an expired safety item', async () => {
  const fixture = createScheduleFixture();
  fixture.seedSheet(fixture.practice, { safety: { harnessExpiry: '2027-04-30' } });

  await renderApp({ fixture, path: 'cars', adapters: { clock: FIXED_CLOCK } });

  await expectText('Harness expired');
});

test('a retired car keeps its setup history', async () => {
  const fixture = createScheduleFixture();
  fixture.seedSheet(fixture.practice, {});
  await renderCar(fixture);

  await chooseMenuItem('Retire car');
  await pressButton('Retire car');

  await expectText('This car is retired. Its history stays here.');
  expect(screen.getByText('Sat 15 May · Round 3')).toBeOnTheScreen();
});

test('a car with sessions offers no delete', async () => {
  await renderCar(createScheduleFixture());

  await pressButton('More actions');

  await findButton('Retire car');
  expect(screen.queryByRole('button', { name: 'Delete car' })).toBeNull();
});

test('a car lists a job whose next session is not scheduled yet', async () => {
  const fixture = createScheduleFixture();
  fixture.seed('actionItem', {
    sessionId: fixture.qualifying.id,
    kind: 'repair',
    text: 'New splitter',
  });

  await renderCar(fixture);

  await expectText('Repair · before the next session');
});

test('a job added on a car is due before its next session', async () => {
  await renderCar(createScheduleFixture());

  await pressButton(/Add a job/);
  await fillInput('What needs doing', 'Bleed the brakes');
  await pressButton('Save job');

  await expectText('Setup · before Qualifying');
});
