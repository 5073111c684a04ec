import { encodeTrace } from '@outlap/domain/telemetry';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { createSetupWorld, findButton, listLoggedChanges } from '../support/setupWorld';

const TRACE = {
  timeMs: [0, 1000, 2000],
  distanceM: [0, 47, 97],
  speedKph: [160, 180, 180],
  latitude: [50, 50.0004, 50.0008],
  longitude: [7, 7.0001, 7.0003],
};

/** The practice's sheet has a final drive of 4.0, a 1.9 m tire and a limit of 6000 rpm. */
async function renderGearing() {
  const world = createSetupWorld();
  const sessionId = world.practice.id;
  const file = world.seed('telemetryFile', { sessionId, status: 'ready', lapCount: 1 });
  const lap = { number: 1, type: 'flying', timeMs: 2000, maxSpeedKph: 180, traceKey: 'trace' };
  world.seed('lap', { ...lap, sessionId, telemetryFileId: file.id });
  world.api.addRoute('GET', '/telemetry/:id/traces/:key', () => ({ body: encodeTrace(TRACE) }));
  const app = await renderApp({ world, path: `sessions/${sessionId}/gearing` });
  await screen.findByText('Edit candidate A');
  return app;
}

async function addCandidate() {
  fireEvent.press(screen.getByLabelText('Add'));
  await screen.findByText('Edit candidate B');
}

test('the inputs come from the session’s sheet', async () => {
  await renderGearing();

  expect(screen.getByLabelText('Peak rpm: 6,316')).toBeOnTheScreen();
  expect(screen.getByLabelText('Over the limit: 2.0 s')).toBeOnTheScreen();
});

test('an added candidate starts at the final drive that fits best', async () => {
  await renderGearing();

  await addCandidate();

  expect(screen.getByLabelText('B · 3.72')).toBeOnTheScreen();
  expect(screen.getByText('Best fit')).toBeOnTheScreen();
});

test('a tire circumference under 1 m gives no result', async () => {
  await renderGearing();

  fireEvent.press(screen.getByText('Engine and tires'));
  fireEvent.changeText(await screen.findByLabelText('Tire circumference'), '0.86');

  expect(screen.getByText('Enter a tire circumference from 1.0 to 3.0 m.')).toBeOnTheScreen();
});

test('Apply writes a tracked change to the car’s next sheet', async () => {
  const { device, qualifying } = await renderGearing();
  await addCandidate();

  fireEvent.press(await findButton('Apply B to a setup sheet'));
  fireEvent.press(await findButton('Apply to No. 27 · Qualifying'));

  await waitFor(() => expect(listLoggedChanges(device)).toEqual([['gearing.finalDrive', 4, 3.72]]));
  expect(device.listRecords('setupChange')[0].sheetId).toBe(qualifying.id);
});

test('a session without laps offers the upload', async () => {
  const world = createSetupWorld();

  await renderApp({ world, path: `sessions/${world.practice.id}/gearing` });

  expect(await screen.findByText('No laps to gear for yet')).toBeOnTheScreen();
});
