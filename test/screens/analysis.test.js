import { extractFindings, getFindingsKey, summarizeCorners } from '@outlap/domain/analysis';
import { act, screen } from '@testing-library/react-native';
import { simulateLog } from '../../server/dev/simulator/index.js';
import { EVENT, SESSION } from '../../server/test/support/records.js';
import { createAnalysisFixture } from '../support/analysisFixture';
import {
  expectText,
  fillInput,
  findButton,
  pressButton,
  pressControl,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

/** `analysis` holds the values of a server summary for the session's own findings. */
async function openSession({ tab = 'overview', analysis, ...sessionValues } = {}) {
  const fixture = createAnalysisFixture();
  const { session, layout, laps, path } = fixture.seedSession(sessionValues);
  if (analysis) {
    const findingsKey = getFindingsKey(extractFindings(summarizeCorners(layout, laps)));
    fixture.seed('analysis', { id: session.id, sessionId: session.id, findingsKey, ...analysis });
  }
  return { session, ...(await renderApp({ fixture, path: `${path}?tab=${tab}` })) };
}

async function openLayout() {
  const fixture = createAnalysisFixture();
  return renderApp({ fixture, path: `layouts/${fixture.seedSession().layout.id}` });
}

test('the Analysis tab leads to the latest session', async () => {
  const fixture = createAnalysisFixture();
  fixture.seedSession({ name: 'Practice 2' });
  await renderApp({ fixture, path: 'analysis' });

  await pressButton(/Latest · Practice 2/);

  expect(await screen.findByLabelText(/^Best · Lap \d: 1:23\.\d{3}$/)).toBeOnTheScreen();
});

test('an earlier event lists its sessions on request', async () => {
  const fixture = createAnalysisFixture();
  fixture.seedSession();
  const event = fixture.seed('event', { ...EVENT, name: 'Winter test' });
  const gridTime = '2020-02-01T09:00:00.000Z';
  fixture.seed('session', { ...SESSION, eventId: event.id, name: 'Shakedown', gridTime });
  await renderApp({ fixture, path: 'analysis' });

  await pressButton(/Show 1 run/);

  await expectText('Shakedown');
});

test('the summary opens to its three corners', async () => {
  await openSession();

  await pressButton('Show top 3');

  expect(screen.getAllByText(/ s a lap$/)).toHaveLength(3);
});

test('offline, a summary that the server has not written waits for a connection', async () => {
  const { device } = await openSession();
  await findButton('Show pedals and RPM');

  await act(async () => device.adapters.setIsOnline(false));

  await expectText('Will run when online');
});

test('a lap is compared with the best lap of the car’s other session, by its name', async () => {
  const fixture = createAnalysisFixture();
  fixture.seedSession({ name: 'Warm-up', pace: 1.02 });
  await renderApp({ fixture, path: fixture.seedSession().path });

  await pressButton(/^Compared lap/);
  await pressControl('radio', /Warm-up/);

  expect(await findButton(/^Compared lap: Warm-up · 1:2\d/)).toBeOnTheScreen();
});

test('a rule-based summary has no AI label', async () => {
  await openSession({ analysis: { status: 'ready', source: 'rules' } });

  await expectText('Driver summary');

  expect(screen.queryByText('Written by AI')).toBeNull();
});

test('the summary names the corner with most to gain', async () => {
  await openSession();

  expect(await findButton('Turn 7')).toHaveTextContent(/Brake \d+ m later/);
});

test("a model's summary is labelled as AI", async () => {
  await openSession({ analysis: { status: 'ready', source: 'model', summary: 'Model text.' } });

  await expectText('Model text.');
  expect(screen.getByText('Written by AI')).toBeOnTheScreen();
});

test("a model's summary of other findings is not shown", async () => {
  const analysis = { status: 'ready', source: 'model', summary: 'Model text.', findingsKey: 'old' };
  await openSession({ analysis });

  await screen.findByText('Driver summary');

  expect(screen.queryByText('Model text.')).toBeNull();
});

test('a failed summary can be requested again', async () => {
  const { api, seed, session } = await openSession({
    analysis: { status: 'failed', errorCode: 'model_timeout' },
  });
  api.addRoute('POST', '/analyses/:id/retry', () => {
    seed('analysis', { id: session.id, status: 'pending' });
    return { status: 204 };
  });

  await pressButton('Try again');

  await expectText('Writing…');
});

test('a file without GPS shows its laps and says why there is no map', async () => {
  const { samples } = simulateLog({ lapCount: 2, sampleRateHz: 1 });
  const statedLaps = [{ startMs: 100_000, endMs: 183_250, type: null }];
  await openSession({ log: { samples: { ...samples, lat: null, lon: null }, statedLaps } });

  expect(await screen.findByLabelText('Best · Lap 2: 1:23.250')).toBeOnTheScreen();
  expect(screen.getByText(/This file has no GPS positions/)).toBeOnTheScreen();
});

test('the lap table marks the out lap and the in lap', async () => {
  await openSession({ tab: 'laps' });

  expect(await findButton(/^Lap 1 .* Out lap$/)).toBeOnTheScreen();
  expect(await findButton(/^Lap 5 .* In lap$/)).toBeOnTheScreen();
});

test('excluding the best lap makes another lap the best', async () => {
  await openSession({ tab: 'laps' });

  await pressButton(/^Lap .* Best$/);
  await pressButton('Exclude this lap');

  expect(await findButton(/^Lap .* Excluded$/)).toBeOnTheScreen();
  expect(await findButton(/^Lap .* Best$/)).toBeOnTheScreen();
});

test('tapping a corner on the map shows its figures', async () => {
  await openSession({ tab: 'corners' });

  await pressButton('Turn 5 on the map');

  expect(screen.getByRole('heading', { name: 'Turn 5' })).toBeOnTheScreen();
  expect(screen.getByText('Slow left')).toBeOnTheScreen();
});

test('a corner’s card repeats its advice', async () => {
  await openSession({ tab: 'corners' });

  await expectText(/^Brake \d+ m later.*, as on lap \d\.$/);
});

test('a renamed corner shows its name', async () => {
  await openLayout();

  await pressButton('Turn 5 on the map');
  await pressButton('Rename');
  await fillInput('Corner name', 'Hairpin');
  await pressButton('Save name');

  await expectText('Turn 5 · Hairpin');
});

test('merging two corners leaves one fewer', async () => {
  await openLayout();

  await pressButton('Turn 1 on the map');
  await pressButton('Merge with Turn 2');
  await pressButton('Merge');

  await expectText(/8 corners/);
});

test('splitting a corner adds one', async () => {
  await openLayout();

  await pressButton('Turn 6 on the map');
  await pressButton('Split in two');
  await pressButton('Split here');

  await expectText(/10 corners/);
});
