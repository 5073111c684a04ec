import { extractFindings, getFindingsKey, summarizeCorners } from '@outlap/domain/analysis';
import { screen } from '@testing-library/react-native';
import { simulateLog } from '../../server/dev/simulator/index.js';
import { createAnalysisWorld } from '../support/analysisWorld';
import { renderApp } from '../support/renderApp';

const findButton = (name) => screen.findByRole('button', { name });

/** `analysis` holds the values of a server summary for the session's own findings. */
async function openSession({ tab = 'overview', analysis, ...sessionValues } = {}) {
  const world = createAnalysisWorld();
  const { session, layout, laps, path } = world.seedSession(sessionValues);
  if (analysis) {
    const findingsKey = getFindingsKey(extractFindings(summarizeCorners(layout, laps)));
    world.seed('analysis', { id: session.id, sessionId: session.id, findingsKey, ...analysis });
  }
  return { session, ...(await renderApp({ world, path: `${path}?tab=${tab}` })) };
}

async function openLayout() {
  const world = createAnalysisWorld();
  return renderApp({ world, path: `layouts/${world.seedSession().layout.id}` });
}

test('the Analysis tab leads to the latest session', async () => {
  const world = createAnalysisWorld();
  world.seedSession({ name: 'Practice 2' });
  const { user } = await renderApp({ world, path: 'analysis' });

  await user.press(await findButton(/Latest · Practice 2/));

  expect(await screen.findByLabelText(/^Best · Lap \d: 1:23\.\d{3}$/)).toBeOnTheScreen();
});

test('the summary names the corner with most to gain, without an AI label', async () => {
  await openSession({ analysis: { status: 'ready', source: 'rules' } });

  expect(await findButton('Turn 7')).toHaveTextContent(/Brake \d+ m later/);
  expect(screen.queryByText('Written by AI')).toBeNull();
});

test("a model's summary is labelled as AI", async () => {
  await openSession({ analysis: { status: 'ready', source: 'model', summary: 'Model text.' } });

  expect(await screen.findByText('Model text.')).toBeOnTheScreen();
  expect(screen.getByText('Written by AI')).toBeOnTheScreen();
});

test("a model's summary of other findings is not shown", async () => {
  const analysis = { status: 'ready', source: 'model', summary: 'Model text.', findingsKey: 'old' };
  await openSession({ analysis });

  await screen.findByText('Driver summary');

  expect(screen.queryByText('Model text.')).toBeNull();
});

test('a failed summary can be requested again', async () => {
  const { user, api, seed, session } = await openSession({
    analysis: { status: 'failed', errorCode: 'model_timeout' },
  });
  api.addRoute('POST', '/analyses/:id/retry', () => {
    seed('analysis', { id: session.id, status: 'pending' });
    return { status: 204 };
  });

  await user.press(await findButton('Try again'));

  expect(await screen.findByText('Writing the AI summary…')).toBeOnTheScreen();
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
  const { user } = await openSession({ tab: 'laps' });

  await user.press(await findButton(/^Lap .* Best$/));
  await user.press(await findButton('Exclude this lap'));

  expect(await findButton(/^Lap .* Excluded$/)).toBeOnTheScreen();
  expect(await findButton(/^Lap .* Best$/)).toBeOnTheScreen();
});

test('tapping a corner on the map shows its figures', async () => {
  const { user } = await openSession({ tab: 'corners' });

  await user.press(await findButton('Turn 5 on the map'));

  expect(screen.getByRole('heading', { name: 'Turn 5' })).toBeOnTheScreen();
  expect(screen.getByText('Slow left')).toBeOnTheScreen();
});

test('merging two corners leaves one fewer', async () => {
  const { user } = await openLayout();

  await user.press(await findButton('Turn 1 on the map'));
  await user.press(await findButton('Merge with Turn 2'));
  await user.press(await findButton('Merge'));

  expect(await screen.findByText(/8 corners/)).toBeOnTheScreen();
});

test('splitting a corner adds one', async () => {
  const { user } = await openLayout();

  await user.press(await findButton('Turn 6 on the map'));
  await user.press(await findButton('Split in two'));
  await user.press(await findButton('Split here'));

  expect(await screen.findByText(/10 corners/)).toBeOnTheScreen();
});
