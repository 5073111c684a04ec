import { simulateLogFile } from '../../dev/simulator/index.js';
import { uploadTelemetry } from '../../dev/upload-telemetry.js';
import { EVENT, SESSION } from '../support/records.js';

/** Creates an event with one session, and uploads a simulated file with `options` to it. */
export async function createSessionWithLaps(owner, options) {
  const event = await owner.createRecord('event', EVENT);
  const session = await owner.createRecord('session', { ...SESSION, eventId: event.id });
  const logFile = simulateLogFile({ lapCount: 3, sampleRateHz: 5, weakCorner: 7, ...options });
  const { laps } = await uploadTelemetry(owner, session.id, logFile);
  return { eventId: event.id, sessionId: session.id, laps, layoutId: laps[1].layoutId };
}

export function waitForAnalysis(client, sessionId, status = 'ready') {
  return client.waitForRecord('analysis', sessionId, (analysis) => analysis.status === status);
}
