import { randomUUID } from 'node:crypto';
import { analyzeLog, runSteps } from '@outlap/domain/analysis';
import { encodeTrace } from '@outlap/domain/telemetry';
import { simulateLog } from '../../server/dev/simulator/index.js';
import { CAR, EVENT, SESSION } from '../../server/test/support/records.js';
import { createFakeFixture } from './renderApp';

const SIMULATION = { lapCount: 3, sampleRateHz: 5, weakCorner: 7 };

/** A team with one event. `seedSession` adds a session with analyzed laps of the simulator. */
export function createAnalysisFixture(teamOptions) {
  const fixture = createFakeFixture(teamOptions);
  const car = fixture.seed('car', CAR);
  const event = fixture.seed('event', EVENT);
  const layouts = [];
  const tracesByKey = new Map();
  fixture.api.addRoute('GET', '/telemetry/:id/traces/:traceKey', ({ params }) => ({
    body: encodeTrace(tracesByKey.get(params.traceKey)),
  }));

  function seedSession({
    pace = 1,
    log = simulateLog({ ...SIMULATION, pace }),
    ...sessionValues
  } = {}) {
    const ids = { eventId: event.id, carId: car.id };
    const session = fixture.seed('session', { ...SESSION, ...ids, ...sessionValues });
    const result = runSteps(analyzeLog(log, { layouts }));
    if (result.isNewLayout) {
      layouts.push(fixture.seed('trackLayout', result.layout));
    }
    const layout = result.isNewLayout ? layouts.at(-1) : result.layout;
    const shared = { sessionId: session.id, layoutId: layout?.id ?? null };
    const file = fixture.seed('telemetryFile', {
      ...shared,
      fileName: 'run.vbo',
      status: 'ready',
      hasGps: Boolean(log.samples.lat),
    });
    const laps = result.laps.map(({ trace, ...lap }) => {
      const traceKey = randomUUID();
      tracesByKey.set(traceKey, trace);
      const storedValues = { telemetryFileId: file.id, isExcluded: false, traceKey };
      return fixture.seed('lap', { ...lap, ...shared, ...storedValues });
    });
    return { session, layout, laps, path: `sessions/${session.id}/analysis` };
  }

  return { ...fixture, car, event, seedSession };
}
