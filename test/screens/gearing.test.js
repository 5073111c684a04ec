import { encodeTrace } from '@outlap/domain/telemetry';
import { screen } from '@testing-library/react-native';
import {
  expectText,
  fillInput,
  findButton,
  pressButton,
  pressControl,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createSetupFixture, listLoggedChanges, renderSheet } from '../support/setupFixture';

const TRACE = {
  timeMs: [0, 1000, 2000],
  distanceM: [0, 47, 97],
  speedKph: [160, 180, 180],
  latitude: [50, 50.0004, 50.0008],
  longitude: [7, 7.0001, 7.0003],
};

/** The practice has one lap, a final drive of 4.0, a 1.9 m tire and a limit of 6000 rpm. */
function createGearingFixture({ valuesByPath, trace = TRACE } = {}) {
  const fixture = createSetupFixture(valuesByPath);
  const sessionId = fixture.practice.id;
  const file = fixture.seed('telemetryFile', { sessionId, status: 'ready', lapCount: 1 });
  const lap = { number: 1, type: 'flying', timeMs: 2000, maxSpeedKph: 180, traceKey: 'trace' };
  fixture.seed('lap', { ...lap, sessionId, telemetryFileId: file.id });
  fixture.api.addRoute('GET', '/telemetry/:id/traces/:key', () => ({ body: encodeTrace(trace) }));
  return fixture;
}

async function renderGearing(fixture = createGearingFixture()) {
  const app = await renderApp({ fixture, path: `sessions/${fixture.practice.id}/gearing` });
  await findButton('Edit A');
  return app;
}

async function addCandidate() {
  await pressControl('tab', 'Add');
  await findButton('Edit B');
}

async function applyCandidate(name) {
  await pressButton(`Apply ${name}`);
  await pressButton('Apply to this sheet');
  await expectText('Qualifying setup');
}

test('the inputs come from the session’s sheet', async () => {
  await renderGearing();

  expect(screen.getByLabelText('Peak rpm: 6,316')).toBeOnTheScreen();
});

test('a sheet without gear ratios says what the simulation assumes', async () => {
  await renderGearing();

  await expectText(/^This assumes a single 1:1 gear/);
});

test('an added candidate starts at the final drive that fits best', async () => {
  await renderGearing();

  await addCandidate();

  expect(screen.getByLabelText('B · 3.72')).toBeOnTheScreen();
});

test('a tire circumference under 1 m gives no result', async () => {
  await renderGearing();

  await pressButton(/^Engine and tires/);
  await fillInput('Tire circumference', '0.86');

  await expectText('Enter a tire circumference from 1.0 to 3.0 m.');
});

test('an upshift just before braking is marked on the map', async () => {
  const valuesByPath = { 'gearing.ratios.gear1': 1.15, 'gearing.ratios.gear2': 1 };
  const trace = { ...TRACE, speedKph: [130, 150, 130] };

  await renderGearing(createGearingFixture({ valuesByPath, trace }));

  expect(screen.getAllByTestId('upshift-marker')).toHaveLength(1);
});

test('Apply writes a tracked change to the car’s next sheet', async () => {
  const { device, qualifying } = await renderGearing();
  await addCandidate();

  await applyCandidate('B');

  expect(device.listRecords('setupChange')).toMatchObject([
    { sheetId: qualifying.id, path: 'gearing.finalDrive', oldValue: 4, newValue: 3.72 },
  ]);
});

test('Apply also writes a rev limit that was edited for the simulation', async () => {
  const { device } = await renderGearing();
  await pressButton(/^Engine and tires/);
  await fillInput('Rev limit', '6500');
  await pressButton('Done');

  await applyCandidate('A');

  expect(listLoggedChanges(device)).toEqual([['gearing.revLimit', 6000, 6500]]);
});

test('the sheet of a session without laps opens the optimizer on the previous run', async () => {
  const fixture = createGearingFixture();
  fixture.seedSheet(fixture.qualifying);
  await renderSheet({ fixture, session: fixture.qualifying, section: 'gearing' });

  await pressButton(/^Gearing optimizer/);

  await expectText('No. 27 · Practice · lap 1');
});

test('a session without laps offers those of the previous run', async () => {
  const fixture = createGearingFixture();
  await renderApp({ fixture, path: `sessions/${fixture.qualifying.id}/gearing` });

  await pressButton('Use the laps of Practice');

  await expectText('No. 27 · Practice · lap 1');
});

test('a car without laps asks for a logger file', async () => {
  const fixture = createSetupFixture();

  await renderApp({ fixture, path: `sessions/${fixture.practice.id}/gearing` });

  expect(await findButton('Add logger file')).toBeOnTheScreen();
});
