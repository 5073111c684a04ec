import { waitFor } from '@testing-library/react-native';
import {
  chooseMenuItem,
  expectText,
  fillInput,
  pressButton,
  pressControl,
} from '../support/interactions';
import {
  createSetupFixture,
  getInput,
  listLoggedChanges,
  renderSheet,
} from '../support/setupFixture';

const COPY_ITEM = 'Copy to another car or session';

const createChangedFixture = () =>
  createSetupFixture({ 'chassis.brakeBias': 56, 'tires.hotPressure.fl': 2.05 });

/** Starts the qualifying's sheet from the option `sourceName`, and resolves to its sections. */
async function startQualifyingSheet(fixture, sourceName) {
  const { device } = await renderSheet({ fixture, session: fixture.qualifying });
  await pressControl('radio', sourceName);
  await pressButton('Start sheet');
  await expectText('Cold pressure');
  return device.getRecord('setupSheet', fixture.qualifying.id).sections;
}

test('a sheet from a baseline keeps the harness that the car has now', async () => {
  const fixture = createSetupFixture({ 'safety.harnessExpiry': '2031-12-31' });

  const sections = await startQualifyingSheet(fixture, /^Dry baseline/);

  expect(sections.safety.harnessExpiry).toBe('2031-12-31');
});

test('a sheet can start from the car’s last visit to the track', async () => {
  const fixture = createSetupFixture();
  fixture.seedEarlierRace('lakeside', { 'chassis.brakeBias': 54 });

  const sections = await startQualifyingSheet(fixture, /^Race/);

  expect(sections.chassis.brakeBias).toBe(54);
});

test('a sheet can start from the other car’s latest session', async () => {
  const fixture = createSetupFixture();
  const { id: _id, ...practice } = fixture.practice;
  const carId = fixture.seed('car', { number: '72', name: 'M4' }).id;
  fixture.seedSheet(fixture.seed('session', { ...practice, carId }), { 'chassis.brakeBias': 54 });

  const sections = await startQualifyingSheet(fixture, /^No. 72 · Practice/);

  expect(sections.chassis.brakeBias).toBe(54);
});

test('an admin assigns a missing car without leaving the sheet', async () => {
  const fixture = createSetupFixture();
  fixture.seed('session', { id: fixture.qualifying.id, carId: null });
  await renderSheet({ fixture, session: fixture.qualifying });

  await pressButton('Assign a car');
  await pressControl('radio', /Cayman/);

  await expectText('Start sheet');
});

test('marking a sheet as a baseline copies its settings without its readings', async () => {
  const { device } = await renderSheet({ fixture: createChangedFixture() });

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
  const { device, qualifying } = await renderSheet({ fixture: createChangedFixture() });

  await chooseMenuItem(COPY_ITEM);
  await pressControl('radio', /^No. 27 · Qualifying/);

  await waitFor(() =>
    expect(device.getRecord('setupSheet', qualifying.id)?.sections.chassis.brakeBias).toBe(56),
  );
});

test('a copy onto an existing sheet logs each difference', async () => {
  const fixture = createChangedFixture();
  fixture.seedSheet(fixture.qualifying);
  const { device } = await renderSheet({ fixture });

  await chooseMenuItem(COPY_ITEM);
  await pressControl('radio', /^No. 27 · Qualifying/);
  await pressButton('Copy the setup');

  await waitFor(() => expect(listLoggedChanges(device)).toEqual([['chassis.brakeBias', 58, 56]]));
});

test('a sheet is copied to a car without sessions as its baseline', async () => {
  const fixture = createChangedFixture();
  fixture.seed('car', { number: '72', name: 'M4' });
  await renderSheet({ fixture });

  await chooseMenuItem(COPY_ITEM);
  await pressControl('radio', /^No. 72 · New baseline/);
  await pressButton('Create baseline');

  await expectText('No. 72 · Baseline');
});

test('a sheet moves to the car that its session has now', async () => {
  const fixture = createSetupFixture();
  const otherCar = fixture.seed('car', { number: '72', name: 'M4' });
  fixture.seed('session', { id: fixture.practice.id, carId: otherCar.id });
  const { device } = await renderSheet({ fixture });

  await pressButton(/^This sheet was written for No.\s27/);
  await pressButton('Move sheet');

  await waitFor(() =>
    expect(device.getRecord('setupSheet', fixture.practice.id).carId).toBe(otherCar.id),
  );
});
