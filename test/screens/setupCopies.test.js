import { waitFor } from '@testing-library/react-native';
import {
  chooseMenuItem,
  expectText,
  fillInput,
  pressButton,
  pressControl,
} from '../support/interactions';
import { createSetupWorld, getInput, listLoggedChanges, renderSheet } from '../support/setupWorld';

const COPY_ITEM = 'Copy to another car or session';

const createChangedWorld = () =>
  createSetupWorld({ 'chassis.brakeBias': 56, 'tires.hotPressure.fl': 2.05 });

/** Starts the qualifying's sheet from the option `sourceName`, and resolves to its sections. */
async function startQualifyingSheet(world, sourceName) {
  const { device } = await renderSheet({ world, session: world.qualifying });
  await pressControl('radio', sourceName);
  await pressButton('Start sheet');
  await expectText('Cold pressure');
  return device.getRecord('setupSheet', world.qualifying.id).sections;
}

test('a sheet from a baseline keeps the harness that the car has now', async () => {
  const world = createSetupWorld({ 'safety.harnessExpiry': '2031-12-31' });

  const sections = await startQualifyingSheet(world, /^Dry baseline/);

  expect(sections.safety.harnessExpiry).toBe('2031-12-31');
});

test('a sheet can start from the car’s last visit to the track', async () => {
  const world = createSetupWorld();
  world.seedEarlierRace('lakeside', { 'chassis.brakeBias': 54 });

  const sections = await startQualifyingSheet(world, /^Race/);

  expect(sections.chassis.brakeBias).toBe(54);
});

test('a sheet can start from the other car’s latest session', async () => {
  const world = createSetupWorld();
  const { id: _id, ...practice } = world.practice;
  const carId = world.seed('car', { number: '72', name: 'M4' }).id;
  world.seedSheet(world.seed('session', { ...practice, carId }), { 'chassis.brakeBias': 54 });

  const sections = await startQualifyingSheet(world, /^No. 72 · Practice/);

  expect(sections.chassis.brakeBias).toBe(54);
});

test('an admin assigns a missing car without leaving the sheet', async () => {
  const world = createSetupWorld();
  world.seed('session', { id: world.qualifying.id, carId: null });
  await renderSheet({ world, session: world.qualifying });

  await pressButton('Assign a car');
  await pressControl('radio', /Cayman/);

  await expectText('Start sheet');
});

test('marking a sheet as a baseline copies its settings without its readings', async () => {
  const { device } = await renderSheet({ world: createChangedWorld() });

  await chooseMenuItem('Mark as baseline');
  await fillInput('Name', 'Lakeside dry');
  await pressButton('Create baseline');

  await expectText('No. 27 · Baseline');
  const { sections } = device.listRecords('setupSheet').find(({ name }) => name === 'Lakeside dry');
  expect([sections.chassis.brakeBias, sections.tires.hotPressure]).toEqual([56, undefined]);
});

test('a baseline from a session is named after the track by default', async () => {
  await renderSheet();

  await chooseMenuItem('Mark as baseline');

  await waitFor(() => expect(getInput('Name')).toHaveDisplayValue('Lakeside'));
});

test('a sheet is copied to a session that has none', async () => {
  const { device, qualifying } = await renderSheet({ world: createChangedWorld() });

  await chooseMenuItem(COPY_ITEM);
  await pressControl('radio', /^No. 27 · Qualifying/);

  await waitFor(() =>
    expect(device.getRecord('setupSheet', qualifying.id)?.sections.chassis.brakeBias).toBe(56),
  );
});

test('a copy onto an existing sheet logs each difference', async () => {
  const world = createChangedWorld();
  world.seedSheet(world.qualifying);
  const { device } = await renderSheet({ world });

  await chooseMenuItem(COPY_ITEM);
  await pressControl('radio', /^No. 27 · Qualifying/);
  await pressButton('Copy the setup');

  await waitFor(() => expect(listLoggedChanges(device)).toEqual([['chassis.brakeBias', 58, 56]]));
});

test('a sheet is copied to a car without sessions as its baseline', async () => {
  const world = createChangedWorld();
  world.seed('car', { number: '72', name: 'M4' });
  await renderSheet({ world });

  await chooseMenuItem(COPY_ITEM);
  await pressControl('radio', /^No. 72 · New baseline/);
  await pressButton('Create baseline');

  await expectText('No. 72 · Baseline');
});

test('a sheet moves to the car that its session has now', async () => {
  const world = createSetupWorld();
  const otherCar = world.seed('car', { number: '72', name: 'M4' });
  world.seed('session', { id: world.practice.id, carId: otherCar.id });
  const { device } = await renderSheet({ world });

  await pressButton(/^This sheet was written for No.\s27/);
  await pressButton('Move sheet');

  await waitFor(() =>
    expect(device.getRecord('setupSheet', world.practice.id).carId).toBe(otherCar.id),
  );
});
