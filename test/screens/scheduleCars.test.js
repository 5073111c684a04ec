import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { createScheduleWorld, LUNCH_CLOCK } from '../support/scheduleWorld';

const tap = async (user, name) => user.press(await screen.findByRole('button', { name }));

async function renderCarForm() {
  const app = await renderApp({ path: 'car-form' });
  await app.user.paste(await screen.findByLabelText('Number'), '7');
  await app.user.paste(screen.getByLabelText('Name'), 'Club racer');
  return app;
}

function renderCar(world) {
  return renderApp({ world, path: `cars/${world.car.id}`, adapters: { clock: LUNCH_CLOCK } });
}

test('a make is picked from the catalog and a model typed by hand', async () => {
  const { user, device } = await renderCarForm();

  await tap(user, 'Pick make from the catalog');
  fireEvent(screen.getByLabelText('Make catalog'), 'valueChange', 'Mazda');
  await user.paste(screen.getByLabelText('Model'), 'Home-built special');
  await tap(user, 'Save car');

  await waitFor(() =>
    expect(device.listRecords('car')).toMatchObject([
      { make: 'Mazda', model: 'Home-built special', year: null },
    ]),
  );
});

test('a year that is not a number shows its error', async () => {
  const { user } = await renderCarForm();

  await user.paste(screen.getByLabelText('Year'), '20x4');
  await tap(user, 'Save car');

  expect(await screen.findByText('Enter a year such as 2024')).toBeOnTheScreen();
});

test('a teammate’s edit during the form survives the save', async () => {
  const world = createScheduleWorld();
  const { user, device } = await renderApp({ world, path: `car-form?carId=${world.car.id}` });
  await user.paste(await screen.findByLabelText('Name'), 'Spare car');
  world.seed('car', { id: world.car.id, chassisId: 'GT4-0227' });

  await tap(user, 'Save car');
  await waitFor(() => expect(device.getRecord('car', world.car.id).name).toBe('Spare car'));
  await act(device.sync);

  expect(world.team.getRecord('car', world.car.id)).toMatchObject({
    name: 'Spare car',
    chassisId: 'GT4-0227',
  });
});

test('the list warns of an expired safety item', async () => {
  const world = createScheduleWorld();
  world.seedSheet(world.practice, { safety: { harnessExpiry: '2027-04-30' } });

  await renderApp({ world, path: 'cars', adapters: { clock: LUNCH_CLOCK } });

  expect(await screen.findByText('Harness expired')).toBeOnTheScreen();
});

test('a retired car keeps its setup history', async () => {
  const world = createScheduleWorld();
  world.seedSheet(world.practice, {});
  const { user } = await renderCar(world);

  await tap(user, 'More actions');
  await tap(user, 'Retire car');
  await tap(user, 'Retire car');

  expect(await screen.findByText('This car is retired. Its history stays here.')).toBeOnTheScreen();
  expect(screen.getByText('Sat 15 May · Round 3')).toBeOnTheScreen();
});

test('a car with sessions offers no delete', async () => {
  const { user } = await renderCar(createScheduleWorld());

  await tap(user, 'More actions');

  await screen.findByRole('button', { name: 'Retire car' });
  expect(screen.queryByRole('button', { name: 'Delete car' })).toBeNull();
});
