import { simulateLogFile } from '../simulator/index.js';
import { uploadTelemetry } from '../upload-telemetry.js';

// The team gains time through each weekend, and from one round to the next.
const PACE_BY_EVENT = { past: [1.016, 1.011, 1.004, 1.009], live: [1.008, 1.001] };
const LAP_COUNT_BY_TYPE = { practice: 8, qualifying: 4, race: 12 };
const CAR_STYLES = [
  { paceFactor: 1, weakCorner: 5 },
  { paceFactor: 1.006, weakCorner: 7 },
];

const isFinished = ({ gridTime, durationMin }) =>
  Date.parse(gridTime) + durationMin * 60_000 < Date.now();

function listRuns({ cars, events }) {
  return Object.entries(PACE_BY_EVENT).flatMap(([eventKey, paces]) =>
    CAR_STYLES.flatMap(({ paceFactor, weakCorner }, carIndex) =>
      events[eventKey].sessions
        .filter((session) => session.carId === cars[carIndex].id && isFinished(session))
        .map((session, index) => ({
          session,
          weakCorner,
          pace: (paces[index] ?? paces.at(-1)) * paceFactor,
        })),
    ),
  );
}

/** Returns `{ filesBySessionId, lapsBySessionId }` for every finished session. */
export async function seedTelemetry(demo) {
  const filesBySessionId = {};
  const lapsBySessionId = {};

  async function uploadRun({ session, pace, weakCorner }, index) {
    const lapCount = LAP_COUNT_BY_TYPE[session.type];
    const startedAt = session.gridTime;
    const logFile = simulateLogFile({ lapCount, pace, weakCorner, startedAt, seed: index + 1 });
    const { file, laps } = await uploadTelemetry(demo.users.engineer, session.id, logFile);
    filesBySessionId[session.id] = file;
    lapsBySessionId[session.id] = laps;
  }

  // The first file defines the circuit's corners, so they are the same in every demo.
  const [firstRun, ...otherRuns] = listRuns(demo);
  await uploadRun(firstRun, 0);
  await Promise.all(otherRuns.map((run, index) => uploadRun(run, index + 1)));
  return { filesBySessionId, lapsBySessionId };
}
